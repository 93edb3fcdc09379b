import type {Page} from '@playwright/test';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {findPlantedValues, PLANTED, SALE_PRICE} from '../access/support/plantedValues';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

function readDeviceStorage(page: Page) {
  return page.context().storageState({indexedDB: true});
}

/** Opens the order, and waits until it and the catalog are stored for `userId`. */
async function cacheOrderAndCatalog(app: AppDriver, userId: string) {
  await app.tapTab('Orders');
  await app.tapRow('SO-0001');
  for (const cacheKey of [`${userId}[^/]*/query[^/]*orders\\.get`, `${userId}[^/]*/catalog`]) {
    await expect
      .poll(async () => JSON.stringify(await readDeviceStorage(app.page)))
      .toMatch(new RegExp(cacheKey));
  }
}

test('a phone that the Admin used stores no cost once a salesperson signs in', async ({
  app,
  company,
  page,
}) => {
  const productId = await createProduct(company, {unitCost: PLANTED.partCost, onHand: 100});
  await createClosedOrder(company, {lines: [{productId, quantity: 10, unitPrice: SALE_PRICE}]});
  const findStoredCosts = async () =>
    findPlantedValues(await readDeviceStorage(page), ['unitCost']);

  await app.signIn(company, 'admin');
  await cacheOrderAndCatalog(app, await company.getUserId('admin'));
  expect(await findStoredCosts()).toEqual(expect.arrayContaining(['1371.30', '13713.00']));

  await app.signIn(company, 'salesperson');
  await cacheOrderAndCatalog(app, await company.getUserId('salesperson'));
  expect(await findStoredCosts()).toEqual([]);
});
