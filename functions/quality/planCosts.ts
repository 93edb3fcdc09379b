import {MAX_OPEN_PLANS} from '../../domain/planning/openPlans';
import {toPlanRow} from '../../domain/planning/planRows';
import {
  getPlannedUnitCost,
  getUnitCost,
  getWorkInProgressCost,
} from '../../domain/production/planCost';
import {isPlanStarted} from '../../domain/production/progress';
import type {WorkInProgressRow} from '../../domain/quality/operations';
import type {Context} from '../core/context';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';

const FINISHED_PLAN_COUNT = 12;

export async function loadWorkInProgress(context: Context): Promise<WorkInProgressRow[]> {
  const {rows: plans} = await listVisibleRecords(context, 'productionPlans', {
    filters: [['status', '==', 'released']],
    limit: MAX_OPEN_PLANS,
  });
  return plans
    .filter(
      plan => isPlanStarted(plan) || plan.materials.some(({heldQuantity}) => heldQuantity > 0),
    )
    .map(plan => ({...toPlanRow(plan), totalCost: getWorkInProgressCost(plan)}));
}

export const listFinishedPlans: Handler<'quality.listFinishedPlans'> = async (context, {id}) => {
  const {rows: plans} = await listVisibleRecords(context, 'productionPlans', {
    filters: [
      ['status', '==', 'done'],
      ['productId', '==', id],
    ],
    limit: FINISHED_PLAN_COUNT,
  });
  return plans.map(plan => ({
    ...toPlanRow(plan),
    unitCost: getUnitCost(plan),
    plannedUnitCost: getPlannedUnitCost(plan),
  }));
};
