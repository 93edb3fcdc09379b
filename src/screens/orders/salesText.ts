import {isPositive, readTypedNumber} from '../../../domain/core/decimal';
import type {SalesTerms} from '../../../domain/orders/salesInput';
import type {QuoteLineInput} from '../../../domain/quotes/operations';
import type {PillProps} from '../../components/base/Pill';
import {formatList, formatNumber, formatPrice} from '../../locales/format';
import {translate} from '../../locales/i18n';

const MAX_LISTED_SKUS = 5;

/** "1,200 × 5.00 less 10%" */
export function describePricing(
  line: Pick<QuoteLineInput, 'quantity' | 'unitPrice' | 'discountPercent'>,
): string {
  const text = `${formatNumber(readTypedNumber(line.quantity))} × ${formatPrice(readTypedNumber(line.unitPrice))}`;
  const discount = readTypedNumber(line.discountPercent);
  return isPositive(discount) ? translate('orders.lessDiscount', {text, discount}) : text;
}

/** "FOB Ningbo" */
export function describeIncoterm({
  incoterm,
  incotermPlace,
}: Pick<SalesTerms, 'incoterm' | 'incotermPlace'>): string {
  return `${incoterm} ${incotermPlace}`.trim();
}

export function describeSkus(skus: readonly string[]): string {
  const text = formatList(skus.slice(0, MAX_LISTED_SKUS));
  return skus.length > MAX_LISTED_SKUS
    ? translate('orders.andMore', {text, count: skus.length - MAX_LISTED_SKUS})
    : text;
}

export function getShortPill(shortQuantity: number): PillProps {
  return {label: translate('orders.short', {quantity: shortQuantity}), tone: 'warning'};
}

export function getStockPill(quantity: number, available: number): PillProps {
  return quantity > available
    ? getShortPill(quantity - available)
    : {label: translate('orders.inStock'), tone: 'success'};
}
