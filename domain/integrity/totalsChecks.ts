import {flattenObject, groupBy, omit, sumBy, uniq} from 'es-toolkit';
import type {Contribution} from '../analysis/contributions';
import type {CalendarDate} from '../core/dates';
import type {StoredRecord} from '../core/records';
import type {Batch} from '../production/records';
import {getDayIncrements} from '../quality/dayTotals';
import type {Finding, Subject} from './findings';

/** Nested counters of one totals document, which `key` identifies within its `date`. */
export interface DayCounters {
  date: CalendarDate;
  key: string;
  counters: object;
}

export function getStoredCounters(
  totals: StoredRecord & {date: CalendarDate},
  key: string,
): DayCounters {
  return {date: totals.date, key, counters: omit(totals, ['version', 'createdAt', 'updatedAt'])};
}

export function getContributionCounters({
  documentId,
  fields,
  group,
  counters,
}: Contribution): DayCounters {
  return {
    date: fields.date,
    key: documentId,
    counters: group ? {[group.join('.')]: counters} : counters,
  };
}

export function getBatchCounters(batch: Batch): DayCounters[] {
  return getDayIncrements(undefined, batch).map(({date, totals}) => ({
    date,
    key: batch.workerId,
    counters: totals,
  }));
}

function flattenCounters(
  {date, key, counters}: DayCounters,
  sign: 1 | -1,
): {date: CalendarDate; path: string; value: number}[] {
  return Object.entries<unknown>(flattenObject(counters)).flatMap(([name, value]) =>
    typeof value === 'number' ? [{date, path: `${date}/${key}/${name}`, value: sign * value}] : [],
  );
}

/** Returns one finding for each date on which a stored counter differs from the sum of the expected ones. */
export function checkTotals(
  subject: Subject,
  stored: readonly DayCounters[],
  expected: readonly DayCounters[],
): Finding[] {
  const entries = [
    ...stored.flatMap(counters => flattenCounters(counters, 1)),
    ...expected.flatMap(counters => flattenCounters(counters, -1)),
  ];
  const unbalancedEntries = Object.values(groupBy(entries, entry => entry.path))
    .filter(group => sumBy(group, entry => entry.value) !== 0)
    .flat();
  return uniq(unbalancedEntries.map(entry => entry.date))
    .sort()
    .map(date => ({subject, values: null, record: null, reference: date}));
}
