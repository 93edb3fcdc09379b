import {sortBy} from 'es-toolkit';
import {getWarehouse} from '../../domain/company/directory';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {isEndedEarly} from '../../domain/orders/progress';
import type {ShippingPlan} from '../../domain/shipping/records';
import {isPlanOpen} from '../../domain/shipping/shortfalls';
import {assertPlanChangeable, clearLocks, hasLocks} from '../../domain/shipping/stocking';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import type {Handler, Trigger} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {releaseLocks} from '../stock/ledger';
import {withdrawNote} from '../stockDocs/corrections';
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

export const reschedulePlan: Handler<'shipping.reschedule'> = async (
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

async function cancelPlan(
  context: CompanyContext,
  plan: ShippingPlan,
  reason: string,
): Promise<void> {
  const lines = plan.lines.map(line => ({
    productId: line.productId,
    quantity: line.lockedQuantity,
  }));
  await Promise.all([
    releaseLocks(context, {warehouseId: plan.warehouseId, lines}),
    plan.outbound && withdrawNote(context, plan.outbound.id, reason),
  ]);
  context.store.update('shippingPlans', plan.id, {
    status: 'cancelled',
    hasArrivals: false,
    lines: clearLocks(plan),
  });
  addHistory(context, 'shippingPlans', plan.id, 'core.cancelled', {reason});
}

/** Cancels the unshipped plans of an order that is cancelled or closed short. */
export const cancelPlansOfEndedOrder: Trigger<'orders'> = async (context, change) => {
  const order = change.after;
  if (order && isEndedEarly(change)) {
    const plans = await loadOrderPlans(context.store, order.id);
    await Promise.all(
      plans.filter(isPlanOpen).map(plan => cancelPlan(context, plan, order.endReason)),
    );
  }
};
