import {uniqBy} from 'es-toolkit';
import {toProductSnapshot, type ProductSnapshot} from '../products/records';
import type {PurchaseOrder, PurchaseOrderLine} from '../purchasing/records';

export interface LastPurchasePrice
  extends
    ProductSnapshot,
    Pick<PurchaseOrderLine, 'purchasePrice'>,
    Pick<PurchaseOrder, 'currency' | 'date'> {
  orderId: string;
  orderNumber: string;
}

/** Returns each product's price on the first of `orders`, which are newest first, that is not cancelled. */
export function getLastPurchasePrices(orders: readonly PurchaseOrder[]): LastPurchasePrice[] {
  const prices = orders
    .filter(order => order.status !== 'cancelled')
    .flatMap(({id, number, currency, date, lines}) =>
      lines.map(line => ({
        ...toProductSnapshot(line),
        purchasePrice: line.purchasePrice,
        currency,
        date,
        orderId: id,
        orderNumber: number,
      })),
    );
  return uniqBy(prices, price => price.productId);
}
