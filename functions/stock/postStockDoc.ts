import {zipWith} from 'es-toolkit';
import type {PostedLine} from '../../domain/stock/postings';
import type {MovementSource, Stock} from '../../domain/stock/records';
import {toStockDocLines} from '../../domain/stockDocs/lines';
import type {StockDoc} from '../../domain/stockDocs/records';
import type {CompanyContext} from '../core/context';
import {createStockDoc, type NewStockDoc} from '../stockDocs/createStockDoc';

interface InternalStockDoc extends Pick<
  NewStockDoc,
  'kind' | 'warehouseId' | 'toWarehouseId' | 'reason'
> {
  lines: readonly {productId: string}[];
}

/** Creates an approved note from what `post` moves. `post` receives and returns one item per line, in line order. */
export async function postStockDoc(
  context: CompanyContext,
  {lines, ...fields}: InternalStockDoc,
  post: (source: MovementSource, stocks: Stock[]) => Promise<PostedLine[]>,
): Promise<StockDoc> {
  const [{id, number, kind}, stocks] = await Promise.all([
    createStockDoc(context, {...fields, status: 'approved', lines: []}),
    context.store.getMany(
      'stock',
      lines.map(line => line.productId),
    ),
  ]);
  const postedLines = await post({collection: 'stockDocs', id, number, kind}, stocks);
  return context.store.update('stockDocs', id, {
    lines: toStockDocLines(
      zipWith(stocks, postedLines, (stock, posted) => ({...stock, ...posted})),
    ),
  });
}
