import {createLead} from '../../dev/scenarios/leads';
import {expect, test} from './support/fixtures';

test('acceptance 2: an assigned, followed-up and converted lead is a customer and moves the funnel', async ({
  app,
  company,
}) => {
  await createLead(company, {owner: null});
  await company.getIdentity('salesperson');
  await app.signIn(company, 'salesManager');
  await app.tapButton('Analysis');
  await expect(app.getButton('Converted 0')).toBeVisible();
  await app.tapButton(/^Created 1/);
  await app.tapRow('Nordteile Handel');

  await app.tapButton('Assign');
  await app.tapRow('Amy Chen');
  await expect(app.getText('Make first contact')).toBeVisible();
  await app.tapButton('Add follow-up');
  await app.fillFields({Note: 'Wants samples of the ceramic pads'});
  await app.tapButton('Save');
  await expect(app.getRow('Wants samples')).toContainText('Victor Zhao');
  await app.tapButton('Convert');
  await app.tapButton('Convert to customer');
  await expect(app.getButton('Create quote')).toBeVisible();
  expect(await company.readRecords('customers')).toMatchObject([{name: 'Nordteile Handel GmbH'}]);

  await app.tapButton('Back');
  await app.tapButton('Back');
  await expect(app.getRow('Nordteile Handel')).toContainText('Converted');
  await app.tapButton('Back');
  for (const stage of [/^Assigned 1/, /^Followed up 1/, /^Converted 1/]) {
    await expect(app.getButton(stage)).toBeVisible();
  }
});

test('a manager assigns several leads at once', async ({app, company}) => {
  await createLead(company, {owner: null, name: 'Andes Repuestos'});
  await createLead(company, {owner: null, name: 'Cape Motor Factors'});
  await company.getIdentity('salesperson');
  await app.signIn(company, 'salesManager');
  await app.tapButton('Leads');
  await app.tapButton('More actions');
  await app.tapButton('Assign several');
  await app.tapRow('Andes Repuestos');
  await app.tapRow('Cape Motor Factors');
  await app.tapButton('Assign 2 leads');
  await app.tapRow('Amy Chen');
  await expect(app.getRow('Amy Chen')).toHaveCount(2);
});

test('the form warns of a likely duplicate, whose contact can be called', async ({
  app,
  company,
}) => {
  await createLead(company);
  await app.signIn(company, 'salesperson');
  await app.tapButton('Leads');
  await app.tapButton('New lead');
  await app.fillFields({Company: 'nordteile handel'});
  await app.tapRow('Nordteile Handel GmbH is already a lead');
  await app.tapButton('Call Katrin Vogel');
  expect((await app.readDevice()).openedUrls).toEqual(['tel:+49405550177']);
});

test('a follow-up on a lead that is still queued is sent after it', async ({
  app,
  company,
  context,
}) => {
  await app.signIn(company, 'salesperson');
  await app.tapButton('Leads');
  await app.tapButton('Add lead');
  await context.setOffline(true);
  await app.fillFields({Company: 'Lagos Truck Spares'});
  await app.tapButton('Save');
  await expect(app.getText('Not synced yet')).toBeVisible();
  await app.tapButton('Add follow-up');
  await app.fillFields({Note: 'Met at the stand'});
  await app.tapButton('Save');
  await expect(app.getRow('Met at the stand')).toContainText('Waiting');

  await context.setOffline(false);
  await expect(app.getButton('Convert')).toBeVisible();
  await expect
    .poll(() => company.readRecords('leads'))
    .toMatchObject([{name: 'Lagos Truck Spares', status: 'following'}]);
});
