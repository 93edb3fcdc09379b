import Big from 'big.js';
import {groupBy, sortBy, sumBy} from 'es-toolkit';
import {calculatePercent, convertFromCents, type Decimal} from '../core/decimal';
import {parseDefectKey, parseStepKey} from './dayTotals';
import type {DayTotals, DefectCounts, OutputTotals, YieldCounts} from './records';

export interface Yield extends YieldCounts {
  /** First-pass yield. Null when nothing was inspected. */
  yieldPercent: Decimal | null;
}

export interface StepYield extends Yield {
  stepName: string;
}

export interface ProductYield {
  productId: string;
  /** The product of the steps' yields: the share of units that pass every step the first time. */
  yieldPercent: Decimal | null;
  steps: StepYield[];
}

export interface DefectTotal extends DefectCounts {
  reason: string;
  quantity: number;
}

export interface WorkerOutput extends Yield {
  workerId: string;
  reportedQuantity: number;
  earnings: Decimal;
}

export function sumYield(counts: readonly YieldCounts[]): Yield {
  const inspectedQuantity = sumBy(counts, count => count.inspectedQuantity);
  const passedQuantity = sumBy(counts, count => count.passedQuantity);
  const yieldPercent = calculatePercent(passedQuantity, inspectedQuantity);
  return {inspectedQuantity, passedQuantity, yieldPercent};
}

function groupValuesByKey<Value>(maps: readonly Record<string, Value>[]): [string, Value[]][] {
  const groups = groupBy(
    maps.flatMap(map => Object.entries(map)),
    ([key]) => key,
  );
  return Object.entries(groups).map(([key, entries]) => [key, entries.map(([, value]) => value)]);
}

function calculateRolledYield(steps: readonly YieldCounts[]): Decimal | null {
  return calculatePercent(
    steps.reduce((product, step) => product.times(step.passedQuantity), Big(1)),
    steps.reduce((product, step) => product.times(step.inspectedQuantity), Big(1)),
  );
}

/** Returns the lowest yield first, each product with its steps in route order. */
export function summarizeProductYields(days: readonly DayTotals[]): ProductYield[] {
  const stepYields = groupValuesByKey(days.map(day => day.steps ?? {}))
    .map(([key, counts]) => ({...parseStepKey(key), ...sumYield(counts)}))
    .filter(step => step.inspectedQuantity > 0);
  const productYields = Object.entries(groupBy(stepYields, step => step.productId)).map(
    ([productId, steps]) => ({
      productId,
      yieldPercent: calculateRolledYield(steps),
      steps: sortBy(steps, ['stepIndex']),
    }),
  );
  return sortBy(productYields, [product => Number(product.yieldPercent)]);
}

/** Returns the reason with the most pieces first. */
export function rankDefects(days: readonly DayTotals[]): DefectTotal[] {
  const defects = groupValuesByKey(days.map(day => day.defects ?? {})).map(([key, counts]) => {
    const scrappedQuantity = sumBy(counts, count => count.scrappedQuantity);
    const reworkQuantity = sumBy(counts, count => count.reworkQuantity);
    const quantity = scrappedQuantity + reworkQuantity;
    return {reason: parseDefectKey(key), quantity, scrappedQuantity, reworkQuantity};
  });
  return sortBy(
    defects.filter(defect => defect.quantity > 0),
    [defect => -defect.quantity, 'reason'],
  );
}

/** Returns the highest output first. Sorting by earnings would reveal them to a role that cannot see them. */
export function summarizeWorkers(
  days: readonly (OutputTotals & {workerId: string})[],
): WorkerOutput[] {
  const workers = Object.entries(groupBy(days, day => day.workerId)).map(
    ([workerId, workerDays]) => ({
      ...sumYield(workerDays),
      workerId,
      reportedQuantity: sumBy(workerDays, day => day.reportedQuantity),
      earnings: convertFromCents(sumBy(workerDays, day => day.earningsCents)),
    }),
  );
  return sortBy(
    workers.filter(worker => worker.reportedQuantity > 0),
    [worker => -worker.reportedQuantity],
  );
}
