import {isEndedEarly} from '../../domain/orders/progress';
import type {ShippingPlan} from '../../domain/shipping/records';
import {isPlanOpen} from '../../domain/shipping/shortfalls';
import {clearLocks} from '../../domain/shipping/stocking';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import type {Trigger} from '../core/serverModule';
import {releaseLocks} from '../stock/ledger';
import {withdrawNote} from '../stockDocs/corrections';
import {loadOrderPlans} from './planning';

async function cancelShippingPlan(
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
  if (order && isEndedEarly(change) && order.plannedQuantity > 0) {
    const plans = await loadOrderPlans(context.store, order.id);
    await Promise.all(
      plans.filter(isPlanOpen).map(plan => cancelShippingPlan(context, plan, order.endReason)),
    );
  }
};
