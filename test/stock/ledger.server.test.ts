import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {raiseOutbound, stockPlan} from '../../dev/scenarios/shipping';
import {approveNote} from '../../dev/scenarios/stockDocs';
import {DEFAULT_WAREHOUSE_ID as warehouseId} from '../../domain/company/records';
import type {ProductQuantity} from '../../domain/core/productLines';
import {LOTS_PER_PAGE} from '../../domain/stock/records';
import type {CompanyContext} from '../../functions/core/context';
import {runCompanyTransaction} from '../../functions/core/transaction';
import {issueStock, receiveStock} from '../../functions/stock/ledger';
import {createSource} from './ledgerFixtures';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

function runInTransaction<Result>(work: (context: CompanyContext) => Promise<Result>) {
  return runCompanyTransaction(company.environment, {companyId: company.id, actorId: null}, work);
}

async function createStockedOrder(productId: string, ...quantities: number[]) {
  const order = await createClosedOrder(company, {
    lines: quantities.map(quantity => ({productId, quantity})),
  });
  await stockPlan(company, order.shippingPlanId);
  return order;
}

test('cancelling one order releases only its own lock', async () => {
  const productId = await createProduct(company, {onHand: 10});
  const {orderId} = await createStockedOrder(productId, 8);
  await createStockedOrder(productId, 2);
  await company.call('salesperson', 'orders.cancel', {
    ...(await company.readVersion('orders', orderId)),
    reason: 'Buyer withdrew',
  });
  expect((await company.readRecord('stock', productId)).locked).toBe(2);
});

test('a shortfall of 2 that is requested twice counts as 2 incoming', async () => {
  const productId = await createProduct(company, {onHand: 8});
  const {shippingPlanId: id} = await createStockedOrder(productId, 5, 5);
  await company.call('warehouseClerk', 'shipping.generatePurchasePlan', {id});
  await company.call('warehouseClerk', 'shipping.generatePurchasePlan', {id});
  expect(await company.readRecord('stock', productId)).toMatchObject({locked: 8, incoming: 2});
});

test('shipping writes two documents per line', async () => {
  async function countWrites(lineCount: number) {
    const lines: ProductQuantity[] = [];
    while (lines.length < lineCount) {
      lines.push({productId: await createProduct(company, {onHand: 1}), quantity: 1});
    }
    const noteId = await raiseOutbound(
      company,
      (await createClosedOrder(company, {lines})).shippingPlanId,
    );
    return (await company.measureUsage(() => approveNote(company, noteId))).writeCount;
  }
  expect((await countWrites(3)) - (await countWrites(2))).toBe(2);
});

describe('more lots than the stock record holds', () => {
  const lotNumbers = range(2 * LOTS_PER_PAGE + 1).map(index => `IN-${index}`);
  let productId: string;

  beforeEach(async () => {
    productId = await createProduct(company);
    const lines = [{productId, quantity: 1, totalCost: '1.00'}];
    await runInTransaction(context =>
      Promise.all(
        lotNumbers.map(number =>
          receiveStock(context, {source: createSource(number), warehouseId, lines}),
        ),
      ),
    );
  });

  test('overflow into pages', async () => {
    const stock = await company.readRecord('stock', productId);
    expect(stock).toMatchObject({onHand: lotNumbers.length, lotPageCount: 2});
    expect(stock.lots).toHaveLength(LOTS_PER_PAGE);
  });

  test('are issued oldest first across pages', async () => {
    const issuedLotNumbers: string[] = [];
    for (const quantity of [LOTS_PER_PAGE - 1, LOTS_PER_PAGE + 2]) {
      const [line] = await runInTransaction(context =>
        issueStock(context, {
          source: createSource('OUT-1'),
          warehouseId,
          from: 'available',
          lines: [{productId, quantity}],
        }),
      );
      issuedLotNumbers.push(...line!.lots.map(lot => lot.lotNumber));
    }
    expect(issuedLotNumbers).toEqual(lotNumbers);
  });
});
