import {
  assertTimeZone,
  getCalendarDate,
  getReminderTime,
  getUtcOffsetMinutes,
} from '../../functions/core/timeZone';
import {expectAppError} from '../support/expectRefusal';

test.each([
  ['UTC', 0],
  ['Asia/Kolkata', 330],
  ['America/Sao_Paulo', -180],
])('%s is %d minutes from UTC', (timeZone, expected) => {
  expect(getUtcOffsetMinutes(Date.UTC(2027, 2, 10), timeZone)).toBe(expected);
});

test('the calendar date follows the company time zone', () => {
  expect(getCalendarDate(Date.UTC(2027, 2, 10, 17), 'Asia/Shanghai')).toBe('2027-03-11');
});

test('a reminder fires at 09:00 on the day daylight saving starts', () => {
  expect(getReminderTime('2027-03-28', 'Europe/Berlin')).toBe(Date.UTC(2027, 2, 28, 7));
});

test('an unknown time zone is refused', () => {
  expectAppError(() => assertTimeZone('Mars/Olympus'), 'core.unknownTimeZone');
});
