import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {TEST_PASSWORD} from '../../dev/company/staff';
import {getPorts} from '../../dev/emulators/ports';
import {listSentMail, setPasswordFromMail} from '../../dev/emulators/sentMail';
import {buildSalesInput} from '../../dev/scenarios/orders';
import {createId} from '../../domain/core/ids';
import {CUSTOMER_DEFAULTS} from '../../domain/customers/customerFields';
import {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

const PARTS_FILE = {
  name: 'parts.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Código;Descripción;Precio;Costo;Stock',
      'BP-1210;Front brake pad set;$ 36,50;21,80;240',
      'OF-0915;Oil filter;$ 6,40;3,10;-3',
      '0287/1;Stabiliser link;$ 17,00;9,25;60',
    ].join('\r\n'),
  ),
};

async function openModule(app: AppDriver, name: string) {
  await app.tapTab('Home');
  await app.tapButton(name);
}

/** Saves an order as the member with `email`. `simulator` only carries the calls: it is another company. */
async function createOrderAs(simulator: SimulatedCompany, email: string, customerName: string) {
  const {uid, customClaims} = await simulator.environment.auth.getUserByEmail(email);
  const member = {userId: uid, email, isEmailVerified: true, ...customClaims};
  const {rows: products} = await simulator.call(member, 'products.list', {});
  const customer = await simulator.call(member, 'customers.save', {
    ...CUSTOMER_DEFAULTS,
    id: createId(),
    version: 0,
    name: customerName,
  });
  const lines = products.map(({id}) => ({productId: id, quantity: 10}));
  await simulator.call(
    member,
    'orders.save',
    await buildSalesInput(simulator, {customerId: customer.id, lines}),
  );
}

test('move-in: a founder imports the parts, and a salesperson joins and leaves', async ({
  app,
  browser,
  company: simulator,
}) => {
  const founderEmail = `founder-${createId()}@example.test`;
  const salesEmail = `sales-${createId()}@example.test`;
  const salesApp = new AppDriver(await browser.newPage());

  await test.step('sign up', async () => {
    await app.openApp();
    await app.tapButton('New company? Create an account');
    await app.fillFields({Email: founderEmail, Password: TEST_PASSWORD});
    await app.tapButton('Create account');
    await app.fillFields({'Your name': 'Grace Lin', 'Company name': 'Delta Parts'});
    await app.tapButton('Create company');
  });

  await test.step('import products, and then stock from the same file', async () => {
    await openModule(app, 'Import/Export');
    await app.tapRow('SKUs, OEM numbers');
    await app.chooseFile('Choose file', PARTS_FILE);
    await expect(app.getRow('Front brake pad set')).toContainText('¥36.50');
    await app.tapButton('Import 3 rows');
    await app.tapButton('Import its stock');
    await app.tapButton('Import 2 rows');
    await expect(app.getText('2 rows imported')).toBeVisible();
    await expect(app.getRow('Row 3 · OF-0915')).toContainText('Stock “-3”: Enter 0 or more.');
    await app.tapButton('Done');
  });

  await test.step('invite a salesperson', async () => {
    await openModule(app, 'Users and roles');
    await app.tapButton('Invite someone');
    await app.fillFields({'Full name': 'Amy Chen', Email: salesEmail});
    await app.tapButton('Send invitation');
    await expect(app.getRow('Amy Chen')).toContainText('Invited');
  });

  await test.step('set a password from the mailed link, and join', async () => {
    const mails = await listSentMail(getPorts());
    await setPasswordFromMail(
      mails.find(mail => mail.email === salesEmail)!,
      'amys-password',
    );
    await salesApp.submitSignIn(salesEmail, 'amys-password');
    await salesApp.tapButton('Join Delta Parts');
    await expect(salesApp.getButton('Menu')).toBeVisible();
  });

  await test.step('the salesperson sees only their own orders, and no cost', async () => {
    await createOrderAs(simulator, founderEmail, 'Nordteile Handel');
    await createOrderAs(simulator, salesEmail, 'Gulf Line Spares');
    await openModule(salesApp, 'Orders');
    await expect(salesApp.getRow('SO-')).toHaveText([/Gulf Line Spares/]);
    await openModule(salesApp, 'Products');
    await salesApp.tapRow('Front brake pad set');
    await expect(salesApp.getFigure('On hand')).toContainText('240');
    await expect(salesApp.getText(/cost|21\.80/i)).toHaveCount(0);
  });

  await test.step('the open app follows a change of role', async () => {
    await app.openApp();
    await openModule(app, 'Users and roles');
    await expect(app.getRow('Amy Chen')).not.toContainText('Invited');
    await app.tapRow('Amy Chen');
    await app.selectOption('Role', 'Sales manager');
    await app.tapButton('Save');
    await expect(salesApp.getButton('Analysis')).toBeVisible();
  });

  await test.step('after deactivation the next call is refused', async () => {
    const [earlierCall] = await Promise.all([
      salesApp.page.waitForRequest(/\/api$/),
      openModule(salesApp, 'Customers'),
    ]);
    await app.tapRow('Amy Chen');
    await app.tapButton('Deactivate');
    await expect(app.getButton('Hand their work to: Grace Lin')).toBeVisible();
    await app.tapButton('Deactivate');
    await expect(app.getFigure('Records')).toHaveText('Records0');
    await expect(salesApp.getText('Your account has been deactivated')).toBeVisible();
    const repeatedCall = await salesApp.page.request.fetch(earlierCall);
    expect(await repeatedCall.json()).toMatchObject({error: {details: {code: 'core.deactivated'}}});
  });

  await salesApp.page.close();
});
