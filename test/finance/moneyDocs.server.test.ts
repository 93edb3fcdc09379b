import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {collectItem} from '../../dev/scenarios/collections';
import {addMemberWithRole} from '../../dev/scenarios/company';
import {approveMoneyDoc, rejectMoneyDoc, reverseMoneyDoc} from '../../dev/scenarios/finance';
import {createProduct} from '../../dev/scenarios/products';
import {savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {createOrderFactory, endOrder, type OrderFactory} from '../collections/orderFixture';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;
let createOrder: OrderFactory;
let productId: string;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  createOrder = await createOrderFactory(company);
  productId = await createProduct(company);
});

async function createSupplierPayable() {
  const orderId = await savePurchaseOrder(company, {
    lines: [{productId, quantity: 10, purchasePrice: '2.37'}],
  });
  return (await company.readRecord('purchaseOrders', orderId)).payments[0].id;
}

async function createRejectedRefund() {
  const {orderId, itemId} = await createOrder();
  await collectItem(company, itemId);
  await endOrder(company, 'orders.cancel', orderId);
  const [refund] = await company.readRecords('moneyDocs', {orderId});
  const {id, version} = await rejectMoneyDoc(company, refund.id);
  return {id, version};
}

test('approving dates the document and ends its step', async () => {
  const id = await createSupplierPayable();
  await approveMoneyDoc(company, id);
  expect(await company.call('finance', 'finance.get', {id})).toMatchObject({
    status: 'approved',
    approvedDate: company.getToday(),
    pendingSteps: [],
  });
});

test('an approved document cannot be rejected', async () => {
  const id = await createSupplierPayable();
  await approveMoneyDoc(company, id);
  await expectRefusal(rejectMoneyDoc(company, id), 'finance.notPending');
});

test('a role that only confirms payments cannot pay', async () => {
  const id = await createSupplierPayable();
  const cashier = await addMemberWithRole(company, 'finance', {actions: ['confirmPayments']});
  await expectRefusal(company.call(cashier, 'finance.approve', {id, version: 1}), 'core.forbidden');
});

test("a supplier's amount reaches the buyer but not the warehouse clerk", async () => {
  const id = await createSupplierPayable();
  expect(await company.call('buyer', 'finance.get', {id})).toMatchObject({purchaseAmount: '23.70'});
  expect(JSON.stringify(await company.call('warehouseClerk', 'finance.get', {id}))).not.toContain(
    '23.70',
  );
});

test.each([
  ['finance', expect.stringContaining('Harbour Commercial Bank')],
  ['warehouseClerk', null],
] as const)(
  "a pending payable has the supplier's bank details only for a payer: %s",
  async (caller, bankDetails) => {
    const id = await createSupplierPayable();
    expect(await company.call(caller, 'finance.get', {id})).toMatchObject({bankDetails});
  },
);

test("the buyer does not find a customer's refund", async () => {
  const {id} = await createRejectedRefund();
  await expectRefusal(company.call('buyer', 'finance.get', {id}), 'core.notFound');
});

test('the list filters by status', async () => {
  const rejectedId = await createSupplierPayable();
  await rejectMoneyDoc(company, rejectedId);
  await createSupplierPayable();
  const {rows} = await company.call('finance', 'finance.list', {status: 'rejected'});
  expect(rows[0].id).toBe(rejectedId);
});

test('the list leaves out documents outside the scope', async () => {
  await createSupplierPayable();
  const caller = await addMemberWithRole(company, 'salesperson', {actions: ['makePayments']});
  expect((await company.call(caller, 'finance.list', {})).rows).toEqual([]);
  expect((await company.call(caller, 'finance.list', {status: 'pending'})).rows).toEqual([]);
});

describe("a cancelled order's rejected refund", () => {
  test("waits for the order's owner", async () => {
    const {id} = await createRejectedRefund();
    expect((await company.readRecord('moneyDocs', id)).pendingSteps).toEqual([
      {type: 'finance.resubmit', assignee: await company.getUserId('salesperson')},
    ]);
  });

  test.each([
    ['finance.resubmitRefund', 'pending'],
    ['finance.withdrawRefund', 'withdrawn'],
  ] as const)('after %s is %s', async (name, status) => {
    const refund = await createRejectedRefund();
    await company.call('salesperson', name, refund);
    expect(await company.readRecord('moneyDocs', refund.id)).toMatchObject({status});
  });

  test('cannot be withdrawn once it is with finance again', async () => {
    const {id, version} = await company.call(
      'salesperson',
      'finance.resubmitRefund',
      await createRejectedRefund(),
    );
    await expectRefusal(
      company.call('salesperson', 'finance.withdrawRefund', {id, version}),
      'finance.notRejectedRefund',
    );
  });
});

describe('reversing', () => {
  async function payAndGetOrderId(id: string) {
    await approveMoneyDoc(company, id);
    return (await company.readRecord('moneyDocs', id)).source.id;
  }

  test('a pending document is refused', async () => {
    await expectRefusal(
      reverseMoneyDoc(company, await createSupplierPayable()),
      'finance.notReversible',
    );
  });

  test("a supplier's payment makes the amount due again", async () => {
    const id = await createSupplierPayable();
    const orderId = await payAndGetOrderId(id);
    await reverseMoneyDoc(company, id);
    expect(await company.call('buyer', 'purchasing.getOrder', {id: orderId})).toMatchObject({
      order: {status: 'placed'},
      paidPurchaseAmount: '0.00',
      moneyDocs: [
        {status: 'reversed'},
        {status: 'pending', purchaseAmount: '23.70', ownerId: await company.getUserId('buyer')},
      ],
    });
  });

  test('the payment of a cancelled purchase order withdraws the claim on the supplier', async () => {
    const id = await createSupplierPayable();
    const orderId = await payAndGetOrderId(id);
    const order = await company.readVersion('purchaseOrders', orderId);
    await company.call('buyer', 'purchasing.cancelOrder', {...order, reason: 'Too late'});
    await reverseMoneyDoc(company, id);
    expect((await company.readRecord('purchaseOrders', orderId)).payments).toEqual([]);
  });
});
