import {deburr} from 'es-toolkit';
import Joi from 'joi';
import {createObjectSchema, emailSchema, shortTextSchema, type SchemaKeys} from '../core/schemas';
import type {StorefrontSettings} from './records';

export const MAX_RESERVED_SLUGS = 10;

const MAX_SLUG_LENGTH = 40;

/** "storefront" is the function's own path segment. */
export const slugSchema = Joi.string()
  .trim()
  .lowercase()
  .min(3)
  .max(MAX_SLUG_LENGTH)
  .pattern(/^[a-z0-9]+(-[a-z0-9]+)*$/)
  .invalid('storefront');

const introductionSchema = Joi.string().trim().max(1000).allow('');

export const settingsKeys: SchemaKeys<StorefrontSettings> = {
  isEnabled: Joi.boolean(),
  slug: slugSchema,
  introduction: createObjectSchema<StorefrontSettings['introduction']>({
    en: introductionSchema,
    zh: introductionSchema,
  }),
  email: emailSchema.allow(''),
  phone: shortTextSchema,
  whatsApp: Joi.string()
    .trim()
    .pattern(/^\+\d[\d ()-]{6,24}$/)
    .allow(''),
  address: Joi.string().trim().max(1000).allow(''),
};

/** Empty for a name without Latin letters or digits. */
export function suggestSlug(companyName: string): string {
  const words = deburr(companyName)
    .toLowerCase()
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? '';
}
