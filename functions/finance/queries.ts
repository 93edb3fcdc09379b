import {hasAction} from '../../domain/access/permissions';
import {toMoneyDocRow} from '../../domain/finance/moneyDocRow';
import {FINANCE_ACTIONS} from '../../domain/finance/records';
import {mapPage} from '../core/pages';
import {getVisibleRecord, listVisibleRecords} from '../core/scopedReads';
import type {Handler, Summarizer} from '../core/serverModule';

export const listMoneyDocs: Handler<'finance.list'> = async (context, {status, cursor}) =>
  mapPage(
    await listVisibleRecords(context, 'moneyDocs', {filters: [['status', '==', status]], cursor}),
    toMoneyDocRow,
  );

export const getMoneyDoc: Handler<'finance.get'> = async (context, {id}) => {
  const moneyDoc = await context.store.get('moneyDocs', id);
  // Several modules open money documents, but each only for the sources that it covers.
  if (!hasAction(context.role, ...FINANCE_ACTIONS)) {
    await getVisibleRecord(context, moneyDoc.source.collection, moneyDoc.source.id);
  }
  return toMoneyDocRow(moneyDoc);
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
