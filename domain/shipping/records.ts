import type {CalendarDate} from '../core/dates';
import type {OwnedRecord, Photo, RecordDefinitions} from '../core/records';
import type {OrderChildFields} from '../orders/orderChild';
import type {ProductSnapshot} from '../products/records';

export interface ShippingLine extends ProductSnapshot {
  orderLineId: string;
  quantity: number;
  lockedQuantity: number;
}

export interface ShippingPlan extends OwnedRecord, OrderChildFields {
  number: string;
  status: 'planned' | 'stocking' | 'ready' | 'shipped' | 'cancelled';
  warehouseId: string;
  shipDate: CalendarDate;
  lines: ShippingLine[];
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
    unindexedFields: ['lines', 'photos'],
  },
};
