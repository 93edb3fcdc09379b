import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {copyOrder} from '../../dev/scenarios/copyOrder';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {SHARD_COUNT} from '../../domain/analysis/contributions';
import {SALES_DIMENSIONS} from '../../domain/analysis/sales';
import {createId} from '../../domain/core/ids';
import {LIMITS} from '../../domain/core/limits';
import type {Order} from '../../domain/orders/records';
import {totalsTriggers} from '../../functions/analysis/triggers';
import type {CompanyContext} from '../../functions/core/context';
import {runCompanyTransaction} from '../../functions/core/transaction';

const ORDER_COUNT = 200;
const period = {from: '2027-01-01', to: '2027-12-31'};

let company: SimulatedCompany;
let order: Order;
let readCountsWithOneOrder: number[];

function runInTransaction(work: (context: CompanyContext) => unknown) {
  return runCompanyTransaction(
    company.environment,
    {companyId: company.id, actorId: null},
    async context => work(context),
  );
}

async function measureReportReads() {
  const calls = [
    () => company.call('admin', 'home.getSummary', {period}),
    () => company.call('admin', 'analysis.getFunnel', {period}),
    () => company.call('admin', 'analysis.getPerformance', {period}),
    ...SALES_DIMENSIONS.map(
      dimension => () => company.call('admin', 'analysis.getSales', {period, dimension}),
    ),
  ];
  const readCounts: number[] = [];
  for (const call of calls) {
    readCounts.push((await company.measureUsage(call)).readCount);
  }
  return readCounts;
}

beforeAll(async () => {
  company = await SimulatedCompany.create({startTime: Date.UTC(2027, 5, 1)});
  const {orderId} = await createClosedOrder(company, {
    lines: [{productId: await createProduct(company), quantity: 10}],
  });
  order = await company.readRecord('orders', orderId);
  readCountsWithOneOrder = await measureReportReads();
  await copyOrder(company, order, ORDER_COUNT - 1);
});

test('the totals count every order', async () => {
  const {rows} = await company.call('admin', 'analysis.getSales', {period, dimension: 'customer'});
  expect(rows).toMatchObject([{count: ORDER_COUNT, amount: '10000.00'}]);
});

test('Home and the analyses of a year read no more for 200 orders than for one', async () => {
  expect(await measureReportReads()).toEqual(readCountsWithOneOrder);
});

test('a page of order costs takes at most 60 reads', async () => {
  const {readCount} = await company.measureUsage(() =>
    company.call('admin', 'analysis.listOrderCosts', {period}),
  );
  expect(readCount).toBeLessThanOrEqual(60);
});

function measureOrderTrigger(before: Order | undefined, after: Order) {
  return company.measureUsage(() =>
    runInTransaction(context =>
      totalsTriggers!.orders!(context, {collection: 'orders', id: after.id, before, after}),
    ),
  );
}

// The one read in these tests is the company document, which the transaction itself loads.
test('totalling the largest order takes no read and at most 10 writes', async () => {
  const lines = range(LIMITS.documentLines).map(() => ({
    ...order.lines[0]!,
    productId: createId(),
  }));
  expect(await measureOrderTrigger(undefined, {...order, closedDate: '2026-01-01', lines})).toEqual(
    {readCount: 1, writeCount: SHARD_COUNT + 2},
  );
});

test('shipping an order writes no totals', async () => {
  const lines = order.lines.map(line => ({...line, shippedQuantity: line.quantity}));
  expect(await measureOrderTrigger(order, {...order, status: 'completed', lines})).toEqual({
    readCount: 1,
    writeCount: 0,
  });
});
