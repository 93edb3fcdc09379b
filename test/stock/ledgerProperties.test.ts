import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {convertFromCents, sumAmounts} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {Ledger} from '../../domain/stock/Ledger';
import {getLevel} from '../../domain/stock/levels';
import type {LedgerEntry} from '../../domain/stock/postings';
import type {Stock} from '../../domain/stock/records';
import {createLedger, createSource, DISCS, MAIN, PADS, PORT} from './ledgerFixtures';

const PRODUCT_IDS = [PADS, DISCS];
const WAREHOUSES = [MAIN, PORT];

const amountArbitrary = fc.nat(50_000).map(convertFromCents);
const commandArbitrary = fc.record({
  kind: fc.constantFrom(
    'receive',
    'receive',
    'issue',
    'adjust',
    'transfer',
    'lock',
    'release',
    'revalue',
    'reverse',
  ),
  warehouse: fc.constantFrom(...WAREHOUSES),
  lines: fc.array(
    fc.record({
      productId: fc.constantFrom(...PRODUCT_IDS),
      quantity: fc.integer({min: 1, max: 9}),
      totalCost: fc.option(amountArbitrary, {freq: 2}),
    }),
    {minLength: 1, maxLength: 3},
  ),
  unitCost: amountArbitrary,
  entryIndex: fc.nat(),
});

type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function runCommand(ledger: Ledger, command: Command, earlierEntries: LedgerEntry[]) {
  const {kind, warehouse, lines, unitCost, entryIndex} = command;
  const source = createSource(
    `DOC-${earlierEntries.length}`,
    kind === 'transfer' ? kind : 'adjustment',
  );
  const reversedId = earlierEntries[entryIndex % earlierEntries.length]?.source.id;
  const postings = {
    receive: () => ledger.receiveLines(source, warehouse, lines),
    issue: () => ledger.issueLines(source, warehouse, lines),
    adjust: () =>
      ledger.adjustLines(
        source,
        warehouse,
        lines.map(line => ({...line, quantity: line.quantity - 5})),
      ),
    transfer: () =>
      ledger.transferLines(source, warehouse, warehouse === MAIN ? PORT : MAIN, lines),
    lock: () => ledger.lockLines(warehouse, lines),
    release: () => ledger.releaseLines(warehouse, lines),
    revalue: () => ledger.revalueProduct(source, PADS, unitCost),
    reverse: () =>
      earlierEntries
        .filter(entry => entry.source.id === reversedId && entry.quantity !== 0)
        .reverse()
        .forEach(entry =>
          ledger.reverseEntry(source, entry.warehouseId === MAIN.id ? MAIN : PORT, entry),
        ),
  };
  postings[kind]();
}

/** Checks `assertInvariant` for each product after each command. A refused command is rolled back. */
function checkInvariant(assertInvariant: (stock: Stock, entries: LedgerEntry[]) => void) {
  fc.assert(
    fc.property(fc.array(commandArbitrary, {minLength: 10, maxLength: 30}), commands => {
      let stocks = PRODUCT_IDS.map(id => createLedger().getStock(id));
      const entries: LedgerEntry[] = [];
      commands.forEach((command, time) => {
        const ledger = new Ledger(stocks, time);
        try {
          runCommand(ledger, command, entries);
        } catch (error) {
          expect(error).toBeInstanceOf(AppError);
          return;
        }
        stocks = PRODUCT_IDS.map(id => ledger.getStock(id));
        entries.push(...ledger.entries);
        stocks.forEach(stock =>
          assertInvariant(
            stock,
            entries.filter(entry => entry.productId === stock.id),
          ),
        );
      });
    }),
  );
}

test('on hand equals the sum of movements in each warehouse and in total', () => {
  checkInvariant((stock, entries) => {
    expect(stock.onHand).toBe(sumBy(entries, entry => entry.quantity));
    for (const {id} of WAREHOUSES) {
      expect(getLevel(stock, id).onHand).toBe(
        sumBy(entries, entry => (entry.warehouseId === id ? entry.quantity : 0)),
      );
    }
  });
});

test('locked stays between zero and on hand in each warehouse', () => {
  checkInvariant(stock => {
    expect(stock.levels.filter(({onHand, locked}) => locked < 0 || locked > onHand)).toEqual([]);
    expect(stock.locked).toBe(getLevel(stock).locked);
  });
});

test('lots are positive and sum to on hand in each warehouse', () => {
  checkInvariant(stock => {
    expect(stock.lots.filter(lot => lot.quantity <= 0)).toEqual([]);
    for (const {id} of WAREHOUSES) {
      expect(sumBy(stock.lots, lot => (lot.warehouseId === id ? lot.quantity : 0))).toBe(
        getLevel(stock, id).onHand,
      );
    }
  });
});

test('stock value equals the sum of movement values', () => {
  checkInvariant((stock, entries) => {
    expect(stock.stockCost ?? '0.00').toBe(sumAmounts(entries.map(entry => entry.totalCost ?? 0)));
  });
});

test('stock value is never negative, and is zero without stock', () => {
  checkInvariant(({onHand, stockCost}) => {
    expect(onHand === 0 ? [0] : [0, 1]).toContain(Math.sign(Number(stockCost)));
  });
});
