import {sortBy} from 'es-toolkit';
import type {ScreenName, ScreenParams} from '../../src/navigation/types';
import {
  defineDemoAndEmpty,
  defineDemoExample,
  defineEmptyExample,
  defineRecordExample,
  type RecordFinder,
  type ScreenExample,
} from './examples';

const BRAKE_PAD = {sku: 'BP-1210'};
const CUSTOMER = {name: 'Gulf Line Spares'};
const SUPPLIER = {name: 'Ruian Clearflow Filters'};
const INQUIRY_TEXT =
  '04465-02220\t600\n1K0 615 301 AB\t200\n90915YZZE1\t3000\nWiper blade 22 inch\t500';

const getBlankParams = () => ({});

async function loadUnpaidOrderParams({findRecord}: RecordFinder) {
  return {orderId: (await findRecord('collectionItems', {status: 'pending'})).orderId};
}

async function loadCompletedOrderParams({findRecord}: RecordFinder) {
  return {orderId: (await findRecord('orders', {status: 'completed'})).id};
}

async function loadBrakePadParams({findProductId}: RecordFinder) {
  return {productId: await findProductId('BP-1210')};
}

type ScreenCatalog = {[Name in ScreenName]: Record<string, ScreenExample<ScreenParams[Name]>>};

/** Every registered screen, with a named example of each state worth seeing. */
export const SCREEN_CATALOG: ScreenCatalog = {
  Home: {
    ...defineDemoAndEmpty('admin'),
    salesperson: defineDemoExample('salesperson'),
    finance: defineDemoExample('finance'),
    warehouseClerk: defineDemoExample('warehouseClerk'),
    buyer: defineDemoExample('buyer'),
    planner: defineDemoExample('planner'),
    worker: defineDemoExample('worker'),
    inspector: defineDemoExample('inspector'),
  },
  Search: {demo: defineDemoExample('salesperson')},
  TaskList: {...defineDemoAndEmpty('finance'), warehouseClerk: defineDemoExample('warehouseClerk')},
  Reminders: defineDemoAndEmpty('salesperson'),
  UnsentWork: {empty: defineEmptyExample()},

  ProductionBoard: {
    ...defineDemoAndEmpty('planner'),
    worker: defineDemoExample('worker'),
    inspector: defineDemoExample('inspector'),
  },
  OrderDemand: defineDemoAndEmpty('planner'),
  ProductionPlanDetail: {
    draft: defineRecordExample('planner', 'productionPlans', {...BRAKE_PAD, status: 'draft'}),
    released: defineRecordExample('admin', 'productionPlans', {...BRAKE_PAD, status: 'released'}),
    done: defineRecordExample('planner', 'productionPlans', {...BRAKE_PAD, status: 'done'}),
  },
  ProductionPlanForm: {
    demo: defineRecordExample('planner', 'productionPlans', {...BRAKE_PAD, status: 'draft'}),
    empty: defineEmptyExample(getBlankParams),
  },
  WorkOrderDetail: {
    open: defineRecordExample('worker', 'workOrders', {stepName: 'Pleating'}),
    inProgress: defineRecordExample('worker', 'workOrders', {
      stepName: 'Riveting',
      status: 'inProgress',
    }),
  },
  BatchDetail: {
    pending: defineRecordExample('inspector', 'batches', {
      stepName: 'Finishing',
      status: 'pending',
    }),
    inspected: defineRecordExample('inspector', 'batches', {
      stepName: 'Finishing',
      status: 'inspected',
    }),
  },
  WorkerOutput: defineDemoAndEmpty('worker'),
  InspectionList: defineDemoAndEmpty('inspector', ({period}) => ({period})),
  LotTrace: {
    demo: defineDemoExample('admin', async ({findRecord, findProductId}) => {
      const productId = await findProductId('PL-1210');
      return {productId, lotId: (await findRecord('movements', {productId})).lotIds[0]};
    }),
  },
  ShopFloorReport: defineDemoAndEmpty('planner'),
  RouteList: defineDemoAndEmpty('planner'),
  RouteDetail: {
    demo: defineRecordExample('planner', 'products', BRAKE_PAD),
    missing: defineRecordExample('planner', 'products', {sku: 'OF-0915'}),
  },
  RouteEditor: {
    demo: defineRecordExample('planner', 'products', BRAKE_PAD),
    blank: defineRecordExample('planner', 'products', {sku: 'OF-0915'}),
  },
  WorkshopSettings: defineDemoAndEmpty('planner'),

  LeadList: defineDemoAndEmpty('salesManager'),
  LeadDetail: {
    following: defineRecordExample('salesperson', 'leads', {name: 'Atlas Pièces Auto'}),
    new: defineRecordExample('salesManager', 'leads', {status: 'new'}),
  },
  LeadForm: {blank: defineDemoExample('salesperson', getBlankParams)},
  CountedLeadList: defineDemoAndEmpty('salesManager', ({period}) => ({
    period,
    dateField: 'convertedDate' as const,
  })),
  CustomerList: defineDemoAndEmpty('salesManager'),
  CustomerDetail: {demo: defineRecordExample('salesperson', 'customers', CUSTOMER)},
  CustomerForm: {demo: defineRecordExample('salesperson', 'customers', CUSTOMER)},
  OpportunityList: defineDemoAndEmpty('salesManager'),
  OpportunityDetail: {
    demo: defineRecordExample('salesperson', 'opportunities', {stage: 'negotiating'}),
  },
  OpportunityForm: {blank: defineDemoExample('salesperson', getBlankParams)},
  Analysis: defineDemoAndEmpty('admin'),
  Performance: defineDemoAndEmpty('salesManager'),

  QuoteList: defineDemoAndEmpty('salesperson'),
  QuoteDetail: {sent: defineRecordExample('salesperson', 'quotes', {status: 'sent'})},
  QuoteEditor: {
    draft: defineRecordExample('salesperson', 'quotes', {status: 'draft'}),
    inquiry: defineDemoExample('salesperson', async ({findRecord}) => ({
      customerId: (await findRecord('customers', CUSTOMER)).id,
      isFast: true,
      inquiryText: INQUIRY_TEXT,
    })),
    empty: defineEmptyExample(getBlankParams),
  },
  OrderList: defineDemoAndEmpty('salesManager'),
  OrderDetail: {
    closed: defineRecordExample('admin', 'orders', {status: 'closed'}),
    draft: defineRecordExample('salesperson', 'orders', {status: 'draft'}),
  },
  OrderEditor: {draft: defineRecordExample('salesperson', 'orders', {status: 'draft'})},
  CloseDeal: {
    demo: defineDemoExample('salesperson', async ({findRecord}) => ({
      orderId: (await findRecord('orders', {status: 'draft'})).id,
    })),
  },

  CollectionList: defineDemoAndEmpty('finance'),
  CollectionItemDetail: {
    submitted: defineRecordExample('finance', 'collectionItems', {status: 'submitted'}),
    overdue: defineRecordExample('admin', 'collectionItems', {status: 'pending'}),
  },
  CollectionPlanForm: {demo: defineDemoExample('admin', loadUnpaidOrderParams)},
  PaymentForm: {demo: defineDemoExample('admin', loadUnpaidOrderParams)},
  CustomerStatement: {
    demo: defineDemoExample('finance', async ({findRecord}) => ({
      customerId: (await findRecord('customers', CUSTOMER)).id,
    })),
  },
  AgedReceivables: defineDemoAndEmpty('finance'),
  MoneyDocDetail: {pending: defineRecordExample('finance', 'moneyDocs', {status: 'pending'})},

  ShippingList: defineDemoAndEmpty('warehouseClerk'),
  ShippingPlanDetail: {
    planned: defineRecordExample('warehouseClerk', 'shippingPlans', {status: 'planned'}),
    stocking: defineRecordExample('warehouseClerk', 'shippingPlans', {status: 'stocking'}),
    shipped: defineRecordExample('warehouseClerk', 'shippingPlans', {status: 'shipped'}),
  },
  AfterSaleList: defineDemoAndEmpty('salesManager'),
  AfterSaleDetail: {open: defineRecordExample('salesperson', 'afterSales', {status: 'open'})},
  AfterSaleForm: {demo: defineDemoExample('salesperson', loadCompletedOrderParams)},

  PurchasingList: defineDemoAndEmpty('buyer'),
  PurchasePlanDetail: {open: defineRecordExample('buyer', 'purchasePlans', {status: 'open'})},
  PurchasePlanForm: {blank: defineDemoExample('buyer', getBlankParams)},
  PurchaseOrderDetail: {paid: defineRecordExample('buyer', 'purchaseOrders', {status: 'paid'})},
  PurchaseOrderEditor: {
    demo: defineDemoExample('buyer', async ({findRecord}) => ({
      planIds: [(await findRecord('purchasePlans', {status: 'open'})).id],
    })),
    empty: defineEmptyExample(getBlankParams),
  },
  ReceiveGoods: {
    demo: defineDemoExample('warehouseClerk', async ({findRecord}) => ({
      orderId: (await findRecord('purchaseOrders', {status: 'paid'})).id,
    })),
  },
  SupplierList: defineDemoAndEmpty('buyer'),
  SupplierDetail: {demo: defineRecordExample('buyer', 'suppliers', SUPPLIER)},
  SupplierForm: {demo: defineRecordExample('buyer', 'suppliers', SUPPLIER)},

  ProductList: defineDemoAndEmpty('salesperson'),
  ProductDetail: {demo: defineRecordExample('admin', 'products', BRAKE_PAD)},
  ProductForm: {
    demo: defineRecordExample('admin', 'products', BRAKE_PAD),
    empty: defineEmptyExample(getBlankParams),
  },
  StockList: defineDemoAndEmpty('warehouseClerk'),
  WarehouseList: {demo: defineDemoExample('admin')},
  OpeningStock: {empty: defineEmptyExample(getBlankParams)},
  StockCount: {demo: defineDemoExample('warehouseClerk', loadBrakePadParams)},
  StockAdjustment: {demo: defineDemoExample('admin', loadBrakePadParams)},
  StockTransfer: {demo: defineDemoExample('warehouseClerk', loadBrakePadParams)},
  StockDocList: defineDemoAndEmpty('warehouseClerk'),
  StockDocDetail: {
    pending: defineRecordExample('warehouseClerk', 'stockDocs', {status: 'pending'}),
  },

  People: defineDemoAndEmpty('admin'),
  MemberForm: {demo: defineRecordExample('admin', 'users', {roleId: 'salesperson'})},
  RoleEditor: {demo: defineRecordExample('admin', 'roles', {id: 'salesperson'})},
  Settings: {...defineDemoAndEmpty('admin'), worker: defineDemoExample('worker')},
  CompanyProfileForm: {demo: defineDemoExample('admin')},
  DataCheck: defineDemoAndEmpty('admin'),
  StorefrontSettings: defineDemoAndEmpty('salesManager'),
  StorefrontSite: {demo: defineDemoExample('salesManager')},
  StorefrontListing: {demo: defineRecordExample('salesManager', 'products', BRAKE_PAD)},
  TemplateList: {demo: defineDemoExample('admin')},
  TemplateEditor: {
    email: defineDemoExample('admin', () => ({kind: 'email', entity: 'quote'}) as const),
    columns: defineDemoExample('admin', () => ({kind: 'export', entity: 'products'}) as const),
  },
  ImportExport: {demo: defineDemoExample('admin')},
  Import: {demo: defineDemoExample('admin', () => ({entity: 'products'}) as const)},
  Export: defineDemoAndEmpty(
    'admin',
    () => ({entity: 'products', listName: 'products.list', filters: {}}) as const,
  ),
};

export interface CatalogEntry extends ScreenExample {
  /** Such as "OrderDetail.draft". */
  id: string;
  screenName: ScreenName;
}

/** Sorted by account, so that a run signs in as each one once. */
export const CATALOG_ENTRIES: CatalogEntry[] = sortBy(
  Object.entries(SCREEN_CATALOG).flatMap(([screenName, examples]) =>
    Object.entries<ScreenExample>(examples).map(([exampleName, example]) => ({
      ...example,
      id: `${screenName}.${exampleName}`,
      screenName: screenName as ScreenName,
    })),
  ),
  ['company', 'staffKey'],
);
