import type {CustomerBalance} from '../../domain/collections/aging';
import {convertFromCents} from '../../domain/core/decimal';
import type {CompanyContext} from '../core/context';
import {getUnpaidFilters} from './filters';

/** Covers all the customer's orders, whoever owns them, because it informs credit decisions. Costs two reads. */
export async function loadCustomerBalance(
  {store, today}: CompanyContext,
  customerId: string,
): Promise<CustomerBalance> {
  const [outstanding, overdue] = await Promise.all([
    store.aggregate(
      'orders',
      {filters: [['customerId', '==', customerId]]},
      'outstandingBaseCents',
    ),
    store.aggregate(
      'collectionItems',
      {filters: [['customerId', '==', customerId], ...getUnpaidFilters(today)]},
      'plannedBaseCents',
    ),
  ]);
  return {outstanding: convertFromCents(outstanding.sum), overdue: convertFromCents(overdue.sum)};
}
