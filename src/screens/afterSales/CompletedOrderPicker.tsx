import {useState, type ReactNode} from 'react';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {usePagedQuery} from '../../api/usePagedQuery';
import {ListRow} from '../../components/blocks/ListRow';
import {ActionBar} from '../../components/frame/ActionBar';
import {Picker} from '../../components/overlays/Picker';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';

interface CompletedOrderPickerProps {
  /** Runs after `onClose`. */
  onPick: (orderId: string) => void;
  onClose: () => void;
}

/** Searches the pages loaded so far. */
export function CompletedOrderPicker({onPick, onClose}: CompletedOrderPickerProps): ReactNode {
  const t = useTranslate();
  const [text, setText] = useState('');
  const orders = usePagedQuery('orders.list', {status: 'completed'});
  const searchKey = normalizeSearchText(text);
  const matches = orders.data?.filter(({number, customerName}) =>
    normalizeSearchText(`${number} ${customerName}`).includes(searchKey),
  );

  function pickOrder(orderId: string): void {
    onClose();
    onPick(orderId);
  }

  return (
    <Picker
      title={t('afterSales.chooseOrder')}
      search={{text, onChange: setText, placeholder: t('afterSales.searchOrders')}}
      source={{data: matches, error: orders.error, refetch: orders.refetch}}
      renderRow={order => (
        <ListRow
          title={order.customerName}
          amount={formatMoney(order.total, order.currency)}
          facts={[formatDate(order.date), formatReference(order.number)]}
          onPress={() => pickOrder(order.id)}
        />
      )}
      emptyMessage={t('afterSales.noCompletedOrders')}
      footer={
        <ActionBar
          actions={[
            orders.hasNextPage && {
              label: t('afterSales.loadOlderOrders'),
              variant: 'outline',
              onPress: orders.loadNextPage,
            },
          ]}
        />
      }
      onClose={onClose}
    />
  );
}
