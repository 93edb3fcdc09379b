import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {raiseOutbound} from '../../dev/scenarios/shipping';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {approveVisibleNote, openModuleAs, PADS} from './support/supplyChain';

async function createOrderForPads(company: SimulatedCompany, onHand: number) {
  const productId = await createProduct(company, {...PADS, onHand});
  const {shippingPlanId} = await createClosedOrder(company, {lines: [{productId, quantity: 10}]});
  return {productId, shippingPlanId};
}

async function openPlanAsClerk(app: AppDriver, company: SimulatedCompany) {
  await openModuleAs(app, company, 'warehouseClerk', 'Shipping');
  await app.tapRow('SP-0001');
}

test('acceptance 6: stocking 10 with 8 on hand locks 8 and offers to purchase 2', async ({
  app,
  company,
}) => {
  await createOrderForPads(company, 8);
  await openPlanAsClerk(app, company);
  await app.tapButton('Stock order');

  await expect(app.getFigure('Locked')).toHaveText('Locked8');
  await expect(app.getButton('Generate outbound note')).toBeDisabled();
  await app.tapButton('Generate purchase plan');
  await expect(app.page.getByRole('dialog').getByText('2 pieces', {exact: true})).toBeVisible();
});

test('acceptance 7: approving an outbound of 10 empties the stock and ships the plan', async ({
  app,
  company,
}) => {
  const {productId, shippingPlanId} = await createOrderForPads(company, 10);
  await raiseOutbound(company, shippingPlanId);
  await openPlanAsClerk(app, company);
  await app.tapButton('Review outbound note');
  await expect(app.getFigure('This order')).toContainText('¥50.00');
  await approveVisibleNote(app);
  await app.tapButton('Back');

  await expect(app.getText('Shipped on')).toBeVisible();
  expect(await company.readRecord('stock', productId)).toMatchObject({onHand: 0, locked: 0});
});

test('acceptance 12: with the camera denied, Add photo offers the gallery and Settings', async ({
  app,
  company,
}) => {
  await createOrderForPads(company, 10);
  await openPlanAsClerk(app, company);
  await app.setDevice({isCameraDenied: true});
  await app.tapButton('Add photo');

  await expect(app.getButton('Choose from gallery')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});

test('a stocking photo from the gallery joins the plan', async ({app, company}) => {
  await createOrderForPads(company, 10);
  await openPlanAsClerk(app, company);
  await app.addPhoto();

  await expect(app.getText('Stocking photos (1)')).toBeVisible();
});

test('a rejected outbound note is corrected on its plan and sent again', async ({app, company}) => {
  const {shippingPlanId} = await createOrderForPads(company, 10);
  await raiseOutbound(company, shippingPlanId);
  await openPlanAsClerk(app, company);
  await app.tapButton('Review outbound note');
  await app.tapButton('Reject');
  await app.fillFields({Reason: 'One carton is wet'});
  await app.tapButton('Reject note');
  await app.tapButton('Correct and send again');
  await expect(app.getText('OUT-0001 was rejected')).toBeVisible();
  await app.tapButton('More actions');
  await app.tapButton('Release locks');
  await app.fillFields({[`Release, ${PADS.sku}`]: 3});
  await app.tapButton('Release locks');
  await app.tapButton('Ship what is ready');
  await app.tapButton('Split and ship');

  await expect(app.getText('Outbound OUT-0001')).toBeVisible();
  await expect(app.getRow(PADS.name)).toContainText('7 pieces');
});
