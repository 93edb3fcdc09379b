import type {AccessRule} from '../core/operation';
import type {HideableField} from './hiddenFields';

export const MODULES = [
  'leads',
  'customers',
  'opportunities',
  'quotes',
  'orders',
  'collections',
  'shipping',
  'production',
  'products',
  'stock',
  'purchasing',
  'suppliers',
  'afterSales',
  'analysis',
  'performance',
  'storefront',
  'importExport',
  'templates',
  'people',
  'tasks',
] as const;

export type ModuleName = (typeof MODULES)[number];

// The inbox query passes a role's actions and the user id to one `in` filter, which takes 30 values.
export const ACTIONS = [
  'administer',
  'editProducts',
  'sell',
  'submitPayments',
  'assignLeads',
  'reassignRecords',
  'setOrderTeams',
  'createTasks',
  'manageStorefront',
  'confirmPayments',
  'makePayments',
  'writeOffBalances',
  'revalueStock',
  'stockOrders',
  'receiveGoods',
  'countStock',
  'approveStock',
  'purchase',
  'editRoutes',
  'planProduction',
  'produce',
  'inspect',
] as const;

export type Action = (typeof ACTIONS)[number];

/** From narrowest to widest. */
export const SCOPES = ['own', 'team', 'all'] as const;

export type Scope = (typeof SCOPES)[number];

export interface Permissions {
  /** The enabled modules, each with its data scope. */
  modules: Partial<Record<ModuleName, Scope>>;
  actions: Action[];
  hiddenFields: HideableField[];
}

/** True when at least one of `modules` is enabled. */
export function hasModule(permissions: Permissions, ...modules: readonly ModuleName[]): boolean {
  return modules.some(module => permissions.modules[module] !== undefined);
}

/** True when at least one of `actions` is held. */
export function hasAction(permissions: Permissions, ...actions: readonly Action[]): boolean {
  return actions.some(action => permissions.actions.includes(action));
}

export function isRoleAllowed(permissions: Permissions, {modules, actions}: AccessRule): boolean {
  return (
    (!modules || hasModule(permissions, ...modules)) &&
    (!actions || hasAction(permissions, ...actions))
  );
}

export function isAction(value: string): value is Action {
  return ACTIONS.some(action => action === value);
}

/** Returns the widest scope among `modules`, or undefined when none of them is enabled. */
export function getWidestScope(
  permissions: Permissions,
  modules: readonly ModuleName[],
): Scope | undefined {
  return SCOPES.filter(scope =>
    modules.some(module => permissions.modules[module] === scope),
  ).pop();
}
