import {sortBy} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import {
  getLineStockings,
  toOrderShipment,
  toProductionSupply,
  toPurchaseSupply,
  type OrderShipment,
} from '../../domain/orders/orderDetail';
import type {ShippingPlan} from '../../domain/shipping/records';
import {isPlanOpen} from '../../domain/shipping/shortfalls';
import {loadOrderCases} from '../afterSales/limits';
import {toAfterSaleRow} from '../afterSales/queries';
import {getLinkFilters} from '../core/linkFilters';
import type {QuerySpec} from '../core/querySpec';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {loadOrderPlans} from '../shipping/planning';
import {loadContainerSizes} from './containerSizes';
import {loadCurrentStock} from './currentStock';

function selectLivePlans<Plan extends {status: string; createdAt: number}>(plans: Plan[]): Plan[] {
  return sortBy(
    plans.filter(plan => plan.status !== 'cancelled'),
    ['createdAt'],
  );
}

async function loadShipment(store: UnitOfWork, plan: ShippingPlan): Promise<OrderShipment> {
  const noteId = isPlanOpen(plan) ? plan.outbound?.id : undefined;
  return toOrderShipment(plan, noteId ? await store.get('stockDocs', noteId) : undefined);
}

export const getOrder: Handler<'orders.get'> = async (context, {id}) => {
  const {store} = context;
  const childQuery: QuerySpec<{orderId: string}> = {filters: [['orderId', '==', id]]};
  // The pipeline has already read the target, so this costs no round trip.
  const order = await store.get('orders', id);
  const [
    currentStock,
    collectionItems,
    shippingPlans,
    productionPlans,
    afterSales,
    containerSizes,
  ] = await Promise.all([
    loadCurrentStock(store, order.closedDate ? [] : order.lines),
    store.query('collectionItems', childQuery),
    loadOrderPlans(store, id).then(selectLivePlans),
    store.query('productionPlans', childQuery).then(selectLivePlans),
    loadOrderCases(store, id),
    loadContainerSizes(store),
  ]);
  const [shipments, purchasePlans] = await Promise.all([
    Promise.all(shippingPlans.map(plan => loadShipment(store, plan))),
    Promise.all(
      shippingPlans.map(plan =>
        store.query('purchasePlans', {
          filters: getLinkFilters('demand', {collection: 'shippingPlans', id: plan.id}),
        }),
      ),
    ),
  ]);
  return {
    order,
    currentStock,
    collectionItems,
    containerSizes,
    shipments,
    lineStockings: getLineStockings(shippingPlans),
    supplies: [
      ...productionPlans.map(toProductionSupply),
      ...selectLivePlans(purchasePlans.flat()).map(toPurchaseSupply),
    ],
    afterSales: sortBy(afterSales, ['createdAt'])
      .filter(afterSale => canViewRecord(context, 'afterSales', afterSale))
      .map(toAfterSaleRow),
  };
};
