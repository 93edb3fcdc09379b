import Big from 'big.js';
import {pick} from 'es-toolkit';
import {
  getSmallerAmount,
  isPositive,
  subtractAmounts,
  subtractToZero,
  ZERO_AMOUNT,
  type Decimal,
} from '../core/decimal';
import {AppError} from '../core/errors';
import type {MoneyDoc} from '../finance/records';
import {getOutstanding, isBooked} from '../orders/progress';
import type {Order} from '../orders/records';
import {getSubmittedAmount, type CollectionItem} from './records';

const BALANCE_FIELDS = [
  'id',
  'version',
  'number',
  'status',
  'ownerId',
  'sharedWith',
  'customerId',
  'customerName',
  'paymentTerms',
  'currency',
  'total',
  'collected',
  'bankFees',
  'writtenOff',
] as const;

/** The part of an order that collecting its money needs. */
export type OrderBalance = Pick<Order, (typeof BALANCE_FIELDS)[number]>;

export function toOrderBalance(order: Order): OrderBalance {
  return pick(order, BALANCE_FIELDS);
}

/** Returns what the customer is charged. A cancelled order keeps its `total` but charges nothing. */
export function getChargedAmount({status, total}: Pick<Order, 'status' | 'total'>): Decimal {
  return isBooked({status}) ? total : ZERO_AMOUNT;
}

/**
 * Returns the money collected beyond the charge that none of `payables` refunds yet.
 * It is negative when they refund more than that excess, or more than was collected.
 */
export function getUnrefundedExcess(
  order: Pick<Order, 'status' | 'total' | 'collected'>,
  payables: readonly Pick<MoneyDoc, 'purpose' | 'amount'>[],
): Decimal {
  const excessAmount = subtractToZero(order.collected, getChargedAmount(order));
  const excessRefunds = payables.filter(({purpose}) => purpose === 'excessCollection');
  return getSmallerAmount(
    subtractAmounts(excessAmount, ...excessRefunds.map(({amount}) => amount)),
    subtractAmounts(order.collected, ...payables.map(({amount}) => amount)),
  );
}

/** Money that has arrived cannot be written off, or its payment could no longer be confirmed. */
export function getWriteOffLimit(order: OrderBalance, items: readonly CollectionItem[]): Decimal {
  return subtractToZero(getOutstanding(order), getSubmittedAmount(items));
}

export function assertDealClosed({status}: Pick<Order, 'status'>): void {
  if (status === 'draft') {
    throw new AppError('collections.orderNotClosed');
  }
  if (status === 'cancelled') {
    throw new AppError('collections.orderCancelled');
  }
}

/** `settledAmount` is the amount received plus its bank fee. */
export function assertNoOverpayment(order: OrderBalance, settledAmount: Decimal): void {
  assertDealClosed(order);
  const outstanding = getOutstanding(order);
  if (!isPositive(outstanding)) {
    throw new AppError('collections.alreadySettled', {number: order.number});
  }
  if (Big(settledAmount).gt(outstanding)) {
    throw new AppError('collections.overpayment', {
      number: order.number,
      limit: outstanding,
      currency: order.currency,
    });
  }
}
