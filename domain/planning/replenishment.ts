import type {CalendarDate} from '../core/dates';
import {AppError} from '../core/errors';
import {LIMITS} from '../core/limits';
import type {ProductLine} from '../core/productLines';
import type {ProductionPlan} from '../production/records';
import {toProductSnapshot} from '../products/records';
import {getPlanTree, getRemainingWork, getStepWork, getUndrawnNeeds} from './openPlans';
import {calculateRequirements, type PlanningSnapshot} from './requirements';
import {getMaterialDueDate, type WorkCalendar} from './schedule';

const MAX_CHILD_PLANS = 200;

export interface Shortage extends ProductLine {
  dueDate: CalendarDate;
}

export interface Replenishment {
  /** Components come before the assemblies that use them. */
  toMake: Shortage[];
  toBuy: Shortage[];
}

function assertWithinLimits({toMake, toBuy}: Replenishment): void {
  if (toMake.length > MAX_CHILD_PLANS || toBuy.length > LIMITS.documentLines) {
    throw new AppError('planning.tooManyShortages', {
      planLimit: MAX_CHILD_PLANS,
      lineLimit: LIMITS.documentLines,
    });
  }
  const oversized = [...toMake, ...toBuy].find(({quantity}) => quantity > LIMITS.quantity);
  if (oversized) {
    throw new AppError('planning.shortageTooLarge', {sku: oversized.sku, limit: LIMITS.quantity});
  }
}

/** Returns what to make and buy for `plan`, each due before the first work that uses it must start. */
export function planReplenishment(
  plan: ProductionPlan,
  snapshot: PlanningSnapshot,
  calendar: WorkCalendar,
): Replenishment {
  const {openPlans, routes} = snapshot;
  const dueDates = new Map<string, CalendarDate>();

  function requireComponents(lines: readonly {productId: string}[], dueDate: CalendarDate): void {
    for (const {productId} of lines) {
      const earlierDate = dueDates.get(productId);
      dueDates.set(productId, earlierDate && earlierDate < dueDate ? earlierDate : dueDate);
    }
  }

  for (const member of getPlanTree(plan, openPlans)) {
    requireComponents(
      getUndrawnNeeds(member, routes),
      getMaterialDueDate(calendar, member.dueDate, getRemainingWork(member, routes)),
    );
  }

  const replenishment: Replenishment = {toMake: [], toBuy: []};
  for (const line of calculateRequirements(plan, snapshot).filter(({short}) => short > 0)) {
    const dueDate = dueDates.get(line.productId) ?? plan.dueDate;
    const shortage = {...toProductSnapshot(line), quantity: line.short, dueDate};
    const route = routes.get(line.productId);
    if (route) {
      const work = route.steps.map(step => getStepWork(step, line.short));
      requireComponents(route.bom, getMaterialDueDate(calendar, dueDate, work));
      replenishment.toMake.unshift(shortage);
    } else {
      replenishment.toBuy.push(shortage);
    }
  }
  assertWithinLimits(replenishment);
  return replenishment;
}
