import fc from 'fast-check';
import {
  calculatePercent,
  convertFromCents,
  convertToCents,
  readTypedNumber,
  roundAmount,
  roundPrice,
  sumAmounts,
} from '../../domain/core/decimal';
import {formatMoney, formatNumber, formatPrice} from '../../domain/core/numberFormat';

test.each([
  ['1.005', '1.01'],
  ['8.265', '8.27'],
  ['-0.001', '0.00'],
  ['-1.005', '-1.01'],
])('roundAmount(%s) is %s', (value, expected) => {
  expect(roundAmount(value)).toBe(expected);
});

test.each([
  ['5', '5.00'],
  ['19.18750', '19.1875'],
  ['0.125', '0.125'],
  ['100', '100.00'],
])('roundPrice(%s) is %s', (value, expected) => {
  expect(roundPrice(value)).toBe(expected);
});

test('sums have no binary rounding error', () => {
  expect(sumAmounts(['1.10', '2.20'])).toBe('3.30');
});

test('a percentage of zero is null', () => {
  expect(calculatePercent(5, 0)).toBeNull();
});

test('cents convert to an amount and back unchanged', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), cents => convertToCents(convertFromCents(cents)) === cents),
  );
});

test.each([null, '', '-', '.', '1.2.3', NaN])('the incomplete input %p counts as zero', value => {
  expect(readTypedNumber(value)).toBe('0');
});

test.each([
  [formatMoney('1284300', 'CNY'), '¥1,284,300.00'],
  [formatMoney('-15', 'USD'), '−$15.00'],
  [formatMoney(null, 'USD'), '—'],
  [formatPrice('1019.1875', 'EUR'), '€1,019.1875'],
  [formatNumber('1200.500'), '1,200.5'],
])('formats %s', (formatted, expected) => {
  expect(formatted).toBe(expected);
});
