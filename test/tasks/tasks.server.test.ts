import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {raiseOutbound, shipPlan} from '../../dev/scenarios/shipping';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

async function listTasks(caller, view) {
  return (await company.call(caller, 'tasks.list', {view, order: 'oldestFirst'})).rows;
}

async function createOrder() {
  return createClosedOrder(company, {
    owner: 'salesperson',
    paymentTerms: 'prepaid',
    lines: [{productId: await createProduct(company, {onHand: 5}), quantity: 5}],
  });
}

async function createFreeTask() {
  return company.call('salesManager', 'tasks.create', {
    title: 'Book the fair',
    assigneeId: await company.getUserId('salesperson'),
    dueDate: null,
  });
}

beforeEach(async () => {
  company = await SimulatedCompany.create();
});

test('a step reaches every holder of its action, including one who joins later', async () => {
  const {shippingPlanId} = await createOrder();
  expect(await listTasks('admin', 'todo')).toMatchObject([{source: {id: shippingPlanId}}]);
  expect(await listTasks('warehouseClerk', 'todo')).toMatchObject([{source: {id: shippingPlanId}}]);
});

test('one holder acting closes the task for all', async () => {
  await shipPlan(company, (await createOrder()).shippingPlanId);
  expect(await listTasks('admin', 'todo')).toEqual([]);
});

test('the member who caused a step sees it as waiting', async () => {
  const {shippingPlanId} = await createOrder();
  expect(await listTasks('salesperson', 'waiting')).toMatchObject([{source: {id: shippingPlanId}}]);
});

test('a step that its causer must do is not listed as waiting', async () => {
  await raiseOutbound(company, (await createOrder()).shippingPlanId);
  expect(await listTasks('warehouseClerk', 'waiting')).toEqual([]);
});

test('a step with a reminder moves from later to to-do on its date', async () => {
  await createOrder();
  const [task] = await listTasks('salesperson', 'later');
  company.setTime(task.availableAt);
  expect(await listTasks('salesperson', 'todo')).toMatchObject([{id: task.id}]);
});

test('the figures of a reminder come through the server', async () => {
  const order = await company.readRecord('orders', (await createOrder()).orderId);
  expect(await company.call('salesperson', 'tasks.summarizeReminders', {count: 3})).toMatchObject([
    {summary: {amount: order.total}},
  ]);
});

test('a free task reaches its assignee', async () => {
  await createFreeTask();
  expect(await listTasks('salesperson', 'todo')).toMatchObject([{reference: 'Book the fair'}]);
});

test('its creator withdraws a free task', async () => {
  await company.call('salesManager', 'tasks.withdraw', {id: (await createFreeTask()).id});
  expect(await listTasks('salesperson', 'todo')).toEqual([]);
});

test('nobody else withdraws a free task', async () => {
  await expectRefusal(
    company.call('admin', 'tasks.withdraw', {id: (await createFreeTask()).id}),
    'core.notFound',
  );
});
