import type {CollectionItem} from '../../domain/collections/records';
import {convertToCents, multiplyAmount, type Decimal} from '../../domain/core/decimal';
import {getOrderChildFields} from '../../domain/orders/orderChild';
import type {Order} from '../../domain/orders/records';
import type {CompanyContext} from '../core/context';

export type NewItem = Pick<CollectionItem, 'sequence' | 'kind' | 'dueDate' | 'plannedAmount'> &
  Partial<Pick<CollectionItem, 'status' | 'paidDate' | 'reason' | 'previousItemId'>>;

export function getPlannedFields(
  plannedAmount: Decimal,
  exchangeRate: Decimal,
): Pick<CollectionItem, 'plannedAmount' | 'plannedBaseCents'> {
  return {
    plannedAmount,
    plannedBaseCents: convertToCents(multiplyAmount(plannedAmount, exchangeRate)),
  };
}

export function createItem({store}: CompanyContext, order: Order, fields: NewItem): CollectionItem {
  return store.create('collectionItems', {
    ...getOrderChildFields(order),
    number: `${order.number}/${fields.sequence}`,
    status: 'pending',
    currency: order.currency,
    exchangeRate: order.exchangeRate,
    paidAmount: null,
    bankFee: '0.00',
    paidDate: null,
    note: '',
    reason: '',
    submittedById: null,
    previousItemId: null,
    photos: [],
    ...fields,
    ...getPlannedFields(fields.plannedAmount, order.exchangeRate),
  });
}
