import {getDayIncrements} from '../../domain/quality/dayTotals';
import type {Trigger} from '../core/serverModule';

export const updateDayTotals: Trigger<'batches'> = ({store}, {before, after}) => {
  const workerId = (after ?? before)?.workerId;
  for (const {date, totals} of getDayIncrements(before, after)) {
    store.merge('productionDays', `${date}_${workerId}`, {date, workerId}, totals);
  }
};
