import {AppError} from '../../domain/core/errors';
import {toProductSnapshot} from '../../domain/products/records';
import {sumLotMovements} from '../../domain/quality/trace';
import type {Handler} from '../core/serverModule';
import {traceBackward} from './traceBackward';
import {traceForward} from './traceForward';

/** Lots, like stock, have no scope. The notes, plans and batches that a trace reaches keep theirs. */
export const traceLot: Handler<'quality.traceLot'> = async (context, {productId, lotId}) => {
  const receipt = await context.store.get('stockDocs', lotId);
  const lines = receipt.lines.filter(line => line.productId === productId);
  const quantity = sumLotMovements(lines, lotId);
  if (!lines[0] || quantity <= 0) {
    throw new AppError('core.notFound');
  }
  const lot = {...toProductSnapshot(lines[0]), lotId, lotNumber: receipt.number, quantity};
  const [backward, forward] = await Promise.all([
    traceBackward(context, lot),
    traceForward(context, lot),
  ]);
  return {...backward, ...forward, isTruncated: backward.isTruncated || forward.isTruncated};
};
