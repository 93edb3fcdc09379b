import {omit, union} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {STOREFRONT_ID} from '../../domain/storefront/records';
import {MAX_RESERVED_SLUGS, suggestSlug} from '../../domain/storefront/settings';
import {loadCompanyProfile} from '../company/profile';
import type {Handler} from '../core/serverModule';
import {reserveSlug} from './slugs';

export const getSettings: Handler<'storefront.getSettings'> = async ({store, company}) => {
  const [storefront, {email, phone, address}] = await Promise.all([
    store.find('storefronts', STOREFRONT_ID),
    loadCompanyProfile(store),
  ]);
  if (storefront) {
    return omit(storefront, ['createdAt', 'updatedAt', 'reservedSlugs']);
  }
  return {
    id: STOREFRONT_ID,
    version: 0,
    isEnabled: false,
    slug: suggestSlug(company.name),
    introduction: {en: '', zh: ''},
    email,
    phone,
    whatsApp: '',
    address,
  };
};

export const saveSettings: Handler<'storefront.saveSettings'> = async (
  {store, environment, company},
  {id, version, ...settings},
) => {
  const storefront = await store.find('storefronts', id);
  const reservedSlugs = union(storefront?.reservedSlugs ?? [], [settings.slug]);
  if (reservedSlugs.length > MAX_RESERVED_SLUGS) {
    throw new AppError('storefront.tooManySlugs', {limit: MAX_RESERVED_SLUGS});
  }
  if (!(await reserveSlug(environment, settings.slug, company.id))) {
    throw new AppError('storefront.slugTaken', {slug: settings.slug});
  }
  store.updateKeepingVersion('company', company.id, {
    storefrontSlug: settings.isEnabled ? settings.slug : null,
  });
  const fields = {...settings, reservedSlugs};
  return toSavedRecord(
    storefront
      ? store.update('storefronts', id, fields)
      : store.create('storefronts', {id, ...fields}),
  );
};
