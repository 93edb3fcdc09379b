import fc from 'fast-check';
import {calculateBuildable} from '../../domain/planning/buildable';
import {planReplenishment} from '../../domain/planning/replenishment';
import {calculateRequirements, getMaterialStatuses} from '../../domain/planning/requirements';
import {buildBom, buildRoutes} from '../routes/fixtures';
import {expectAppError} from '../support/expectRefusal';
import {buildChildPlan, buildPlan, buildPlanningSnapshot, CALENDAR, releaseDraft} from './fixtures';

const routes = buildRoutes({A: {B: 2}, B: {C: 3}});
const plan = buildPlan('MP-1', 'A', 3);

describe('netting', () => {
  test('A takes 2 B and B takes 3 C, so 3 A need 6 B and 18 C', () => {
    expect(calculateRequirements(plan, buildPlanningSnapshot([plan], routes))).toMatchObject([
      {sku: 'B', level: 1, needed: 6, short: 6, isMade: true},
      {sku: 'C', level: 2, needed: 18, short: 18, isMade: false},
    ]);
  });

  test('available and incoming stock are netted off before the next level', () => {
    const snapshot = buildPlanningSnapshot([plan], routes, {
      onHand: {B: 2, C: 4},
      unpegged: {B: 1},
    });
    expect(calculateRequirements(plan, snapshot)).toMatchObject([
      {sku: 'B', needed: 6, available: 2, incoming: 1, short: 3},
      {sku: 'C', needed: 9, available: 4, incoming: 0, short: 5},
    ]);
  });

  test('a plan for a shipment is no child of a plan with the same id as that shipment', () => {
    const planForShipment = buildPlan('MP-2', 'A', 100, {
      demand: {collection: 'shippingPlans', id: plan.id, number: 'SP-1'},
    });
    const snapshot = buildPlanningSnapshot([plan, planForShipment], routes);
    expect(calculateRequirements(plan, snapshot)[0]).toMatchObject({sku: 'B', needed: 6});
  });

  test('a sub-assembly in stock needs no components', () => {
    const snapshot = buildPlanningSnapshot([plan], routes, {onHand: {B: 6}});
    expect(calculateRequirements(plan, snapshot)).toMatchObject([{sku: 'B', short: 0}]);
  });

  test('stock locked for a customer is not available', () => {
    const snapshot = buildPlanningSnapshot([plan], routes, {onHand: {B: 50}, locked: {B: 50}});
    expect(calculateRequirements(plan, snapshot)[0]).toMatchObject({available: 0, short: 6});
  });

  test('stock in another warehouse is not available', () => {
    const remotePlan = {...plan, warehouseId: 'port'};
    const snapshot = buildPlanningSnapshot([remotePlan], routes, {onHand: {B: 50}});
    expect(calculateRequirements(remotePlan, snapshot)[0]).toMatchObject({available: 0, short: 6});
  });

  test('a component used at two levels is netted once', () => {
    const sharedRoutes = buildRoutes({A: {C: 1, B: 2}, B: {C: 3}});
    const snapshot = buildPlanningSnapshot([plan], sharedRoutes, {onHand: {C: 20}});
    expect(calculateRequirements(plan, snapshot)[1]).toMatchObject({
      sku: 'C',
      needed: 21,
      short: 1,
    });
  });

  test('0.07 per unit for 100 units needs 7', () => {
    const largePlan = buildPlan('MP-1', 'A', 100);
    const snapshot = buildPlanningSnapshot([largePlan], buildRoutes({A: {B: 0.07}}));
    expect(calculateRequirements(largePlan, snapshot)).toMatchObject([{needed: 7}]);
  });
});

describe('buildable quantity', () => {
  test('2 A and 1 B per unit, with 9 and 7 available, builds 4, limited by A', () => {
    const buildable = calculateBuildable(buildBom({A: 2, B: 1}), sku => (sku === 'A' ? 9 : 7));
    expect(buildable).toEqual({quantity: 4, limitingSku: 'A'});
  });

  test('0.5 per unit at each of two steps, with 3 available, builds 2', () => {
    const bom = [...buildBom({A: 0.5}), ...buildBom({A: 0.5})];
    expect(calculateBuildable(bom, () => 3)?.quantity).toBe(2);
  });

  test('a route without components has no limit', () => {
    expect(calculateBuildable([], () => 0)).toBeNull();
  });
});

describe('competing plans', () => {
  const earlierPlan = buildPlan('MP-2', 'A', 2, {dueDate: '2027-01-15'});

  test('the plan due first takes the stock', () => {
    const snapshot = buildPlanningSnapshot([plan, earlierPlan], routes, {onHand: {B: 6}});
    expect(calculateRequirements(plan, snapshot)[0]).toMatchObject({
      available: 2,
      reserved: 4,
      short: 4,
    });
  });

  test('a released plan takes the stock before a draft that is due sooner', () => {
    const snapshot = buildPlanningSnapshot([releaseDraft(plan, routes), earlierPlan], routes, {
      onHand: {B: 6},
    });
    expect(Object.fromEntries(getMaterialStatuses(snapshot))).toEqual({
      'MP-1': 'available',
      'MP-2': 'short',
    });
  });

  test('goods bought for one plan do not cover another', () => {
    const purchases = [{demandId: plan.id, productId: 'B', incomingQuantity: 6}];
    const snapshot = buildPlanningSnapshot([plan, earlierPlan], routes, {purchases});
    expect(Object.fromEntries(getMaterialStatuses(snapshot))).toEqual({
      'MP-1': 'incoming',
      'MP-2': 'short',
    });
  });

  test('a child plan counts on the goods bought for its parent', () => {
    const childPlan = buildChildPlan(plan, 'B', 6);
    const purchases = [{demandId: plan.id, productId: 'C', incomingQuantity: 18}];
    const snapshot = buildPlanningSnapshot([plan, childPlan], routes, {purchases});
    expect(calculateRequirements(childPlan, snapshot)).toMatchObject([
      {sku: 'C', incoming: 18, short: 0},
    ]);
  });

  test('a parent shows what its child plan lacks', () => {
    const snapshot = buildPlanningSnapshot([plan, buildChildPlan(plan, 'B', 6)], routes);
    expect(calculateRequirements(plan, snapshot)).toMatchObject([
      {sku: 'B', short: 0},
      {sku: 'C', short: 18},
    ]);
  });
});

describe('replenishment', () => {
  test('each level is due before the work that uses it starts', () => {
    const slowRoutes = buildRoutes({A: {B: 2}, B: {C: 3}}, [
      {workCenterId: 'press', minutesPerUnit: '320'},
    ]);
    expect(
      planReplenishment(plan, buildPlanningSnapshot([plan], slowRoutes), CALENDAR),
    ).toMatchObject({
      toMake: [{sku: 'B', quantity: 6, dueDate: '2027-01-27'}],
      toBuy: [{sku: 'C', quantity: 18, dueDate: '2027-01-21'}],
    });
  });

  test('nothing is due before today', () => {
    const overduePlan = {...plan, dueDate: '2026-12-20'};
    const {toBuy} = planReplenishment(
      overduePlan,
      buildPlanningSnapshot([overduePlan], routes),
      CALENDAR,
    );
    expect(toBuy).toMatchObject([{dueDate: CALENDAR.today}]);
  });

  test('a shortage above the quantity limit is refused', () => {
    const hugePlan = buildPlan('MP-1', 'A', 200_000_000);
    const snapshot = buildPlanningSnapshot([hugePlan], routes);
    expectAppError(
      () => planReplenishment(hugePlan, snapshot, CALENDAR),
      'planning.shortageTooLarge',
      {sku: 'C'},
    );
  });

  test('after any replenishment, no plan of the tree is short', () => {
    const perUnit = fc.integer({min: 1, max: 400}).map(hundredths => hundredths / 100);
    const boms = fc.record({
      A: fc.record({B: perUnit, C: perUnit, D: perUnit}, {requiredKeys: []}),
      B: fc.record({C: perUnit, D: perUnit, E: perUnit}, {requiredKeys: []}),
      C: fc.record({D: perUnit, E: perUnit}, {requiredKeys: []}),
    });
    const quantities = fc.record({B: fc.nat(30), C: fc.nat(30), D: fc.nat(30), E: fc.nat(30)});
    fc.assert(
      fc.property(
        boms,
        quantities,
        quantities,
        fc.integer({min: 1, max: 50}),
        (bomsBySku, onHand, unpegged, quantity) => {
          const randomRoutes = buildRoutes(bomsBySku);
          const rootPlan = buildPlan('MP-1', 'A', quantity);
          const openPlans = [rootPlan, buildPlan('MP-2', 'A', 5, {dueDate: '2027-01-15'})];
          const before = buildPlanningSnapshot(openPlans, randomRoutes, {onHand, unpegged});

          const {toMake, toBuy} = planReplenishment(rootPlan, before, CALENDAR);

          const childPlans = toMake.map(line => buildChildPlan(rootPlan, line.sku, line.quantity));
          const purchases = toBuy.map(line => ({
            ...line,
            demandId: rootPlan.id,
            incomingQuantity: line.quantity,
          }));
          const after = buildPlanningSnapshot([...openPlans, ...childPlans], randomRoutes, {
            onHand,
            unpegged,
            purchases,
          });
          const lines = [rootPlan, ...childPlans].flatMap(member =>
            calculateRequirements(member, after),
          );
          expect(lines.filter(line => line.short > 0)).toEqual([]);
        },
      ),
    );
  });
});
