import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {PurchaseOrderDetail} from '../../../domain/purchasing/operations';
import {isRejectedRefund} from '../../../domain/purchasing/payments';
import {
  getReceivableQuantity,
  isFullyReceived,
  isOrderEditable,
  isOrderOpen,
} from '../../../domain/purchasing/progress';
import {useCommand} from '../../api/useCommand';
import type {ButtonProps} from '../../components/base/Button';
import type {OptionalItems} from '../../components/base/optionalItems';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {ActionBar} from '../../components/frame/ActionBar';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

interface PurchaseOrderActionsProps extends Redacted<PurchaseOrderDetail> {
  onShare: () => void;
}

export function PurchaseOrderActions({
  order,
  moneyDocs,
  deliveries,
  onShare,
}: PurchaseOrderActionsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall, canSee, hasAction} = useAccess();
  const closeOrder = useCommand('purchasing.closeOrder');
  const resendPayments = useCommand('purchasing.resendPayments');
  const refundSheet = useDisclosure();
  const {id, version} = order;
  const isOpen = isOrderOpen(order);
  const payables = moneyDocs.filter(({kind, status}) => kind === 'payable' && status === 'pending');
  const nextPayable = payables.find(({purpose}) => purpose === 'purchaseDeposit') ?? payables[0];
  const hasRejectedPayment = moneyDocs.some(({status}) => status === 'rejected');
  const canReceive =
    isOpen &&
    canCall('purchasing.receive') &&
    order.lines.some(line => getReceivableQuantity(line) > 0);
  const noteToReview =
    canCall('stockDocs.approve') && deliveries.find(({status}) => status === 'pending');

  const stepActions: OptionalItems<ButtonProps> = [
    moneyDocs.some(isRejectedRefund) &&
      canCall('purchasing.withdrawRefund') && {
        label: t('purchasing.withdrawRefund.label'),
        variant: 'danger',
        onPress: refundSheet.open,
      },
    hasRejectedPayment &&
      canCall('purchasing.resendPayments') && {
        ...resendPayments.buttonProps,
        label: t('purchasing.resendPayment'),
        variant: 'secondary',
        onPress: () => resendPayments.run({id, version}),
      },
    nextPayable &&
      hasAction('makePayments') && {
        label: t(
          nextPayable.purpose === 'purchaseDeposit' ? 'purchasing.payDeposit' : 'purchasing.pay',
        ),
        variant: canReceive || noteToReview ? 'secondary' : 'commit',
        onPress: () => navigation.push('MoneyDocDetail', {id: nextPayable.id}),
      },
    canReceive && {
      label: t('purchasing.receiveGoods'),
      variant: noteToReview ? 'outline' : 'commit',
      onPress: () => navigation.push('ReceiveGoods', {orderId: id}),
    },
    noteToReview && {
      label: t('purchasing.reviewInbound'),
      onPress: () => navigation.push('StockDocDetail', {id: noteToReview.id}),
    },
    isOpen &&
      isFullyReceived(order) &&
      canCall('purchasing.closeOrder') && {
        ...closeOrder.buttonProps,
        label: t('purchasing.steps.close.approve'),
        onPress: () => closeOrder.run({id, version}),
      },
  ];
  const shareAction = isOrderEditable(order) &&
    canCall('purchasing.saveOrder') &&
    canSee('purchasePrice') && {label: t('purchasing.sendToSupplier'), onPress: onShare};

  return (
    <>
      <ActionBar actions={stepActions.some(Boolean) ? stepActions : [shareAction]} />
      {refundSheet.isOpen && (
        <ReasonSheet
          operation="purchasing.withdrawRefund"
          record={order}
          label={t('purchasing.withdrawRefund.label')}
          message={t('purchasing.withdrawRefund.help')}
          onClose={refundSheet.close}
        />
      )}
    </>
  );
}
