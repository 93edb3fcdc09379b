import type {NamedEntry} from '../company/records';
import {AppError} from '../core/errors';
import type {ProductQuantity} from '../core/productLines';
import {getLevel} from './levels';
import type {CountLine} from './operations';
import type {Stock} from './records';

/** Returns the signed adjustment that brings the stock in `warehouse` to the counted quantity. */
export function calculateCountDifference(
  stock: Stock,
  warehouse: NamedEntry,
  {productId, quantity, bookQuantity}: CountLine,
): ProductQuantity {
  const {onHand, locked} = getLevel(stock, warehouse.id);
  const values = {sku: stock.sku, warehouse: warehouse.name};
  if (onHand !== bookQuantity) {
    throw new AppError('stock.movedDuringCount', {...values, onHand});
  }
  if (quantity < locked) {
    throw new AppError('stock.countBelowLocked', {...values, locked});
  }
  return {productId, quantity: quantity - onHand};
}
