import {compact, sortBy} from 'es-toolkit';
import {isOverdue, type CollectionItem} from '../collections/records';
import type {CalendarDate} from '../core/dates';
import {isPositive} from '../core/decimal';
import type {PendingStep} from '../core/records';
import type {DocumentLink} from '../registry/records';
import {isPlanOpen} from '../shipping/shortfalls';
import type {OrderSupply, VisibleOrderDetail} from './orderDetail';
import {getOrderedQuantity, getOutstanding, isBooked, isFullyShipped} from './progress';

export interface OrderStage {
  name: 'draft' | 'closed' | 'deposit' | 'stocking' | 'shipped' | 'balance' | 'payment';
  isDone: boolean;
}

/** What the order waits for in another record. */
export type Dependency = {link: DocumentLink} & (
  {kind: 'step'; step: PendingStep} | {kind: 'supply'; supply: OrderSupply}
);

export function getOrderStages({
  order,
  collectionItems,
  shipments,
}: VisibleOrderDetail): OrderStage[] {
  const isPaid = isBooked(order) && !isPositive(getOutstanding(order));
  const isStocked =
    order.plannedQuantity >= getOrderedQuantity(order) &&
    shipments.every(({status}) => status === 'ready' || status === 'shipped');
  const hasDeposit = collectionItems.some(item => item.kind === 'deposit');
  return compact<OrderStage | false>([
    {name: isBooked(order) ? 'closed' : 'draft', isDone: isBooked(order)},
    hasDeposit && {name: 'deposit', isDone: isPaid || isPositive(order.collected)},
    {name: 'stocking', isDone: isStocked},
    {name: 'shipped', isDone: isFullyShipped(order)},
    {name: hasDeposit ? 'balance' : 'payment', isDone: isPaid},
  ]);
}

function getGoodsDependency({shipments, supplies}: VisibleOrderDetail): Dependency | undefined {
  const shipment = shipments.find(isPlanOpen);
  if (!shipment) {
    return undefined;
  }
  const {step, outbound, supplyIds} = shipment;
  if (step) {
    const {id, number} = outbound ?? shipment;
    return {
      kind: 'step',
      step,
      link: {collection: outbound ? 'stockDocs' : 'shippingPlans', id, number},
    };
  }
  const supply = supplies.find(({id}) => supplyIds.includes(id));
  return supply && {kind: 'supply', supply, link: supply};
}

function getMoneyDependency(items: readonly CollectionItem[]): Dependency | undefined {
  const [item] = sortBy(
    items.filter(({pendingSteps}) => pendingSteps?.length),
    [({status}) => status === 'pending', 'dueDate', 'sequence'],
  );
  const step = item?.pendingSteps?.[0];
  return (
    item &&
    step && {
      kind: 'step',
      step,
      link: {collection: 'collectionItems', id: item.id, number: item.number},
    }
  );
}

/** While goods are on their way, a payment is listed only if it is a deposit or needs attention. */
export function getOrderDependencies(
  detail: VisibleOrderDetail,
  today: CalendarDate,
): Dependency[] {
  const goodsDependency = getGoodsDependency(detail);
  const items = detail.collectionItems.filter(
    item =>
      !goodsDependency ||
      item.kind === 'deposit' ||
      item.status !== 'pending' ||
      isOverdue(item, today),
  );
  return compact([getMoneyDependency(items), goodsDependency]);
}
