import {
  getUnplannedAmount,
  MAX_ITEMS_PER_ORDER,
  trimUnpaidItems,
} from '../../domain/collections/plan';
import type {CollectionItem} from '../../domain/collections/records';
import {
  calculatePercent,
  convertToBaseCents,
  getSmallerAmount,
  isPositive,
  ZERO_AMOUNT,
  type Decimal,
} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {getOutstanding} from '../../domain/orders/progress';
import {getOrderChildFields} from '../../domain/orders/orderChild';
import type {Order} from '../../domain/orders/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';

type NewItem = Pick<CollectionItem, 'sequence' | 'kind' | 'dueDate' | 'plannedAmount'> &
  Partial<Pick<CollectionItem, 'status' | 'paidDate' | 'reason' | 'previousItemId'>>;

/** An item that holds no payment. */
export const PENDING_FIELDS = {
  status: 'pending',
  paidAmount: null,
  paidBaseCents: 0,
  bankFee: ZERO_AMOUNT,
  paidDate: null,
  note: '',
  reason: '',
  submittedById: null,
} as const;

export interface OrderWithItems {
  order: Order;
  items: CollectionItem[];
}

export async function loadOrderWithItems(
  {store}: CompanyContext,
  orderId: string,
): Promise<OrderWithItems> {
  const [order, items] = await Promise.all([
    store.get('orders', orderId),
    store.query('collectionItems', {filters: [['orderId', '==', orderId]]}),
  ]);
  return {order, items};
}

export function replaceItem(
  items: readonly CollectionItem[],
  newItem: CollectionItem,
): CollectionItem[] {
  return items.map(item => (item.id === newItem.id ? newItem : item));
}

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_ITEMS_PER_ORDER) {
    throw new AppError('collections.tooManyItems', {limit: MAX_ITEMS_PER_ORDER});
  }
}

export function getPlannedFields(
  plannedAmount: Decimal,
  {total, exchangeRate}: Order,
): Pick<CollectionItem, 'plannedAmount' | 'plannedBaseCents' | 'plannedPercent'> {
  return {
    plannedPercent: calculatePercent(plannedAmount, total),
    plannedAmount,
    plannedBaseCents: convertToBaseCents(plannedAmount, exchangeRate),
  };
}

export function createItem({store}: CompanyContext, order: Order, fields: NewItem): CollectionItem {
  return store.create('collectionItems', {
    ...getOrderChildFields(order),
    number: `${order.number}/${fields.sequence}`,
    ...PENDING_FIELDS,
    currency: order.currency,
    exchangeRate: order.exchangeRate,
    previousItemId: null,
    photos: [],
    ...fields,
    ...getPlannedFields(fields.plannedAmount, order),
  });
}

/** Lowers an unpaid item to `plannedAmount`. At zero it is cancelled and keeps its last amount. */
export function lowerItem(
  context: CompanyContext,
  order: Order,
  {id, currency}: CollectionItem,
  plannedAmount: Decimal,
): CollectionItem {
  if (!isPositive(plannedAmount)) {
    addHistory(context, 'collectionItems', id, 'collections.cancelled');
    return context.store.update('collectionItems', id, {status: 'cancelled'});
  }
  addHistory(context, 'collectionItems', id, 'collections.lowered', {
    amount: plannedAmount,
    currency,
  });
  return context.store.update('collectionItems', id, getPlannedFields(plannedAmount, order));
}

/** Keeps the unpaid items within what the order has outstanding. */
export function trimPlan(context: CompanyContext, {order, items}: OrderWithItems): void {
  for (const {item, plannedAmount} of trimUnpaidItems(getOutstanding(order), items)) {
    lowerItem(context, order, item, plannedAmount);
  }
}

/** Creates a pending item that takes over `amount` from `previousItem`, as far as the order still owes it. */
export function createSuccessorItem(
  context: CompanyContext,
  {order, items}: OrderWithItems,
  previousItem: CollectionItem,
  {kind, amount}: {kind: CollectionItem['kind']; amount: Decimal},
): void {
  const plannedAmount = getSmallerAmount(amount, getUnplannedAmount(getOutstanding(order), items));
  if (isPositive(plannedAmount)) {
    createItem(context, order, {
      sequence: items.length + 1,
      kind,
      dueDate: previousItem.dueDate,
      plannedAmount,
      previousItemId: previousItem.id,
    });
  }
}
