import type {ReactNode} from 'react';
import type {InputOf} from '../../../domain/registry/operations';
import {usePagedQuery} from '../../api/usePagedQuery';
import {PagedSection} from '../../components/states/PagedSection';
import {useTranslate} from '../../locales/i18n';
import {OpportunityRow} from '../opportunities/OpportunityRow';
import {OrderRow} from '../orders/OrderRow';
import {QuoteRow} from '../quotes/QuoteRow';

export function LinkedOpportunities(input: InputOf<'opportunities.list'>): ReactNode {
  const t = useTranslate();
  return (
    <PagedSection
      source={usePagedQuery('opportunities.list', input)}
      renderRow={opportunity => <OpportunityRow opportunity={opportunity} omitsCustomer />}
      emptyMessage={t('customers.noOpportunities')}
    />
  );
}

export function LinkedQuotes(input: InputOf<'quotes.list'>): ReactNode {
  const t = useTranslate();
  return (
    <PagedSection
      source={usePagedQuery('quotes.list', input)}
      renderRow={quote => <QuoteRow quote={quote} omitsCustomer />}
      emptyMessage={t('customers.noQuotes')}
    />
  );
}

export function LinkedOrders(input: InputOf<'orders.list'>): ReactNode {
  const t = useTranslate();
  return (
    <PagedSection
      source={usePagedQuery('orders.list', input)}
      renderRow={order => <OrderRow order={order} omitsCustomer />}
      emptyMessage={t('customers.noOrders')}
    />
  );
}
