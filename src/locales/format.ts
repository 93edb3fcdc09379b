import {getCountryName, type CountryCode} from '../../domain/core/countries';
import {
  CALENDAR_DATE_FORMAT,
  type CalendarDate,
  type Period,
  type Timestamp,
} from '../../domain/core/dates';
import type {Unit} from '../../domain/core/units';
import {toCompanyTime} from '../store/companyClock';
import {formatCalendarDate, type DateStyle} from './calendarFormat';
import {getLanguage, translate} from './i18n';

export {
  formatMoney,
  formatNumber,
  formatPercent,
  formatPrice,
  UNKNOWN_FIGURE,
} from '../../domain/core/numberFormat';

export function formatDate(date: CalendarDate, style?: DateStyle): string {
  return formatCalendarDate(date, getLanguage(), style);
}

/** "6 Jan", in the company's time zone. */
export function formatDayOf(instant: Timestamp): string {
  return formatDate(toCompanyTime(instant).format(CALENDAR_DATE_FORMAT));
}

/** "6 Jan 16:40", in the company's time zone. */
export function formatDateTime(instant: Timestamp): string {
  return `${formatDayOf(instant)} ${toCompanyTime(instant).format('HH:mm')}`;
}

export function formatPeriod({from, to}: Period): string {
  return from === to
    ? formatDate(from, 'full')
    : `${formatDate(from, 'compact')} – ${formatDate(to, 'compact')}`;
}

/** "1,200 sets". */
export function formatUnits(quantity: number, unit: Unit): string {
  return translate(`core.quantities.${unit}`, {count: quantity});
}

export function formatCountry(code: CountryCode | null | undefined): string {
  return code ? getCountryName(code, getLanguage()) : '';
}

/** "# SO-0140", as document numbers appear among a row's facts. */
export function formatReference(number: string): string {
  return `#\u00a0${number}`;
}

export function formatList(items: readonly string[]): string {
  return items.join(translate('core.listSeparator'));
}
