import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {runCheck} from '../../dev/scenarios/integrity';
import {createDraftOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {addOpeningStock} from '../../dev/scenarios/stock';
import {addDays} from '../../domain/core/dates';
import {MAX_LISTED_FINDINGS} from '../../domain/integrity/progress';
import type {CollectionName} from '../../domain/registry/records';
import {CompanyDatabase} from '../../functions/core/CompanyDatabase';
import {encodeRecord} from '../../functions/core/recordEncoding';
import {expectRefusal} from '../support/expectRefusal';
import {getRecordReference} from '../support/storedDocuments';

let company: SimulatedCompany;
let productId: string;

beforeEach(async () => {
  company = await SimulatedCompany.create();
  productId = await createProduct(company, {onHand: 10});
});

afterEach(() => jest.restoreAllMocks());

async function writeRecords(collection: CollectionName, records: {id: string}[]) {
  const batch = company.environment.firestore.batch();
  records.forEach(record =>
    batch.set(getRecordReference(company, collection, record.id), encodeRecord(collection, record)),
  );
  await batch.commit();
}

async function plantFaultyOrders(count: number) {
  const orderId = await createDraftOrder(company, {lines: [{productId, quantity: 1}]});
  const order = await company.readRecord('orders', orderId);
  await writeRecords(
    'orders',
    range(count).map(index => ({...order, id: `copy${index}`, bankFees: '1.00'})),
  );
}

test('a scan over several pages checks each record once', async () => {
  await plantFaultyOrders(130);
  expect(await runCheck(company, 'collections')).toMatchObject({
    totalCount: 131,
    checkedCount: 131,
    findingCount: 130,
  });
});

test('the listed findings are capped', async () => {
  await plantFaultyOrders(MAX_LISTED_FINDINGS + 1);
  expect((await runCheck(company, 'collections')).findings).toHaveLength(MAX_LISTED_FINDINGS);
});

test('a scan of totals over several pages checks each day once', async () => {
  const dates = range(230).map(index => addDays('2026-01-01', index));
  await writeRecords(
    'dailyTotals',
    dates.map(date => ({id: `owner_${date}`, ownerId: 'owner', date, orderCount: 1})),
  );
  expect((await runCheck(company, 'reports')).findingCount).toBe(230);
});

test('a product with a long ledger gets a page of its own', async () => {
  const stock = await company.readRecord('stock', productId);
  await writeRecords(
    'stock',
    [productId, 'second'].map(id => ({...stock, id, movementCount: 5000})),
  );
  const page = await company.call('admin', 'integrity.checkPage', {check: 'ledger', scanIndex: 0});
  expect(page).toMatchObject({checkedCount: 1, nextPosition: {scanIndex: 0}});
});

test('a command that commits between the reads of a page causes no finding', async () => {
  const runQuery = CompanyDatabase.prototype.query;
  jest.spyOn(CompanyDatabase.prototype, 'query').mockImplementationOnce(async function (
    this: CompanyDatabase,
    collection,
    spec,
  ) {
    const stocks = await runQuery.call(this, collection, spec);
    await addOpeningStock(company, {productId, quantity: 5});
    return stocks;
  });
  const {findings} = await runCheck(company, 'ledger');
  expect((await company.readRecord('stock', productId)).onHand).toBe(15);
  expect(findings).toEqual([]);
});

test('a finding about a hidden figure carries no values', async () => {
  await getRecordReference(company, 'stock', productId).update({stockCost: '1.00'});
  await getRecordReference(company, 'roles', 'admin').update({hiddenFields: ['unitCost']});
  expect((await runCheck(company, 'ledger')).findings).toMatchObject([
    {subject: 'stockCost', values: null},
  ]);
});

test('a scan index past the last scan is refused', async () => {
  await expectRefusal(
    company.call('admin', 'integrity.checkPage', {check: 'ledger', scanIndex: 9}),
    'core.notFound',
  );
});
