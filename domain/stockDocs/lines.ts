import type {ProductLine} from '../core/productLines';
import {toProductSnapshot} from '../products/records';
import type {StockDocLine} from './records';

/** Keeps a note below Firestore's 1 MiB document limit. The note's movements hold every lot. */
const MAX_LOTS_PER_NOTE = 2000;

export type NewStockDocLine = ProductLine & Partial<Omit<StockDocLine, 'lotCount'>>;

/** Gives each line an equal share of MAX_LOTS_PER_NOTE. */
export function toStockDocLines(lines: readonly NewStockDocLine[]): StockDocLine[] {
  const maxLotsPerLine = Math.floor(MAX_LOTS_PER_NOTE / lines.length);
  return lines.map(line => {
    const {quantity, totalCost = null, lots = [], scrappedQuantity, unitCostChange} = line;
    return {
      ...toProductSnapshot(line),
      quantity,
      totalCost,
      lots: lots.slice(0, maxLotsPerLine),
      lotCount: lots.length,
      ...(scrappedQuantity !== undefined && {scrappedQuantity}),
      ...(unitCostChange && {unitCostChange}),
    };
  });
}
