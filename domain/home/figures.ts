import {canSeeField, type HideableField} from '../access/hiddenFields';
import {isRoleAllowed, type Permissions} from '../access/permissions';
import {addDays, countDaysBetween, type CalendarDate, type Period} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {AccessRule} from '../core/operation';

const MAX_FIGURES = 4;

interface FigureRule extends AccessRule {
  field?: HideableField;
}

/** In order of priority. */
const FIGURE_RULES = {
  ordersClosed: {modules: ['orders']},
  toCollect: {modules: ['collections']},
  toShip: {modules: ['shipping']},
  inProduction: {modules: ['production'], actions: ['planProduction']},
  collected: {modules: ['collections']},
  pipeline: {modules: ['opportunities']},
  toOrder: {modules: ['purchasing'], actions: ['purchase']},
  openPurchases: {modules: ['purchasing']},
  shipped: {modules: ['shipping']},
  purchasesPlaced: {modules: ['purchasing'], actions: ['purchase']},
  plansFinished: {modules: ['production'], actions: ['planProduction']},
  reported: {modules: ['production'], actions: ['produce']},
  earned: {modules: ['production'], actions: ['produce'], field: 'laborRate'},
  toInspect: {modules: ['production'], actions: ['inspect']},
  passRate: {modules: ['production'], actions: ['inspect']},
} satisfies Record<string, FigureRule>;

export type FigureName = keyof typeof FIGURE_RULES;

/** Amounts are in the base currency. */
export interface FigureValues {
  /** Null for a rate without a divisor. */
  value: Decimal | number | null;
  /** The number in the card's caption. */
  detail: Decimal | number;
  changePercent?: Decimal | null;
}

export interface HomeFigure extends FigureValues {
  name: FigureName;
}

export function getFigureNames(role: Permissions): FigureName[] {
  return (Object.entries(FIGURE_RULES) as [FigureName, FigureRule][])
    .filter(
      ([, rule]) => isRoleAllowed(role, rule) && (!rule.field || canSeeField(role, rule.field)),
    )
    .map(([name]) => name)
    .slice(0, MAX_FIGURES);
}

/** Returns as many days before `period` as have elapsed in it, so that a running month compares fairly. */
export function getPrecedingPeriod({from, to}: Period, today: CalendarDate): Period {
  const elapsedDayCount = Math.max(0, countDaysBetween(from, to < today ? to : today)) + 1;
  return {from: addDays(from, -elapsedDayCount), to: addDays(from, -1)};
}
