import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {rejectPayment, submitPayment} from '../../dev/scenarios/collections';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {expect, test} from './support/fixtures';

async function createCollectionItem(company: SimulatedCompany) {
  const lines = [{productId: await createProduct(company), quantity: 9}];
  return (await createClosedOrder(company, {paymentTerms: 'prepaid', lines})).collectionItemIds[0];
}

test('a step appears without a refresh and is approved in two taps', async ({app, company}) => {
  const itemId = await createCollectionItem(company);
  await app.signIn(company, 'finance');
  await app.tapTab('Tasks');
  await expect(app.getText('Nothing is waiting for you')).toBeVisible();
  await submitPayment(company, itemId);
  await app.tapButton('Confirm');
  await expect(app.getText('Nothing is waiting for you')).toBeVisible();
  expect(app.tapCount).toBe(2);
  expect(await company.readRecord('collectionItems', itemId)).toMatchObject({status: 'confirmed'});
});

test('bulk approval reports each result', async ({app, company, page}) => {
  const itemIds = [await createCollectionItem(company), await createCollectionItem(company)];
  for (const itemId of itemIds) {
    await submitPayment(company, itemId);
  }
  await app.signIn(company, 'finance');
  await app.tapTab('Tasks');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  // A colleague rejects the second payment just before its approval arrives.
  await page.route('**/api', async route => {
    if (route.request().postData()?.includes(itemIds[1])) {
      await rejectPayment(company, itemIds[1]);
    }
    await route.continue();
  });
  await app.tapButton('Confirm (2)');
  await expect(app.getText('1 of 2 done')).toBeVisible();
  await expect(app.getRow('Refused')).toContainText('Changed by someone else');
});

test('a free task goes from a manager to its assignee and is ticked', async ({app, company}) => {
  await company.getIdentity('salesperson');
  await app.signIn(company, 'salesManager');
  await app.tapTab('Tasks');
  await app.tapButton('New task');
  await app.fillFields({'What needs doing': 'Book the spring fair'});
  await app.selectOption('Assignee', 'Amy Chen');
  await app.tapButton('Create task');
  await app.tapTab('Waiting 1');
  await expect(app.getRow('Book the spring fair')).toContainText('Waiting for Amy Chen');

  await app.signIn(company, 'salesperson');
  await app.tapTab('Tasks');
  await app.tapButton('Mark done');
  await expect(app.getText('Nothing is waiting for you')).toBeVisible();
  await app.tapTab('Done');
  await expect(app.getRow('Book the spring fair')).toBeVisible();
});

test('a scheduled notification opens its record and is withdrawn once paid', async ({
  app,
  company,
  page,
}) => {
  const itemId = await createCollectionItem(company);
  await app.signIn(company, 'salesperson');
  await expect.poll(async () => (await app.readDevice()).reminders).toHaveLength(1);
  await page.evaluate(() => {
    const {tapReminder, reminders} = window.deviceStore.getState();
    tapReminder?.(reminders[0].source);
  });
  await expect(app.getButton('Submit payment')).toBeVisible();

  await submitPayment(company, itemId);
  await expect.poll(async () => (await app.readDevice()).reminders).toEqual([]);
});

test('a due reminder shows on Home with notifications denied', async ({app, company}) => {
  await app.signIn(company, 'salesperson');
  await app.setDevice({areNotificationsDenied: true});
  company.setDaysAgo(10);
  await createCollectionItem(company);
  await expect(app.getText('Due reminders (1)')).toBeVisible();
  await expect(app.getRow('Gulf Line Spares')).toContainText('3 days late');
});
