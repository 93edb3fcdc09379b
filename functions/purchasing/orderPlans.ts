import {getEntryName} from '../../domain/company/directory';
import {AppError} from '../../domain/core/errors';
import type {PurchasePlan} from '../../domain/purchasing/records';
import type {DocumentLink} from '../../domain/registry/records';
import type {Context} from '../core/context';
import {getVisibleRecord} from '../core/scopedReads';

export function toPlanLink({id, number}: PurchasePlan): DocumentLink {
  return {collection: 'purchasePlans', id, number};
}

export function loadVisiblePlans(
  context: Context,
  planIds: readonly string[],
): Promise<PurchasePlan[]> {
  return Promise.all(planIds.map(planId => getVisibleRecord(context, 'purchasePlans', planId)));
}

/** Goods delivered to another warehouse could not be locked by whoever waits for them. */
export function assertSameWarehouse(
  {company}: Context,
  plans: readonly PurchasePlan[],
  warehouseId: string,
): void {
  const plan = plans.find(candidate => candidate.warehouseId !== warehouseId);
  if (plan) {
    throw new AppError('purchasing.otherWarehouse', {
      number: plan.number,
      warehouse: getEntryName(company.warehouses, plan.warehouseId),
    });
  }
}
