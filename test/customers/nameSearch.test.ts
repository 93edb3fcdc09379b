import {buildNameIndex, toNamePrefix} from '../../domain/core/nameSearch';

test.each([
  ['Gulf Line Spares', 'gulf l'],
  ['Gulf Line Spares', 'SPAR'],
  ['Gulf Line Spares', 'gulf line spares'],
  ['Sahel Auto Pièces', 'pieces'],
  ['宁波海港制动有限公司', '海港'],
])('%s is found by "%s"', (name, searchText) => {
  expect(buildNameIndex(name).namePrefixes).toContain(toNamePrefix(searchText));
});

test('the index of a long name is bounded', () => {
  const name = Array.from({length: 200}, (_value, index) =>
    String.fromCharCode(0x4e00 + index),
  ).join('');
  expect(buildNameIndex(name).namePrefixes).toHaveLength(144);
});
