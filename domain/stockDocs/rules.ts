import {AppError} from '../core/errors';
import type {ProductLine, ProductQuantity} from '../core/productLines';
import type {MoneyDoc} from '../finance/records';
import {toProductSnapshot, type ProductSnapshot} from '../products/records';
import type {MovementSource} from '../stock/records';
import type {StockDoc, StockDocKind, StockDocStatus} from './records';

/** A production receipt belongs to its inspection, and a revaluation is corrected by another. */
const IRREVERSIBLE_KINDS: readonly StockDocKind[] = ['productionIn', 'revaluation', 'reversal'];

/** True for a stock note or money document that is pending or rejected. */
export function isUndecided({status}: {status: StockDocStatus | MoneyDoc['status']}): boolean {
  return status === 'pending' || status === 'rejected';
}

/** True while the note's movements stand. */
export function isPosted({status, reversal}: Pick<StockDoc, 'status' | 'reversal'>): boolean {
  return status === 'approved' && reversal === null;
}

/** A count that found no difference has nothing to reverse. */
export function isReversible(
  note: Pick<StockDoc, 'kind' | 'status' | 'reversal'> & {lines: readonly ProductQuantity[]},
): boolean {
  return (
    isPosted(note) &&
    !IRREVERSIBLE_KINDS.includes(note.kind) &&
    note.lines.some(line => line.quantity !== 0)
  );
}

export function toMovementSource({id, number, kind}: StockDoc): MovementSource {
  return {collection: 'stockDocs', id, number, kind};
}

/** Returns the line of `productId`, or throws when the document `number` has none. */
export function getProductLine<Line extends ProductSnapshot>(
  {number, lines}: {number: string; lines: readonly Line[]},
  productId: string,
): Line {
  const line = lines.find(candidate => candidate.productId === productId);
  if (!line) {
    throw new AppError('stockDocs.productNotOnDocument', {number});
  }
  return line;
}

/** Turns the non-zero `quantities` into lines of the products on `source`. Throws when all are zero. */
export function selectProductLines(
  source: {number: string; lines: readonly ProductSnapshot[]},
  quantities: readonly ProductQuantity[],
): ProductLine[] {
  const lines = quantities
    .filter(line => line.quantity > 0)
    .map(({productId, quantity}) => ({
      ...toProductSnapshot(getProductLine(source, productId)),
      quantity,
    }));
  if (lines.length === 0) {
    throw new AppError('stockDocs.noQuantities');
  }
  return lines;
}
