import type {RecordLink} from '../../domain/registry/records';
import {getSupplies, type Supply} from '../../domain/stock/supplies';
import type {UnitOfWork} from '../core/UnitOfWork';
import {getLinkFilters} from '../core/linkFilters';

/** Returns what is still on its way for the shipping plan or production plan `demand`. */
export async function loadSupplies(store: UnitOfWork, demand: RecordLink): Promise<Supply[]> {
  const [purchasePlans, productionPlans] = await Promise.all([
    store.query('purchasePlans', {filters: getLinkFilters('demand', demand)}),
    store.query('productionPlans', {filters: getLinkFilters('demand', demand)}),
  ]);
  return [...purchasePlans, ...productionPlans].flatMap(getSupplies);
}
