import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createProduct} from '../../dev/scenarios/products';
import {getRecordReference} from '../support/storedDocuments';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

const RUN_TIMEOUT = {timeout: 60_000};

async function startDataCheck(app: AppDriver, company: SimulatedCompany) {
  await app.signIn(company, 'admin');
  await app.tapButton('Menu');
  await app.tapButton('Settings');
  await app.tapRow('Data check');
  await app.tapButton('Start check');
}

test('a data check that lost its connection continues to its result', async ({
  app,
  company,
  page,
}) => {
  await createProduct(company, {onHand: 10});
  await page.route('**/api', route =>
    route.request().postData()?.includes('"check":"production"') ? route.abort() : route.fallback(),
  );
  await startDataCheck(app, company);
  await expect(app.getText('Paused at check 3 of 8')).toBeVisible(RUN_TIMEOUT);
  await page.unroute('**/api');
  // The app refuses calls until its next ping succeeds.
  await expect(app.getText('Showing what is saved on this phone')).toBeHidden();
  await app.tapButton('Continue');
  await expect(app.getText('Everything adds up')).toBeVisible(RUN_TIMEOUT);
});

test('a difference opens its record', async ({app, company}) => {
  const productId = await createProduct(company, {sku: 'BP-1', name: 'Rear pads', onHand: 10});
  await getRecordReference(company, 'stock', productId).update({onHand: 12});
  await startDataCheck(app, company);
  await app.tapRow('Shows 12, records give 10');
  await expect(app.getText('Rear pads')).toBeVisible();
});
