import {unzipSync} from 'fflate';
import readXlsxFile, {type Sheet} from 'read-excel-file/node';
import {AppError} from '../../../domain/core/errors';
import {FILE_LIMITS} from '../../../domain/importExport/limits';
import {appendRow, type Cell, type Table, type TableRow} from './table';

function countUnpackedXmlBytes(bytes: Buffer): number {
  let byteCount = 0;
  // A filter that refuses every entry reads the archive's directory without inflating anything.
  unzipSync(bytes, {
    filter({name, originalSize}) {
      byteCount += name.endsWith('.xml') ? originalSize : 0;
      return false;
    },
  });
  return byteCount;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    if (countUnpackedXmlBytes(bytes) <= FILE_LIMITS.unpackedBytes) {
      // A trailing line break marks a list with a single item.
      return await readXlsxFile(bytes, {trim: false});
    }
  } catch {
    throw new AppError('importExport.unreadableWorkbook');
  }
  throw new AppError('importExport.workbookTooLarge');
}

function toCell(value: unknown): Cell {
  const isTyped = typeof value === 'number' || value instanceof Date;
  return isTyped && Number.isFinite(Number(value)) ? value : String(value ?? '');
}

/** Reads the sheet `sheetName`, or else the first one that is not empty. */
export async function readWorkbook(bytes: Buffer, sheetName: string | undefined): Promise<Table> {
  const sheets = (await readSheets(bytes)).filter(({data}) => data.length > 0);
  const selectedSheet = sheets.find(({sheet}) => sheet === sheetName) ?? sheets[0];
  const rows: TableRow[] = [];
  selectedSheet?.data.forEach((values, index) =>
    appendRow(rows, {rowNumber: index + 1, cells: values.map(toCell)}),
  );
  return {sheetNames: sheets.map(({sheet}) => sheet), sheetName: selectedSheet?.sheet ?? '', rows};
}
