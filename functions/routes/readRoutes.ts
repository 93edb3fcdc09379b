import {uniq} from 'es-toolkit';
import {toProductSnapshot} from '../../domain/products/records';
import type {ComponentLine, RouteRow} from '../../domain/routes/operations';
import {calculatePlannedCost, createPlannedCostLookup} from '../../domain/routes/plannedCost';
import type {BomLine, Route} from '../../domain/routes/records';
import {getAvailable} from '../../domain/stock/levels';
import {mapPage, queryPage} from '../core/pages';
import type {Handler} from '../core/serverModule';
import {getLoadedStock, loadBomGraph, refreshBomSnapshots} from './loadBomGraph';
import {loadWorkshop} from './workshop';

const MISSING_ROUTE = {version: 0, steps: [], bom: []};

function toRouteRow(route: Route): RouteRow {
  return {
    ...toProductSnapshot(route),
    id: route.id,
    stepNames: route.steps.map(step => step.name),
    componentCount: route.componentIds.length,
  };
}

export const listRoutes: Handler<'routes.list'> = async ({store}, {componentId, cursor}) =>
  mapPage(
    await queryPage(store, 'routes', {
      filters: [['componentIds', 'array-contains', componentId]],
      orderBy: ['sku', 'asc'],
      cursor,
    }),
    toRouteRow,
  );

export const getRoute: Handler<'routes.get'> = async (context, {id}) => {
  const {store} = context;
  const [product, graph, {workCenters}, usedIn] = await Promise.all([
    store.get('products', id),
    loadBomGraph(store, [id]),
    loadWorkshop(context),
    listRoutes(context, {componentId: id}),
  ]);
  const getPlannedCost = createPlannedCostLookup(
    graph,
    productId => getLoadedStock(store, productId).unitCost,
  );

  function toComponentLines(bom: readonly BomLine[]): ComponentLine[] {
    return refreshBomSnapshots(store, bom).map(line => ({
      ...line,
      available: getAvailable(getLoadedStock(store, line.productId)),
      unitCost: getPlannedCost(line.productId),
    }));
  }

  const route = graph.get(id) ?? MISSING_ROUTE;
  const bom = toComponentLines(route.bom);
  const subAssemblies = [...graph.values()]
    .filter(subRoute => subRoute.id !== id)
    .map(subRoute => ({productId: subRoute.id, lines: toComponentLines(subRoute.bom)}));
  const unvaluedLines = [...bom, ...subAssemblies.flatMap(assembly => assembly.lines)].filter(
    line => line.unitCost === null && !graph.has(line.productId),
  );
  return {
    product: toProductSnapshot(product),
    version: route.version,
    steps: route.steps,
    bom,
    subAssemblies,
    plannedCost: calculatePlannedCost(route, getPlannedCost),
    unknownCostSkus: uniq(unvaluedLines.map(line => line.sku)),
    usedIn,
    workCenters,
  };
};
