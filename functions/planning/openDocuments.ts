import {MAX_OPEN_PLANS} from '../../domain/planning/openPlans';
import type {ProductionPlan} from '../../domain/production/records';
import type {ShippingPlan} from '../../domain/shipping/records';
import type {UnitOfWork} from '../core/UnitOfWork';

export interface OpenDocuments {
  openPlans: ProductionPlan[];
  waitingShipments: ShippingPlan[];
}

/** Returns the draft and released plans of `productId`, or of every product, soonest due first. */
export function loadOpenPlans(store: UnitOfWork, productId?: string): Promise<ProductionPlan[]> {
  return store.query('productionPlans', {
    filters: [
      ['status', 'in', ['draft', 'released']],
      ['productId', '==', productId],
    ],
    orderBy: ['dueDate', 'asc'],
    limit: MAX_OPEN_PLANS,
  });
}

/** Returns the shipping plans, with `productId` or any product, that are not fully locked, soonest first. */
export function loadWaitingShipments(
  store: UnitOfWork,
  productId?: string,
): Promise<ShippingPlan[]> {
  return store.query('shippingPlans', {
    filters: [
      ['productIds', 'array-contains', productId],
      ['status', 'in', ['planned', 'stocking']],
    ],
    orderBy: ['shipDate', 'asc'],
    limit: MAX_OPEN_PLANS,
  });
}

export async function loadOpenDocuments(store: UnitOfWork): Promise<OpenDocuments> {
  const [openPlans, waitingShipments] = await Promise.all([
    loadOpenPlans(store),
    loadWaitingShipments(store),
  ]);
  return {openPlans, waitingShipments};
}
