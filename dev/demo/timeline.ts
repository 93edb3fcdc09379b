import dayjs from 'dayjs';
import {orderBy} from 'es-toolkit';
import {addDays, type Timestamp} from '../../domain/core/dates';
import {getCalendarDate, getReminderTime} from '../../functions/core/timeZone';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {ProductIds} from './catalog';
import type {CustomerIds} from './customers';

export const DEMO_TIME_ZONE = 'Asia/Shanghai';

const MINUTES_BETWEEN_PARTS = 23;

export interface Demo {
  company: SimulatedCompany;
  productIds: ProductIds;
  customerIds: CustomerIds;
}

/** A sequence of operations. It yields how many days ago its next part happens. */
export type Scenario = AsyncGenerator<number, void>;

/** Spreads a day's parts over its working hours. Never returns a time in the future. */
export function getWorkingTime(daysAgo: number, partIndex = 0): Timestamp {
  const date = addDays(getCalendarDate(Date.now(), DEMO_TIME_ZONE), -daysAgo);
  const openingTime = dayjs(getReminderTime(date, DEMO_TIME_ZONE));
  return Math.min(
    openingTime.add(partIndex * MINUTES_BETWEEN_PARTS, 'minute').valueOf(),
    Date.now(),
  );
}

/** Interleaves `scenarios` by date, so that document numbers and stock movements are in chronological order. */
export async function runTimeline(company: SimulatedCompany, scenarios: Scenario[]): Promise<void> {
  const partCounts = new Map<number, number>();
  let queue: {scenario: Scenario; daysAgo: number}[] = [];

  async function runNextPart(scenario: Scenario): Promise<void> {
    const step = await scenario.next();
    if (!step.done) {
      queue = orderBy([...queue, {scenario, daysAgo: step.value}], ['daysAgo'], ['desc']);
    }
  }

  for (const scenario of scenarios) {
    await runNextPart(scenario);
  }
  for (let next = queue.shift(); next; next = queue.shift()) {
    const partCount = (partCounts.get(next.daysAgo) ?? 0) + 1;
    partCounts.set(next.daysAgo, partCount);
    company.setTime(getWorkingTime(next.daysAgo, partCount));
    await runNextPart(next.scenario);
  }
}
