import {hasModule, type ModuleName, type Permissions} from '../../domain/access/permissions';

/** A role's tabs are the first three of these that it has. */
const TAB_PRIORITY: ModuleName[] = [
  'orders',
  'production',
  'stock',
  'shipping',
  'quotes',
  'leads',
  'collections',
  'purchasing',
  'suppliers',
  'customers',
  'products',
];

const MAX_MODULE_TABS = 3;

export type TabName = 'home' | ModuleName;

export function getTabNames(permissions: Permissions): TabName[] {
  const modules = TAB_PRIORITY.filter(module => hasModule(permissions, module)).slice(
    0,
    MAX_MODULE_TABS,
  );
  return hasModule(permissions, 'tasks') ? ['home', ...modules, 'tasks'] : ['home', ...modules];
}
