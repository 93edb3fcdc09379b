import {getWarehouse} from '../../domain/company/directory';
import {CATALOG_PAGE_SIZE} from '../../domain/products/changeCursor';
import {toProductSnapshot} from '../../domain/products/records';
import {getStockFigures} from '../../domain/stock/stockFigures';
import {mapPage, queryPage} from '../core/pages';
import type {Handler} from '../core/serverModule';

export const listStock: Handler<'stock.list'> = async ({store, company}, {warehouseId, cursor}) => {
  const warehouse = warehouseId === undefined ? undefined : getWarehouse(company, warehouseId);
  const page = await queryPage(store, 'stock', {
    orderBy: ['sku', 'asc'],
    cursor,
    limit: CATALOG_PAGE_SIZE,
  });
  return mapPage(page, stock => ({
    id: stock.id,
    ...toProductSnapshot(stock),
    ...getStockFigures(stock, warehouse?.id),
    unitCost: stock.unitCost,
  }));
};

export const listMovements: Handler<'stock.listMovements'> = ({store}, {id, cursor}) =>
  queryPage(store, 'movements', {
    filters: [['productId', '==', id]],
    orderBy: ['sequence', 'desc'],
    cursor,
  });
