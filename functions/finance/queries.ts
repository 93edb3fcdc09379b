import {sortBy} from 'es-toolkit';
import {hasAction} from '../../domain/access/permissions';
import {toMoneyDocRow, type MoneyDocRow} from '../../domain/finance/moneyDocRow';
import type {MoneyDoc} from '../../domain/finance/records';
import type {RecordLink} from '../../domain/registry/records';
import {getLinkFilters} from '../core/linkFilters';
import {mapPage} from '../core/pages';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler, Summarizer} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

export const listMoneyDocs: Handler<'finance.list'> = async (context, {status, cursor}) =>
  mapPage(
    await listVisibleRecords(context, 'moneyDocs', {filters: [['status', '==', status]], cursor}),
    toMoneyDocRow,
  );

export const getMoneyDoc: Handler<'finance.get'> = async ({store, role}, {id}) => {
  const moneyDoc = await store.get('moneyDocs', id);
  const {kind, status, supplierId} = moneyDoc;
  const canPay = kind === 'payable' && status === 'pending' && hasAction(role, 'makePayments');
  const supplier = canPay && supplierId ? await store.get('suppliers', supplierId) : null;
  return {...toMoneyDocRow(moneyDoc), bankDetails: supplier?.bankDetails ?? null};
};

export const summarizeMoneyDoc: Summarizer<'moneyDocs'> = (_context, moneyDoc) => {
  const {partyName, amount, purchaseAmount, currency, purpose, source} = toMoneyDocRow(moneyDoc);
  return {
    title: partyName,
    amount,
    purchaseAmount,
    currency,
    facts: [
      {key: `finance.purposes.${purpose}`},
      {key: 'finance.forSource', values: {number: source.number}},
    ],
  };
};

export function loadOrderMoneyDocs(store: UnitOfWork, orderId: string): Promise<MoneyDoc[]> {
  return store.query('moneyDocs', {filters: [['orderId', '==', orderId]]});
}

/** Returns the money documents of one purchase order or after-sales case, oldest first. */
export async function loadMoneyDocRows(
  store: UnitOfWork,
  source: RecordLink,
): Promise<MoneyDocRow[]> {
  const moneyDocs = await store.query('moneyDocs', {filters: getLinkFilters('source', source)});
  return sortBy(moneyDocs, ['createdAt', 'number']).map(toMoneyDocRow);
}
