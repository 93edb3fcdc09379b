import {zipWith} from 'es-toolkit';
import {canSeeField} from '../../domain/access/hiddenFields';
import {getWarehouse} from '../../domain/company/directory';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {calculateCountDifference} from '../../domain/stock/counts';
import type {Handler} from '../core/serverModule';
import {adjustStock, revalueStock, transferStock} from './ledger';
import {postStockDoc} from './postStockDoc';

export const postCount: Handler<'stock.postCount'> = async (context, input) => {
  const warehouse = getWarehouse(context.company, input.warehouseId);
  const stockDoc = await postStockDoc(
    context,
    {...input, kind: 'count'},
    async (source, stocks) => {
      const lines = zipWith(stocks, input.lines, (stock, line) =>
        calculateCountDifference(stock, warehouse, line),
      );
      const postedLines = await adjustStock(context, {source, warehouseId: warehouse.id, lines});
      return zipWith(postedLines, input.lines, (posted, {quantity}) => ({
        ...posted,
        countedQuantity: quantity,
      }));
    },
  );
  return toSavedRecord(stockDoc);
};

export const postAdjustment: Handler<'stock.postAdjustment'> = async (context, input) => {
  const stockDoc = await postStockDoc(context, {...input, kind: 'adjustment'}, source =>
    adjustStock(context, {...input, source}),
  );
  return toSavedRecord(stockDoc);
};

export const postTransfer: Handler<'stock.postTransfer'> = async (context, input) => {
  if (input.warehouseId === input.toWarehouseId) {
    throw new AppError('stock.sameWarehouse');
  }
  const stockDoc = await postStockDoc(context, {...input, kind: 'transfer'}, source =>
    transferStock(context, {...input, source}),
  );
  return toSavedRecord(stockDoc);
};

export const postRevaluation: Handler<'stock.postRevaluation'> = async (
  context,
  {id: productId, unitCost, reason},
) => {
  if (!canSeeField(context.role, 'unitCost')) {
    throw new AppError('core.forbidden');
  }
  const stock = await context.store.get('stock', productId);
  const warehouseId = stock.levels.find(level => level.onHand > 0)?.warehouseId;
  if (warehouseId === undefined) {
    throw new AppError('stock.nothingToRevalue', {sku: stock.sku});
  }
  const stockDoc = await postStockDoc(
    context,
    {kind: 'revaluation', warehouseId, reason, lines: [{productId}]},
    async source => {
      const totalCost = await revalueStock(context, {source, productId, unitCost});
      const unitCostChange = {from: stock.unitCost, to: unitCost};
      return [{productId, quantity: stock.onHand, totalCost, lots: [], unitCostChange}];
    },
  );
  return toSavedRecord(stockDoc);
};
