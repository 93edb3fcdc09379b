import {createOpenWork} from '../../dev/scenarios/openWork';
import {createProduct} from '../../dev/scenarios/products';
import {createAssembly} from '../../dev/scenarios/routes';
import {expect, test} from './support/fixtures';
import {ScreenMeter} from './support/ScreenMeter';

test.beforeEach(async ({company}) => {
  const lines = [{productId: await createProduct(company, {sku: 'BP-1210'}), quantity: 10}];
  await createOpenWork(company, {lines}, await createAssembly(company));
});

test('each module and its detail screen open with at most one call', async ({app, company}) => {
  const meter = new ScreenMeter(app);
  await app.signIn(company, 'admin');
  const openings = [...(await meter.openMainScreens()).values()];
  const callsByScreen = openings.map(opening => opening.operationNames);
  expect(callsByScreen).toContainEqual(['orders.get']);
  expect(callsByScreen.filter(names => names.length > 1)).toEqual([]);
});

test('a screen seen before paints while its call is unanswered', async ({app, company, page}) => {
  await app.signIn(company, 'salesperson');
  await app.tapTab('Orders');
  await expect(app.getRow('SO-0001')).toBeVisible();
  await app.openApp();
  await page.route('**/api', route =>
    route.request().postData()?.includes('orders.list') ? undefined : route.continue(),
  );
  await app.tapTab('Orders');
  await expect(app.getRow('SO-0001')).toBeVisible();
});
