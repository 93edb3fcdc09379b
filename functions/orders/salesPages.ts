import {addDays} from '../../domain/core/dates';
import type {SalesDocument} from '../../domain/orders/records';
import type {SalesListInput} from '../../domain/orders/salesList';
import type {Filter} from '../core/querySpec';

export const LATEST_DATE_FIRST: ['sortKey', 'desc'] = ['sortKey', 'desc'];

export function getSalesFilters({
  ownerId,
  customerId,
  period,
}: SalesListInput): Filter<SalesDocument>[] {
  return [
    ['ownerId', '==', ownerId],
    ['customerId', '==', customerId],
    ['sortKey', '>=', period?.from],
    ['sortKey', '<', period && addDays(period.to, 1)],
  ];
}
