import type {ReactNode} from 'react';
import {usePagedQuery} from '../../api/usePagedQuery';
import {ListRow} from '../../components/blocks/ListRow';
import {Picker} from '../../components/overlays/Picker';
import {useNameSearch} from '../../hooks/useNameSearch';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';

interface CompletedOrderPickerProps {
  /** Runs after `onClose`. */
  onPick: (orderId: string) => void;
  onClose: () => void;
}

export function CompletedOrderPicker({onPick, onClose}: CompletedOrderPickerProps): ReactNode {
  const t = useTranslate();
  const {search, searchText} = useNameSearch('afterSales.searchOrders');
  const orders = usePagedQuery('afterSales.listOrders', {searchText});

  function pickOrder(orderId: string): void {
    onClose();
    onPick(orderId);
  }

  return (
    <Picker
      title={t('afterSales.chooseOrder')}
      search={search}
      source={orders}
      renderRow={order => (
        <ListRow
          title={order.customerName}
          amount={formatMoney(order.total, order.currency)}
          facts={[formatDate(order.date), formatReference(order.number)]}
          onPress={() => pickOrder(order.id)}
        />
      )}
      emptyMessage={t('afterSales.noCompletedOrders')}
      onClose={onClose}
    />
  );
}
