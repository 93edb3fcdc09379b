import Big from 'big.js';
import {pick} from 'es-toolkit';
import {readTypedNumber, ZERO_AMOUNT, type Decimal} from '../core/decimal';
import {AppError} from '../core/errors';
import {createId} from '../core/ids';
import {LIMITS} from '../core/limits';
import {roundUpToCartons} from '../orders/packing';
import {calculateLineTotal} from '../orders/pricing';
import type {SalesLineInput} from '../orders/salesInput';
import type {CatalogProduct} from '../products/catalog';
import type {QuoteLineInput} from './operations';
import {convertFromBase, getListedPrice, type PricedProduct, type Pricing} from './priceList';
import type {NotOfferedLine} from './records';

export type QuotableProduct = PricedProduct &
  Pick<CatalogProduct, 'id' | 'minOrderQuantity' | 'carton'>;

export function assertLineCount(lineCount: number): void {
  if (lineCount > LIMITS.documentLines) {
    throw new AppError('quotes.tooManyLines', {limit: LIMITS.documentLines});
  }
}

export function createUnmatchedLine(
  buyerPartNumber = '',
  quantity: number | null = null,
): QuoteLineInput {
  return {
    id: createId(),
    productId: null,
    // The cut can split a surrogate pair, which the server would refuse.
    buyerPartNumber: buyerPartNumber.slice(0, LIMITS.nameLength).replace(/[\ud800-\udbff]$/, ''),
    quantity,
    unitPrice: ZERO_AMOUNT,
    discountPercent: '0',
  };
}

export function toLineInput(line: SalesLineInput | NotOfferedLine): QuoteLineInput {
  return 'productId' in line
    ? pick(line, ['id', 'productId', 'buyerPartNumber', 'quantity', 'unitPrice', 'discountPercent'])
    : {...createUnmatchedLine(line.buyerPartNumber, line.quantity), id: line.id};
}

/** Prices `line` as `product`. Without a quantity it gets the smallest order of whole cartons. */
export function assignProduct(
  line: QuoteLineInput,
  product: QuotableProduct,
  pricing: Pricing,
): QuoteLineInput {
  const quantity =
    line.quantity ??
    roundUpToCartons(product.minOrderQuantity ?? 1, product.carton.unitsPerCarton ?? 1);
  return {
    ...line,
    productId: product.id,
    quantity,
    unitPrice: getListedPrice(product, quantity, pricing),
  };
}

/** False once the user has typed a price of their own. */
export function hasListedPrice(
  line: QuoteLineInput,
  product: PricedProduct,
  pricing: Pricing,
): boolean {
  return Big(readTypedNumber(line.unitPrice)).eq(
    getListedPrice(product, line.quantity ?? 0, pricing),
  );
}

/**
 * A listed price is looked up again. A typed price is converted when the currency changes, and otherwise kept.
 * `product` is undefined while the phone's catalogue lacks it, and the price then counts as typed.
 */
export function repriceLine(
  line: QuoteLineInput,
  product: PricedProduct | undefined,
  previous: Pricing,
  next: Pricing,
): QuoteLineInput {
  if (product && hasListedPrice(line, product, previous)) {
    return {...line, unitPrice: getListedPrice(product, line.quantity ?? 0, next)};
  }
  if (previous.currency === next.currency || !previous.exchangeRate || !next.exchangeRate) {
    return line;
  }
  const basePrice = Big(readTypedNumber(line.unitPrice)).times(previous.exchangeRate);
  return {...line, unitPrice: convertFromBase(basePrice, next.exchangeRate)};
}

/** For a live total: empty and incomplete input counts as zero. */
export function calculateTypedTotal(line: QuoteLineInput): Decimal {
  return calculateLineTotal({
    quantity: readTypedNumber(line.quantity),
    unitPrice: readTypedNumber(line.unitPrice),
    discountPercent: readTypedNumber(line.discountPercent),
  });
}
