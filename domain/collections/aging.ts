import {orderBy} from 'es-toolkit';
import {countDaysBetween, type CalendarDate} from '../core/dates';
import {
  convertToCents,
  multiplyAmount,
  subtractToZero,
  sumAmounts,
  type Decimal,
} from '../core/decimal';
import {getOutstanding} from '../orders/progress';
import type {Order} from '../orders/records';
import type {OrderBalance} from './orderBalance';
import type {CollectionItem} from './records';

const AGE_BUCKETS = ['notDue', 'upTo30', 'upTo60', 'upTo90', 'over90'] as const;

export type AgeBucket = (typeof AGE_BUCKETS)[number];

const BUCKET_DAY_COUNT = 30;

/** In the base currency. */
export interface CustomerBalance {
  outstanding: Decimal;
  overdue: Decimal;
}

export interface AgedBalance extends CustomerBalance {
  buckets: {bucket: AgeBucket; amount: Decimal}[];
}

export interface AgedCustomer extends AgedBalance {
  id: string;
  name: string;
}

export interface AgedReceivables {
  totals: AgedBalance;
  /** The largest overdue amount first. */
  customers: AgedCustomer[];
}

type AgedOrder = OrderBalance & Pick<Order, 'exchangeRate'>;
type OverdueItem = Pick<CollectionItem, 'orderId' | 'dueDate' | 'plannedAmount'>;

export function getAgeBucket(dueDate: CalendarDate, today: CalendarDate): AgeBucket {
  const daysLate = Math.max(0, countDaysBetween(dueDate, today));
  return AGE_BUCKETS[Math.ceil(daysLate / BUCKET_DAY_COUNT)] ?? 'over90';
}

function ageOrder(
  order: AgedOrder,
  overdueItems: readonly OverdueItem[],
  today: CalendarDate,
): AgedBalance['buckets'] {
  const orderItems = overdueItems.filter(item => item.orderId === order.id);
  const notDueAmount = subtractToZero(
    getOutstanding(order),
    ...orderItems.map(item => item.plannedAmount),
  );
  return [...orderItems, {dueDate: today, plannedAmount: notDueAmount}].map(item => ({
    bucket: getAgeBucket(item.dueDate, today),
    amount: multiplyAmount(item.plannedAmount, order.exchangeRate),
  }));
}

function sumBuckets(parts: AgedBalance['buckets']): AgedBalance {
  const sumMatching = (isIncluded: (bucket: AgeBucket) => boolean): Decimal =>
    sumAmounts(parts.filter(part => isIncluded(part.bucket)).map(part => part.amount));
  return {
    outstanding: sumMatching(() => true),
    overdue: sumMatching(bucket => bucket !== 'notDue'),
    buckets: AGE_BUCKETS.map(bucket => ({bucket, amount: sumMatching(other => other === bucket)})),
  };
}

/** Whatever an order has outstanding beyond its overdue items counts as not yet due. */
export function ageReceivables(
  orders: readonly AgedOrder[],
  overdueItems: readonly OverdueItem[],
  today: CalendarDate,
): AgedReceivables {
  const ageOrders = (group: readonly AgedOrder[]): AgedBalance =>
    sumBuckets(group.flatMap(order => ageOrder(order, overdueItems, today)));
  const customerNames = new Map(orders.map(order => [order.customerId, order.customerName]));
  const customers = [...customerNames].map(([id, name]) => ({
    id,
    name,
    ...ageOrders(orders.filter(order => order.customerId === id)),
  }));
  return {
    totals: ageOrders(orders),
    customers: orderBy(
      customers,
      [row => convertToCents(row.overdue), row => convertToCents(row.outstanding)],
      ['desc', 'desc'],
    ),
  };
}
