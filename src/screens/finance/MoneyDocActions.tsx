import type {ReactNode} from 'react';
import type {MoneyDocRow} from '../../../domain/finance/moneyDocRow';
import {isRejectedOrderRefund, MONEY_DOC_ACTIONS} from '../../../domain/finance/records';
import {useCommand} from '../../api/useCommand';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {ActionBar} from '../../components/frame/ActionBar';
import {confirmAction} from '../../components/overlays/dialogs';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';

export function MoneyDocActions({moneyDoc}: {moneyDoc: MoneyDocRow}): ReactNode {
  const t = useTranslate();
  const {canCall, hasAction} = useAccess();
  const rejectSheet = useDisclosure();
  const reverseSheet = useDisclosure();
  const approveCommand = useCommand('finance.approve');
  const resubmitCommand = useCommand('finance.resubmitRefund');
  const withdrawCommand = useCommand('finance.withdrawRefund');
  const {id, version, kind, status} = moneyDoc;
  const canDecide = status === 'pending' && hasAction(MONEY_DOC_ACTIONS[kind]);
  const canReverse = status === 'approved' && hasAction(MONEY_DOC_ACTIONS[kind]);
  const canCorrect = isRejectedOrderRefund(moneyDoc) && canCall('finance.resubmitRefund', moneyDoc);

  async function withdrawRefund(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('finance.withdrawTitle'),
      message: t('finance.withdrawHelp'),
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
          canDecide && {
            label: t('core.reject'),
            variant: 'danger',
            onPress: rejectSheet.open,
            disabledReason: approveCommand.buttonProps.disabledReason,
          },
          canDecide && {
            label: t(
              kind === 'payable' ? 'finance.steps.pay.approve' : 'finance.steps.receive.approve',
            ),
            onPress: () => approveCommand.run({id, version}),
            ...approveCommand.buttonProps,
          },
          canReverse && {
            label: t('collections.reverse'),
            variant: 'danger',
            onPress: reverseSheet.open,
            disabledReason: approveCommand.buttonProps.disabledReason,
          },
          canCorrect && {
            label: t('finance.withdraw'),
            variant: 'danger',
            onPress: withdrawRefund,
            ...withdrawCommand.buttonProps,
          },
          canCorrect && {
            label: t('finance.resubmit'),
            onPress: () => resubmitCommand.run({id, version}),
            ...resubmitCommand.buttonProps,
          },
        ]}
      />
      {rejectSheet.isOpen && (
        <ReasonSheet
          operation="finance.reject"
          record={moneyDoc}
          label={t('core.reject')}
          message={t('finance.rejectHelp')}
          onClose={rejectSheet.close}
        />
      )}
      {reverseSheet.isOpen && (
        <ReasonSheet
          operation="finance.reverse"
          record={moneyDoc}
          label={t('collections.reverse')}
          message={t('finance.reverseHelp')}
          onClose={reverseSheet.close}
        />
      )}
    </>
  );
}
