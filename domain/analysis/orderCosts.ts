import {pick, sumBy} from 'es-toolkit';
import {calculatePercent, convertFromCents, type Decimal} from '../core/decimal';
import {compareCosts} from '../orders/costComparison';
import {calculateMargin, getUnknownCostSkus, type Margin} from '../orders/pricing';
import {getOrderedQuantity, hasShipped} from '../orders/progress';
import type {Order} from '../orders/records';

/** In the base currency. A cost is null while it is unknown. */
export interface OrderCostRow
  extends Pick<Order, 'id' | 'number' | 'customerName' | 'date'>, Margin {
  salesAmount: Decimal;
  /** The whole order at the unit costs frozen by Close deal. */
  quotedCost: Decimal | null;
  shippedPercent: Decimal | null;
  /** Null until something has shipped. Both costs cover the shipped units only. */
  shipment: {
    quotedCost: Decimal | null;
    shippedCost: Decimal | null;
    varianceCost: Decimal | null;
  } | null;
  unknownCostSkus: string[];
}

function compareShippedCosts(order: Order): OrderCostRow['shipment'] {
  const {quotedCost, shippedCost, costDifference} = compareCosts(order);
  return hasShipped(order) ? {quotedCost, shippedCost, varianceCost: costDifference} : null;
}

export function toOrderCostRow(order: Order): OrderCostRow {
  return {
    ...pick(order, ['id', 'number', 'customerName', 'date']),
    ...calculateMargin(order, order.totalCost),
    salesAmount: convertFromCents(order.totalBaseCents),
    quotedCost: order.totalCost,
    shippedPercent: calculatePercent(
      sumBy(order.lines, line => line.shippedQuantity),
      getOrderedQuantity(order),
    ),
    shipment: compareShippedCosts(order),
    unknownCostSkus: getUnknownCostSkus(order.lines),
  };
}
