import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getEntryName} from '../../../../domain/company/directory';
import {LIMITS} from '../../../../domain/core/limits';
import type {WorkOrderDetail} from '../../../../domain/production/replies';
import {IconButton} from '../../../components/base/IconButton';
import {ListRow} from '../../../components/blocks/ListRow';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {useAccess} from '../../../hooks/useAccess';
import {formatDateTime, formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {useCaller} from '../../../store/MemberContext';
import {getBatchPill} from '../productionText';
import {useUndoReport} from '../useUndoReport';

export function WorkOrderBatches({batches}: Pick<Redacted<WorkOrderDetail>, 'batches'>): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const {canCall} = useAccess();
  const getOpener = useRecordOpener();
  const undoReport = useUndoReport();
  if (batches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        icon="history"
        title={t(
          batches.length < LIMITS.pageSize
            ? 'production.workOrder.batches'
            : 'production.workOrder.latestBatches',
        )}
        count={batches.length}
      />
      {batches.map(batch => (
        <ListRow
          key={batch.id}
          title={formatUnits(batch.reportedQuantity, batch.unit)}
          amount={
            batch.status === 'inspected'
              ? t('production.counts.passed', {quantity: batch.passedQuantity})
              : undefined
          }
          facts={[
            formatDateTime(batch.createdAt),
            getEntryName(company.members, batch.workerId),
            batch.isRework && t('production.rework'),
            batch.failedQuantity > 0 &&
              t('production.counts.failed', {quantity: batch.failedQuantity}),
          ]}
          pill={getBatchPill(batch.status)}
          onPress={batch.canOpen ? getOpener('batches', batch.id) : undefined}
          trailing={
            batch.canUndo &&
            canCall('production.undoReport', batch) && (
              <IconButton
                icon="undo"
                label={t('production.undo.action')}
                onPress={() => undoReport(batch)}
              />
            )
          }
        />
      ))}
    </>
  );
}
