import {compact, sumBy, uniq, uniqBy} from 'es-toolkit';
import {isPositive} from '../../../domain/core/decimal';
import {UNKNOWN_FIGURE} from '../../../domain/core/numberFormat';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {getDetailedLines, type IssueData} from '../../../domain/documents/missingDetails';
import {
  isPricedLine,
  type PricedLine,
  type ProductDetails,
} from '../../../domain/documents/records';
import {
  calculatePacking,
  type PackedLine,
  type PackingMeasures,
} from '../../../domain/orders/packing';
import {buildTable, type ColumnDefinition} from './buildTable';
import type {Cell, Figure, Table} from './documentLayout';
import type {DocumentTexts} from './texts';

/** A line that is not offered has only the buyer's number and quantity. */
type Row = Partial<Omit<PricedLine, 'quantity'> & ProductDetails> & {quantity: number | null};

function toFigure(value: Figure['value'] | undefined, format: Figure['format']): Cell {
  return value === undefined ? '' : {value, format};
}

/** The buyer's own spelling comes first. */
function formatOemNumbers({buyerPartNumber, oemNumbers = []}: Row): string {
  return uniqBy(compact([buyerPartNumber, ...oemNumbers]), normalizeSearchText).join('\n');
}

function getProductColumns(texts: DocumentTexts, totalLabel: string): ColumnDefinition<Row>[] {
  return [
    {label: texts.sku, role: 'text', getCell: row => row.sku ?? ''},
    {label: texts.oemNumbers, role: 'text', getCell: formatOemNumbers},
    {
      label: texts.description,
      role: 'description',
      getCell: row => row.name ?? texts.notOffered,
      total: totalLabel,
    },
  ];
}

function getQuantityColumns(texts: DocumentTexts, lines: PricedLine[]): ColumnDefinition<Row>[] {
  const [unit, otherUnit] = uniq(lines.map(line => line.unit));
  const commonUnit = otherUnit ? undefined : unit;
  return [
    {
      label: texts.quantity,
      role: 'figure',
      getCell: row => toFigure(row.quantity ?? undefined, 'number'),
      total:
        commonUnit &&
        toFigure(
          sumBy(lines, line => line.quantity),
          'number',
        ),
    },
    {
      label: texts.unit,
      role: 'code',
      getCell: row => (row.unit ? texts.units[row.unit] : ''),
      total: commonUnit && texts.units[commonUnit],
    },
  ];
}

function getCustomsColumns(texts: DocumentTexts, {masterData}: IssueData): ColumnDefinition<Row>[] {
  // A common origin is stated once, among the document's fields.
  const hasMixedOrigins = uniq(masterData.products.map(product => product.origin)).length > 1;
  return [
    {label: texts.hsCode, role: 'text', getCell: row => row.hsCode ?? ''},
    {
      label: texts.origin,
      role: 'code',
      getCell: row => (hasMixedOrigins ? (row.origin ?? '') : ''),
    },
  ];
}

export function buildPricedTable(data: IssueData, texts: DocumentTexts): Table {
  const {lines, currency, total, salesTerms} = data.content;
  const products = new Map(data.masterData.products.map(product => [product.id, product]));
  const rows = lines.map((line): Row =>
    isPricedLine(line) ? {...products.get(line.productId), ...line} : line,
  );
  return buildTable(rows, [
    {
      label: texts.lineNumber,
      role: 'figure',
      getCell: (_row, index) => toFigure(index + 1, 'number'),
    },
    ...getProductColumns(texts, `${texts.total} ${currency}`),
    ...(salesTerms ? getCustomsColumns(texts, data) : []),
    ...getQuantityColumns(texts, lines.filter(isPricedLine)),
    {label: texts.unitPrice, role: 'figure', getCell: row => toFigure(row.unitPrice, 'price')},
    {
      label: texts.discount,
      role: 'figure',
      getCell: ({discountPercent = '0'}) =>
        isPositive(discountPercent) ? toFigure(discountPercent, 'percent') : '',
    },
    {
      label: `${texts.amount} (${currency})`,
      role: 'figure',
      getCell: row => toFigure(row.total, 'money'),
      total: toFigure(total, 'money'),
    },
  ]);
}

function formatCartonRange({cartonRange}: PackedLine): string {
  return cartonRange ? uniq([cartonRange.first, cartonRange.last]).join('–') : UNKNOWN_FIGURE;
}

export function buildPackingTable(data: IssueData, texts: DocumentTexts): Table {
  const {lines, totals} = calculatePacking(getDetailedLines(data));
  const defineMeasureColumn = (
    label: string,
    measure: keyof PackingMeasures,
    format: Figure['format'],
  ): ColumnDefinition<PackingMeasures> => ({
    label,
    role: 'figure',
    getCell: row => toFigure(row[measure], format),
    total: toFigure(totals[measure], format),
  });
  return buildTable(lines, [
    {label: texts.cartonRange, role: 'code', getCell: formatCartonRange},
    ...getProductColumns(texts, texts.total),
    ...getQuantityColumns(texts, lines),
    {
      label: texts.unitsPerCarton,
      role: 'figure',
      getCell: row => toFigure(row.carton.unitsPerCarton, 'number'),
    },
    defineMeasureColumn(texts.cartonCount, 'cartonCount', 'number'),
    defineMeasureColumn(texts.netWeight, 'netKg', 'measure'),
    defineMeasureColumn(texts.grossWeight, 'grossKg', 'measure'),
    defineMeasureColumn(texts.volume, 'volumeM3', 'measure'),
  ]);
}
