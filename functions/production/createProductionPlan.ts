import {hasAction} from '../../domain/access/permissions';
import {getWarehouse} from '../../domain/company/directory';
import {AppError} from '../../domain/core/errors';
import {buildDraftPlan} from '../../domain/production/lifecycle';
import type {ProductionPlan} from '../../domain/production/records';
import {toProductSnapshot, type ProductSnapshot} from '../../domain/products/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';
import type {UnitOfWork} from '../core/UnitOfWork';
import {getLinkFilters} from '../core/linkFilters';

export type NewProductionPlan = Pick<
  ProductionPlan,
  'productId' | 'quantity' | 'dueDate' | 'warehouseId' | 'demand' | 'orderId'
> & {id?: string};

/** Throws for a product without a route. Also loads its stock record, whose `incoming` a plan changes. */
export async function loadRoutedProduct(
  store: UnitOfWork,
  productId: string,
): Promise<ProductSnapshot> {
  const [product] = await Promise.all([
    store.get('products', productId),
    store.find('stock', productId),
  ]);
  if (!product.hasRoute) {
    throw new AppError('production.noRoute', {sku: product.sku});
  }
  return toProductSnapshot(product);
}

export async function insertDraftPlan(
  context: Context,
  fields: NewProductionPlan,
): Promise<ProductionPlan> {
  const {id, productId, quantity, dueDate, demand, orderId} = fields;
  const warehouseId = getWarehouse(context.company, fields.warehouseId).id;
  const [product, number] = await Promise.all([
    loadRoutedProduct(context.store, productId),
    allocateNumber(context, 'MP'),
  ]);
  // A plan requested by the warehouse has no owner until a planner releases it.
  const ownerId = hasAction(context.role, 'planProduction') ? context.user.id : null;
  const plan = context.store.create('productionPlans', {
    id,
    ...buildDraftPlan({
      ...product,
      number,
      ownerId,
      quantity,
      dueDate,
      warehouseId,
      demand,
      orderId,
    }),
  });
  addHistory(context, 'productionPlans', plan.id, 'core.created');
  return plan;
}

async function loadPlansForSameNeed(
  store: UnitOfWork,
  {demand, orderId}: NewProductionPlan,
): Promise<ProductionPlan[]> {
  if (demand?.collection === 'productionPlans') {
    return store.query('productionPlans', {filters: getLinkFilters('demand', demand)});
  }
  return orderId ? store.query('productionPlans', {filters: [['orderId', '==', orderId]]}) : [];
}

/** Creates a draft. Its units count as the top-up of earlier plans for the same need, so none is offered twice. */
export async function createProductionPlan(
  context: Context,
  fields: NewProductionPlan,
): Promise<ProductionPlan> {
  const [plan, earlierPlans] = await Promise.all([
    insertDraftPlan(context, fields),
    loadPlansForSameNeed(context.store, fields),
  ]);
  let unallocatedQuantity = plan.quantity;
  for (const {id, productId, topUpQuantity} of earlierPlans) {
    const coveredQuantity =
      productId === plan.productId ? Math.min(unallocatedQuantity, topUpQuantity) : 0;
    if (coveredQuantity > 0) {
      context.store.update('productionPlans', id, {topUpQuantity: topUpQuantity - coveredQuantity});
      unallocatedQuantity -= coveredQuantity;
    }
  }
  return plan;
}
