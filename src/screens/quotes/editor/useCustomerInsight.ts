import type {CustomerInsight} from '../../../../domain/orders/customerInsight';
import {useApiQuery} from '../../../api/useApiQuery';
import {useIsOnline} from '../../../store/connectivity';

interface CustomerInsightState extends Partial<CustomerInsight> {
  error: unknown;
}

/** Offline, the customer's name and terms come from the picker's cached list. */
export function useCustomerInsight(customerId: string | null | undefined): CustomerInsightState {
  const isOnline = useIsOnline();
  const insight = useApiQuery('orders.getCustomerInsight', customerId ? {id: customerId} : null);
  const recent = useApiQuery('customers.listRecent', customerId && !isOnline ? {} : null);
  return {
    customer: recent.data?.find(({id}) => id === customerId),
    ...insight.data,
    error: insight.error,
  };
}
