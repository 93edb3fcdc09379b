import Big from 'big.js';
import {sumBy} from 'es-toolkit';
import {AppError} from '../core/errors';
import type {QualityCheck} from '../routes/records';
import type {Batch, CheckResult, Defect, SampleResult} from './records';
import {getSamplingPlan, isSampleRejected} from './sampling';

/** What the inspector enters. With nothing entered, the whole batch passes. */
export interface InspectionEntry {
  passedQuantity?: number;
  failedQuantity?: number;
  defects?: Defect[];
  checkResults?: CheckResult[];
  /** Null derives it from the checks or, when they all pass, from `failedQuantity`. */
  sampleDefectiveCount?: number | null;
  /** Confirms that every unit was checked after a rejected sample. */
  isFullyChecked?: boolean;
}

export type Findings = Pick<
  Batch,
  'passedQuantity' | 'failedQuantity' | 'defects' | 'checkResults' | 'sample'
>;

export const UNINSPECTED_FIELDS = {
  status: 'pending',
  inspectedDate: null,
  inspectorId: null,
  passedQuantity: 0,
  failedQuantity: 0,
  defects: [],
  failureReasons: [],
  sample: null,
  receipt: null,
} satisfies Partial<Batch>;

type BatchToInspect = Pick<Batch, 'reportedQuantity' | 'aql' | 'checks'>;

/** Readings replace the verdict of a measured check. A missing result has neither. */
export function getCheckResult(check: QualityCheck, results: readonly CheckResult[]): CheckResult {
  const {readings = [], isConforming = null} =
    results.find(({checkId}) => checkId === check.id) ?? {};
  return check.kind === 'measure' && readings.length > 0
    ? {checkId: check.id, readings, isConforming: null}
    : {checkId: check.id, readings: [], isConforming};
}

export function isWithinLimits({min, max}: QualityCheck, reading: string): boolean {
  return (min === null || Big(reading).gte(min)) && (max === null || Big(reading).lte(max));
}

/** Returns the readings outside the limits or, for a check without readings, 1 when it was judged to fail. */
export function countCheckFailures(check: QualityCheck, results: readonly CheckResult[]): number {
  const {readings, isConforming} = getCheckResult(check, results);
  return readings.length > 0
    ? readings.filter(reading => !isWithinLimits(check, reading)).length
    : Number(isConforming === false);
}

/** One unit can fail several checks, so this is the least number of units that are defective. */
export function countProvenDefective(
  checks: readonly QualityCheck[],
  results: readonly CheckResult[],
): number {
  return Math.max(0, ...checks.map(check => countCheckFailures(check, results)));
}

export function sumDefects(
  defects: readonly Defect[],
  disposition?: Defect['disposition'],
): number {
  return sumBy(defects, defect =>
    !disposition || defect.disposition === disposition ? defect.quantity : 0,
  );
}

export function getSampleResult(
  {aql, checks, reportedQuantity}: BatchToInspect,
  {failedQuantity = 0, checkResults = [], sampleDefectiveCount}: InspectionEntry,
): SampleResult | null {
  if (aql === null) {
    return null;
  }
  const samplingPlan = getSamplingPlan(aql, reportedQuantity);
  const foundCount = countProvenDefective(checks, checkResults) || failedQuantity;
  return {
    ...samplingPlan,
    defectiveCount: sampleDefectiveCount ?? Math.min(foundCount, samplingPlan.sampleSize),
  };
}

export function needsFullCheck(sample: SampleResult, batchSize: number): boolean {
  return isSampleRejected(sample) && sample.sampleSize < batchSize;
}

function getCompleteResult(check: QualityCheck, results: readonly CheckResult[]): CheckResult {
  const result = getCheckResult(check, results);
  if (result.readings.length === 0 && result.isConforming === null) {
    throw new AppError('production.checkMissing', {name: check.name});
  }
  return result;
}

/** Failed units without a reason are scrapped. Only a step without checks may have any. */
function getCompleteDefects(
  batch: BatchToInspect,
  failedQuantity: number,
  defects: Defect[],
): Defect[] {
  const quantity = failedQuantity - sumDefects(defects);
  if (quantity < 0 || (quantity > 0 && batch.checks.length > 0)) {
    throw new AppError('production.defectsMismatch', {
      failed: failedQuantity,
      explained: sumDefects(defects),
    });
  }
  return quantity === 0 ? defects : [...defects, {reason: '', quantity, disposition: 'scrap'}];
}

/** Completes `entry` with its defaults, or throws when its numbers contradict each other or the batch. */
export function resolveFindings(batch: BatchToInspect, entry: InspectionEntry): Findings {
  const reported = batch.reportedQuantity;
  const {failedQuantity = 0, passedQuantity = reported - failedQuantity} = entry;
  if (passedQuantity < 0 || passedQuantity + failedQuantity !== reported) {
    throw new AppError('production.countMismatch', {reported});
  }
  const checkResults = batch.checks.map(check =>
    getCompleteResult(check, entry.checkResults ?? []),
  );
  const sample = getSampleResult(batch, entry);
  const provenCount = Math.min(reported, countProvenDefective(batch.checks, checkResults));
  if (sample) {
    const min = Math.min(provenCount, sample.sampleSize);
    if (sample.defectiveCount < min || sample.defectiveCount > sample.sampleSize) {
      throw new AppError('production.sampleCountOutOfRange', {min, max: sample.sampleSize});
    }
    if (needsFullCheck(sample, reported) && !entry.isFullyChecked) {
      throw new AppError('production.sampleRejected', {reported});
    }
  }
  const defectiveCount = Math.max(provenCount, sample?.defectiveCount ?? 0);
  if (failedQuantity < defectiveCount) {
    throw new AppError('production.failedTooFew', {min: defectiveCount});
  }
  const defects = getCompleteDefects(batch, failedQuantity, entry.defects ?? []);
  return {passedQuantity, failedQuantity, defects, checkResults, sample};
}
