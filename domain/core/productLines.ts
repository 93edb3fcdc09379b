import {uniqBy} from 'es-toolkit';
import {toProductSnapshot, type ProductSnapshot} from '../products/records';

export interface ProductLine extends ProductSnapshot {
  quantity: number;
}

/** Returns a lookup of each product's total `getQuantity`, which is 0 for a product without lines. */
export function sumByProduct<Line extends {productId: string}>(
  lines: readonly Line[],
  getQuantity: (line: Line) => number,
): (productId: string) => number {
  const totals = new Map<string, number>();
  for (const line of lines) {
    totals.set(line.productId, (totals.get(line.productId) ?? 0) + getQuantity(line));
  }
  return productId => totals.get(productId) ?? 0;
}

/** Returns one line per product, in order of first appearance, with the quantities added up. */
export function mergeProductLines(lines: readonly ProductLine[]): ProductLine[] {
  const getTotal = sumByProduct(lines, line => line.quantity);
  return uniqBy(lines, line => line.productId).map(line => ({
    ...toProductSnapshot(line),
    quantity: getTotal(line.productId),
  }));
}
