import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {addDays} from '../../domain/core/dates';
import type {Decimal} from '../../domain/core/decimal';
import {createId} from '../../domain/core/ids';
import type {ProductQuantity} from '../../domain/core/productLines';
import type {SavePurchaseOrderInput, SavePurchasePlanInput} from '../../domain/purchasing/inputs';
import {getReceivableQuantity} from '../../domain/purchasing/progress';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';
import {approveMoneyDoc} from './finance';
import {approveNote} from './stockDocs';
import {createSupplier} from './suppliers';

export interface PurchasePlanOptions extends Partial<SavePurchasePlanInput> {
  lines: ProductQuantity[];
  owner?: StaffKey;
}

/** Creates a plan by hand. Returns its id. */
export async function createPurchasePlan(
  company: SimulatedCompany,
  {owner = 'buyer', ...overrides}: PurchasePlanOptions,
): Promise<string> {
  const plan = await company.call(owner, 'purchasing.savePlan', {
    id: createId(),
    version: 0,
    warehouseId: DEFAULT_WAREHOUSE_ID,
    dueDate: addDays(company.getToday(), 14),
    note: '',
    ...overrides,
  });
  return plan.id;
}

export interface PurchaseOrderOptions extends Partial<Omit<SavePurchaseOrderInput, 'lines'>> {
  lines: (ProductQuantity & {purchasePrice?: Decimal})[];
}

/** Places an order, by default with a new supplier at 2.00 a unit. With `id` and `version`, edits it. Returns its id. */
export async function savePurchaseOrder(
  company: SimulatedCompany,
  {lines, supplierId, ...overrides}: PurchaseOrderOptions,
): Promise<string> {
  const order = await company.call('buyer', 'purchasing.saveOrder', {
    id: createId(),
    version: 0,
    supplierId: supplierId ?? (await createSupplier(company)),
    currency: 'CNY',
    exchangeRate: '1',
    expectedDate: addDays(company.getToday(), 10),
    warehouseId: DEFAULT_WAREHOUSE_ID,
    depositPercent: '0',
    note: '',
    planIds: [],
    lines: lines.map(({productId, quantity, purchasePrice = '2.00'}) => ({
      productId,
      quantity,
      purchasePrice,
    })),
    ...overrides,
  });
  return order.id;
}

/** Approves every pending money document of the order. */
export async function payPurchaseOrder(company: SimulatedCompany, orderId: string): Promise<void> {
  const {payments} = await company.readRecord('purchaseOrders', orderId);
  for (const payment of payments.filter(({status}) => status === 'pending')) {
    await approveMoneyDoc(company, payment.id);
  }
}

/** Pays the order and cancels it. Returns the id of the pending refund from the supplier. */
export async function cancelPaidPurchaseOrder(
  company: SimulatedCompany,
  orderId: string,
): Promise<string> {
  await payPurchaseOrder(company, orderId);
  const order = await company.readVersion('purchaseOrders', orderId);
  await company.call('buyer', 'purchasing.cancelOrder', {...order, reason: 'No longer needed'});
  const {payments} = await company.readRecord('purchaseOrders', orderId);
  const refund = payments.find(({kind}) => kind === 'receivable');
  if (!refund) {
    throw new Error(`Cancelling purchase order ${orderId} created no receivable`);
  }
  return refund.id;
}

/** Enters a delivery, by default of everything still to come. Returns the pending note's id. */
export async function enterDelivery(
  company: SimulatedCompany,
  orderId: string,
  lines?: ProductQuantity[],
): Promise<string> {
  const order = await company.readRecord('purchaseOrders', orderId);
  const note = await company.call('warehouseClerk', 'purchasing.receive', {
    id: orderId,
    lines:
      lines ??
      order.lines.map(line => ({productId: line.productId, quantity: getReceivableQuantity(line)})),
  });
  return note.id;
}

/** Enters a delivery and approves it. Returns the note's id. */
export async function receiveDelivery(
  company: SimulatedCompany,
  orderId: string,
  lines?: ProductQuantity[],
): Promise<string> {
  const noteId = await enterDelivery(company, orderId, lines);
  await approveNote(company, noteId);
  return noteId;
}
