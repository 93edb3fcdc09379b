import Big from 'big.js';
import {CURRENCY_SYMBOLS, type Currency} from './currencies';
import {roundAmount, roundPrice, type Decimal, type DecimalSource} from './decimal';

/** Shown in place of a figure that is unknown or has a zero divisor. */
export const UNKNOWN_FIGURE = '—';

type OptionalFigure = DecimalSource | null | undefined;

function groupDigits(value: Decimal): string {
  return value.replace(/\d+/, integerPart => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

function addCurrencySymbol(value: Decimal, currency?: Currency): string {
  const sign = value.startsWith('-') ? '−' : '';
  const symbol = currency ? CURRENCY_SYMBOLS[currency] : '';
  return `${sign}${symbol}${groupDigits(value.replace('-', ''))}`;
}

/** "¥1,535.00", or "1,535.00" without `currency`. */
export function formatMoney(amount: OptionalFigure, currency?: Currency): string {
  return amount == null ? UNKNOWN_FIGURE : addCurrencySymbol(roundAmount(amount), currency);
}

/** "¥19.1875": a unit price or cost with 2 to 4 decimal places. */
export function formatPrice(price: OptionalFigure, currency?: Currency): string {
  return price == null ? UNKNOWN_FIGURE : addCurrencySymbol(roundPrice(price), currency);
}

/** "1,200" or "0.07": grouped, without trailing zeros. */
export function formatNumber(value: OptionalFigure): string {
  return value == null ? UNKNOWN_FIGURE : addCurrencySymbol(Big(value).toFixed());
}

export function formatPercent(percent: OptionalFigure): string {
  return percent == null ? UNKNOWN_FIGURE : `${formatNumber(percent)}%`;
}
