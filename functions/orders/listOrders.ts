import {pick} from 'es-toolkit';
import {getOwnerIdsInScope} from '../../domain/access/scope';
import type {Page} from '../../domain/core/inputs';
import {ORDER_ROW_FIELDS, type OrderListRow} from '../../domain/orders/operations';
import {calculateMargin} from '../../domain/orders/pricing';
import {getOutstanding} from '../../domain/orders/progress';
import type {Order} from '../../domain/orders/records';
import type {Context} from '../core/context';
import {mapPage, queryPage} from '../core/pages';
import type {QuerySpec} from '../core/querySpec';
import {listVisibleRecords, sumVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {getSalesFilters, LATEST_DATE_FIRST} from './salesPages';

export function toOrderRow(order: Order): OrderListRow {
  return {
    ...pick(order, ORDER_ROW_FIELDS),
    ...calculateMargin(order, order.totalCost),
    outstanding: getOutstanding(order),
  };
}

/** A query allows one array filter, so here scope goes by owner, as it does in the analyses. */
function listOrdersOfProduct(
  context: Context,
  productId: string,
  {filters = [], ...spec}: QuerySpec<Order>,
): Promise<Page<Order>> {
  const ownerIds = getOwnerIdsInScope(context, context.role.modules.orders ?? 'own');
  return queryPage(context.store, 'orders', {
    ...spec,
    filters: [
      ['productIds', 'array-contains', productId],
      ['ownerId', 'in', ownerIds ?? undefined],
      ...filters,
    ],
  });
}

export const listOrders: Handler<'orders.list'> = async (context, input) => {
  const {status, channel, productId, cursor} = input;
  const spec: QuerySpec<Order> = {
    filters: [
      status === 'booked' ? ['isBooked', '==', true] : ['status', '==', status],
      ['channel', '==', channel],
      ...getSalesFilters(input),
    ],
    orderBy: LATEST_DATE_FIRST,
    cursor,
  };
  if (productId !== undefined) {
    return {
      ...mapPage(await listOrdersOfProduct(context, productId, spec), toOrderRow),
      totals: null,
    };
  }
  const [page, totals] = await Promise.all([
    listVisibleRecords(context, 'orders', spec),
    cursor ? null : sumVisibleRecords(context, 'orders', spec, 'liveBaseCents'),
  ]);
  return {...mapPage(page, toOrderRow), totals};
};
