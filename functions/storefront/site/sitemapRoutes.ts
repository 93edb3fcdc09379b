import {range} from 'es-toolkit';
import {createElement} from 'react';
import {AppError} from '../../../domain/core/errors';
import {LANGUAGES} from '../../../domain/core/languages';
import {getProductPath} from '../../../domain/storefront/urls';
import type {UnitOfWork} from '../../core/UnitOfWork';
import {getFileUrl, getPageUrl} from './links';
import {renderXml} from './responses';
import type {RouteHandler, SiteResponse} from './types';

const AVERAGE_LISTINGS_PER_SITEMAP = 500;

async function countSitemaps(store: UnitOfWork): Promise<number> {
  const {count} = await store.aggregate('listings', {});
  return Math.max(1, Math.ceil(count / AVERAGE_LISTINGS_PER_SITEMAP));
}

function renderUrlList(rootTag: string, entryTag: string, urls: string[]): SiteResponse {
  return renderXml(
    createElement(
      rootTag,
      {xmlns: 'http://www.sitemaps.org/schemas/sitemap/0.9'},
      urls.map(url => createElement(entryTag, {key: url}, createElement('loc', null, url))),
    ),
  );
}

export const sendSitemapIndex: RouteHandler = async ({store, site}) => {
  const urls = range(await countSitemaps(store)).map(index =>
    getFileUrl(site, `sitemap-${index + 1}.xml`),
  );
  return renderUrlList('sitemapindex', 'sitemap', urls);
};

export const sendSitemap: RouteHandler = async ({store, site}, sitemapNumber) => {
  const index = Number(sitemapNumber) - 1;
  const sitemapCount = await countSitemaps(store);
  if (index >= sitemapCount) {
    throw new AppError('core.notFound');
  }
  const listings = await store.query('listings', {
    filters: [
      ['sitemapPosition', '>=', index / sitemapCount],
      ['sitemapPosition', '<', (index + 1) / sitemapCount],
    ],
    limit: 2 * AVERAGE_LISTINGS_PER_SITEMAP,
  });
  const productPaths = listings.map(listing => getProductPath(listing.id));
  const pagePaths = index === 0 ? ['', ...productPaths] : productPaths;
  const urls = pagePaths.flatMap(pagePath =>
    LANGUAGES.map(language => getPageUrl(site, pagePath, language)),
  );
  return renderUrlList('urlset', 'url', urls);
};
