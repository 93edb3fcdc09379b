import type {Currency} from '../core/currencies';
import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {OwnedRecord, RecordDefinitions} from '../core/records';
import type {MoneyDoc} from '../finance/records';
import type {ProductSnapshot} from '../products/records';
import type {DocumentLink} from '../registry/records';
import type {Demand} from '../stock/supplies';
import {getPurchaseOrderSteps, getPurchasePlanSteps} from './steps';

export interface PurchasePlanLine extends ProductSnapshot {
  quantity: number;
  orderedQuantity: number;
  receivedQuantity: number;
  /** What is still expected, whether or not it has been ordered yet. */
  incomingQuantity: number;
}

export const PURCHASE_PLAN_STATUSES = ['open', 'ordered', 'cancelled'] as const;

export type PurchasePlanStatus = (typeof PURCHASE_PLAN_STATUSES)[number];

export interface PurchasePlan extends OwnedRecord {
  number: string;
  status: PurchasePlanStatus;
  demand: Demand | null;
  warehouseId: string;
  dueDate: CalendarDate | null;
  note: string;
  /** True from a delivery until the plan's owner acknowledges it. A shipping plan tracks its own arrivals. */
  hasArrivals: boolean;
  /** One line per product. */
  lines: PurchasePlanLine[];
}

/** The part of an order line that is bought for one purchase plan. */
export interface Allocation {
  planId: string;
  quantity: number;
}

export interface PurchaseOrderLine extends ProductSnapshot {
  /** Lowered to `receivedQuantity` when the order is closed short. */
  quantity: number;
  /** What closing short removed from `quantity`. */
  cancelledQuantity: number;
  receivedQuantity: number;
  /** On inbound notes that await approval. */
  pendingQuantity: number;
  purchasePrice: Decimal;
  purchaseAmount: Decimal;
  /** Deliveries fill these in order. Any rest of `quantity` is bought for stock. */
  allocations: Allocation[];
}

export interface PurchasePayment extends Pick<MoneyDoc, 'id' | 'kind' | 'purpose' | 'status'> {
  purchaseAmount: Decimal;
}

export const PURCHASE_ORDER_STATUSES = [
  'placed',
  'paid',
  'received',
  'closed',
  'cancelled',
] as const;

export type PurchaseOrderStatus = (typeof PURCHASE_ORDER_STATUSES)[number];

/** The statuses of an order that awaits its first delivery. */
export const UNDELIVERED_STATUSES: PurchaseOrderStatus[] = ['placed', 'paid'];

/** Amounts are in `currency`. */
export interface PurchaseOrder extends OwnedRecord {
  number: string;
  status: PurchaseOrderStatus;
  date: CalendarDate;
  supplierId: string;
  supplierName: string;
  currency: Currency;
  /** Units of the base currency per unit of `currency`. */
  exchangeRate: Decimal;
  expectedDate: CalendarDate;
  warehouseId: string;
  /** Zero when the order is paid whole. */
  depositPercent: Decimal;
  note: string;
  plans: DocumentLink[];
  /** The ids of `plans`, for queries. */
  planIds: string[];
  /** One line per product. */
  lines: PurchaseOrderLine[];
  /** The sum of the lines. */
  purchaseAmount: Decimal;
  /** Mirrors the order's money documents, except the withdrawn ones. */
  payments: PurchasePayment[];
}

export interface PurchasingRecords {
  purchasePlans: PurchasePlan;
  purchaseOrders: PurchaseOrder;
}

export const purchasingRecords: RecordDefinitions<PurchasingRecords> = {
  purchasePlans: {
    modules: ['purchasing', 'stock'],
    isScoped: true,
    unassignedAction: 'purchase',
    numberPrefixes: ['PP'],
    steps: {
      'purchasing.order': {},
      'purchasing.acknowledgeArrival': {approveOperation: 'purchasing.acknowledgeArrival'},
    },
    getPendingSteps: getPurchasePlanSteps,
    unindexedFields: ['note'],
    jsonFields: ['lines'],
  },
  purchaseOrders: {
    modules: ['purchasing'],
    isScoped: true,
    numberPrefixes: ['PO'],
    steps: {
      'purchasing.receive': {},
      'purchasing.correctPayment': {},
      'purchasing.close': {approveOperation: 'purchasing.closeOrder'},
    },
    getPendingSteps: getPurchaseOrderSteps,
    unindexedFields: ['note'],
    jsonFields: ['lines', 'plans', 'payments'],
  },
};
