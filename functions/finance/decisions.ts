import {hasAction} from '../../domain/access/permissions';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {
  isRejectedOrderRefund,
  MONEY_DOC_ACTIONS,
  type MoneyDoc,
} from '../../domain/finance/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {createMoneyDoc, reviseMoneyDoc, withdrawMoneyDoc} from './moneyDocs';

async function getDecidableMoneyDoc(
  {store, role}: Context,
  id: string,
  expectedStatus: 'pending' | 'approved',
): Promise<MoneyDoc> {
  const moneyDoc = await store.get('moneyDocs', id);
  if (!hasAction(role, MONEY_DOC_ACTIONS[moneyDoc.kind])) {
    throw new AppError('core.forbidden');
  }
  if (moneyDoc.status !== expectedStatus) {
    const code = expectedStatus === 'pending' ? 'finance.notPending' : 'finance.notReversible';
    throw new AppError(code, {number: moneyDoc.number});
  }
  return moneyDoc;
}

export const approveMoneyDoc: Handler<'finance.approve'> = async (context, {id}) => {
  const {kind} = await getDecidableMoneyDoc(context, id, 'pending');
  addHistory(context, 'moneyDocs', id, kind === 'payable' ? 'finance.paid' : 'finance.received');
  return toSavedRecord(
    context.store.update('moneyDocs', id, {status: 'approved', approvedDate: context.today}),
  );
};

export const rejectMoneyDoc: Handler<'finance.reject'> = async (context, {id, reason}) => {
  await getDecidableMoneyDoc(context, id, 'pending');
  addHistory(context, 'moneyDocs', id, 'core.rejected', {reason});
  return toSavedRecord(context.store.update('moneyDocs', id, {status: 'rejected', reason}));
};

/** A purchase order's trigger requests its own payments, because the order may have changed since. */
export const reverseMoneyDoc: Handler<'finance.reverse'> = async (context, {id, reason}) => {
  const {store} = context;
  const moneyDoc = await getDecidableMoneyDoc(context, id, 'approved');
  if (moneyDoc.orderId) {
    await createMoneyDoc(context, await store.get('orders', moneyDoc.orderId), moneyDoc);
  }
  addHistory(context, 'moneyDocs', id, 'finance.reversed', {reason});
  return toSavedRecord(
    store.update('moneyDocs', id, {status: 'reversed', approvedDate: null, reason}),
  );
};

async function getRejectedRefund({store}: Context, id: string): Promise<MoneyDoc> {
  const moneyDoc = await store.get('moneyDocs', id);
  if (!isRejectedOrderRefund(moneyDoc)) {
    throw new AppError('finance.notRejectedRefund');
  }
  return moneyDoc;
}

export const resubmitRefund: Handler<'finance.resubmitRefund'> = async (context, {id}) => {
  const {amount} = await getRejectedRefund(context, id);
  return toSavedRecord(await reviseMoneyDoc(context, id, amount));
};

export const withdrawRefund: Handler<'finance.withdrawRefund'> = async (context, {id}) => {
  await getRejectedRefund(context, id);
  return toSavedRecord(await withdrawMoneyDoc(context, id));
};
