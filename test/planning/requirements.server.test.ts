import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createPlan, drawMaterials, producePlan, releasePlan} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {createPurchasePlan} from '../../dev/scenarios/purchasing';
import {createAssembly} from '../../dev/scenarios/routes';
import {purchaseShortfall} from '../../dev/scenarios/shipping';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

/** A draft for 3 pads. A pad takes 2 plates, and a plate takes 3 rivets. */
async function createPadPlan({platesOnHand = 0} = {}) {
  const rivetId = await createProduct(company);
  const plateId = await createAssembly(company, {
    onHand: platesOnHand,
    bom: [{productId: rivetId, quantityPerUnit: 3}],
  });
  const padId = await createAssembly(company, {bom: [{productId: plateId, quantityPerUnit: 2}]});
  return {
    rivetId,
    plateId,
    padId,
    planId: await createPlan(company, {productId: padId, quantity: 3}),
  };
}

function getRequirements(id: string) {
  return company.call('planner', 'planning.getRequirements', {id});
}

function coverShortages(id: string) {
  return company.call('planner', 'planning.coverShortages', {id});
}

describe('requirements', () => {
  test('a draft says how many units the stock builds', async () => {
    const {planId, plateId} = await createPadPlan({platesOnHand: 5});
    const {sku} = await company.readRecord('products', plateId);
    expect((await getRequirements(planId)).buildable).toEqual({quantity: 2, limitingSku: sku});
  });

  test('another draft adds two reads, its plan and its route, whatever its components', async () => {
    const {planId} = await createPadPlan();
    const before = await company.measureUsage(() => getRequirements(planId));
    await createPadPlan();
    const after = await company.measureUsage(() => getRequirements(planId));
    expect(after.readCount - before.readCount).toBe(2);
  });

  test('goods bought for stock count as incoming', async () => {
    const {planId, rivetId} = await createPadPlan();
    await createPurchasePlan(company, {lines: [{productId: rivetId, quantity: 10}]});
    expect((await getRequirements(planId)).lines[1]).toMatchObject({
      needed: 18,
      incoming: 10,
      short: 8,
    });
  });

  test('goods bought for a customer order do not count as incoming', async () => {
    const {planId, rivetId} = await createPadPlan();
    const order = await createClosedOrder(company, {lines: [{productId: rivetId, quantity: 10}]});
    await purchaseShortfall(company, order.shippingPlanId);
    expect((await getRequirements(planId)).lines[1]).toMatchObject({incoming: 0, short: 18});
  });

  test('a released plan needs only what it has not drawn', async () => {
    const {planId} = await createPadPlan({platesOnHand: 6});
    const [workOrderId] = await releasePlan(company, planId);
    await drawMaterials(company, workOrderId!, {quantity: 2});
    expect((await getRequirements(planId)).lines).toMatchObject([{needed: 2, available: 2}]);
  });
});

describe('covering shortages', () => {
  test('creates a child plan for 6 and one purchase plan for 18', async () => {
    const {planId, plateId, rivetId} = await createPadPlan();

    const links = await coverShortages(planId);

    const records = await Promise.all(
      links.map(link => company.readRecord(link.collection, link.id)),
    );
    expect(records).toMatchObject([
      {demand: {id: planId}, status: 'draft', productId: plateId, quantity: 6},
      {demand: {id: planId}, lines: [{productId: rivetId, quantity: 18}]},
    ]);
  });

  test('repeating it adds nothing', async () => {
    const {planId} = await createPadPlan();
    await coverShortages(planId);
    expect(await coverShortages(planId)).toEqual([]);
  });

  test('repeating it on the child plan adds nothing', async () => {
    const {planId} = await createPadPlan();
    const [childPlan] = await coverShortages(planId);
    expect(await coverShortages(childPlan!.id)).toEqual([]);
  });

  test('two calls at the same moment create one set of plans', async () => {
    const {planId} = await createPadPlan();
    await Promise.all([coverShortages(planId), coverShortages(planId)]);
    expect((await getRequirements(planId)).supplies).toHaveLength(2);
  });

  test('a second plan is not covered by what was raised for the first', async () => {
    const {planId, padId} = await createPadPlan();
    await coverShortages(planId);
    const secondPlanId = await createPlan(company, {productId: padId, quantity: 1});
    expect((await getRequirements(secondPlanId)).lines).toMatchObject([{short: 2}, {short: 6}]);
  });

  test('is refused for a plan that has ended', async () => {
    const {planId} = await createPadPlan({platesOnHand: 6});
    await producePlan(company, planId);
    await expectRefusal(coverShortages(planId), 'planning.planEnded');
  });

  test('is refused for an inspector', async () => {
    const {planId} = await createPadPlan();
    await expectRefusal(
      company.call('inspector', 'planning.coverShortages', {id: planId}),
      'core.forbidden',
    );
  });
});
