import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createLargestRoute} from '../../dev/scenarios/largestRoute';
import {
  completeWorkOrder,
  createPlan,
  drawMaterials,
  producePlan,
  releasePlan,
  reportOutput,
} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {saveRoute} from '../../dev/scenarios/routes';
import {expectRefusal} from '../support/expectRefusal';
import {readOpenTasks, setUpPlan, setUpRoutedProduct} from './setUpPlan';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

function readPlanVersion(planId: string) {
  return company.readVersion('productionPlans', planId);
}

describe('a draft', () => {
  test('counts as incoming at its latest quantity', async () => {
    const {productId} = await setUpRoutedProduct(company);
    const id = await createPlan(company, {productId, quantity: 10});
    await createPlan(company, {id, version: 1, productId, quantity: 25});
    expect((await company.readRecord('stock', productId)).incoming).toBe(25);
  });

  test('is refused for a product without a route', async () => {
    const productId = await createProduct(company, {sku: 'NO-ROUTE'});
    await expectRefusal(createPlan(company, {productId}), 'production.noRoute', {sku: 'NO-ROUTE'});
  });

  test('is edited only by its owner', async () => {
    const {productId} = await setUpRoutedProduct(company);
    const id = await createPlan(company, {productId});
    const input = {
      id,
      version: 1,
      productId,
      quantity: 5,
      dueDate: company.getToday(),
      warehouseId: 'main',
    };
    await expectRefusal(company.call('admin', 'production.save', input), 'core.teamOnly');
  });
});

describe('a released plan of two steps', () => {
  let fixture: Awaited<ReturnType<typeof setUpPlan>>;

  beforeAll(async () => {
    fixture = await setUpPlan(company, {steps: [{name: 'Pressing'}, {name: 'Curing'}]});
  });

  test('has one work order per step, with a task for the first only', async () => {
    const workOrders = await Promise.all(
      fixture.workOrderIds.map(id => company.readRecord('workOrders', id)),
    );
    expect(workOrders).toMatchObject([
      {
        stepName: 'Pressing',
        status: 'open',
        pendingSteps: [{type: 'production.draw', assignee: 'produce'}],
      },
      {stepName: 'Curing', status: 'open', pendingSteps: []},
    ]);
  });

  test('cannot be released again', () =>
    expectRefusal(releasePlan(company, fixture.planId), 'production.notDraft'));

  test('cannot be edited', async () => {
    await expectRefusal(
      createPlan(company, {
        ...(await readPlanVersion(fixture.planId)),
        productId: fixture.productId,
      }),
      'production.notDraft',
    );
  });

  test('is not reached by a later route edit', async () => {
    await saveRoute(company, fixture.productId, {steps: [{laborRate: '9.00'}]});
    const plan = await company.call('planner', 'production.get', {id: fixture.planId});
    expect(plan.costReport?.plannedUnitCost).toBe('12.00');
  });

  test('passes a new due date on to its tasks', async () => {
    await company.call('planner', 'production.reschedule', {
      ...(await readPlanVersion(fixture.planId)),
      dueDate: '2030-05-01',
    });
    expect(await readOpenTasks(company, fixture.workOrderId)).toMatchObject([
      {dueDate: '2030-05-01'},
    ]);
  });

  test('shows an inspector no cost and no labor rate', async () => {
    const plan = await company.call('inspector', 'production.get', {id: fixture.planId});
    expect(JSON.stringify(plan)).not.toMatch(/cost"|labor/i);
  });

  test('cannot be assigned to someone who does not produce', async () => {
    const input = {
      id: fixture.planId,
      stepIndex: 0,
      assigneeId: await company.getUserId('inspector'),
    };
    await expectRefusal(
      company.call('planner', 'production.assign', input),
      'core.memberLacksAction',
    );
  });
});

test('assigning gives a work order to one worker alone', async () => {
  const {planId, workOrderId} = await setUpPlan(company);
  const assigneeId = await company.getUserId('worker');
  await company.call('planner', 'production.assign', {id: planId, stepIndex: null, assigneeId});
  expect(await readOpenTasks(company, workOrderId)).toMatchObject([{assignee: assigneeId}]);
  await expectRefusal(
    drawMaterials(company, workOrderId, {worker: 'secondWorker'}),
    'core.notFound',
  );
});

test('cancelling restores stock and ends the tasks', async () => {
  const {planId, workOrderId, productId, componentId} = await setUpPlan(company);
  await drawMaterials(company, workOrderId);
  await company.call('planner', 'production.cancel', {
    ...(await readPlanVersion(planId)),
    reason: 'Wrong part',
  });
  expect(await company.readRecord('stock', componentId)).toMatchObject({
    onHand: 100,
    stockCost: '500.00',
  });
  expect((await company.readRecord('stock', productId)).incoming).toBe(0);
  expect(await readOpenTasks(company, workOrderId)).toEqual([]);
});

test('closing early scraps the pending batch and returns the leftovers', async () => {
  const {planId, workOrderId, componentId} = await setUpPlan(company);
  await drawMaterials(company, workOrderId);
  const batchId = await reportOutput(company, workOrderId, {quantity: 4});
  await company.call('planner', 'production.closeEarly', {
    ...(await readPlanVersion(planId)),
    reason: 'Die broke',
    leftovers: 'return',
  });
  expect(await company.readRecord('batches', batchId)).toMatchObject({
    status: 'abandoned',
    pendingSteps: [],
  });
  expect((await company.readRecord('stock', componentId)).onHand).toBe(92);
});

test('scrapped units are topped up once', async () => {
  const {planId, workOrderId} = await setUpPlan(company);
  await completeWorkOrder(company, workOrderId, {failedQuantity: 3});
  const {id} = await company.call('planner', 'production.topUp', await readPlanVersion(planId));
  expect(await company.readRecord('productionPlans', id)).toMatchObject({
    status: 'draft',
    quantity: 3,
  });
  await expectRefusal(
    company.call('planner', 'production.topUp', await readPlanVersion(planId)),
    'production.nothingToTopUp',
  );
});

test('a plan of 30 steps and 200 components reaches stock at its planned cost', async () => {
  const productId = await createLargestRoute(company, 10);
  await producePlan(company, await createPlan(company, {productId, quantity: 10}));
  expect(await company.readRecord('stock', productId)).toMatchObject({
    onHand: 10,
    unitCost: '130.00',
  });
});
