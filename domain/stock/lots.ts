import {omit, partition, sortBy} from 'es-toolkit';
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

export function findLot(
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
