import {uniq} from 'es-toolkit';
import type {CurrentStock} from '../../domain/orders/currentStock';
import type {SalesLine} from '../../domain/orders/records';
import {getAvailable} from '../../domain/stock/levels';
import type {UnitOfWork} from '../core/UnitOfWork';

export async function loadCurrentStock(
  store: UnitOfWork,
  lines: readonly SalesLine[],
): Promise<CurrentStock[]> {
  const stocks = await store.getMany('stock', uniq(lines.map(line => line.productId)));
  return stocks.map(stock => ({
    productId: stock.id,
    unitCost: stock.unitCost,
    available: getAvailable(stock),
  }));
}
