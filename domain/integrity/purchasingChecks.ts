import {isEqual, pick, sumBy} from 'es-toolkit';
import {getSignedAmount} from '../afterSales/cases';
import {isPositive, subtractAmounts, ZERO_AMOUNT} from '../core/decimal';
import {isMoneyDocActive, type MoneyDoc} from '../finance/records';
import {getPlanShare} from '../purchasing/allocations';
import {derivePlanProgress} from '../purchasing/plans';
import {getOpenStatus, isOrderOpen} from '../purchasing/progress';
import type {PurchaseOrder, PurchasePlan} from '../purchasing/records';
import type {StockDoc} from '../stockDocs/records';
import {isPosted, isUndecided} from '../stockDocs/rules';
import {
  checkRule,
  compareFigures,
  compareQuantities,
  toQuantities,
  type Mismatch,
} from './findings';

export function checkDeliveries({lines}: PurchaseOrder, notes: readonly StockDoc[]): Mismatch[] {
  return [
    ...compareQuantities(
      'receivedQuantity',
      toQuantities(lines, line => line.receivedQuantity),
      notes.filter(isPosted).flatMap(note => note.lines),
    ),
    ...compareQuantities(
      'pendingQuantity',
      toQuantities(lines, line => line.pendingQuantity),
      notes.filter(note => note.status === 'pending').flatMap(note => note.lines),
    ),
  ];
}

/** The paid and the requested amounts, less the supplier's refunds, settle the order exactly, unless a refund was given up. */
export function checkSupplierPayments(
  order: PurchaseOrder,
  moneyDocs: readonly MoneyDoc[],
): Mismatch[] {
  const payments = moneyDocs.filter(isMoneyDocActive);
  const dueAmount = order.status === 'cancelled' ? ZERO_AMOUNT : order.purchaseAmount;
  const settledAmount = subtractAmounts(0, ...payments.map(getSignedAmount));
  const isRefundGivenUp =
    isPositive(subtractAmounts(settledAmount, dueAmount)) &&
    !payments.some(isUndecided) &&
    moneyDocs.some(({purpose, status}) => purpose === 'supplierRefund' && status === 'withdrawn');
  return [
    ...(isRefundGivenUp ? [] : compareFigures('purchaseAmount', dueAmount, settledAmount)),
    ...checkRule(
      'status',
      !isOrderOpen(order) || order.status === getOpenStatus({...order, payments}),
    ),
  ];
}

export function checkPurchasePlan(
  plan: PurchasePlan,
  orders: readonly PurchaseOrder[],
): Mismatch[] {
  const shares = orders.map(order => getPlanShare(order, plan.id));
  return [
    ...plan.lines.flatMap(({productId, orderedQuantity, receivedQuantity}) => [
      ...compareFigures(
        'orderedQuantity',
        orderedQuantity,
        sumBy(shares, share => share.getOrdered(productId)),
      ),
      ...compareFigures(
        'receivedQuantity',
        receivedQuantity,
        sumBy(shares, share => share.getReceived(productId)),
      ),
    ]),
    ...checkRule('status', isEqual(pick(plan, ['status', 'lines']), derivePlanProgress(plan))),
  ];
}
