import {compact, maxBy, range, sumBy} from 'es-toolkit';
import {CURRENCIES} from '../../../domain/core/currencies';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {getImportFields} from '../../../domain/importExport/importEntities';
import type {MappedColumn} from '../../../domain/importExport/importOperations';
import type {ImportEntity, ImportField} from '../../../domain/importExport/importValues';
import type {TemplateColumn} from '../../../domain/templates/records';
import {KNOWN_HEADINGS} from './knownHeadings';
import {getCellText, isFilled, type Cell, type TableRow} from './table';

/** The normalized headings that select each field, in order of preference. */
export type HeadingAliases = {field: ImportField; keys: string[]; allowsSuffix: boolean}[];

interface HeadingMatch extends MappedColumn {
  isExact: boolean;
}

/** Their headings often carry a further word, as in "price_a" or "Наименование полное". */
const SUFFIXED_FIELDS: readonly ImportField[] = ['name', 'listPrice', 'quantity', 'oemNumbers'];

/** Only the units in which fields are stored, so that "Length (mm)" is not taken for centimeters. */
const IGNORED_WORDS = new Set([
  'cm',
  'kg',
  'kgs',
  'rmb',
  '元',
  '厘米',
  '千克',
  ...CURRENCIES.map(normalizeSearchText),
]);

const MAX_HEADING_LENGTH = 200;

/** Puts the headings of `columns` before the built-in ones, or in place of them when `isExclusive`. */
export function buildAliases(
  entity: ImportEntity,
  columns: readonly TemplateColumn[],
  {isExclusive}: {isExclusive: boolean},
): HeadingAliases {
  return getImportFields(entity).map(field => {
    const headings = columns.filter(column => column.field === field).map(column => column.heading);
    const knownHeadings = isExclusive ? [] : KNOWN_HEADINGS[field].split('|');
    return {
      field,
      keys: [...headings, ...knownHeadings].map(getHeadingKey),
      allowsSuffix: !isExclusive && SUFFIXED_FIELDS.includes(field),
    };
  });
}

export function getHeadingText(cell: Cell | undefined): string {
  return getCellText(cell).slice(0, MAX_HEADING_LENGTH).replace(/\s+/g, ' ');
}

function getHeadingKey(heading: string): string {
  // A heading such as "#" has no letter or digit.
  return normalizeSearchText(heading) || heading;
}

function getHeadingForms(cell: Cell): {exact: string[]; prefixes: string[]} {
  const heading = getHeadingText(cell);
  const words = compact(heading.split(/[^\p{L}\p{M}\p{N}]+/u).map(normalizeSearchText));
  return {
    exact: [getHeadingKey(heading), words.filter(word => !IGNORED_WORDS.has(word)).join('')],
    prefixes: range(words.length).map(index => words.slice(0, index + 1).join('')),
  };
}

function matchHeadings(cells: readonly Cell[], aliases: HeadingAliases): HeadingMatch[] {
  const headings = cells.map(getHeadingForms);
  const presentKeys = new Set(headings.flatMap(({exact, prefixes}) => [...exact, ...prefixes]));
  const matches: HeadingMatch[] = [];

  function matchField(field: ImportField, keys: string[], form: 'exact' | 'prefixes'): void {
    const isUnmatched = (index: number): boolean =>
      !matches.some(match => match.columnIndex === index || match.field === field);
    const columnIndex = keys
      .filter(key => presentKeys.has(key))
      .map(key =>
        headings.findIndex((heading, index) => heading[form].includes(key) && isUnmatched(index)),
      )
      .find(index => index >= 0);
    if (columnIndex !== undefined) {
      matches.push({field, columnIndex, isExact: form === 'exact'});
    }
  }

  aliases.forEach(({field, keys}) => matchField(field, keys, 'exact'));
  aliases
    .filter(alias => alias.allowsSuffix)
    .forEach(({field, keys}) => matchField(field, keys, 'prefixes'));
  return matches;
}

export function suggestMapping(cells: readonly Cell[], aliases: HeadingAliases): MappedColumn[] {
  return matchHeadings(cells, aliases).map(({field, columnIndex}) => ({field, columnIndex}));
}

/** The higher the score, the more `cells` look like a row of headings. */
export function scoreHeadings(cells: readonly Cell[], aliases: HeadingAliases): number {
  return sumBy(matchHeadings(cells, aliases), match => (match.isExact ? 2 : 1));
}

/** Without any known heading, returns the first row with the most filled cells, which skips a title. */
export function findHeadingRow(
  leadingRows: readonly TableRow[],
  aliases: HeadingAliases,
): TableRow | undefined {
  const bestRow = maxBy(leadingRows, row => scoreHeadings(row.cells, aliases));
  // A title such as "Price list 2027" scores 1.
  return bestRow && scoreHeadings(bestRow.cells, aliases) > 1
    ? bestRow
    : maxBy(leadingRows, row => row.cells.filter(isFilled).length);
}
