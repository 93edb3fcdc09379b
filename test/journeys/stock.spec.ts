import {createProduct} from '../../dev/scenarios/products';
import {addOpeningStock} from '../../dev/scenarios/stock';
import {expect, test} from './support/fixtures';

const BRAKE_DISC = {
  sku: 'BD-3120',
  name: 'Brake disc, coated',
  oemNumbers: ['1K0 615 301 AB'],
  unitCost: '30',
  onHand: 100,
};

test('an Admin adds a first product, its opening stock and a price', async ({app, company}) => {
  await app.signIn(company, 'admin');
  await app.tapButton('Products');
  await app.tapButton('New product');
  await app.fillFields({
    SKU: 'BP-1210',
    Name: 'Front brake pad set',
    'Vehicle models': 'Toyota Corolla',
    'Unit cost': '19,5',
    'Units per carton': 20,
  });
  await app.getField('OEM numbers').pressSequentially('04465-02220, 04465 12610');
  await app.tapButton('Save');

  await app.tapButton('Add opening stock');
  await app.fillFields({Quantity: 80});
  await app.tapButton('Post opening stock');
  await expect(app.getFigure('Stock value')).toContainText('¥1,560.00');

  await app.tapButton('Edit');
  await app.tapButton('Add price');
  await app.fillFields({'From quantity': 500, 'Unit price': '4.9'});
  await app.tapButton('Save');
  await app.tapTab('Details');
  await expect(app.getText('OEM numbers (2)')).toBeVisible();
  await expect(app.getText('$4.90')).toBeVisible();

  await app.tapButton('Back');
  await app.fillSearch('corolla');
  await expect(app.getRow('BP-1210')).toContainText('80 available');
});

test('a salesperson sees a part’s stock in two taps, without its cost', async ({app, company}) => {
  await createProduct(company, BRAKE_DISC);
  await app.signIn(company, 'salesperson');
  await app.tapButton('Products');
  await app.fillSearch('1k0615301ab');
  await app.tapRow('BD-3120');
  await expect(app.getFigure('Available')).toContainText('100');
  await expect(app.getFigure('Stock value')).toHaveCount(0);
  expect(app.tapCount).toBe(2);
});

test('part search works after a restart without a connection', async ({app, company, page}) => {
  await createProduct(company, BRAKE_DISC);
  await app.signIn(company, 'salesperson');
  await app.tapButton('Products');
  await expect(app.getRow('BD-3120')).toBeVisible();
  await page.route('**/api', route => route.abort());
  await app.openApp();
  await app.tapButton('Products');
  await app.fillSearch('615 301');
  await app.tapRow('BD-3120');
  await expect(app.getFigure('Available')).toContainText('100');
  await expect(app.getText('Offline')).toBeVisible();
});

test('a clerk adds a warehouse, transfers stock to it and opens the note', async ({
  app,
  company,
}) => {
  await createProduct(company, BRAKE_DISC);
  await app.signIn(company, 'warehouseClerk');
  await app.tapTab('Stock');
  await app.tapButton('More actions');
  await app.tapRow('Warehouses');
  await app.tapButton('New warehouse');
  await app.fillFields({Name: 'Ningbo port'});
  await app.tapButton('Save');
  await expect(app.getRow('Ningbo port')).toBeVisible();
  await app.tapButton('Back');

  await app.tapButton('New stock note');
  await app.tapRow('Transfer stock');
  await app.tapButton('Add products');
  await app.tapRow('BD-3120');
  await app.tapButton('Add 1 product');
  await app.fillFields({Note: 'Ready for loading', Quantity: 101});
  await app.tapButton('Post transfer');
  await expect(app.getText('Only 100 of BD-3120 are available')).toBeVisible();
  await app.fillFields({Quantity: 40});
  await app.tapButton('Post transfer');

  await app.tapRow('BD-3120');
  await expect(app.getRow('Ningbo port').first()).toContainText('40 available');
  await app.tapTab('Movements');
  await app.tapRow('TR-0001');
  await expect(app.getText('Ready for loading')).toBeVisible();
});

test('a clerk recounts a part that moved during the count, then takes out damaged units', async ({
  app,
  company,
}) => {
  const productId = await createProduct(company, BRAKE_DISC);
  await app.signIn(company, 'warehouseClerk');
  await app.tapTab('Stock');
  await app.tapRow('BD-3120');
  await app.tapButton('Count stock');
  await app.fillFields({Counted: 97});
  await expect(app.getFigure('Difference')).toContainText('−3');
  await addOpeningStock(company, {productId, quantity: 10});
  await app.tapButton('Post count');
  await expect(app.getText('moved while you were counting')).toBeVisible();
  await app.fillFields({Counted: 107});
  await app.tapButton('Post count');
  await expect(app.getFigure('On hand')).toContainText('107');

  await app.tapButton('Adjust stock');
  await app.fillFields({Reason: 'Dropped', Quantity: 2});
  await app.tapButton('Post adjustment');
  await expect(app.getFigure('On hand')).toContainText('105');
});

test('Finance gives unvalued stock a wrong cost and corrects it', async ({app, company}) => {
  await createProduct(company, {...BRAKE_DISC, unitCost: null});
  await app.signIn(company, 'finance');
  await app.tapButton('Products');
  await app.tapRow('BD-3120');
  await app.tapRow('This part has no cost yet');
  await app.fillFields({'New unit cost': '285', Reason: 'Supplier invoice'});
  await app.tapButton('Post revaluation');
  await app.tapTab('Movements');
  await app.tapRow('ADJ-0001');
  await app.tapButton('More actions');
  await app.tapRow('Revalue again');
  await app.fillFields({'New unit cost': '28.5', Reason: 'Supplier invoice'});
  await app.tapButton('Post revaluation');
  await app.tapButton('Back');
  await app.tapTab('Stock');
  await expect(app.getFigure('Stock value')).toContainText('¥2,850.00');
});
