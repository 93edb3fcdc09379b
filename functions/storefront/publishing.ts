import {isEqual} from 'es-toolkit';
import {canSeeField} from '../../domain/access/hiddenFields';
import {getCompanyRate} from '../../domain/company/exchangeRates';
import type {Company} from '../../domain/company/records';
import type {Currency} from '../../domain/core/currencies';
import {isPositive, type Decimal} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import type {Product, PublicPrice} from '../../domain/products/records';
import {getListedPrice} from '../../domain/quotes/priceList';
import {takeIndexBatch} from '../../domain/storefront/search';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';

function toPublicPrice(currency: Currency, unitPrice: Decimal | null): PublicPrice | null {
  return unitPrice !== null && isPositive(unitPrice) ? {currency, unitPrice} : null;
}

/** The price that a quote would propose for the minimum order. */
function findListedPrice(
  product: Product,
  currency: Currency,
  company: Company,
): PublicPrice | null {
  const {baseCurrency} = company;
  const exchangeRate = getCompanyRate(company, currency);
  return toPublicPrice(
    currency,
    getListedPrice(product, product.minOrderQuantity ?? 1, {baseCurrency, currency, exchangeRate}),
  );
}

/** Changes only the product. The `syncListing` trigger writes its listing. */
function updatePublication(
  context: Context,
  product: Product,
  changes: Partial<Pick<Product, 'isPublished' | 'publicPrice'>>,
): Product {
  const {isPublished, publicPrice} = {...product, ...changes};
  const hasNewStatus = isPublished !== product.isPublished;
  const hasNewPrice = !isEqual(publicPrice, product.publicPrice);
  if (hasNewStatus) {
    addHistory(
      context,
      'products',
      product.id,
      isPublished ? 'storefront.published' : 'storefront.unpublished',
    );
  }
  if (hasNewPrice) {
    addHistory(context, 'products', product.id, 'storefront.priceChanged');
  }
  return hasNewStatus || hasNewPrice
    ? context.store.update('products', product.id, changes)
    : product;
}

export const saveListing: Handler<'storefront.saveListing'> = async (
  context,
  {id, isPublished, currency, unitPrice},
) => {
  const product = await context.store.get('products', id);
  return toSavedRecord(
    updatePublication(context, product, {
      isPublished,
      publicPrice: toPublicPrice(currency, unitPrice),
    }),
  );
};

export const setPublished: Handler<'storefront.setPublished'> = async (
  context,
  {productIds, isPublished},
) => {
  const products = takeIndexBatch(await context.store.getMany('products', productIds));
  for (const product of products) {
    updatePublication(context, product, {isPublished});
  }
  return {processedCount: products.length};
};

export const setPrices: Handler<'storefront.setPrices'> = async (
  context,
  {productIds, currency},
) => {
  // Copying a list price to the site would reveal it.
  if (currency && !canSeeField(context.role, 'listPrice')) {
    throw new AppError('core.forbidden');
  }
  for (const product of await context.store.getMany('products', productIds)) {
    updatePublication(context, product, {
      publicPrice:
        currency && (findListedPrice(product, currency, context.company) ?? product.publicPrice),
    });
  }
  return {processedCount: productIds.length};
};
