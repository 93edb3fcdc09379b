import {isEqual, sumBy} from 'es-toolkit';
import {
  getSupplies,
  getSupplyLines,
  type Supply,
  type SupplyPlan,
} from '../../domain/stock/supplies';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import type {Change} from '../core/UnitOfWork';

interface SupplyState {
  demandId: string | undefined;
  receivedQuantity: number;
  supplies: Supply[];
}

function getSupplyState(plan: SupplyPlan): SupplyState {
  return {
    demandId: plan.demand?.id,
    receivedQuantity: sumBy(getSupplyLines(plan), line => line.receivedQuantity),
    supplies: getSupplies(plan),
  };
}

async function removeSupply(
  {store}: CompanyContext,
  planId: string,
  supplyId: string,
): Promise<void> {
  const {supplies} = await store.get('shippingPlans', planId);
  store.updateKeepingVersion('shippingPlans', planId, {
    supplies: supplies.filter(supply => supply.id !== supplyId),
  });
}

/** Keeps a shipping plan's `supplies` current, and flags an arrival so that the clerk gets a task. */
export async function mirrorSupply(
  context: CompanyContext,
  {id, before, after}: Change<SupplyPlan>,
): Promise<void> {
  if (before?.demand?.collection === 'shippingPlans' && before.demand.id !== after?.demand?.id) {
    await removeSupply(context, before.demand.id, id);
  }
  if (after?.demand?.collection !== 'shippingPlans') {
    return;
  }
  const previous = before && getSupplyState(before);
  const current = getSupplyState(after);
  if (isEqual(previous, current)) {
    return;
  }
  const plan = await context.store.get('shippingPlans', after.demand.id);
  const isAwaitingGoods = plan.status === 'planned' || plan.status === 'stocking';
  const hasNewArrival =
    isAwaitingGoods && current.receivedQuantity > (previous?.receivedQuantity ?? 0);
  context.store.updateKeepingVersion('shippingPlans', plan.id, {
    supplies: [...plan.supplies.filter(supply => supply.id !== id), ...current.supplies],
    hasArrivals: plan.hasArrivals || hasNewArrival,
  });
  if (!before) {
    addHistory(context, 'shippingPlans', plan.id, 'shipping.supplyPlanned', {number: after.number});
  }
  if (hasNewArrival) {
    addHistory(context, 'shippingPlans', plan.id, 'shipping.supplyArrived', {number: after.number});
  }
}
