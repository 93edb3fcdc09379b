import {omit} from 'es-toolkit';
import type Joi from 'joi';
import {isHiddenProperty} from '../access/hiddenFields';
import {
  hasAction,
  hasModule,
  type Action,
  type ModuleName,
  type Permissions,
} from '../access/permissions';
import {LIMITS} from '../core/limits';
import {countSchema, nameSchema, priceSchema} from '../core/schemas';
import {addressTextSchema, contactSchema, customerKeys} from '../customers/customerFields';
import {leadKeys} from '../leads/leadFields';
import {cartonKeys, productKeys} from '../products/productFields';
import {ROUTE_LIMITS} from '../routes/limits';
import {labelSchema, quantityPerUnitSchema} from '../routes/schemas';
import {supplierKeys} from '../suppliers/schemas';
import type {ImportEntity, ImportField, ImportValues} from './importValues';

export interface ImportEntityDefinition<Field extends PropertyKey = ImportField> {
  /** What a role needs to create these records. */
  module: ModuleName;
  action: Action;
  /** The most rows that one command saves. */
  batchSize: number;
  /** The first one names a row in the preview. */
  requiredFields: readonly [Field, ...Field[]];
}

type FieldSchemas<Entity extends ImportEntity> = Record<keyof ImportValues[Entity], Joi.Schema>;

const contactSchemas = {
  contactName: contactSchema.extract('name'),
  contactEmail: contactSchema.extract('email'),
  contactPhone: contactSchema.extract('phone'),
};

const DEFINITIONS: {
  [Entity in ImportEntity]: ImportEntityDefinition<keyof ImportValues[Entity]> & {
    schemas: FieldSchemas<Entity>;
  };
} = {
  products: {
    module: 'products',
    action: 'editProducts',
    batchSize: 1000,
    requiredFields: ['sku', 'name'],
    schemas: {...omit(productKeys, ['carton']), ...cartonKeys},
  },
  openingStock: {
    module: 'stock',
    action: 'countStock',
    batchSize: LIMITS.documentLines,
    requiredFields: ['sku', 'quantity'],
    schemas: {
      sku: productKeys.sku,
      quantity: countSchema,
      unitCost: priceSchema,
      warehouse: nameSchema,
    },
  },
  bomLines: {
    module: 'production',
    action: 'editRoutes',
    batchSize: ROUTE_LIMITS.bomLines,
    requiredFields: ['assemblySku', 'componentSku', 'quantityPerUnit'],
    schemas: {
      assemblySku: productKeys.sku,
      componentSku: productKeys.sku,
      quantityPerUnit: quantityPerUnitSchema,
      stepName: labelSchema,
    },
  },
  customers: {
    module: 'customers',
    action: 'sell',
    batchSize: 300,
    requiredFields: ['companyName'],
    schemas: {
      companyName: customerKeys.name,
      ...contactSchemas,
      address: addressTextSchema,
      ...omit(customerKeys, ['name', 'contacts', 'addresses']),
    },
  },
  suppliers: {
    module: 'suppliers',
    action: 'purchase',
    batchSize: 300,
    requiredFields: ['companyName'],
    schemas: {companyName: supplierKeys.name, ...omit(supplierKeys, ['name'])},
  },
  leads: {
    module: 'leads',
    action: 'sell',
    batchSize: 300,
    requiredFields: ['companyName'],
    schemas: {
      companyName: leadKeys.name,
      ...contactSchemas,
      ...omit(leadKeys, ['name', 'contact']),
    },
  },
};

export const IMPORT_ENTITIES = Object.keys(DEFINITIONS) as ImportEntity[];

export const IMPORT_MODES = ['add', 'update'] as const;

/** Only products have the update mode. */
export type ImportMode = (typeof IMPORT_MODES)[number];

export function getImportDefinition(entity: ImportEntity): ImportEntityDefinition {
  return DEFINITIONS[entity];
}

/** In the order in which screens and blank files list the fields. */
export function getFieldSchemas(entity: ImportEntity): Map<ImportField, Joi.Schema> {
  return new Map(Object.entries(DEFINITIONS[entity].schemas) as [ImportField, Joi.Schema][]);
}

export function getImportFields(entity: ImportEntity): ImportField[] {
  return [...getFieldSchemas(entity).keys()];
}

export function getVisibleImportFields(role: Permissions, entity: ImportEntity): ImportField[] {
  return getImportFields(entity).filter(field => !isHiddenProperty(role, field));
}

export function getRequiredFields(entity: ImportEntity, mode: ImportMode): readonly ImportField[] {
  return mode === 'update' ? ['sku'] : DEFINITIONS[entity].requiredFields;
}

export function canImport(role: Permissions, entity: ImportEntity): boolean {
  const {module, action} = DEFINITIONS[entity];
  return hasModule(role, 'importExport') && hasModule(role, module) && hasAction(role, action);
}
