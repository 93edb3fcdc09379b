import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {collectOrder} from '../../dev/scenarios/collections';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {
  purchaseShortfall,
  raiseOutbound,
  shipPlan,
  shipReadyPart,
  stockPlan,
} from '../../dev/scenarios/shipping';
import {approveNote, rejectNote, reverseNote} from '../../dev/scenarios/stockDocs';
import {expectRefusal} from '../support/expectRefusal';
import {createOrderOfTen, readReasonInput, readStepTypes} from './serverFixtures';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

async function endOrder(operation: 'orders.cancel' | 'orders.closeShort', orderId: string) {
  await company.call('salesperson', operation, await readReasonInput(company, 'orders', orderId));
}

describe('an approved outbound note', () => {
  let ids: Awaited<ReturnType<typeof createOrderOfTen>>;
  let noteId: string;

  beforeAll(async () => {
    ids = await createOrderOfTen(company, 10);
    noteId = await shipPlan(company, ids.planId);
  });

  test('lowers on hand and locked', async () => {
    expect(await company.readRecord('stock', ids.productId)).toMatchObject({onHand: 0, locked: 0});
  });

  test('marks the plan shipped', async () => {
    expect(await company.readRecord('shippingPlans', ids.planId)).toMatchObject({
      status: 'shipped',
      shippedDate: company.getToday(),
    });
  });

  test('records the quantity and value on the order', async () => {
    const {lines} = await company.readRecord('orders', ids.orderId);
    expect(lines).toMatchObject([{shippedQuantity: 10, shippedCost: '30.00'}]);
  });

  test('cannot be approved again', async () => {
    await expectRefusal(approveNote(company, noteId), 'stockDocs.notPending');
  });

  test('cannot be withdrawn', async () => {
    const input = await readReasonInput(company, 'stockDocs', noteId);
    await expectRefusal(
      company.call('warehouseClerk', 'stockDocs.withdraw', input),
      'stockDocs.notPending',
    );
  });
});

describe('a pending outbound note', () => {
  test('needs the whole plan locked', async () => {
    const {planId} = await createOrderOfTen(company, 8);
    await expectRefusal(raiseOutbound(company, planId), 'shipping.notFullyLocked', {
      locked: 8,
      needed: 10,
    });
  });

  test('shows its approver what the customer owes', async () => {
    const {planId} = await createOrderOfTen(company, 10);
    const {debt} = await company.call('warehouseClerk', 'stockDocs.get', {
      id: await raiseOutbound(company, planId),
    });
    expect(debt).toEqual({
      orderOutstanding: '50.00',
      orderCurrency: 'CNY',
      outstanding: '50.00',
      overdue: '0.00',
    });
  });

  test('blocks releasing its locks', async () => {
    const {productId, planId} = await createOrderOfTen(company, 10);
    await raiseOutbound(company, planId);
    const input = {
      ...(await company.readVersion('shippingPlans', planId)),
      lines: [{productId, quantity: 1}],
    };
    await expectRefusal(
      company.call('warehouseClerk', 'shipping.releaseLocks', input),
      'shipping.outboundPending',
    );
  });

  test('returns to the clerk when rejected', async () => {
    const {planId} = await createOrderOfTen(company, 10);
    const noteId = await raiseOutbound(company, planId);
    await rejectNote(company, noteId, 'Deposit missing');
    expect(await company.readRecord('stockDocs', noteId)).toMatchObject({
      rejectionReason: 'Deposit missing',
      pendingSteps: [{type: 'stockDocs.correct', assignee: 'stockOrders'}],
    });
  });

  test('is sent again with the corrected plan after a rejection', async () => {
    const {productId, planId} = await createOrderOfTen(company, 10);
    const noteId = await raiseOutbound(company, planId);
    await rejectNote(company, noteId);
    const {id, version} = await company.call('warehouseClerk', 'shipping.releaseLocks', {
      ...(await company.readVersion('shippingPlans', planId)),
      lines: [{productId, quantity: 3}],
    });
    await company.call('warehouseClerk', 'shipping.shipReady', {id, version});
    expect(await company.readRecord('stockDocs', noteId)).toMatchObject({
      status: 'pending',
      lines: [{quantity: 7}],
    });
  });

  test('leaves the plan ready when withdrawn', async () => {
    const {planId} = await createOrderOfTen(company, 10);
    const noteId = await raiseOutbound(company, planId);
    await company.call(
      'warehouseClerk',
      'stockDocs.withdraw',
      await readReasonInput(company, 'stockDocs', noteId),
    );
    expect(await readStepTypes(company, 'shippingPlans', planId)).toEqual([
      'shipping.raiseOutbound',
    ]);
  });
});

describe('shipping what is ready', () => {
  test('leaves a backorder for the rest', async () => {
    const {planId} = await createOrderOfTen(company, 8);
    const backorderId = await shipReadyPart(company, planId);
    expect(await company.readRecord('shippingPlans', backorderId)).toMatchObject({
      backorderOf: {id: planId},
      lines: [{quantity: 2, lockedQuantity: 0}],
    });
  });

  test('redirects incoming supplies to the backorder', async () => {
    const {planId} = await createOrderOfTen(company, 8);
    const purchasePlanId = await purchaseShortfall(company, planId);
    const {supplies} = await company.readRecord(
      'shippingPlans',
      await shipReadyPart(company, planId),
    );
    expect(supplies).toMatchObject([{id: purchasePlanId, incomingQuantity: 2}]);
  });
});

describe('ending an order early', () => {
  test('with plans locking 8 and 2, cancelling the first leaves 2 locked', async () => {
    const productId = await createProduct(company, {onHand: 10});
    const first = await createClosedOrder(company, {lines: [{productId, quantity: 8}]});
    const second = await createClosedOrder(company, {lines: [{productId, quantity: 2}]});
    await stockPlan(company, first.shippingPlanId);
    await stockPlan(company, second.shippingPlanId);
    await endOrder('orders.cancel', first.orderId);
    expect(await company.readRecord('stock', productId)).toMatchObject({locked: 2});
  });

  test('withdraws the pending outbound note', async () => {
    const {orderId, planId} = await createOrderOfTen(company, 10);
    const noteId = await raiseOutbound(company, planId);
    await endOrder('orders.cancel', orderId);
    expect(await company.readRecord('stockDocs', noteId)).toMatchObject({
      status: 'withdrawn',
      pendingSteps: [],
    });
  });

  test('cancels the purchase plan for its shortfall', async () => {
    const {orderId, planId} = await createOrderOfTen(company, 8);
    const purchasePlanId = await purchaseShortfall(company, planId);
    await endOrder('orders.cancel', orderId);
    expect(await company.readRecord('purchasePlans', purchasePlanId)).toMatchObject({
      status: 'cancelled',
      lines: [{incomingQuantity: 0}],
    });
  });

  test('closing short cancels the backorder', async () => {
    const {orderId, planId} = await createOrderOfTen(company, 8);
    const backorderId = await shipReadyPart(company, planId);
    await endOrder('orders.closeShort', orderId);
    expect(await company.readRecord('shippingPlans', backorderId)).toMatchObject({
      status: 'cancelled',
      pendingSteps: [],
    });
  });
});

describe('a reversed outbound note', () => {
  let ids: Awaited<ReturnType<typeof createOrderOfTen>>;
  let noteId: string;

  beforeAll(async () => {
    ids = await createOrderOfTen(company, 10);
    noteId = await shipPlan(company, ids.planId);
    await collectOrder(company, ids.orderId);
    await reverseNote(company, noteId);
  });

  test('returns the goods at their value, locked for the plan', async () => {
    expect(await company.readRecord('stock', ids.productId)).toMatchObject({
      onHand: 10,
      locked: 10,
      stockCost: '30.00',
    });
  });

  test('makes the plan ready to ship again', async () => {
    expect(await company.readRecord('shippingPlans', ids.planId)).toMatchObject({
      status: 'ready',
      outbound: null,
      shippedDate: null,
    });
  });

  test('reopens the completed order', async () => {
    expect(await company.readRecord('orders', ids.orderId)).toMatchObject({
      status: 'closed',
      lines: [{shippedQuantity: 0, shippedCost: '0.00'}],
    });
  });

  test('cannot be reversed again', async () => {
    await expectRefusal(reverseNote(company, noteId), 'stockDocs.notReversible');
  });
});
