import type {Redacted} from '../../../domain/access/hiddenFields';
import type {BatchRow} from '../../../domain/production/replies';
import {useCommand} from '../../api/useCommand';
import {confirmAction} from '../../components/overlays/dialogs';
import {formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';

/** Returns a function that asks, takes a report back, and resolves to whether it did. */
export function useUndoReport(): (batch: Redacted<BatchRow>) => Promise<boolean> {
  const t = useTranslate();
  const undoReport = useCommand('production.undoReport');
  return async ({id, version, reportedQuantity, unit}) => {
    const isConfirmed = await confirmAction({
      title: t('production.undo.title', {units: formatUnits(reportedQuantity, unit)}),
      message: t('production.undo.message'),
      confirmLabel: t('production.undo.action'),
      isDestructive: true,
    });
    return isConfirmed && (await undoReport.run({id, version})).status === 'done';
  };
}
