import {sumBy} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {closeDeal, createClosedOrder, createDraftOrder} from '../../dev/scenarios/orders';
import {producePlan} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {receiveDelivery, savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {saveRoute} from '../../dev/scenarios/routes';
import {purchaseShortfall, stockPlan} from '../../dev/scenarios/shipping';
import {addOpeningStock, addWarehouse} from '../../dev/scenarios/stock';
import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {expectRefusal} from '../support/expectRefusal';
import {createOrderOfTen, readReasonInput, readStepTypes} from './serverFixtures';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

describe('stocking', () => {
  test('with 8 on hand, two lines of 5 lock 5 and 3', async () => {
    const productId = await createProduct(company, {onHand: 8});
    const line = {productId, quantity: 5};
    const {shippingPlanId} = await createClosedOrder(company, {lines: [line, line]});
    await stockPlan(company, shippingPlanId);
    const {lines} = await company.readRecord('shippingPlans', shippingPlanId);
    expect(lines.map(planLine => planLine.lockedQuantity)).toEqual([5, 3]);
  });

  test('stocking twice locks nothing more', async () => {
    const {productId, planId} = await createOrderOfTen(company, 30);
    await stockPlan(company, planId);
    await stockPlan(company, planId);
    expect(await company.readRecord('stock', productId)).toMatchObject({locked: 10});
  });

  test('two plans stocked concurrently lock no more than is on hand', async () => {
    const {productId, planId} = await createOrderOfTen(company, 12);
    const {shippingPlanId} = await createClosedOrder(company, {lines: [{productId, quantity: 10}]});
    const planIds = [planId, shippingPlanId];
    await Promise.all(planIds.map(id => stockPlan(company, id)));
    const plans = await Promise.all(planIds.map(id => company.readRecord('shippingPlans', id)));
    expect(
      sumBy(
        plans.flatMap(plan => plan.lines),
        line => line.lockedQuantity,
      ),
    ).toBe(12);
  });

  test('a released lock becomes available', async () => {
    const {productId, planId} = await createOrderOfTen(company, 10);
    await stockPlan(company, planId);
    await company.call('warehouseClerk', 'shipping.releaseLocks', {
      ...(await company.readVersion('shippingPlans', planId)),
      lines: [{productId, quantity: 4}],
    });
    const {stockingLines} = await company.call('warehouseClerk', 'shipping.get', {id: planId});
    expect(stockingLines).toMatchObject([{lockedQuantity: 6, availableQuantity: 4}]);
  });

  test("a product's locks are listed by plan, without the plans that hold none", async () => {
    const {productId, planId} = await createOrderOfTen(company, 8);
    const {shippingPlanId} = await createClosedOrder(company, {lines: [{productId, quantity: 5}]});
    await stockPlan(company, planId);
    await stockPlan(company, shippingPlanId);
    const {plans} = await company.call('warehouseClerk', 'shipping.listLocks', {id: productId});
    expect(plans).toMatchObject([{id: planId, lockedQuantity: 8}]);
  });

  test('a line counts what is available in other warehouses separately', async () => {
    const {productId, planId} = await createOrderOfTen(company, 3);
    const warehouseId = await addWarehouse(company, 'Annex');
    await addOpeningStock(company, {productId, warehouseId, quantity: 20});
    const {stockingLines} = await company.call('warehouseClerk', 'shipping.get', {id: planId});
    expect(stockingLines).toMatchObject([{availableQuantity: 3, elsewhereQuantity: 20}]);
  });

  test('the pick list proposes the oldest lots first', async () => {
    const {productId, planId} = await createOrderOfTen(company, 7);
    const noteId = await receiveDelivery(
      company,
      await savePurchaseOrder(company, {lines: [{productId, quantity: 20}]}),
    );
    await stockPlan(company, planId);
    const {stockingLines} = await company.call('warehouseClerk', 'shipping.get', {id: planId});
    expect(stockingLines[0]?.lots).toMatchObject([{quantity: 7}, {lotId: noteId, quantity: 3}]);
  });
});

describe('shortfalls', () => {
  test('generating a purchase plan twice gives one plan for the shortfall', async () => {
    const {planId} = await createOrderOfTen(company, 8);
    await purchaseShortfall(company, planId);
    await company.call('warehouseClerk', 'shipping.generatePurchasePlan', {id: planId});
    const plans = await company.readRecords('purchasePlans');
    expect(plans.filter(plan => plan.demand?.id === planId)).toMatchObject([
      {lines: [{quantity: 2}]},
    ]);
  });

  test('an unstocked plan cannot generate a purchase plan', async () => {
    const {planId} = await createOrderOfTen(company, 8);
    await expectRefusal(
      company.call('warehouseClerk', 'shipping.generatePurchasePlan', {id: planId}),
      'shipping.stockFirst',
    );
  });

  test('a product without a route cannot be sent to production', async () => {
    const {productId, planId} = await createOrderOfTen(company, 8);
    await stockPlan(company, planId);
    await expectRefusal(
      company.call('warehouseClerk', 'shipping.generateProductionPlans', {
        id: planId,
        productIds: [productId],
      }),
      'shipping.noRoute',
    );
  });

  test('a covered shortfall leaves the clerk no task', async () => {
    const {planId} = await createOrderOfTen(company, 8);
    await purchaseShortfall(company, planId);
    expect(await readStepTypes(company, 'shippingPlans', planId)).toEqual([]);
  });

  test('cancelling the purchase plan restores the shortfall task', async () => {
    const {planId} = await createOrderOfTen(company, 8);
    const purchasePlanId = await purchaseShortfall(company, planId);
    await company.call(
      'buyer',
      'purchasing.cancelPlan',
      await readReasonInput(company, 'purchasePlans', purchasePlanId),
    );
    expect(await readStepTypes(company, 'shippingPlans', planId)).toEqual([
      'shipping.coverShortfall',
    ]);
  });

  test('a delivery for the shortfall gives the clerk a task', async () => {
    const {productId, planId} = await createOrderOfTen(company, 8);
    const planIds = [await purchaseShortfall(company, planId)];
    await receiveDelivery(
      company,
      await savePurchaseOrder(company, {planIds, lines: [{productId, quantity: 2}]}),
    );
    expect(await readStepTypes(company, 'shippingPlans', planId)).toEqual([
      'shipping.lockArrivals',
    ]);
  });
});

describe('a shortfall of a manufactured and a purchased product', () => {
  async function sendToProduction() {
    const [madeId, boughtId] = [await createProduct(company), await createProduct(company)];
    await saveRoute(company, madeId, {steps: [{name: 'Pressing'}], bom: []});
    const {shippingPlanId: id} = await createClosedOrder(company, {
      lines: [
        {productId: madeId, quantity: 2},
        {productId: boughtId, quantity: 3},
      ],
    });
    await stockPlan(company, id);
    const {plans} = await company.call('warehouseClerk', 'shipping.generateProductionPlans', {id});
    return {id, madeId, boughtId, productionPlanId: plans[0]!.id};
  }

  test('is divided between production and purchasing', async () => {
    const {id, madeId, boughtId} = await sendToProduction();
    await company.call('warehouseClerk', 'shipping.generatePurchasePlan', {id});
    expect((await company.readRecord('shippingPlans', id)).supplies).toMatchObject([
      {collection: 'productionPlans', productId: madeId, incomingQuantity: 2},
      {collection: 'purchasePlans', productId: boughtId, incomingQuantity: 3},
    ]);
  });

  test('gets no second production plan', async () => {
    const {id} = await sendToProduction();
    expect(await company.call('warehouseClerk', 'shipping.generateProductionPlans', {id})).toEqual({
      plans: [],
    });
  });

  test('gives the clerk a task when production reaches stock', async () => {
    const {id, productionPlanId} = await sendToProduction();
    await producePlan(company, productionPlanId);
    expect(await readStepTypes(company, 'shippingPlans', id)).toEqual(['shipping.lockArrivals']);
  });
});

describe('planning', () => {
  const schedule = {warehouseId: DEFAULT_WAREHOUSE_ID, shipDate: '2030-03-10'};

  test('an order closed without a plan can get one later', async () => {
    const productId = await createProduct(company);
    const orderId = await createDraftOrder(company, {lines: [{productId, quantity: 4}]});
    await closeDeal(company, orderId, {shipment: null});
    const {id} = await company.call('salesperson', 'shipping.createPlan', {
      id: orderId,
      ...schedule,
    });
    expect(await company.readRecord('shippingPlans', id)).toMatchObject({
      ...schedule,
      lines: [{productId, quantity: 4}],
    });
  });

  test('an order cannot be planned twice', async () => {
    const {orderId} = await createOrderOfTen(company, 0);
    await expectRefusal(
      company.call('salesperson', 'shipping.createPlan', {id: orderId, ...schedule}),
      'shipping.alreadyPlanned',
    );
  });

  test('rescheduling moves the due date of the task', async () => {
    const {planId} = await createOrderOfTen(company, 0);
    await company.call('salesperson', 'shipping.reschedule', {
      ...(await company.readVersion('shippingPlans', planId)),
      ...schedule,
    });
    expect((await company.readRecord('shippingPlans', planId)).pendingSteps).toMatchObject([
      {dueDate: '2030-03-10'},
    ]);
  });

  test('a plan with locks cannot change its warehouse', async () => {
    const {planId} = await createOrderOfTen(company, 4);
    await stockPlan(company, planId);
    const input = {
      ...(await company.readVersion('shippingPlans', planId)),
      ...schedule,
      warehouseId: await addWarehouse(company, 'Port'),
    };
    await expectRefusal(
      company.call('warehouseClerk', 'shipping.reschedule', input),
      'shipping.warehouseInUse',
    );
  });

  test.each([
    ['open', true],
    ['planned', true],
    [undefined, true],
    ['shipped', false],
  ] as const)('with the filter %s, listing a new plan is %s', async (status, isListed) => {
    const {planId} = await createOrderOfTen(company, 0);
    const {rows} = await company.call('warehouseClerk', 'shipping.list', {status});
    expect(rows.some(row => row.id === planId)).toBe(isListed);
  });
});
