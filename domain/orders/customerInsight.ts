import Big from 'big.js';
import {pick, uniqBy} from 'es-toolkit';
import type {CustomerBalance} from '../collections/aging';
import {roundPrice, type Decimal} from '../core/decimal';
import type {CustomerOption} from '../customers/customerFields';
import type {Order} from './records';

/** A customer's last prices come from this many of their latest booked orders. */
export const LAST_PRICE_ORDER_COUNT = 30;

export interface LastPrice extends Pick<Order, 'currency' | 'date' | 'number'> {
  productId: string;
  /** After the line's discount. */
  unitPrice: Decimal;
}

/** The terms that a customer's orders usually repeat, but that its record does not hold. */
export const ROUTING_FIELDS = ['loadingPort', 'dischargePort', 'shippingMarks'] as const;

export type OrderRouting = Pick<Order, 'number' | (typeof ROUTING_FIELDS)[number]>;

export interface CustomerInsight {
  customer: CustomerOption;
  balance: CustomerBalance;
  lastPrices: LastPrice[];
  lastRouting: OrderRouting | null;
}

/** `orders` must be sorted latest first. */
export function getLastPrices(orders: readonly Order[]): LastPrice[] {
  const prices = orders.flatMap(({currency, date, number, lines}) =>
    lines.map(({productId, unitPrice, discountPercent}) => ({
      productId,
      currency,
      date,
      number,
      unitPrice: roundPrice(Big(100).minus(discountPercent).times(unitPrice).div(100)),
    })),
  );
  return uniqBy(prices, price => price.productId);
}

/** `orders` must be sorted latest first. */
export function getLastRouting(orders: readonly Order[]): OrderRouting | null {
  const order = orders.find(candidate => ROUTING_FIELDS.some(field => candidate[field] !== ''));
  return order ? pick(order, ['number', ...ROUTING_FIELDS]) : null;
}
