import type {AfterSale} from '../../domain/afterSales/records';
import {mergeProductLines, type ProductLine} from '../../domain/core/productLines';
import type {DocumentLink} from '../../domain/registry/records';
import type {StockDoc} from '../../domain/stockDocs/records';
import type {CompanyContext} from '../core/context';
import {createStockDoc} from '../stockDocs/createStockDoc';

export function toCaseLink({id, number}: AfterSale): DocumentLink {
  return {collection: 'afterSales', id, number};
}

export function createCaseNote(
  context: CompanyContext,
  afterSale: AfterSale,
  {
    kind,
    warehouseId,
    lines,
  }: Pick<StockDoc, 'kind' | 'warehouseId'> & {lines: readonly ProductLine[]},
): Promise<StockDoc> {
  const {orderId, ownerId, sharedWith, customerName, reason} = afterSale;
  return createStockDoc(context, {
    kind,
    status: 'pending',
    warehouseId,
    source: toCaseLink(afterSale),
    order: {id: orderId, ownerId, sharedWith},
    partyName: customerName,
    reason,
    lines: mergeProductLines(lines),
  });
}
