import {groupBy, pick, uniqBy} from 'es-toolkit';
import type {ProductLine} from '../core/productLines';
import {toProductSnapshot} from '../products/records';
import type {LedgerEntry} from '../stock/postings';
import type {StockDoc, StockDocLine} from './records';

/** Keeps a note below Firestore's 1 MiB document limit. The note's movements hold every lot. */
const MAX_LOTS_PER_NOTE = 2000;

export type NewStockDocLine = ProductLine & Partial<Omit<StockDocLine, 'lotCount'>>;

/** Gives each line an equal share of MAX_LOTS_PER_NOTE. */
export function toStockDocLines(lines: readonly NewStockDocLine[]): StockDocLine[] {
  const maxLotsPerLine = Math.floor(MAX_LOTS_PER_NOTE / lines.length);
  return lines.map(line => {
    const {quantity, totalCost = null, lots = []} = line;
    return {
      ...toProductSnapshot(line),
      quantity,
      totalCost,
      lots: lots.slice(0, maxLotsPerLine),
      lotCount: lots.length,
      ...pick(line, ['countedQuantity', 'scrappedQuantity', 'unitCostChange']),
    };
  });
}

/** Describes the ledger `entries` that undid `original`, in its line order. A transfer lists only the side that received the goods back. */
export function buildReversalLines(
  original: StockDoc,
  entries: readonly LedgerEntry[],
): StockDocLine[] {
  const entriesByProductId = groupBy(
    entries.filter(entry => entry.quantity !== 0 && entry.warehouseId === original.warehouseId),
    entry => entry.productId,
  );
  return toStockDocLines(
    uniqBy(original.lines, line => line.productId).flatMap(line =>
      (entriesByProductId[line.productId] ?? []).map(entry => ({
        ...toProductSnapshot(line),
        ...entry,
      })),
    ),
  );
}
