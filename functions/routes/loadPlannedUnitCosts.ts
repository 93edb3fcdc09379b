import type {Decimal} from '../../domain/core/decimal';
import {createPlannedCostLookup} from '../../domain/routes/plannedCost';
import type {UnitOfWork} from '../core/UnitOfWork';
import {getLoadedStock, loadBomGraph} from './loadBomGraph';

/** Returns each product's average cost, else its rolled-up route cost, else null, by product id. */
export async function loadPlannedUnitCosts(
  store: UnitOfWork,
  productIds: readonly string[],
): Promise<Map<string, Decimal | null>> {
  const stocks = await store.getMany('stock', productIds);
  const unvaluedIds = stocks.filter(stock => stock.unitCost === null).map(stock => stock.id);
  const getPlannedCost = createPlannedCostLookup(
    await loadBomGraph(store, unvaluedIds),
    productId => getLoadedStock(store, productId).unitCost,
  );
  return new Map(productIds.map(productId => [productId, getPlannedCost(productId)]));
}
