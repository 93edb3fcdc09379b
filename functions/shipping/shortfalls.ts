import {AppError} from '../../domain/core/errors';
import type {ProductLine} from '../../domain/core/productLines';
import {toSavedRecord} from '../../domain/core/records';
import type {CoverShortfallInput} from '../../domain/shipping/operations';
import type {ShippingPlan} from '../../domain/shipping/records';
import {getShortfalls} from '../../domain/shipping/shortfalls';
import {needsStocking} from '../../domain/shipping/stocking';
import type {Demand} from '../../domain/stock/supplies';
import type {CalendarDate} from '../../domain/core/dates';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {createProductionPlan} from '../production/createProductionPlan';
import {createPurchasePlan} from '../purchasing/createPurchasePlan';
import {getChangeablePlan} from './planning';

interface SupplyRequest {
  orderId: string;
  terms: {demand: Demand; warehouseId: string; dueDate: CalendarDate};
  lines: ProductLine[];
}

export function toDemand({id, number}: ShippingPlan): Demand {
  return {collection: 'shippingPlans', id, number};
}

async function loadSupplyRequest(
  {store, today}: Context,
  {id, productIds}: CoverShortfallInput,
): Promise<SupplyRequest> {
  const plan = await getChangeablePlan(store, id);
  if (needsStocking(plan)) {
    throw new AppError('shipping.stockFirst');
  }
  const dueDate = plan.shipDate < today ? today : plan.shipDate;
  return {
    orderId: plan.orderId,
    terms: {demand: toDemand(plan), warehouseId: plan.warehouseId, dueDate},
    lines: getShortfalls(plan, plan.supplies).filter(
      line => productIds?.includes(line.productId) ?? true,
    ),
  };
}

export const generatePurchasePlan: Handler<'shipping.generatePurchasePlan'> = async (
  context,
  input,
) => {
  const {terms, lines} = await loadSupplyRequest(context, input);
  if (lines.length === 0) {
    return {plans: []};
  }
  return {plans: [toSavedRecord(await createPurchasePlan(context, {...terms, lines}))]};
};

export const generateProductionPlans: Handler<'shipping.generateProductionPlans'> = async (
  context,
  input,
) => {
  const {orderId, terms, lines} = await loadSupplyRequest(context, input);
  const products = await context.store.getMany(
    'products',
    lines.map(line => line.productId),
  );
  const productWithoutRoute = products.find(product => !product.hasRoute);
  if (input.productIds && productWithoutRoute) {
    throw new AppError('shipping.noRoute', {sku: productWithoutRoute.sku});
  }
  const plans = await Promise.all(
    lines
      .filter((_line, index) => products[index]?.hasRoute)
      .map(({productId, quantity}) =>
        createProductionPlan(context, {...terms, orderId, productId, quantity}),
      ),
  );
  return {plans: plans.map(toSavedRecord)};
};
