import {sortBy} from 'es-toolkit';
import type {CalendarDate} from '../core/dates';
import {mergeProductLines, type ProductLine} from '../core/productLines';
import type {Order} from '../orders/records';
import type {ShippingPlan} from '../shipping/records';
import {getShortfalls} from '../shipping/shortfalls';
import {getAvailable} from '../stock/levels';
import type {Stock} from '../stock/records';

/** What one order still lacks of one product, before free stock is counted. */
export interface OrderNeed extends ProductLine {
  orderId: string;
  orderNumber: string;
  /** Null while the order has no shipping plan. */
  shipment: Pick<ShippingPlan, 'id' | 'number' | 'warehouseId' | 'shipDate'> | null;
}

export interface UncoveredNeed extends OrderNeed {
  /** Available stock that the warehouse can still lock for this order. Not part of `quantity`. */
  availableQuantity: number;
}

const LAST_DATE: CalendarDate = '9999-12-31';

export function getShipmentNeeds(plan: ShippingPlan): OrderNeed[] {
  const {id, number, warehouseId, shipDate, orderId, orderNumber} = plan;
  const shipment = {id, number, warehouseId, shipDate};
  return getShortfalls(plan, plan.supplies).map(line => ({
    ...line,
    orderId,
    orderNumber,
    shipment,
  }));
}

export function getUnplannedOrderNeeds({id, number, lines}: Order): OrderNeed[] {
  return mergeProductLines(lines).map(line => ({
    ...line,
    orderId: id,
    orderNumber: number,
    shipment: null,
  }));
}

/** Gives available stock to the soonest shipments, and returns the needs that are left over. */
export function findUncoveredNeeds(
  needs: readonly OrderNeed[],
  getStock: (productId: string) => Pick<Stock, 'levels'>,
): UncoveredNeed[] {
  const allocatedByLevel = new Map<string, number>();

  function allocateStock({productId, quantity, shipment}: OrderNeed): number {
    const stock = getStock(productId);
    let remaining = quantity;
    for (const {warehouseId} of shipment ? [shipment] : stock.levels) {
      const levelKey = `${productId}/${warehouseId}`;
      const allocatedBefore = allocatedByLevel.get(levelKey) ?? 0;
      const allocated = Math.min(remaining, getAvailable(stock, warehouseId) - allocatedBefore);
      allocatedByLevel.set(levelKey, allocatedBefore + allocated);
      remaining -= allocated;
    }
    return quantity - remaining;
  }

  return sortBy(needs, [need => need.shipment?.shipDate ?? LAST_DATE, 'orderNumber'])
    .map(need => {
      const availableQuantity = allocateStock(need);
      return {...need, availableQuantity, quantity: need.quantity - availableQuantity};
    })
    .filter(need => need.quantity > 0);
}
