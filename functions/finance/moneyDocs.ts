import {pick} from 'es-toolkit';
import type {Decimal} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {MONEY_DOC_PREFIXES, type MoneyDoc} from '../../domain/finance/records';
import type {Order} from '../../domain/orders/records';
import type {PurchaseOrder} from '../../domain/purchasing/records';
import {isUndecided} from '../../domain/stockDocs/rules';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';

type MoneyDocTerms = Pick<MoneyDoc, 'kind' | 'purpose' | 'source' | 'amount'>;

type PartyFields = Pick<MoneyDoc, 'orderId' | 'customerId' | 'supplierId' | 'partyName'>;

function getPartyFields(order: Order | PurchaseOrder): PartyFields {
  return 'supplierId' in order
    ? {orderId: null, customerId: null, supplierId: order.supplierId, partyName: order.supplierName}
    : {
        orderId: order.id,
        customerId: order.customerId,
        supplierId: null,
        partyName: order.customerName,
      };
}

/** Creates a pending document with the party, currency and audience of `order`. Costs one read, for its number. */
export async function createMoneyDoc(
  context: CompanyContext,
  order: Order | PurchaseOrder,
  {kind, purpose, source, amount}: MoneyDocTerms,
): Promise<MoneyDoc> {
  const moneyDoc = context.store.create('moneyDocs', {
    ...getPartyFields(order),
    ...pick(order, ['currency', 'exchangeRate', 'ownerId', 'sharedWith']),
    kind,
    purpose,
    source,
    amount,
    number: await allocateNumber(context, MONEY_DOC_PREFIXES[kind]),
    status: 'pending',
    date: context.today,
    approvedDate: null,
    reason: '',
  });
  addHistory(context, 'moneyDocs', moneyDoc.id, 'finance.requested');
  return moneyDoc;
}

async function getRevisableMoneyDoc({store}: CompanyContext, id: string): Promise<MoneyDoc> {
  const moneyDoc = await store.get('moneyDocs', id);
  if (!isUndecided(moneyDoc)) {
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
