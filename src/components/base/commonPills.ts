import {countDaysBetween, type CalendarDate} from '../../../domain/core/dates';
import type {EntryState} from '../../cache/outboxEntries';
import {translate} from '../../locales/i18n';
import {getToday} from '../../store/companyClock';
import type {PillProps} from './Pill';

export function getDuePill(dueDate: CalendarDate): PillProps {
  const daysLate = countDaysBetween(dueDate, getToday());
  if (daysLate > 0) {
    return {label: translate('core.daysLate', {count: daysLate}), tone: 'danger'};
  }
  return daysLate === 0
    ? {label: translate('core.dueToday'), tone: 'warning'}
    : {label: translate('core.dueOn', {date: dueDate}), tone: 'info'};
}

export function getQueuedPill({refusal}: Pick<EntryState, 'refusal'>): PillProps {
  return refusal
    ? {label: translate('core.refused'), tone: 'danger'}
    : {label: translate('core.waiting'), tone: 'warning'};
}
