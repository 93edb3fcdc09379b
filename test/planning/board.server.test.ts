import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {closeDeal, createClosedOrder, createDraftOrder} from '../../dev/scenarios/orders';
import {createPlan, producePlan, releasePlan, reportOutput} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {createAssembly, saveWorkshop} from '../../dev/scenarios/routes';
import {addDays} from '../../domain/core/dates';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  await saveWorkshop(company, {
    workCenters: [{id: 'press', name: 'Press', minutesPerDay: 100}],
    workingWeekdays: [0, 1, 2, 3, 4, 5, 6],
  });
});

async function getBoardRow(planId: string) {
  const {plans} = await company.call('planner', 'planning.getBoard', {});
  return plans.find(plan => plan.id === planId);
}

describe('board', () => {
  test('14 days of work due in 7 doubles the load and finishes a week late', async () => {
    const productId = await createAssembly(company, {steps: [{workCenterId: 'press'}]});
    const dueDate = addDays(company.getToday(), 6);
    const planId = await createPlan(company, {productId, quantity: 1400, dueDate});
    await releasePlan(company, planId);

    const {loads} = await company.call('planner', 'planning.getBoard', {});

    expect(loads).toMatchObject([{requiredMinutes: 1400, capacityMinutes: 700}]);
    expect(await getBoardRow(planId)).toMatchObject({forecastDate: addDays(dueDate, 7)});
  });

  test('a plan without its components is flagged as short', async () => {
    const bom = [{productId: await createProduct(company, {onHand: 9}), quantityPerUnit: 1}];
    const planId = await createPlan(company, {
      productId: await createAssembly(company, {bom}),
      quantity: 10,
    });
    expect(await getBoardRow(planId)).toMatchObject({materialStatus: 'short'});
  });

  test('a row shows the current step and what awaits inspection', async () => {
    const productId = await createAssembly(company, {
      steps: [{name: 'Pressing'}, {name: 'Curing'}],
    });
    const planId = await createPlan(company, {productId});
    const [workOrderId] = await releasePlan(company, planId);
    await reportOutput(company, workOrderId!, {quantity: 4});
    expect(await getBoardRow(planId)).toMatchObject({
      currentStepName: 'Pressing',
      inWorkQuantity: 4,
      awaitingInspectionQuantity: 4,
    });
  });

  test("a worker's board leaves out plans outside their scope", async () => {
    await createPlan(company, {productId: await createAssembly(company)});
    expect((await company.call('worker', 'planning.getBoard', {})).plans).toEqual([]);
  });
});

describe('a finished plan', () => {
  let productId: string;
  let planId: string;

  beforeAll(async () => {
    productId = await createAssembly(company);
    planId = await createPlan(company, {productId});
    await producePlan(company, planId);
  });

  async function getMatchingFilters() {
    const {number} = await company.readRecord('productionPlans', planId);
    return [{}, {status: 'done'}, {productId}, {status: 'done', productId}, {number}] as const;
  }

  test('leaves the board', async () => {
    expect(await getBoardRow(planId)).toBeUndefined();
  });

  test('is listed by status, product and number', async () => {
    for (const filter of await getMatchingFilters()) {
      expect((await company.call('planner', 'planning.listPlans', filter)).rows[0]?.id).toBe(
        planId,
      );
    }
  });

  test('is not listed for a worker', async () => {
    for (const filter of await getMatchingFilters()) {
      expect((await company.call('worker', 'planning.listPlans', filter)).rows).toEqual([]);
    }
  });
});

describe('order demand', () => {
  async function listNeeds(productId: string) {
    const needs = await company.call('planner', 'planning.listDemand', {});
    return needs.filter(need => need.productId === productId);
  }

  async function orderTenUnits(productId: string) {
    const {shippingPlanId} = await createClosedOrder(company, {lines: [{productId, quantity: 10}]});
    return {productId, shippingPlanId};
  }

  test('an order for 10 with 8 on hand leaves 2 uncovered', async () => {
    const {productId} = await orderTenUnits(await createAssembly(company, {onHand: 8}));
    expect(await listNeeds(productId)).toMatchObject([{quantity: 2, fromStockQuantity: 8}]);
  });

  test('what is being made for stock in time is not asked for again', async () => {
    const {productId} = await orderTenUnits(await createAssembly(company));
    await createPlan(company, {productId, quantity: 7});
    expect(await listNeeds(productId)).toMatchObject([{quantity: 3}]);
  });

  test('a product without a route is left out', async () => {
    const {productId} = await orderTenUnits(await createProduct(company));
    expect(await listNeeds(productId)).toEqual([]);
  });

  test('a closed order counts before it has a shipping plan', async () => {
    const productId = await createAssembly(company);
    const orderId = await createDraftOrder(company, {lines: [{productId, quantity: 10}]});
    await closeDeal(company, orderId, {shipment: null});
    expect(await listNeeds(productId)).toMatchObject([{orderId, quantity: 10, shipment: null}]);
  });

  test('planning a need creates a draft for its shipment', async () => {
    const need = await orderTenUnits(await createAssembly(company, {onHand: 8}));
    const {orderId, shipDate} = await company.readRecord('shippingPlans', need.shippingPlanId);

    const {id} = await company.call('planner', 'planning.planDemand', need);

    expect(await company.readRecord('productionPlans', id)).toMatchObject({
      quantity: 2,
      dueDate: shipDate,
      orderId,
      demand: {id: need.shippingPlanId},
    });
  });

  test('planning the same need again is refused', async () => {
    const need = await orderTenUnits(await createAssembly(company));
    await company.call('planner', 'planning.planDemand', need);
    await expectRefusal(
      company.call('planner', 'planning.planDemand', need),
      'planning.demandCovered',
    );
  });
});
