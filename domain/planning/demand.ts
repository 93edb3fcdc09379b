import {sortBy} from 'es-toolkit';
import type {CalendarDate} from '../core/dates';
import {mergeProductLines, type ProductLine, type ProductQuantity} from '../core/productLines';
import type {Order} from '../orders/records';
import type {ProductionPlan} from '../production/records';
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
  /** What available stock and plans for stock cover. Not part of `quantity`. */
  fromStockQuantity: number;
}

/** A quantity that no order has claimed: available now, or made for stock by `readyDate`. */
export interface FreeStock extends ProductQuantity {
  warehouseId: string;
  readyDate: CalendarDate | null;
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

/** `openPlans` must be sorted by due date. */
export function getFreeStock(
  stocks: readonly Stock[],
  openPlans: readonly ProductionPlan[],
): FreeStock[] {
  const availableStock = stocks.flatMap(stock =>
    stock.levels.map(({warehouseId}) => ({
      productId: stock.productId,
      warehouseId,
      quantity: getAvailable(stock, warehouseId),
      readyDate: null,
    })),
  );
  const plannedStock = openPlans
    .filter(plan => plan.demand === null)
    .map(({productId, warehouseId, incomingQuantity, dueDate}) => ({
      productId,
      warehouseId,
      quantity: incomingQuantity,
      readyDate: dueDate,
    }));
  return [...availableStock, ...plannedStock];
}

function canCoverNeed(source: FreeStock, {productId, shipment}: OrderNeed): boolean {
  if (source.productId !== productId) {
    return false;
  }
  if (shipment === null) {
    return true;
  }
  const isReadyInTime = source.readyDate === null || source.readyDate <= shipment.shipDate;
  return isReadyInTime && source.warehouseId === shipment.warehouseId;
}

/** Gives `freeStock` to the soonest shipments, and returns the needs that are left over. */
export function findUncoveredNeeds(
  needs: readonly OrderNeed[],
  freeStock: readonly FreeStock[],
): UncoveredNeed[] {
  const sources = freeStock.map(source => ({...source}));
  const uncoveredNeeds: UncoveredNeed[] = [];
  for (const need of sortBy(needs, [
    ({shipment}) => shipment?.shipDate ?? LAST_DATE,
    'orderNumber',
  ])) {
    let quantity = need.quantity;
    for (const source of sources.filter(candidate => canCoverNeed(candidate, need))) {
      const allocated = Math.min(quantity, source.quantity);
      source.quantity -= allocated;
      quantity -= allocated;
    }
    if (quantity > 0) {
      uncoveredNeeds.push({...need, quantity, fromStockQuantity: need.quantity - quantity});
    }
  }
  return uncoveredNeeds;
}
