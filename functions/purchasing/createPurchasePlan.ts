import type {ProductLine} from '../../domain/core/productLines';
import {createPlanLines} from '../../domain/purchasing/plans';
import type {PurchasePlan} from '../../domain/purchasing/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';

export interface NewPurchasePlan
  extends
    Pick<PurchasePlan, 'demand' | 'warehouseId' | 'dueDate'>,
    Partial<Pick<PurchasePlan, 'id' | 'note'>> {
  lines: ProductLine[];
}

/** The trigger on `purchasePlans` adds the quantities to each product's `incoming`. */
export async function createPurchasePlan(
  context: CompanyContext,
  {id, demand, warehouseId, dueDate, note = '', lines}: NewPurchasePlan,
): Promise<PurchasePlan> {
  const plan = context.store.create('purchasePlans', {
    id,
    number: await allocateNumber(context, 'PP'),
    status: 'open',
    ownerId: context.actorId,
    sharedWith: ['purchase'],
    demand,
    warehouseId,
    dueDate,
    note,
    hasArrivals: false,
    lines: createPlanLines(lines),
  });
  addHistory(context, 'purchasePlans', plan.id, 'core.created');
  return plan;
}
