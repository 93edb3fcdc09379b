import {TEST_PASSWORD} from '../../dev/company/staff';
import {createLead} from '../../dev/scenarios/leads';
import {expect, test} from './support/fixtures';

test('a role is made from a preset', async ({app, company, page}) => {
  await app.signIn(company, 'admin');
  await app.tapButton('Users and roles');
  await app.tapTab('Roles');
  await app.tapButton('New role');
  await app.tapRow('Salesperson');
  await app.fillFields({'Role name': 'Key accounts'});
  await app.tapButton('Own records', app.getFigure('Orders'));
  await app.tapRow('All records');
  await app.tapTab('Fields');
  await page.getByRole('switch', {name: 'Costs and margins'}).click();
  await app.tapButton('Save');
  await expect(app.getRow('Key accounts')).toContainText('Sees cost');
  expect(await company.readRecords('roles', {name: 'Key accounts'})).toMatchObject([
    {modules: {orders: 'all', leads: 'own'}},
  ]);

  await test.step('deleting it asks nothing about unsaved edits', async () => {
    await app.tapRow('Key accounts');
    await app.fillFields({'Role name': 'Unused'});
    await app.tapButton('More actions');
    await app.tapButton('Delete role');
    await app.tapButton('Delete');
    await expect(app.getText('has been deleted')).toBeVisible();
    await expect(app.getButton('New role')).toBeVisible();
  });
});

test('a member changes their password', async ({app, company}) => {
  await app.signIn(company, 'worker');
  await app.tapButton('Menu');
  await app.tapButton('Settings');
  await app.tapButton('Change password');
  await app.fillFields({'Current password': TEST_PASSWORD, 'New password': 'a-new-password'});
  await app.tapButton('Save');
  await expect(app.getText('Password changed')).toBeVisible();
  await app.submitSignIn((await company.getIdentity('worker')).email, 'a-new-password');
  await expect(app.getText('Harbor Brake Works')).toBeVisible();
});

test('an email template previews an inserted placeholder and is saved', async ({app, company}) => {
  await app.signIn(company, 'admin');
  await app.tapButton('Templates');
  await app.tapTab('Email');
  await app.tapButton('New template');
  await app.fillFields({'Template name': 'Short quote', Subject: ''});
  await app.getField('Subject').pressSequentially('Offer from ');
  await app.tapButton('Our company');
  await expect(app.getRow('Offer from')).toContainText('Offer from Harbor Brake Works');
  await app.tapButton('Save');
  await expect(app.getButton(/^Short quote/)).toBeVisible();
});

test('an import asks for the encoding, an unknown column and an ambiguous number', async ({
  app,
  company,
}) => {
  await app.signIn(company, 'admin');
  await app.tapButton('Import/Export');
  await app.tapRow('SKUs, OEM numbers');
  await app.chooseFile('Choose file', {
    name: 'teile.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Kennung;Bezeichnung;Preis\nOF-1;Ölfilter;1.250', 'latin1'),
  });
  await app.tapButton('Choose encoding');
  await app.tapRow('Windows-1252');
  await app.selectOption('SKU', 'Kennung');
  await app.tapButton('Check the rows');
  await app.tapRow('The mark separates thousands');
  await expect(app.getRow('Ölfilter')).toContainText('¥1,250.00');
});

test('an import whose reply is lost continues without doubling', async ({app, company, page}) => {
  await app.signIn(company, 'admin');
  await app.tapButton('Import/Export');
  await app.tapRow('Who you buy from');
  await app.chooseFile('Choose file', {
    name: 'suppliers.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Supplier\nEastfield\nWestfield'),
  });
  await expect(app.getRow('Eastfield')).toBeVisible();
  await page.route('**/api', route => route.fetch().then(() => route.abort()), {times: 1});
  await app.tapButton('Import 2 rows');
  await app.tapButton('OK');
  await app.tapButton('Continue');
  await expect(app.getText('2 rows imported')).toBeVisible();
  expect(await company.readRecords('suppliers')).toHaveLength(2);
});

test('a filtered list is exported by a template and shared', async ({app, company}) => {
  await createLead(company, {name: '宁波汽配', owner: null, country: 'CN'});
  await createLead(company, {name: 'Gulf Line Spares'});
  await app.signIn(company, 'admin');
  await app.tapButton('Leads');
  await app.tapButton('All statuses');
  await app.tapButton('New');
  await app.tapButton('More actions');
  await app.tapButton('Export');
  await app.tapButton('Choose columns');
  await app.fillFields({'Template name': 'For the fair', Company: 'Prospect'});
  await app.tapButton('Choose columns');
  await app.tapButton('Select none');
  await app.page.getByRole('checkbox', {name: 'Company'}).click();
  await app.page.getByRole('checkbox', {name: 'Country'}).click();
  await app.tapButton('Apply');
  await app.tapButton('Move Company down');
  await app.tapButton('Save');
  await expect(app.getButton('Template: For the fair')).toBeVisible();
  await app.page.getByRole('radio', {name: 'CSV'}).click();
  await app.tapButton('Export and share');
  await expect
    .poll(async () =>
      Buffer.from((await app.readDevice()).shares[0]?.file?.base64 ?? '', 'base64').toString(),
    )
    .toBe('\ufeffCountry,Prospect\r\nChina,宁波汽配\r\n');
});
