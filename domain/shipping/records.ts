import type {CalendarDate} from '../core/dates';
import type {OwnedRecord, Photo, RecordDefinitions} from '../core/records';
import type {OrderChildFields} from '../orders/orderChild';
import type {ProductSnapshot} from '../products/records';
import type {DocumentLink} from '../registry/records';
import type {Supply} from '../stock/supplies';
import type {StockDoc} from '../stockDocs/records';
import {getShippingSteps} from './steps';

export interface ShippingLine extends ProductSnapshot {
  orderLineId: string;
  quantity: number;
  /** The live lock. Zero once the plan is shipped or cancelled. */
  lockedQuantity: number;
}

export const SHIPPING_STATUSES = ['planned', 'stocking', 'ready', 'shipped', 'cancelled'] as const;

export type ShippingStatus = (typeof SHIPPING_STATUSES)[number];

export interface ShippingPlan extends OwnedRecord, OrderChildFields {
  number: string;
  status: ShippingStatus;
  warehouseId: string;
  shipDate: CalendarDate;
  shippedDate: CalendarDate | null;
  /** The plan that this backorder was split from. */
  backorderOf: DocumentLink | null;
  /** The outbound note, unless it was withdrawn or reversed. */
  outbound: Pick<StockDoc, 'id' | 'number' | 'status'> | null;
  /** What is on its way for this plan. Mirrored from its purchase plans and production plans. */
  supplies: Supply[];
  /** True from the arrival of a supply until the plan is next stocked. */
  hasArrivals: boolean;
  lines: ShippingLine[];
  /** The products that the plan was created with, for queries. */
  productIds: string[];
  photos: Photo[];
}

export interface ShippingRecords {
  shippingPlans: ShippingPlan;
}

export const shippingRecords: RecordDefinitions<ShippingRecords> = {
  shippingPlans: {
    modules: ['shipping', 'orders'],
    isScoped: true,
    inheritsOrderAudience: true,
    numberPrefixes: ['SP'],
    photos: {maxCount: 24, actions: ['stockOrders']},
    canRemovePhotos: plan => plan.status !== 'shipped',
    steps: {
      'shipping.stock': {},
      'shipping.coverShortfall': {},
      'shipping.lockArrivals': {},
      'shipping.raiseOutbound': {},
    },
    getPendingSteps: getShippingSteps,
    unindexedFields: ['photos'],
    jsonFields: ['lines', 'supplies'],
  },
};
