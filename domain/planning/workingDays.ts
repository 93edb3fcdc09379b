import dayjs from 'dayjs';
import {range} from 'es-toolkit';
import {addDays, countDaysBetween, type CalendarDate} from '../core/dates';

const DAYS_PER_WEEK = 7;

/** Returns the distances from `date`, 0 to 6, of the working days in the week that runs in `direction`. */
function getWorkingOffsets(
  workingWeekdays: readonly number[],
  date: CalendarDate,
  direction: number,
): number[] {
  const weekday = dayjs(date).day();
  return range(DAYS_PER_WEEK).filter(offset =>
    workingWeekdays.includes((weekday + direction * offset + DAYS_PER_WEEK) % DAYS_PER_WEEK),
  );
}

/**
 * Moves `dayCount` working days from `date`, backwards when it is negative.
 * A non-working `date` first moves to the nearest working day in that direction.
 */
export function addWorkingDays(
  workingWeekdays: readonly number[],
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  const direction = dayCount < 0 ? -1 : 1;
  const offsets = getWorkingOffsets(workingWeekdays, date, direction);
  const weekCount = Math.floor(Math.abs(dayCount) / offsets.length);
  const offset = offsets[Math.abs(dayCount) % offsets.length] ?? 0;
  return addDays(date, direction * (weekCount * DAYS_PER_WEEK + offset));
}

/** Counts the working days from `from` to `to`, both included. Zero when `to` is before `from`. */
export function countWorkingDays(
  workingWeekdays: readonly number[],
  from: CalendarDate,
  to: CalendarDate,
): number {
  const dayCount = Math.max(0, countDaysBetween(from, to) + 1);
  const offsets = getWorkingOffsets(workingWeekdays, from, 1);
  const lastWeekOffsets = offsets.filter(offset => offset < dayCount % DAYS_PER_WEEK);
  return Math.floor(dayCount / DAYS_PER_WEEK) * offsets.length + lastWeekOffsets.length;
}
