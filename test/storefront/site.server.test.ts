import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {addMemberWithRole} from '../../dev/scenarios/company';
import {createProduct, editProduct} from '../../dev/scenarios/products';
import {addProductPhoto, openStorefront, requestSite} from '../../dev/scenarios/storefront';
import {createId} from '../../domain/core/ids';
import {MAX_RESERVED_SLUGS} from '../../domain/storefront/settings';
import type {SiteRequest} from '../../functions/storefront/site/types';
import {expectRefusal} from '../support/expectRefusal';
import {SAMPLE_PHOTO} from '../support/samplePhoto';
import {createPublishedProduct, listShownProductIds} from './fixtures';

const PRODUCTION_URL = 'https://asia-east2-acme.cloudfunctions.net/storefront';
const MARKUP = '</script><img src=x>"';

let company: SimulatedCompany;
let slug: string;

const getPage = (path: string, overrides?: Partial<SiteRequest>) =>
  requestSite(company, `/${slug}/${path}`, overrides);
const getHtml = async (path: string, overrides?: Partial<SiteRequest>) =>
  String((await getPage(path, overrides)).body);
const searchProducts = async (text: string) =>
  listShownProductIds(await getPage(`?q=${encodeURIComponent(text)}`));

async function readStructuredData(productId: string) {
  const html = await getHtml(`parts/${productId}`);
  return JSON.parse(/ld\+json">(.*?)<\/script>/.exec(html)?.[1] ?? '');
}

beforeAll(async () => {
  company = await SimulatedCompany.create();
  slug = await openStorefront(company, {
    introduction: {en: `Since 1998 ${MARKUP}`, zh: '始于 1998 年'},
  });
});

describe('settings', () => {
  test('a storefront starts off', async () => {
    const other = await SimulatedCompany.create();
    expect(await other.call('admin', 'storefront.getSettings', {})).toMatchObject({
      isEnabled: false,
    });
  });

  test('a storefront that is off looks like one that does not exist', async () => {
    const other = await SimulatedCompany.create();
    const response = await requestSite(
      other,
      `/${await openStorefront(other, {isEnabled: false})}/`,
    );
    expect(response.status).toBe(404);
    expect(response).toEqual(await requestSite(other, `/${createId()}/`));
  });

  test("another company's slug is refused", async () => {
    await expectRefusal(
      openStorefront(await SimulatedCompany.create(), {slug}),
      'storefront.slugTaken',
    );
  });

  test('an earlier slug redirects to the same page', async () => {
    const other = await SimulatedCompany.create();
    const earlierSlug = await openStorefront(other);
    const currentSlug = await openStorefront(other);
    const {headers} = await requestSite(other, `/${earlierSlug}/zh/?q=pad`, {
      baseUrl: PRODUCTION_URL,
    });
    expect(headers.Location).toBe(`/storefront/${currentSlug}/zh/?q=pad`);
  });

  test('a company reserves a limited number of slugs', async () => {
    const other = await SimulatedCompany.create();
    for (let count = 0; count < MAX_RESERVED_SLUGS; count++) {
      await openStorefront(other);
    }
    await expectRefusal(openStorefront(other), 'storefront.tooManySlugs');
  });
});

describe('publishing', () => {
  test('only published products are found', async () => {
    await createProduct(company, {oemNumbers: ['5Q0 615 301 G']});
    const id = await createPublishedProduct(company, {oemNumbers: ['5Q0 615 301 F']});
    expect(await searchProducts('5q0-615.301')).toEqual([id]);
  });

  test('unpublishing removes the page, its photo and its sitemap entry', async () => {
    const id = await createPublishedProduct(company);
    const key = await addProductPhoto(company, id, SAMPLE_PHOTO);
    await company.call('admin', 'storefront.setPublished', {productIds: [id], isPublished: false});
    expect((await getPage(`parts/${id}`)).status).toBe(404);
    expect((await getPage(`photos/${id}/${key}`, {ifNoneMatch: `"${key}"`})).status).toBe(404);
    expect(await getHtml('sitemap-1.xml')).not.toContain(id);
  });

  test('archiving a product removes its page', async () => {
    const id = await createPublishedProduct(company);
    await company.call('admin', 'products.setArchived', {
      ...(await company.readVersion('products', id)),
      isArchived: true,
    });
    expect((await getPage(`parts/${id}`)).status).toBe(404);
  });

  test('search follows an edited OEM number', async () => {
    const id = await createPublishedProduct(company, {oemNumbers: ['11111-OLD']});
    await editProduct(company, id, {oemNumbers: ['22222-NEW']});
    expect([await searchProducts('11111'), await searchProducts('22222')]).toEqual([[], [id]]);
  });

  test('editing a private field costs a published product no extra reads or writes', async () => {
    const measureEdit = (id: string) =>
      company.measureUsage(() => editProduct(company, id, {listPrice: '9.00'}));
    const expected = await measureEdit(await createProduct(company));
    expect(await measureEdit(await createPublishedProduct(company))).toEqual(expected);
  });

  test('a copied price is the listed price of the minimum order', async () => {
    const id = await createPublishedProduct(company, {
      minOrderQuantity: 100,
      listPriceBreaks: [
        {currency: 'USD', minQuantity: 50, unitPrice: '4.80'},
        {currency: 'USD', minQuantity: 1000, unitPrice: '4.10'},
      ],
    });
    await company.call('admin', 'storefront.setPrices', {productIds: [id], currency: 'USD'});
    expect((await readStructuredData(id)).offers).toMatchObject({
      price: '4.80',
      priceCurrency: 'USD',
    });
  });

  test('a product without a price to copy keeps its public price', async () => {
    const id = await createProduct(company, {listPrice: null});
    const publicPrice = {currency: 'USD', unitPrice: '3.20'} as const;
    await company.call('admin', 'storefront.saveListing', {
      id,
      version: 1,
      isPublished: true,
      ...publicPrice,
    });
    await company.call('admin', 'storefront.setPrices', {productIds: [id], currency: 'CNY'});
    expect((await company.readRecord('products', id)).publicPrice).toEqual(publicPrice);
  });

  test('a role that cannot see list prices cannot copy them', async () => {
    const member = await addMemberWithRole(company, 'salesManager', {hiddenFields: ['listPrice']});
    const productIds = [await createProduct(company)];
    await expectRefusal(
      company.call(member, 'storefront.setPrices', {productIds, currency: 'CNY'}),
      'core.forbidden',
    );
  });
});

describe('pages', () => {
  test('hold no cost, stock figure or internal price', async () => {
    const id = await createPublishedProduct(company, {
      sku: 'SECRET-1',
      unitCost: '731.17',
      listPrice: '947.39',
      listPriceBreaks: [{currency: 'USD', minQuantity: 1, unitPrice: '133.71'}],
      onHand: 86_531,
    });
    for (const path of ['', '?q=secret', `parts/${id}`, 'inquiry']) {
      const html = await getHtml(path, {cookie: `basket=${id}:10`});
      expect(html).toContain('SECRET-1');
      expect(html).not.toMatch(/731\.17|947\.39|133\.71|86,?531/);
    }
  });

  test("keep the seller's and the buyer's text as text", async () => {
    const id = await createPublishedProduct(company, {
      sku: MARKUP,
      name: MARKUP,
      oemNumbers: [MARKUP],
      vehicleModels: [MARKUP],
    });
    const encodedMarkup = encodeURIComponent(MARKUP);
    for (const path of [
      '',
      `?q=${encodedMarkup}`,
      `parts/${id}`,
      `inquiry?part=${encodedMarkup}`,
    ]) {
      const html = await getHtml(path);
      expect(html).toContain('&lt;img src=x&gt;');
      expect(html).not.toContain('<img src=x>');
    }
    expect(await readStructuredData(id)).toMatchObject({'@type': 'Product', name: MARKUP});
  });

  test('offer each word of a search that finds nothing', async () => {
    expect(await getHtml('?q=corolla+wiper')).toMatch(
      /href="[^"]*\?q=corolla".*href="[^"]*\?q=wiper"/,
    );
  });

  test('are in Chinese under zh/', async () => {
    expect(await getHtml('zh/')).toMatch(
      /<html lang="zh-CN">.*<title>产品目录 \| Harbor Brake Works<.*始于 1998 年/s,
    );
  });

  test("link below the base URL's path", async () => {
    const id = await createPublishedProduct(company);
    await addProductPhoto(company, id, SAMPLE_PHOTO);
    const html = await getHtml(`parts/${id}`, {baseUrl: PRODUCTION_URL});
    const prefixes = [...html.matchAll(/(?:href|src|action)="(\/[^/]*\/[^/]*\/)/g)].map(
      match => match[1],
    );
    expect(new Set(prefixes)).toEqual(new Set([`/storefront/${slug}/`]));
  });

  test("are also served when the request keeps the function's name", async () => {
    expect((await requestSite(company, `/storefront/${slug}/`)).status).toBe(200);
  });

  test.each(['unknown', 'parts/__id__', 'parts/%', 'sitemap-2.xml', 'logo', 'basket'])(
    'answer 404 for %s',
    async path => {
      expect((await getPage(path)).status).toBe(404);
    },
  );

  test('are in the sitemap in both languages', async () => {
    const id = await createPublishedProduct(company);
    const overrides = {baseUrl: PRODUCTION_URL};
    expect(await getHtml('sitemap.xml', overrides)).toContain(
      `<loc>${PRODUCTION_URL}/${slug}/sitemap-1.xml</loc>`,
    );
    const sitemap = await getHtml('sitemap-1.xml', overrides);
    expect(sitemap).toContain(`<loc>${PRODUCTION_URL}/${slug}/parts/${id}</loc>`);
    expect(sitemap).toContain(`<loc>${PRODUCTION_URL}/${slug}/zh/parts/${id}</loc>`);
  });
});

describe('photos', () => {
  test('a published photo is served and cached for a minute', async () => {
    const id = await createPublishedProduct(company);
    const key = await addProductPhoto(company, id, SAMPLE_PHOTO);
    expect(await getPage(`photos/${id}/${key}`)).toMatchObject({
      headers: {'Content-Type': 'image/png', 'Cache-Control': 'public, max-age=60'},
      body: Buffer.from(SAMPLE_PHOTO.base64, 'base64'),
    });
  });

  test("a private photo is not served through another product's path", async () => {
    const privateKey = await addProductPhoto(company, await createProduct(company), SAMPLE_PHOTO);
    const id = await createPublishedProduct(company);
    expect((await getPage(`photos/${id}/${privateKey}`)).status).toBe(404);
  });
});
