import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {approveMoneyDoc, rejectMoneyDoc} from '../../dev/scenarios/finance';
import {
  cancelPaidPurchaseOrder,
  enterDelivery,
  payPurchaseOrder,
  receiveDelivery,
  savePurchaseOrder,
  type PurchaseOrderOptions,
} from '../../dev/scenarios/purchasing';
import {approveNote, rejectNote, reverseNote} from '../../dev/scenarios/stockDocs';
import {readReasonInput} from '../shipping/serverFixtures';
import {expectRefusal} from '../support/expectRefusal';
import {placeOrderOfFive, readMoneyDocs} from './orderFixtures';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

async function readStatus(orderId: string) {
  return (await company.readRecord('purchaseOrders', orderId)).status;
}

async function endOrder(
  operation: 'purchasing.cancelOrder' | 'purchasing.closeOrderShort',
  orderId: string,
) {
  return company.call(
    'buyer',
    operation,
    await readReasonInput(company, 'purchaseOrders', orderId),
  );
}

async function closeOrder(orderId: string) {
  return company.call(
    'buyer',
    'purchasing.closeOrder',
    await company.readVersion('purchaseOrders', orderId),
  );
}

async function receiveThreeOfFive(overrides: Partial<PurchaseOrderOptions> = {}) {
  const {productId, orderId} = await placeOrderOfFive(company, overrides);
  await receiveDelivery(company, orderId, [{productId, quantity: 3}]);
  return {productId, orderId};
}

describe('payments', () => {
  test('a deposit gives finance two payables', async () => {
    const {orderId} = await placeOrderOfFive(company, {depositPercent: '30'});
    expect(await readMoneyDocs(company, orderId)).toMatchObject([
      {purpose: 'purchaseDeposit', purchaseAmount: '3.00'},
      {purpose: 'purchaseBalance', purchaseAmount: '7.00'},
    ]);
  });

  test('paying everything marks the order paid', async () => {
    const {orderId} = await placeOrderOfFive(company, {depositPercent: '30'});
    await payPurchaseOrder(company, orderId);
    expect(await readStatus(orderId)).toBe('paid');
  });

  test('a rejected payment can be sent again', async () => {
    const {orderId} = await placeOrderOfFive(company);
    await rejectMoneyDoc(company, (await readMoneyDocs(company, orderId))[0]!.id);
    await company.call(
      'buyer',
      'purchasing.resendPayments',
      await company.readVersion('purchaseOrders', orderId),
    );
    expect(await readMoneyDocs(company, orderId)).toMatchObject([{status: 'pending'}]);
  });

  test('editing the order revises its payable', async () => {
    const {productId, orderId} = await placeOrderOfFive(company);
    const {id, version, supplierId} = await company.readRecord('purchaseOrders', orderId);
    await savePurchaseOrder(company, {id, version, supplierId, lines: [{productId, quantity: 8}]});
    expect(await readMoneyDocs(company, orderId)).toMatchObject([{purchaseAmount: '16.00'}]);
  });

  test('the supplier of a placed order cannot change', async () => {
    const {productId, orderId} = await placeOrderOfFive(company);
    await expectRefusal(
      savePurchaseOrder(company, {id: orderId, version: 1, lines: [{productId, quantity: 5}]}),
      'purchasing.termsFixed',
    );
  });

  test('the clerk receives no price or amount', async () => {
    const {orderId} = await receiveThreeOfFive({depositPercent: '30'});
    await payPurchaseOrder(company, orderId);
    const detail = await company.call('warehouseClerk', 'purchasing.getOrder', {id: orderId});
    const supplier = await company.call('warehouseClerk', 'suppliers.get', {
      id: detail.order.supplierId,
    });
    const note = await company.call('warehouseClerk', 'stockDocs.get', {
      id: detail.deliveries[0]!.id,
    });
    const list = await company.call('warehouseClerk', 'purchasing.listOrders', {});
    expect(JSON.stringify([detail, supplier, note, list])).not.toMatch(/"\d+\.\d\d"/);
  });
});

describe('deliveries', () => {
  test('ordered 5 and received 3, a further 3 is refused', async () => {
    const {productId, orderId} = await receiveThreeOfFive();
    const {sku} = await company.readRecord('products', productId);
    await expectRefusal(
      enterDelivery(company, orderId, [{productId, quantity: 3}]),
      'purchasing.overReceipt',
      {sku, allowed: 2},
    );
  });

  test('ordered 5 and received 3, a further 2 is accepted', async () => {
    const {productId, orderId} = await receiveThreeOfFive();
    await receiveDelivery(company, orderId, [{productId, quantity: 2}]);
    expect(await company.readRecord('stock', productId)).toMatchObject({onHand: 5, incoming: 0});
  });

  test('of two concurrent deliveries of 3 on an order of 5, one is refused', async () => {
    const {productId, orderId} = await placeOrderOfFive(company);
    const enterThree = () => enterDelivery(company, orderId, [{productId, quantity: 3}]);
    const results = await Promise.allSettled([enterThree(), enterThree()]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('goods enter stock at the order’s price and rate', async () => {
    const {productId} = await receiveThreeOfFive({currency: 'USD', exchangeRate: '7.1'});
    expect(await company.readRecord('stock', productId)).toMatchObject({stockCost: '42.60'});
  });

  test('a rejected note can be corrected and approved', async () => {
    const {productId, orderId} = await placeOrderOfFive(company);
    const noteId = await enterDelivery(company, orderId);
    await rejectNote(company, noteId);
    await company.call('warehouseClerk', 'stockDocs.resend', {
      ...(await company.readVersion('stockDocs', noteId)),
      lines: [{productId, quantity: 4}],
    });
    await approveNote(company, noteId);
    expect((await company.readRecord('purchaseOrders', orderId)).lines).toMatchObject([
      {receivedQuantity: 4, pendingQuantity: 0},
    ]);
  });

  test('a corrected note cannot exceed the order', async () => {
    const {productId, orderId} = await placeOrderOfFive(company);
    const noteId = await enterDelivery(company, orderId);
    await rejectNote(company, noteId);
    const input = {
      ...(await company.readVersion('stockDocs', noteId)),
      lines: [{productId, quantity: 6}],
    };
    await expectRefusal(
      company.call('warehouseClerk', 'stockDocs.resend', input),
      'purchasing.overReceipt',
      {allowed: 5},
    );
  });

  test('an order paid after delivery stays received until it is closed', async () => {
    const {orderId} = await placeOrderOfFive(company);
    await receiveDelivery(company, orderId);
    await payPurchaseOrder(company, orderId);
    expect(await company.readRecord('purchaseOrders', orderId)).toMatchObject({
      status: 'received',
      pendingSteps: [{type: 'purchasing.close'}],
    });
  });

  test('reversing a delivery reopens a closed order', async () => {
    const {orderId} = await placeOrderOfFive(company);
    const noteId = await receiveDelivery(company, orderId);
    await closeOrder(orderId);
    await reverseNote(company, noteId);
    expect(await company.readRecord('purchaseOrders', orderId)).toMatchObject({
      status: 'placed',
      lines: [{receivedQuantity: 0}],
    });
  });
});

describe('ending an order', () => {
  test('a part-received order cannot be closed without a reason', async () => {
    await expectRefusal(
      closeOrder((await receiveThreeOfFive()).orderId),
      'purchasing.notFullyReceived',
    );
  });

  test('a part-received order cannot be cancelled', async () => {
    await expectRefusal(
      endOrder('purchasing.cancelOrder', (await receiveThreeOfFive()).orderId),
      'purchasing.alreadyReceived',
    );
  });

  test('an order with a pending delivery cannot be cancelled', async () => {
    const {orderId} = await placeOrderOfFive(company);
    await enterDelivery(company, orderId);
    await expectRefusal(endOrder('purchasing.cancelOrder', orderId), 'purchasing.inboundPending');
  });

  test('closing short lowers an unpaid payable to what was received', async () => {
    const {orderId} = await receiveThreeOfFive();
    await endOrder('purchasing.closeOrderShort', orderId);
    expect(await readMoneyDocs(company, orderId)).toMatchObject([
      {status: 'pending', purchaseAmount: '6.00'},
    ]);
  });

  test('closing a paid order short claims the difference', async () => {
    const {orderId} = await receiveThreeOfFive();
    await payPurchaseOrder(company, orderId);
    await endOrder('purchasing.closeOrderShort', orderId);
    expect((await readMoneyDocs(company, orderId))[1]).toMatchObject({
      kind: 'receivable',
      purchaseAmount: '4.00',
    });
  });

  test('cancelling claims the deposit and withdraws the balance', async () => {
    const {orderId} = await placeOrderOfFive(company, {depositPercent: '30'});
    await approveMoneyDoc(company, (await readMoneyDocs(company, orderId))[0]!.id);
    await endOrder('purchasing.cancelOrder', orderId);
    expect(await readMoneyDocs(company, orderId)).toMatchObject([
      {purpose: 'purchaseDeposit', status: 'approved'},
      {purpose: 'purchaseBalance', status: 'withdrawn'},
      {purpose: 'supplierRefund', status: 'pending', purchaseAmount: '3.00'},
    ]);
  });

  test('a cancelled order is listed under its status', async () => {
    const {orderId} = await placeOrderOfFive(company);
    await endOrder('purchasing.cancelOrder', orderId);
    const {rows} = await company.call('buyer', 'purchasing.listOrders', {status: 'cancelled'});
    expect(rows[0]?.id).toBe(orderId);
  });
});

describe("giving up a supplier's refund", () => {
  async function withdrawRefund(orderId: string) {
    const input = await readReasonInput(company, 'purchaseOrders', orderId);
    return company.call('buyer', 'purchasing.withdrawRefund', input);
  }

  test("ends the buyer's task once finance has rejected it", async () => {
    const {orderId} = await placeOrderOfFive(company);
    await rejectMoneyDoc(company, await cancelPaidPurchaseOrder(company, orderId));
    await withdrawRefund(orderId);
    expect((await company.readRecord('purchaseOrders', orderId)).pendingSteps).toEqual([]);
  });

  test('is refused while finance still expects it', async () => {
    const {orderId} = await placeOrderOfFive(company);
    await cancelPaidPurchaseOrder(company, orderId);
    await expectRefusal(withdrawRefund(orderId), 'purchasing.noRejectedPayment');
  });
});

test("a new expected date after a part delivery moves the clerk's task", async () => {
  const {orderId} = await receiveThreeOfFive();
  await company.call('buyer', 'purchasing.reschedule', {
    ...(await company.readVersion('purchaseOrders', orderId)),
    expectedDate: '2031-05-20',
  });
  const {pendingSteps} = await company.readRecord('purchaseOrders', orderId);
  expect(pendingSteps).toMatchObject([{type: 'purchasing.receive', dueDate: '2031-05-20'}]);
});
