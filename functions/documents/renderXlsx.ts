import {compact} from 'es-toolkit';
import {imageSize} from 'image-size';
import writeExcelFile, {type CellObject, type Image, type Row} from 'write-excel-file/node';
import {XLSX_CONTENT_TYPE} from '../../domain/core/contentTypes';
import type {EncodedFile} from '../../domain/core/files';
import type {ImageFile} from '../../domain/media/records';
import {
  formatCell,
  PAGE_WIDTH,
  PRINT_COLORS,
  type Cell,
  type DocumentLayout,
  type Figure,
  type LabeledText,
  type Table,
} from './layout/documentLayout';
import {estimateLineCount} from './layout/textMetrics';

const FONT_SIZE_POINTS = 10;
const LINE_HEIGHT_POINTS = 14;
/** Excel's limit. */
const MAX_ROW_HEIGHT_POINTS = 409;
/** Converts a layout width to Excel's unit, the width of a digit, at FONT_SIZE_POINTS. */
const PIXELS_PER_CHARACTER = 5.4;
const LABEL_COLUMN_COUNT = 2;
const LOGO_BOX = {width: 200, height: 60, rowHeightPoints: 50, dpi: 96};

const NUMBER_FORMATS: Record<Figure['format'], string> = {
  number: '#,##0',
  money: '#,##0.00',
  price: '#,##0.00##',
  measure: '#,##0.00##',
  percent: '0.0#"%"',
};

type CellStyle = Omit<CellObject, 'value' | 'type'>;

const HEADING_STYLE: CellStyle = {fontWeight: 'bold', textColor: PRINT_COLORS.navy};
const BAND_STYLE: CellStyle = {...HEADING_STYLE, backgroundColor: PRINT_COLORS.tint};

/** A string cell is never evaluated, so user text such as "=1+1" stays text. */
function createCell(cell: Cell, style: CellStyle): CellObject {
  const baseStyle: CellStyle = {alignVertical: 'top', wrap: true, ...style};
  return typeof cell === 'string' || cell.value === null
    ? {...baseStyle, type: String, value: formatCell(cell)}
    : {...baseStyle, type: Number, value: Number(cell.value), format: NUMBER_FORMATS[cell.format]};
}

function createSpan(text: string, columnSpan: number, style: CellStyle): Row {
  return [createCell(text, {...style, columnSpan}), ...Array<null>(columnSpan - 1).fill(null)];
}

function createLabeledRow({label, text}: LabeledText, columnCount: number): Row {
  // Spreadsheet programs do not fit a row's height to merged cells.
  const lineCount = Math.max(
    estimateLineCount(text, PAGE_WIDTH * 0.75),
    estimateLineCount(label, PAGE_WIDTH * 0.1),
  );
  return [
    ...createSpan(label, LABEL_COLUMN_COUNT, {textColor: PRINT_COLORS.muted}),
    ...createSpan(text, columnCount - LABEL_COLUMN_COUNT, {
      height: Math.min(lineCount * LINE_HEIGHT_POINTS, MAX_ROW_HEIGHT_POINTS),
    }),
  ];
}

function createTableRows({columns, rows, totals}: Table): Row[] {
  const createRow = (cells: Cell[], style: CellStyle): Row =>
    columns.map(({isNumeric}, index) =>
      createCell(cells[index] ?? '', {
        ...style,
        align: isNumeric ? 'right' : 'left',
        borderStyle: 'thin',
        borderColor: PRINT_COLORS.rule,
      }),
    );
  return [
    createRow(
      columns.map(column => column.label),
      BAND_STYLE,
    ),
    ...rows.map(cells => createRow(cells, {})),
    createRow(totals, BAND_STYLE),
    [],
  ];
}

function createLogoImage({contentType, base64}: ImageFile): Image {
  const content = Buffer.from(base64, 'base64');
  const {width, height} = imageSize(content);
  const scale = Math.min(LOGO_BOX.width / width, LOGO_BOX.height / height);
  return {
    content,
    contentType,
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    dpi: LOGO_BOX.dpi,
    anchor: {row: 1, column: 1},
  };
}

export async function renderXlsx(
  layout: DocumentLayout,
  logo: ImageFile | undefined,
  baseName: string,
): Promise<EncodedFile> {
  const {title, number, issueLabel, tables} = layout;
  const columnCount = Math.max(
    2 * LABEL_COLUMN_COUNT,
    ...tables.map(table => table.columns.length),
  );
  const columns = Array.from({length: columnCount}, (_, index) => {
    const widths = compact(tables.map(table => table.columns[index]?.width));
    return {
      width:
        (widths.length > 0 ? Math.max(...widths) : PAGE_WIDTH / columnCount) / PIXELS_PER_CHARACTER,
    };
  });
  const parties = layout.parties.map(({label, name, text}) => ({
    label,
    text: compact([name, text]).join('\n'),
  }));
  const rows: Row[] = [
    ...(logo ? [createSpan(' ', columnCount, {height: LOGO_BOX.rowHeightPoints})] : []),
    ...[layout.issuerName, compact([title, number, issueLabel]).join(' ')].map(text =>
      createSpan(text, columnCount, {...HEADING_STYLE, fontSize: 14, height: 22}),
    ),
    [],
    ...[...parties, ...layout.fields].map(field => createLabeledRow(field, columnCount)),
    [],
    ...tables.flatMap(createTableRows),
    ...layout.notes.map(note => createLabeledRow(note, columnCount)),
  ];
  const buffer = await writeExcelFile(
    rows,
    {
      sheet: title,
      columns,
      orientation: 'landscape',
      showGridLines: false,
      images: logo && [createLogoImage(logo)],
    },
    {fontFamily: 'Arial', fontSize: FONT_SIZE_POINTS},
  ).toBuffer();
  return {
    name: `${baseName}.xlsx`,
    contentType: XLSX_CONTENT_TYPE,
    base64: buffer.toString('base64'),
  };
}
