import {range} from 'es-toolkit';
import {PRESET_NAMES, ROLE_PRESETS} from '../../domain/access/presets';
import {parseDocumentNumber} from '../../domain/home/documentNumbers';
import {getFigureNames, getPrecedingPeriod} from '../../domain/home/figures';
import type {StepType} from '../../domain/core/records';
import {countPendingByType} from '../../domain/home/pendingCounts';
import {COLLECTION_NAMES, getRecordDefinition} from '../../domain/registry/records';
import {en} from '../../src/locales/modules/home';

test.each([
  ['SO-0140', {prefix: 'SO', digits: '0140'}],
  ['so 140', {prefix: 'SO', digits: '0140'}],
  ['ＯＵＴ－１２３４５', {prefix: 'OUT', digits: '12345'}],
  ['SO-0140/2', {prefix: 'SO', digits: '0140'}],
  ['#140', {prefix: undefined, digits: '0140'}],
  ['Gulf Line', null],
])('the search text %s is read as %j', (searchText, expected) => {
  expect(parseDocumentNumber(searchText)).toEqual(expected);
});

test('every numbered collection has a name in search results', () => {
  const numbered = COLLECTION_NAMES.filter(name => getRecordDefinition(name).numberPrefixes);
  expect(Object.keys(en.search.kinds)).toEqual(expect.arrayContaining(numbered));
});

test('a running month is compared with as many days before it', () => {
  expect(getPrecedingPeriod({from: '2027-03-01', to: '2027-03-31'}, '2027-03-10')).toEqual({
    from: '2027-02-19',
    to: '2027-02-28',
  });
});

test('a worker who cannot see labour rates has no earnings figure', () => {
  expect(getFigureNames({...ROLE_PRESETS.worker, hiddenFields: ['laborRate']})).toEqual([
    'reported',
  ]);
});

test('pending types come first, largest first, before everyday types at zero', () => {
  const tasks = [
    {type: 'tasks.free'},
    {type: 'production.report'},
    {type: 'production.report'},
  ] as const;
  expect(countPendingByType(ROLE_PRESETS.worker, tasks)).toEqual([
    {type: 'production.report', count: 2},
    {type: 'tasks.free', count: 1},
    {type: 'production.draw', count: 0},
  ]);
});

test('at most eight types are counted', () => {
  const tasks = range(12).map(index => ({type: `module.step${index}` as StepType}));
  expect(countPendingByType(ROLE_PRESETS.admin, tasks)).toHaveLength(8);
});

test.each(PRESET_NAMES)('the everyday types of %s are declared steps', preset => {
  const declaredTypes = COLLECTION_NAMES.flatMap(name =>
    Object.keys(getRecordDefinition(name).steps ?? {}),
  );
  expect(declaredTypes).toEqual(
    expect.arrayContaining(countPendingByType(ROLE_PRESETS[preset], []).map(({type}) => type)),
  );
});
