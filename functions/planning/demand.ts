import {uniq} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {
  findUncoveredNeeds,
  getShipmentNeeds,
  getUnplannedOrderNeeds,
  type OrderNeed,
  type UncoveredNeed,
} from '../../domain/planning/demand';
import {MAX_OPEN_PLANS} from '../../domain/planning/openPlans';
import type {ShippingPlan} from '../../domain/shipping/records';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {createProductionPlan} from '../production/createProductionPlan';
import {getLoadedStock} from '../routes/loadBomGraph';
import {loadUnstockedShippingPlans} from './loadSnapshot';
import {queryAnyOf} from '../routes/queryAnyOf';

/** Keeps the needs for products with a route that available stock does not cover. */
async function netNeeds(store: UnitOfWork, needs: readonly OrderNeed[]): Promise<UncoveredNeed[]> {
  // A query bills only its matches, and most ordered products have no route.
  const routes = await queryAnyOf(store, 'routes', [
    'productId',
    'in',
    uniq(needs.map(need => need.productId)),
  ]);
  const madeIds = routes.map(route => route.id);
  await store.getMany('stock', madeIds);
  return findUncoveredNeeds(
    needs.filter(need => madeIds.includes(need.productId)),
    productId => getLoadedStock(store, productId),
  );
}

export async function loadUncoveredNeeds(
  store: UnitOfWork,
  shippingPlans: readonly ShippingPlan[],
): Promise<UncoveredNeed[]> {
  const unplannedOrders = await store.query('orders', {
    filters: [
      ['status', '==', 'closed'],
      ['plannedQuantity', '==', 0],
    ],
    limit: MAX_OPEN_PLANS,
  });
  return netNeeds(store, [
    ...shippingPlans.flatMap(getShipmentNeeds),
    ...unplannedOrders.flatMap(getUnplannedOrderNeeds),
  ]);
}

/** A planner sees every order's need without access to orders, so a row names no customer and no price. */
export const listDemand: Handler<'planning.listDemand'> = async ({store}) =>
  loadUncoveredNeeds(store, await loadUnstockedShippingPlans(store));

export const planDemand: Handler<'planning.planDemand'> = async (
  context,
  {shippingPlanId, productId},
) => {
  const {store} = context;
  const [{id, number, orderId, orderNumber, warehouseId, shipDate}, shippingPlans] =
    await Promise.all([
      store.get('shippingPlans', shippingPlanId),
      loadUnstockedShippingPlans(store),
    ]);
  const productNeeds = shippingPlans
    .flatMap(getShipmentNeeds)
    .filter(need => need.productId === productId);
  const need = (await netNeeds(store, productNeeds)).find(({shipment}) => shipment?.id === id);
  if (!need) {
    throw new AppError('planning.demandCovered', {orderNumber});
  }
  const plan = await createProductionPlan(context, {
    productId,
    quantity: need.quantity,
    dueDate: shipDate,
    warehouseId,
    demand: {collection: 'shippingPlans', id, number},
    orderId,
  });
  return toSavedRecord(plan);
};
