import Big from 'big.js';
import {roundAmount, subtractToZero, type Decimal} from '../core/decimal';
import {AppError} from '../core/errors';
import {isActivePayable, type MoneyDoc} from '../finance/records';
import type {Order} from '../orders/records';
import {isUndecided} from '../stockDocs/rules';
import type {AfterSale, AfterSaleStatus, AfterSaleType, CaseDocument} from './records';

type OrderMoneyDoc = Pick<MoneyDoc, 'kind' | 'status' | 'amount'>;

export const GOODS_TYPES: readonly AfterSaleType[] = ['return', 'exchange'];

export function getCaseStatus(documents: readonly Pick<CaseDocument, 'status'>[]): AfterSaleStatus {
  if (!documents.some(isUndecided)) {
    return 'closed';
  }
  return documents.some(({status}) => status !== 'pending') ? 'processing' : 'open';
}

/** True when the case ended without moving goods or money. */
export function isWithdrawn({documents}: Pick<AfterSale, 'documents'>): boolean {
  return documents.every(({status}) => status === 'withdrawn');
}

export function isReceivedReturn(afterSale: AfterSale): boolean {
  return afterSale.type === 'return' && afterSale.status === 'closed' && !isWithdrawn(afterSale);
}

/** Returns the case among `orderCases` that refunds the return `returnId` and was not withdrawn. */
export function findRefundOfReturn(
  orderCases: readonly AfterSale[],
  returnId: string,
): AfterSale | undefined {
  return orderCases.find(afterSale => afterSale.returnId === returnId && !isWithdrawn(afterSale));
}

export function assertReturnRefundable(orderCases: readonly AfterSale[], returnId: string): void {
  if (!orderCases.some(afterSale => afterSale.id === returnId && isReceivedReturn(afterSale))) {
    throw new AppError('afterSales.returnNotReceived');
  }
  const refund = findRefundOfReturn(orderCases, returnId);
  if (refund) {
    throw new AppError('afterSales.returnAlreadyRefunded', {number: refund.number});
  }
}

/** Returns the amount as a case stores it: negative when the company pays. */
export function getSignedAmount({kind, amount}: Pick<MoneyDoc, 'kind' | 'amount'>): Decimal {
  return kind === 'payable' ? roundAmount(Big(amount).neg()) : amount;
}

/** Returns what was collected on the order, less the earlier and pending payables among `moneyDocs`. */
export function getRefundableAmount(
  {collected}: Pick<Order, 'collected'>,
  moneyDocs: readonly OrderMoneyDoc[],
): Decimal {
  return subtractToZero(collected, ...moneyDocs.filter(isActivePayable).map(({amount}) => amount));
}

export function assertRefundable(
  order: Pick<Order, 'collected' | 'currency'>,
  otherMoneyDocs: readonly OrderMoneyDoc[],
  amount: Decimal,
): void {
  const allowed = getRefundableAmount(order, otherMoneyDocs);
  if (Big(amount).gt(allowed)) {
    throw new AppError('afterSales.refundTooLarge', {allowed, currency: order.currency});
  }
}
