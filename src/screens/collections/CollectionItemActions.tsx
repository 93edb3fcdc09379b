import {useState, type ReactNode} from 'react';
import type {CollectionItemDetail} from '../../../domain/collections/operations';
import {getWriteOffLimit} from '../../../domain/collections/orderBalance';
import {isUnpaid, isWithdrawable} from '../../../domain/collections/records';
import {isPositive} from '../../../domain/core/decimal';
import {useCommand} from '../../api/useCommand';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {ActionBar} from '../../components/frame/ActionBar';
import {confirmAction, showToast} from '../../components/overlays/dialogs';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useOfflineReason} from '../../store/connectivity';
import {WriteOffSheet} from './WriteOffSheet';

export function CollectionItemActions({item, order, items}: CollectionItemDetail): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const disabledReason = useOfflineReason();
  const confirmCommand = useCommand('collections.confirmPayment');
  const withdrawCommand = useCommand('collections.withdrawPayment');
  const [openSheet, setOpenSheet] = useState<'reject' | 'reverse' | 'writeOff'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const {id, version, status} = item;
  const reverseOperation =
    status === 'writtenOff' ? 'collections.reverseWriteOff' : 'collections.reversePayment';
  const canReverse =
    (status === 'confirmed' || status === 'writtenOff') && canCall(reverseOperation);
  const canDecide = status === 'submitted' && canCall('collections.confirmPayment');
  const canWriteOff =
    isUnpaid(item) && isPositive(getWriteOffLimit(order, items)) && canCall('collections.writeOff');
  const canSubmit = isUnpaid(item) && canCall('collections.submitPayment');
  const canWithdraw = isWithdrawable(item) && !canDecide && canCall('collections.withdrawPayment');
  const canEditPlan = status === 'pending' && canCall('collections.savePlan', order);

  async function confirmPayment(): Promise<void> {
    if ((await confirmCommand.run({id, version})).status === 'done') {
      showToast(t('collections.confirmedToast'));
    }
  }

  async function withdrawPayment(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('collections.withdrawTitle'),
      message: t('collections.withdrawHelp'),
      confirmLabel: t('finance.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await withdrawCommand.run({id, version});
    }
  }

  return (
    <>
      <ActionBar
        actions={[
          canReverse && {
            label: t('collections.reverse'),
            variant: 'danger',
            onPress: () => setOpenSheet('reverse'),
            disabledReason,
          },
          canWithdraw && {
            label: t('finance.withdraw'),
            variant: 'danger',
            onPress: withdrawPayment,
            ...withdrawCommand.buttonProps,
          },
          canWriteOff &&
            !canWithdraw && {
              label: t('collections.writeOff'),
              variant: 'danger',
              onPress: () => setOpenSheet('writeOff'),
              disabledReason,
            },
          canEditPlan &&
            !canWriteOff && {
              label: t('collections.editPlan'),
              variant: 'secondary',
              onPress: () => navigation.push('CollectionPlanForm', {orderId: order.id}),
            },
          canSubmit && {
            label: t(status === 'rejected' ? 'collections.resubmit' : 'collections.submitPayment'),
            onPress: () => navigation.push('PaymentForm', {orderId: order.id, itemId: id}),
          },
          canDecide && {
            label: t('core.reject'),
            variant: 'danger',
            onPress: () => setOpenSheet('reject'),
            disabledReason,
          },
          canDecide && {
            label: t('core.confirm'),
            onPress: confirmPayment,
            ...confirmCommand.buttonProps,
          },
        ]}
      />
      {openSheet === 'reject' && (
        <ReasonSheet
          operation="collections.rejectPayment"
          record={item}
          label={t('core.reject')}
          message={t('collections.rejectHelp')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reverse' && (
        <ReasonSheet
          operation={reverseOperation}
          record={item}
          label={t('collections.reverse')}
          message={t('collections.reverseHelp', {
            amount: item.plannedAmount,
            currency: item.currency,
          })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'writeOff' && (
        <WriteOffSheet
          order={order}
          items={items}
          item={item}
          onClose={closeSheet}
          onDone={writeOffId => navigation.replace('CollectionItemDetail', {id: writeOffId})}
        />
      )}
    </>
  );
}
