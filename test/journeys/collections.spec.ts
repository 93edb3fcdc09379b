import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {collectItem, submitPayment} from '../../dev/scenarios/collections';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {expect, test} from './support/fixtures';

/** Closes an order of 45.00 with a single collection item. */
async function createOrder(company: SimulatedCompany) {
  const productId = await createProduct(company);
  const {orderId, collectionItemIds} = await createClosedOrder(company, {
    paymentTerms: 'prepaid',
    lines: [{productId, quantity: 10, discountPercent: '10'}],
  });
  return {productId, orderId, itemId: collectionItemIds[0]};
}

test('acceptance 4: finance confirms a submitted payment of 45.00', async ({app, company}) => {
  const {orderId, itemId} = await createOrder(company);
  await app.signIn(company, 'salesperson');
  await app.tapButton('Collections');
  await app.tapRow('SO-0001/1');
  await app.tapButton('Submit payment');
  await expect(app.getField('Amount received')).toHaveValue('45.00');
  await app.addPhoto();
  await app.tapButton('Submit payment');
  await expect(app.getFigure('Full payment')).toContainText('Submitted');
  await expect
    .poll(async () => (await company.readRecord('collectionItems', itemId)).photos)
    .toHaveLength(1);

  await app.signIn(company, 'finance');
  await app.tapTab('Collections');
  await app.tapButton('View proof');
  await expect(app.page.getByRole('dialog').locator('img')).toBeAttached();
  await app.tapButton('Close');
  await app.tapRow('SO-0001/1');
  await app.tapButton('Confirm');

  await expect(app.getFigure('Full payment')).toContainText('Confirmed');
  await expect(app.getFigure('Collected')).toContainText('¥45.00');
  expect((await company.readRecord('orders', orderId)).collected).toBe('45.00');
});

test('acceptance 5: another payment on a fully collected order is refused', async ({
  app,
  company,
}) => {
  const {orderId, itemId} = await createOrder(company);
  await collectItem(company, itemId);
  await app.signIn(company, 'salesperson');
  await app.tapTab('Orders');
  await app.tapRow('SO-0001');
  await app.tapButton('Submit payment');
  await app.fillFields({'Amount received': '10'});
  await app.tapButton('Submit payment');

  await expect(
    app.getText('That would be an over-payment: SO-0001 is already paid in full.'),
  ).toBeVisible();
  expect(await company.readRecords('collectionItems', {orderId})).toHaveLength(1);
});

test('a payment rejected in the finance queue is resubmitted with its bank fee', async ({
  app,
  company,
}) => {
  const {itemId} = await createOrder(company);
  await submitPayment(company, itemId);
  await app.signIn(company, 'finance');
  await app.tapTab('Collections');
  await app.tapButton('Reject');
  await app.fillFields({Reason: 'Only 42.00 arrived'});
  await app.tapButton('Reject');
  await expect(app.getText('Nothing is waiting.')).toBeVisible();

  await app.signIn(company, 'salesperson');
  await app.tapTab('Tasks');
  await app.tapRow('SO-0001/1');
  await app.tapButton('Submit again');
  await app.fillFields({'Amount received': '42'});
  await app.tapRow('¥3.00 short');
  await app.tapButton('Submit payment');

  await expect(app.getFigure('Full payment')).toContainText('Submitted');
  expect(await company.readRecord('collectionItems', itemId)).toMatchObject({
    paidAmount: '42.00',
    bankFee: '3.00',
  });
});

test("finance's day: pay a supplier, write off a remainder and share the statement", async ({
  app,
  company,
}) => {
  const {productId, itemId} = await createOrder(company);
  await collectItem(company, itemId, {paidAmount: '40.00'});
  await savePurchaseOrder(company, {lines: [{productId, quantity: 10}]});
  await app.signIn(company, 'finance');
  await app.tapTab('Collections');
  await app.tapButton('Pay', app.getRow('PAY-0001'));
  await app.tapButton('See what is to collect');

  await app.tapRow('Remainder');
  await app.tapButton('Write off');
  await app.fillFields({Amount: '2', Reason: 'Rounded by the buyer'});
  await app.tapButton('Write off');
  await expect(app.getFigure('Write-off')).toContainText('¥2.00');
  await app.tapButton('Back');

  await app.tapRow('Aged receivables');
  await expect(app.getRow('Gulf Line Spares')).toContainText('¥3.00');
  await app.tapRow('Not overdue');
  await app.tapButton('Share statement');
  await app.tapButton('Share XLSX');
  await expect
    .poll(async () => (await app.readDevice()).shares[0]?.file?.name ?? '')
    .toMatch(/^Statement-of-Account-.*\.xlsx$/);
});
