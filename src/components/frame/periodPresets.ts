import dayjs, {type Dayjs} from 'dayjs';
import {CALENDAR_DATE_FORMAT, type Period} from '../../../domain/core/dates';
import {getToday} from '../../store/companyClock';

const PRESET_RANGES = {
  today: today => [today, today],
  last7Days: today => [today.subtract(6, 'day'), today],
  thisMonth: today => [today.startOf('month'), today.endOf('month')],
  lastMonth: today => [
    today.subtract(1, 'month').startOf('month'),
    today.subtract(1, 'month').endOf('month'),
  ],
  last30Days: today => [today.subtract(29, 'day'), today],
  last90Days: today => [today.subtract(89, 'day'), today],
  thisYear: today => [today.startOf('year'), today.endOf('year')],
  lastYear: today => [
    today.subtract(1, 'year').startOf('year'),
    today.subtract(1, 'year').endOf('year'),
  ],
} satisfies Record<string, (today: Dayjs) => [Dayjs, Dayjs]>;

export type PeriodPreset = keyof typeof PRESET_RANGES;

export const PERIOD_PRESETS = Object.keys(PRESET_RANGES) as PeriodPreset[];

export function getPresetPeriod(preset: PeriodPreset): Period {
  const [from, to] = PRESET_RANGES[preset](dayjs(getToday()));
  return {from: from.format(CALENDAR_DATE_FORMAT), to: to.format(CALENDAR_DATE_FORMAT)};
}
