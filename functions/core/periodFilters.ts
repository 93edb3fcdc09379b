import type {CalendarDate, Period} from '../../domain/core/dates';

export function getPeriodFilters<Field extends string>(
  dateField: Field,
  {from, to}: Period,
): [Field, '>=' | '<=', CalendarDate][] {
  return [
    [dateField, '>=', from],
    [dateField, '<=', to],
  ];
}
