import type {Decimal} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {MONEY_DOC_PREFIXES, type MoneyDoc} from '../../domain/finance/records';
import type {Order} from '../../domain/orders/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';

export interface NewMoneyDoc extends Pick<
  MoneyDoc,
  'kind' | 'purpose' | 'source' | 'partyName' | 'currency' | 'exchangeRate' | 'amount'
> {
  /** The order whose audience the document shares. Without it, the acting member owns the document. */
  order?: Order;
}

/** Creates a pending document for finance to decide. Costs one read, for its number. */
export async function createMoneyDoc(
  context: CompanyContext,
  {order, ...fields}: NewMoneyDoc,
): Promise<MoneyDoc> {
  const moneyDoc = context.store.create('moneyDocs', {
    ...fields,
    number: await allocateNumber(context, MONEY_DOC_PREFIXES[fields.kind]),
    status: 'pending',
    date: context.today,
    orderId: order?.id ?? null,
    customerId: order?.customerId ?? null,
    ownerId: order ? order.ownerId : context.actorId,
    sharedWith: order?.sharedWith ?? [],
    approvedDate: null,
    reason: '',
  });
  addHistory(context, 'moneyDocs', moneyDoc.id, 'finance.requested');
  return moneyDoc;
}

async function getRevisableMoneyDoc({store}: CompanyContext, id: string): Promise<MoneyDoc> {
  const moneyDoc = await store.get('moneyDocs', id);
  if (moneyDoc.status !== 'pending' && moneyDoc.status !== 'rejected') {
    throw new AppError('finance.notRevisable', {number: moneyDoc.number});
  }
  return moneyDoc;
}

/** Sends a pending or rejected document to finance again with `amount`. */
export async function reviseMoneyDoc(
  context: CompanyContext,
  id: string,
  amount: Decimal,
): Promise<MoneyDoc> {
  await getRevisableMoneyDoc(context, id);
  addHistory(context, 'moneyDocs', id, 'finance.revised');
  return context.store.update('moneyDocs', id, {status: 'pending', amount, reason: ''});
}

/** Ends a pending or rejected document without moving money. */
export async function withdrawMoneyDoc(context: CompanyContext, id: string): Promise<MoneyDoc> {
  await getRevisableMoneyDoc(context, id);
  addHistory(context, 'moneyDocs', id, 'finance.withdrawn');
  return context.store.update('moneyDocs', id, {status: 'withdrawn'});
}
