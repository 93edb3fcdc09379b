import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {saveRoute} from '../../dev/scenarios/routes';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

const MAX_TAPS_PER_BATCH = 3;

/** An order for 10 pad sets. Each takes 2 lined plates, which are made too; 12 plates are in stock. */
async function setUpTwoLevelOrder(company: SimulatedCompany) {
  const steelId = await createProduct(company, {
    sku: 'ST-0100',
    name: 'Steel blank',
    unitCost: '4.00',
    onHand: 100,
  });
  const plateId = await createProduct(company, {
    sku: 'PL-1210',
    name: 'Lined plate',
    unitCost: '5.00',
    onHand: 12,
  });
  const productId = await createProduct(company, {
    sku: 'BP-1210',
    name: 'Brake pad set',
    unit: 'set',
    unitCost: null,
  });
  await saveRoute(company, plateId, {
    steps: [{name: 'Bonding'}],
    bom: [{productId: steelId, quantityPerUnit: 1}],
  });
  await saveRoute(company, productId, {
    steps: [
      {name: 'Assembly', laborRate: '2.00'},
      {
        name: 'Grinding',
        checks: [
          {
            id: 'thickness',
            name: 'Thickness',
            kind: 'measure',
            min: '17.2',
            max: '17.8',
            unitLabel: 'mm',
          },
        ],
      },
    ],
    bom: [{productId: plateId, quantityPerUnit: 2}],
  });
  await createClosedOrder(company, {lines: [{productId, quantity: 10}]});
  return productId;
}

/** Starts on Home, opens the row `rowText` on the Production tab, and taps `buttonName`. */
async function finishWithinTapBudget(
  app: AppDriver,
  rowText: string,
  buttonName: string,
  confirmation: string,
) {
  await app.openApp();
  app.tapCount = 0;
  await app.tapTab('Production');
  await app.tapRow(rowText);
  await app.tapButton(buttonName);
  await expect(app.getText(confirmation)).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(MAX_TAPS_PER_BATCH);
}

test('production: a two-level product goes through a shortage, scrap, rework and a top-up', async ({
  app,
  company,
}) => {
  const productId = await setUpTwoLevelOrder(company);

  await test.step('the planner plans the order and its short sub-assembly', async () => {
    await app.signIn(company, 'planner');
    await app.tapTab('Production');
    await app.tapRow('1 ordered item needs a plan');
    await app.tapButton('Plan');
    await expect(app.getText('Can build 6, limited by PL-1210')).toBeVisible();
    await app.tapButton('Create 1 child plan');
    await app.tapRow('MP-0002');
    await expect(app.getText('Sub-assembly')).toBeVisible();
    await app.tapButton('Generate work orders');
    await expect(app.getRow('Bonding')).toContainText('8 ready');
    await app.tapButton('Back');
    await app.tapButton('Generate work orders');
    await expect(app.getText('Route (2)')).toBeVisible();
  });

  await test.step('the worker makes the plates', async () => {
    await app.signIn(company, 'worker');
    await finishWithinTapBudget(
      app,
      'Bonding',
      'Draw for 8 pieces',
      'Materials drawn for 8 pieces',
    );
    await finishWithinTapBudget(app, 'Bonding', 'Report 8 pieces', '8 pieces reported');
  });

  await test.step('a short component blocks the whole draw, so the worker assembles a part', async () => {
    await app.tapButton('Back');
    await app.tapRow('Assembly');
    await expect(app.getText('Pick 12 pieces from lot IN-0002')).toBeVisible();
    await app.fillFields({Quantity: 10});
    await app.tapButton('Draw for 10 sets');
    await expect(app.getText(/Only 12 of PL-1210/)).toBeVisible();
    await app.tapButton('OK');
    await app.fillFields({Quantity: 6});
    await app.tapButton('Draw for 6 sets');
    await app.tapButton('Report 6 sets');
    await expect(app.getRow('Awaiting QC')).toBeVisible();
  });

  await test.step('the inspector passes the plates, and scraps 1 set and sends 2 to rework', async () => {
    await app.signIn(company, 'inspector');
    await finishWithinTapBudget(app, 'Bonding', 'Record inspection', '8 pieces went into stock');
    await app.tapButton('Back');
    await app.tapRow('Assembly');
    await app.tapButton('Add reason');
    await app.selectOption('Reason', 'Crack');
    await app.addPhoto();
    await app.tapButton('Done');
    await expect(app.getRow('Crack')).toContainText('1 photo');
    await app.tapButton('Add reason');
    await app.selectOption('Reason', 'Assembly fault');
    await app.tapButton('Increase');
    await app.tapTab('Rework');
    await app.tapButton('Done');
    await expect(app.getField('Passed')).toHaveValue('3');
    await app.tapButton('Record inspection');
    await expect(app.getFigure('Failed')).toContainText('3');
  });

  await test.step('the worker reworks 2, then draws and reports the second batch', async () => {
    await app.signIn(company, 'worker');
    await app.tapTab('Production');
    await app.tapRow('Assembly');
    await app.tapButton('Report 2 sets reworked');
    await app.tapButton('Draw for 4 sets');
    await app.tapButton('Report 4 sets');
    await expect(app.getText('All reported, awaiting inspection')).toBeVisible();
  });

  await test.step('both batches pass and the last step reports, from the inbox', async () => {
    await app.signIn(company, 'inspector');
    await app.tapTab(/^Tasks/);
    for (const units of ['2 sets', '4 sets']) {
      await app.tapButton('Pass all', app.getRow(units));
      await expect(app.getRow(units)).toBeHidden();
    }
    await app.signIn(company, 'worker');
    await app.tapTab(/^Tasks/);
    await app.tapButton('Report all', app.getRow('9 sets'));
    await expect(app.getRow('9 sets')).toBeHidden();
  });

  await test.step('the whole last batch passes with its check', async () => {
    await app.signIn(company, 'inspector');
    await finishWithinTapBudget(app, 'Grinding', 'Record inspection', '9 sets went into stock');
  });

  await test.step('the inspector reverses that inspection and repeats it with readings', async () => {
    await app.tapButton('More actions');
    await app.tapRow('Reverse inspection');
    await app.fillFields({Reason: 'The customer asks for readings'});
    await app.tapButton('Reverse inspection');
    await expect(app.getField('Passed')).toHaveValue('9');
    await app.tapRow('Thickness');
    await app.fillFields({'Reading 1': '17,3', 'Reading 2': '17.6'});
    await app.tapButton('Done');
    await app.tapButton('Record inspection');
    await expect(app.getText('9 sets went into stock')).toBeVisible();
    await expect(app.getText('¥')).toBeHidden();
  });

  await test.step('the planner reads the cost and tops up the scrapped set', async () => {
    await app.signIn(company, 'planner');
    await app.tapTab(/^Tasks/);
    await app.tapRow('MP-0001');
    await app.tapTab('Cost');
    await expect(app.getFigure('Unit cost')).toContainText('¥14.7778');
    await expect(app.getText('Why ¥16.00 over plan')).toBeVisible();
    await app.tapButton('Plan 1 more');
    await expect(app.getText('Plan MP-0003')).toBeVisible();
    expect(await company.readRecord('stock', productId)).toMatchObject({
      onHand: 9,
      incoming: 1,
      stockCost: '133.00',
    });
  });
});
