import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createCustomer} from '../../dev/scenarios/customers';
import {createClosedOrder, createDraftOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {createQuote, sendQuote} from '../../dev/scenarios/quotes';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

const CUSTOMER_NAME = 'Gulf Line Spares';

async function buildLines(company: SimulatedCompany, quantity = 10) {
  return [{productId: await createProduct(company, {sku: 'BP-1210'}), quantity}];
}

async function startQuote(app: AppDriver, sku: string) {
  await app.tapButton('New quote');
  await app.tapRow(CUSTOMER_NAME);
  await app.tapRow(sku);
  await app.tapButton('Add 1 product');
}

async function openFirstRecord(
  app: AppDriver,
  company: SimulatedCompany,
  tab: 'Quotes' | 'Orders',
) {
  await app.signIn(company, 'salesperson');
  await app.tapTab(tab);
  await app.tapRow(CUSTOMER_NAME);
}

test('acceptance 3: a quote of 10 at 5.00 less 10% becomes an order of 45.00', async ({
  app,
  company,
}) => {
  await createCustomer(company, {currency: 'CNY'});
  await createProduct(company, {sku: 'BP-1210', listPrice: '6.00'});
  await app.signIn(company, 'salesperson');
  await app.tapTab('Quotes');
  await startQuote(app, 'BP-1210');
  await app.fillFields({Quantity: 10, 'Unit price': '5,00', Discount: 10});
  await app.tapButton('Done');
  await app.tapButton('Save draft');
  await app.tapButton('Convert to order');

  await expect(app.getText('Order SO-0001')).toBeVisible();
  await expect(app.getText('Grand total').locator('..')).toContainText('¥45.00');
});

test('acceptance 10: a salesperson lists only their own and their teams’ orders', async ({
  app,
  company,
}) => {
  const lines = await buildLines(company);
  await createDraftOrder(company, {lines});
  const sharedId = await createDraftOrder(company, {lines, owner: 'secondSalesperson'});
  await createDraftOrder(company, {lines, owner: 'secondSalesperson'});
  const memberIds = [await company.getUserId('salesperson')];
  await company.call('admin', 'orders.setTeam', {id: sharedId, version: 1, memberIds});
  await app.signIn(company, 'salesperson');
  await app.tapTab('Orders');

  await expect(app.getRow('SO-')).toHaveText([/SO-0002/, /SO-0001/]);
  await expect(app.getText('Total, 2 orders')).toBeVisible();
});

test('a three-line order takes at most 11 taps from Home', async ({app, company}) => {
  const skus = ['BP-1210', 'OF-0915', 'SL-4820'];
  await createCustomer(company, {currency: 'CNY'});
  for (const sku of skus) {
    await createProduct(company, {sku});
  }
  await app.signIn(company, 'salesperson');
  await app.tapTab('Orders');
  await app.tapButton('New order');
  await app.tapRow(CUSTOMER_NAME);
  for (const sku of skus) {
    await app.tapRow(sku);
  }
  await app.tapButton('Add 3 products');
  for (const position of [1, 2, 3]) {
    await expect(app.getText(`Line ${position} of 3`)).toBeVisible();
    await expect(app.getField('Quantity')).toBeFocused();
    await app.fillFields({Quantity: position * 100});
    await app.tapButton(position < 3 ? 'Next line' : 'Done');
  }
  await app.tapButton('Save draft');

  await expect(app.getText('Order SO-0001')).toBeVisible();
  await expect(app.getText('¥3,000.00')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(11);
});

test('a line rounds up to cartons and takes its price break', async ({app, company}) => {
  await createCustomer(company, {currency: 'CNY'});
  await createProduct(company, {
    sku: 'BP-1210',
    listPriceBreaks: [{currency: 'CNY', minQuantity: 120, unitPrice: '4.50'}],
  });
  await app.signIn(company, 'salesperson');
  await app.tapTab('Quotes');
  await startQuote(app, 'BP-1210');
  await app.fillFields({Quantity: 105});
  await app.tapButton('Round up to 120');

  await expect(app.getFigure('Line total')).toHaveText('¥540.00');
});

test('a quote written offline is sent on reconnect', async ({app, company, context}) => {
  await createCustomer(company, {currency: 'CNY'});
  await createProduct(company, {sku: 'BP-1210'});
  await app.signIn(company, 'salesperson');
  await app.tapTab('Quotes');
  await app.tapButton('New quote');
  await app.tapRow(CUSTOMER_NAME);
  await app.tapRow('BP-1210');
  await context.setOffline(true);
  await app.tapButton('Add 1 product');
  await app.tapButton('Done');
  await app.tapButton('Save draft');
  await app.tapRow('Waiting');
  await app.tapRow('BP-1210');
  await app.fillFields({Quantity: 40});
  await app.tapButton('Done');
  await app.tapButton('Save draft');
  await expect(app.getRow('Waiting')).toContainText('¥200.00');
  await context.setOffline(false);

  await expect(app.getRow(CUSTOMER_NAME)).toHaveText([/¥200\.00.*QT-0001/]);
});

test('revising a sent quote keeps the earlier revision', async ({app, company}) => {
  await sendQuote(company, await createQuote(company, {lines: await buildLines(company)}));
  await openFirstRecord(app, company, 'Quotes');
  await app.tapButton('Revise');
  await expect(app.getButton('Save draft')).toBeVisible();
  await app.tapRow('BP-1210');
  await app.fillFields({'Unit price': '4.80'});
  await app.tapButton('Done');
  await app.tapButton('Save draft');

  await expect(app.getRow('Revision 1')).toContainText('¥50.00');
  await expect(app.getRow('BP-1210')).toContainText('¥48.00');
});

test('a conflict keeps the edited lines with their currency, and takes the other change', async ({
  app,
  company,
}) => {
  const customerId = await createCustomer(company);
  const lines = [
    ...(await buildLines(company)),
    {productId: await createProduct(company, {sku: 'OF-0915'}), quantity: 20},
  ];
  const id = await createQuote(company, {customerId, lines});
  await openFirstRecord(app, company, 'Quotes');
  await app.tapButton('Edit');
  await expect(app.getButton('Save draft')).toBeVisible();
  await app.tapRow('BP-1210');
  await app.tapButton('Remove line');
  await createQuote(company, {
    id,
    version: 1,
    customerId,
    lines,
    currency: 'EUR',
    exchangeRate: '8',
    note: 'From another phone',
  });
  await app.tapButton('Save draft');
  await expect(app.getText('Changed by someone else')).toBeVisible();
  await app.tapButton('Save draft');

  await expect(app.getButton('Convert to order')).toBeVisible();
  expect(await company.readRecord('quotes', id)).toMatchObject({
    note: 'From another phone',
    currency: 'CNY',
    lines: [{sku: 'OF-0915'}],
  });
});

test('a quote duplicated for another customer drops the first one’s marks', async ({
  app,
  company,
}) => {
  await createQuote(company, {lines: await buildLines(company), shippingMarks: 'GULF LINE'});
  await createCustomer(company, {name: 'Andes Repuestos', currency: 'CNY'});
  await openFirstRecord(app, company, 'Quotes');
  await app.tapButton('More actions');
  await app.tapButton('Duplicate');
  await expect(app.getButton('Save draft')).toBeVisible();
  await app.tapButton(CUSTOMER_NAME);
  await app.tapRow('Andes Repuestos');
  await app.tapButton('Save draft');

  await expect(app.getText('Quote QT-0002')).toBeVisible();
  expect(await company.readRecords('quotes')).toContainEqual(
    expect.objectContaining({customerName: 'Andes Repuestos', total: '50.00', shippingMarks: ''}),
  );
});

test('Close deal can leave both plans for later', async ({app, company}) => {
  await createDraftOrder(company, {lines: await buildLines(company)});
  await openFirstRecord(app, company, 'Orders');
  await app.tapButton('Close deal');
  await app.tap(app.getButton('Plan later').first());
  await expect(app.getButton('Plan now')).toBeVisible();
  await app.tapButton('Plan later');
  await app.tapButton('Close deal');

  await expect(app.getText('Create the collection plan')).toBeVisible();
  await expect(app.getText('Create the shipping plan')).toBeVisible();
});

test('Close deal plans again when a conflict brings another total', async ({app, company}) => {
  const customerId = await createCustomer(company);
  const [line] = await buildLines(company);
  const id = await createDraftOrder(company, {customerId, lines: [line]});
  await openFirstRecord(app, company, 'Orders');
  await app.tapButton('Close deal');
  await app.fillFields({'Amount 1': 10});
  await createDraftOrder(company, {id, version: 1, customerId, lines: [{...line, quantity: 100}]});
  await app.tapButton('Close deal');

  await expect(app.getText('Changed by someone else')).toBeVisible();
  await expect(app.getField('Amount 1')).toHaveValue('150.00');
});

test('the packing list fills a container whose size can be edited', async ({app, company}) => {
  await createClosedOrder(company, {lines: await buildLines(company, 105)});
  await openFirstRecord(app, company, 'Orders');
  await app.tapTab('Packing');
  await app.tapButton('Edit size');
  await app.fillFields({'Usable volume': 30});
  await app.tapButton('Save');

  await expect(app.getText('Volume, 0.36 of 30 m³')).toBeVisible();
  await expect(app.getRow('All lines')).toContainText('Net 52.5 kg, gross 58.5 kg');
});
