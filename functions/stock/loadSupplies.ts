import type {Supply} from '../../domain/stock/supplies';
import type {UnitOfWork} from '../core/UnitOfWork';

/** Returns what is still on its way for the shipping plan or production plan `demandId`. */
export async function loadSupplies(store: UnitOfWork, demandId: string): Promise<Supply[]> {
  const [purchasePlans, productionPlans] = await Promise.all([
    store.query('purchasePlans', {filters: [['demand.id', '==', demandId]]}),
    store.query('productionPlans', {filters: [['demand.id', '==', demandId]]}),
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
