import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import type {StockDoc} from '../../domain/stockDocs/records';
import {isReversible} from '../../domain/stockDocs/rules';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {postPendingNote} from './postPendingNote';
import {reverseNote} from './reverseNote';

// Shipping, purchasing and after-sales update a note's source in their triggers on `stockDocs`.

async function getPendingNote(store: UnitOfWork, id: string): Promise<StockDoc> {
  const note = await store.get('stockDocs', id);
  if (note.status !== 'pending') {
    throw new AppError('stockDocs.notPending', {number: note.number});
  }
  return note;
}

export const approveStockDoc: Handler<'stockDocs.approve'> = async (
  context,
  {id, scrappedLines = []},
) => {
  const {store, user, today} = context;
  const note = await getPendingNote(store, id);
  if (note.kind !== 'returnIn' && scrappedLines.length > 0) {
    throw new AppError('stockDocs.onlyReturnsScrap');
  }
  const lines = await postPendingNote(context, note, scrappedLines);
  addHistory(context, 'stockDocs', id, 'core.approved');
  return toSavedRecord(
    store.update('stockDocs', id, {status: 'approved', date: today, approvedById: user.id, lines}),
  );
};

export const rejectStockDoc: Handler<'stockDocs.reject'> = async (context, {id, reason}) => {
  await getPendingNote(context.store, id);
  addHistory(context, 'stockDocs', id, 'core.rejected', {reason});
  return toSavedRecord(
    context.store.update('stockDocs', id, {status: 'rejected', rejectionReason: reason}),
  );
};

export const reverseStockDoc: Handler<'stockDocs.reverse'> = async (context, {id, reason}) => {
  const original = await context.store.get('stockDocs', id);
  if (!isReversible(original)) {
    throw new AppError('stockDocs.notReversible', {number: original.number});
  }
  return toSavedRecord(await reverseNote(context, original, reason));
};
