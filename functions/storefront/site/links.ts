import type {Language} from '../../../domain/core/languages';
import {getSiteUrl} from '../../../domain/storefront/urls';
import type {Site} from './types';

const LANGUAGE_PREFIXES: Record<Language, string> = {en: '', zh: 'zh/'};

/** The absolute URL of a file that has no language, such as a photo or a sitemap. */
export function getFileUrl({baseUrl, settings}: Site, filePath: string): string {
  return getSiteUrl(baseUrl, settings.slug) + filePath;
}

export function getPageUrl(site: Site, pagePath: string, language = site.language): string {
  return getFileUrl(site, LANGUAGE_PREFIXES[language] + pagePath);
}

/** Drops the origin, so that visitors and their cookie stay on the host by which they came. */
function toHref(url: string): string {
  const {pathname, search, hash} = new URL(url);
  return pathname + search + hash;
}

export function getFileHref(site: Site, filePath: string): string {
  return toHref(getFileUrl(site, filePath));
}

export function getPageHref(site: Site, pagePath: string, language = site.language): string {
  return toHref(getPageUrl(site, pagePath, language));
}

export function getPhotoPath(productId: string, photoKey: string): string {
  return `photos/${productId}/${photoKey}`;
}

export function getCatalogPath(
  searchText: string,
  bound?: {after: string} | {before: string},
): string {
  const query = new URLSearchParams({...(searchText && {q: searchText}), ...bound}).toString();
  return query && `?${query}`;
}
