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

function getInspectionIncrements(batch: Batch, date: CalendarDate): DayIncrement[] {
  const defectIncrements = batch.defects.map(({reason, quantity, disposition}) => {
    const counts = {
      scrappedQuantity: disposition === 'scrap' ? quantity : 0,
      reworkQuantity: disposition === 'rework' ? quantity : 0,
    };
    return {date, totals: {...ZERO_TOTALS, defects: {[JSON.stringify(reason)]: counts}}};
  });
  if (batch.isRework) {
    return defectIncrements;
  }
  const stepKey: StepKey = pick(batch, ['productId', 'stepIndex', 'stepName']);
  const counts = {inspectedQuantity: batch.reportedQuantity, passedQuantity: batch.passedQuantity};
  const totals = {...ZERO_TOTALS, ...counts, steps: {[JSON.stringify(stepKey)]: counts}};
  return [{date, totals}, ...defectIncrements];
}

/** A report counts on its own date until it is undone, and an inspection on the inspection's date. */
export function getDayIncrements(
  before: Batch | undefined,
  after: Batch | undefined,
): DayIncrement[] {
  if (!after) {
    return before ? [getReportIncrement(before, -1)] : [];
  }
  const reportIncrements = before ? [] : [getReportIncrement(after, 1)];
  const isNewlyInspected = after.status === 'inspected' && before?.status !== 'inspected';
  return isNewlyInspected && after.inspectedDate
    ? [...reportIncrements, ...getInspectionIncrements(after, after.inspectedDate)]
    : reportIncrements;
}
