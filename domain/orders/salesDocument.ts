import Big from 'big.js';
import type {Currency} from '../core/currencies';
import type {CalendarDate, Timestamp} from '../core/dates';
import {convertToCents, multiplyAmount, sumAmounts} from '../core/decimal';
import {AppError} from '../core/errors';
import {LIMITS} from '../core/limits';
import type {SalesDocument, SalesLine} from './records';

export type DocumentTotals = Pick<SalesDocument, 'exchangeRate' | 'total' | 'totalBaseCents'>;

/** A document in the base currency has the rate 1, whatever `exchangeRate` says. */
export function calculateDocumentTotals(
  lines: readonly Pick<SalesLine, 'total'>[],
  terms: Pick<SalesDocument, 'currency' | 'exchangeRate'>,
  baseCurrency: Currency,
): DocumentTotals {
  const exchangeRate = terms.currency === baseCurrency ? '1' : terms.exchangeRate;
  const total = sumAmounts(lines.map(line => line.total));
  const baseTotal = multiplyAmount(total, exchangeRate);
  if (Big(total).gt(LIMITS.amount) || Big(baseTotal).gt(LIMITS.amount)) {
    throw new AppError('orders.totalTooLarge', {limit: LIMITS.amount});
  }
  return {exchangeRate, total, totalBaseCents: convertToCents(baseTotal)};
}

export function getDateFields({
  today,
  now,
}: {
  today: CalendarDate;
  now: Timestamp;
}): Pick<SalesDocument, 'date' | 'sortKey'> {
  return {date: today, sortKey: `${today}/${now}`};
}
