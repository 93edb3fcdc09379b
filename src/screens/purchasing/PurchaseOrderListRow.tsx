import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import {isOrderOpen} from '../../../domain/purchasing/progress';
import type {PurchaseOrderStatus} from '../../../domain/purchasing/records';
import type {PurchaseOrderRow} from '../../../domain/purchasing/rows';
import {getDuePill} from '../../components/base/commonPills';
import {ProgressBar} from '../../components/blocks/bars';
import {ListRow} from '../../components/blocks/ListRow';
import type {Tone} from '../../constants/theme';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {describeProducts, formatLineSummary} from '../stockDocs/formatLineSummary';

const STATUS_TONES: Record<PurchaseOrderStatus, Tone> = {
  placed: 'warning',
  paid: 'info',
  received: 'success',
  closed: 'neutral',
  cancelled: 'danger',
};

interface PurchaseOrderListRowProps {
  order: Redacted<PurchaseOrderRow>;
  /** Titles the row with the supplier, for lists that span suppliers. */
  showsSupplier?: boolean;
}

export function PurchaseOrderListRow({order, showsSupplier}: PurchaseOrderListRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {status, purchaseAmount, quantity, receivedQuantity} = order;
  const isAwaitingGoods = isOrderOpen(order) && receivedQuantity < quantity;
  const isPartReceived = isAwaitingGoods && receivedQuantity > 0;
  return (
    <ListRow
      title={showsSupplier ? order.supplierName : describeProducts(order)}
      amount={
        purchaseAmount ? formatMoney(purchaseAmount, order.currency) : formatLineSummary(order)
      }
      facts={[
        formatReference(order.number),
        isAwaitingGoods ? getDuePill(order.expectedDate).label : formatDate(order.date),
        !order.isPaid && t('purchasing.paymentDue'),
      ]}
      pill={
        isPartReceived
          ? {label: t('purchasing.partReceived'), tone: 'info'}
          : {label: t(`purchasing.orderStatuses.${status}`), tone: STATUS_TONES[status]}
      }
      onPress={getOpener('purchaseOrders', order.id)}>
      {isPartReceived && (
        <ProgressBar segments={[{value: receivedQuantity, color: 'navy'}]} total={quantity} />
      )}
    </ListRow>
  );
}
