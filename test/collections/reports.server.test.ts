import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {collectItem} from '../../dev/scenarios/collections';
import {createCustomer} from '../../dev/scenarios/customers';
import {approveMoneyDoc} from '../../dev/scenarios/finance';
import {addDays} from '../../domain/core/dates';
import {createOrderFactory, endOrder} from './orderFixture';

let company: SimulatedCompany;
let customerId: string;
let refundedCustomerId: string;

// One customer has a USD 100 order at rate 7 whose deposit arrived with a fee and whose balance is 40 days late,
// and a CNY 100 order of the Admin's that is not yet due. The other's order was paid, cancelled and refunded.
beforeAll(async () => {
  company = await SimulatedCompany.create();
  const createOrder = await createOrderFactory(company);
  customerId = await createCustomer(company, {name: 'Andes Repuestos'});
  refundedCustomerId = await createCustomer(company, {name: 'Nordteile Handel'});

  company.setDaysAgo(70);
  const lateOrder = await createOrder({
    customerId,
    currency: 'USD',
    exchangeRate: '7',
    paymentTerms: 'deposit30',
  });
  company.setDaysAgo(60);
  await collectItem(company, lateOrder.itemId, {bankFee: '2.00'});
  company.setDaysAgo(0);
  await createOrder({customerId, owner: 'admin'});

  const {orderId, itemId} = await createOrder({customerId: refundedCustomerId});
  await collectItem(company, itemId, {bankFee: '5.00'});
  await endOrder(company, 'orders.cancel', orderId);
  const [refund] = await company.readRecords('moneyDocs', {orderId});
  await approveMoneyDoc(company, refund.id);
});

describe('the list', () => {
  test.each([
    ['finance', 'unpaid', 2, '590.00'],
    ['finance', 'overdue', 1, '490.00'],
    ['finance', 'confirmed', 2, '291.00'],
    ['finance', 'writtenOff', 0, '0.00'],
    ['salesperson', 'unpaid', 1, '490.00'],
    ['salesperson', 'overdue', 1, '490.00'],
    ['salesperson', 'confirmed', 2, '291.00'],
    ['salesperson', 'writtenOff', 0, '0.00'],
  ] as const)(
    'totals the items that %s sees as %s in the base currency',
    async (caller, status, count, amount) => {
      const {rows, totals} = await company.call(caller, 'collections.list', {status});
      expect(rows).toHaveLength(count);
      expect(totals).toEqual({count, amount, isCapped: false});
    },
  );

  test.each([
    ['finance', 4],
    ['salesperson', 3],
  ] as const)('shows %s every item in scope without a filter', async (caller, count) => {
    expect((await company.call(caller, 'collections.list', {})).rows).toHaveLength(count);
  });
});

test("a customer's balance covers all their orders in the base currency", async () => {
  expect(
    await company.call('salesperson', 'collections.getCustomerBalance', {id: customerId}),
  ).toEqual({
    outstanding: '590.00',
    overdue: '490.00',
  });
});

describe('aged receivables', () => {
  test('split what each customer owes by how late it is', async () => {
    const {customers} = await company.call('finance', 'collections.getAgedReceivables', {});
    expect(
      customers.map(({name, buckets}) => [name, ...buckets.map(({amount}) => amount)]),
    ).toEqual([['Andes Repuestos', '100.00', '0.00', '490.00', '0.00', '0.00']]);
  });

  test('leave out orders outside the scope', async () => {
    const {totals} = await company.call('salesperson', 'collections.getAgedReceivables', {});
    expect(totals.outstanding).toBe('490.00');
  });
});

describe('a statement', () => {
  test('keeps a running balance in each currency', async () => {
    const {accounts} = await company.call('finance', 'collections.getStatement', {id: customerId});
    expect(accounts).toMatchObject([
      {
        currency: 'USD',
        overdue: '70.00',
        entries: [
          {kind: 'order', balance: '100.00'},
          {kind: 'payment', balance: '72.00'},
          {kind: 'bankFee', balance: '70.00'},
        ],
      },
      {currency: 'CNY', closingBalance: '100.00'},
    ]);
  });

  test('carries entries before the period in the opening balance', async () => {
    const period = {from: addDays(company.getToday(), -65), to: addDays(company.getToday(), -5)};
    const {accounts} = await company.call('finance', 'collections.getStatement', {
      id: customerId,
      period,
    });
    expect(accounts).toMatchObject([
      {
        openingBalance: '100.00',
        entries: [{kind: 'payment'}, {kind: 'bankFee'}],
        closingBalance: '70.00',
      },
    ]);
  });

  test('leaves out orders outside the scope', async () => {
    const {accounts} = await company.call('salesperson', 'collections.getStatement', {
      id: customerId,
    });
    expect(accounts.map(account => account.currency)).toEqual(['USD']);
  });

  test('ends at zero for a cancelled and refunded order with a bank fee', async () => {
    const {accounts} = await company.call('finance', 'collections.getStatement', {
      id: refundedCustomerId,
    });
    expect(accounts).toMatchObject([{closingBalance: '0.00'}]);
  });

  test('prints the closing balance of each currency', async () => {
    const file = await company.call('finance', 'documents.renderStatement', {
      id: customerId,
      format: 'pdf',
      language: 'en',
    });
    expect(file).toMatchObject({html: expect.stringContaining('USD 70.00\nCNY 100.00')});
  });
});
