import type {Page} from '@playwright/test';
import {TEST_PASSWORD} from '../../dev/company/staff';
import {assignLead, createLead} from '../../dev/scenarios/leads';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

const LEAD_NAME = 'Nordteile Handel';

async function openLead(app: AppDriver) {
  await app.tapTab('Leads');
  await app.tapRow(LEAD_NAME);
  await expect(app.getButton('Add follow-up')).toBeVisible();
}

async function addFollowUp(app: AppDriver, note: string) {
  await app.tapButton('Add follow-up');
  await app.fillFields({Note: note});
  await app.tapButton('Save');
  await expect(app.getRow(note)).toBeVisible();
}

function waitForCall(page: Page, operationName: string) {
  return page.waitForResponse(
    response => response.request().postData()?.includes(operationName) ?? false,
  );
}

test('acceptance 11: a follow-up added offline is queued and sent on reconnect', async ({
  app,
  company,
  context,
}) => {
  await createLead(company);
  await app.signIn(company, 'salesperson');
  await openLead(app);
  await context.setOffline(true);
  await addFollowUp(app, 'Called from the train');
  await expect(app.getRow('Called from the train')).toContainText('Waiting');
  expect(await company.readRecords('followUps')).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(() => company.readRecords('followUps'))
    .toMatchObject([{note: 'Called from the train'}]);
  await expect(app.getRow('Waiting')).toHaveCount(0);
});

test('an offline restart keeps the sign-in, the lists and the queue', async ({
  app,
  company,
  context,
}) => {
  await createLead(company);
  await app.signIn(company, 'salesperson');
  await openLead(app);
  await context.setOffline(true);
  await addFollowUp(app, 'Before the restart');

  await app.openApp();
  await expect(app.getText('Offline')).toBeVisible();
  await openLead(app);
  await expect(app.getRow('Before the restart')).toContainText('Waiting');
  await context.setOffline(false);
  await expect.poll(() => company.readRecords('followUps')).toHaveLength(1);
});

test('a reply lost after the commit does not double the follow-up', async ({
  app,
  company,
  page,
}) => {
  await createLead(company);
  await app.signIn(company, 'salesperson');
  await openLead(app);
  let sendCount = 0;
  await page.route('**/api', async route => {
    if (route.request().postData()?.includes('leads.addFollowUp') && ++sendCount === 1) {
      await route.fetch();
      return route.abort();
    }
    return route.continue();
  });

  const retry = waitForCall(page, 'leads.addFollowUp');
  await addFollowUp(app, 'Sent twice');
  expect((await retry).ok()).toBe(true);
  expect(sendCount).toBe(2);
  expect(await company.readRecords('followUps')).toHaveLength(1);
});

test('a queued edit that conflicts stays visible and can be fixed', async ({
  app,
  company,
  context,
  page,
}) => {
  const leadId = await createLead(company);
  await app.signIn(company, 'salesperson');
  await openLead(app);
  await context.setOffline(true);
  await app.tapButton('Edit');
  await app.fillFields({Note: 'Typed offline'});
  await app.tapButton('Save');
  await assignLead(company, leadId, 'secondSalesperson');
  await assignLead(company, leadId, 'salesperson');

  await context.setOffline(false);
  await app.openApp();
  await app.tapButton('Menu');
  await app.tapButton('Unsent work');
  await expect(app.getRow(LEAD_NAME)).toContainText('Changed by someone else');
  const reload = waitForCall(page, 'leads.get');
  await app.tapButton('Fix');
  await reload;
  await expect(app.getField('Note')).toHaveValue('Typed offline');
  await app.tapButton('Save');
  await expect(app.getText('Everything has been sent')).toBeVisible();
  expect(await company.readRecord('leads', leadId)).toMatchObject({note: 'Typed offline'});
});

test('a photo whose upload fails survives a restart and joins its record', async ({
  app,
  company,
}) => {
  const {shippingPlanId} = await createClosedOrder(company, {
    lines: [{productId: await createProduct(company), quantity: 1}],
  });
  await app.signIn(company, 'warehouseClerk');
  await app.setDevice({doUploadsFail: true});
  await app.tapTab('Shipping');
  await app.tapRow('Gulf Line Spares');
  await app.addPhoto();
  await expect(app.getText('Will upload later')).toBeVisible();

  await app.openApp();
  await expect
    .poll(async () => (await company.readRecord('shippingPlans', shippingPlanId)).photos)
    .toHaveLength(1);
});

test('a stock change is disabled offline, with the reason', async ({app, company, context}) => {
  await createClosedOrder(company, {
    lines: [{productId: await createProduct(company, {onHand: 1}), quantity: 1}],
  });
  await app.signIn(company, 'warehouseClerk');
  await app.tapTab('Shipping');
  await app.tapRow('Gulf Line Spares');
  await expect(app.getButton('Stock order')).toBeEnabled();
  await context.setOffline(true);
  await expect(app.getButton('Stock order')).toBeDisabled();
  await expect(app.getText('This needs a connection')).toBeVisible();
});

test('a connection that hangs counts as offline', async ({app, company, page}) => {
  await app.signIn(company, 'salesperson');
  await page.route('**/api', () => {});
  await app.tapTab('Leads');
  await expect(app.getText('Offline')).toBeVisible();
});

test('a second user on the phone sees nothing of the first', async ({app, company, context}) => {
  await createLead(company);
  await app.signIn(company, 'salesperson');
  await openLead(app);
  await context.setOffline(true);
  await addFollowUp(app, 'Private note');
  await app.tapButton('Back');
  await app.tapButton('Menu');
  await app.tapButton('Sign out');
  await expect(app.getText('1 item has not been sent')).toBeVisible();
  await app.tapButton('Sign out');
  await context.setOffline(false);

  await app.fillFields({
    Email: (await company.getIdentity('soloSalesperson')).email,
    Password: TEST_PASSWORD,
  });
  await app.tapButton('Sign in');
  await app.tapTab('Leads');
  await expect(app.getButton('Add lead')).toBeVisible();
  await app.tapButton('Menu');
  await expect(app.getButton('Unsent work')).toHaveCount(0);
  expect(await company.readRecords('followUps')).toEqual([]);
});

test('an unsaved draft is resumed on another phone', async ({app, company, browser}) => {
  await app.signIn(company, 'salesperson');
  await app.tapTab('Leads');
  await app.tapButton('Add lead');
  await app.fillFields({Company: 'Half-typed Motors'});
  const drafts = company.environment.firestore.collection(
    `companies/${company.id}/users/${await company.getUserId('salesperson')}/drafts`,
  );
  await expect.poll(async () => (await drafts.get()).size).toBe(1);

  const otherPhone = new AppDriver(await browser.newPage());
  await otherPhone.signIn(company, 'salesperson');
  await otherPhone.tapTab('Leads');
  await otherPhone.tapButton('Add lead');
  await otherPhone.tapRow('Resume your unsaved draft');
  await expect(otherPhone.getField('Company')).toHaveValue('Half-typed Motors');
  await otherPhone.page.close();
});
