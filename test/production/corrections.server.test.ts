import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {listFindings} from '../../dev/scenarios/integrity';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {inspectBatch, reportOutput} from '../../dev/scenarios/production';
import {stockPlan} from '../../dev/scenarios/shipping';
import {expectRefusal} from '../support/expectRefusal';
import {readOpenTasks, setUpBatch} from './setUpPlan';

const REASON = 'Miscounted';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

async function reverseInspection(batchId: string) {
  const batch = await company.readVersion('batches', batchId);
  await company.call('inspector', 'production.reverseInspection', {...batch, reason: REASON});
}

describe('a reversed inspection of the last step', () => {
  let fixture: Awaited<ReturnType<typeof setUpBatch>>;

  beforeAll(async () => {
    fixture = await setUpBatch(company);
    await inspectBatch(company, fixture.batchId, {
      defects: [{reason: 'Crack', quantity: 2, disposition: 'scrap'}],
    });
    await reverseInspection(fixture.batchId);
  });

  test('takes its units and their value out of stock', async () => {
    expect(await company.readRecord('stock', fixture.productId)).toMatchObject({
      onHand: 0,
      incoming: 10,
      stockCost: '0.00',
    });
  });

  test('links its receipt to a reversal note with the reason', async () => {
    const [receipt] = await company.readRecords('stockDocs', {kind: 'productionIn'});
    expect(await company.readRecord('stockDocs', receipt!.reversal!.id)).toMatchObject({
      reason: REASON,
      lines: [{quantity: -8, totalCost: '-110.00'}],
    });
  });

  test('is a task for the inspector again', async () => {
    expect(await readOpenTasks(company, fixture.batchId)).toMatchObject([{assignee: 'inspect'}]);
  });

  test('leaves the quality report', async () => {
    const period = {from: company.getToday(), to: company.getToday()};
    expect(await company.call('planner', 'quality.getReport', {period})).toMatchObject({
      inspectedQuantity: 0,
      products: [],
      defects: [],
    });
  });

  test('leaves the lots that the plan made', async () => {
    const {outputLots} = await company.call('planner', 'quality.getPlanLots', {id: fixture.planId});
    expect(outputLots).toEqual([]);
  });

  test('cannot be reversed again', async () => {
    await expectRefusal(reverseInspection(fixture.batchId), 'production.notInspected');
  });

  test('passes the data check', async () => {
    expect(await listFindings(company)).toEqual([]);
  });
});

test('a repeated inspection puts the whole cost on its own passed units', async () => {
  const {batchId, productId} = await setUpBatch(company);
  await inspectBatch(company, batchId, {failedQuantity: 8});
  await reverseInspection(batchId);
  await inspectBatch(company, batchId, {failedQuantity: 2});
  expect(await company.readRecord('stock', productId)).toMatchObject({
    onHand: 8,
    unitCost: '13.75',
  });
});

test('scrap that was topped up before a reversal is not offered again', async () => {
  const {batchId, planId} = await setUpBatch(company);
  await inspectBatch(company, batchId, {failedQuantity: 2});
  await company.call(
    'planner',
    'production.topUp',
    await company.readVersion('productionPlans', planId),
  );
  await reverseInspection(batchId);
  await inspectBatch(company, batchId, {failedQuantity: 3});
  expect((await company.readRecord('productionPlans', planId)).topUpQuantity).toBe(1);
});

test('an inspection whose units are locked for a customer cannot be reversed', async () => {
  const {batchId, productId} = await setUpBatch(company);
  await inspectBatch(company, batchId);
  const {shippingPlanId} = await createClosedOrder(company, {lines: [{productId, quantity: 4}]});
  await stockPlan(company, shippingPlanId);
  await expectRefusal(reverseInspection(batchId), 'stock.receiptLocked', {locked: 4});
});

describe('a report that is sent back', () => {
  async function setUpRejectedReport() {
    const fixture = await setUpBatch(company);
    const input = {id: fixture.batchId, version: 1, reason: REASON};
    await company.call('inspector', 'production.rejectReport', input);
    return fixture;
  }

  test('returns its units to the work order, with the reason', async () => {
    const {workOrderId} = await setUpRejectedReport();
    expect(await company.readRecord('workOrders', workOrderId)).toMatchObject({
      reportableQuantity: 10,
      rejectionReason: REASON,
    });
  });

  test('has its reason cleared by the next report', async () => {
    const {workOrderId} = await setUpRejectedReport();
    await reportOutput(company, workOrderId, {quantity: 8});
    expect((await company.readRecord('workOrders', workOrderId)).rejectionReason).toBe('');
  });
});
