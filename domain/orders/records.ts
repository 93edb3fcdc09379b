import type {Currency} from '../core/currencies';
import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {OwnedRecord, RecordDefinitions} from '../core/records';
import type {Channel} from '../leads/channels';
import type {ProductSnapshot} from '../products/records';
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

export interface Order extends SalesDocument {
  status: (typeof ORDER_STATUSES)[number];
  quoteId: string | null;
  channel: Channel;
  closedDate: CalendarDate | null;
  lines: OrderLine[];
  collected: Decimal;
  bankFees: Decimal;
  writtenOff: Decimal;
}

export interface OrdersRecords {
  orders: Order;
}

export const ordersRecords: RecordDefinitions<OrdersRecords> = {
  orders: {modules: ['orders'], isScoped: true, numberPrefixes: ['SO'], unindexedFields: ['lines']},
};
