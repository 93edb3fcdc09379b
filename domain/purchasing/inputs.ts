import type {Decimal} from '../core/decimal';
import {idKeys, versionedKeys, type IdInput, type VersionedInput} from '../core/inputs';
import {LIMITS} from '../core/limits';
import {createProductQuantitiesSchema, type ProductQuantity} from '../core/productLines';
import {
  countSchema,
  createArraySchema,
  createObjectSchema,
  currencySchema,
  dateSchema,
  exchangeRateSchema,
  idSchema,
  noteSchema,
  percentSchema,
  priceSchema,
  quantitySchema,
} from '../core/schemas';
import type {PurchaseOrder, PurchasePlan} from './records';

const MAX_PLANS_PER_ORDER = 50;

export const planIdsSchema = createArraySchema(idSchema, MAX_PLANS_PER_ORDER).unique();

export interface SavePurchasePlanInput
  extends VersionedInput, Pick<PurchasePlan, 'warehouseId' | 'dueDate' | 'note'> {
  lines: ProductQuantity[];
}

export const savePurchasePlanSchema = createObjectSchema<SavePurchasePlanInput>({
  ...versionedKeys,
  warehouseId: idSchema,
  dueDate: dateSchema.allow(null),
  note: noteSchema,
  lines: createProductQuantitiesSchema(quantitySchema).min(1),
});

export interface PurchaseLineInput extends ProductQuantity {
  purchasePrice: Decimal;
}

export interface SavePurchaseOrderInput
  extends
    VersionedInput,
    Pick<
      PurchaseOrder,
      | 'supplierId'
      | 'currency'
      | 'exchangeRate'
      | 'expectedDate'
      | 'warehouseId'
      | 'depositPercent'
      | 'note'
      | 'planIds'
    > {
  lines: PurchaseLineInput[];
}

export const savePurchaseOrderSchema = createObjectSchema<SavePurchaseOrderInput>({
  ...versionedKeys,
  supplierId: idSchema,
  currency: currencySchema,
  exchangeRate: exchangeRateSchema,
  expectedDate: dateSchema,
  warehouseId: idSchema,
  depositPercent: percentSchema,
  note: noteSchema,
  planIds: planIdsSchema,
  lines: createArraySchema(
    createObjectSchema<PurchaseLineInput>({
      productId: idSchema,
      quantity: quantitySchema,
      purchasePrice: priceSchema,
    }),
    LIMITS.documentLines,
  )
    .min(1)
    .unique('productId'),
});

/** `id` is the purchase order. A delivery only adds, so it carries no version. */
export interface ReceiveInput extends IdInput {
  lines: ProductQuantity[];
}

export const receiveSchema = createObjectSchema<ReceiveInput>({
  ...idKeys,
  lines: createProductQuantitiesSchema(countSchema),
});
