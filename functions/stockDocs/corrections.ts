import {hasAction} from '../../domain/access/permissions';
import {AppError} from '../../domain/core/errors';
import type {ProductLine} from '../../domain/core/productLines';
import {toSavedRecord} from '../../domain/core/records';
import {toStockDocLines} from '../../domain/stockDocs/lines';
import type {StockDoc} from '../../domain/stockDocs/records';
import {isUndecided, selectProductLines} from '../../domain/stockDocs/rules';
import {CORRECTION_ACTIONS} from '../../domain/stockDocs/steps';
import {addHistory} from '../activity/history';
import type {CompanyContext, Context} from '../core/context';
import type {Handler} from '../core/serverModule';

/** Makes the rejected note `id` pending again with `lines`. */
export async function resubmitNote(
  context: CompanyContext,
  id: string,
  lines: readonly ProductLine[],
): Promise<StockDoc> {
  const {status, number} = await context.store.get('stockDocs', id);
  if (status !== 'rejected') {
    throw new AppError('stockDocs.notRejected', {number});
  }
  addHistory(context, 'stockDocs', id, 'stockDocs.resent');
  return context.store.update('stockDocs', id, {
    status: 'pending',
    rejectionReason: '',
    lines: toStockDocLines(lines),
  });
}

/** Without `reason`, the history says that the note ended with its source. */
export async function withdrawNote(
  context: CompanyContext,
  id: string,
  reason = '',
): Promise<StockDoc> {
  const note = await context.store.get('stockDocs', id);
  if (!isUndecided(note)) {
    throw new AppError('stockDocs.notPending', {number: note.number});
  }
  addHistory(
    context,
    'stockDocs',
    id,
    reason ? 'stockDocs.withdrawn' : 'stockDocs.withdrawnWithSource',
    {reason},
  );
  return context.store.update('stockDocs', id, {status: 'withdrawn', rejectionReason: ''});
}

async function getCorrectableNote({store, role}: Context, id: string): Promise<StockDoc> {
  const note = await store.get('stockDocs', id);
  const action = CORRECTION_ACTIONS[note.kind];
  if (!action || !hasAction(role, action)) {
    throw new AppError('core.forbidden');
  }
  return note;
}

export const resendStockDoc: Handler<'stockDocs.resend'> = async (context, {id, lines}) => {
  const note = await getCorrectableNote(context, id);
  if (note.kind === 'outbound') {
    throw new AppError('stockDocs.resendFromPlan');
  }
  return toSavedRecord(await resubmitNote(context, id, selectProductLines(note, lines)));
};

export const withdrawStockDoc: Handler<'stockDocs.withdraw'> = async (context, {id, reason}) => {
  await getCorrectableNote(context, id);
  return toSavedRecord(await withdrawNote(context, id, reason));
};
