import {useState} from 'react';
import type {VisibleOrderDetail} from '../../../../domain/orders/orderDetail';
import {hasShipped, isBooked, isFullyShipped} from '../../../../domain/orders/progress';
import {ReasonSheet} from '../../../components/forms/ReasonSheet';
import {useReassignment} from '../../../components/records/useReassignment';
import {useAccess} from '../../../hooks/useAccess';
import {useTranslate} from '../../../locales/i18n';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {DetailActions} from '../detailActions';

export function useOrderActions(
  order: VisibleOrderDetail['order'],
  openDocuments: () => void,
): DetailActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const reassignment = useReassignment('orders', order);
  const [sheet, setSheet] = useState<'cancel' | 'closeShort'>();
  const {id, status} = order;
  const ending = hasShipped(order) ? 'closeShort' : 'cancel';
  const isLive = status !== 'cancelled';
  const canStartAfterSale = status === 'completed' && canCall('afterSales.open', order);

  return {
    barActions: [
      status === 'draft' &&
        canCall('orders.save', order) && {
          icon: 'pencil-outline',
          label: t('core.edit'),
          onPress: () => navigation.push('OrderEditor', {id}),
        },
      isLive && {icon: 'share-variant', label: t('documents.title'), onPress: openDocuments},
    ],
    buttons: [
      canStartAfterSale
        ? {
            label: t('orders.startAfterSale'),
            variant: 'secondary',
            onPress: () => navigation.push('AfterSaleForm', {orderId: id}),
          }
        : isLive && {
            label: t('documents.kinds.proformaInvoice'),
            variant: 'secondary',
            onPress: openDocuments,
          },
      status === 'draft' &&
        canCall('orders.closeDeal', order) && {
          label: t('orders.closeDeal'),
          onPress: () => navigation.push('CloseDeal', {orderId: id}),
        },
      isBooked(order) &&
        canCall('collections.submitPayment', order) && {
          label: t('collections.submitPayment'),
          variant: status === 'completed' ? 'outline' : 'commit',
          onPress: () => navigation.push('PaymentForm', {orderId: id}),
        },
    ],
    menu: [
      canCall('orders.save') && {
        icon: 'content-copy',
        label: t('orders.duplicate'),
        onPress: () => navigation.push('OrderEditor', {copyOfId: id}),
      },
      reassignment.menuItem,
      isLive &&
        !isFullyShipped(order) &&
        canCall(`orders.${ending}`, order) && {
          icon: 'close-circle-outline',
          label: t(`orders.endings.${ending}.label`),
          isDestructive: true,
          onPress: () => setSheet(ending),
        },
    ],
    overlays: (
      <>
        {sheet && (
          <ReasonSheet
            operation={`orders.${sheet}`}
            record={order}
            label={t(`orders.endings.${sheet}.label`)}
            message={t(`orders.endings.${sheet}.help`)}
            onClose={() => setSheet(undefined)}
          />
        )}
        {reassignment.picker}
      </>
    ),
  };
}
