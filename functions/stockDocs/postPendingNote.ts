import {zipWith} from 'es-toolkit';
import {getRestockLines} from '../../domain/afterSales/returns';
import type {ProductQuantity} from '../../domain/core/productLines';
import {valueReceiptLines} from '../../domain/purchasing/receipts';
import {toStockDocLines} from '../../domain/stockDocs/lines';
import type {StockDoc, StockDocLine} from '../../domain/stockDocs/records';
import {toMovementSource} from '../../domain/stockDocs/rules';
import type {CompanyContext} from '../core/context';
import {issueStock, receiveStock, type PostedLine} from '../stock/ledger';

async function postMovements(
  context: CompanyContext,
  note: StockDoc,
  scrappedLines: readonly ProductQuantity[],
): Promise<PostedLine[]> {
  const {store} = context;
  const {kind, source, orderId, warehouseId, lines} = note;
  const posting = {source: toMovementSource(note), warehouseId};
  if (kind === 'outbound' || kind === 'exchangeOut') {
    const from = kind === 'outbound' ? 'locked' : 'available';
    return issueStock(context, {...posting, from, lines});
  }
  if (kind === 'inbound' && source) {
    const purchaseOrder = await store.get('purchaseOrders', source.id);
    return receiveStock(context, {...posting, lines: valueReceiptLines(purchaseOrder, lines)});
  }
  if (kind === 'returnIn' && orderId) {
    const order = await store.get('orders', orderId);
    return receiveStock(context, {...posting, lines: getRestockLines(order, note, scrappedLines)});
  }
  throw new Error(`Stock note ${note.id} of kind ${kind} cannot be posted by an approval`);
}

/** Moves the stock of a pending note. Returns its lines with the values and lots that moved. */
export async function postPendingNote(
  context: CompanyContext,
  note: StockDoc,
  scrappedLines: readonly ProductQuantity[],
): Promise<StockDocLine[]> {
  const {store} = context;
  // One round trip loads what the posting and the triggers on the note will read.
  await Promise.all([
    note.source && store.get(note.source.collection, note.source.id),
    note.orderId && store.get('orders', note.orderId),
    store.getMany(
      'stock',
      note.lines.map(line => line.productId),
    ),
  ]);
  const postedLines = await postMovements(context, note, scrappedLines);
  return toStockDocLines(
    zipWith(note.lines, postedLines, (line, {quantity, totalCost, lots}) => ({
      ...line,
      totalCost,
      lots,
      ...(note.kind === 'returnIn' && {scrappedQuantity: line.quantity - quantity}),
    })),
  );
}
