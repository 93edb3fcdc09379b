import {sortBy} from 'es-toolkit';
import {getWarehouse} from '../../domain/company/directory';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import type {ShippingPlan} from '../../domain/shipping/records';
import {assertPlanChangeable, hasLocks} from '../../domain/shipping/stocking';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {createShippingPlan} from './createShippingPlan';

/** Returns the shipping plans of one order, oldest first. */
export async function loadOrderPlans(store: UnitOfWork, orderId: string): Promise<ShippingPlan[]> {
  const plans = await store.query('shippingPlans', {filters: [['orderId', '==', orderId]]});
  return sortBy(plans, ['createdAt']);
}

export async function getChangeablePlan(store: UnitOfWork, id: string): Promise<ShippingPlan> {
  const plan = await store.get('shippingPlans', id);
  assertPlanChangeable(plan);
  return plan;
}

export const createPlanForOrder: Handler<'shipping.createPlan'> = async (
  context,
  {id, ...schedule},
) => {
  const order = await context.store.get('orders', id);
  if (order.status !== 'closed') {
    throw new AppError('shipping.orderNotClosed', {number: order.number});
  }
  const [existingPlan] = await loadOrderPlans(context.store, id);
  if (existingPlan) {
    throw new AppError('shipping.alreadyPlanned', {number: existingPlan.number});
  }
  return toSavedRecord(await createShippingPlan(context, order, schedule));
};

export const rescheduleShippingPlan: Handler<'shipping.reschedule'> = async (
  context,
  {id, warehouseId, shipDate},
) => {
  const plan = await getChangeablePlan(context.store, id);
  const warehouse = getWarehouse(context.company, warehouseId);
  const isWarehouseChanged = warehouseId !== plan.warehouseId;
  if (isWarehouseChanged && (hasLocks(plan) || plan.outbound)) {
    throw new AppError('shipping.warehouseInUse');
  }
  addHistory(context, 'shippingPlans', id, 'shipping.rescheduled', {
    date: shipDate,
    warehouse: warehouse.name,
  });
  return toSavedRecord(
    context.store.update('shippingPlans', id, {
      warehouseId,
      shipDate,
      status: isWarehouseChanged ? 'planned' : plan.status,
    }),
  );
};
