import * as logger from 'firebase-functions/logger';
import {AppError, hasErrorCode} from '../../../domain/core/errors';
import type {Language} from '../../../domain/core/languages';
import {STOREFRONT_ID} from '../../../domain/storefront/records';
import {slugSchema} from '../../../domain/storefront/settings';
import {loadCompanyProfile} from '../../company/profile';
import type {ServerEnvironment} from '../../core/environment';
import {createReadOnlyStore} from '../../core/readOnlyStore';
import {findCompanyIdBySlug} from '../slugs';
import {isRecordId, readBasketCookie} from './basketCookie';
import {showCatalog, showProduct, updateBasket} from './catalogRoutes';
import {sendLogo, sendPhoto} from './imageRoutes';
import {postInquiry, showInquiry, showInquirySent} from './inquiryRoutes';
import {getPageHref} from './links';
import {ErrorPage, NotFoundPage} from './pages/messagePages';
import {createRedirect, renderPage} from './responses';
import {sendSitemap, sendSitemapIndex} from './sitemapRoutes';
import {SITE_TEXTS} from './texts';
import type {RouteContext, RouteHandler, SiteRequest, SiteResponse} from './types';

/** Holds the longest valid inquiry in Chinese, at 9 bytes per URL-encoded character. */
export const MAX_BODY_BYTES = 500_000;

// A request to the function's Cloud Run URL keeps the "/storefront" prefix of the site's links.
const PATH_PATTERN = /^(?:\/storefront(?=\/))?\/([^/]*)(\/zh(?=\/|$))?(?:\/(.*))?$/;

const ROUTES: [method: 'GET' | 'POST', pattern: RegExp, handler: RouteHandler][] = [
  ['GET', /^$/, showCatalog],
  ['GET', /^parts\/([^/]+)$/, showProduct],
  ['POST', /^basket$/, updateBasket],
  ['GET', /^inquiry$/, showInquiry],
  ['POST', /^inquiry$/, postInquiry],
  ['GET', /^inquiry\/sent$/, showInquirySent],
  ['GET', /^photos\/([^/]+)\/([^/]+)$/, sendPhoto],
  ['GET', /^logo$/, sendLogo],
  ['GET', /^sitemap\.xml$/, sendSitemapIndex],
  ['GET', /^sitemap-([1-9]\d*)\.xml$/, sendSitemap],
];

interface Location {
  slug: string;
  language: Language;
  /** Undefined when the home page was requested without its trailing slash. */
  routePath: string | undefined;
  query: string;
}

function parseLocation({url, baseUrl}: SiteRequest): Location {
  const {pathname, search} = new URL(new URL(baseUrl).origin + url);
  const [, slug = '', chinesePrefix, routePath] = PATH_PATTERN.exec(pathname) ?? [];
  return {slug, language: chinesePrefix ? 'zh' : 'en', routePath, query: search};
}

/** Returns null unless the location names a storefront that is switched on. */
async function loadRouteContext(
  environment: ServerEnvironment,
  request: SiteRequest,
  {slug, language, routePath = '', query}: Location,
): Promise<RouteContext | null> {
  const {error, value: normalizedSlug} = slugSchema.validate(slug);
  const companyId = error ? undefined : await findCompanyIdBySlug(environment, normalizedSlug);
  if (!companyId) {
    return null;
  }
  const store = createReadOnlyStore(environment, companyId);
  const [company, settings, profile] = await Promise.all([
    store.get('company', companyId),
    store.find('storefronts', STOREFRONT_ID),
    loadCompanyProfile(store),
  ]);
  if (!settings?.isEnabled) {
    return null;
  }
  const site = {
    baseUrl: request.baseUrl,
    companyName: company.name,
    logoKey: profile.photos[0]?.key,
    settings,
    language,
    texts: SITE_TEXTS[language],
    basket: readBasketCookie(request.cookie),
    pagePath: routePath + query,
  };
  const parameters = new URLSearchParams(
    request.method === 'POST' ? request.body?.toString() : query,
  );
  return {environment, companyId, store, site, request, parameters};
}

async function runRoute(context: RouteContext, routePath: string): Promise<SiteResponse> {
  const requestMethod = context.request.method === 'HEAD' ? 'GET' : context.request.method;
  for (const [method, pattern, handler] of ROUTES) {
    const captures = pattern.exec(routePath)?.slice(1);
    if (method === requestMethod && captures?.every(isRecordId)) {
      return handler(context, ...captures);
    }
  }
  throw new AppError('core.notFound');
}

async function serveLocation(
  environment: ServerEnvironment,
  request: SiteRequest,
  location: Location,
): Promise<SiteResponse> {
  const context = await loadRouteContext(environment, request, location);
  if (!context) {
    return renderPage(<ErrorPage language={location.language} kind="closed" />, 404);
  }
  const {site} = context;
  if (location.slug !== site.settings.slug || location.routePath === undefined) {
    // 308 keeps the method and body of a form that was opened under an earlier slug.
    return createRedirect(getPageHref(site, site.pagePath), 308);
  }
  return runRoute(context, location.routePath).catch((error: unknown) => {
    if (!hasErrorCode(error, 'core.notFound')) {
      throw error;
    }
    return renderPage(<NotFoundPage site={site} />, 404);
  });
}

/** Serves every company's public site. */
export async function handleSiteRequest(
  environment: ServerEnvironment,
  request: SiteRequest,
): Promise<SiteResponse> {
  const location = parseLocation(request);
  if (request.body && request.body.length > MAX_BODY_BYTES) {
    return renderPage(<ErrorPage language={location.language} kind="tooLarge" />, 413);
  }
  try {
    return await serveLocation(environment, request, location);
  } catch (error) {
    logger.error('Unhandled error in the storefront function', error);
    return renderPage(<ErrorPage language={location.language} kind="failed" />, 500);
  }
}
