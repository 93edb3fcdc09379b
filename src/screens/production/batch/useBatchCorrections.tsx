import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {BatchDetail} from '../../../../domain/production/replies';
import type {OptionalItems} from '../../../components/base/optionalItems';
import {ReasonSheet} from '../../../components/forms/ReasonSheet';
import {showToast} from '../../../components/overlays/dialogs';
import type {MenuItem} from '../../../components/overlays/MenuSheet';
import {useAccess} from '../../../hooks/useAccess';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

interface BatchCorrections {
  menu: OptionalItems<MenuItem>;
  /** The sheet that a menu item has opened. */
  sheet: ReactNode;
}

/** Offers to reverse the batch's inspection or, before one, to send another member's report back. */
export function useBatchCorrections(batch: Redacted<BatchDetail>): BatchCorrections {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const reasonSheet = useDisclosure();
  const {receipt, reversalRefusal} = batch;
  const item = {icon: 'undo', isDestructive: true, onPress: reasonSheet.open} as const;

  function leaveRejectedBatch(): void {
    navigation.goBack();
    showToast(t('production.rejection.done'));
  }

  if (batch.status === 'inspected') {
    const label = t('production.reversal.action');
    const disabledReason = reversalRefusal ? t(`production.errors.${reversalRefusal}`) : undefined;
    return {
      menu: [canCall('production.reverseInspection') && {...item, label, disabledReason}],
      sheet: reasonSheet.isOpen && (
        <ReasonSheet
          operation="production.reverseInspection"
          record={batch}
          label={label}
          message={t(receipt ? 'production.reversal.receiptHelp' : 'production.reversal.help', {
            units: formatUnits(batch.passedQuantity, batch.unit),
            number: receipt?.number,
          })}
          onClose={reasonSheet.close}
          onDone={() => showToast(t('production.reversal.done'))}
        />
      ),
    };
  }
  const label = t('production.rejection.action');
  return {
    menu: [batch.canUndo && canCall('production.rejectReport') && {...item, label}],
    sheet: reasonSheet.isOpen && (
      <ReasonSheet
        operation="production.rejectReport"
        record={batch}
        label={label}
        message={t('production.rejection.help')}
        onClose={reasonSheet.close}
        onDone={leaveRejectedBatch}
      />
    ),
  };
}
