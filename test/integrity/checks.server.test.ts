import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {listFindings, runCheck} from '../../dev/scenarios/integrity';
import type {Subject} from '../../domain/integrity/findings';
import type {CheckName} from '../../domain/integrity/operations';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import {encodeRecord} from '../../functions/core/recordEncoding';
import {buildSmallCompany} from '../support/smallCompany';
import {getRecordReference} from '../support/storedDocuments';

let company: SimulatedCompany;
let restoreRecord: (() => Promise<unknown>) | undefined;

beforeAll(async () => {
  company = await buildSmallCompany();
});

afterEach(() => restoreRecord?.());

async function loadOldestRecord<Name extends CollectionName>(collection: Name) {
  const [record] = await company.readRecords(collection);
  const reference = getRecordReference(company, collection, record.id);
  restoreRecord = () => reference.set(encodeRecord(collection, record));
  return {record, reference};
}

function createUpdateFault<Name extends CollectionName>(
  collection: Name,
  getChanges: (record: RecordOf<Name>) => Partial<RecordOf<Name>>,
) {
  return async () => {
    const {record, reference} = await loadOldestRecord(collection);
    await reference.set(encodeRecord(collection, {...record, ...getChanges(record)}));
  };
}

function createDeletionFault(collection: CollectionName) {
  return async () => {
    await (await loadOldestRecord(collection)).reference.delete();
  };
}

function updateItems<Item>(items: Item[], changes: Partial<Item>): Item[] {
  return items.map(item => ({...item, ...changes}));
}

const FAULTS: [CheckName, Subject, () => Promise<void>][] = [
  ['ledger', 'movementCount', createDeletionFault('movements')],
  ['ledger', 'onHand', createUpdateFault('movements', () => ({quantity: 99}))],
  ['ledger', 'lotQuantity', createUpdateFault('stock', () => ({lots: []}))],
  ['ledger', 'stockCost', createUpdateFault('stock', () => ({stockCost: '225.01'}))],
  [
    'ledger',
    'negativeStock',
    createUpdateFault('stock', ({levels}) => ({levels: updateItems(levels, {locked: 500})})),
  ],
  ['ledger', 'movedQuantity', createUpdateFault('stockDocs', () => ({status: 'pending' as const}))],
  ['ledger', 'movedCost', createUpdateFault('movements', () => ({totalCost: '1.00'}))],
  ['locks', 'locked', createUpdateFault('shippingPlans', () => ({status: 'cancelled' as const}))],
  ['locks', 'incoming', createDeletionFault('purchaseOrders')],
  ['locks', 'incoming', createUpdateFault('shippingPlans', () => ({supplies: []}))],
  ['production', 'materialQuantity', createUpdateFault('productionPlans', () => ({materials: []}))],
  [
    'production',
    'materialCost',
    createUpdateFault('productionPlans', ({materials}) => ({
      materials: updateItems(materials, {heldCost: '18.01'}),
    })),
  ],
  [
    'production',
    'heldMaterial',
    createUpdateFault('productionPlans', ({dueDate}) => ({endedDate: dueDate})),
  ],
  ['production', 'reportedQuantity', createDeletionFault('batches')],
  ['production', 'passedQuantity', createUpdateFault('batches', () => ({passedQuantity: 3}))],
  ['production', 'laborCost', createUpdateFault('batches', () => ({earningsCents: 1}))],
  [
    'production',
    'receivedQuantity',
    createUpdateFault('productionPlans', () => ({receivedQuantity: 5})),
  ],
  ['production', 'receivedCost', createUpdateFault('productionPlans', () => ({receivedCost: '1'}))],
  ['production', 'incoming', createUpdateFault('productionPlans', () => ({incomingQuantity: 5}))],
  ['production', 'workOrders', createUpdateFault('workOrders', () => ({reportedQuantity: 1}))],
  ['collections', 'collected', createUpdateFault('orders', () => ({collected: '118.00'}))],
  ['collections', 'bankFees', createUpdateFault('orders', () => ({bankFees: '0.00'}))],
  ['collections', 'writtenOff', createUpdateFault('orders', () => ({writtenOff: '5.00'}))],
  [
    'collections',
    'openItemCount',
    createUpdateFault('orders', () => ({openCollectionItemCount: 0})),
  ],
  ['collections', 'planTooLarge', createUpdateFault('orders', () => ({total: '100.00'}))],
  ['collections', 'status', createUpdateFault('orders', () => ({status: 'completed' as const}))],
  [
    'shipments',
    'shippedQuantity',
    createUpdateFault('orders', ({lines}) => ({lines: updateItems(lines, {shippedQuantity: 1})})),
  ],
  ['shipments', 'plannedQuantity', createDeletionFault('shippingPlans')],
  [
    'shipments',
    'returnTooLarge',
    createUpdateFault('afterSales', ({lines}) => ({lines: updateItems(lines, {quantity: 6})})),
  ],
  ['shipments', 'audience', createUpdateFault('shippingPlans', () => ({ownerId: 'other'}))],
  ['shipments', 'documents', createUpdateFault('afterSales', () => ({documents: []}))],
  ['purchasing', 'pendingQuantity', createUpdateFault('purchaseOrders', () => ({lines: []}))],
  [
    'purchasing',
    'receivedQuantity',
    createUpdateFault('purchaseOrders', ({lines}) => ({
      lines: updateItems(lines, {receivedQuantity: 1}),
    })),
  ],
  ['purchasing', 'purchaseAmount', createDeletionFault('moneyDocs')],
  ['purchasing', 'orderedQuantity', createDeletionFault('purchaseOrders')],
  ['reports', 'salesTotals', createDeletionFault('dailyTotals')],
  ['reports', 'salesTotals', createDeletionFault('salesShards')],
  ['reports', 'salesTotals', createDeletionFault('leads')],
  ['reports', 'productionTotals', createDeletionFault('productionDays')],
  ['tasks', 'missingTask', createUpdateFault('batches', () => ({status: 'pending' as const}))],
  ['tasks', 'missingTask', createUpdateFault('workOrders', () => ({ownerId: 'other'}))],
  ['tasks', 'missingTask', createDeletionFault('reminders')],
  ['tasks', 'obsoleteTask', createUpdateFault('moneyDocs', () => ({status: 'approved' as const}))],
];

test('an untouched company has no findings', async () => {
  expect(await listFindings(company)).toEqual([]);
});

test.each(FAULTS)(
  'the %s check reports %s for planted fault %#',
  async (check, subject, plantFault) => {
    await plantFault();
    const {findings} = await runCheck(company, check);
    expect(findings.map(finding => finding.subject)).toContain(subject);
  },
);

test('the collections check reports a refund above what was collected', async () => {
  const [order] = await company.readRecords('orders');
  await createUpdateFault('moneyDocs', () => ({orderId: order.id, amount: '59.01'}))();
  expect((await runCheck(company, 'collections')).findings).toMatchObject([
    {subject: 'refundTooLarge'},
  ]);
});

test('a finding names its record and both figures', async () => {
  const [steel] = await company.readRecords('stock');
  await createUpdateFault('stock', () => ({stockCost: '1.00'}))();
  expect((await runCheck(company, 'ledger')).findings).toEqual([
    {
      subject: 'stockCost',
      record: {collection: 'products', id: steel.id},
      reference: 'STEEL',
      values: {stored: '1.00', expected: '225.00'},
    },
  ]);
});
