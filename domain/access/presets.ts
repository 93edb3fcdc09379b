import {ACTIONS, MODULES, type ModuleName, type Permissions, type Scope} from './permissions';

function enableModules(scope: Scope, modules: readonly ModuleName[]): Permissions['modules'] {
  return Object.fromEntries([...modules, 'products', 'tasks'].map(module => [module, scope]));
}

const SALES_MODULES: ModuleName[] = [
  'leads',
  'customers',
  'opportunities',
  'quotes',
  'orders',
  'collections',
  'afterSales',
  'performance',
];

export const PRESET_NAMES = [
  'admin',
  'salesperson',
  'salesManager',
  'finance',
  'warehouseClerk',
  'buyer',
  'planner',
  'worker',
  'inspector',
] as const;

export type PresetName = (typeof PRESET_NAMES)[number];

export const ROLE_PRESETS: Record<PresetName, Permissions> = {
  admin: {modules: enableModules('all', MODULES), actions: [...ACTIONS], hiddenFields: []},
  salesperson: {
    modules: enableModules('own', SALES_MODULES),
    actions: ['sell', 'submitPayments'],
    hiddenFields: ['unitCost', 'purchasePrice', 'laborRate'],
  },
  salesManager: {
    modules: enableModules('team', [...SALES_MODULES, 'analysis', 'storefront', 'importExport']),
    actions: [
      'sell',
      'submitPayments',
      'assignLeads',
      'reassignRecords',
      'setOrderTeams',
      'createTasks',
      'manageStorefront',
    ],
    hiddenFields: [],
  },
  finance: {
    modules: enableModules('all', [
      'customers',
      'orders',
      'collections',
      'purchasing',
      'afterSales',
      'analysis',
    ]),
    actions: ['confirmPayments', 'makePayments', 'writeOffBalances', 'revalueStock'],
    hiddenFields: [],
  },
  warehouseClerk: {
    modules: enableModules('all', ['shipping', 'stock', 'purchasing', 'afterSales']),
    actions: ['stockOrders', 'receiveGoods', 'countStock', 'approveStock'],
    hiddenFields: ['unitCost', 'purchasePrice', 'laborRate'],
  },
  buyer: {
    modules: enableModules('all', ['purchasing', 'suppliers', 'stock']),
    actions: ['purchase'],
    hiddenFields: ['unitCost', 'laborRate'],
  },
  planner: {
    modules: enableModules('all', ['production', 'stock']),
    actions: ['editRoutes', 'planProduction'],
    hiddenFields: [],
  },
  worker: {
    modules: enableModules('own', ['production']),
    actions: ['produce'],
    hiddenFields: ['unitCost', 'purchasePrice'],
  },
  inspector: {
    modules: enableModules('all', ['production']),
    actions: ['inspect'],
    hiddenFields: ['unitCost', 'purchasePrice', 'laborRate'],
  },
};

export function isPresetName(value: string): value is PresetName {
  return PRESET_NAMES.some(name => name === value);
}
