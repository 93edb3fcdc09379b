import {collectOrder} from '../../dev/scenarios/collections';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {createSupplier} from '../../dev/scenarios/suppliers';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {approveVisibleNote, FILTER, openModuleAs, PADS} from './support/supplyChain';

const PAD_SUPPLIER = 'Eastfield Friction';
const FILTER_SUPPLIER = 'Ruian Filters';

/** Starts and ends on the list of purchase orders. */
async function receiveGoods(
  app: AppDriver,
  orderNumber: string,
  quantities: Record<string, number> = {},
) {
  await app.tapRow(orderNumber);
  await app.tapButton('Receive goods');
  await app.fillFields(quantities);
  await app.tapButton('Create inbound note');
  await approveVisibleNote(app);
  await app.tapButton('Back');
  await expect(app.getFigure('Received')).toBeVisible();
  await expect(app.getText('¥')).toBeHidden();
  await app.tapButton('Back');
}

/** Starts and ends on the list of cases. */
async function openCase(app: AppDriver, type: string, fields: Record<string, string | number>) {
  await app.tap(app.getButton('New after-sales case').first());
  await app.tapRow('SO-0001');
  await app.tapTab(type);
  await app.fillFields(fields);
  await app.tapButton('Open case');
  await expect(app.getText('Documents (1)')).toBeVisible();
  await app.tapButton('Back');
}

test('supply-chain: a short order is bought from two suppliers, shipped in two parts, exchanged and refunded', async ({
  app,
  company,
}) => {
  test.slow();
  const padsId = await createProduct(company, {...PADS, onHand: 4});
  const filterId = await createProduct(company, FILTER);
  await createSupplier(company, {name: PAD_SUPPLIER});
  const {orderId} = await createClosedOrder(company, {
    lines: [
      {productId: padsId, quantity: 10},
      {productId: filterId, quantity: 20},
    ],
  });

  await test.step('the clerk sends the shortfall to purchasing', async () => {
    await openModuleAs(app, company, 'warehouseClerk', 'Shipping');
    await app.tapRow('SP-0001');
    await app.tapButton('Stock order');
    await app.tapButton('Generate purchase plan');
    await app.tapButton('Send to purchasing');
    await expect(app.getText('Waiting for purchasing: 26 to come')).toBeVisible();
  });

  await test.step('the buyer splits the plan across two suppliers', async () => {
    await openModuleAs(app, company, 'buyer', 'Purchasing');
    await app.tapRow('PP-0001');
    await app.tapButton('Create purchase order');
    await app.selectOption('Supplier', PAD_SUPPLIER);
    await app.tapButton(`Remove ${FILTER.sku}`);
    await app.fillFields({
      Deposit: 30,
      [`Quantity, ${PADS.sku}`]: 10,
      [`Unit price, ${PADS.sku}`]: '3.20',
    });
    await app.tapButton('Place order');
    await expect(app.getText('Purchase order PO-0001')).toBeVisible();
    await app.tapButton('Back');

    await app.tapButton('Create purchase order');
    await app.selectOption('Supplier', 'Another supplier');
    await app.tapButton('New supplier');
    await app.fillFields({'Supplier name': FILTER_SUPPLIER});
    await app.tapButton('Add supplier');
    await app.fillFields({[`Unit price, ${FILTER.sku}`]: '1.10'});
    await app.tapButton('Place order');
    await expect(app.getText('Purchase order PO-0002')).toBeVisible();
    await app.tapButton('Back');
    await expect(app.getFigure('Ordered')).toContainText('26');
  });

  await test.step('finance pays the deposit', async () => {
    await openModuleAs(app, company, 'finance', 'Purchasing');
    await app.tapRow('PO-0001');
    await app.tapButton('Pay deposit');
    await app.tapButton('Pay');
    await expect(app.getButton('Pay')).toBeHidden();
    await app.tapButton('Back');
    await expect(app.getFigure('Paid')).toContainText('¥9.60');
  });

  await test.step('the clerk receives part of the goods and ships what is ready', async () => {
    await openModuleAs(app, company, 'warehouseClerk', 'Purchasing');
    await receiveGoods(app, 'PO-0001');
    await receiveGoods(app, 'PO-0002', {[`Received, ${FILTER.sku}`]: 15});
    await app.tapTab('Shipping');
    await app.tapRow('Goods arrived');
    await app.tapButton('Lock stock');
    await expect(app.getFigure('Locked')).toContainText('25');
    await app.tapButton('Ship what is ready');
    await app.tapButton('Split and ship');
    await approveVisibleNote(app);
    await app.tapButton('Back');
    await expect(app.getRow('Backorder')).toContainText('5 pieces');
    await app.tapButton('Back');
  });

  await test.step('the clerk receives the rest and ships the backorder', async () => {
    await app.tapTab('Purchasing');
    await receiveGoods(app, 'PO-0002');
    await app.tapTab('Shipping');
    await app.tapRow('SP-0002');
    await app.tapButton('Lock stock');
    await app.tapButton('Generate outbound note');
    await approveVisibleNote(app);
  });

  await test.step('sales opens an exchange and a refund on the completed order', async () => {
    await collectOrder(company, orderId);
    await openModuleAs(app, company, 'salesperson', 'After-sales');
    await openCase(app, 'Exchange', {[`Quantity, ${PADS.sku}`]: 2, Reason: 'Chipped linings'});
    await openCase(app, 'Refund', {Amount: '15', Reason: 'Late delivery'});
  });

  await test.step('the clerk scraps the returned pads and ships replacements', async () => {
    await openModuleAs(app, company, 'warehouseClerk', 'After-sales');
    await app.tapRow('AS-0001');
    await app.tapButton(/^Review IN-/);
    await app.tapButton('Approve');
    await app.fillFields({[`Scrap, ${PADS.sku}`]: 2});
    await app.tapButton('Approve receipt');
    await expect(app.getText('2 scrapped')).toBeVisible();
    await app.tapButton('Back');
    await app.tapButton(/^Review OUT-/);
    await approveVisibleNote(app);
  });

  await test.step('finance pays the refund', async () => {
    await openModuleAs(app, company, 'finance', 'After-sales');
    await app.tapRow('AS-0002');
    await app.tapButton(/^Review PAY-/);
    await app.tapButton('Pay');
    await expect(app.getButton('Pay')).toBeHidden();
    await app.tapButton('Back');
    await app.tapButton('Back');
    await expect(app.getRow('Closed')).toHaveCount(2);
  });

  expect(await company.readRecord('stock', padsId)).toMatchObject({
    onHand: 2,
    locked: 0,
    incoming: 0,
  });
});
