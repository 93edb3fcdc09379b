import Big from 'big.js';
import {uniqBy} from 'es-toolkit';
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

export interface CustomerInsight {
  customer: CustomerOption;
  balance: CustomerBalance;
  lastPrices: LastPrice[];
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
