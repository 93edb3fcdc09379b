import fc from 'fast-check';
import {sumBy} from 'es-toolkit';
import {addShipment, removeShipment} from '../../domain/shipping/shipments';
import {getShortfalls} from '../../domain/shipping/shortfalls';
import {getStockedFields, releaseFromLines, splitLines} from '../../domain/shipping/stocking';
import type {Supply} from '../../domain/stock/supplies';
import {expectAppError} from '../support/expectRefusal';
import {buildShippingLine, PADS} from './planFixtures';

function buildSupply(incomingQuantity: number): Supply {
  return {
    collection: 'purchasePlans',
    id: 'plan',
    number: 'PP-0001',
    dueDate: null,
    productId: 'pads',
    incomingQuantity,
  };
}

const linesArbitrary = fc.array(
  fc
    .tuple(fc.integer({min: 1, max: 50}), fc.nat(50))
    .map(([locked, unlocked]) => buildShippingLine(locked + unlocked, locked)),
  {minLength: 1},
);

describe('getShortfalls', () => {
  const lines = [buildShippingLine(5, 5), buildShippingLine(5, 3)];

  test('adds up the lines of one product', () => {
    expect(getShortfalls({status: 'stocking', lines}, [])).toEqual([{...PADS, quantity: 2}]);
  });

  test('subtracts incoming supplies', () => {
    expect(getShortfalls({status: 'stocking', lines}, [buildSupply(1)])).toEqual([
      {...PADS, quantity: 1},
    ]);
  });

  test('is empty when supplies exceed the need', () => {
    expect(getShortfalls({status: 'stocking', lines}, [buildSupply(3)])).toEqual([]);
  });

  test('is empty for a cancelled plan', () => {
    expect(getShortfalls({status: 'cancelled', lines}, [])).toEqual([]);
  });
});

describe('releaseFromLines', () => {
  const plan = {number: 'SP-0001', lines: [buildShippingLine(5, 5), buildShippingLine(5, 3)]};

  test('releases the last line of a product first', () => {
    const lines = releaseFromLines(plan, [{productId: 'pads', quantity: 4}]);
    expect(lines.map(line => line.lockedQuantity)).toEqual([4, 0]);
  });

  test('refuses more than the plan has locked', () => {
    expectAppError(
      () => releaseFromLines(plan, [{productId: 'pads', quantity: 9}]),
      'shipping.releaseTooLarge',
      {sku: 'BP-1210', allowed: 8},
    );
  });

  test('refuses a product that is not on the plan', () => {
    expectAppError(
      () => releaseFromLines(plan, [{productId: 'discs', quantity: 1}]),
      'stockDocs.productNotOnDocument',
    );
  });
});

describe('splitLines', () => {
  test('preserves the total quantity', () => {
    fc.assert(
      fc.property(linesArbitrary, lines => {
        const {readyLines, backorderLines} = splitLines({lines});
        expect(sumBy([...readyLines, ...backorderLines], line => line.quantity)).toBe(
          sumBy(lines, line => line.quantity),
        );
      }),
    );
  });

  test('leaves the ready part fully locked', () => {
    fc.assert(
      fc.property(linesArbitrary, lines => {
        expect(getStockedFields(splitLines({lines}).readyLines).status).toBe('ready');
      }),
    );
  });

  test('refuses a plan without locks', () => {
    expectAppError(() => splitLines({lines: [buildShippingLine(5, 0)]}), 'shipping.nothingLocked');
  });
});

describe('shipped cost', () => {
  test('is unknown after a shipment of unknown value', () => {
    const line = addShipment(
      {shippedQuantity: 2, shippedCost: '6.00'},
      {quantity: 1, totalCost: null},
    );
    expect(line).toEqual({shippedQuantity: 3, shippedCost: null});
  });

  test('drops by the value of a reversed shipment', () => {
    const line = removeShipment(
      {shippedQuantity: 3, shippedCost: '10.00'},
      {quantity: 1, totalCost: '4.00'},
    );
    expect(line).toEqual({shippedQuantity: 2, shippedCost: '6.00'});
  });

  test('drops pro rata when the reversed shipment was valued afterwards', () => {
    const line = removeShipment(
      {shippedQuantity: 4, shippedCost: '12.00'},
      {quantity: 1, totalCost: null},
    );
    expect(line).toEqual({shippedQuantity: 3, shippedCost: '9.00'});
  });
});
