import {range} from 'es-toolkit';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {PRODUCT_NAMES} from '../documents/sampleIssue';
import {expect, test} from './support/fixtures';

test('an emailed 200-line proforma invoice prints on exactly the pages that it numbers', async ({
  app,
  company,
  context,
}) => {
  const productIds: string[] = [];
  for (const name of PRODUCT_NAMES) {
    productIds.push(await createProduct(company, {name, oemNumbers: ['1K0 615 301 AB']}));
  }
  await createClosedOrder(company, {
    lines: range(200).map(index => ({
      productId: productIds[index % productIds.length],
      quantity: 20,
    })),
  });
  await app.signIn(company, 'salesperson');
  await app.tapTab('Orders');
  await app.tapRow('SO-0001');
  await app.tapButton('Proforma invoice');
  await app.tapButton('Send by email');
  await expect
    .poll(async () => (await app.readDevice()).shares)
    .toMatchObject([{recipient: 'omar@gulfline.test'}]);

  const {shares} = await app.readDevice();
  const printPage = await context.newPage();
  await printPage.setContent(Buffer.from(shares[0].file?.base64 ?? '', 'base64').toString());
  const pdf = await printPage.pdf({preferCSSPageSize: true});
  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
  expect(pageCount).toBeGreaterThan(3);
  await expect(printPage.getByText(`Page ${pageCount} of ${pageCount}`)).toBeAttached();
  await expect(printPage.locator('thead')).toHaveCount(pageCount);
});
