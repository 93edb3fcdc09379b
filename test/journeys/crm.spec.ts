import {createProduct} from '../../dev/scenarios/products';
import {expect, test} from './support/fixtures';

test('crm: a new lead becomes a closed order that shows in the reports', async ({app, company}) => {
  test.slow();
  await createProduct(company, {sku: 'BP-1210', listPrice: '35.00', unitCost: '21.00'});
  await app.signIn(company, 'salesperson');

  await test.step('the salesperson adds a lead, follows it up and converts it', async () => {
    await app.tapButton('Leads');
    await app.tapButton('Add lead');
    await app.fillFields({Company: 'Baltic Fleet Service', 'Acquisition cost': 800});
    await app.selectOption('Channel', 'Trade fair');
    await app.tapButton('Save');
    await app.tapButton('Add follow-up');
    await app.fillFields({Note: 'Runs 300 vans and wants a trial order'});
    await app.tapButton('In 3 days');
    await app.tapButton('Save');
    await expect(app.getText('Follow up the lead')).toBeVisible();
    await app.tapButton('Convert');
    await app.tapButton('Convert to customer');
  });

  await test.step('the opportunity is quoted, and won by closing the order', async () => {
    await app.tapButton('New opportunity');
    await app.fillFields({'What they want': 'Trial order of pads', 'Expected amount': 3000});
    await app.tapButton('Save');
    await expect(app.getFigure('Expected amount')).toContainText('¥3,000.00');
    await app.tapButton('Create quote');
    await app.fillFields({'Exchange rate': 7});
    await app.tapButton('Apply');
    await app.tapRow('BP-1210');
    await app.tapButton('Add 1 product');
    await app.fillFields({Quantity: 100});
    await app.tapButton('Done');
    await app.tapButton('Save draft');
    await app.tapButton('Convert to order');
    await app.tapButton('Close deal');
    await expect(app.getField('Amount 1')).toHaveValue('150.00');
    await app.tapButton('Close deal');
    await expect(app.getText('Stock the order')).toBeVisible();
    expect(await company.readRecords('opportunities')).toMatchObject([{status: 'won'}]);
  });

  await test.step('the manager finds it in the funnel and the channel analyses', async () => {
    await app.signIn(company, 'salesManager');
    await expect(app.getFigure('Orders closed')).toContainText('¥3,500.00');
    await app.tapButton('Analysis');
    await expect(app.getFigure('Conversion')).toContainText('100%');
    await app.tapTab('Channels');
    await expect(app.getButton(/^Trade fair ¥800.00/)).toBeVisible();
    await app.tapTab('Sales');
    await app.tapButton('By month');
    await app.tapButton('By channel');
    await app.tapButton(/^Trade fair ¥3,500.00 1 order · Margin ¥1,400.00/);
    await expect(app.getRow('SO-0001')).toContainText('$500.00');
  });

  await test.step('performance credits the salesperson', async () => {
    await app.tapButton('Back');
    await app.tapButton('Back');
    await app.tapButton('Performance');
    await expect(app.getRow('Amy Chen')).toContainText(/¥3,500.00.*1 converted/);
  });
});
