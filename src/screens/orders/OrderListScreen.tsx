import {useState, type ReactNode} from 'react';
import {ORDER_STATUS_FILTERS, type ListOrdersInput} from '../../../domain/orders/operations';
import {usePagedQuery} from '../../api/usePagedQuery';
import {useStoredProduct} from '../../cache/catalog/useCatalogStore';
import {Screen} from '../../components/frame/Screen';
import {StatusFilter} from '../../components/frame/StatusFilter';
import {StripItem} from '../../components/frame/Strip';
import {QueuedRowList} from '../../components/states/QueuedRowList';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {describeChannel} from '../customers/channelOptions';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {ListTotalsBand} from './ListTotalsBand';
import {OrderRow} from './OrderRow';
import {QueuedSalesRow} from './QueuedSalesRow';
import {SalesFilterStrips} from './SalesFilterStrips';

export function OrderListScreen({navigation, route}: ScreenProps<'OrderList'>): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const [filters, setFilters] = useState<ListOrdersInput>(route.params ?? {});
  const orders = usePagedQuery('orders.list', filters);
  const exportItem = useExportMenuItem('orders.list', filters);
  const totals = orders.firstPage?.totals;
  const changeFilters = (changes: ListOrdersInput): void => setFilters({...filters, ...changes});
  const createAction = canCall('orders.save') && {
    label: t('orders.new'),
    onPress: () => navigation.push('OrderEditor', {}),
  };
  const product = useStoredProduct(filters.productId ?? '');
  // These filters come only from the screen that opened the list.
  const subjectLabel = filters.channel
    ? describeChannel(filters.channel)
    : filters.productId && (product?.sku ?? t('orders.product'));

  return (
    <Screen
      title={t('access.modules.orders')}
      actions={[
        {icon: 'magnify', label: t('core.search'), onPress: () => navigation.push('Search')},
        createAction && {...createAction, icon: 'plus'},
      ]}
      menu={[exportItem]}>
      <SalesFilterStrips
        module="orders"
        filters={filters}
        onChange={changeFilters}
        statusFilter={
          <StatusFilter
            statuses={ORDER_STATUS_FILTERS}
            getLabel={status => t(`orders.statuses.${status}`)}
            value={filters.status}
            onChange={status => changeFilters({status})}
          />
        }
        subjectFilter={
          subjectLabel ? (
            <StripItem
              icon="tag-outline"
              label={subjectLabel}
              trailingIcon="close"
              onPress={() => changeFilters({channel: undefined, productId: undefined})}
            />
          ) : null
        }
      />
      <QueuedRowList
        source={orders}
        command="orders.save"
        renderQueuedRow={save => <QueuedSalesRow save={save} editorScreen="OrderEditor" />}
        renderRow={order => <OrderRow order={order} />}
        empty={{
          icon: 'cart-outline',
          message: t(
            Object.values(filters).some(Boolean) ? 'orders.list.noMatches' : 'orders.list.empty',
          ),
          action: createAction && {...createAction, label: t('orders.list.create')},
        }}
      />
      {totals && (
        <ListTotalsBand
          totals={totals}
          label={t('orders.list.total', {count: totals.count})}
          omitsCancelled
        />
      )}
    </Screen>
  );
}
