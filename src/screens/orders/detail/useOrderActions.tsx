import {last} from 'es-toolkit';
import {useState} from 'react';
import type {DocumentKind, DocumentSource} from '../../../../domain/documents/kinds';
import type {VisibleOrderDetail} from '../../../../domain/orders/orderDetail';
import {hasShipped, isBooked, isFullyShipped} from '../../../../domain/orders/progress';
import type {ButtonProps} from '../../../components/base/Button';
import {ReasonSheet} from '../../../components/forms/ReasonSheet';
import {useReassignment} from '../../../components/records/useReassignment';
import {useAccess} from '../../../hooks/useAccess';
import {useTranslate} from '../../../locales/i18n';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {DetailActions} from '../detailActions';
import {ShippingDetailsSheet} from './ShippingDetailsSheet';

export interface OrderDocument {
  source: DocumentSource;
  kind: DocumentKind;
}

export function useOrderActions(
  {order, shipments}: VisibleOrderDetail,
  shareDocument: (document: OrderDocument) => void,
): DetailActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const reassignment = useReassignment('orders', order);
  const [sheet, setSheet] = useState<'shippingDetails' | 'cancel' | 'closeShort'>();
  const {id, status} = order;
  const ending = hasShipped(order) ? 'closeShort' : 'cancel';
  const isLive = status !== 'cancelled';
  const closeSheet = (): void => setSheet(undefined);
  const shareProforma = (): void =>
    shareDocument({source: {collection: 'orders', id}, kind: 'proformaInvoice'});
  const shareInvoice = (planId: string): void =>
    shareDocument({source: {collection: 'shippingPlans', id: planId}, kind: 'commercialInvoice'});

  function getSecondaryButton(): ButtonProps {
    if (status === 'completed' && canCall('afterSales.open', order)) {
      return {
        label: t('orders.startAfterSale'),
        onPress: () => navigation.push('AfterSaleForm', {orderId: id}),
      };
    }
    const lastShipment = last(shipments.filter(shipment => shipment.status === 'shipped'));
    return lastShipment
      ? {
          label: t('documents.kinds.commercialInvoice'),
          onPress: () => shareInvoice(lastShipment.id),
        }
      : {label: t('documents.kinds.proformaInvoice'), onPress: shareProforma};
  }

  return {
    barActions: [
      status === 'draft' &&
        canCall('orders.save', order) && {
          icon: 'pencil-outline',
          label: t('core.edit'),
          onPress: () => navigation.push('OrderEditor', {id}),
        },
      isLive && {icon: 'share-variant', label: t('documents.title'), onPress: shareProforma},
    ],
    buttons: [
      isLive && {...getSecondaryButton(), variant: 'secondary'},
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
      ...shipments.map(shipment => ({
        icon: 'file-document-outline' as const,
        label: t('orders.shipmentDocuments'),
        detail: shipment.number,
        onPress: () => shareInvoice(shipment.id),
      })),
      isBooked(order) &&
        canCall('orders.saveShippingDetails', order) && {
          icon: 'ferry',
          label: t('orders.editShippingDetails'),
          onPress: () => setSheet('shippingDetails'),
        },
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
        {sheet === 'shippingDetails' && <ShippingDetailsSheet order={order} onClose={closeSheet} />}
        {(sheet === 'cancel' || sheet === 'closeShort') && (
          <ReasonSheet
            operation={`orders.${sheet}`}
            record={order}
            label={t(`orders.endings.${sheet}.label`)}
            message={t(`orders.endings.${sheet}.help`)}
            onClose={closeSheet}
          />
        )}
        {reassignment.picker}
      </>
    ),
  };
}
