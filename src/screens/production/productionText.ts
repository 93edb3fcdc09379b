import type {Redacted} from '../../../domain/access/hiddenFields';
import type {Unit} from '../../../domain/core/units';
import type {
  Batch,
  ProductionPlan,
  StepReference,
  WorkOrderStatus,
} from '../../../domain/production/records';
import type {StepRow} from '../../../domain/production/replies';
import type {QualityCheck} from '../../../domain/routes/records';
import type {PillProps} from '../../components/base/Pill';
import type {Figure} from '../../components/blocks/Figures';
import type {ColorName, Tone} from '../../constants/theme';
import {formatNumber} from '../../locales/format';
import {translate} from '../../locales/i18n';

const WORK_ORDER_TONES: Record<WorkOrderStatus, Tone> = {
  open: 'neutral',
  inProgress: 'info',
  reported: 'warning',
  inspected: 'success',
  cancelled: 'neutral',
};

const BATCH_TONES: Record<Batch['status'], Tone> = {
  pending: 'warning',
  inspected: 'success',
  waived: 'info',
  abandoned: 'danger',
};

export function formatPlanStatus({
  status,
  isClosedEarly,
}: Pick<ProductionPlan, 'status' | 'isClosedEarly'>): string {
  return translate(`production.statuses.${isClosedEarly ? 'closedEarly' : status}`);
}

export function getWorkOrderPill(status: WorkOrderStatus): PillProps {
  return {
    label: translate(`production.workOrderStatuses.${status}`),
    tone: WORK_ORDER_TONES[status],
  };
}

export function getBatchPill(status: Batch['status']): PillProps {
  return {label: translate(`production.batchStatuses.${status}`), tone: BATCH_TONES[status]};
}

/** "Step 2 of 3, Riveting". */
export function formatStepPosition({stepIndex, stepCount, stepName}: StepReference): string {
  return translate('production.stepOf', {position: stepIndex + 1, stepCount, stepName});
}

/** The counts above zero, such as "90 reported". */
export function describeStepCounts(step: Redacted<StepRow>): string[] {
  const counts = [
    ['ready', step.readyQuantity - step.awaitingReworkQuantity],
    ['reported', step.reportedQuantity],
    ['awaitingInspection', step.awaitingInspectionQuantity],
    ['passed', step.passedQuantity],
    ['awaitingRework', step.awaitingReworkQuantity],
    ['scrapped', step.scrappedQuantity],
    ['abandoned', step.abandonedQuantity],
  ] as const;
  return counts
    .filter(([, quantity]) => quantity > 0)
    .map(([name, quantity]) => translate(`production.counts.${name}`, {quantity}));
}

/** "4 pieces per set" or "¥0.50 per set". */
export function formatPerUnit(value: string, unit: Unit): string {
  return translate(`production.perUnit.${unit}`, {value});
}

/** A labelled count that takes `color` only when it is above zero. */
export function toCountFigure(label: string, count: number, color?: ColorName): Figure {
  return {label, value: formatNumber(count), color: count > 0 ? color : undefined};
}

/** "Limit 17.2 – 17.8 mm", "At most 0.15 mm" or "Pass or fail". */
export function describeCheck({kind, min, max, unitLabel}: QualityCheck): string {
  if (kind === 'yesNo') {
    return translate('routes.checks.yesNo');
  }
  const oneSidedKey = min === null ? 'atMost' : 'atLeast';
  const key = min !== null && max !== null ? 'between' : oneSidedKey;
  return `${translate(`production.checks.${key}`, {min, max})} ${unitLabel}`.trim();
}
