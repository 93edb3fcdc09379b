import {buildReversalLines} from '../../domain/stockDocs/lines';
import type {StockDoc} from '../../domain/stockDocs/records';
import {toMovementSource} from '../../domain/stockDocs/rules';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {reverseMovements} from '../stock/ledger';
import {createStockDoc} from './createStockDoc';

/** Undoes the movements of the posted note `original`. Returns the linked reversal note. */
export async function reverseNote(
  context: CompanyContext,
  original: StockDoc,
  reason: string,
): Promise<StockDoc> {
  const {store} = context;
  const {id, number, warehouseId, toWarehouseId, orderId, partyName} = original;
  const source = {collection: 'stockDocs', id, number} as const;
  const reversal = await createStockDoc(context, {
    kind: 'reversal',
    status: 'approved',
    // A transfer is reversed in the opposite direction.
    ...(toWarehouseId ? {warehouseId: toWarehouseId, toWarehouseId: warehouseId} : {warehouseId}),
    source,
    order: orderId ? await store.get('orders', orderId) : undefined,
    partyName,
    reason,
    lines: [],
  });
  const entries = await reverseMovements(context, {
    source: toMovementSource(reversal),
    original: source,
  });
  store.update('stockDocs', id, {
    reversal: {collection: 'stockDocs', id: reversal.id, number: reversal.number},
  });
  addHistory(context, 'stockDocs', id, 'stockDocs.reversed', {number: reversal.number, reason});
  return store.update('stockDocs', reversal.id, {lines: buildReversalLines(original, entries)});
}
