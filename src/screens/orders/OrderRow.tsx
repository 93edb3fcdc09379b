import type {ReactNode} from 'react';
import type {Order, OrderStatus} from '../../../domain/orders/records';
import type {SALES_ROW_FIELDS} from '../../../domain/orders/salesList';
import {ListRow} from '../../components/blocks/ListRow';
import type {Tone} from '../../constants/theme';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  closed: 'info',
  completed: 'success',
  cancelled: 'danger',
};

interface OrderRowProps {
  order: Pick<Order, (typeof SALES_ROW_FIELDS)[number]>;
  /** On a customer's own screen, where the name would repeat on every row. */
  omitsCustomer?: boolean;
}

export function OrderRow({order, omitsCustomer}: OrderRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  return (
    <ListRow
      title={omitsCustomer ? order.number : order.customerName}
      amount={formatMoney(order.total, order.currency)}
      facts={[
        formatDate(order.date),
        !omitsCustomer && formatReference(order.number),
        order.buyerReference,
      ]}
      pill={{label: t(`orders.statuses.${order.status}`), tone: STATUS_TONES[order.status]}}
      onPress={getOpener('orders', order.id)}
    />
  );
}
