import {range} from 'es-toolkit';
import {createId} from '../../domain/core/ids';
import {LIMITS} from '../../domain/core/limits';
import {toStockDocLines} from '../../domain/stockDocs/lines';

const FIRESTORE_DOCUMENT_BYTES = 2 ** 20;

/** The longest SKU and name, in three-byte characters. */
function buildLine(lotCount: number) {
  return {
    productId: createId(),
    sku: '片'.repeat(100),
    name: '片'.repeat(LIMITS.nameLength),
    unit: 'piece' as const,
    quantity: LIMITS.quantity,
    totalCost: '1000000000000.00',
    lots: range(lotCount).map(() => ({
      lotId: createId(),
      lotNumber: 'IN-100000',
      quantity: 1_000_000,
      receivedAt: Date.now(),
    })),
  };
}

test('a note of 500 lines with 25 lots each fits one Firestore document', () => {
  const lines = toStockDocLines(range(LIMITS.documentLines).map(() => buildLine(25)));
  expect(Buffer.byteLength(JSON.stringify(lines))).toBeLessThan(FIRESTORE_DOCUMENT_BYTES * 0.95);
});

test('a line counts the lots that it does not list', () => {
  const [line] = toStockDocLines(range(LIMITS.documentLines).map(() => buildLine(25)));
  expect([line.lots.length, line.lotCount]).toEqual([4, 25]);
});

test('a short note lists every lot', () => {
  expect(toStockDocLines([buildLine(300)])[0].lots).toHaveLength(300);
});
