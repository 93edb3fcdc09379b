import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createPlan, drawMaterials, producePlan, releasePlan} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {saveRoute} from '../../dev/scenarios/routes';
import {stockPlan} from '../../dev/scenarios/shipping';
import {expectRefusal} from '../support/expectRefusal';
import {readOpenTasks, setUpRoutedProduct} from './setUpPlan';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

function readPlanVersion(planId: string) {
  return company.readVersion('productionPlans', planId);
}

async function requestProduction(shippingPlanId: string) {
  await stockPlan(company, shippingPlanId);
  const {plans} = await company.call('warehouseClerk', 'shipping.generateProductionPlans', {
    id: shippingPlanId,
  });
  return plans[0]!.id;
}

/** The warehouse requests a draft for an order of 10. */
async function setUpOrderPlan() {
  const {productId} = await setUpRoutedProduct(company);
  const {orderId, shippingPlanId} = await createClosedOrder(company, {
    lines: [{productId, quantity: 10}],
  });
  return {productId, orderId, shippingPlanId, planId: await requestProduction(shippingPlanId)};
}

async function cancelOrder(orderId: string) {
  await company.call('salesperson', 'orders.cancel', {
    ...(await company.readVersion('orders', orderId)),
    reason: 'Buyer withdrew',
  });
}

test('a draft from the warehouse waits for any planner, and belongs to the one who releases it', async () => {
  const {planId} = await setUpOrderPlan();
  expect(await readOpenTasks(company, planId)).toMatchObject([
    {type: 'production.release', assignee: 'planProduction'},
  ]);
  await releasePlan(company, planId);
  expect((await company.readRecord('productionPlans', planId)).ownerId).toBe(
    await company.getUserId('planner'),
  );
});

describe('scrap on a plan for an order', () => {
  async function scrapTwoUnits() {
    const fixture = await setUpOrderPlan();
    await producePlan(company, fixture.planId, [{failedQuantity: 2}]);
    return fixture;
  }

  test('offers the planner a top-up for the same order', async () => {
    const {planId, orderId, shippingPlanId} = await scrapTwoUnits();
    expect(await readOpenTasks(company, planId)).toMatchObject([{type: 'production.topUp'}]);
    const {id} = await company.call('planner', 'production.topUp', await readPlanVersion(planId));
    expect(await company.readRecord('productionPlans', id)).toMatchObject({
      quantity: 2,
      orderId,
      demand: {id: shippingPlanId},
    });
  });

  test('is not offered again once the warehouse has requested the missing units', async () => {
    const {planId, shippingPlanId} = await scrapTwoUnits();
    await requestProduction(shippingPlanId);
    expect(await readOpenTasks(company, planId)).toEqual([]);
  });

  test('is not offered again once the planner declines', async () => {
    const {planId} = await scrapTwoUnits();
    await company.call('planner', 'production.declineTopUp', {
      ...(await readPlanVersion(planId)),
      reason: 'Ships short',
    });
    expect(await readOpenTasks(company, planId)).toEqual([]);
  });
});

describe('cancelling the order', () => {
  test('cancels an untouched plan', async () => {
    const {planId, orderId, productId} = await setUpOrderPlan();
    const [workOrderId] = await releasePlan(company, planId);
    await cancelOrder(orderId);
    expect(await company.readRecord('workOrders', workOrderId!)).toMatchObject({
      status: 'cancelled',
      pendingSteps: [],
    });
    expect((await company.readRecord('stock', productId)).incoming).toBe(0);
  });

  test('leaves a plan with drawn material to the planner, who can finish it for stock', async () => {
    const {planId, orderId} = await setUpOrderPlan();
    await drawMaterials(company, (await releasePlan(company, planId))[0]!);
    await expectRefusal(
      company.call('planner', 'production.keepForStock', await readPlanVersion(planId)),
      'production.stillNeeded',
    );
    await cancelOrder(orderId);
    expect(await readOpenTasks(company, planId)).toMatchObject([{type: 'production.review'}]);
    await company.call('planner', 'production.keepForStock', await readPlanVersion(planId));
    expect(await company.readRecord('productionPlans', planId)).toMatchObject({
      status: 'released',
      orderId: null,
      pendingSteps: [],
    });
  });
});

test('cancelling a plan cancels the draft of its sub-assembly', async () => {
  const subAssembly = await setUpRoutedProduct(company);
  const productId = await createProduct(company);
  await saveRoute(company, productId, {
    bom: [{productId: subAssembly.productId, quantityPerUnit: 1}],
  });
  const planId = await createPlan(company, {productId});
  const [childPlan] = await company.call('planner', 'planning.coverShortages', {id: planId});
  await company.call('planner', 'production.cancel', {
    ...(await readPlanVersion(planId)),
    reason: 'Not needed',
  });
  expect((await company.readRecord('productionPlans', childPlan!.id)).status).toBe('cancelled');
});
