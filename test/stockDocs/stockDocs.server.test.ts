import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createProduct} from '../../dev/scenarios/products';
import {raiseOutbound, stockPlan} from '../../dev/scenarios/shipping';
import {addWarehouse} from '../../dev/scenarios/stock';
import {reverseNote} from '../../dev/scenarios/stockDocs';
import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {createOrderOfTen, readReasonInput} from '../shipping/serverFixtures';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

async function readOpeningNoteId(productId: string) {
  const {lots} = await company.readRecord('stock', productId);
  return lots[0]!.lotId;
}

test('a reversal lists the negated quantities and values', async () => {
  const noteId = await readOpeningNoteId(await createProduct(company, {onHand: 4}));
  expect(await company.readRecord('stockDocs', await reverseNote(company, noteId))).toMatchObject({
    source: {id: noteId},
    lines: [{quantity: -4, totalCost: '-12.00'}],
  });
});

test('a reversal cannot take stock below what is locked', async () => {
  const {productId, planId} = await createOrderOfTen(company, 12);
  await stockPlan(company, planId);
  await expectRefusal(
    reverseNote(company, await readOpeningNoteId(productId)),
    'stock.receiptLocked',
    {locked: 10},
  );
});

test('the reversal of a transfer runs in the opposite direction', async () => {
  const productId = await createProduct(company, {onHand: 4});
  const portId = await addWarehouse(company, 'Port');
  const transfer = await company.call('warehouseClerk', 'stock.postTransfer', {
    warehouseId: DEFAULT_WAREHOUSE_ID,
    toWarehouseId: portId,
    reason: 'Loading',
    lines: [{productId, quantity: 3}],
  });
  expect(
    await company.readRecord('stockDocs', await reverseNote(company, transfer.id)),
  ).toMatchObject({
    warehouseId: portId,
    toWarehouseId: DEFAULT_WAREHOUSE_ID,
    lines: [{quantity: 3}],
  });
});

test('a reversal cannot be reversed', async () => {
  const noteId = await readOpeningNoteId(await createProduct(company, {onHand: 4}));
  await expectRefusal(
    reverseNote(company, await reverseNote(company, noteId)),
    'stockDocs.notReversible',
  );
});

test('of two concurrent approvals, one moves stock', async () => {
  const {productId, planId} = await createOrderOfTen(company, 25);
  const note = await company.readVersion('stockDocs', await raiseOutbound(company, planId));
  await Promise.allSettled([
    company.call('warehouseClerk', 'stockDocs.approve', note),
    company.call('admin', 'stockDocs.approve', note),
  ]);
  expect(await company.readRecord('stock', productId)).toMatchObject({onHand: 15, locked: 0});
});

test('a salesperson cannot withdraw an outbound note', async () => {
  const {planId} = await createOrderOfTen(company, 10);
  const input = await readReasonInput(company, 'stockDocs', await raiseOutbound(company, planId));
  await expectRefusal(company.call('salesperson', 'stockDocs.withdraw', input), 'core.forbidden');
});

test.each([
  [{}, true],
  [{kind: 'opening'}, true],
  [{kind: 'opening', status: 'approved'}, true],
  [{status: 'pending'}, false],
] as const)('with the filter %j, listing an opening note is %s', async (filter, isListed) => {
  const noteId = await readOpeningNoteId(await createProduct(company, {onHand: 1}));
  const {rows} = await company.call('warehouseClerk', 'stockDocs.list', filter);
  expect(rows.some(row => row.id === noteId)).toBe(isListed);
});
