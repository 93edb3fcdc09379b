import {isHiddenProperty, type Redacted} from '../access/hiddenFields';
import type {Permissions} from '../access/permissions';
import {convertFromCents} from '../core/decimal';
import type {Contact} from '../customers/records';
import type {PagedQueryName, ResultOf} from '../registry/operations';
import {formatPriceBreak, joinListItems} from './cellText';
import {EXPORT_ENTITIES, type ExportEntity} from './exportEntities';
import type {ExportField, ExportValues} from './exportFields';

export interface ExportList {
  /** The list operations that return the entity's rows. */
  listNames: readonly [PagedQueryName, ...PagedQueryName[]];
  /** In the order of the built-in template. */
  fields: readonly ExportField[];
  /** Returns the fields that are not plain properties of a row. */
  deriveValues?(row: unknown): ExportValues;
}

type RowOf<Name extends PagedQueryName> =
  Redacted<ResultOf<Name>> extends {rows: (infer Row)[]} ? Row : never;

type PlainKeys<Row> = {
  [Key in keyof Row]-?: Row[Key] extends ExportValues[ExportField] ? Key : never;
}[keyof Row];

type DeriveArguments<Row, Field extends ExportField> = [Field] extends [never]
  ? []
  : [deriveValues: (row: Row) => Record<Field, ExportValues[Field]>];

/** `deriveValues` is required when one of `fields` is not a plain property of the row. */
function defineList<Name extends PagedQueryName, Field extends ExportField>(
  listNames: readonly [Name, ...Name[]],
  fields: readonly Field[],
  ...[deriveValues]: DeriveArguments<RowOf<Name>, Exclude<Field, PlainKeys<RowOf<Name>>>>
): ExportList {
  return {listNames, fields, deriveValues};
}

const CONTACT_FIELDS = ['contactName', 'contactEmail', 'contactPhone'] as const;

function getContactValues(
  contact: Contact | undefined,
): Record<(typeof CONTACT_FIELDS)[number], string | undefined> {
  return {contactName: contact?.name, contactEmail: contact?.email, contactPhone: contact?.phone};
}

export const EXPORT_LISTS: Record<ExportEntity, ExportList> = {
  products: defineList(
    ['products.list'],
    [
      'sku',
      'name',
      'unit',
      'oemNumbers',
      'vehicleModels',
      'listPrice',
      'listPriceBreaks',
      'unitCost',
      'minOrderQuantity',
      'hsCode',
      'origin',
      'lengthCm',
      'widthCm',
      'heightCm',
      'unitsPerCarton',
      'netKg',
      'grossKg',
      'onHand',
    ],
    row => ({
      ...row.carton,
      oemNumbers: joinListItems(row.oemNumbers),
      vehicleModels: joinListItems(row.vehicleModels),
      listPriceBreaks: row.listPriceBreaks?.map(formatPriceBreak).join('\n'),
    }),
  ),
  stock: defineList(
    ['stock.list'],
    ['sku', 'name', 'unit', 'onHand', 'locked', 'available', 'incoming', 'unitCost', 'stockCost'],
  ),
  customers: defineList(
    ['customers.list'],
    [
      'companyName',
      'country',
      ...CONTACT_FIELDS,
      'address',
      'channel',
      'currency',
      'paymentTerms',
      'incoterm',
      'incotermPlace',
      'ownerId',
      'note',
    ],
    row => ({
      companyName: row.name,
      address: row.addresses[0]?.text,
      ...getContactValues(row.contacts?.[0]),
    }),
  ),
  leads: defineList(
    ['leads.list', 'leads.listCounted'],
    [
      'companyName',
      'country',
      ...CONTACT_FIELDS,
      'channel',
      'acquisitionSpend',
      'status',
      'ownerId',
      'createdDate',
      'nextFollowUpDate',
      'convertedDate',
      'lostReason',
      'note',
    ],
    row => ({companyName: row.name, ...getContactValues(row.contact)}),
  ),
  opportunities: defineList(
    ['opportunities.list'],
    ['title', 'customerName', 'stage', 'status', 'expectedAmount', 'expectedDate', 'ownerId'],
  ),
  quotes: defineList(
    ['quotes.list'],
    ['number', 'date', 'customerName', 'status', 'currency', 'total', 'validUntil', 'ownerId'],
  ),
  orders: defineList(
    ['orders.list'],
    [
      'number',
      'date',
      'customerName',
      'buyerReference',
      'status',
      'closedDate',
      'currency',
      'exchangeRate',
      'total',
      'collected',
      'outstanding',
      'totalCost',
      'margin',
      'marginPercent',
      'channel',
      'ownerId',
    ],
  ),
  orderCosts: defineList(
    ['analysis.listOrderCosts'],
    [
      'number',
      'date',
      'customerName',
      'salesAmount',
      'quotedCost',
      'shippedPercent',
      'shippedCost',
      'margin',
      'marginPercent',
    ],
    row => ({shippedCost: row.shipment?.shippedCost}),
  ),
  collectionItems: defineList(
    ['collections.list'],
    [
      'orderNumber',
      'customerName',
      'dueDate',
      'status',
      'currency',
      'plannedAmount',
      'paidAmount',
      'bankFee',
      'paidDate',
      'ownerId',
    ],
  ),
  moneyDocs: defineList(
    ['finance.list'],
    ['number', 'date', 'kind', 'partyName', 'sourceNumber', 'status', 'currency', 'amount'],
    row => ({sourceNumber: row.source.number, amount: row.amount ?? row.purchaseAmount}),
  ),
  shippingPlans: defineList(
    ['shipping.list'],
    [
      'number',
      'orderNumber',
      'customerName',
      'status',
      'warehouseId',
      'shipDate',
      'shippedDate',
      'quantity',
      'lockedQuantity',
    ],
  ),
  stockDocs: defineList(
    ['stockDocs.list'],
    ['number', 'date', 'kind', 'status', 'warehouseId', 'partyName', 'sourceNumber', 'quantity'],
    row => ({sourceNumber: row.source?.number}),
  ),
  movements: defineList(
    ['stock.listMovements'],
    ['date', 'number', 'warehouseId', 'quantity', 'totalCost', 'onHandAfter', 'lotNumbers'],
    row => ({number: row.source.number, lotNumbers: row.lots.map(lot => lot.lotNumber).join('\n')}),
  ),
  purchasePlans: defineList(
    ['purchasing.listPlans'],
    [
      'number',
      'status',
      'sourceNumber',
      'dueDate',
      'quantity',
      'orderedQuantity',
      'receivedQuantity',
    ],
    row => ({sourceNumber: row.demand?.number}),
  ),
  purchaseOrders: defineList(
    ['purchasing.listOrders'],
    [
      'number',
      'date',
      'supplierName',
      'status',
      'currency',
      'purchaseAmount',
      'expectedDate',
      'quantity',
      'receivedQuantity',
    ],
  ),
  suppliers: defineList(
    ['suppliers.list'],
    ['companyName', 'country', 'representative', 'email', 'phone', 'address', 'currency', 'note'],
    row => ({companyName: row.name}),
  ),
  afterSales: defineList(
    ['afterSales.list'],
    ['number', 'date', 'type', 'orderNumber', 'customerName', 'status', 'currency', 'amount'],
  ),
  routes: defineList(['routes.list'], ['sku', 'name', 'steps', 'componentCount'], row => ({
    steps: row.stepNames.join('\n'),
  })),
  productionPlans: defineList(
    ['planning.listPlans'],
    [
      'number',
      'sku',
      'name',
      'status',
      'dueDate',
      'quantity',
      'receivedQuantity',
      'scrappedQuantity',
    ],
  ),
  workOrders: defineList(
    ['production.listWorkOrders'],
    ['number', 'planNumber', 'sku', 'name', 'stepName', 'dueDate', 'quantity', 'reportedQuantity'],
  ),
  batches: defineList(
    ['production.listMyOutput', 'production.listPendingBatches'],
    [
      'number',
      'date',
      'sku',
      'stepName',
      'workerId',
      'reportedQuantity',
      'passedQuantity',
      'failedQuantity',
      'earnings',
    ],
    row => ({
      earnings: row.earningsCents === undefined ? null : convertFromCents(row.earningsCents),
    }),
  ),
  inspections: defineList(
    ['quality.listInspections'],
    [
      'number',
      'inspectedDate',
      'sku',
      'stepName',
      'inspectorId',
      'reportedQuantity',
      'passedQuantity',
      'defects',
    ],
    row => ({
      defects: row.defects.map(({reason, quantity}) => `${reason} × ${quantity}`).join('\n'),
    }),
  ),
  tasks: defineList(['tasks.list'], ['type', 'reference', 'title', 'assignee', 'dueDate'], row => ({
    title: row.record?.summary.title,
  })),
};

export function findExportEntity(listName: string): ExportEntity | undefined {
  return EXPORT_ENTITIES.find(entity =>
    EXPORT_LISTS[entity].listNames.some(name => name === listName),
  );
}

export function getVisibleExportFields(role: Permissions, entity: ExportEntity): ExportField[] {
  return EXPORT_LISTS[entity].fields.filter(field => !isHiddenProperty(role, field));
}
