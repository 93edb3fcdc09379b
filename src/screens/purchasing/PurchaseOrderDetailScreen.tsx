import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {multiplyAmount} from '../../../domain/core/decimal';
import {
  hasPendingReceipts,
  hasReceipts,
  isFullyReceived,
  isOrderEditable,
  isOrderOpen,
} from '../../../domain/purchasing/progress';
import {useApiQuery} from '../../api/useApiQuery';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {DocumentSheet} from '../documents/DocumentSheet';
import {PurchaseOrderActions} from './PurchaseOrderActions';
import {PurchaseOrderBody, type PurchaseOrderBodyProps} from './PurchaseOrderBody';
import {RescheduleSheet} from './RescheduleSheet';

function PurchaseOrderView({detail, refetch}: PurchaseOrderBodyProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const {canCall} = useAccess();
  const getOpener = useRecordOpener();
  const documentSheet = useDisclosure();
  const endSheet = useDisclosure();
  const rescheduleSheet = useDisclosure();
  const {order} = detail;
  const isAwaitingGoods = isOrderOpen(order) && !isFullyReceived(order);
  const {id, currency, exchangeRate, purchaseAmount} = order;
  const ending = hasReceipts(order) ? 'closeOrderShort' : 'cancelOrder';
  return (
    <Screen
      title={`${t('purchasing.order')} ${order.number}`}
      actions={[
        purchaseAmount &&
          order.status !== 'cancelled' && {
            icon: 'share-variant-outline',
            label: t('core.share'),
            onPress: documentSheet.open,
          },
      ]}
      menu={[
        isOrderEditable(order) &&
          canCall('purchasing.saveOrder', order) && {
            icon: 'pencil-outline',
            label: t('core.edit'),
            onPress: () => navigation.push('PurchaseOrderEditor', {id}),
          },
        isAwaitingGoods &&
          canCall('purchasing.reschedule', order) && {
            icon: 'calendar-edit',
            label: t('purchasing.reschedule'),
            onPress: rescheduleSheet.open,
          },
        isAwaitingGoods &&
          canCall(`purchasing.${ending}`) && {
            icon: 'close-circle-outline',
            label: t(`purchasing.${ending}.label`),
            isDestructive: true,
            disabledReason: hasPendingReceipts(order)
              ? t('purchasing.errors.inboundPending')
              : undefined,
            onPress: endSheet.open,
          },
      ]}>
      <Strip>
        <StripItem
          icon="handshake-outline"
          label={order.supplierName}
          onPress={getOpener('suppliers', order.supplierId)}
        />
        <StripItem icon="warehouse" label={getEntryName(company.warehouses, order.warehouseId)} />
      </Strip>
      <PurchaseOrderBody detail={detail} refetch={refetch} />
      {purchaseAmount !== undefined && (
        <TotalsBand
          label={t('stockDocs.total')}
          value={formatMoney(purchaseAmount, currency)}
          breakdown={[
            currency !== company.baseCurrency && {
              label: t('purchasing.atRate', {rate: exchangeRate}),
              value: formatMoney(
                multiplyAmount(purchaseAmount, exchangeRate),
                company.baseCurrency,
              ),
            },
          ]}
        />
      )}
      <PurchaseOrderActions {...detail} onShare={documentSheet.open} />
      {documentSheet.isOpen && (
        <DocumentSheet source={{collection: 'purchaseOrders', id}} onClose={documentSheet.close} />
      )}
      {rescheduleSheet.isOpen && <RescheduleSheet order={order} onClose={rescheduleSheet.close} />}
      {endSheet.isOpen && (
        <ReasonSheet
          operation={`purchasing.${ending}`}
          record={order}
          label={t(`purchasing.${ending}.label`)}
          message={t(`purchasing.${ending}.help`)}
          onClose={endSheet.close}
        />
      )}
    </Screen>
  );
}

export function PurchaseOrderDetailScreen({route}: ScreenProps<'PurchaseOrderDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('purchasing.getOrder', {id: route.params.id});
  return (
    <QueryScreen title={t('purchasing.order')} query={query}>
      {detail => <PurchaseOrderView detail={detail} refetch={query.refetch} />}
    </QueryScreen>
  );
}
