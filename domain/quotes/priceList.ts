import Big from 'big.js';
import {maxBy} from 'es-toolkit';
import type {Currency} from '../core/currencies';
import {
  roundAmount,
  roundPrice,
  ZERO_AMOUNT,
  type Decimal,
  type DecimalSource,
} from '../core/decimal';
import type {CatalogProduct} from '../products/catalog';

export type PricedProduct = Pick<CatalogProduct, 'listPrice' | 'listPriceBreaks'>;

export interface Pricing {
  baseCurrency: Currency;
  currency: Currency;
  /** Null until the user has typed one. */
  exchangeRate: Decimal | null;
}

/** Buyers expect whole cents, except on parts so cheap that a cent is over 1% of the price. */
export function convertFromBase(basePrice: DecimalSource, exchangeRate: Decimal): Decimal {
  const price = Big(basePrice).div(exchangeRate);
  return price.gte(1) && !Big(exchangeRate).eq(1) ? roundAmount(price) : roundPrice(price);
}

function findBreakPrice(
  {listPriceBreaks = []}: PricedProduct,
  quantity: number,
  currency: Currency,
): Decimal | undefined {
  const reachedBreaks = listPriceBreaks.filter(
    priceBreak => priceBreak.currency === currency && priceBreak.minQuantity <= quantity,
  );
  return maxBy(reachedBreaks, priceBreak => priceBreak.minQuantity)?.unitPrice;
}

/** Prefers a break in the document's currency to a converted base price. Returns zero when there is no price. */
export function getListedPrice(
  product: PricedProduct,
  quantity: number,
  {baseCurrency, currency, exchangeRate}: Pricing,
): Decimal {
  const basePrice = findBreakPrice(product, quantity, baseCurrency) ?? product.listPrice;
  return (
    findBreakPrice(product, quantity, currency) ??
    (basePrice && exchangeRate ? convertFromBase(basePrice, exchangeRate) : ZERO_AMOUNT)
  );
}
