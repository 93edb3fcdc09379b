import AxeBuilder from '@axe-core/playwright';
import {getFunctionUrl} from '../../dev/emulators/address';
import {getPorts} from '../../dev/emulators/ports';
import {createProduct} from '../../dev/scenarios/products';
import {addProductPhoto, openStorefront, publishProducts} from '../../dev/scenarios/storefront';
import {createId} from '../../domain/core/ids';
import {getSiteUrl} from '../../domain/storefront/urls';
import {SAMPLE_PHOTO} from '../support/samplePhoto';
import {expect, test} from './support/fixtures';

const PADS = {
  sku: 'BP-1210',
  name: 'Front brake pad set',
  oemNumbers: ['04465-02220'],
  vehicleModels: ['Toyota Corolla E150'],
  listPrice: '35.00',
};
const DISC = {
  sku: 'BD-3120',
  name: 'Front brake disc',
  oemNumbers: ['1K0 615 301 AB'],
  listPrice: '70.00',
};

const getEmulatorSiteUrl = (slug: string) =>
  getSiteUrl(getFunctionUrl(getPorts(), 'storefront'), slug);

test('a buyer without JavaScript inquires about a published part, and sales quotes it', async ({
  app,
  company,
  browser,
}) => {
  const slug = createId();
  await createProduct(company, PADS);
  await createProduct(company, DISC);
  await company.call('admin', 'company.setExchangeRate', {currency: 'USD', rate: '7'});

  await test.step('the manager switches the site on and publishes', async () => {
    await app.signIn(company, 'salesManager');
    await app.tapButton('Storefront');
    await app.tapRow('Your site is off');
    await app.tap(app.page.getByRole('switch', {name: 'Open to buyers'}));
    await app.getField(/^Site address/).fill(slug);
    await app.tapButton('Save');
    await app.tapButton('Select all');
    await app.tapButton('Publish');
    await expect(app.getText('2 products published')).toBeVisible();
    await app.tapRow(PADS.name);
    await app.fillFields({'Public price': '5.2'});
    await app.addPhoto();
    await app.tapButton('Save');
    await expect(app.getRow(PADS.name)).toContainText('$5.20');
    await app.tapButton('Share link');
    expect((await app.readDevice()).shares).toMatchObject([{message: getEmulatorSiteUrl(slug)}]);
  });

  await test.step('a signed-out buyer searches and inquires', async () => {
    const page = await browser.newPage({javaScriptEnabled: false});
    await page.goto(getEmulatorSiteUrl(slug));
    await page.getByRole('searchbox').fill('04465 022');
    await page.getByRole('button', {name: 'Search'}).click();
    await expect(page.getByRole('listitem')).toHaveText([/BP-1210.*USD 5\.20/]);
    await page.getByRole('button', {name: 'Add to inquiry'}).click();
    await page.getByRole('button', {name: 'Increase quantity'}).click();
    await expect(page.getByRole('status')).toHaveText('40');
    await page.getByRole('link', {name: 'Review and send'}).click();
    await page.getByLabel('Part numbers and quantities').fill('1k0615301ab 30 pcs');
    await page.getByLabel('Company').fill('Accra Auto Imports');
    await page.getByLabel('Your name').fill('Kwame Mensah');
    await page.getByLabel('Country or region').selectOption('Ghana');
    await page.getByLabel('Email').fill('kwame@accra');
    await page.getByRole('button', {name: 'Send inquiry'}).click();
    await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/Enter an email address/);
    await expect(page.getByLabel('Email')).toBeInViewport();
    await page.getByLabel('Email').fill('kwame@accra.test');
    await page.getByLabel('Email').press('Enter');
    await expect(page.getByRole('heading', {name: 'Thank you'})).toBeVisible();
    await page.close();
  });

  await test.step('the manager opens the lead from its task and quotes it', async () => {
    await app.openApp();
    await app.tapTab(/^Tasks/);
    await app.tapRow('Accra Auto Imports');
    await app.tapButton('Assign');
    await app.tapRow('Victor Zhao');
    await app.tapButton('Convert');
    await app.tapButton('Convert to customer');
    await app.tapButton('Quote the inquiry');
    await expect(app.getText('$500.00')).toBeVisible();
    await app.tapButton(/^Save/);
    await expect
      .poll(() => company.readRecords('quotes'))
      .toMatchObject([
        {
          lines: [
            {sku: 'BP-1210', quantity: 40},
            {sku: 'BD-3120', quantity: 30},
          ],
        },
      ]);
  });
});

test('the manager prices and unpublishes a selection', async ({app, company}) => {
  await publishProducts(company, [
    await createProduct(company, PADS),
    await createProduct(company, DISC),
  ]);
  await app.signIn(company, 'salesManager');
  await app.tapButton('Storefront');
  await app.tapButton('Select all');
  await app.tapButton('Prices');
  await app.tapRow('Copy list prices in CNY');
  await expect(app.getText('Public prices updated')).toBeVisible();
  await app.tap(app.page.getByRole('checkbox', {name: 'Select BD-3120'}));
  await app.tapButton('Unpublish');
  await expect(app.getRow(DISC.name)).toContainText('Not published');
  await expect(app.getRow(PADS.name)).toContainText(/¥35\.00.*Published/);
});

for (const width of [320, 1280]) {
  test(`the site is accessible and fits ${width} wide`, async ({page, company}) => {
    const siteUrl = getEmulatorSiteUrl(await openStorefront(company, {email: 'sales@harbor.test'}));
    const padsId = await createProduct(company, PADS);
    const discId = await createProduct(company, DISC);
    await addProductPhoto(company, padsId, SAMPLE_PHOTO);
    await addProductPhoto(company, padsId, SAMPLE_PHOTO);
    await publishProducts(company, [padsId, discId]);
    await page.setViewportSize({width, height: 800});
    await page.goto(`${siteUrl}parts/${padsId}`);
    await page.getByRole('button', {name: 'Add to inquiry'}).click();
    await expect(page.getByText('In your inquiry: 20 pieces')).toBeVisible();

    for (const path of ['', 'zh/?q=unknown', `parts/${padsId}`, `zh/parts/${discId}`, 'inquiry']) {
      await page.goto(siteUrl + path);
      const {violations} = await new AxeBuilder({page}).analyze();
      expect(violations, path).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(width);
    }
  });
}
