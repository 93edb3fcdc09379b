import {compact, uniq} from 'es-toolkit';
import {toProductSnapshot} from '../../domain/products/records';
import type {BomLine, Route} from '../../domain/routes/records';
import type {BomLineInput} from '../../domain/routes/schemas';
import type {Stock} from '../../domain/stock/records';
import type {UnitOfWork} from '../core/UnitOfWork';

/**
 * Loads the routes of `productIds` and of their components at every depth, in one round trip per level.
 * Also loads each product's stock record, for `getLoadedStock`.
 */
export async function loadBomGraph(
  store: UnitOfWork,
  productIds: readonly string[],
): Promise<Map<string, Route>> {
  const graph = new Map<string, Route>();
  let levelIds = uniq(productIds);
  while (levelIds.length > 0) {
    const [foundRoutes] = await Promise.all([
      Promise.all(levelIds.map(id => store.find('routes', id))),
      store.getMany('stock', levelIds),
    ]);
    const routes = compact(foundRoutes);
    routes.forEach(route => graph.set(route.id, route));
    levelIds = uniq(routes.flatMap(route => route.componentIds)).filter(id => !graph.has(id));
  }
  return graph;
}

export function getLoadedStock(store: UnitOfWork, productId: string): Stock {
  const stock = store.peek('stock', productId);
  if (!stock) {
    throw new Error(`Record stock/${productId} has not been loaded`);
  }
  return stock;
}

/** Renaming a component does not rewrite every route that uses it, so names come from its loaded stock record. */
export function refreshBomSnapshots(store: UnitOfWork, bom: readonly BomLineInput[]): BomLine[] {
  return bom.map(line => ({...line, ...toProductSnapshot(getLoadedStock(store, line.productId))}));
}
