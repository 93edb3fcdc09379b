import type {RecordLink} from '../../domain/registry/records';
import type {Supply} from '../../domain/stock/supplies';
import type {UnitOfWork} from '../core/UnitOfWork';
import {getLinkFilters} from '../core/linkFilters';

/** Returns what is still on its way for the shipping plan or production plan `demand`. */
export async function loadSupplies(store: UnitOfWork, demand: RecordLink): Promise<Supply[]> {
  const [purchasePlans, productionPlans] = await Promise.all([
    store.query('purchasePlans', {filters: getLinkFilters('demand', demand)}),
    store.query('productionPlans', {filters: getLinkFilters('demand', demand)}),
  ]);
  const purchases = purchasePlans.flatMap(({id, number, dueDate, lines}) =>
    lines.map(({productId, incomingQuantity}): Supply => ({
      collection: 'purchasePlans',
      id,
      number,
      dueDate,
      productId,
      incomingQuantity,
    })),
  );
  const productions = productionPlans.map(
    ({id, number, dueDate, productId, incomingQuantity}): Supply => ({
      collection: 'productionPlans',
      id,
      number,
      dueDate,
      productId,
      incomingQuantity,
    }),
  );
  return [...purchases, ...productions].filter(supply => supply.incomingQuantity > 0);
}
