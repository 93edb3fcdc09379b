import {uniq} from 'es-toolkit';
import {getWarehouse} from '../../domain/company/directory';
import {getOrderChildFields} from '../../domain/orders/orderChild';
import type {Order} from '../../domain/orders/records';
import {toProductSnapshot} from '../../domain/products/records';
import type {ShippingSchedule} from '../../domain/shipping/operations';
import type {ShippingLine, ShippingPlan} from '../../domain/shipping/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';

function toShippingLines(order: Order): ShippingLine[] {
  return order.lines.map(line => ({
    ...toProductSnapshot(line),
    orderLineId: line.id,
    quantity: line.quantity,
    lockedQuantity: 0,
  }));
}

/** Without `lines`, plans every line of `order`, which must then have no plan yet. */
export async function createShippingPlan(
  context: CompanyContext,
  order: Order,
  {
    warehouseId,
    shipDate,
    backorderOf = null,
    lines = toShippingLines(order),
  }: ShippingSchedule & Partial<Pick<ShippingPlan, 'backorderOf' | 'lines'>>,
): Promise<ShippingPlan> {
  const plan = context.store.create('shippingPlans', {
    ...getOrderChildFields(order),
    warehouseId: getWarehouse(context.company, warehouseId).id,
    number: await allocateNumber(context, 'SP'),
    status: 'planned',
    shipDate,
    shippedDate: null,
    backorderOf,
    outbound: null,
    supplies: [],
    hasArrivals: false,
    lines,
    productIds: uniq(lines.map(line => line.productId)),
    photos: [],
  });
  addHistory(context, 'shippingPlans', plan.id, 'core.created');
  return plan;
}
