import {encodeFile} from '../../../dev/scenarios/importExport';
import {
  ADMIN,
  BUYERS,
  defineExample,
  MANAGERS,
  ORDER_VIEWERS,
  SELLERS,
  SHIPMENT_VIEWERS,
} from './example';

const DOCUMENTS = [
  {kind: 'quotation', collection: 'quotes', source: 'revisedQuote', roles: SELLERS},
  {kind: 'proformaInvoice', collection: 'orders', source: 'order', roles: ORDER_VIEWERS},
  {
    kind: 'commercialInvoice',
    collection: 'shippingPlans',
    source: 'readyShipment',
    roles: ORDER_VIEWERS,
  },
  {
    kind: 'packingList',
    collection: 'shippingPlans',
    source: 'readyShipment',
    roles: SHIPMENT_VIEWERS,
  },
  {
    kind: 'purchaseOrder',
    collection: 'purchaseOrders',
    source: 'purchaseOrder',
    roles: [...BUYERS, 'finance'],
  },
] as const;

const IMPORTS = [
  {entity: 'products', roles: ADMIN, values: {sku: 'DISC', name: 'Brake disc'}},
  {entity: 'openingStock', roles: ADMIN, values: {sku: 'UNPLANNED', quantity: 5}},
  {
    entity: 'bomLines',
    roles: ADMIN,
    values: {assemblySku: 'PART', componentSku: 'COMPONENT', quantityPerUnit: '2'},
  },
  {entity: 'suppliers', roles: ADMIN, values: {companyName: 'Yuhuan Forging'}},
  {entity: 'customers', roles: MANAGERS, values: {companyName: 'Pecas do Sul'}},
  {entity: 'leads', roles: MANAGERS, values: {companyName: 'Pecas do Sul'}},
] as const;

const DOCUMENT_EXAMPLES = [
  defineExample('documents.getOptions', ORDER_VIEWERS, ({order}) => ({
    collection: 'orders',
    id: order.id,
  })),
  defineExample('documents.issue', ORDER_VIEWERS, ({draftOrder}) => ({
    collection: 'orders',
    id: draftOrder.id,
    isReissue: false,
  })),
  defineExample(
    'documents.issue',
    SELLERS,
    ({order}) => ({collection: 'orders', id: order.id, isReissue: true}),
    'again',
  ),
  ...(['pdf', 'xlsx'] as const).flatMap(format => [
    ...DOCUMENTS.map(({kind, collection, source, roles}) =>
      defineExample(
        'documents.render',
        roles,
        fixture => ({
          collection,
          id: fixture[source].id,
          kind,
          format,
          language: 'en',
          templateId: null,
        }),
        `${kind} as ${format}`,
      ),
    ),
    defineExample(
      'documents.renderStatement',
      ORDER_VIEWERS,
      ({customer}) => ({id: customer.id, format, language: 'en'}),
      format,
    ),
  ]),
];

const SPREADSHEET_EXAMPLES = [
  defineExample('importExport.preview', ADMIN, () => ({
    entity: 'products',
    mode: 'update',
    file: encodeFile('SKU,Name\nPART,Brake pads'),
  })),
  ...IMPORTS.map(({entity, roles, values}) =>
    defineExample(
      'importExport.saveRows',
      roles,
      () => ({entity, mode: 'add', rows: [{rowNumber: 2, values}]}),
      entity,
    ),
  ),
  defineExample('importExport.readList', MANAGERS, () => ({
    listName: 'orders.list',
    filters: {},
    minRowCount: 100,
  })),
  defineExample(
    'importExport.readList',
    ADMIN,
    () => ({listName: 'purchasing.listOrders', filters: {}, minRowCount: 100}),
    'outside the modules of a sales manager',
  ),
  defineExample('importExport.writeFile', MANAGERS, () => ({
    baseName: 'Orders',
    format: 'xlsx',
    columns: [{heading: 'Number', type: 'text'}],
    rows: [['First']],
  })),
];

export const FILE_EXAMPLES = [...DOCUMENT_EXAMPLES, ...SPREADSHEET_EXAMPLES];
