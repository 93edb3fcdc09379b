import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {WorkOrderDetail} from '../../../../domain/production/replies';
import type {IconName} from '../../../components/base/Icon';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {Segments} from '../../../components/blocks/Segments';
import {FieldGroup} from '../../../components/inputs/FieldGroup';
import {Stepper} from '../../../components/inputs/Stepper';
import {formatUnits} from '../../../locales/format';
import {translate, useTranslate} from '../../../locales/i18n';
import type {WorkEntry} from './useWorkEntry';
import {getDrawableQuantity, type WorkKind} from './workKinds';

const WORK_ICONS: Record<WorkKind, IconName> = {
  draw: 'dolly',
  report: 'clipboard-check-outline',
  rework: 'backup-restore',
};

function describeLimit(
  workOrder: Redacted<WorkOrderDetail>,
  {kind, maxQuantity}: WorkEntry,
): string {
  const units = formatUnits(maxQuantity, workOrder.unit);
  if (kind === 'rework') {
    return translate('production.work.limits.rework', {units});
  }
  if (kind === 'draw') {
    const quantity = getDrawableQuantity(workOrder);
    return translate(
      quantity < maxQuantity ? 'production.work.limits.stock' : 'production.work.limits.undrawn',
      {units, quantity},
    );
  }
  if (maxQuantity < workOrder.readyQuantity - workOrder.awaitingReworkQuantity) {
    return translate('production.work.limits.material', {units});
  }
  const step = workOrder.previousStepName;
  return translate(
    step === null ? 'production.work.limits.plan' : 'production.work.limits.passed',
    {units, step},
  );
}

interface WorkPanelProps {
  workOrder: Redacted<WorkOrderDetail>;
  entry: WorkEntry;
}

/** The large quantity control for a draw or a report. */
export function WorkPanel({workOrder, entry}: WorkPanelProps): ReactNode {
  const t = useTranslate();
  return (
    <>
      {entry.kinds.length > 1 ? (
        <Segments
          options={entry.kinds.map(kind => ({
            value: kind,
            label: t(`production.work.${kind}.title`),
          }))}
          value={entry.kind}
          onChange={entry.selectKind}
        />
      ) : (
        <SectionHeading
          icon={WORK_ICONS[entry.kind]}
          title={t(`production.work.${entry.kind}.title`)}
        />
      )}
      <FieldGroup>
        <Stepper
          label={t('core.quantity')}
          hint={describeLimit(workOrder, entry)}
          errorMessage={entry.errorMessage}
          min={1}
          max={entry.maxQuantity}
          value={entry.quantity}
          onChange={entry.setQuantity}
        />
      </FieldGroup>
    </>
  );
}
