import Big from 'big.js';
import fc from 'fast-check';
import {inferNumberFormat, parseNumberText} from '../../domain/importExport/numberText';

test.each([
  ['$ 1678,73', ',', '1678.73'],
  ['1.678,73 €', ',', '1678.73'],
  ['US$1,678.73', '.', '1678.73'],
  ['10\u00a0717\u00a0237.10', '.', '10717237.1'],
  ["CHF 1'250.5", '.', '1250.5'],
  ['１２．５元', '.', '12.5'],
  ['1,23,456', '.', '123456'],
  ['.5', '.', '0.5'],
  ['1,5E-05', ',', '0.000015'],
  ['−37', '.', '-37'],
  ['(37)', '.', '-37'],
  ['37-', '.', '-37'],
  ['-$5', '.', '-5'],
  ['$-5', '.', '-5'],
] as const)('reads %s with the mark "%s" as %s', (text, mark, expected) => {
  expect(parseNumberText(text, mark)).toBe(expected);
});

test.each(['', '-', '$', '3 個', '15-18', '1,2,3', '12 34', '04.04.2023', '0x1F', '1e3', '--5'])(
  'finds no number in "%s"',
  text => {
    expect([parseNumberText(text, '.'), parseNumberText(text, ',')]).toEqual([null, null]);
  },
);

test.each([
  ['en-US', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
  ['de-CH', '.'],
] as const)('reads back any amount that the locale %s writes', (locale, mark) => {
  const {format} = new Intl.NumberFormat(locale, {style: 'currency', currency: 'EUR'});
  fc.assert(
    fc.property(fc.integer(), cents => {
      expect(parseNumberText(format(cents / 100), mark)).toBe(Big(cents).div(100).toFixed());
    }),
  );
});

test('one unambiguous cell proves the mark of its column', () => {
  expect(inferNumberFormat(['3,072', '0,025']).decimalMark).toBe(',');
});

test('a column with both marks proves neither', () => {
  expect(inferNumberFormat(['1.5', '2,5', '1,250'])).toEqual({
    decimalMark: null,
    ambiguousText: '1,250',
  });
});
