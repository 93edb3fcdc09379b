import {splitTextList} from '../../domain/products/textLists';

test('OEM numbers keep their spaces and lose duplicates', () => {
  expect(splitTextList('oemNumbers', '1K0 615 301 AB, 1813.E2；00002887\n\n1813.E2')).toEqual([
    '1K0 615 301 AB',
    '1813.E2',
    '00002887',
  ]);
});

test('vehicle models keep their commas', () => {
  expect(splitTextList('vehicleModels', 'Golf V 1,9 TDI; Octavia')).toEqual([
    'Golf V 1,9 TDI',
    'Octavia',
  ]);
});

test('a stored entry that contains a separator stays whole', () => {
  expect(splitTextList('oemNumbers', 'M12x1,5\nA1, B2', ['M12x1,5'])).toEqual([
    'M12x1,5',
    'A1',
    'B2',
  ]);
});
