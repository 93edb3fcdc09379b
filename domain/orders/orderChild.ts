import type {OwnedRecord} from '../core/records';
import type {Order} from './records';

/** The fields through which a plan, payment or case belongs to an order and shares its audience. */
export interface OrderChildFields extends Pick<OwnedRecord, 'ownerId' | 'sharedWith'> {
  orderId: string;
  orderNumber: string;
  customerId: string;
  customerName: string;
}

export function getOrderChildFields({
  id,
  number,
  customerId,
  customerName,
  ownerId,
  sharedWith,
}: Order): OrderChildFields {
  return {orderId: id, orderNumber: number, customerId, customerName, ownerId, sharedWith};
}
