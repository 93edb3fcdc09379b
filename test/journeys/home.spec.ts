import {TEST_PASSWORD} from '../../dev/company/staff';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {createId} from '../../domain/core/ids';
import {en as accessMessages} from '../../src/locales/modules/access';
import {expect, test} from './support/fixtures';

test('acceptance 1: a new company opens on Home with all module tiles and zero counts', async ({
  app,
}) => {
  await app.openApp();
  await app.tapButton('New company? Create an account');
  await app.fillFields({Email: `founder@${createId()}.test`, Password: TEST_PASSWORD});
  await app.tapButton('Create account');
  await app.fillFields({'Your name': 'Grace Lin', 'Company name': 'Eastwind Filters'});
  await app.tapButton('Create company');

  await expect(app.getText('My pending (0)')).toBeVisible();
  await expect(app.getButton(/: 0 pending$/)).toHaveCount(4);
  await expect(app.getFigure('Orders closed')).toContainText('0 orders');
  await expect(app.getText('0 of 5 done')).toBeVisible();
  for (const moduleName of Object.values(accessMessages.modules)) {
    await expect(app.getButton(moduleName)).toBeVisible();
  }
});

test('one search finds a part with its stock, a customer and a document', async ({
  app,
  company,
}) => {
  const productId = await createProduct(company, {
    sku: 'BP-1210',
    oemNumbers: ['1K0 615 301 AB'],
    onHand: 8,
  });
  await createClosedOrder(company, {lines: [{productId, quantity: 10}]});
  await app.signIn(company, 'salesperson');
  await app.tapButton('Search');

  await app.fillSearch('1k0615301');
  await expect(app.getRow('BP-1210')).toContainText('8 available');
  await app.fillSearch('spares');
  await expect(app.getRow('Gulf Line Spares')).toContainText('Customer');
  await app.fillSearch('so 1');
  await app.tapRow('SO-0001');
  await expect(app.getText('Order SO-0001')).toBeVisible();
});
