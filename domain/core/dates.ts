import dayjs from 'dayjs';

/** A calendar date in the company's time zone, as YYYY-MM-DD. Sorts and compares as text. */
export type CalendarDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** An inclusive range of calendar dates. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function isCalendarDate(text: string): boolean {
  // Formatting exposes overflow: dayjs parses 2027-02-30 as 2 March.
  return /^20\d\d-\d\d-\d\d$/.test(text) && dayjs(text).format(CALENDAR_DATE_FORMAT) === text;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return Math.round(dayjs(to).diff(from, 'day', true));
}
