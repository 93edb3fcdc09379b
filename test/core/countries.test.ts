import {COUNTRY_CODES, getCountryName} from '../../domain/core/countries';
import {LANGUAGES} from '../../domain/core/languages';
import {CHOICE_INDEXES} from '../../functions/importExport/reading/choices';
import {readCell} from '../../functions/importExport/reading/readCell';

test.each([
  ['CN', 'en', 'China'],
  ['CN', 'zh', '中国'],
  ['IR', 'en', 'Iran'],
  ['LA', 'en', 'Laos'],
  ['AE', 'en', 'United Arab Emirates'],
  ['GB', 'en', 'United Kingdom'],
] as const)('%s is shown in %s as %s', (code, language, expectedName) => {
  expect(getCountryName(code, language)).toBe(expectedName);
});

test.each(LANGUAGES)('no two countries share a name in %s', language => {
  const names = new Set(COUNTRY_CODES.map(code => getCountryName(code, language)));
  expect(names.size).toBe(COUNTRY_CODES.length);
});

test.each([
  ["People's Republic of China", 'CN'],
  ['CHN', 'CN'],
  ['Syrian Arab Republic', 'SY'],
  ['Syria', 'SY'],
  ['UAE', 'AE'],
])('import reads %s as %s', (text, expectedCode) => {
  expect(readCell(text, {field: 'country', columnIndex: 0})).toBe(expectedCode);
});

test('import does not guess between the two Congos', () => {
  expect(CHOICE_INDEXES.country?.has('congo')).toBe(false);
});
