import {isEqual, isUndefined, omitBy} from 'es-toolkit';
import type {Decimal} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {createId} from '../../domain/core/ids';
import {
  DEFAULT_PRODUCT_FIELDS,
  PRODUCT_LIMITS,
  type ProductFields,
} from '../../domain/products/productFields';
import {assertConsistentProduct, isUnitEditable} from '../../domain/products/productRules';
import {toProductSnapshot, type Product} from '../../domain/products/records';
import {buildEmptyStock} from '../../domain/stock/emptyStock';
import {isUnitCostEditable} from '../../domain/stock/valuation';
import type {CompanyContext} from '../core/context';
import type {UnitOfWork} from '../core/UnitOfWork';
import {revalueStock} from '../stock/ledger';
import {loadProductWithStock} from './loadProductWithStock';
import {changeSku, reserveSku} from './skuIndex';

const PRODUCT_COUNTER_ID = 'products';

export type NewProductFields = Pick<ProductFields, 'sku' | 'name'> &
  Partial<ProductFields> & {id?: string};

export async function loadProductCount(store: UnitOfWork): Promise<number> {
  return (await store.find('counters', PRODUCT_COUNTER_ID))?.lastValue ?? 0;
}

async function incrementProductCount(store: UnitOfWork): Promise<void> {
  await loadProductCount(store);
  // Concurrent calls resume from the same read, so take the counter's current state synchronously.
  const productCount = store.peek('counters', PRODUCT_COUNTER_ID)?.lastValue ?? 0;
  if (productCount >= PRODUCT_LIMITS.products) {
    throw new AppError('products.tooMany', {limit: PRODUCT_LIMITS.products});
  }
  store.create('counters', {id: PRODUCT_COUNTER_ID, lastValue: productCount + 1});
}

/** Creates a product with its Stock record. Calls started in the same tick share one read round. */
export async function createProduct(
  {store}: CompanyContext,
  {id = createId(), ...givenFields}: NewProductFields,
): Promise<Product> {
  const {unitCost, ...fields} = {...DEFAULT_PRODUCT_FIELDS, ...omitBy(givenFields, isUndefined)};
  assertConsistentProduct(fields);
  await Promise.all([reserveSku(store, fields.sku, id), incrementProductCount(store)]);
  const product = store.create('products', {
    id,
    hasRoute: false,
    isArchived: false,
    isPublished: false,
    publicPrice: null,
    photos: [],
    ...fields,
  });
  store.create('stock', {id, ...buildEmptyStock(toProductSnapshot(product), unitCost)});
  return product;
}

/** Sets a typed unit cost. A first cost also values the stock on hand. Refuses to overwrite a moving average. */
async function setUnitCost(
  context: CompanyContext,
  productId: string,
  unitCost: Decimal | null,
): Promise<void> {
  const stock = await context.store.get('stock', productId);
  if (unitCost === stock.unitCost) {
    return;
  }
  if (!isUnitCostEditable(stock)) {
    throw new AppError('products.costIsAverage', {sku: stock.sku});
  }
  // Valued movements can still be reversed, which needs a known cost.
  if (unitCost === null && stock.movementCount > 0) {
    throw new AppError('products.costRequired', {sku: stock.sku});
  }
  await revalueStock(context, {
    source: {collection: 'products', id: productId, number: stock.sku, kind: 'revaluation'},
    productId,
    unitCost,
  });
}

/** Applies the defined properties of `changes`, and keeps the SKU index and the Stock record in step. */
export async function updateProduct(
  context: CompanyContext,
  productId: string,
  {unitCost, ...changes}: Partial<ProductFields & Pick<Product, 'hasRoute'>>,
): Promise<Product> {
  const {store} = context;
  const [previous, stock] = await loadProductWithStock(store, productId);
  const product = store.update('products', productId, omitBy(changes, isUndefined));
  assertConsistentProduct(product);
  if (product.unit !== previous.unit && !isUnitEditable(stock)) {
    throw new AppError('products.unitInUse', {sku: previous.sku});
  }
  await changeSku(store, previous, product.sku);
  if (!isEqual(toProductSnapshot(product), toProductSnapshot(previous))) {
    store.update('stock', productId, toProductSnapshot(product));
  }
  if (unitCost !== undefined) {
    await setUnitCost(context, productId, unitCost);
  }
  return product;
}
