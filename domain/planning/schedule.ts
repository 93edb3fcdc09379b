import {clamp, round, sortBy, sumBy} from 'es-toolkit';
import type {NamedEntry} from '../company/records';
import type {CalendarDate} from '../core/dates';
import type {ProductionPlan} from '../production/records';
import type {WorkshopSettings} from '../routes/records';
import {
  getLineage,
  getParentPlanId,
  getRemainingWork,
  getUndrawnNeeds,
  type RouteGraph,
  type StepWork,
} from './openPlans';
import {addWorkingDays, countWorkingDays} from './workingDays';

/** One 8-hour shift: the capacity of a step without a work center. */
export const DEFAULT_MINUTES_PER_DAY = 480;

// Bounds the forecast so that a very large quantity still gives a valid date.
const MAX_WORKING_DAYS = 3000;

export interface WorkCalendar extends Pick<WorkshopSettings, 'workCenters' | 'workingWeekdays'> {
  today: CalendarDate;
}

export interface WorkCenterLoad extends NamedEntry {
  requiredMinutes: number;
  capacityMinutes: number;
}

function getDurationInDays({workCenters}: WorkCalendar, work: StepWork): number {
  const center = workCenters.find(({id}) => id === work.workCenterId);
  return work.minutes / (center?.minutesPerDay ?? DEFAULT_MINUTES_PER_DAY);
}

function roundUpToWholeDays(durationInDays: number): number {
  // Rounding first keeps float error from turning exactly 2 days into 3.
  return clamp(Math.ceil(round(durationInDays, 6)), 1, MAX_WORKING_DAYS);
}

/** Returns the date by which materials must be there for `work` to end on `dueDate`. Never before today. */
export function getMaterialDueDate(
  calendar: WorkCalendar,
  dueDate: CalendarDate,
  work: readonly StepWork[],
): CalendarDate {
  const leadDayCount = roundUpToWholeDays(sumBy(work, step => getDurationInDays(calendar, step)));
  const date = addWorkingDays(calendar.workingWeekdays, dueDate, -leadDayCount);
  return date < calendar.today ? calendar.today : date;
}

/** Returns the plans that make a component for `plan` or for one of its parents. */
function findSupplyingPlans(
  plan: ProductionPlan,
  openPlans: readonly ProductionPlan[],
  routes: RouteGraph,
): ProductionPlan[] {
  const lineage = getLineage(plan, openPlans);
  const componentIds = getUndrawnNeeds(plan, routes).map(need => need.productId);
  return openPlans.filter(
    other =>
      componentIds.includes(other.productId) &&
      lineage.some(({id}) => id === getParentPlanId(other)),
  );
}

/**
 * Returns each plan's forecast finish date, by plan id. Work starts this morning. Plans take the work
 * centers in due-date order, drafts after released plans, and run their steps in sequence.
 */
export function forecastFinishDates(
  calendar: WorkCalendar,
  openPlans: readonly ProductionPlan[],
  routes: RouteGraph,
): Map<string, CalendarDate> {
  const queue = sortBy(openPlans, [
    plan => Number(plan.status === 'draft'),
    'dueDate',
    plan => -getLineage(plan, openPlans).length,
    'createdAt',
    'number',
  ]);
  // Both are in working days from this morning.
  const centerEndTimes = new Map<string | null, number>();
  const planEndTimes = new Map<string, number>();
  for (const plan of queue) {
    const supplyingPlans = findSupplyingPlans(plan, openPlans, routes);
    let time = Math.max(0, ...supplyingPlans.map(({id}) => planEndTimes.get(id) ?? 0));
    for (const work of getRemainingWork(plan, routes)) {
      const startTime = Math.max(time, centerEndTimes.get(work.workCenterId) ?? 0);
      time = startTime + getDurationInDays(calendar, work);
      if (work.workCenterId !== null) {
        centerEndTimes.set(work.workCenterId, time);
      }
    }
    planEndTimes.set(plan.id, time);
  }
  return new Map(
    [...planEndTimes].map(([planId, time]) => [
      planId,
      addWorkingDays(calendar.workingWeekdays, calendar.today, roundUpToWholeDays(time) - 1),
    ]),
  );
}

/** Returns the load of the next 7 days, with each plan's remaining work spread evenly up to its due date. */
export function calculateWeekLoads(
  {today, workCenters, workingWeekdays}: WorkCalendar,
  plans: readonly {dueDate: CalendarDate; work: readonly StepWork[]}[],
): WorkCenterLoad[] {
  const weekDayCount = workingWeekdays.length;
  const weekWork = plans.flatMap(({dueDate, work}) => {
    const dayCount = Math.max(weekDayCount, countWorkingDays(workingWeekdays, today, dueDate));
    return work.map(step => ({...step, minutes: (step.minutes * weekDayCount) / dayCount}));
  });
  const loads = workCenters.map(({id, name, minutesPerDay}) => ({
    id,
    name,
    requiredMinutes: Math.round(
      sumBy(weekWork, step => (step.workCenterId === id ? step.minutes : 0)),
    ),
    capacityMinutes: minutesPerDay * weekDayCount,
  }));
  return sortBy(loads, [load => -load.requiredMinutes / load.capacityMinutes]);
}
