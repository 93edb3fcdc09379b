import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {collectItem, submitPayment} from '../../dev/scenarios/collections';
import {closeDeal, createDraftOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {getPlanVersion} from '../../domain/collections/plan';
import {expectRefusal} from '../support/expectRefusal';
import {createOrderFactory, readItems, type OrderFactory} from './orderFixture';

let company: SimulatedCompany;
let createOrder: OrderFactory;

beforeAll(async () => {
  company = await SimulatedCompany.create({
    timeZone: 'America/Sao_Paulo',
    startTime: Date.parse('2027-03-01T15:00:00Z'),
  });
  createOrder = await createOrderFactory(company);
});

async function savePlan(orderId: string, amounts: string[], planVersion?: number) {
  return company.call('salesperson', 'collections.savePlan', {
    id: orderId,
    planVersion: planVersion ?? getPlanVersion(await readItems(company, orderId)),
    installments: amounts.map(amount => ({amount, dueDate: '2027-03-10'})),
  });
}

function readReminders(itemId: string) {
  return company.readRecords('reminders', {source: {collection: 'collectionItems', id: itemId}});
}

async function createDraft() {
  return createDraftOrder(company, {
    lines: [{productId: await createProduct(company), quantity: 1, unitPrice: '3.30'}],
  });
}

describe('saving a plan', () => {
  test('creates items of 1.10 and 2.20 on an order of 3.30 that was closed without a plan', async () => {
    const orderId = await createDraft();
    await closeDeal(company, orderId, {installments: null});
    await savePlan(orderId, ['1.10', '2.20']);
    expect(await readItems(company, orderId)).toMatchObject([
      {kind: 'deposit', plannedAmount: '1.10'},
      {kind: 'balance', plannedAmount: '2.20'},
    ]);
  });

  test('refuses a draft order', async () => {
    await expectRefusal(savePlan(await createDraft(), ['1.00']), 'collections.orderNotClosed');
  });

  test('splits the balance and leaves the confirmed deposit unchanged', async () => {
    const {orderId, itemId} = await createOrder({paymentTerms: 'deposit30'});
    await collectItem(company, itemId);
    await savePlan(orderId, ['20.00', '50.00']);
    expect(await readItems(company, orderId)).toMatchObject([
      {sequence: 1, kind: 'deposit', status: 'confirmed', plannedAmount: '30.00'},
      {sequence: 2, kind: 'installment', plannedAmount: '20.00'},
      {sequence: 3, kind: 'balance', plannedAmount: '50.00'},
    ]);
  });

  test('cancels the pending items that it leaves out', async () => {
    const {orderId} = await createOrder({paymentTerms: 'deposit30'});
    await savePlan(orderId, ['100.00']);
    expect(await readItems(company, orderId)).toMatchObject([
      {status: 'pending', plannedAmount: '100.00'},
      {status: 'cancelled'},
    ]);
  });

  test('refuses more than a submitted payment leaves', async () => {
    const {orderId, itemId} = await createOrder({paymentTerms: 'deposit30'});
    await submitPayment(company, itemId);
    await expectRefusal(savePlan(orderId, ['70.01']), 'collections.planTooLarge', {limit: '70.00'});
  });

  test('reports a conflict when the plan changed meanwhile', async () => {
    const {orderId} = await createOrder();
    const staleVersion = getPlanVersion(await readItems(company, orderId));
    await savePlan(orderId, ['90.00']);
    await expectRefusal(savePlan(orderId, ['80.00'], staleVersion), 'core.conflict');
  });
});

describe('reminders', () => {
  test('an item due on 2027-03-10 in São Paulo reminds its owner at 12:00 UTC', async () => {
    const {orderId, itemId} = await createOrder();
    await savePlan(orderId, ['100.00']);
    expect(await readReminders(itemId)).toMatchObject([
      {
        dueDate: '2027-03-10',
        fireAt: Date.parse('2027-03-10T12:00:00Z'),
        assignee: await company.getUserId('salesperson'),
      },
    ]);
  });

  test('a reminder ends when its item is no longer pending', async () => {
    const {itemId} = await createOrder();
    expect(await readReminders(itemId)).toHaveLength(1);
    await submitPayment(company, itemId);
    expect(await readReminders(itemId)).toEqual([]);
  });
});
