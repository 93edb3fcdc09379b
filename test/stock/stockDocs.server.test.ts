import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createProduct} from '../../dev/scenarios/products';
import {addOpeningStock, addWarehouse} from '../../dev/scenarios/stock';
import {reverseNote} from '../../dev/scenarios/stockDocs';
import {DEFAULT_WAREHOUSE_ID as warehouseId} from '../../domain/company/records';
import {getLevel} from '../../domain/stock/levels';
import {runCompanyTransaction} from '../../functions/core/transaction';
import {lockStock} from '../../functions/stock/ledger';
import {expectRefusal} from '../support/expectRefusal';

const HEADER = {warehouseId, reason: 'Year end'};

let company: SimulatedCompany;
let portWarehouseId: string;
let productId: string;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  portWarehouseId = await addWarehouse(company, 'Port');
});

// Every test starts with 10 on hand at 3.00, of which 4 are locked.
beforeEach(async () => {
  productId = await createProduct(company, {unitCost: '3', onHand: 10});
  await runCompanyTransaction(
    company.environment,
    {companyId: company.id, actorId: null},
    context => lockStock(context, {warehouseId, lines: [{productId, quantity: 4}]}),
  );
});

function readStock() {
  return company.readRecord('stock', productId);
}

function postCount(quantity: number, bookQuantity = 10) {
  return company.call('warehouseClerk', 'stock.postCount', {
    ...HEADER,
    lines: [{productId, quantity, bookQuantity}],
  });
}

function postAdjustment(quantity: number, requestId?: string) {
  return company.call(
    'warehouseClerk',
    'stock.postAdjustment',
    {...HEADER, lines: [{productId, quantity}]},
    requestId,
  );
}

function postTransfer(quantity: number, toWarehouseId = portWarehouseId) {
  return company.call('warehouseClerk', 'stock.postTransfer', {
    ...HEADER,
    toWarehouseId,
    lines: [{productId, quantity}],
  });
}

describe('opening stock', () => {
  test('enters the moving average at its own cost', async () => {
    await addOpeningStock(company, {productId, quantity: 10, unitCost: '5'});
    expect(await readStock()).toMatchObject({onHand: 20, unitCost: '4.00', stockCost: '80.00'});
  });

  test('ignores a cost from a role that cannot see cost', async () => {
    await company.call('warehouseClerk', 'stock.addOpening', {
      ...HEADER,
      lines: [{productId, quantity: 10, unitCost: '5'}],
    });
    expect(await readStock()).toMatchObject({onHand: 20, unitCost: '3.00'});
  });

  test('refuses an unknown warehouse', async () => {
    await expectRefusal(
      addOpeningStock(company, {productId, quantity: 1, warehouseId: 'missing'}),
      'core.unknownWarehouse',
    );
  });
});

describe('count', () => {
  test.each([
    [7, -3, '-9.00'],
    [12, 2, '6.00'],
    [10, 0, '0.00'],
  ])('of %i posts a difference of %i', async (countedQuantity, quantity, totalCost) => {
    const {id} = await postCount(countedQuantity);
    expect(await company.readRecord('stockDocs', id)).toMatchObject({
      kind: 'count',
      status: 'approved',
      reason: 'Year end',
      lines: [{countedQuantity, quantity, totalCost}],
    });
    expect((await readStock()).onHand).toBe(countedQuantity);
  });

  test('cannot go below the locked quantity', async () => {
    await expectRefusal(postCount(3), 'stock.countBelowLocked', {locked: 4});
  });

  test('is refused when the stock has moved since it was taken', async () => {
    await expectRefusal(postCount(9, 12), 'stock.movedDuringCount', {onHand: 10});
  });
});

describe('adjustment', () => {
  test('cannot take locked stock', async () => {
    await expectRefusal(postAdjustment(-7), 'stock.notAvailable', {
      sku: (await readStock()).sku,
      available: 6,
    });
  });

  test('requires a reason', async () => {
    const call = company.call('warehouseClerk', 'stock.postAdjustment', {
      warehouseId,
      reason: ' ',
      lines: [{productId, quantity: 1}],
    });
    await expectRefusal(call, 'core.invalidInput', {field: 'reason'});
  });

  test('is applied once when its request is repeated', async () => {
    await postAdjustment(-2, 'repeated');
    await postAdjustment(-2, 'repeated');
    expect((await readStock()).onHand).toBe(8);
  });

  test('succeeds once when two race for the same units', async () => {
    const outcomes = await Promise.allSettled([postAdjustment(-4), postAdjustment(-4)]);
    expect(outcomes.map(outcome => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect((await readStock()).onHand).toBe(6);
  });

  test('is listed as the newest movement, with its document', async () => {
    const {id, number} = await postAdjustment(-2);
    const {rows} = await company.call('warehouseClerk', 'stock.listMovements', {id: productId});
    expect(rows).toMatchObject([
      {
        quantity: -2,
        onHandAfter: 8,
        source: {collection: 'stockDocs', id, number, kind: 'adjustment'},
      },
      {quantity: 10, onHandAfter: 10, source: {kind: 'opening'}},
    ]);
  });
});

describe('transfer', () => {
  test('moves the quantity and its share of the value to the other warehouse', async () => {
    await postTransfer(6);
    const {rows} = await company.call('admin', 'stock.list', {warehouseId: portWarehouseId});
    expect(rows.find(row => row.id === productId)).toMatchObject({
      onHand: 6,
      available: 6,
      stockCost: '18.00',
    });
    expect(await readStock()).toMatchObject({onHand: 10, stockCost: '30.00'});
  });

  test('cannot take locked stock', async () => {
    await expectRefusal(postTransfer(7), 'stock.notAvailable', {available: 6});
  });

  test('requires two different warehouses', async () => {
    await expectRefusal(postTransfer(1, warehouseId), 'stock.sameWarehouse');
  });

  test('is undone by a reversal', async () => {
    await reverseNote(company, (await postTransfer(6)).id);
    expect(getLevel(await readStock(), warehouseId)).toEqual({onHand: 10, locked: 4});
  });
});

describe('revaluation', () => {
  test('by Finance sets the average and records the change in value', async () => {
    const {id} = await company.call('finance', 'stock.postRevaluation', {
      id: productId,
      unitCost: '2.5',
      reason: 'Wrong price',
    });
    expect(await readStock()).toMatchObject({unitCost: '2.50', stockCost: '25.00'});
    expect((await company.readRecord('stockDocs', id)).lines).toMatchObject([
      {quantity: 10, totalCost: '-5.00', unitCostChange: {from: '3.00', to: '2.50'}},
    ]);
  });

  test('requires stock', async () => {
    const id = await createProduct(company);
    await expectRefusal(
      company.call('finance', 'stock.postRevaluation', {id, unitCost: '1', reason: 'Wrong price'}),
      'stock.nothingToRevalue',
    );
  });
});

describe('warehouses', () => {
  test('a rename keeps the id and the position', async () => {
    await company.call('warehouseClerk', 'stock.saveWarehouse', {id: warehouseId, name: 'Factory'});
    const {warehouses} = await company.readRecord('company', company.id);
    expect(warehouses).toEqual([
      {id: warehouseId, name: 'Factory'},
      {id: portWarehouseId, name: 'Port'},
    ]);
  });

  test('names are unique whatever their letter case', async () => {
    await expectRefusal(addWarehouse(company, 'PORT'), 'stock.duplicateWarehouse');
  });
});
