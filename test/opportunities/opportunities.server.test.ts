import {pick} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {createCustomer} from '../../dev/scenarios/customers';
import {addFollowUp, markLost} from '../../dev/scenarios/leads';
import {createOpportunity} from '../../dev/scenarios/opportunities';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {createQuote} from '../../dev/scenarios/quotes';
import {CUSTOMER_DEFAULTS} from '../../domain/customers/customerFields';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;
let customerId: string;

describe('an opportunity', () => {
  let id: string;
  let lines: {productId: string; quantity: number}[];

  beforeAll(async () => {
    company = await SimulatedCompany.create();
    customerId = await createCustomer(company);
    lines = [{productId: await createProduct(company), quantity: 10}];
  });

  beforeEach(async () => {
    id = await createOpportunity(company, {customerId});
  });

  const readOpportunity = () => company.readRecord('opportunities', id);
  const closeOrder = async () =>
    (await createClosedOrder(company, {customerId, opportunityId: id, lines})).orderId;
  const cancelOrder = async (orderId: string) =>
    company.call('salesperson', 'orders.cancel', {
      ...(await company.readVersion('orders', orderId)),
      reason: 'No licence',
    });

  test('moves to Quoted with its first quote', async () => {
    await createQuote(company, {customerId, opportunityId: id, lines});
    expect((await readOpportunity()).stage).toBe('quoted');
  });

  test('is not moved back by a quote', async () => {
    await company.call('salesperson', 'opportunities.setStage', {
      id,
      version: 1,
      stage: 'negotiating',
    });
    await createQuote(company, {customerId, opportunityId: id, lines});
    expect((await readOpportunity()).stage).toBe('negotiating');
  });

  test('has a task for its next follow-up', async () => {
    await addFollowUp(company, 'opportunities', id, {nextDate: company.getToday()});
    expect((await readOpportunity()).pendingSteps).toMatchObject([
      {type: 'opportunities.followUp'},
    ]);
  });

  test('is won, with no task left, when its order closes', async () => {
    await addFollowUp(company, 'opportunities', id, {nextDate: company.getToday()});
    await closeOrder();
    expect(await readOpportunity()).toMatchObject({status: 'won', pendingSteps: []});
  });

  test('reopens when its only order is cancelled', async () => {
    await cancelOrder(await closeOrder());
    expect((await readOpportunity()).status).toBe('open');
  });

  test('stays won while another order stands', async () => {
    await closeOrder();
    await cancelOrder(await closeOrder());
    expect((await readOpportunity()).status).toBe('won');
  });

  test('cannot be marked lost once won', async () => {
    await closeOrder();
    await expectRefusal(markLost(company, 'opportunities', id), 'opportunities.notOpen');
  });

  test('is reopened after being lost', async () => {
    await markLost(company, 'opportunities', id);
    await company.call('salesperson', 'opportunities.reopen', {id, version: 2});
    expect(await readOpportunity()).toMatchObject({status: 'open', lostReason: ''});
  });

  test('is reopened after being marked won', async () => {
    await company.call('salesperson', 'opportunities.markWon', {id, version: 1});
    expect((await readOpportunity()).status).toBe('won');
    await company.call('salesperson', 'opportunities.reopen', {id, version: 2});
    expect((await readOpportunity()).status).toBe('open');
  });

  test('cannot be reopened while its order stands', async () => {
    await closeOrder();
    await expectRefusal(
      company.call('salesperson', 'opportunities.reopen', {id, version: 1}),
      'opportunities.cannotReopen',
    );
  });

  test('cannot move to another customer', async () => {
    const fields = pick(await readOpportunity(), [
      'id',
      'version',
      'title',
      'expectedAmount',
      'expectedDate',
      'stage',
      'note',
    ]);
    const input = {...fields, customerId: await createCustomer(company)};
    await expectRefusal(
      company.call('salesperson', 'opportunities.save', input),
      'opportunities.customerFixed',
    );
  });

  test('cannot name a customer outside the scope', async () => {
    await expectRefusal(
      createOpportunity(company, {customerId, owner: 'soloSalesperson'}),
      'core.notFound',
    );
  });

  test('takes the new name of its customer', async () => {
    await company.call('salesperson', 'customers.save', {
      ...CUSTOMER_DEFAULTS,
      id: customerId,
      version: 1,
      name: 'Gulf Line FZE',
    });
    expect((await readOpportunity()).customerName).toBe('Gulf Line FZE');
  });
});

describe('the pipeline', () => {
  beforeAll(async () => {
    company = await SimulatedCompany.create();
    customerId = await createCustomer(company);
    await createOpportunity(company, {customerId, expectedAmount: '1.10'});
    await createOpportunity(company, {customerId, expectedAmount: '2.20'});
    await createOpportunity(company, {expectedAmount: '5.00', stage: 'sampling'});
    await markLost(company, 'opportunities', await createOpportunity(company, {customerId}));
    await createOpportunity(company, {owner: 'soloSalesperson', expectedAmount: '10.00'});
  });

  describe.each<[StaffKey, string]>([
    ['salesperson', '3.30'],
    ['admin', '13.30'],
  ])('for %s', (caller, qualifyingAmount) => {
    test('totals the open opportunities of each stage', async () => {
      const {pipeline} = await company.call(caller, 'opportunities.list', {status: 'open'});
      expect(pipeline.map(totals => totals.amount)).toEqual([
        qualifyingAmount,
        '5.00',
        '0.00',
        '0.00',
      ]);
    });

    test('filters by stage', async () => {
      expect(
        (await company.call(caller, 'opportunities.list', {status: 'open', stage: 'sampling'}))
          .rows,
      ).toHaveLength(1);
    });

    test('filters by customer', async () => {
      expect((await company.call(caller, 'opportunities.list', {customerId})).rows).toHaveLength(3);
    });
  });
});
