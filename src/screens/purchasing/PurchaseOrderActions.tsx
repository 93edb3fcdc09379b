import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {PurchaseOrderDetail} from '../../../domain/purchasing/operations';
import {
  getReceivableQuantity,
  isFullyReceived,
  isOrderOpen,
} from '../../../domain/purchasing/progress';
import {useCommand} from '../../api/useCommand';
import {ActionBar} from '../../components/frame/ActionBar';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

export function PurchaseOrderActions({
  order,
  moneyDocs,
  deliveries,
}: Redacted<PurchaseOrderDetail>): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall, hasAction} = useAccess();
  const closeOrder = useCommand('purchasing.closeOrder');
  const resendPayments = useCommand('purchasing.resendPayments');
  const {id, version} = order;
  const isOpen = isOrderOpen(order);
  const nextPayable = moneyDocs.find(
    ({kind, status}) => kind === 'payable' && status === 'pending',
  );
  const hasRejectedPayment = moneyDocs.some(({status}) => status === 'rejected');
  const canReceive =
    isOpen &&
    canCall('purchasing.receive') &&
    order.lines.some(line => getReceivableQuantity(line) > 0);
  const noteToReview =
    canCall('stockDocs.approve') && deliveries.find(({status}) => status === 'pending');
  return (
    <ActionBar
      actions={[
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
              nextPayable.purpose === 'purchaseDeposit'
                ? 'purchasing.payDeposit'
                : 'purchasing.pay',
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
      ]}
    />
  );
}
