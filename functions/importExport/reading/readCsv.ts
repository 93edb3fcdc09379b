import {maxBy} from 'es-toolkit';
import Papa from 'papaparse';
import {AppError} from '../../../domain/core/errors';
import {unescapeFormula} from '../../../domain/importExport/cellText';
import type {Encoding} from '../../../domain/importExport/importOperations';
import {FILE_LIMITS} from '../../../domain/importExport/limits';
import {scoreHeadings, type HeadingAliases} from './headings';
import {appendRow, type Table, type TableRow} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 50_000;

function decodeText(bytes: Buffer, encoding: Encoding): string {
  try {
    return new TextDecoder(encoding, {fatal: true}).decode(bytes);
  } catch {
    throw new AppError('importExport.wrongEncoding', {encoding});
  }
}

/** Decimal commas and title rows mislead Papa's guess, so a delimiter that reveals more known headings overrules it. */
function chooseDelimiter(text: string, aliases: HeadingAliases): string | undefined {
  const samples = [undefined, ...DELIMITERS].map(delimiter =>
    Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      delimitersToGuess: DELIMITERS,
      skipEmptyLines: 'greedy',
      preview: FILE_LIMITS.leadingRows,
    }),
  );
  return maxBy(samples, ({data}) =>
    Math.max(0, ...data.map(cells => scoreHeadings(cells, aliases))),
  )?.meta.delimiter;
}

export function readCsv(bytes: Buffer, encoding: Encoding, aliases: HeadingAliases): Table {
  const text = decodeText(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    // Excel does not show this line as a row.
    .replace(/^sep=.\n/i, '');
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text, aliases),
    newline: '\n',
    step({data, errors}) {
      rowNumber += 1;
      if (errors.some(error => error.type === 'Quotes')) {
        throw new AppError('importExport.brokenQuotes', {rowNumber});
      }
      appendRow(rows, {rowNumber, cells: data.map(unescapeFormula)});
    },
  });
  return {sheetNames: [], sheetName: '', rows};
}
