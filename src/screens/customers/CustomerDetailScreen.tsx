import {useState, type ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {isPositive} from '../../../domain/core/decimal';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {Figures} from '../../components/blocks/Figures';
import {Segments} from '../../components/blocks/Segments';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {Strip, StripItem} from '../../components/frame/Strip';
import {HistoryList} from '../../components/records/HistoryList';
import {useReassignment} from '../../components/records/useReassignment';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {formatCountry, formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {CustomerProfile} from './CustomerProfile';
import {LinkedOpportunities, LinkedOrders, LinkedQuotes} from './linkedRecords';

type Segment = 'details' | 'opportunities' | 'quotes' | 'orders' | 'history';

interface CustomerDetailProps {
  customer: Reply<'customers.get'>;
  onRefresh: () => Promise<unknown>;
}

function CustomerDetail({customer, onRefresh}: CustomerDetailProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const {canCall, hasModule} = useAccess();
  const [segment, setSegment] = useState<Segment>('details');
  const reassignment = useReassignment('customers', customer);
  const {id: customerId, balance} = customer;
  return (
    <Screen
      title={customer.name}
      actions={[
        canCall('customers.save', customer) && {
          icon: 'pencil-outline',
          label: t('core.edit'),
          onPress: () => navigation.push('CustomerForm', {id: customerId}),
        },
      ]}
      menu={[
        canCall('orders.save') && {
          icon: 'cart-outline',
          label: t('orders.new'),
          onPress: () => navigation.push('OrderEditor', {customerId}),
        },
        hasModule('collections') && {
          icon: 'file-document-outline',
          label: t('customers.statement'),
          onPress: () => navigation.push('CustomerStatement', {customerId}),
        },
        reassignment.menuItem,
      ]}>
      <Strip>
        {customer.country !== null && (
          <StripItem icon="earth" label={formatCountry(customer.country)} />
        )}
        <StripItem icon="account-outline" label={getEntryName(company.members, customer.ownerId)} />
      </Strip>
      <ScrollBody onRefresh={onRefresh}>
        {balance && (
          <Figures
            figures={[
              {
                label: t('customers.outstanding'),
                value: formatMoney(balance.outstanding, company.baseCurrency),
              },
              {
                label: t('customers.overdue'),
                value: formatMoney(balance.overdue, company.baseCurrency),
                color: isPositive(balance.overdue) ? 'red' : undefined,
              },
            ]}
          />
        )}
        <Segments
          value={segment}
          onChange={setSegment}
          options={[
            {value: 'details', label: t('customers.details')},
            hasModule('opportunities') && {value: 'opportunities', label: t('customers.deals')},
            hasModule('quotes') && {value: 'quotes', label: t('access.modules.quotes')},
            hasModule('orders') && {value: 'orders', label: t('access.modules.orders')},
            {value: 'history', label: t('core.historyTitle')},
          ]}
        />
        {segment === 'details' && <CustomerProfile customer={customer} />}
        {segment === 'opportunities' && <LinkedOpportunities customerId={customerId} />}
        {segment === 'quotes' && <LinkedQuotes customerId={customerId} />}
        {segment === 'orders' && <LinkedOrders customerId={customerId} />}
        {segment === 'history' && <HistoryList collection="customers" id={customerId} />}
      </ScrollBody>
      <ActionBar
        actions={[
          canCall('opportunities.save') && {
            variant: 'secondary',
            label: t('opportunities.new'),
            onPress: () =>
              navigation.push('OpportunityForm', {customerId, customerName: customer.name}),
          },
          canCall('quotes.save') && {
            label: t('customers.createQuote'),
            onPress: () => navigation.push('QuoteEditor', {customerId}),
          },
        ]}
      />
      {reassignment.picker}
    </Screen>
  );
}

export function CustomerDetailScreen({route}: ScreenProps<'CustomerDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('customers.get', {id: route.params.id});
  return (
    <QueryScreen title={t('customers.customer')} query={query}>
      {customer => <CustomerDetail customer={customer} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
