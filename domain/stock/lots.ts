import {omit, partition, sortBy, sumBy} from 'es-toolkit';
import type {NamedEntry} from '../company/records';
import type {Timestamp} from '../core/dates';
import {AppError} from '../core/errors';
import type {DocumentLink} from '../registry/records';
import type {ReceiptLine} from './postings';
import type {LotQuantity, Stock, StockLot} from './records';

/** Takes `quantity` units from the start of `lots`, or all of them when they hold less. */
export function takeLots(lots: readonly LotQuantity[], quantity: number): LotQuantity[] {
  const takenLots: LotQuantity[] = [];
  let remaining = quantity;
  for (const lot of lots) {
    const takenQuantity = Math.min(lot.quantity, remaining);
    if (takenQuantity > 0) {
      takenLots.push({...lot, quantity: takenQuantity});
      remaining -= takenQuantity;
    }
  }
  return takenLots;
}

/** Returns the lots that an issue of `quantity` takes: `preferredLotIds` first, then the oldest. */
export function proposeLots(
  stock: Pick<Stock, 'lots'>,
  warehouseId: string,
  quantity: number,
  preferredLotIds: readonly string[] = [],
): LotQuantity[] {
  const lots = stock.lots
    .filter(lot => lot.warehouseId === warehouseId)
    .map(lot => omit(lot, ['warehouseId']));
  return takeLots(partition(lots, lot => preferredLotIds.includes(lot.lotId)).flat(), quantity);
}

function findLot(
  lots: readonly StockLot[],
  warehouseId: string,
  lotId: string,
): StockLot | undefined {
  return lots.find(lot => lot.lotId === lotId && lot.warehouseId === warehouseId);
}

/** Adds (`sign` 1) or removes (`sign` -1) `movedLots`. Returns the non-empty lots, oldest first. */
export function changeLots(
  lots: readonly StockLot[],
  warehouseId: string,
  movedLots: readonly LotQuantity[],
  sign: number,
): StockLot[] {
  const changedLots = lots.map(lot => ({...lot}));
  for (const {lotId, lotNumber, quantity, receivedAt = 0} of movedLots) {
    const lot = findLot(changedLots, warehouseId, lotId);
    if (lot) {
      lot.quantity += sign * quantity;
    } else {
      changedLots.push({lotId, lotNumber, receivedAt, warehouseId, quantity: sign * quantity});
    }
  }
  return sortBy(
    changedLots.filter(lot => lot.quantity !== 0),
    ['receivedAt'],
  );
}

/** Returns the lots that `line` returns to, and a new lot named after `source` for the rest of its quantity. */
export function getReceiptLots(
  source: DocumentLink,
  {productId, quantity, lots = []}: ReceiptLine,
  receivedAt: Timestamp,
): LotQuantity[] {
  const newQuantity = quantity - sumBy(lots, lot => lot.quantity);
  if (newQuantity < 0) {
    throw new Error(`The lots of product ${productId} exceed the line quantity ${quantity}`);
  }
  const newLot = {lotId: source.id, lotNumber: source.number, quantity: newQuantity, receivedAt};
  return [...lots, newLot].filter(lot => lot.quantity > 0);
}

export function assertLotsOnHand(
  stock: Stock,
  warehouse: NamedEntry,
  lots: readonly LotQuantity[],
): void {
  for (const {lotId, lotNumber, quantity} of lots) {
    const remaining = findLot(stock.lots, warehouse.id, lotId)?.quantity ?? 0;
    if (remaining < quantity) {
      throw new AppError('stock.lotAlreadyIssued', {
        sku: stock.sku,
        warehouse: warehouse.name,
        lot: lotNumber,
        remaining,
      });
    }
  }
}
