import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {copyOrder} from '../../dev/scenarios/copyOrder';
import {importFile} from '../../dev/scenarios/importExport';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

describe('a page of 50 orders', () => {
  const readCounts: number[] = [];

  beforeAll(async () => {
    const {orderId} = await createClosedOrder(company, {
      lines: [{productId: await createProduct(company), quantity: 10}],
    });
    const order = await company.readRecord('orders', orderId);
    // An aggregation over more than 1,000 orders would be billed a second read.
    for (const copyCount of [99, 1000]) {
      await copyOrder(company, order, copyCount);
      const usage = await company.measureUsage(() =>
        company.call('salesperson', 'orders.list', {}),
      );
      readCounts.push(usage.readCount);
    }
  });

  test('takes at most 60 reads', () => {
    expect(readCounts[0]).toBeLessThanOrEqual(60);
  });

  test('takes the same reads at 100 and at 1,100 orders', () => {
    expect(readCounts[1]).toBe(readCounts[0]);
  });
});

test('importing 300 new products takes fewer reads than it has rows', async () => {
  const csv = ['SKU,Name', ...range(300).map(index => `P-${index},Pad`)].join('\n');
  const {readCount} = await company.measureUsage(() => importFile(company, 'products', csv));
  expect(readCount).toBeLessThan(150);
});
