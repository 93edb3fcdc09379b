import type {Currency} from '../core/currencies';
import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {ProductLine} from '../core/productLines';
import type {OwnedRecord, RecordDefinitions, StoredRecord} from '../core/records';
import type {Channel} from '../leads/channels';
import type {ProductSnapshot} from '../products/records';
import type {ContainerSize} from './containers';
import {getOrderSteps} from './progress';
import type {Incoterm, PaymentTerms} from './terms';

export interface SalesLine extends ProductSnapshot {
  id: string;
  quantity: number;
  unitPrice: Decimal;
  discountPercent: Decimal;
  total: Decimal;
  /** The number as the buyer wrote it in their inquiry. */
  buyerPartNumber: string;
}

/** What a quote and an order have in common. Amounts are in `currency`. */
export interface SalesDocument extends OwnedRecord {
  number: string;
  date: CalendarDate;
  /** `date` followed by a timestamp, so that one field both sorts a list and bounds its period. */
  sortKey: string;
  customerId: string;
  customerName: string;
  opportunityId: string | null;
  currency: Currency;
  /** Units of the base currency per unit of `currency`. */
  exchangeRate: Decimal;
  paymentTerms: PaymentTerms;
  incoterm: Incoterm;
  incotermPlace: string;
  loadingPort: string;
  dischargePort: string;
  buyerReference: string;
  shippingMarks: string;
  note: string;
  total: Decimal;
  totalBaseCents: number;
}

/** Costs are in the base currency, and null while unknown. */
export interface OrderLine extends SalesLine {
  /** Frozen by Close deal. */
  unitCost: Decimal | null;
  shippedQuantity: number;
  /** The stock value issued for `shippedQuantity`. */
  shippedCost: Decimal | null;
}

export const ORDER_STATUSES = ['draft', 'closed', 'completed', 'cancelled'] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

export interface Order extends SalesDocument {
  status: OrderStatus;
  quoteId: string | null;
  quoteNumber: string | null;
  channel: Channel;
  /** Close deal also moves `date` to this day. */
  closedDate: CalendarDate | null;
  lines: OrderLine[];
  productIds: string[];
  collected: Decimal;
  bankFees: Decimal;
  writtenOff: Decimal;
  /** True while the status is closed or completed, so that one equality filter selects both. */
  isBooked: boolean;
  /** What the customer still owes, in the base currency. Zero unless the order is booked. */
  outstandingBaseCents: number;
  /** `totalBaseCents`, or zero once the order is cancelled. */
  liveBaseCents: number;
  /** The sum of the frozen line costs. Null for a draft, and while any of them is unknown. */
  totalCost: Decimal | null;
  unknownCostProductIds: string[];
  /** Units on shipping plans that are not cancelled. */
  plannedQuantity: number;
  /** Collection items that still expect money. */
  openCollectionItemCount: number;
  /** What closing short took off the order. */
  cancelledLines: ProductLine[];
  /** Why the order was cancelled or closed short. */
  endReason: string;
}

export const CONTAINER_SETTINGS_ID = 'default';

export interface ContainerSettings extends StoredRecord {
  sizes: ContainerSize[];
}

export interface OrdersRecords {
  orders: Order;
  containerSettings: ContainerSettings;
}

export const ordersRecords: RecordDefinitions<OrdersRecords> = {
  orders: {
    modules: ['orders'],
    isScoped: true,
    numberPrefixes: ['SO'],
    steps: {'orders.closeDeal': {}, 'orders.planCollection': {}, 'orders.planShipping': {}},
    getPendingSteps: getOrderSteps,
    unindexedFields: ['note', 'shippingMarks'],
    jsonFields: ['lines', 'cancelledLines'],
  },
  containerSettings: {modules: [], isScoped: false},
};
