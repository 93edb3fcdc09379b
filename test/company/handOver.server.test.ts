import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {importFile} from '../../dev/scenarios/importExport';
import {createLead} from '../../dev/scenarios/leads';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createPlan, releasePlan, reportOutput} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {saveRoute} from '../../dev/scenarios/routes';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

async function handOver(predecessor: StaffKey, successor: StaffKey) {
  return company.call('admin', 'company.handOver', {
    id: await company.getUserId(predecessor),
    successorId: await company.getUserId(successor),
  });
}

async function countWork(key: StaffKey) {
  const {recordCount, taskCount} = await company.call('admin', 'company.getMember', {
    id: await company.getUserId(key),
  });
  return {recordCount, taskCount};
}

describe('from a salesperson', () => {
  let workBefore: Awaited<ReturnType<typeof countWork>>;

  beforeAll(async () => {
    await createLead(company);
    await createClosedOrder(company, {
      lines: [{productId: await createProduct(company), quantity: 10}],
    });
    await company.call('admin', 'tasks.create', {
      title: 'Book the fair',
      assigneeId: await company.getUserId('salesperson'),
      dueDate: null,
    });
    workBefore = await countWork('salesperson');
    await handOver('salesperson', 'secondSalesperson');
  });

  test('nothing stays with them', async () => {
    expect(await countWork('salesperson')).toEqual({recordCount: 0, taskCount: 0});
  });

  test('the successor has every record and task', async () => {
    expect(workBefore.recordCount).toBeGreaterThan(4);
    expect(await countWork('secondSalesperson')).toEqual(workBefore);
  });

  test('the successor gets the reminders', async () => {
    const assignee = await company.getUserId('secondSalesperson');
    expect(await company.readRecords('reminders')).toMatchObject([{assignee}, {assignee}]);
  });
});

describe('from a worker', () => {
  let workOrderId = '';
  let batchId: string;

  beforeAll(async () => {
    const productId = await createProduct(company);
    await saveRoute(company, productId, {steps: [{name: 'Press'}], bom: []});
    const planId = await createPlan(company, {productId, quantity: 10});
    [workOrderId = ''] = await releasePlan(company, planId);
    await company.call('planner', 'production.assign', {
      id: planId,
      stepIndex: 0,
      assigneeId: await company.getUserId('worker'),
    });
    batchId = await reportOutput(company, workOrderId, {quantity: 4});
    await handOver('worker', 'secondWorker');
  });

  test('the work order stays with the successor as the plan goes on', async () => {
    await reportOutput(company, workOrderId, {worker: 'secondWorker', quantity: 1});
    expect((await company.readRecord('workOrders', workOrderId)).ownerId).toBe(
      await company.getUserId('secondWorker'),
    );
  });

  test('reported output stays credited to whoever made it', async () => {
    expect((await company.readRecord('batches', batchId)).workerId).toBe(
      await company.getUserId('worker'),
    );
  });
});

test('many records move in several batches', async () => {
  await importFile(
    company,
    'customers',
    `Company${range(101)
      .map(index => `\nGarage ${index}`)
      .join('')}`,
    {caller: 'salesManager'},
  );
  const results = [
    await handOver('salesManager', 'admin'),
    await handOver('salesManager', 'admin'),
  ];
  expect(results).toEqual([{isComplete: false}, {isComplete: true}]);
});

test('a successor whose role cannot do the work is refused', () =>
  expectRefusal(handOver('salesperson', 'worker'), 'company.cannotTakeOver'));

test('one batch moves at most 500 order lines', async () => {
  const productId = await createProduct(company);
  const lines = range(251).map(() => ({productId, quantity: 1}));
  const deals = [
    await createClosedOrder(company, {owner: 'salesManager', lines}),
    await createClosedOrder(company, {owner: 'salesManager', lines}),
  ];
  await handOver('salesManager', 'admin');
  const orders = await Promise.all(deals.map(({orderId}) => company.readRecord('orders', orderId)));
  const successorId = await company.getUserId('admin');
  expect(orders.filter(order => order.ownerId === successorId)).toHaveLength(1);
});
