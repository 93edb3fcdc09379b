import {createProduct} from '../../dev/scenarios/products';
import {
  createPurchasePlan,
  payPurchaseOrder,
  receiveDelivery,
  savePurchaseOrder,
} from '../../dev/scenarios/purchasing';
import {createSupplier} from '../../dev/scenarios/suppliers';
import {expect, test} from './support/fixtures';
import {openModuleAs, PADS} from './support/supplyChain';

test('a plan made by hand merges with another into one order at the last price', async ({
  app,
  company,
}) => {
  const productId = await createProduct(company, PADS);
  const supplierId = await createSupplier(company, {name: 'Eastfield Friction'});
  await savePurchaseOrder(company, {
    supplierId,
    lines: [{productId, quantity: 1, purchasePrice: '2.50'}],
  });
  await createPurchasePlan(company, {lines: [{productId, quantity: 10}]});
  await openModuleAs(app, company, 'buyer', 'Purchasing');
  await app.tapButton('New purchase plan');
  await app.tapButton('Add products');
  await app.tapRow(PADS.name);
  await app.tapButton('Add 1 product');
  await app.fillFields({[`Quantity, ${PADS.sku}`]: 30});
  await app.tapButton('Save');
  await expect(app.getText('Purchase plan PP-0002')).toBeVisible();
  await app.tapButton('Back');
  await app.tap(app.page.getByRole('checkbox', {name: 'Select PP-0001'}));
  await app.tap(app.page.getByRole('checkbox', {name: 'Select PP-0002'}));
  await app.tapButton('Merge 2 plans into one order');
  await app.selectOption('Supplier', 'Eastfield Friction');
  await expect(app.getField(`Unit price, ${PADS.sku}`)).toHaveValue('2.50');
  await app.tapButton('Place order');

  await expect(app.getRow('40 × 2.50')).toContainText('¥100.00');
});

test('the buyer moves the date of the rest of a part delivery', async ({app, company}) => {
  const productId = await createProduct(company, PADS);
  const orderId = await savePurchaseOrder(company, {lines: [{productId, quantity: 5}]});
  await receiveDelivery(company, orderId, [{productId, quantity: 3}]);
  await openModuleAs(app, company, 'buyer', 'Purchasing');
  await app.tapTab('Purchase orders');
  await app.tapRow('PO-0001');
  await app.tapButton('More actions');
  await app.tapButton('Change expected date');
  await app.selectDate('Expected', '2031-05-20');
  await app.tapButton('Save');
  await app.tapTab('History');

  await expect(app.getText('Now expected on 20 May 2031')).toBeVisible();
});

test('closing a paid order short claims the difference from the supplier', async ({
  app,
  company,
}) => {
  const productId = await createProduct(company, PADS);
  const orderId = await savePurchaseOrder(company, {lines: [{productId, quantity: 5}]});
  await payPurchaseOrder(company, orderId);
  await receiveDelivery(company, orderId, [{productId, quantity: 3}]);
  await openModuleAs(app, company, 'buyer', 'Purchasing');
  await app.tapTab('Purchase orders');
  await app.tapRow('PO-0001');
  await app.tapButton('More actions');
  await app.tapButton('Close short');
  await app.fillFields({Reason: 'The supplier ran out'});
  await app.tapButton('Close short');
  await app.tapTab('Payments');

  await expect(app.getRow('REC-0001')).toContainText('¥4.00');
});
