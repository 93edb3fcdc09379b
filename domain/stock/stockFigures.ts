import {sumBy} from 'es-toolkit';
import type {Redacted} from '../access/hiddenFields';
import {sumAmounts, type Decimal} from '../core/decimal';
import {UNITS, type Unit} from '../core/units';
import {getLevel} from './levels';
import type {Stock} from './records';
import {getCostShare} from './valuation';

interface StockQuantities extends Pick<Stock, 'unit' | 'onHand' | 'locked' | 'incoming'> {
  available: number;
}

export type StockFigures = StockQuantities & Pick<Stock, 'stockCost'>;

export interface StockTotals {
  productCount: number;
  /** Leaves out the unvalued products. */
  stockCost: Decimal;
  /** The number of products that have stock but no cost. */
  unvaluedCount: number;
  /** Quantities in different units are not added together. */
  quantitiesByUnit: StockQuantities[];
}

type StockSource = Redacted<Pick<Stock, 'unit' | 'levels' | 'onHand' | 'incoming' | 'stockCost'>>;

/** Returns the figures of `warehouseId`, or of all warehouses when it is undefined. `incoming` is always company-wide. */
export function getStockFigures(stock: StockSource, warehouseId?: string): StockFigures {
  const {onHand, locked} = getLevel(stock, warehouseId);
  return {
    unit: stock.unit,
    onHand,
    locked,
    available: onHand - locked,
    incoming: stock.incoming,
    stockCost: getCostShare({onHand: stock.onHand, stockCost: stock.stockCost ?? null}, onHand),
  };
}

function sumQuantities(allRows: readonly StockQuantities[], unit: Unit): StockQuantities {
  const rows = allRows.filter(row => row.unit === unit);
  return {
    unit,
    onHand: sumBy(rows, row => row.onHand),
    locked: sumBy(rows, row => row.locked),
    available: sumBy(rows, row => row.available),
    incoming: sumBy(rows, row => row.incoming),
  };
}

export function calculateStockTotals(
  stocks: readonly StockSource[],
  warehouseId?: string,
): StockTotals {
  const rows = stocks.map(stock => getStockFigures(stock, warehouseId));
  return {
    productCount: rows.length,
    stockCost: sumAmounts(rows.flatMap(row => row.stockCost ?? [])),
    unvaluedCount: rows.filter(row => row.stockCost === null && row.onHand > 0).length,
    quantitiesByUnit: UNITS.map(unit => sumQuantities(rows, unit)),
  };
}
