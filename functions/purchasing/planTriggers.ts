import {diffQuantities, type ProductQuantity} from '../../domain/core/productLines';
import type {PurchasePlan} from '../../domain/purchasing/records';
import type {Supply} from '../../domain/stock/supplies';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {getLinkFilters} from '../core/linkFilters';
import type {Trigger} from '../core/serverModule';
import type {Change} from '../core/UnitOfWork';
import {changeIncoming} from '../stock/ledger';
import {markCancelled} from './plans';

interface DemandPlan {
  number: string;
  status: string;
  isClosedEarly?: boolean;
  /** Only a shipping plan lists its supplies. */
  supplies?: Supply[];
}

function isAbandoned(plan: DemandPlan | undefined): boolean {
  return plan?.status === 'cancelled' || plan?.isClosedEarly === true;
}

/** Cancels the unfinished purchase plans of a shipping plan or production plan that is cancelled or closed early. */
export async function cancelPlansOfDemand(
  context: CompanyContext,
  {before, after, ...demand}: Change<DemandPlan>,
): Promise<void> {
  if (!after || !isAbandoned(after) || isAbandoned(before) || after.supplies?.length === 0) {
    return;
  }
  const plans = await context.store.query('purchasePlans', {
    filters: getLinkFilters('demand', demand),
  });
  for (const plan of plans) {
    if (plan.status !== 'cancelled' && plan.lines.some(line => line.incomingQuantity > 0)) {
      markCancelled(context.store, plan);
      addHistory(context, 'purchasePlans', plan.id, 'purchasing.demandCancelled', {
        number: after.number,
      });
    }
  }
}

function getIncomingLines(plan: PurchasePlan | undefined): ProductQuantity[] {
  return (
    plan?.lines.map(line => ({productId: line.productId, quantity: line.incomingQuantity})) ?? []
  );
}

export const syncPlanIncoming: Trigger<'purchasePlans'> = (context, {before, after}) =>
  changeIncoming(context, diffQuantities(getIncomingLines(before), getIncomingLines(after)));
