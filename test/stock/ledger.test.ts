import type {Ledger} from '../../domain/stock/Ledger';
import {getAvailable} from '../../domain/stock/levels';
import {calculateStockTotals} from '../../domain/stock/stockFigures';
import {expectAppError} from '../support/expectRefusal';
import {createLedger, createSource, DISCS, MAIN, PADS, PORT} from './ledgerFixtures';

let ledger: Ledger;

beforeEach(() => {
  ledger = createLedger();
});

function toLines(...quantities: number[]) {
  return quantities.map(quantity => ({productId: PADS, quantity}));
}

function receivePads(quantity: number, totalCost: string | null, lotNumber = 'IN-1') {
  return ledger.receiveLines(createSource(lotNumber), MAIN, [
    {productId: PADS, quantity, totalCost},
  ])[0]!;
}

function issuePads(quantity: number, preferredLotIds?: string[]) {
  return ledger.issueLines(createSource('OUT-1'), MAIN, [
    {productId: PADS, quantity, preferredLotIds},
  ])[0]!;
}

function reverseDocument(number: string) {
  const entry = ledger.entries.find(
    ({source, quantity}) => source.number === number && quantity !== 0,
  )!;
  ledger.reverseEntry(createSource('REV-1'), MAIN, entry);
}

describe('moving average', () => {
  test('10 at 5.00 and 20 at 6.25 average 5.8333, and an issue of 12 takes 70.00', () => {
    receivePads(10, '50.00');
    receivePads(20, '125.00');
    expect(issuePads(12).totalCost).toBe('70.00');
    expect(ledger.getStock(PADS)).toMatchObject({
      onHand: 18,
      unitCost: '5.8333',
      stockCost: '105.00',
    });
  });

  test('the last unit takes all the remaining value', () => {
    receivePads(2, '2.00');
    receivePads(1, '1.01');
    expect(issuePads(3).totalCost).toBe('3.01');
    expect(ledger.getStock(PADS).stockCost).toBe('0.00');
  });

  test('a receipt without a cost enters at the typed unit cost and leaves it exact', () => {
    ledger = createLedger('0.0035');
    expect(receivePads(10, null).totalCost).toBe('0.04');
    expect(ledger.getStock(PADS).unitCost).toBe('0.0035');
  });

  test('a revaluation records the change in value', () => {
    receivePads(10, '50.00');
    expect(ledger.revalueProduct(createSource('ADJ-1'), PADS, '4.50')).toBe('-5.00');
    expect(ledger.entries.at(-1)).toMatchObject({quantity: 0, totalCost: '-5.00'});
  });
});

describe('unknown cost', () => {
  test('an issue has no value', () => {
    receivePads(10, null);
    expect(issuePads(4).totalCost).toBeNull();
  });

  test('the first costed receipt values the stock already on hand', () => {
    receivePads(10, null);
    expect(receivePads(5, '20.00', 'IN-2').totalCost).toBe('20.00');
    expect(ledger.getStock(PADS)).toMatchObject({unitCost: '4.00', stockCost: '60.00'});
  });

  test('totals count the product as unvalued', () => {
    receivePads(10, null);
    expect(
      calculateStockTotals([ledger.getStock(PADS), ledger.getStock(DISCS)]).unvaluedCount,
    ).toBe(1);
  });
});

describe('lots', () => {
  beforeEach(() => {
    receivePads(5, '5.00', 'IN-1');
    receivePads(5, '5.00', 'IN-2');
  });

  test('an issue takes the oldest lots first', () => {
    expect(issuePads(7).lots).toMatchObject([
      {lotId: 'IN-1', quantity: 5},
      {lotId: 'IN-2', quantity: 2},
    ]);
  });

  test('an issue takes preferred lots before older ones', () => {
    expect(issuePads(7, ['IN-2']).lots).toMatchObject([
      {lotId: 'IN-2', quantity: 5},
      {lotId: 'IN-1', quantity: 2},
    ]);
  });

  test('a returned lot keeps its age', () => {
    const lots = [{lotId: 'IN-0', lotNumber: 'IN-0', quantity: 1, receivedAt: 500}];
    ledger.receiveLines(createSource('IN-3'), MAIN, [
      {productId: PADS, quantity: 1, totalCost: '1.00', lots},
    ]);
    expect(issuePads(1).lots).toEqual(lots);
  });

  test('a transfer moves the lots and leaves the value unchanged', () => {
    ledger.transferLines(createSource('TR-1', 'transfer'), MAIN, PORT, toLines(6));
    const {lots, stockCost} = ledger.getStock(PADS);
    expect(lots.filter(lot => lot.warehouseId === PORT.id)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({lotId: 'IN-1', quantity: 5}),
        expect.objectContaining({lotId: 'IN-2', quantity: 1}),
      ]),
    );
    expect(stockCost).toBe('10.00');
  });
});

describe('with 8 on hand', () => {
  beforeEach(() => {
    receivePads(8, '8.00');
  });

  test('two lines of 5 lock 5 and 3', () => {
    expect(ledger.lockLines(MAIN, toLines(5, 5))).toEqual([5, 3]);
  });

  test('another warehouse can lock nothing', () => {
    expect(ledger.lockLines(PORT, toLines(5))).toEqual([0]);
  });

  test('lines of one product are summed before the check', () => {
    expectAppError(
      () => ledger.issueLines(createSource('OUT-1'), MAIN, toLines(5, 5)),
      'stock.notAvailable',
      {sku: PADS, warehouse: 'Main', available: 8, needed: 10},
    );
  });

  test('a refusal lists every short product', () => {
    const lines = [...toLines(9), {productId: DISCS, quantity: 2}];
    expectAppError(
      () => ledger.issueLines(createSource('OUT-1'), MAIN, lines),
      'stock.severalNotAvailable',
      {shortages: 'BP-1210 (8 / 9), BD-3120 (0 / 2)'},
    );
  });

  test('an issue cannot take locked stock', () => {
    ledger.lockLines(MAIN, toLines(6));
    expectAppError(() => issuePads(3), 'stock.notAvailable', {available: 2});
  });

  test('a release makes stock available again', () => {
    ledger.lockLines(MAIN, toLines(6));
    ledger.releaseLines(MAIN, toLines(4));
    expect(getAvailable(ledger.getStock(PADS))).toBe(6);
  });

  test('a release cannot exceed the locked quantity', () => {
    ledger.lockLines(MAIN, toLines(6));
    expectAppError(() => ledger.releaseLines(MAIN, toLines(4, 3)), 'stock.notLocked', {locked: 6});
  });
});

describe('reversal', () => {
  beforeEach(() => {
    receivePads(10, '50.00', 'IN-1');
  });

  test('a reversed receipt restores the earlier average', () => {
    receivePads(10, '90.00', 'IN-2');
    reverseDocument('IN-2');
    expect(ledger.getStock(PADS)).toMatchObject({
      unitCost: '5.00',
      stockCost: '50.00',
      lots: [{lotId: 'IN-1', quantity: 10}],
    });
  });

  test('a reversed issue returns at its own value', () => {
    issuePads(10);
    receivePads(10, '90.00', 'IN-2');
    reverseDocument('OUT-1');
    expect(ledger.getStock(PADS).stockCost).toBe('140.00');
  });

  test('a receipt cannot be reversed below the locked quantity', () => {
    ledger.lockLines(MAIN, toLines(1));
    expectAppError(() => reverseDocument('IN-1'), 'stock.receiptLocked', {locked: 1});
  });

  test('a partly issued receipt that was the only stock is refused for its lot', () => {
    issuePads(4);
    expectAppError(() => reverseDocument('IN-1'), 'stock.lotAlreadyIssued', {remaining: 6});
  });

  test('a receipt can be reversed once the issue from its lot is', () => {
    issuePads(4);
    reverseDocument('OUT-1');
    reverseDocument('IN-1');
    expect(ledger.getStock(PADS)).toMatchObject({onHand: 0, stockCost: '0.00', lots: []});
  });

  test('a receipt cannot be reversed after part of its lot was issued', () => {
    receivePads(10, '50.00', 'IN-2');
    issuePads(3);
    expectAppError(() => reverseDocument('IN-1'), 'stock.lotAlreadyIssued', {
      lot: 'IN-1',
      remaining: 7,
    });
  });
});
