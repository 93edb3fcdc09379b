import type {Decimal} from '../core/decimal';
import type {CustomerFields} from '../customers/customerFields';
import type {LeadFields} from '../leads/leadFields';
import type {ProductFields} from '../products/productFields';
import type {Carton} from '../products/records';
import type {SupplierFields} from '../suppliers/records';

export interface ContactValues {
  contactName?: string;
  contactEmail?: string;
  contactPhone?: string;
}

type PartyValues<Fields> = {companyName: string} & Partial<Omit<Fields, 'name'>>;

/** One row of each entity. An unmapped column or an empty cell leaves its property out. */
export interface ImportValues {
  products: {sku: string} & Partial<Omit<ProductFields, 'carton'> & Carton>;
  openingStock: {sku: string; quantity: number; unitCost?: Decimal; warehouse?: string};
  bomLines: {
    assemblySku: string;
    componentSku: string;
    quantityPerUnit: Decimal;
    stepName?: string;
  };
  customers: PartyValues<Omit<CustomerFields, 'contacts' | 'addresses'>> &
    ContactValues & {address?: string};
  suppliers: PartyValues<SupplierFields>;
  leads: PartyValues<Omit<LeadFields, 'contact'>> & ContactValues;
}

export type ImportEntity = keyof ImportValues;

export type ImportField = {[Entity in ImportEntity]: keyof ImportValues[Entity]}[ImportEntity];

/** A row of any entity. */
export type RowValues = Partial<Record<ImportField, unknown>>;

export const MONEY_FIELDS: readonly ImportField[] = ['listPrice', 'unitCost', 'acquisitionSpend'];

export const NUMBER_FIELDS: readonly ImportField[] = [
  ...MONEY_FIELDS,
  'quantity',
  'quantityPerUnit',
  'minOrderQuantity',
  'unitsPerCarton',
  'lengthCm',
  'widthCm',
  'heightCm',
  'netKg',
  'grossKg',
];
