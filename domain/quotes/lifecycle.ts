import type {CalendarDate} from '../core/dates';
import {AppError} from '../core/errors';
import type {Quote, QuoteStatus} from './records';

export const DEFAULT_VALIDITY_DAYS = 30;
export const MAX_REVISIONS = 50;

const NEXT_STATUSES: Record<QuoteStatus, QuoteStatus[]> = {
  draft: ['sent', 'accepted', 'rejected'],
  sent: ['accepted', 'rejected'],
  accepted: ['rejected'],
  rejected: [],
};

export function canChangeStatus(
  quote: Pick<Quote, 'status' | 'orderId'>,
  status: QuoteStatus,
): boolean {
  return quote.orderId === null && NEXT_STATUSES[quote.status].includes(status);
}

export function isExpired(
  {status, validUntil}: Pick<Quote, 'status' | 'validUntil'>,
  today: CalendarDate,
): boolean {
  return (status === 'draft' || status === 'sent') && validUntil < today;
}

export function assertNotConverted({orderNumber}: Quote): void {
  if (orderNumber !== null) {
    throw new AppError('quotes.alreadyConverted', {orderNumber});
  }
}

function assertHasOffer({lines}: Quote): void {
  if (lines.length === 0) {
    throw new AppError('quotes.nothingOffered');
  }
}

export function assertStatusChange(quote: Quote, status: QuoteStatus): void {
  assertNotConverted(quote);
  if (!canChangeStatus(quote, status)) {
    throw new AppError('quotes.wrongStatus');
  }
  if (status !== 'rejected') {
    assertHasOffer(quote);
  }
}

export function assertConvertible(quote: Quote): void {
  assertNotConverted(quote);
  assertHasOffer(quote);
  if (quote.status === 'rejected') {
    throw new AppError('quotes.wrongStatus');
  }
}
