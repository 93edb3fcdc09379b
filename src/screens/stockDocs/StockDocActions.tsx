import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {StockDoc} from '../../../domain/stockDocs/records';
import {CORRECTION_ACTIONS} from '../../../domain/stockDocs/steps';
import {useCommand} from '../../api/useCommand';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {ActionBar} from '../../components/frame/ActionBar';
import {showToast} from '../../components/overlays/dialogs';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {QuantitiesSheet} from './QuantitiesSheet';
import {ReturnReceiptSheet} from './ReturnReceiptSheet';

export function StockDocActions({note}: {note: Redacted<StockDoc>}): ReactNode {
  const t = useTranslate();
  const {canCall, hasAction} = useAccess();
  const getOpener = useRecordOpener();
  const approve = useCommand('stockDocs.approve');
  const [sheet, setSheet] = useState<'reject' | 'receiveReturn' | 'resend' | null>(null);
  const closeSheet = (): void => setSheet(null);

  const correctionAction = CORRECTION_ACTIONS[note.kind];
  const canDecide = note.status === 'pending' && canCall('stockDocs.approve');
  const canCorrect = note.status === 'rejected' && correctionAction && hasAction(correctionAction);
  const openPlan =
    note.kind === 'outbound' ? getOpener('shippingPlans', note.source?.id) : undefined;

  async function approveNote(): Promise<void> {
    const outcome = await approve.run({id: note.id, version: note.version});
    if (outcome.status === 'done') {
      showToast(t('stockDocs.approvedToast', {number: note.number}));
    }
  }

  return (
    <>
      <ActionBar
        actions={[
          canDecide && {
            label: t('core.reject'),
            variant: 'danger',
            disabledReason: approve.buttonProps.disabledReason,
            onPress: () => setSheet('reject'),
          },
          canDecide && {
            ...approve.buttonProps,
            label: t('core.approve'),
            onPress: note.kind === 'returnIn' ? () => setSheet('receiveReturn') : approveNote,
          },
          canCorrect && {
            label: t('stockDocs.correct'),
            onPress: openPlan ?? (() => setSheet('resend')),
          },
        ]}
      />
      {sheet === 'reject' && (
        <ReasonSheet
          operation="stockDocs.reject"
          record={note}
          label={t('stockDocs.rejectNote')}
          message={t('stockDocs.rejectHelp')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'receiveReturn' && <ReturnReceiptSheet note={note} onClose={closeSheet} />}
      {sheet === 'resend' && (
        <QuantitiesSheet
          operation="stockDocs.resend"
          record={note}
          label={t('stockDocs.sendAgain')}
          message={t('stockDocs.resendHelp')}
          fieldLabel={t('core.quantity')}
          lines={note.lines}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
