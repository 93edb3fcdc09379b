import {compact, pick, sumBy} from 'es-toolkit';
import {
  calculatePercent,
  convertFromCents,
  subtractAmounts,
  sumAmounts,
  type Decimal,
} from '../core/decimal';
import {
  calculateMargin,
  calculateTotalCost,
  getUnknownCostSkus,
  type Margin,
} from '../orders/pricing';
import {getOrderedQuantity} from '../orders/progress';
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

function compareShippedCosts({lines}: Order): OrderCostRow['shipment'] {
  const shippedLines = lines.filter(line => line.shippedQuantity > 0);
  if (shippedLines.length === 0) {
    return null;
  }
  const quotedCost = calculateTotalCost(
    shippedLines.map(line => ({...line, quantity: line.shippedQuantity})),
  );
  const knownCosts = compact(shippedLines.map(line => line.shippedCost));
  const shippedCost = knownCosts.length === shippedLines.length ? sumAmounts(knownCosts) : null;
  return {
    quotedCost,
    shippedCost,
    varianceCost: quotedCost && shippedCost && subtractAmounts(shippedCost, quotedCost),
  };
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
