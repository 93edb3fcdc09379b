import {chunk, range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {openStorefront, requestSite} from '../../dev/scenarios/storefront';
import {buildSearchPrefixes} from '../../domain/storefront/search';
import {getSitemapPosition} from '../../functions/storefront/listings';
import {CATALOG_PAGE_SIZE} from '../../functions/storefront/site/catalogQuery';
import type {SiteResponse} from '../../functions/storefront/site/types';
import {createPublishedProduct, listShownProductIds} from './fixtures';

// The emulator scans every listing for each search, so 10,000 take minutes.
const LISTING_COUNT = Number(process.env.AXLEPORT_LISTING_COUNT ?? 600);
const PAGE_QUERIES = ['', '?after=P-0300', '?q=hilux', '?q=hilux&before=P-0300', 'zh/?q=04465-1'];

let company: SimulatedCompany;
let slug: string;

const getSku = (index: number) => `P-${String(index).padStart(4, '0')}`;
const getPage = (path: string) => requestSite(company, `/${slug}/${path}`);
const findPagerQuery = ({body}: SiteResponse, relation: string) =>
  new RegExp(`rel="${relation}" href="[^?]*([^"]*)"`)
    .exec(String(body))?.[1]
    .replaceAll('&amp;', '&');

// Copies one real listing, because creating each product through the pipeline is slow.
beforeAll(async () => {
  company = await SimulatedCompany.create();
  slug = await openStorefront(company);
  const template = await company.readRecord(
    'listings',
    await createPublishedProduct(company, {
      sku: 'TEMPLATE',
      name: 'Pad set',
      vehicleModels: ['Hilux'],
    }),
  );
  const {firestore} = company.environment;
  for (const indexes of chunk(range(LISTING_COUNT), 500)) {
    const batch = firestore.batch();
    for (const index of indexes) {
      const id = getSku(index);
      const listing = {...template, id, sku: id, oemNumbers: [`04465-${index}`]};
      batch.create(firestore.doc(`companies/${company.id}/listings/${id}`), {
        ...listing,
        searchPrefixes: buildSearchPrefixes(listing),
        sitemapPosition: getSitemapPosition(id),
      });
    }
    await batch.commit();
  }
}, 300_000);

test.each(PAGE_QUERIES)('the page "%s" takes at most 40 reads and 100 KB', async path => {
  const {readCount} = await company.measureUsage(async () => {
    const response = await getPage(path);
    expect(listShownProductIds(response)).toHaveLength(CATALOG_PAGE_SIZE);
    expect(Buffer.byteLength(response.body)).toBeLessThan(100_000);
  });
  expect(readCount).toBeLessThanOrEqual(40);
});

test('Next leads through every match once', async () => {
  const shownIds: string[] = [];
  for (let query: string | undefined = '?q=p01'; query;) {
    const response = await getPage(query);
    shownIds.push(...listShownProductIds(response));
    query = findPagerQuery(response, 'next');
  }
  expect(shownIds).toEqual(range(100, 200).map(getSku));
});

test('Previous leads back to the first page', async () => {
  const secondPage = await getPage('?q=p01&after=P-0123');
  const firstPage = await getPage(findPagerQuery(secondPage, 'prev') ?? '');
  expect(listShownProductIds(firstPage)).toEqual(range(100, 124).map(getSku));
  expect(findPagerQuery(firstPage, 'prev')).toBeUndefined();
});

test('the sitemap files together list every product once', async () => {
  const fileNames = String((await getPage('sitemap.xml')).body).match(/sitemap-\d+\.xml/g) ?? [];
  const files = await Promise.all(fileNames.map(getPage));
  const listedIds = files.flatMap(({body}) => String(body).match(/(?<=zh\/parts\/)P-\d+/g) ?? []);
  expect(listedIds.sort()).toEqual(range(LISTING_COUNT).map(getSku));
});
