import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {createProduct, editProduct} from '../../dev/scenarios/products';
import {addOpeningStock} from '../../dev/scenarios/stock';
import {AppError} from '../../domain/core/errors';
import {
  CATALOG_PAGE_SIZE,
  CHANGE_RETENTION_DAYS,
  COMMIT_WINDOW_MS,
} from '../../domain/products/changeCursor';
import {runCompanyTransaction} from '../../functions/core/transaction';
import {createProduct as writeProduct} from '../../functions/products/productWrites';
import {CatalogStore} from '../../src/cache/catalog/CatalogStore';
import {expectRefusal} from '../support/expectRefusal';
import {createMemoryStorage} from './memoryStorage';

let company: SimulatedCompany;
let productId: string;

beforeEach(async () => {
  company = await SimulatedCompany.create();
  productId = await createProduct(company, {onHand: 8});
});

async function openCatalog(caller: StaffKey = 'admin', storage = createMemoryStorage()) {
  const catalog = new CatalogStore(
    {call: (name, input) => company.call(caller, name, input)},
    storage,
  );
  await catalog.refresh();
  return catalog;
}

function importProducts(productCount: number) {
  return runCompanyTransaction(
    company.environment,
    {companyId: company.id, actorId: null},
    context =>
      Promise.all(
        range(productCount).map(index =>
          writeProduct(context, {sku: `SKU-${index}`, name: 'Oil filter'}),
        ),
      ),
  );
}

test('a refresh picks up an edit', async () => {
  const catalog = await openCatalog();
  await editProduct(company, productId, {oemNumbers: ['04465-02220']});
  await catalog.refresh();
  expect(catalog.index.findByNumber('0446502220')).toMatchObject([{id: productId}]);
});

test('a refresh picks up a stock movement', async () => {
  const catalog = await openCatalog();
  await addOpeningStock(company, {productId, quantity: 2});
  await catalog.refresh();
  expect(catalog.state.getState().products).toMatchObject([{available: 10}]);
});

test('a refresh with nothing changed takes at most 5 reads', async () => {
  const catalog = await openCatalog();
  await importProducts(20);
  await catalog.refresh();
  const {readCount} = await company.measureUsage(() => catalog.refresh());
  expect(readCount).toBeLessThanOrEqual(5);
});

test('a refresh finds a change that started before the previous refresh and committed after it', async () => {
  const catalog = await openCatalog();
  await createProduct(company);
  await catalog.refresh();
  company.setTime(Date.now() - COMMIT_WINDOW_MS / 2);
  await editProduct(company, productId, {name: 'Slow commit'});
  company.setTime(Date.now());
  await catalog.refresh();
  expect(catalog.index.getPart(productId)?.name).toBe('Slow commit');
});

test('changes older than the commit window are not read again', async () => {
  const storage = createMemoryStorage();
  const catalog = await openCatalog('admin', storage);
  await createProduct(company);
  company.setTime(Date.now() + 2 * COMMIT_WINDOW_MS);
  await catalog.refresh();
  expect((await storage.read('catalog/manifest')).changeCursor.appliedIds).toEqual([]);
});

test('a cursor older than the change log starts a new download', async () => {
  const catalog = await openCatalog();
  await editProduct(company, productId, {name: 'Changed long ago'});
  const {firestore} = company.environment;
  await firestore.recursiveDelete(firestore.collection(`companies/${company.id}/catalogChanges`));
  company.setDaysAgo(-CHANGE_RETENTION_DAYS - 1);
  await catalog.refresh();
  expect(catalog.index.getPart(productId)?.name).toBe('Changed long ago');
});

test('more than a page of products arrives by download and by refresh', async () => {
  const refreshedCatalog = await openCatalog();
  await importProducts(CATALOG_PAGE_SIZE + 1);
  await refreshedCatalog.refresh();
  for (const catalog of [refreshedCatalog, await openCatalog()]) {
    expect(catalog.state.getState().products).toHaveLength(CATALOG_PAGE_SIZE + 2);
  }
});

test('an offline restart restores the stored catalogue', async () => {
  const storage = createMemoryStorage();
  await openCatalog('admin', storage);
  const catalog = new CatalogStore(
    {call: () => Promise.reject(new AppError('core.offline'))},
    storage,
  );
  await expectRefusal(catalog.refresh(), 'core.offline');
  expect(catalog.state.getState().products).toMatchObject([{id: productId, available: 8}]);
});

test('the stored catalogue of a role without cost holds no cost', async () => {
  const storage = createMemoryStorage();
  await openCatalog('salesperson', storage);
  const storedJson = [...storage.entries.values()].join();
  expect(storedJson).toContain(productId);
  expect(storedJson).not.toMatch(/cost/i);
});
