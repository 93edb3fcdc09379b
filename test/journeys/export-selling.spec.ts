import {range} from 'es-toolkit';
import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createCustomer} from '../../dev/scenarios/customers';
import {runCompanyTransaction} from '../../functions/core/transaction';
import {createProduct} from '../../functions/products/productWrites';
import {postOpeningStock} from '../../functions/stock/openingStock';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {approveVisibleNote} from './support/supplyChain';

const MATCHED_COUNT = 160;
const SHARED_NUMBER = '1K0 615 301 AB';
const CARTON = {
  lengthCm: '50',
  widthCm: '40',
  heightCm: '30',
  unitsPerCarton: 20,
  netKg: '10',
  grossKg: '11',
};

/** 1 number that two products share, 160 that match and 39 that are unknown, 20 units each. */
const INQUIRY = [
  'No.\tQty\tOEM number',
  ...[SHARED_NUMBER, ...range(199).map(index => `0 986 494 ${100 + index}`)].map(
    (partNumber, index) => `${index + 1}\t20\t${partNumber}`,
  ),
].join('\n');

/** Every product lists at CNY 35, costs CNY 21 and has 40 on hand. One transaction keeps the set-up short. */
function createCatalog(company: SimulatedCompany, actorId: string) {
  const parts = [
    ...range(MATCHED_COUNT).map(index => ({
      sku: `BP-${100 + index}`,
      oemNumbers: [`0986494${100 + index}`],
    })),
    ...['BD-3120', 'BD-3121'].map(sku => ({sku, oemNumbers: [SHARED_NUMBER]})),
  ];
  return runCompanyTransaction(
    company.environment,
    {companyId: company.id, actorId},
    async context => {
      const products = await Promise.all(
        parts.map(part =>
          createProduct(context, {
            ...part,
            name: 'Brake part',
            carton: CARTON,
            listPrice: '35.00',
            unitCost: '21.00',
          }),
        ),
      );
      const lines = products.map(({id}) => ({productId: id, quantity: 40, unitCost: null}));
      await postOpeningStock(context, {warehouseId: 'main', lines});
    },
  );
}

/** Taps a button of the document sheet. The browser's stand-in shares a PDF's HTML source. */
async function shareDocument(app: AppDriver, buttonName: string) {
  await app.tapButton(buttonName);
  await expect(app.getButton(buttonName)).toBeHidden();
  const {shares} = await app.readDevice();
  return Buffer.from(shares.at(-1)?.file?.base64 ?? '', 'base64').toString();
}

async function confirmPayment(app: AppDriver, amount: string) {
  await app.tapButton('Confirm', app.getRow(amount));
  await expect(app.getRow(amount)).toBeHidden();
}

test('export-selling: a pasted inquiry of 200 lines becomes a settled order', async ({
  app,
  company,
}) => {
  test.slow();
  await createCatalog(company, await company.getUserId('admin'));
  await createCustomer(company, {name: 'Gulf Line Spares', currency: 'USD'});

  await test.step('sales pastes the inquiry and settles the open lines', async () => {
    await app.signIn(company, 'salesperson');
    await app.tapTab('Quotes');
    await app.tapButton('Fast quote');
    await app.tapRow('Gulf Line Spares');
    await app.fillFields({'Exchange rate': 7});
    await app.tapButton('Apply');
    await app.tapButton('Paste inquiry');
    await app.fillFields({'The buyer’s list': INQUIRY});
    await app.tapButton('Add 200 lines');
    await expect(app.getText(`Matched ${MATCHED_COUNT}`)).toBeVisible();
    await app.tap(app.page.getByRole('radio', {name: 'BD-3120'}));
    await app.tapTab('Unknown 39');
    await app.tapRow('0 986 494 260');
    await app.tapRow('Match to a product');
    await app.tapRow('BD-3121');
    await app.tapButton('Done');
    await expect(app.getText('$16,200.00')).toBeVisible();
  });

  await test.step('sales emails the quotation', async () => {
    await app.tapButton('Send quote');
    await expect(app.getText('38 lines have no product')).toBeVisible();
    await app.tapButton('Continue');
    expect(await shareDocument(app, 'Send by email')).toMatch(
      /1K0 615 301 AB.*0 986 494 298.*Not offered/s,
    );
    await expect(app.getText('Follow up the quote')).toBeVisible();
  });

  await test.step('sales closes the deal and shares the proforma', async () => {
    await app.tapButton('Convert to order');
    await app.tapButton('Close deal');
    await expect(app.getField('Amount 1')).toHaveValue('4860.00');
    await app.tapButton('Close deal');
    await app.tapButton('Proforma invoice');
    expect(await shareDocument(app, 'Share PDF')).toContain('16,200.00');
  });

  await test.step('sales submits a deposit short by a bank fee, and then the balance', async () => {
    await app.tapButton('Submit payment');
    await app.fillFields({'Amount received': 4825, 'Bank fee': 35});
    await app.tapButton('Submit payment');
    await expect(app.getText('Order SO-0001')).toBeVisible();
    await app.tapButton('Submit payment');
    await expect(app.getField('Amount received')).toHaveValue('11340.00');
    await app.tapButton('Submit payment');
    await expect(app.getText('Order SO-0001')).toBeVisible();
  });

  await test.step('the warehouse ships', async () => {
    await app.signIn(company, 'warehouseClerk');
    await app.tapTab('Shipping');
    await app.tapRow('SP-0001');
    await app.tapButton('Stock order');
    await app.tapButton('Generate outbound note');
    await approveVisibleNote(app);
  });

  await test.step('finance confirms both payments, which settles the order', async () => {
    await app.signIn(company, 'finance');
    await app.tapTab(/^Tasks/);
    await confirmPayment(app, '$4,825.00');
    await confirmPayment(app, '$11,340.00');
    await app.tapTab('Orders');
    await app.tapRow('SO-0001');
    await expect(app.getText('Fully shipped and settled')).toBeVisible();
    await expect(app.getFigure('Collected')).toContainText('$16,165.00');
    await expect(app.getFigure('Outstanding')).toContainText('$0.00');
    await expect(app.getFigure('Margin')).toContainText('40%');
  });

  await test.step('the shipment has its commercial invoice and packing list', async () => {
    await app.tapTab('Plans');
    await app.tapRow('SP-0001');
    await expect(app.getText('Shipped on')).toBeVisible();
    await app.tapButton('Share');
    expect(await shareDocument(app, 'Share PDF')).toMatch(/Commercial invoice.*16,200\.00/is);
    await app.tapButton('Share');
    await app.tapTab('Packing list');
    expect(await shareDocument(app, 'Share PDF')).toContain('1,782');
  });
});
