import {countBy, orderBy, uniq} from 'es-toolkit';
import {hasAction, type Action, type Permissions} from '../access/permissions';
import type {StepType} from '../core/records';
import {FREE_TASK_TYPE, type Task} from '../tasks/records';

const MIN_SHOWN_TYPES = 4;
/** An admin can act on every type, which would push the modules off the screen. */
const MAX_SHOWN_TYPES = 8;

/** Each action's default steps, in order of priority. */
const DEFAULT_STEPS: [Action, StepType][] = [
  ['confirmPayments', 'collections.confirm'],
  ['approveStock', 'stockDocs.approveOutbound'],
  ['approveStock', 'stockDocs.approveInbound'],
  ['inspect', 'production.inspect'],
  ['makePayments', 'finance.pay'],
  ['confirmPayments', 'finance.receive'],
  ['stockOrders', 'shipping.stock'],
  ['receiveGoods', 'purchasing.receive'],
  ['assignLeads', 'leads.assign'],
  ['sell', 'leads.followUp'],
  ['sell', 'orders.closeDeal'],
  ['submitPayments', 'collections.collect'],
  ['purchase', 'purchasing.order'],
  ['planProduction', 'production.release'],
  ['produce', 'production.draw'],
  ['produce', 'production.report'],
];

export interface PendingCount {
  type: StepType;
  count: number;
}

/** Counts `tasks` by type, largest first, and fills the row with the role's default types at zero. */
export function countPendingByType(
  role: Permissions,
  tasks: readonly Pick<Task, 'type'>[],
): PendingCount[] {
  const counts = countBy(tasks, task => task.type);
  const pendingTypes = uniq(tasks.map(task => task.type));
  const defaultTypes = DEFAULT_STEPS.filter(([action]) => hasAction(role, action)).map(
    ([, type]) => type,
  );
  const shownTypes = uniq<StepType>([...pendingTypes, ...defaultTypes, FREE_TASK_TYPE]).slice(
    0,
    Math.max(MIN_SHOWN_TYPES, pendingTypes.length),
  );
  return orderBy(
    shownTypes.map(type => ({type, count: counts[type] ?? 0})),
    ['count'],
    ['desc'],
  ).slice(0, MAX_SHOWN_TYPES);
}
