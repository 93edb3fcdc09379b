import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createCustomer} from '../../dev/scenarios/customers';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createPlan, producePlan, releasePlan} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {createAssembly, saveWorkshop} from '../../dev/scenarios/routes';
import {shipPlan} from '../../dev/scenarios/shipping';
import {addDays} from '../../domain/core/dates';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

/** A pad takes 2 plates, and a plate takes 3 rivets. */
async function createPadTree(company: SimulatedCompany, rivetsOnHand = 0) {
  const rivetId = await createProduct(company, {sku: 'RV-1', name: 'Rivet', onHand: rivetsOnHand});
  const plateId = await createAssembly(company, {
    sku: 'PL-1',
    name: 'Backing plate',
    steps: [{name: 'Riveting'}],
    bom: [{productId: rivetId, quantityPerUnit: 3}],
  });
  const padId = await createAssembly(company, {
    sku: 'BP-1',
    name: 'Brake pad',
    steps: [{name: 'Pressing'}],
    bom: [{productId: plateId, quantityPerUnit: 2}],
  });
  return {plateId, padId};
}

async function openBoardMenuItem(app: AppDriver, label: string) {
  await app.tapTab('Production');
  await app.tapButton('More actions');
  await app.tapButton(label);
}

async function openRouteEditor(app: AppDriver, productName: string) {
  await openBoardMenuItem(app, 'Routes');
  await app.tapRow(productName);
  await app.tapButton('Edit route');
}

async function addMaterial(app: AppDriver, name: string) {
  await app.tapButton('Add materials');
  await app.tapRow(name);
  await app.tapButton('Add 1 product');
}

test('a planner builds a route with a work centre, a check and a material', async ({
  app,
  company,
}) => {
  await createProduct(company, {sku: 'BP-1', name: 'Brake pad'});
  await createProduct(company, {sku: 'PL-1', name: 'Backing plate', unitCost: '5.00'});
  await app.signIn(company, 'planner');
  await openBoardMenuItem(app, 'Workshop settings');
  await app.tapButton('Add work centre');
  await app.fillFields({Name: 'Hot press'});
  await app.tapButton('Done');
  await app.tapButton('Save');

  await openBoardMenuItem(app, 'Routes');
  await app.tap(app.getButton('New route').first());
  await app.tapRow('Brake pad');
  await app.tapButton('Add step');
  await app.selectOption('Work centre', 'Hot press');
  await app.tapButton('Measured');
  await app.fillFields({
    'Step name': 'Pressing',
    'Labour per unit': '1,50',
    '1. What to measure': 'Thickness',
    Minimum: '17.2',
    Maximum: '17.8',
    Unit: 'mm',
  });
  await app.tapButton('Done');
  await addMaterial(app, 'Backing plate');
  await app.fillFields({'Quantity per unit': 2});
  await app.tapButton('Save');

  await app.tapRow('1 component');
  await expect(app.getRow('Hot press')).toContainText('17.2 – 17.8 mm');
  await expect(app.getText('¥11.50')).toBeVisible();
});

test('a route is copied from another product, sub-assemblies included', async ({app, company}) => {
  await createPadTree(company);
  await createProduct(company, {sku: 'BP-2', name: 'Rear pad'});
  await app.signIn(company, 'planner');
  await openBoardMenuItem(app, 'Routes');
  await app.tapButton('New route');
  await app.tapRow('Rear pad');

  await app.tapButton('Copy from…');
  await app.tapRow('Brake pad');
  await expect(app.getField('Quantity per unit')).toHaveValue('2');
  await app.tapButton('Save');

  await app.tapRow('Rear pad');
  await app.tapTab('Materials');
  await expect(app.getRow('RV-1')).toContainText('3 pieces');
});

test('the materials of a removed step move to the first step', async ({app, company}) => {
  await createPadTree(company);
  await app.signIn(company, 'planner');
  await openRouteEditor(app, 'Backing plate');
  await app.tapButton('Add step');
  await app.fillFields({'Step name': 'Bonding'});
  await app.tapButton('Done');

  await app.tapRow('Riveting');
  await app.tapButton('Remove');
  await app.tapButton('Save');

  await app.tapTab('Materials');
  await expect(app.getRow('RV-1')).toContainText('Bonding');
});

test('a cycle is refused with its path', async ({app, company}) => {
  await createPadTree(company);
  await app.signIn(company, 'planner');
  await openRouteEditor(app, 'Backing plate');

  await addMaterial(app, 'Brake pad');
  await app.tapButton('Save');

  await expect(app.getText('A product cannot contain itself: PL-1 → BP-1 → PL-1')).toBeVisible();
});

test('an order becomes a plan whose shortages are covered in one tap', async ({app, company}) => {
  const {padId} = await createPadTree(company, 4);
  await createClosedOrder(company, {lines: [{productId: padId, quantity: 3}]});
  await app.signIn(company, 'planner');
  await app.tapTab('Production');

  await app.tapRow('1 ordered item needs a plan');
  await app.tapButton('Plan');
  await expect(app.getText('Can build 0, limited by PL-1')).toBeVisible();
  await expect(app.getRow('Backing plate')).toContainText('6 short');
  await expect(app.getRow('RV-1 Rivet')).toContainText('14 short');
  await app.tapButton('Create 1 child plan and a purchase plan');

  await expect(app.getRow('On its way')).toHaveCount(2);
  await expect(app.getRow('Child plan')).toContainText('MP-0002');
});

test('the board flags a plan that will be late and its overloaded work centre', async ({
  app,
  company,
}) => {
  await saveWorkshop(company, {
    workCenters: [{id: 'press', name: 'Hot press', minutesPerDay: 100}],
    workingWeekdays: [0, 1, 2, 3, 4, 5, 6],
  });
  const productId = await createAssembly(company, {steps: [{workCenterId: 'press'}]});
  const dueDate = addDays(company.getToday(), 6);
  await releasePlan(company, await createPlan(company, {productId, quantity: 840, dueDate}));

  await app.signIn(company, 'planner');
  await app.tapTab('Production');

  await expect(app.getRow('MP-0001')).toContainText('2 days late');
  await expect(app.getButton(/^Hot press/)).toContainText('120%');
});

test('the Quality segment leads from first-pass yield to its inspections', async ({
  app,
  company,
}) => {
  const planId = await createPlan(company, {
    productId: await createAssembly(company),
    quantity: 20,
  });
  await producePlan(company, planId, [
    {defects: [{reason: 'Crack', quantity: 5, disposition: 'scrap'}]},
  ]);

  await app.signIn(company, 'inspector');
  await app.tapTab('Production');
  await app.tapTab('Quality');

  await expect(app.getFigure('First-pass yield')).toContainText('75%');
  await app.tapRow('First-pass yield');
  await expect(app.getRow('15 of 20 passed')).toContainText('Crack × 5');
});

test('a finished lot is traced back to its rivets, and they on to the customer', async ({
  app,
  company,
}) => {
  const {plateId, padId} = await createPadTree(company, 18);
  await producePlan(company, await createPlan(company, {productId: plateId, quantity: 6}));
  await producePlan(company, await createPlan(company, {productId: padId, quantity: 3}));
  const customerId = await createCustomer(company, {name: 'Sahel Auto'});
  const order = await createClosedOrder(company, {
    customerId,
    lines: [{productId: padId, quantity: 3}],
  });
  await shipPlan(company, order.shippingPlanId);
  await app.signIn(company, 'planner');
  await app.tapTab('Production');
  await app.tapButton('Open plans');
  await app.tapButton('Done');
  await app.tapRow('Brake pad');
  await app.tapTab('Lots');

  await app.tapRow('Lot IN-0003');
  await app.tapRow('RV-1');

  await expect(app.getRow('Sahel Auto')).toContainText('3 pieces');
});
