import {drawMaterials, reportOutput} from '../../dev/scenarios/production';
import {setUpPlan, setUpRoutedProduct} from '../production/setUpPlan';
import {expect, test} from './support/fixtures';

test('acceptance 8: passing 18 and failing 2 of 20 puts 18 into stock and shows the unit cost', async ({
  app,
  company,
}) => {
  const {workOrderId, productId} = await setUpPlan(company, {quantity: 20});
  await drawMaterials(company, workOrderId);
  await reportOutput(company, workOrderId);

  await app.signIn(company, 'admin');
  await app.tapTab('Production');
  await app.tapTab('Inspect');
  await app.tapRow('20 pieces');
  await app.fillFields({Passed: 18, Failed: 2});
  await app.tapButton('Record inspection');

  await expect(app.getText('18 pieces went into stock')).toBeVisible();
  await expect(app.getFigure('Unit cost')).toContainText('¥12.2222');
  expect((await company.readRecord('stock', productId)).onHand).toBe(18);
});

test('a planner generates work orders, assigns them, and closes the plan early', async ({
  app,
  company,
}) => {
  await setUpRoutedProduct(company, {product: {sku: 'BS-2305'}, steps: [{name: 'Riveting'}]});
  await company.getIdentity('worker');

  await app.signIn(company, 'planner');
  await app.tapTab('Production');
  await app.tap(app.getButton('New plan').first());
  await app.selectOption('Product', 'BS-2305');
  await app.fillFields({Quantity: 30});
  await app.tapButton('Generate work orders');
  await expect(app.getRow('Riveting')).toContainText('30 ready');

  const [workOrder] = await company.readRecords('workOrders');
  await drawMaterials(company, workOrder!.id);
  await reportOutput(company, workOrder!.id, {quantity: 5});
  await app.tapButton('More actions');
  await app.tapButton('Assign all open steps');
  await app.tapButton('Jun Li');
  await expect(app.getRow('Riveting')).toContainText('Jun Li');

  await app.tapButton('More actions');
  await app.tapButton('Close early');
  await expect(app.getRow('Backing plate')).toContainText('50 pieces');
  await app.fillFields({Reason: 'The die broke'});
  await app.tapButton('Close plan');
  await expect(app.getText('Closed early')).toBeVisible();
  await expect(app.getFigure('Scrapped')).toContainText('5');
});

test('a worker undoes a report, and draws and returns extra material', async ({app, company}) => {
  const {workOrderId, componentId} = await setUpPlan(company, {
    component: {sku: 'PL-1'},
    steps: [{name: 'Riveting', laborRate: '0.50'}],
  });
  await drawMaterials(company, workOrderId);
  await reportOutput(company, workOrderId);

  await app.signIn(company, 'worker');
  await app.tapTab('Production');
  await app.tapRow('My output and earnings');
  await expect(app.getFigure('Earned')).toContainText('¥5.00');
  await app.tapRow('Riveting');
  await app.tapButton('Undo report');
  await app.tapButton('Undo report', app.page.getByRole('dialog'));
  await expect(app.getFigure('Earned')).toContainText('¥0.00');

  await app.tapButton('Back');
  await app.tapRow('Riveting');
  await app.tapButton('More actions');
  await app.tapButton('Draw extra');
  await app.fillFields({'PL-1 Backing plate': 4, Reason: 'Setting up the press'});
  await app.tapButton('Draw');
  await expect(app.getRow('Backing plate')).toContainText('24 / 20');
  await app.tapButton('Return');
  await app.tapButton('Return to stock');
  await expect(app.getRow('Backing plate')).toContainText('4 returned');
  expect((await company.readRecord('stock', componentId)).onHand).toBe(80);
});

test('a draft plan saved offline waits on the board and is sent on reconnect', async ({
  app,
  company,
}) => {
  await setUpRoutedProduct(company, {product: {sku: 'BS-2305'}, steps: [{name: 'Riveting'}]});

  await app.signIn(company, 'planner');
  await app.tapTab('Production');
  await app.tap(app.getButton('New plan').first());
  await app.selectOption('Product', 'BS-2305');
  await app.fillFields({Quantity: 30});
  await expect(app.getRow('Riveting')).toContainText('0.5 h');
  await app.setDevice({isOffline: true});
  await app.tapButton('Save draft');
  await expect(app.getRow('Production plan for BS-2305')).toContainText('Waiting');

  await app.setDevice({isOffline: false});
  await expect(app.getRow('MP-0001')).toBeVisible();
});

test('a reported batch appears in the open inspection queue', async ({app, company}) => {
  const {workOrderId} = await setUpPlan(company);
  await drawMaterials(company, workOrderId);
  await app.signIn(company, 'inspector');
  await app.tapTab('Production');
  await expect(app.getText('Nothing to inspect')).toBeVisible();

  await reportOutput(company, workOrderId);

  await expect(app.getRow('10 pieces')).toBeVisible();
});
