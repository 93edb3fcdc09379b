import {buildEmptyStock} from '../../domain/stock/emptyStock';
import {Ledger} from '../../domain/stock/Ledger';
import type {MovementKind, MovementSource} from '../../domain/stock/records';

export const MAIN = {id: 'main', name: 'Main'};
export const PORT = {id: 'port', name: 'Port'};
export const PADS = 'BP-1210';
export const DISCS = 'BD-3120';

/** A ledger of two products without stock, whose ids equal their SKUs. */
export function createLedger(unitCost: string | null = null) {
  const stocks = [PADS, DISCS].map(id => ({
    id,
    version: 1,
    createdAt: 0,
    updatedAt: 0,
    ...buildEmptyStock({productId: id, sku: id, name: id, unit: 'piece'}, unitCost),
  }));
  return new Ledger(stocks, 1000);
}

export function createSource(number: string, kind: MovementKind = 'adjustment'): MovementSource {
  return {collection: 'stockDocs', id: number, number, kind};
}
