import dayjs from 'dayjs';
import type {CalendarDate} from '../../domain/core/dates';
import type {Language} from '../../domain/core/languages';
import {getToday} from '../store/companyClock';

const DATE_PATTERNS = {
  en: {day: 'D MMM', full: 'D MMM YYYY', compact: 'D MMM YYYY', month: 'MMM YYYY'},
  zh: {day: 'M月D日', full: 'YYYY年M月D日', compact: 'YYYY/M/D', month: 'YYYY年M月'},
} as const;

export type DateStyle = keyof (typeof DATE_PATTERNS)[Language];

/** Without `style`, the year is shown only when it is not the current one. */
export function formatCalendarDate(
  date: CalendarDate,
  language: Language,
  style?: DateStyle,
): string {
  const defaultStyle = dayjs(date).isSame(getToday(), 'year') ? 'day' : 'full';
  return dayjs(date).format(DATE_PATTERNS[language][style ?? defaultStyle]);
}
