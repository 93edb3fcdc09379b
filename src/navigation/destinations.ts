import type {ModuleName} from '../../domain/access/permissions';
import type {IconName} from '../components/base/Icon';
import type {RecordScreenName, RootScreenName} from './types';

export const MODULE_DESTINATIONS: Record<ModuleName, {screen: RootScreenName; icon: IconName}> = {
  leads: {screen: 'LeadList', icon: 'account-search-outline'},
  customers: {screen: 'CustomerList', icon: 'account-group-outline'},
  opportunities: {screen: 'OpportunityList', icon: 'target'},
  quotes: {screen: 'QuoteList', icon: 'file-document-edit-outline'},
  orders: {screen: 'OrderList', icon: 'cart-outline'},
  collections: {screen: 'CollectionList', icon: 'cash-check'},
  shipping: {screen: 'ShippingList', icon: 'ferry'},
  production: {screen: 'ProductionBoard', icon: 'factory'},
  products: {screen: 'ProductList', icon: 'car-cog'},
  stock: {screen: 'StockList', icon: 'package-variant-closed'},
  purchasing: {screen: 'PurchasingList', icon: 'truck-outline'},
  suppliers: {screen: 'SupplierList', icon: 'handshake-outline'},
  afterSales: {screen: 'AfterSaleList', icon: 'backup-restore'},
  analysis: {screen: 'Analysis', icon: 'chart-bar'},
  performance: {screen: 'Performance', icon: 'trophy-outline'},
  storefront: {screen: 'StorefrontSettings', icon: 'storefront-outline'},
  importExport: {screen: 'ImportExport', icon: 'swap-vertical'},
  templates: {screen: 'TemplateList', icon: 'file-table-outline'},
  people: {screen: 'People', icon: 'account-cog-outline'},
  tasks: {screen: 'TaskList', icon: 'checkbox-marked-circle-outline'},
};

/** The screen that shows each collection's records. */
export const RECORD_SCREENS: Partial<Record<string, RecordScreenName>> = {
  leads: 'LeadDetail',
  customers: 'CustomerDetail',
  opportunities: 'OpportunityDetail',
  quotes: 'QuoteDetail',
  orders: 'OrderDetail',
  collectionItems: 'CollectionItemDetail',
  moneyDocs: 'MoneyDocDetail',
  shippingPlans: 'ShippingPlanDetail',
  stockDocs: 'StockDocDetail',
  products: 'ProductDetail',
  routes: 'RouteDetail',
  productionPlans: 'ProductionPlanDetail',
  workOrders: 'WorkOrderDetail',
  batches: 'BatchDetail',
  purchasePlans: 'PurchasePlanDetail',
  purchaseOrders: 'PurchaseOrderDetail',
  suppliers: 'SupplierDetail',
  afterSales: 'AfterSaleDetail',
};

/** The tab bar shows on Home and on each module's first screen. */
export function hasTabBar(screenName: string): boolean {
  return (
    screenName === 'Home' ||
    Object.values(MODULE_DESTINATIONS).some(({screen}) => screen === screenName)
  );
}
