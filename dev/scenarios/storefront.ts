import {createId} from '../../domain/core/ids';
import type {ImageFile} from '../../domain/media/records';
import type {Inquiry} from '../../domain/storefront/inquiry';
import type {StorefrontSettings} from '../../domain/storefront/records';
import {handleSiteRequest} from '../../functions/storefront/site/router';
import type {SiteRequest, SiteResponse} from '../../functions/storefront/site/types';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import {DEFAULT_PORTS, getFunctionUrl} from '../emulators/address';

/** Switches the storefront on, and returns its slug. */
export async function openStorefront(
  company: SimulatedCompany,
  {slug = createId(), ...changes}: Partial<StorefrontSettings> = {},
): Promise<string> {
  const settings = await company.call('admin', 'storefront.getSettings', {});
  await company.call('admin', 'storefront.saveSettings', {
    ...settings,
    isEnabled: true,
    slug,
    ...changes,
  });
  return slug;
}

export async function publishProducts(
  company: SimulatedCompany,
  productIds: string[],
): Promise<void> {
  await company.call('admin', 'storefront.setPublished', {productIds, isPublished: true});
}

/** Returns the photo's media key. */
export async function addProductPhoto(
  company: SimulatedCompany,
  productId: string,
  file: ImageFile,
): Promise<string> {
  const {key} = await company.call('admin', 'media.put', file);
  await company.call('admin', 'media.attach', {
    collection: 'products',
    id: productId,
    key,
    tag: '',
  });
  return key;
}

/** Runs a signed-out visitor's request in this process. */
export function requestSite(
  company: SimulatedCompany,
  url: string,
  overrides: Partial<SiteRequest> = {},
): Promise<SiteResponse> {
  return handleSiteRequest(company.environment, {
    baseUrl: getFunctionUrl(DEFAULT_PORTS, 'storefront'),
    method: overrides.body ? 'POST' : 'GET',
    url,
    clientAddress: createId(),
    ...overrides,
  });
}

export function encodeForm(fields: Record<string, string> | string[][]): Buffer {
  return Buffer.from(new URLSearchParams(fields).toString());
}

export interface InquiryOptions extends Partial<Inquiry> {
  formId?: string;
  clientAddress?: string;
  /** Presses this product's Remove button instead of Send. */
  remove?: string;
}

export function sendInquiry(
  company: SimulatedCompany,
  slug: string,
  {lines = [], clientAddress = createId(), ...overrides}: InquiryOptions = {},
): Promise<SiteResponse> {
  const fields = {
    formId: createId(),
    companyName: 'Accra Auto Imports',
    contactName: 'Kwame Mensah',
    email: 'kwame@accra-auto.test',
    phone: '+233 30 555 0142',
    country: 'GH',
    message: 'Please quote CIF Tema, in neutral boxes.',
    pastedList: '',
    ...overrides,
  };
  const lineFields = lines.flatMap(({productId, quantity}) => [
    ['productId', productId],
    ['quantity', String(quantity)],
  ]);
  return requestSite(company, `/${slug}/inquiry`, {
    clientAddress,
    body: encodeForm([...Object.entries(fields), ...lineFields]),
  });
}
