import {sumBy} from 'es-toolkit';
import type {Redacted} from '../access/hiddenFields';
import {sumAmounts, type Decimal} from '../core/decimal';
import {getLevel} from './levels';
import type {Stock} from './records';
import {getCostShare} from './valuation';

export interface StockFigures extends Pick<Stock, 'onHand' | 'locked' | 'incoming' | 'stockCost'> {
  available: number;
}

export interface StockTotals extends StockFigures {
  /** Leaves out the unvalued products. */
  stockCost: Decimal;
  /** The number of products that have stock but no cost. */
  unvaluedCount: number;
}

/** Returns the figures of `warehouseId`, or of all warehouses when it is undefined. `incoming` is always company-wide. */
export function getStockFigures(
  stock: Redacted<Pick<Stock, 'levels' | 'onHand' | 'incoming' | 'stockCost'>>,
  warehouseId?: string,
): StockFigures {
  const {onHand, locked} = getLevel(stock, warehouseId);
  return {
    onHand,
    locked,
    available: onHand - locked,
    incoming: stock.incoming,
    stockCost: getCostShare({onHand: stock.onHand, stockCost: stock.stockCost ?? null}, onHand),
  };
}

export function sumStockFigures(rows: readonly StockFigures[]): StockTotals {
  return {
    onHand: sumBy(rows, row => row.onHand),
    locked: sumBy(rows, row => row.locked),
    available: sumBy(rows, row => row.available),
    incoming: sumBy(rows, row => row.incoming),
    stockCost: sumAmounts(rows.flatMap(row => row.stockCost ?? [])),
    unvaluedCount: rows.filter(row => row.stockCost === null && row.onHand > 0).length,
  };
}
