import {compact} from 'es-toolkit';
import {idSchema, quantitySchema} from '../../../domain/core/schemas';
import {MAX_BASKET_LINES, type Basket} from '../../../domain/storefront/basket';
import {getFileUrl} from './links';
import type {Site, SiteResponse} from './types';

const BASKET_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

export function isRecordId(text: string): boolean {
  return !idSchema.validate(text).error;
}

/** Reads "basket=id:quantity|id:quantity", and skips malformed lines. */
export function readBasketCookie(cookieHeader = ''): Basket {
  const value = /(?:^|;\s*)basket=([^;]*)/.exec(cookieHeader)?.[1] ?? '';
  const lines = value.split('|', MAX_BASKET_LINES).flatMap((line): [string, number][] => {
    const [productId = '', quantityText = ''] = line.split(':');
    const {error, value: quantity} = quantitySchema.validate(quantityText);
    return isRecordId(productId) && !error ? [[productId, quantity]] : [];
  });
  return new Map(lines);
}

/** The cookie's path confines it to one company's site. */
export function addBasketCookie(response: SiteResponse, site: Site, basket: Basket): SiteResponse {
  const {pathname, protocol} = new URL(getFileUrl(site, ''));
  const cookie = compact([
    `basket=${[...basket].map(line => line.join(':')).join('|')}`,
    `Path=${pathname}`,
    `Max-Age=${basket.size > 0 ? BASKET_LIFETIME_SECONDS : 0}`,
    'HttpOnly',
    'SameSite=Lax',
    protocol === 'https:' && 'Secure',
  ]).join('; ');
  return {...response, headers: {...response.headers, 'Set-Cookie': cookie}};
}
