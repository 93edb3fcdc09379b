import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';
import {create} from 'zustand';
import {CALENDAR_DATE_FORMAT, type CalendarDate, type Timestamp} from '../../domain/core/dates';

dayjs.extend(utc);

/** Starts at the phone's offset and follows the company's from the first server reply. */
export const useCompanyClockStore = create(() => ({utcOffsetMinutes: dayjs().utcOffset()}));

/** Returns `instant` shifted so that formatting it shows the company's local time. */
export function toCompanyTime(instant: Timestamp): Dayjs {
  return dayjs.utc(instant).add(useCompanyClockStore.getState().utcOffsetMinutes, 'minute');
}

export function getToday(): CalendarDate {
  return toCompanyTime(Date.now()).format(CALENDAR_DATE_FORMAT);
}
