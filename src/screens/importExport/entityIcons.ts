import type {ExportEntity} from '../../../domain/importExport/exportEntities';
import type {ImportEntity} from '../../../domain/importExport/importValues';
import type {IconName} from '../../components/base/Icon';
import {MODULE_DESTINATIONS as MODULES} from '../../navigation/destinations';

export const ENTITY_ICONS: Record<ImportEntity | ExportEntity, IconName> = {
  afterSales: MODULES.afterSales.icon,
  agedReceivables: 'clock-alert-outline',
  batches: 'clipboard-check-outline',
  bomLines: 'file-tree-outline',
  collectionItems: MODULES.collections.icon,
  customers: MODULES.customers.icon,
  inspections: 'clipboard-search-outline',
  leads: MODULES.leads.icon,
  moneyDocs: 'bank-transfer',
  movements: 'swap-horizontal',
  openingStock: MODULES.stock.icon,
  opportunities: MODULES.opportunities.icon,
  orderCosts: MODULES.analysis.icon,
  orderDemand: 'cart-check',
  orders: MODULES.orders.icon,
  performance: MODULES.performance.icon,
  productionPlans: MODULES.production.icon,
  products: MODULES.products.icon,
  purchaseOrders: MODULES.purchasing.icon,
  purchasePlans: 'clipboard-list-outline',
  quotes: MODULES.quotes.icon,
  routes: 'file-tree-outline',
  shippingPlans: MODULES.shipping.icon,
  stock: MODULES.stock.icon,
  stockDocs: 'swap-horizontal',
  suppliers: MODULES.suppliers.icon,
  tasks: MODULES.tasks.icon,
  templates: MODULES.templates.icon,
  users: MODULES.people.icon,
  workerEarnings: 'cash-multiple',
  workOrders: 'hammer-wrench',
};
