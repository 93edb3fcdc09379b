import {DEFAULT_PRODUCT_FIELDS} from '../../../domain/products/productFields';
import {
  ADMIN,
  CLERKS,
  defineExample,
  EVERYONE,
  FINANCE,
  IN_MAIN_WAREHOUSE,
  NEW_RECORD,
  SELLERS,
  SHIPMENT_VIEWERS,
  STOCK_VIEWERS,
  WITH_REASON,
} from './example';

const ONE_HOUR_MS = 3_600_000;

function buildPosting(productId: string) {
  return {...IN_MAIN_WAREHOUSE, ...WITH_REASON, lines: [{productId, quantity: 1}]};
}

const PRODUCT_EXAMPLES = [
  defineExample('products.save', ADMIN, () => ({
    ...DEFAULT_PRODUCT_FIELDS,
    ...NEW_RECORD,
    sku: 'DISC',
    name: 'Brake disc',
    oemNumbers: ['43512-0K060'],
    vehicleModels: ['Hilux'],
    carton: {
      lengthCm: '50',
      widthCm: '40',
      heightCm: '30',
      unitsPerCarton: 4,
      netKg: '20',
      grossKg: '21',
    },
    unitCost: '30',
    listPrice: '50',
    listPriceBreaks: [{currency: 'USD', minQuantity: 100, unitPrice: '7'}],
    minOrderQuantity: 4,
  })),
  defineExample('products.setArchived', ADMIN, ({part}) => ({...part, isArchived: true})),
  defineExample('products.get', EVERYONE, ({part}) => ({id: part.id})),
  defineExample('products.list', EVERYONE, () => ({})),
  defineExample('products.getCatalogPage', EVERYONE, () => ({})),
  defineExample('products.getCatalogChanges', EVERYONE, () => ({
    settled: {sortValue: Date.now() - ONE_HOUR_MS, id: 'a'},
    appliedIds: ['change'],
    readAt: Date.now(),
  })),
];

const STOCK_EXAMPLES = [
  defineExample('stock.list', STOCK_VIEWERS, () => IN_MAIN_WAREHOUSE),
  defineExample('stock.listMovements', EVERYONE, ({part}) => ({id: part.id})),
  defineExample('stock.listMovements', EVERYONE, ({boughtPart}) => ({id: boughtPart.id}), 'bought'),
  defineExample('stock.addOpening', CLERKS, ({part}) => ({
    ...buildPosting(part.id),
    lines: [{productId: part.id, quantity: 1, unitCost: '100'}],
  })),
  defineExample('stock.postCount', CLERKS, ({boughtPart}) => ({
    ...buildPosting(boughtPart.id),
    lines: [{productId: boughtPart.id, quantity: 14, bookQuantity: 15}],
  })),
  defineExample('stock.postAdjustment', CLERKS, ({part}) => buildPosting(part.id)),
  defineExample('stock.postTransfer', CLERKS, ({part, secondWarehouseId}) => ({
    ...buildPosting(part.id),
    toWarehouseId: secondWarehouseId,
  })),
  defineExample('stock.postRevaluation', FINANCE, ({part}) => ({
    ...WITH_REASON,
    id: part.id,
    unitCost: '140',
  })),
  defineExample('stock.saveWarehouse', CLERKS, () => ({id: 'overflow', name: 'Overflow'})),
];

const STOCK_NOTE_EXAMPLES = [
  defineExample('stockDocs.list', STOCK_VIEWERS, () => ({})),
  defineExample(
    'stockDocs.get',
    [...SHIPMENT_VIEWERS, 'buyer', 'planner'],
    ({pendingOutbound}) => ({id: pendingOutbound.id}),
    'outbound',
  ),
  defineExample(
    'stockDocs.get',
    [...STOCK_VIEWERS, 'finance'],
    ({approvedInbound}) => ({id: approvedInbound.id}),
    'inbound',
  ),
  defineExample('stockDocs.approve', CLERKS, ({pendingOutbound}) => pendingOutbound),
  defineExample('stockDocs.reject', CLERKS, ({pendingOutbound}) => ({
    ...pendingOutbound,
    ...WITH_REASON,
  })),
  defineExample('stockDocs.reverse', CLERKS, ({approvedInbound}) => ({
    ...approvedInbound,
    ...WITH_REASON,
  })),
  defineExample('stockDocs.resend', SELLERS, ({rejectedReturn, part}) => ({
    ...rejectedReturn,
    lines: [{productId: part.id, quantity: 1}],
  })),
  defineExample(
    'stockDocs.withdraw',
    SELLERS,
    ({rejectedReturn}) => ({...rejectedReturn, ...WITH_REASON}),
    'return',
  ),
  defineExample(
    'stockDocs.withdraw',
    CLERKS,
    ({pendingOutbound}) => ({...pendingOutbound, ...WITH_REASON}),
    'outbound',
  ),
];

const SHIPPING_EXAMPLES = [
  defineExample('shipping.list', CLERKS, () => ({status: 'open'})),
  defineExample('shipping.listLocks', CLERKS, ({part}) => ({id: part.id})),
  defineExample('shipping.get', SHIPMENT_VIEWERS, ({readyShipment}) => ({id: readyShipment.id})),
  defineExample('shipping.createPlan', SELLERS, ({unplannedOrder, today}) => ({
    ...IN_MAIN_WAREHOUSE,
    id: unplannedOrder.id,
    shipDate: today,
  })),
  defineExample(
    'shipping.reschedule',
    [...SELLERS, 'warehouseClerk'],
    ({readyShipment, today}) => ({...readyShipment, ...IN_MAIN_WAREHOUSE, shipDate: today}),
  ),
  defineExample('shipping.stock', CLERKS, ({shortShipment}) => ({id: shortShipment.id})),
  defineExample('shipping.releaseLocks', CLERKS, ({readyShipment, part}) => ({
    ...readyShipment,
    lines: [{productId: part.id, quantity: 1}],
  })),
  defineExample('shipping.generatePurchasePlan', CLERKS, ({shortShipment}) => ({
    id: shortShipment.id,
  })),
  defineExample(
    'shipping.generateProductionPlans',
    CLERKS,
    ({shortShipment, unplannedAssembly}) => ({
      id: shortShipment.id,
      productIds: [unplannedAssembly.id],
    }),
  ),
  defineExample('shipping.raiseOutbound', CLERKS, ({readyShipment}) => readyShipment),
  defineExample('shipping.shipReady', CLERKS, ({readyShipment}) => readyShipment),
];

export const WAREHOUSE_EXAMPLES = [
  ...PRODUCT_EXAMPLES,
  ...STOCK_EXAMPLES,
  ...STOCK_NOTE_EXAMPLES,
  ...SHIPPING_EXAMPLES,
];
