import type {PurchaseOrder, PurchaseOrderLine, PurchaseOrderStatus} from './records';

type LineProgress = Pick<PurchaseOrderLine, 'quantity' | 'receivedQuantity' | 'pendingQuantity'>;

/** The fields of an order that every role sees. */
interface OrderProgress {
  status: PurchaseOrderStatus;
  lines: readonly LineProgress[];
  payments: readonly Pick<PurchaseOrder['payments'][number], 'kind' | 'status'>[];
}

export function isOrderOpen({status}: Pick<OrderProgress, 'status'>): boolean {
  return status !== 'closed' && status !== 'cancelled';
}

export function getReceivableQuantity(line: LineProgress): number {
  return line.quantity - line.receivedQuantity - line.pendingQuantity;
}

/** Returns the lines that await a delivery, each with the `quantity` still to come. */
export function getReceivableLines<Line extends LineProgress>(lines: readonly Line[]): Line[] {
  return lines
    .map(line => ({...line, quantity: getReceivableQuantity(line)}))
    .filter(line => line.quantity > 0);
}

export function isFullyReceived({lines}: OrderProgress): boolean {
  return lines.every(line => line.receivedQuantity === line.quantity);
}

export function hasReceipts({lines}: OrderProgress): boolean {
  return lines.some(line => line.receivedQuantity > 0);
}

export function hasPendingReceipts({lines}: OrderProgress): boolean {
  return lines.some(line => line.pendingQuantity > 0);
}

export function isFullyPaid({payments}: OrderProgress): boolean {
  return payments.every(({kind, status}) => kind === 'receivable' || status === 'approved');
}

export function isOrderEditable(order: OrderProgress): boolean {
  return isOrderOpen(order) && !hasReceipts(order) && !hasPendingReceipts(order);
}

/** Returns the status of an order that is neither closed nor cancelled. */
export function getOpenStatus(order: OrderProgress): PurchaseOrderStatus {
  if (hasReceipts(order)) {
    return 'received';
  }
  return order.payments.length > 0 && isFullyPaid(order) ? 'paid' : 'placed';
}
