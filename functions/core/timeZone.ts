import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import {memoize} from 'es-toolkit';
import {CALENDAR_DATE_FORMAT, type CalendarDate, type Timestamp} from '../../domain/core/dates';
import {AppError} from '../../domain/core/errors';

dayjs.extend(utc);
dayjs.extend(timezone);

// Every call needs the offset, and dayjs's tz() builds a new Intl formatter each time.
const getOffsetFormatter = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en', {timeZone, timeZoneName: 'longOffset'}),
);

export function getUtcOffsetMinutes(instant: Timestamp, timeZone: string): number {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(getOffsetFormatter(timeZone).format(instant)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function getCalendarDate(instant: Timestamp, timeZone: string): CalendarDate {
  return dayjs
    .utc(instant)
    .add(getUtcOffsetMinutes(instant, timeZone), 'minute')
    .format(CALENDAR_DATE_FORMAT);
}

/** Returns 09:00 on `dueDate` in `timeZone`. */
export function getReminderTime(dueDate: CalendarDate, timeZone: string): Timestamp {
  return dayjs.tz(`${dueDate} 09:00`, timeZone).valueOf();
}

export function assertTimeZone(timeZone: string): void {
  try {
    getOffsetFormatter(timeZone);
  } catch {
    throw new AppError('core.unknownTimeZone');
  }
}
