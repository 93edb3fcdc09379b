import {uniq} from 'es-toolkit';
import {canSeeField} from '../../domain/access/hiddenFields';
import {getWarehouse} from '../../domain/company/directory';
import type {Decimal} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {createAllocator} from '../../domain/purchasing/allocations';
import type {SavePurchaseOrderInput} from '../../domain/purchasing/inputs';
import {priceOrderLines} from '../../domain/purchasing/orderLines';
import {isOrderEditable} from '../../domain/purchasing/progress';
import type {PurchaseOrder} from '../../domain/purchasing/records';
import type {StockDoc} from '../../domain/stockDocs/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';
import {getVisibleRecord} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {withdrawNote} from '../stockDocs/corrections';
import {loadSourceNotes} from '../stockDocs/queries';
import {assertSameWarehouse, loadVisiblePlans, toPlanLink} from './orderPlans';
import {requestDuePayments} from './payments';
import {addProductSnapshots} from './plans';

type OrderContent = Pick<
  PurchaseOrder,
  | 'expectedDate'
  | 'warehouseId'
  | 'depositPercent'
  | 'note'
  | 'plans'
  | 'planIds'
  | 'lines'
  | 'purchaseAmount'
>;

async function loadOrderContent(
  context: Context,
  {expectedDate, warehouseId, depositPercent, note, ...input}: SavePurchaseOrderInput,
  storedOrder?: PurchaseOrder,
): Promise<OrderContent> {
  const [plans, productLines] = await Promise.all([
    loadVisiblePlans(context, input.planIds),
    addProductSnapshots(context.store, input.lines),
  ]);
  assertSameWarehouse(context, plans, getWarehouse(context.company, warehouseId).id);
  const unavailablePlan = plans.find(
    plan => plan.status !== 'open' && !storedOrder?.planIds.includes(plan.id),
  );
  if (unavailablePlan) {
    throw new AppError('purchasing.planNotOpen', {number: unavailablePlan.number});
  }
  const allocateLine = createAllocator(plans, storedOrder);
  const lines = productLines.map(line => ({
    ...line,
    cancelledQuantity: 0,
    receivedQuantity: 0,
    pendingQuantity: 0,
    allocations: allocateLine(line.productId, line.quantity),
  }));
  const planIds = uniq(
    lines.flatMap(line => line.allocations).map(allocation => allocation.planId),
  );
  return {
    ...priceOrderLines(lines),
    expectedDate,
    warehouseId,
    depositPercent,
    note,
    planIds,
    plans: plans.filter(plan => planIds.includes(plan.id)).map(toPlanLink),
  };
}

function getExchangeRate(
  {company}: Context,
  {currency, exchangeRate}: SavePurchaseOrderInput,
): Decimal {
  return currency === company.baseCurrency ? '1' : exchangeRate;
}

async function placeOrder(context: Context, input: SavePurchaseOrderInput): Promise<PurchaseOrder> {
  const [content, supplier, number] = await Promise.all([
    loadOrderContent(context, input),
    getVisibleRecord(context, 'suppliers', input.supplierId),
    allocateNumber(context, 'PO'),
  ]);
  addHistory(context, 'purchaseOrders', input.id, 'purchasing.placed');
  return context.store.create('purchaseOrders', {
    ...content,
    id: input.id,
    number,
    status: 'placed',
    date: context.today,
    ownerId: context.user.id,
    sharedWith: [],
    supplierId: supplier.id,
    supplierName: supplier.name,
    currency: input.currency,
    exchangeRate: getExchangeRate(context, input),
    payments: [],
  });
}

/** Withdraws the rejected deliveries that name a product or warehouse which `content` no longer has. */
async function withdrawOutdatedNotes(
  context: Context,
  notes: readonly StockDoc[],
  content: OrderContent,
): Promise<void> {
  const productIds = new Set(content.lines.map(line => line.productId));
  const outdatedNotes = notes.filter(
    ({status, warehouseId, lines}) =>
      status === 'rejected' &&
      (warehouseId !== content.warehouseId || lines.some(line => !productIds.has(line.productId))),
  );
  await Promise.all(outdatedNotes.map(note => withdrawNote(context, note.id)));
}

async function editOrder(context: Context, input: SavePurchaseOrderInput): Promise<PurchaseOrder> {
  const order = await context.store.get('purchaseOrders', input.id);
  if (!isOrderEditable(order)) {
    throw new AppError('purchasing.orderNotEditable');
  }
  // The order's money documents carry these three.
  if (
    input.supplierId !== order.supplierId ||
    input.currency !== order.currency ||
    getExchangeRate(context, input) !== order.exchangeRate
  ) {
    throw new AppError('purchasing.termsFixed');
  }
  const [content, notes] = await Promise.all([
    loadOrderContent(context, input, order),
    loadSourceNotes(context.store, {collection: 'purchaseOrders', id: order.id}),
  ]);
  await withdrawOutdatedNotes(context, notes, content);
  addHistory(context, 'purchaseOrders', order.id, 'core.edited');
  return context.store.update('purchaseOrders', order.id, content);
}

export const savePurchaseOrder: Handler<'purchasing.saveOrder'> = async (context, input) => {
  if (!canSeeField(context.role, 'purchasePrice')) {
    throw new AppError('purchasing.pricesHidden');
  }
  const order = await (input.version === 0
    ? placeOrder(context, input)
    : editOrder(context, input));
  await requestDuePayments(context, order);
  return toSavedRecord(order);
};
