import type {CalendarDate} from '../core/dates';

/** The plan whose shortfall a purchase plan or production plan covers. */
export interface Demand {
  collection: 'shippingPlans' | 'productionPlans';
  id: string;
  number: string;
}

/** Goods on their way for one Demand. */
export interface Supply {
  collection: 'purchasePlans' | 'productionPlans';
  id: string;
  number: string;
  dueDate: CalendarDate | null;
  productId: string;
  incomingQuantity: number;
}
