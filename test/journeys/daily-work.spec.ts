import {createCustomer} from '../../dev/scenarios/customers';
import {createPlan, producePlan} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {createAssembly} from '../../dev/scenarios/routes';
import {expect, test} from './support/fixtures';

test('a founder creates the first product from inside the first quote', async ({app, company}) => {
  await createCustomer(company, {owner: 'admin', currency: 'CNY'});
  await app.signIn(company, 'admin');
  await app.tapRow('Write your first quote');
  await app.tapRow('Gulf Line Spares');

  await app.tapRow('New product');
  await app.fillFields({SKU: 'BP-1', Name: 'Brake pad', 'List price': 5});
  await app.tapButton('Save');
  await app.tapRow('Brake pad');
  await app.tapButton('Add 1 product');
  await app.tapButton('Done');

  await expect(app.getRow('BP-1')).toContainText('¥5.00');
});

test('a queued quote that is open on reconnect saves without a conflict', async ({
  app,
  company,
  context,
}) => {
  await createProduct(company, {sku: 'BP-1'});
  await createCustomer(company, {currency: 'CNY'});
  await app.signIn(company, 'salesperson');
  await app.tapTab('Quotes');
  await app.tapButton('New quote');
  await app.tapRow('Gulf Line Spares');
  await app.tapRow('BP-1');
  await context.setOffline(true);
  await app.tapButton('Add 1 product');
  await app.tapButton('Done');
  await app.tapButton('Save draft');
  await app.tapRow('Waiting');

  await context.setOffline(false);
  await expect.poll(() => company.readRecords('quotes')).toHaveLength(1);
  await app.tapRow('BP-1');
  await app.fillFields({Quantity: 40});
  await app.tapButton('Done');
  await app.tapButton('Save draft');

  await expect(app.getButton('Convert to order')).toBeVisible();
  expect(await company.readRecords('quotes')).toMatchObject([{total: '200.00'}]);
});

test.describe('a finished plan with two cracked units', () => {
  test.beforeEach(async ({company}) => {
    const productId = await createAssembly(company, {sku: 'BP-1', steps: [{name: 'Pressing'}]});
    await producePlan(company, await createPlan(company, {productId, quantity: 10}), [
      {defects: [{reason: 'Crack', quantity: 2, disposition: 'scrap'}]},
    ]);
  });

  test('opens from its Home card and shares its progress', async ({app, company}) => {
    await app.signIn(company, 'planner');
    await app.tapRow('Plans finished');
    await app.tapRow('MP-0001');
    await app.tapButton('Share');

    await expect
      .poll(async () => (await app.readDevice()).shares)
      .toMatchObject([{message: expect.stringContaining('8 of 10 pieces in stock')}]);
  });

  test('leads from the pass rate through its defect to the batch', async ({app, company}) => {
    await app.signIn(company, 'inspector');
    await app.tapRow('Pass rate');
    await app.tapRow('Crack');

    await expect(app.getRow('8 of 10 passed')).toContainText('Crack × 2');
  });
});
