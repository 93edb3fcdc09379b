import {uniq} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {
  findUncoveredNeeds,
  getFreeStock,
  getShipmentNeeds,
  getUnplannedOrderNeeds,
  type UncoveredNeed,
} from '../../domain/planning/demand';
import {MAX_OPEN_PLANS} from '../../domain/planning/openPlans';
import {queryAnyOf} from '../core/queryAnyOf';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {createProductionPlan} from '../production/createProductionPlan';
import {
  loadOpenDocuments,
  loadOpenPlans,
  loadWaitingShipments,
  type OpenDocuments,
} from './openDocuments';

/** Returns what closed orders still need of products with a route. */
export async function loadUncoveredNeeds(
  store: UnitOfWork,
  {openPlans, waitingShipments}: OpenDocuments,
): Promise<UncoveredNeed[]> {
  const unplannedOrders = await store.query('orders', {
    filters: [
      ['status', '==', 'closed'],
      ['plannedQuantity', '==', 0],
    ],
    limit: MAX_OPEN_PLANS,
  });
  const needs = [
    ...waitingShipments.flatMap(getShipmentNeeds),
    ...unplannedOrders.flatMap(getUnplannedOrderNeeds),
  ];
  const productIds = uniq(needs.map(need => need.productId));
  // A query bills only its matches, and most ordered products have no route.
  const routes = await queryAnyOf(store, 'routes', ['productId', 'in', productIds]);
  const madeIds = routes.map(route => route.id);
  return findUncoveredNeeds(
    needs.filter(need => madeIds.includes(need.productId)),
    getFreeStock(await store.getMany('stock', madeIds), openPlans),
  );
}

/** A planner sees every order's need without access to orders, so a row names no customer and no price. */
export const listDemand: Handler<'planning.listDemand'> = async ({store}) =>
  loadUncoveredNeeds(store, await loadOpenDocuments(store));

export const planDemand: Handler<'planning.planDemand'> = async (
  context,
  {shippingPlanId, productId},
) => {
  const {store} = context;
  const [shippingPlan, stock, openPlans] = await Promise.all([
    store.get('shippingPlans', shippingPlanId),
    store.get('stock', productId),
    loadOpenPlans(store, productId),
  ]);
  const freeStock = getFreeStock([stock], openPlans);
  // Other shipments affect the result only by taking free stock first.
  const shipments = freeStock.some(({quantity}) => quantity > 0)
    ? await loadWaitingShipments(store, productId)
    : [shippingPlan];
  const {id, number, orderId, orderNumber, warehouseId, shipDate} = shippingPlan;
  const need = findUncoveredNeeds(shipments.flatMap(getShipmentNeeds), freeStock).find(
    other => other.shipment?.id === id && other.productId === productId,
  );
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
