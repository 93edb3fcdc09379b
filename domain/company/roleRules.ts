import {omit, union, without} from 'es-toolkit';
import {
  hasAction,
  hasModule,
  type Action,
  type ModuleName,
  type Permissions,
  type Scope,
} from '../access/permissions';

/** The modules in which each action is done. An action needs at least one of them. */
const ACTION_MODULES: Record<Action, readonly [ModuleName, ...ModuleName[]]> = {
  administer: ['people'],
  editProducts: ['products'],
  sell: ['orders', 'quotes', 'opportunities', 'customers', 'leads', 'afterSales'],
  submitPayments: ['collections', 'orders'],
  assignLeads: ['leads'],
  reassignRecords: ['customers', 'opportunities', 'quotes', 'orders'],
  setOrderTeams: ['orders'],
  createTasks: ['tasks'],
  manageStorefront: ['storefront'],
  confirmPayments: ['collections'],
  makePayments: ['collections', 'purchasing', 'afterSales'],
  writeOffBalances: ['collections', 'orders'],
  revalueStock: ['products', 'stock'],
  stockOrders: ['shipping'],
  receiveGoods: ['purchasing', 'afterSales'],
  countStock: ['stock'],
  approveStock: ['stock', 'shipping'],
  purchase: ['purchasing', 'suppliers'],
  editRoutes: ['production'],
  planProduction: ['production'],
  produce: ['production'],
  inspect: ['production'],
};

/** Their records belong to the company or to nobody, so a data scope would change nothing. */
const UNSCOPED_MODULES: readonly ModuleName[] = [
  'products',
  'stock',
  'suppliers',
  'storefront',
  'importExport',
  'templates',
  'people',
  'tasks',
];

/** The actions that a member performs as the owner of a record. */
const OWNER_ACTIONS: readonly Action[] = ['sell', 'purchase', 'planProduction', 'produce'];

export function isScopedModule(module: ModuleName): boolean {
  return !UNSCOPED_MODULES.includes(module);
}

export function enableModule(
  permissions: Permissions,
  module: ModuleName,
  scope: Scope = isScopedModule(module) ? 'own' : 'all',
): Permissions {
  return {
    ...permissions,
    modules: {...permissions.modules, [module]: scope},
    // The people module shows nothing to a role that cannot administer.
    actions: union(permissions.actions, module === 'people' ? ['administer'] : []),
  };
}

/** Also revokes the actions that are left without a module. */
export function disableModule(permissions: Permissions, module: ModuleName): Permissions {
  const narrowed = {...permissions, modules: omit(permissions.modules, [module])};
  return {
    ...narrowed,
    actions: narrowed.actions.filter(action => hasModule(narrowed, ...ACTION_MODULES[action])),
  };
}

/** Also enables a module in which `action` is done, when there is none. */
export function grantAction(permissions: Permissions, action: Action): Permissions {
  const modules = ACTION_MODULES[action];
  const widened = hasModule(permissions, ...modules)
    ? permissions
    : enableModule(permissions, modules[0]);
  return {...widened, actions: union(widened.actions, [action])};
}

export function revokeAction(permissions: Permissions, action: Action): Permissions {
  return action === 'administer'
    ? disableModule(permissions, 'people')
    : {...permissions, actions: without(permissions.actions, action)};
}

/** True when a member with the role `successor` can continue the work of one with the role `predecessor`. */
export function canTakeOver(successor: Permissions, predecessor: Permissions): boolean {
  return OWNER_ACTIONS.every(
    action => hasAction(successor, action) || !hasAction(predecessor, action),
  );
}
