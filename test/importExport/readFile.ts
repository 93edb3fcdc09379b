import writeXlsxFile, {type Row} from 'write-excel-file/node';
import {encodeFile} from '../../dev/scenarios/importExport';
import type {EncodedFile} from '../../domain/core/files';
import {getImportFields} from '../../domain/importExport/importEntities';
import type {PreviewInput} from '../../domain/importExport/importOperations';
import {buildAliases} from '../../functions/importExport/reading/headings';
import {readImportFile} from '../../functions/importExport/reading/readImportFile';

/** Reads a file without a company. A string is the text of a CSV file. */
export function readFile(
  content: string | EncodedFile,
  {entity = 'products', mode = 'add', ...options}: Partial<PreviewInput> = {},
) {
  const file = typeof content === 'string' ? encodeFile(content) : content;
  return readImportFile(
    {entity, mode, file, ...options},
    {
      aliases: buildAliases(entity, [], {isExclusive: false}),
      visibleFields: getImportFields(entity),
      baseCurrency: 'CNY',
    },
  );
}

export async function readValues(...args: Parameters<typeof readFile>) {
  const {rows} = await readFile(...args);
  return rows.filter(row => row.problems.length === 0).map(row => row.values);
}

export async function readProblems(...args: Parameters<typeof readFile>) {
  const {rows} = await readFile(...args);
  return rows.flatMap(({rowNumber, problems}) =>
    problems.map(problem => ({rowNumber, ...problem})),
  );
}

export async function buildWorkbook(sheets: Record<string, Row[]>) {
  const workbook = writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({sheet, data, dateFormat: 'yyyy-mm-dd'})),
  );
  return encodeFile(await workbook.toBuffer(), 'import.xlsx');
}
