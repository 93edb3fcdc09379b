import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {collectOrder} from '../../dev/scenarios/collections';
import {listFindings} from '../../dev/scenarios/integrity';
import {inspectBatch, producePlan} from '../../dev/scenarios/production';
import {payPurchaseOrder} from '../../dev/scenarios/purchasing';
import {convertQuote} from '../../dev/scenarios/quotes';
import {shipPlan} from '../../dev/scenarios/shipping';
import {approveNote} from '../../dev/scenarios/stockDocs';
import {DATA_VERSION} from '../../domain/company/records';
import type {Outbox} from '../../src/cache/Outbox';
import {createMemoryStorage} from '../support/memoryStorage';
import {listFixtureVersions, openFixture} from './fixtureFiles';
import {openOutbox} from './openOutbox';

const DETAIL_QUERIES = [
  ['leads', 'leads.get'],
  ['customers', 'customers.get'],
  ['quotes', 'quotes.get'],
  ['orders', 'orders.get'],
  ['collectionItems', 'collections.get'],
  ['moneyDocs', 'finance.get'],
  ['shippingPlans', 'shipping.get'],
  ['stockDocs', 'stockDocs.get'],
  ['products', 'products.get'],
  ['routes', 'routes.get'],
  ['productionPlans', 'production.get'],
  ['workOrders', 'production.getWorkOrder'],
  ['batches', 'production.getBatch'],
  ['purchasePlans', 'purchasing.getPlan'],
  ['purchaseOrders', 'purchasing.getOrder'],
  ['suppliers', 'suppliers.get'],
  ['afterSales', 'afterSales.get'],
] as const;

async function finishOpenWork(company: SimulatedCompany) {
  const [batch] = await company.readRecords('batches', {status: 'pending'});
  await inspectBatch(company, batch.id);
  await producePlan(company, batch.planId);
  const [shippingPlan] = await company.readRecords('shippingPlans', {status: 'stocking'});
  await shipPlan(company, shippingPlan.id);
  await collectOrder(company, shippingPlan.orderId);
  for (const note of await company.readRecords('stockDocs', {status: 'pending'})) {
    await approveNote(company, note.id);
  }
  const [purchaseOrder] = await company.readRecords('purchaseOrders');
  await payPurchaseOrder(company, purchaseOrder.id);
  const [quote] = await company.readRecords('quotes');
  await convertQuote(company, quote.id);
}

test('the current data version has a fixture', () => {
  expect(listFixtureVersions()).toContain(`v${DATA_VERSION}`);
});

describe.each(listFixtureVersions())('the %s fixture', version => {
  let company: SimulatedCompany;
  let outbox: Outbox;

  beforeAll(async () => {
    const fixture = await openFixture(version);
    company = fixture.company;
    outbox = await openOutbox(company, createMemoryStorage(fixture.phoneEntries));
  });

  test('has no findings', async () => {
    expect(await listFindings(company)).toEqual([]);
  });

  test.each(DETAIL_QUERIES)('opens a record of %s', async (collection, query) => {
    const [{id}] = await company.readRecords(collection);
    expect(JSON.stringify(await company.call('admin', query, {id}))).toContain(id);
  });

  describe('after the phone sends its queue', () => {
    let acceptedCount: number;

    beforeAll(async () => {
      acceptedCount = await outbox.flush();
    });

    test('every entry is accepted', () => {
      expect(outbox.state.getState().entries).toEqual([]);
      expect(acceptedCount).toBe(5);
    });

    test('the order whose reply was lost exists once', async () => {
      expect(await company.readRecords('orders', {note: 'Reply lost'})).toMatchObject([
        {version: 1},
      ]);
    });

    test('the quote holds its second save', async () => {
      expect(await company.readRecords('quotes', {note: 'Edited offline'})).toMatchObject([
        {version: 2},
      ]);
    });

    test('the photo is on its payment', async () => {
      const [item] = await company.readRecords('collectionItems', {number: 'SO-0001/2'});
      expect(item.photos).toHaveLength(1);
    });
  });

  describe('after the open work is finished', () => {
    beforeAll(() => finishOpenWork(company));

    test('the order is completed at the cost of its production', async () => {
      expect(await company.readRecords('orders', {number: 'SO-0001'})).toMatchObject([
        {status: 'completed', collected: '199.00', lines: [{shippedCost: '70.00'}]},
      ]);
    });

    test('stock holds the return and the delivery', async () => {
      expect(await company.readRecords('stock', {sku: 'STEEL'})).toMatchObject([
        {onHand: 107, stockCost: '291.00', incoming: 0},
      ]);
    });

    test('document numbers continue', async () => {
      expect((await company.readRecords('orders')).at(-1)?.number).toBe('SO-0004');
    });

    test('there are no findings', async () => {
      expect(await listFindings(company)).toEqual([]);
    });
  });
});
