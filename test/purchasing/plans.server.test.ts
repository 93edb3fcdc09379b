import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createProduct} from '../../dev/scenarios/products';
import {
  createPurchasePlan,
  receiveDelivery,
  savePurchaseOrder,
  type PurchasePlanOptions,
} from '../../dev/scenarios/purchasing';
import {addWarehouse} from '../../dev/scenarios/stock';
import {readReasonInput, readStepTypes} from '../shipping/serverFixtures';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

async function createPlanOfTen(overrides: Partial<PurchasePlanOptions> = {}) {
  const productId = await createProduct(company);
  const planId = await createPurchasePlan(company, {
    lines: [{productId, quantity: 10}],
    ...overrides,
  });
  const orderFromPlan = (quantity: number) =>
    savePurchaseOrder(company, {planIds: [planId], lines: [{productId, quantity}]});
  return {productId, planId, orderFromPlan};
}

async function readIncoming(productId: string) {
  return (await company.readRecord('stock', productId)).incoming;
}

test('editing a plan updates the incoming quantity', async () => {
  const {productId, planId} = await createPlanOfTen();
  await createPurchasePlan(company, {id: planId, version: 1, lines: [{productId, quantity: 6}]});
  expect(await readIncoming(productId)).toBe(6);
});

test('a partly ordered plan cannot be edited', async () => {
  const {productId, planId, orderFromPlan} = await createPlanOfTen();
  await orderFromPlan(4);
  const plan = await company.readVersion('purchasePlans', planId);
  await expectRefusal(
    createPurchasePlan(company, {...plan, lines: [{productId, quantity: 2}]}),
    'purchasing.planNotEditable',
  );
});

test('ordering more than the plan counts each unit as incoming once', async () => {
  const {productId, orderFromPlan} = await createPlanOfTen();
  await orderFromPlan(12);
  expect(await readIncoming(productId)).toBe(12);
});

test('a delivery lowers the incoming quantity', async () => {
  const {productId, orderFromPlan} = await createPlanOfTen();
  await receiveDelivery(company, await orderFromPlan(12), [{productId, quantity: 11}]);
  expect(await readIncoming(productId)).toBe(1);
});

test('a plan can be split across two suppliers', async () => {
  const {planId, orderFromPlan} = await createPlanOfTen();
  await orderFromPlan(4);
  await orderFromPlan(6);
  expect(await company.call('buyer', 'purchasing.getPlan', {id: planId})).toMatchObject({
    plan: {status: 'ordered'},
    orders: [{quantity: 4}, {quantity: 6}],
  });
});

test('a fully ordered plan cannot be ordered again', async () => {
  const {orderFromPlan} = await createPlanOfTen();
  await orderFromPlan(10);
  await expectRefusal(orderFromPlan(10), 'purchasing.planNotOpen');
});

test('a plan cannot be ordered to another warehouse', async () => {
  const {orderFromPlan} = await createPlanOfTen({warehouseId: await addWarehouse(company, 'Port')});
  await expectRefusal(orderFromPlan(10), 'purchasing.otherWarehouse', {warehouse: 'Port'});
});

test('merging adds up the unordered quantities', async () => {
  const {productId, planId, orderFromPlan} = await createPlanOfTen();
  await orderFromPlan(4);
  const planIds = [planId, await createPurchasePlan(company, {lines: [{productId, quantity: 5}]})];
  expect((await company.call('buyer', 'purchasing.mergePlans', {planIds})).lines).toMatchObject([
    {productId, quantity: 11},
  ]);
});

test('a delivery on a merged order serves the earliest plan first', async () => {
  const {productId, planId} = await createPlanOfTen({dueDate: null});
  const urgentId = await createPurchasePlan(company, {lines: [{productId, quantity: 5}]});
  const orderId = await savePurchaseOrder(company, {
    planIds: [planId, urgentId],
    lines: [{productId, quantity: 15}],
  });
  await receiveDelivery(company, orderId, [{productId, quantity: 6}]);
  expect((await company.readRecord('purchasePlans', urgentId)).lines).toMatchObject([
    {receivedQuantity: 5},
  ]);
});

test('cancelling an order reopens its plan', async () => {
  const {planId, orderFromPlan} = await createPlanOfTen();
  await company.call(
    'buyer',
    'purchasing.cancelOrder',
    await readReasonInput(company, 'purchaseOrders', await orderFromPlan(10)),
  );
  expect(await company.readRecord('purchasePlans', planId)).toMatchObject({
    status: 'open',
    lines: [{orderedQuantity: 0}],
  });
});

test('closing an order short returns the rest to its plan', async () => {
  const {productId, planId, orderFromPlan} = await createPlanOfTen();
  const orderId = await orderFromPlan(10);
  await receiveDelivery(company, orderId, [{productId, quantity: 7}]);
  await company.call(
    'buyer',
    'purchasing.closeOrderShort',
    await readReasonInput(company, 'purchaseOrders', orderId),
  );
  expect(await company.readRecord('purchasePlans', planId)).toMatchObject({
    status: 'open',
    lines: [{orderedQuantity: 7, incomingQuantity: 3}],
  });
});

test('a cancelled plan still expects what was ordered', async () => {
  const {productId, planId, orderFromPlan} = await createPlanOfTen();
  await orderFromPlan(4);
  await company.call(
    'buyer',
    'purchasing.cancelPlan',
    await readReasonInput(company, 'purchasePlans', planId),
  );
  expect(await readIncoming(productId)).toBe(4);
});

test('a delivery notifies the member who requested it', async () => {
  const {planId, orderFromPlan} = await createPlanOfTen();
  await receiveDelivery(company, await orderFromPlan(10));
  expect((await company.readRecord('purchasePlans', planId)).pendingSteps).toEqual([
    {type: 'purchasing.acknowledgeArrival', assignee: await company.getUserId('buyer')},
  ]);
});

test('acknowledging a delivery ends its task', async () => {
  const {planId, orderFromPlan} = await createPlanOfTen();
  await receiveDelivery(company, await orderFromPlan(10));
  await company.call(
    'buyer',
    'purchasing.acknowledgeArrival',
    await company.readVersion('purchasePlans', planId),
  );
  expect(await readStepTypes(company, 'purchasePlans', planId)).toEqual([]);
});

test.each([
  [undefined, true],
  ['ordered', false],
] as const)('with the filter %s, listing an open plan is %s', async (status, isListed) => {
  const {planId} = await createPlanOfTen();
  const {rows} = await company.call('buyer', 'purchasing.listPlans', {status});
  expect(rows.some(row => row.id === planId)).toBe(isListed);
});
