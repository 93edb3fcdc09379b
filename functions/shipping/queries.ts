import {canViewRecord} from '../../domain/access/scope';
import {LIMITS} from '../../domain/core/limits';
import {createQuantityLookup, mergeProductLines} from '../../domain/core/productLines';
import type {ListShippingPlansInput, StockingLine} from '../../domain/shipping/operations';
import {SHIPPING_STATUSES, type ShippingPlan} from '../../domain/shipping/records';
import {toShippingPlanRow} from '../../domain/shipping/rows';
import {isPlanOpen} from '../../domain/shipping/shortfalls';
import {hasLocks} from '../../domain/shipping/stocking';
import {getAvailable} from '../../domain/stock/levels';
import {proposeLots} from '../../domain/stock/lots';
import {toStockDocRow} from '../../domain/stockDocs/rows';
import {mapPage} from '../core/pages';
import {getPeriodFilters} from '../core/periodFilters';
import type {QuerySpec} from '../core/querySpec';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler, Summarizer} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {loadProductWithStock} from '../products/loadProductWithStock';
import {summarizeGoods} from '../stockDocs/summarizeGoods';
import {loadOrderPlans} from './planning';

const OPEN_PLANS_QUERY: QuerySpec<ShippingPlan> = {
  filters: [['status', 'in', SHIPPING_STATUSES.filter(status => isPlanOpen({status}))]],
  orderBy: ['shipDate', 'asc'],
};

function getListSpec({status, period}: ListShippingPlansInput): QuerySpec<ShippingPlan> {
  if (status === 'shipped' && period) {
    return {filters: getPeriodFilters('shippedDate', period), orderBy: ['shippedDate', 'desc']};
  }
  return status === 'open' ? OPEN_PLANS_QUERY : {filters: [['status', '==', status]]};
}

export const listShippingPlans: Handler<'shipping.list'> = async (context, {cursor, ...filters}) =>
  mapPage(
    await listVisibleRecords(context, 'shippingPlans', {...getListSpec(filters), cursor}),
    toShippingPlanRow,
  );

export const listProductLocks: Handler<'shipping.listLocks'> = async (context, {id}) => {
  const plans = await context.store.query('shippingPlans', {
    filters: [
      ['productIds', 'array-contains', id],
      ['status', 'in', ['stocking', 'ready']],
    ],
    orderBy: ['shipDate', 'asc'],
    limit: LIMITS.pageSize,
  });
  return {
    plans: plans
      .filter(plan => canViewRecord(context, 'shippingPlans', plan))
      .map(plan => ({...plan, lines: plan.lines.filter(line => line.productId === id)}))
      .filter(hasLocks)
      .map(toShippingPlanRow),
  };
};

function loadStockingLines(
  store: UnitOfWork,
  {warehouseId, lines}: ShippingPlan,
): Promise<StockingLine[]> {
  const getLocked = createQuantityLookup(lines, line => line.lockedQuantity);
  return Promise.all(
    mergeProductLines(lines).map(async line => {
      const [product, stock] = await loadProductWithStock(store, line.productId);
      const lockedQuantity = getLocked(line.productId);
      return {
        ...line,
        lockedQuantity,
        availableQuantity: getAvailable(stock, warehouseId),
        elsewhereQuantity: getAvailable(stock) - getAvailable(stock, warehouseId),
        hasRoute: product.hasRoute,
        unitsPerCarton: product.carton.unitsPerCarton,
        lots: proposeLots(stock, warehouseId, lockedQuantity),
      };
    }),
  );
}

export const getShippingPlan: Handler<'shipping.get'> = async ({store}, {id}) => {
  const plan = await store.get('shippingPlans', id);
  const [stockingLines, outbound, orderPlans] = await Promise.all([
    loadStockingLines(store, plan),
    plan.outbound && store.get('stockDocs', plan.outbound.id),
    loadOrderPlans(store, plan.orderId),
  ]);
  return {
    plan,
    stockingLines,
    outbound: outbound && toStockDocRow(outbound),
    relatedPlans: orderPlans.filter(other => other.id !== id).map(toShippingPlanRow),
  };
};

export const summarizeShippingPlan: Summarizer<'shippingPlans'> = ({company}, plan) =>
  summarizeGoods(company, plan.customerName, plan);
