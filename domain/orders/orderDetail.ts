import {pick, sumBy, uniq} from 'es-toolkit';
import type {Redacted} from '../access/hiddenFields';
import type {AfterSaleRow} from '../afterSales/operations';
import type {CollectionItem} from '../collections/records';
import type {CalendarDate} from '../core/dates';
import type {PendingStep} from '../core/records';
import type {Unit} from '../core/units';
import type {ProductionPlan} from '../production/records';
import type {PurchasePlan} from '../purchasing/records';
import type {ShippingPlan} from '../shipping/records';
import {toShippingPlanRow, type ShippingPlanRow} from '../shipping/rows';
import type {StockDoc} from '../stockDocs/records';
import type {ContainerSize} from './containers';
import type {CurrentStock} from './currentStock';
import type {Order} from './records';

export interface OrderShipment extends ShippingPlanRow {
  /** The pending step of the plan, or of its outbound note once it has one. */
  step: PendingStep | null;
  supplyIds: string[];
}

/** How a production plan or purchase plan for the order stands. */
export interface OrderSupply {
  collection: 'productionPlans' | 'purchasePlans';
  id: string;
  number: string;
  stage: 'planned' | 'inProduction' | 'ordered' | 'ended';
  dueDate: CalendarDate | null;
  /** The name and unit of the first product. */
  name: string;
  unit: Unit;
  productCount: number;
  quantity: number;
  receivedQuantity: number;
  incomingQuantity: number;
}

/** An order line on a shipping plan that the warehouse has started to stock. */
export interface LineStocking {
  lineId: string;
  shortQuantity: number;
}

export interface OrderDetail {
  order: Order;
  /** Empty once the deal is closed. */
  currentStock: CurrentStock[];
  collectionItems: CollectionItem[];
  shipments: OrderShipment[];
  lineStockings: LineStocking[];
  supplies: OrderSupply[];
  afterSales: AfterSaleRow[];
  containerSizes: ContainerSize[];
}

/** As the app receives it. */
export type VisibleOrderDetail = Redacted<OrderDetail>;

export function toOrderShipment(
  plan: ShippingPlan,
  outboundNote: StockDoc | undefined,
): OrderShipment {
  return {
    ...toShippingPlanRow(plan),
    step: (outboundNote ?? plan).pendingSteps?.[0] ?? null,
    supplyIds: uniq(plan.supplies.map(supply => supply.id)),
  };
}

export function getLineStockings(plans: readonly ShippingPlan[]): LineStocking[] {
  return plans
    .filter(plan => plan.status === 'stocking' || plan.status === 'ready')
    .flatMap(plan => plan.lines)
    .map(line => ({lineId: line.orderLineId, shortQuantity: line.quantity - line.lockedQuantity}));
}

export function toProductionSupply(plan: ProductionPlan): OrderSupply {
  const openStage = plan.status === 'draft' ? 'planned' : 'inProduction';
  return {
    ...pick(plan, ['id', 'number', 'dueDate', 'name', 'unit']),
    ...pick(plan, ['quantity', 'receivedQuantity', 'incomingQuantity']),
    collection: 'productionPlans',
    stage: plan.incomingQuantity > 0 ? openStage : 'ended',
    productCount: 1,
  };
}

export function toPurchaseSupply({id, number, dueDate, status, lines}: PurchasePlan): OrderSupply {
  const incomingQuantity = sumBy(lines, line => line.incomingQuantity);
  const openStage = status === 'open' ? 'planned' : 'ordered';
  return {
    collection: 'purchasePlans',
    id,
    number,
    dueDate,
    stage: incomingQuantity > 0 ? openStage : 'ended',
    name: lines[0]?.name ?? '',
    unit: lines[0]?.unit ?? 'piece',
    productCount: lines.length,
    quantity: sumBy(lines, line => line.quantity),
    receivedQuantity: sumBy(lines, line => line.receivedQuantity),
    incomingQuantity,
  };
}
