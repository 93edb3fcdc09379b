import {pick} from 'es-toolkit';
import type {CalendarDate} from '../core/dates';
import type {Batch} from '../production/records';
import type {DayTotals, OutputTotals} from './records';

export interface DayIncrement {
  date: CalendarDate;
  totals: DayTotals;
}

interface StepKey {
  productId: string;
  stepIndex: number;
  stepName: string;
}

// Map keys are JSON, so that user text such as "__proto__" never becomes a property name.
export function parseStepKey(key: string): StepKey {
  return JSON.parse(key) as StepKey;
}

export function parseDefectKey(key: string): string {
  return JSON.parse(key) as string;
}

const ZERO_TOTALS: OutputTotals = {
  reportedQuantity: 0,
  earningsCents: 0,
  inspectedQuantity: 0,
  passedQuantity: 0,
};

function getReportIncrement(batch: Batch, sign: 1 | -1): DayIncrement {
  return {
    date: batch.date,
    totals: {
      ...ZERO_TOTALS,
      reportedQuantity: sign * batch.reportedQuantity,
      earningsCents: sign * batch.earningsCents,
    },
  };
}

function getInspectionIncrements(batch: Batch, sign: 1 | -1): DayIncrement[] {
  const date = batch.inspectedDate;
  if (date === null) {
    return [];
  }
  const defectIncrements = batch.defects.map(({reason, quantity, disposition}) => {
    const counts = {
      scrappedQuantity: disposition === 'scrap' ? sign * quantity : 0,
      reworkQuantity: disposition === 'rework' ? sign * quantity : 0,
    };
    return {date, totals: {...ZERO_TOTALS, defects: {[JSON.stringify(reason)]: counts}}};
  });
  if (batch.isRework) {
    return defectIncrements;
  }
  const stepKey: StepKey = pick(batch, ['productId', 'stepIndex', 'stepName']);
  const counts = {
    inspectedQuantity: sign * batch.reportedQuantity,
    passedQuantity: sign * batch.passedQuantity,
  };
  const totals = {...ZERO_TOTALS, ...counts, steps: {[JSON.stringify(stepKey)]: counts}};
  return [{date, totals}, ...defectIncrements];
}

/** A report counts on its own date until it is undone, and an inspection on its date until it is reversed. */
export function getDayIncrements(
  before: Batch | undefined,
  after: Batch | undefined,
): DayIncrement[] {
  if (!after) {
    return before ? [getReportIncrement(before, -1)] : [];
  }
  if (!before) {
    return [getReportIncrement(after, 1), ...getInspectionIncrements(after, 1)];
  }
  return before.status === after.status
    ? []
    : [...getInspectionIncrements(before, -1), ...getInspectionIncrements(after, 1)];
}
