import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useApi} from '../api/ApiClient';
import {useAccess} from '../hooks/useAccess';
import {useCatalogPrefetch} from './catalog/useCatalogStore';

/** Loads the products and customers that quoting needs offline, before their pickers are first opened. */
export function useQuotingPrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const {canCall} = useAccess();
  const needsCustomers = canCall('quotes.save') && canCall('customers.listRecent');
  useCatalogPrefetch();

  useEffect(() => {
    if (needsCustomers) {
      void queryClient.prefetchQuery({
        queryKey: ['customers.listRecent', {}],
        queryFn: () => api.call('customers.listRecent', {}),
      });
    }
  }, [api, needsCustomers, queryClient]);
}
