import {keyBy} from 'es-toolkit';
import type {Redacted} from '../access/hiddenFields';
import type {Decimal} from '../core/decimal';
import type {SalesLine} from './records';

/** Today's figures for a product on a quote or draft order, whose costs are not frozen yet. */
export interface CurrentStock {
  productId: string;
  unitCost: Decimal | null;
  available: number;
}

export type StockedLine = SalesLine & Partial<CurrentStock>;

export function addCurrentStock<Line extends SalesLine>(
  lines: readonly Line[],
  currentStock: readonly Redacted<CurrentStock>[],
): (Line & StockedLine)[] {
  const stockByProduct = keyBy(currentStock, stock => stock.productId);
  return lines.map(line => ({...line, ...stockByProduct[line.productId]}));
}
