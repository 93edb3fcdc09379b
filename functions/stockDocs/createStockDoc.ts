import type {Order} from '../../domain/orders/records';
import {toStockDocLines, type NewStockDocLine} from '../../domain/stockDocs/lines';
import {STOCK_DOC_PREFIXES, type StockDoc} from '../../domain/stockDocs/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';

export interface NewStockDoc
  extends
    Pick<StockDoc, 'kind' | 'status' | 'warehouseId'>,
    Partial<Pick<StockDoc, 'id' | 'toWarehouseId' | 'source' | 'partyName' | 'reason'>> {
  /** The sales order whose audience the note shares. */
  order?: Pick<Order, 'id' | 'ownerId' | 'sharedWith'>;
  lines: NewStockDocLine[];
}

/** Numbers and stores a note. Moves no stock: the caller posts it through the ledger. */
export async function createStockDoc(
  context: CompanyContext,
  {id, kind, status, warehouseId, order, lines, ...optionalFields}: NewStockDoc,
): Promise<StockDoc> {
  const {toWarehouseId = null, source = null, partyName = '', reason = ''} = optionalFields;
  const stockDoc = context.store.create('stockDocs', {
    id,
    number: await allocateNumber(context, STOCK_DOC_PREFIXES[kind]),
    kind,
    status,
    date: context.today,
    warehouseId,
    toWarehouseId,
    source,
    orderId: order?.id ?? null,
    ownerId: order ? order.ownerId : context.actorId,
    sharedWith: order?.sharedWith ?? [],
    partyName,
    reason,
    rejectionReason: '',
    approvedById: status === 'approved' ? context.actorId : null,
    reversal: null,
    lines: toStockDocLines(lines),
  });
  addHistory(context, 'stockDocs', stockDoc.id, 'core.created');
  return stockDoc;
}
