import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {openAfterSale} from '../../dev/scenarios/afterSales';
import {
  collectItem,
  collectOrder,
  rejectPayment,
  reversePayment,
  submitPayment,
  writeOffBalance,
} from '../../dev/scenarios/collections';
import {approveMoneyDoc} from '../../dev/scenarios/finance';
import {createProduct} from '../../dev/scenarios/products';
import {shipPlan, shipReadyPart} from '../../dev/scenarios/shipping';
import {expectRefusal} from '../support/expectRefusal';
import {
  createOrderFactory,
  endOrder,
  readItems,
  submitUnplannedPayment,
  type OrderFactory,
} from './orderFixture';

let company: SimulatedCompany;
let createOrder: OrderFactory;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  createOrder = await createOrderFactory(company);
});

/** Closes an order of 20 units at 5.00 on 30/70 terms and ships `shippedQuantity` of them. */
async function createShippedOrder(shippedQuantity: number) {
  const productId = await createProduct(company, {onHand: shippedQuantity});
  const order = await createOrder({paymentTerms: 'deposit30', lines: [{productId, quantity: 20}]});
  await (shippedQuantity === 20 ? shipPlan : shipReadyPart)(company, order.shippingPlanId);
  return order;
}

function readPayables(orderId: string) {
  return company.readRecords('moneyDocs', {orderId, kind: 'payable'});
}

describe('writing off', () => {
  test('the last balance completes a shipped order without counting as collected', async () => {
    const {orderId, itemId} = await createShippedOrder(20);
    await collectItem(company, itemId, {paidAmount: '98.00'});
    await writeOffBalance(company, orderId, {amount: '2.00'});
    expect(await company.readRecord('orders', orderId)).toMatchObject({
      status: 'completed',
      collected: '98.00',
      writtenOff: '2.00',
    });
  });

  test('cannot take what a submitted payment would settle', async () => {
    const {orderId, itemId} = await createOrder();
    await submitPayment(company, itemId, {paidAmount: '90.00', bankFee: '5.00'});
    await expectRefusal(
      writeOffBalance(company, orderId, {amount: '5.01'}),
      'collections.writeOffTooLarge',
      {limit: '5.00'},
    );
  });

  test('lowers the named item instead of the latest', async () => {
    const {orderId, itemId} = await createOrder({paymentTerms: 'deposit30'});
    await writeOffBalance(company, orderId, {amount: '10.00', itemId});
    expect(await readItems(company, orderId)).toMatchObject([
      {plannedAmount: '20.00'},
      {plannedAmount: '70.00'},
      {status: 'writtenOff', plannedAmount: '10.00'},
    ]);
  });

  test('refuses more than is outstanding', async () => {
    const {orderId} = await createOrder();
    await expectRefusal(
      writeOffBalance(company, orderId, {amount: '100.01'}),
      'collections.writeOffTooLarge',
      {limit: '100.00'},
    );
  });

  test('can be reversed', async () => {
    const {orderId} = await createOrder();
    const {id, version} = await writeOffBalance(company, orderId, {amount: '100.00'});
    await company.call('finance', 'collections.reverseWriteOff', {
      id,
      version,
      reason: 'They will pay',
    });
    expect(await company.readRecord('orders', orderId)).toMatchObject({
      writtenOff: '0.00',
      outstandingBaseCents: 10000,
    });
  });
});

describe('reversing a payment', () => {
  test('keeps the payment and links a new pending item to it', async () => {
    const {orderId, itemId} = await createOrder();
    await collectItem(company, itemId, {bankFee: '5.00'});
    await reversePayment(company, itemId, 'Wrong order');
    expect(await readItems(company, orderId)).toMatchObject([
      {status: 'reversed', paidAmount: '95.00', reason: 'Wrong order'},
      {status: 'pending', plannedAmount: '100.00', previousItemId: itemId},
    ]);
  });

  test('reopens a completed order', async () => {
    const {orderId, itemId} = await createShippedOrder(20);
    await collectOrder(company, orderId);
    await reversePayment(company, itemId);
    expect(await company.readRecord('orders', orderId)).toMatchObject({
      status: 'closed',
      collected: '70.00',
    });
  });

  test('is refused the second time', async () => {
    const {itemId} = await createOrder();
    await collectItem(company, itemId);
    await reversePayment(company, itemId);
    await expectRefusal(reversePayment(company, itemId), 'collections.notReversible');
  });

  test('is refused when an after-sales refund needs the money', async () => {
    const {orderId, itemId} = await createShippedOrder(20);
    await collectOrder(company, orderId);
    await openAfterSale(company, orderId, {type: 'refund', amount: '80.00'});
    await expectRefusal(reversePayment(company, itemId), 'collections.alreadyRefunded');
  });
});

describe('cancelling an order', () => {
  test('cancels its unpaid items and refunds nothing', async () => {
    const {orderId} = await createOrder();
    await endOrder(company, 'orders.cancel', orderId);
    expect(await readItems(company, orderId)).toMatchObject([
      {status: 'cancelled', pendingSteps: []},
    ]);
    expect(await readPayables(orderId)).toEqual([]);
  });

  test('makes the money received, without its bank fee, a payable', async () => {
    const {orderId, itemId} = await createOrder();
    await collectItem(company, itemId, {bankFee: '5.00'});
    await endOrder(company, 'orders.cancel', orderId);
    expect(await readPayables(orderId)).toMatchObject([
      {status: 'pending', purpose: 'excessCollection', amount: '95.00'},
    ]);
  });

  test('waits until finance has decided a submitted payment', async () => {
    const {orderId, itemId} = await createOrder();
    await submitPayment(company, itemId);
    await expectRefusal(
      endOrder(company, 'orders.cancel', orderId),
      'collections.paymentUndecided',
    );
  });

  test('a later reversal withdraws the unpaid refund', async () => {
    const {orderId, itemId} = await createOrder();
    await collectItem(company, itemId);
    await endOrder(company, 'orders.cancel', orderId);
    await reversePayment(company, itemId);
    expect(await readPayables(orderId)).toMatchObject([{status: 'withdrawn'}]);
  });

  test('a later reversal is refused once the refund is paid', async () => {
    const {orderId, itemId} = await createOrder();
    await collectItem(company, itemId);
    await endOrder(company, 'orders.cancel', orderId);
    const [refund] = await readPayables(orderId);
    await approveMoneyDoc(company, refund.id);
    await expectRefusal(reversePayment(company, itemId), 'collections.alreadyRefunded', {
      numbers: refund.number,
    });
  });
});

describe('closing an order short', () => {
  test('lowers the balance to what shipped', async () => {
    const {orderId, itemId} = await createShippedOrder(12);
    await collectItem(company, itemId);
    await endOrder(company, 'orders.closeShort', orderId);
    expect(await readItems(company, orderId)).toMatchObject([
      {status: 'confirmed'},
      {status: 'pending', plannedAmount: '30.00'},
    ]);
  });

  test('makes the money collected beyond what shipped a payable', async () => {
    const {orderId} = await createShippedOrder(12);
    await collectOrder(company, orderId);
    await endOrder(company, 'orders.closeShort', orderId);
    expect(await readPayables(orderId)).toMatchObject([{amount: '40.00'}]);
  });

  test('a later reversal lowers that payable', async () => {
    const {orderId, itemId} = await createShippedOrder(12);
    await collectOrder(company, orderId);
    await endOrder(company, 'orders.closeShort', orderId);
    await reversePayment(company, itemId);
    expect(await readPayables(orderId)).toMatchObject([{status: 'pending', amount: '10.00'}]);
  });
});

describe('withdrawing', () => {
  async function withdrawPayment(itemId: string) {
    const item = await company.readVersion('collectionItems', itemId);
    await company.call('salesperson', 'collections.withdrawPayment', item);
    return company.readRecord('collectionItems', itemId);
  }

  test('a submitted payment makes its item pending again', async () => {
    const {itemId} = await createOrder();
    await submitPayment(company, itemId, {paidAmount: '10.00'});
    expect(await withdrawPayment(itemId)).toMatchObject({
      status: 'pending',
      plannedAmount: '100.00',
      paidAmount: null,
      pendingSteps: [{type: 'collections.collect'}],
    });
  });

  test('a rejected unplanned payment cancels its item', async () => {
    const {orderId} = await createOrder();
    const {id} = await submitUnplannedPayment(company, orderId, '10.00');
    await rejectPayment(company, id);
    expect(await withdrawPayment(id)).toMatchObject({status: 'cancelled', pendingSteps: []});
  });

  test('a confirmed payment is refused', async () => {
    const {itemId} = await createOrder();
    await collectItem(company, itemId);
    await expectRefusal(withdrawPayment(itemId), 'collections.notSubmitted');
  });
});
