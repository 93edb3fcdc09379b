import type {ReactNode} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';
import type {SiteResponse} from './types';

/** Bounds how long a photo or sitemap entry outlives unpublishing. */
export const SHARED_CACHE_CONTROL = 'public, max-age=60';

// Pages show the visitor's basket.
const PAGE_CACHE_CONTROL = 'private, no-cache';

export function renderPage(page: ReactNode, status = 200): SiteResponse {
  return {
    status,
    headers: {'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': PAGE_CACHE_CONTROL},
    body: `<!doctype html>${renderToStaticMarkup(page)}`,
  };
}

export function renderXml(root: ReactNode): SiteResponse {
  return {
    status: 200,
    headers: {
      'Content-Type': 'application/xml; charset=utf-8',
      'Cache-Control': SHARED_CACHE_CONTROL,
    },
    body: `<?xml version="1.0" encoding="UTF-8"?>${renderToStaticMarkup(root)}`,
  };
}

export function createRedirect(href: string, status = 303): SiteResponse {
  return {status, headers: {Location: href, 'Cache-Control': PAGE_CACHE_CONTROL}, body: ''};
}
