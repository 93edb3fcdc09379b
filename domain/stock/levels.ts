import {sumBy} from 'es-toolkit';
import type {NamedEntry} from '../company/records';
import {AppError} from '../core/errors';
import {formatNumber} from '../core/numberFormat';
import type {Stock, StockLevel} from './records';

type StockLevels = Pick<Stock, 'levels'>;

/** Returns the quantities in `warehouseId`, or in all warehouses when it is undefined. */
export function getLevel(
  {levels}: StockLevels,
  warehouseId?: string,
): Omit<StockLevel, 'warehouseId'> {
  const matches = levels.filter(
    level => warehouseId === undefined || level.warehouseId === warehouseId,
  );
  return {
    onHand: sumBy(matches, level => level.onHand),
    locked: sumBy(matches, level => level.locked),
  };
}

/** Returns on hand less locked in `warehouseId`, or in all warehouses when it is undefined. */
export function getAvailable(stock: StockLevels, warehouseId?: string): number {
  const {onHand, locked} = getLevel(stock, warehouseId);
  return onHand - locked;
}

/** Adds signed quantities to one warehouse's level and to the company-wide totals. */
export function changeLevel(
  stock: Stock,
  warehouseId: string,
  {onHand = 0, locked = 0}: {onHand?: number; locked?: number},
): Stock {
  const level = getLevel(stock, warehouseId);
  return {
    ...stock,
    onHand: stock.onHand + onHand,
    locked: stock.locked + locked,
    levels: [
      ...stock.levels.filter(other => other.warehouseId !== warehouseId),
      {warehouseId, onHand: level.onHand + onHand, locked: level.locked + locked},
    ],
  };
}

/** The total that one document takes of one product. */
export interface StockRequest {
  stock: Stock;
  quantity: number;
}

/** Throws an error that names every product with less available than requested. */
export function assertAvailable(warehouse: NamedEntry, requests: readonly StockRequest[]): void {
  const shortages = requests
    .map(({stock, quantity}) => ({
      sku: stock.sku,
      available: getAvailable(stock, warehouse.id),
      needed: quantity,
    }))
    .filter(({available, needed}) => needed > available);
  if (shortages.length === 1) {
    throw new AppError('stock.notAvailable', {...shortages[0], warehouse: warehouse.name});
  }
  if (shortages.length > 1) {
    throw new AppError('stock.severalNotAvailable', {
      warehouse: warehouse.name,
      shortages: shortages
        .map(
          ({sku, available, needed}) =>
            `${sku} (${formatNumber(available)} / ${formatNumber(needed)})`,
        )
        .join(', '),
    });
  }
}

export function assertLocked(warehouse: NamedEntry, requests: readonly StockRequest[]): void {
  for (const {stock, quantity} of requests) {
    const {locked} = getLevel(stock, warehouse.id);
    if (quantity > locked) {
      throw new AppError('stock.notLocked', {sku: stock.sku, warehouse: warehouse.name, locked});
    }
  }
}

/** Throws when reversing a receipt of `quantity` would leave less on hand than is locked. */
export function assertReceiptUnlocked(
  warehouse: NamedEntry,
  {stock, quantity}: StockRequest,
): void {
  const locked = quantity - getAvailable(stock, warehouse.id);
  if (locked > 0) {
    throw new AppError('stock.receiptLocked', {sku: stock.sku, warehouse: warehouse.name, locked});
  }
}
