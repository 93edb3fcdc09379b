import fc from 'fast-check';
import {calculateWeekLoads, forecastFinishDates} from '../../domain/planning/schedule';
import {addWorkingDays, countWorkingDays} from '../../domain/planning/workingDays';
import {updateStep} from '../../domain/production/progress';
import type {ProductionPlan} from '../../domain/production/records';
import {buildRoutes} from '../routes/fixtures';
import {buildChildPlan, buildPlan, CALENDAR, releaseDraft} from './fixtures';

// 480 units take one day on the press, then half a day in the oven.
const routes = buildRoutes({A: {B: 1}, B: {}}, [{workCenterId: 'press'}, {workCenterId: 'oven'}]);

function getForecasts(...plans: ProductionPlan[]) {
  return Object.fromEntries(forecastFinishDates(CALENDAR, plans, routes));
}

describe('forecast', () => {
  test('steps run in sequence', () => {
    expect(getForecasts(buildPlan('only', 'A', 480))).toEqual({only: '2027-01-05'});
  });

  test('work that exactly fills today finishes today', () => {
    expect(getForecasts(buildPlan('only', 'A', 320))).toEqual({only: '2027-01-04'});
  });

  test('the plan due first takes the work center first', () => {
    const forecasts = getForecasts(
      buildPlan('later', 'A', 480),
      buildPlan('sooner', 'A', 480, {dueDate: '2027-01-08'}),
    );
    expect(forecasts).toEqual({sooner: '2027-01-05', later: '2027-01-06'});
  });

  test('a draft does not delay a released plan', () => {
    const releasedPlan = releaseDraft(buildPlan('released', 'A', 480), routes);
    const draft = buildPlan('draft', 'A', 4800, {dueDate: '2027-01-05'});
    expect(getForecasts(draft, releasedPlan).released).toBe('2027-01-05');
  });

  test('non-working days are skipped', () => {
    expect(getForecasts(buildPlan('only', 'A', 1920))).toEqual({only: '2027-01-11'});
  });

  test('reported units take no more time', () => {
    const releasedPlan = releaseDraft(buildPlan('only', 'A', 960), routes);
    expect(getForecasts(updateStep(releasedPlan, 0, {reportedQuantity: 960}))).toEqual({
      only: '2027-01-04',
    });
  });

  test('a parent starts when its child plan has finished', () => {
    const parent = buildPlan('parent', 'A', 960);
    expect(getForecasts(parent, buildChildPlan(parent, 'B', 960))).toEqual({
      'parent-B': '2027-01-06',
      parent: '2027-01-11',
    });
  });
});

describe('load', () => {
  function getPressLoad(dueDate: string, minutes: number) {
    return calculateWeekLoads(CALENDAR, [{dueDate, work: [{workCenterId: 'press', minutes}]}])[0];
  }

  test('work due this week counts in full, even above capacity', () => {
    expect(getPressLoad('2027-01-08', 3000)).toMatchObject({
      requiredMinutes: 3000,
      capacityMinutes: 2400,
    });
  });

  test('work due in two weeks counts by half', () => {
    expect(getPressLoad('2027-01-15', 3000)).toMatchObject({requiredMinutes: 1500});
  });

  test('overdue work counts in full', () => {
    expect(getPressLoad('2026-12-01', 3000)).toMatchObject({requiredMinutes: 3000});
  });
});

test('counting working days is the inverse of adding them', () => {
  const weekdaySets = fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1});
  fc.assert(
    fc.property(weekdaySets, fc.nat(400), (weekdays, dayCount) => {
      const lastDate = addWorkingDays(weekdays, CALENDAR.today, dayCount);
      expect(countWorkingDays(weekdays, CALENDAR.today, lastDate)).toBe(dayCount + 1);
    }),
  );
});
