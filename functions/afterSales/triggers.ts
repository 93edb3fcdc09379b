import {assertRefundable, getCaseStatus, getSignedAmount} from '../../domain/afterSales/cases';
import type {AfterSale, CaseDocument} from '../../domain/afterSales/records';
import {assertExchangeable, assertReturnable} from '../../domain/afterSales/returns';
import {AppError} from '../../domain/core/errors';
import {mergeProductLines} from '../../domain/core/productLines';
import type {StockDoc} from '../../domain/stockDocs/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import type {Trigger} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {loadOrderMoneyDocs} from '../finance/queries';
import {withdrawNote} from '../stockDocs/corrections';
import {createNoteTrigger, SOURCE_HISTORY_EVENTS} from '../stockDocs/noteEvents';
import {createCaseNote} from './caseNotes';
import {loadOrderCases} from './limits';

/** Replaces the document `documentId` among the case's documents, or removes it when `replacement` is null. */
function replaceDocument(
  store: UnitOfWork,
  afterSale: AfterSale,
  documentId: string,
  replacement: CaseDocument | null,
): void {
  const otherDocuments = afterSale.documents.filter(({id}) => id !== documentId);
  const documents = replacement ? [...otherDocuments, replacement] : otherDocuments;
  store.update('afterSales', afterSale.id, {documents, status: getCaseStatus(documents)});
}

async function acceptSubmittedNote(
  {store}: CompanyContext,
  afterSale: AfterSale,
  note: StockDoc,
): Promise<void> {
  if (note.kind === 'exchangeOut') {
    assertExchangeable(afterSale, note.lines);
    return;
  }
  const [order, cases] = await Promise.all([
    store.get('orders', afterSale.orderId),
    loadOrderCases(store, afterSale.orderId),
  ]);
  assertReturnable(
    order,
    cases.filter(other => other.id !== afterSale.id),
    note.lines,
  );
  store.update('afterSales', afterSale.id, {lines: mergeProductLines(note.lines)});
}

/** Raises a reversed note anew, so that it can be decided again. A reversed return takes its exchange with it. */
async function reopenReversedNote(
  context: CompanyContext,
  afterSale: AfterSale,
  note: StockDoc,
): Promise<void> {
  const exchange = afterSale.documents.find(
    ({kind, status}) => kind === 'exchangeOut' && status !== 'withdrawn',
  );
  if (note.kind === 'returnIn' && exchange) {
    if (exchange.status === 'approved') {
      throw new AppError('afterSales.exchangeShipped', {number: exchange.number});
    }
    await withdrawNote(context, exchange.id);
  }
  await createCaseNote(context, afterSale, note);
}

export const syncCaseWithNote = createNoteTrigger(
  'afterSales',
  async (context, {state, note, sourceId}) => {
    const afterSale = await context.store.get('afterSales', sourceId);
    const {id, number, kind, status} = note;
    replaceDocument(
      context.store,
      afterSale,
      id,
      state === 'reversed' ? null : {collection: 'stockDocs', id, number, kind, status},
    );
    if (state === 'pending') {
      await acceptSubmittedNote(context, afterSale, note);
    } else if (state === 'reversed') {
      await reopenReversedNote(context, afterSale, note);
    } else if (state === 'approved' && kind === 'returnIn' && afterSale.type === 'exchange') {
      await createCaseNote(context, afterSale, {...note, kind: 'exchangeOut'});
    }
  },
);

export const syncCaseWithPayment: Trigger<'moneyDocs'> = async (context, {before, after}) => {
  if (after?.source.collection !== 'afterSales' || before?.status === after.status) {
    return;
  }
  const {store} = context;
  const {id, number, kind, status, amount} = after;
  const afterSale = await store.get('afterSales', after.source.id);
  // Checked again at approval, because a collection may have been reversed since the request.
  if (kind === 'payable' && (status === 'pending' || status === 'approved')) {
    const [order, moneyDocs] = await Promise.all([
      store.get('orders', afterSale.orderId),
      loadOrderMoneyDocs(store, afterSale.orderId),
    ]);
    assertRefundable(
      order,
      moneyDocs.filter(other => other.id !== id),
      amount,
    );
  }
  replaceDocument(
    store,
    afterSale,
    id,
    status === 'reversed' ? null : {collection: 'moneyDocs', id, number, kind, status},
  );
  store.update('afterSales', afterSale.id, {amount: getSignedAmount(after)});
  addHistory(context, 'afterSales', afterSale.id, SOURCE_HISTORY_EVENTS[status], {number});
};
