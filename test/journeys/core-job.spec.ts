import {createCustomer} from '../../dev/scenarios/customers';
import {createProduct} from '../../dev/scenarios/products';
import {saveRoute} from '../../dev/scenarios/routes';
import {expect, test} from './support/fixtures';
import {approveVisibleNote} from './support/supplyChain';

const STEP_NAMES = ['Pressing', 'Grinding', 'Packing'];
const TASKS_TAB = /^Tasks/;

test('core-job: an order is quoted, made, shipped and paid', async ({app, company}) => {
  test.slow();
  const plateId = await createProduct(company, {sku: 'PL-0100', name: 'Backing plate', onHand: 50});
  const productId = await createProduct(company, {sku: 'BP-1210', onHand: 8});
  await saveRoute(company, productId, {
    steps: STEP_NAMES.map(name => ({name, needsInspection: name === 'Packing'})),
    bom: [{productId: plateId, quantityPerUnit: 2}],
  });
  await createCustomer(company, {name: 'Gulf Line Spares', currency: 'CNY'});

  await test.step('sales quotes 10 and closes the deal', async () => {
    await app.signIn(company, 'salesperson');
    await app.tapTab('Quotes');
    await app.tapButton('New quote');
    await app.tapRow('Gulf Line Spares');
    await app.tapRow('BP-1210');
    await app.tapButton('Add 1 product');
    await app.fillFields({Quantity: 10, Discount: 10});
    await app.tapButton('Done');
    await expect(app.getRow('BP-1210')).toContainText('2 short');
    await app.tapButton('Save draft');
    await app.tapButton('Convert to order');
    await app.tapButton('Close deal');
    await app.selectOption('Payment terms', '100% on shipment');
    await expect(app.getField('Amount 1')).toHaveValue('45.00');
    await app.tapButton('Close deal');
    await expect(app.getText('Stock the order')).toBeVisible();
  });

  await test.step('the warehouse locks 8 and sends 2 to production', async () => {
    await app.signIn(company, 'warehouseClerk');
    await app.tapTab(TASKS_TAB);
    await app.tapRow('SP-0001');
    await app.tapButton('Stock order');
    await app.tapButton('Generate production plan');
    await app.tapButton('Send to production');
    await expect(app.getText('Waiting for production: 2 to come')).toBeVisible();
  });

  await test.step('the planner releases the plan', async () => {
    await app.signIn(company, 'planner');
    await app.tapTab(TASKS_TAB);
    await app.tapRow('MP-0001');
    await app.tapButton('Generate work orders');
    await expect(app.getText('Route (3)')).toBeVisible();
  });

  await test.step('sales sees what the order waits for', async () => {
    await app.signIn(company, 'salesperson');
    await app.tapTab('Orders');
    await app.tapRow('SO-0001');
    await app.tapRow('Waiting for production: 2 pieces short');
    await expect(app.getRow('MP-0001')).toContainText('In production');
  });

  await test.step('the worker takes 2 units through the three steps', async () => {
    await app.signIn(company, 'worker');
    await app.tapTab('Production');
    for (const stepName of STEP_NAMES) {
      await app.tapRow(stepName);
      if (stepName === STEP_NAMES[0]) {
        await app.tapButton('Draw for 2 pieces');
      }
      await app.tapButton('Report 2 pieces');
      await expect(app.getButton('Report 2 pieces')).toBeHidden();
      await app.tapButton('Back');
    }
  });

  await test.step('the inspector passes them into stock', async () => {
    await app.signIn(company, 'inspector');
    await app.tapTab(TASKS_TAB);
    await app.tapButton('Pass all');
    await expect(app.getButton('Pass all')).toBeHidden();
  });

  await test.step('the warehouse locks the rest and ships', async () => {
    await app.signIn(company, 'warehouseClerk');
    await app.tapTab(TASKS_TAB);
    await app.tapRow('SP-0001');
    await app.tapButton('Lock stock');
    await app.tapButton('Generate outbound note');
    await approveVisibleNote(app);
  });

  await test.step('sales submits the payment with its proof', async () => {
    await app.signIn(company, 'salesperson');
    await app.tapTab('Orders');
    await app.tapRow('SO-0001');
    await app.tapButton('Submit payment');
    await app.addPhoto();
    await app.tapButton('Submit payment');
    await expect(app.getText('Confirm that the money arrived')).toBeVisible();
  });

  await test.step('finance opens the proof and confirms, which completes the order', async () => {
    await app.signIn(company, 'finance');
    await app.tapTab(TASKS_TAB);
    await app.tapButton('View proof');
    await expect(app.page.getByRole('dialog').locator('img')).toHaveAttribute('src', /^data:image/);
    await app.tapButton('Close');
    await app.tapButton('Confirm');
    await expect(app.getButton('Confirm')).toBeHidden();
    await app.tapTab('Orders');
    await expect(app.getRow('SO-0001')).toContainText('Completed');
  });

  expect(await company.readRecord('stock', productId)).toMatchObject({
    onHand: 0,
    locked: 0,
    incoming: 0,
  });
});
