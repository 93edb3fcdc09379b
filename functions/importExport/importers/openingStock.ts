import {groupBy} from 'es-toolkit';
import type {Company, NamedEntry} from '../../../domain/company/records';
import {AppError} from '../../../domain/core/errors';
import {normalizeSearchText} from '../../../domain/core/searchText';
import type {ImportValues} from '../../../domain/importExport/importValues';
import {getSkuKey} from '../../../domain/products/productFields';
import type {OpeningLine} from '../../../domain/stock/operations';
import type {Context} from '../../core/context';
import {findProductIdsBySku} from '../../products/skuIndex';
import {postOpeningStock} from '../../stock/openingStock';
import {toProblem} from '../problems';
import type {Importer} from './importer';

type StockValues = ImportValues['openingStock'];

function resolveWarehouse(
  {warehouses}: Company,
  name: string | undefined,
  defaultId: string | undefined,
): NamedEntry {
  const warehouse = warehouses.find(candidate =>
    name === undefined
      ? defaultId === undefined || candidate.id === defaultId
      : normalizeSearchText(candidate.name) === normalizeSearchText(name),
  );
  if (!warehouse) {
    throw new AppError('importExport.unknownWarehouse', {
      name: name ?? '',
      names: warehouses.map(candidate => candidate.name).join(', '),
    });
  }
  return warehouse;
}

async function resolveLine(
  {store, company}: Context,
  {sku, quantity, unitCost, warehouse: warehouseName}: StockValues,
  defaultWarehouseId: string | undefined,
): Promise<OpeningLine & {warehouseId: string}> {
  if (quantity === 0) {
    throw new AppError('importExport.zeroQuantity');
  }
  const warehouse = resolveWarehouse(company, warehouseName, defaultWarehouseId);
  const [productId] = await findProductIdsBySku(store, [sku]);
  if (!productId) {
    throw new AppError('importExport.unknownSku', {sku});
  }
  // A level stays when its stock is sold, so a second run adds nothing even then.
  const {levels} = await store.get('stock', productId);
  if (levels.some(level => level.warehouseId === warehouse.id)) {
    throw new AppError('importExport.alreadyStocked', {warehouse: warehouse.name});
  }
  return {warehouseId: warehouse.id, productId, quantity, unitCost};
}

export const openingStockImporter: Importer<StockValues> = {
  getKey: ({sku, warehouse = ''}) => `${normalizeSearchText(warehouse)} ${getSkuKey(sku)}`,

  async writeRows(context, rows, target) {
    const results = await Promise.all(
      rows.map(row => resolveLine(context, row, target.warehouseId).catch(toProblem)),
    );
    const linesByWarehouse = groupBy(
      results.filter(result => 'productId' in result),
      line => line.warehouseId,
    );
    for (const [warehouseId, lines] of Object.entries(linesByWarehouse)) {
      await postOpeningStock(context, {warehouseId, lines});
    }
    return results.map(result => ('productId' in result ? null : result));
  },
};
