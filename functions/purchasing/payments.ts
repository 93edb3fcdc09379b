import {isEqual} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {isMoneyDocActive, type MoneyDoc} from '../../domain/finance/records';
import {getDuePayments, isRejectedRefund, type DuePayment} from '../../domain/purchasing/payments';
import {getOpenStatus, isOrderOpen} from '../../domain/purchasing/progress';
import type {PurchaseOrder, PurchasePayment} from '../../domain/purchasing/records';
import {isUndecided} from '../../domain/stockDocs/rules';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import type {Handler, Trigger} from '../core/serverModule';
import {createMoneyDoc, reviseMoneyDoc, withdrawMoneyDoc} from '../finance/moneyDocs';

async function requestPayment(
  context: CompanyContext,
  order: PurchaseOrder,
  {kind, purpose, purchaseAmount: amount}: DuePayment,
): Promise<void> {
  const existing = order.payments.find(
    payment => isUndecided(payment) && payment.purpose === purpose,
  );
  if (!existing) {
    const source = {collection: 'purchaseOrders', id: order.id, number: order.number} as const;
    await createMoneyDoc(context, order, {kind, purpose, source, amount});
  } else if (existing.status === 'rejected' || existing.purchaseAmount !== amount) {
    await reviseMoneyDoc(context, existing.id, amount);
  }
}

/** Creates, revises and withdraws money documents until the undecided ones would settle `order`. */
export async function requestDuePayments(
  context: CompanyContext,
  order: PurchaseOrder,
): Promise<void> {
  const duePayments = getDuePayments(order);
  const obsoletePayments = order.payments.filter(
    payment => isUndecided(payment) && !duePayments.some(due => due.purpose === payment.purpose),
  );
  await Promise.all([
    ...duePayments.map(payment => requestPayment(context, order, payment)),
    ...obsoletePayments.map(payment => withdrawMoneyDoc(context, payment.id)),
  ]);
}

export const resendPayments: Handler<'purchasing.resendPayments'> = async (context, {id}) => {
  const order = await context.store.get('purchaseOrders', id);
  if (!order.payments.some(payment => payment.status === 'rejected')) {
    throw new AppError('purchasing.noRejectedPayment');
  }
  await requestDuePayments(context, order);
  return toSavedRecord(order);
};

export const withdrawSupplierRefund: Handler<'purchasing.withdrawRefund'> = async (
  context,
  {id, reason},
) => {
  const order = await context.store.get('purchaseOrders', id);
  const refund = order.payments.find(isRejectedRefund);
  if (!refund) {
    throw new AppError('purchasing.noRejectedPayment');
  }
  await withdrawMoneyDoc(context, refund.id);
  addHistory(context, 'purchaseOrders', id, 'purchasing.refundWithdrawn', {reason});
  return toSavedRecord(order);
};

function toPurchasePayment({id, kind, purpose, status, amount}: MoneyDoc): PurchasePayment {
  return {id, kind, purpose, status, purchaseAmount: amount};
}

export const mirrorPayment: Trigger<'moneyDocs'> = async (context, {before, after}) => {
  if (after?.source.collection !== 'purchaseOrders') {
    return;
  }
  const payment = toPurchasePayment(after);
  if (before && isEqual(toPurchasePayment(before), payment)) {
    return;
  }
  const order = await context.store.get('purchaseOrders', after.source.id);
  const otherPayments = order.payments.filter(other => other.id !== payment.id);
  const payments = isMoneyDocActive(payment) ? [...otherPayments, payment] : otherPayments;
  const status = isOrderOpen(order) ? getOpenStatus({...order, payments}) : order.status;
  const updatedOrder = context.store.updateKeepingVersion('purchaseOrders', order.id, {
    payments,
    status,
  });
  const {number} = after;
  if (payment.status === 'approved') {
    addHistory(context, 'purchaseOrders', order.id, 'purchasing.paymentSettled', {number});
  } else if (payment.status === 'reversed') {
    addHistory(context, 'purchaseOrders', order.id, 'stockDocs.noteReversed', {number});
    await requestDuePayments(context, updatedOrder);
  }
};
