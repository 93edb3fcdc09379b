import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createCompletedOrder, openAfterSale} from '../../dev/scenarios/afterSales';
import {createProduct} from '../../dev/scenarios/products';
import {expect, test} from './support/fixtures';
import {openModuleAs, PADS} from './support/supplyChain';

async function completeOrderForPads(company: SimulatedCompany) {
  const productId = await createProduct(company, {...PADS, onHand: 20});
  const {orderId} = await createCompletedOrder(company, {lines: [{productId, quantity: 10}]});
  return {productId, orderId};
}

test('acceptance 9: approving the return of an exchange raises its outbound note', async ({
  app,
  company,
}) => {
  const {productId, orderId} = await completeOrderForPads(company);
  await openAfterSale(company, orderId, {type: 'exchange', lines: [{productId, quantity: 4}]});
  await openModuleAs(app, company, 'warehouseClerk', 'After-sales');
  await app.tapRow('AS-0001');
  await expect(app.getRow('Return receipt')).toContainText('Pending');
  await expect(app.getRow('Exchange outbound')).toHaveCount(0);

  await app.tapRow('Return receipt');
  await app.tapButton('Approve');
  await app.tapButton('Approve receipt');
  await expect(app.getText(/^Approved$/)).toBeVisible();
  await app.tapButton('Back');

  await expect(app.getRow('Exchange outbound')).toContainText('Pending');
});

test('the price difference form says in words who pays', async ({app, company}) => {
  await completeOrderForPads(company);
  await openModuleAs(app, company, 'salesperson', 'After-sales');
  await app.tapRow('New after-sales case');
  await app.tapRow('SO-0001');
  await app.tapTab('Price difference');
  await app.fillFields({Amount: '12,5'});
  await expect(app.getText(/^We pay .* ¥12\.50$/)).toBeVisible();

  await app.tap(app.page.getByRole('radio', {name: 'The customer pays us more'}));
  await expect(app.getText(/ pays us ¥12\.50$/)).toBeVisible();
});
