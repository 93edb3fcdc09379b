import {getWarehouse} from '../../domain/company/directory';
import {AppError} from '../../domain/core/errors';
import type {ProductQuantity} from '../../domain/core/productLines';
import {toSavedRecord} from '../../domain/core/records';
import {toProductSnapshot, type ProductSnapshot} from '../../domain/products/records';
import {createPlanLines, derivePlanProgress, isPlanEditable} from '../../domain/purchasing/plans';
import type {PurchasePlan} from '../../domain/purchasing/records';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {createPurchasePlan} from './createPurchasePlan';

export function addProductSnapshots<Line extends ProductQuantity>(
  store: UnitOfWork,
  lines: readonly Line[],
): Promise<(Line & ProductSnapshot)[]> {
  return Promise.all(
    lines.map(async line => ({
      ...line,
      ...toProductSnapshot(await store.get('products', line.productId)),
    })),
  );
}

export const savePurchasePlan: Handler<'purchasing.savePlan'> = async (
  context,
  {id, version, ...fields},
) => {
  const {store, company} = context;
  getWarehouse(company, fields.warehouseId);
  const lines = await addProductSnapshots(store, fields.lines);
  if (version === 0) {
    return toSavedRecord(await createPurchasePlan(context, {...fields, id, demand: null, lines}));
  }
  if (!isPlanEditable(await store.get('purchasePlans', id))) {
    throw new AppError('purchasing.planNotEditable');
  }
  addHistory(context, 'purchasePlans', id, 'core.edited');
  return toSavedRecord(
    store.update('purchasePlans', id, {...fields, lines: createPlanLines(lines)}),
  );
};

export function markCancelled(store: UnitOfWork, {id, lines}: PurchasePlan): PurchasePlan {
  return store.update('purchasePlans', id, derivePlanProgress({status: 'cancelled', lines}));
}

export const cancelPurchasePlan: Handler<'purchasing.cancelPlan'> = async (
  context,
  {id, reason},
) => {
  const plan = await context.store.get('purchasePlans', id);
  if (plan.status !== 'open') {
    throw new AppError('purchasing.planNotOpen', {number: plan.number});
  }
  addHistory(context, 'purchasePlans', id, 'core.cancelled', {reason});
  return toSavedRecord(markCancelled(context.store, plan));
};

export const acknowledgeArrival: Handler<'purchasing.acknowledgeArrival'> = ({store}, {id}) =>
  toSavedRecord(store.update('purchasePlans', id, {hasArrivals: false}));
