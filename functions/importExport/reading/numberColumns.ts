import {isString} from 'es-toolkit';
import {CURRENCY_SYMBOLS, type Currency} from '../../../domain/core/currencies';
import type {
  ImportPreview,
  MappedColumn,
  NumberQuestion,
} from '../../../domain/importExport/importOperations';
import {MONEY_FIELDS, NUMBER_FIELDS} from '../../../domain/importExport/importValues';
import {findCurrencySign, inferNumberFormat} from '../../../domain/importExport/numberText';
import {getCellExcerpt, type TableRow} from './table';

export interface HeadedColumn extends MappedColumn {
  heading: string;
}

const OTHER_SIGNS: Partial<Record<Currency, string>> = {CNY: 'RMB 元', USD: '美元', RUB: 'РУБ. Р.'};

function getDistinctTexts(rows: readonly TableRow[], columnIndex: number): Set<string> {
  return new Set(rows.map(row => row.cells[columnIndex]).filter(isString));
}

/** Fills in the decimal mark of each number column, and asks about a column in which it matters and is unknown. */
export function resolveDecimalMarks(
  columns: readonly HeadedColumn[],
  rows: readonly TableRow[],
): {columns: HeadedColumn[]; questions: NumberQuestion[]} {
  const questions: NumberQuestion[] = [];
  const resolvedColumns = columns.map(column => {
    const {field, heading, columnIndex} = column;
    if (column.decimalMark || !NUMBER_FIELDS.includes(field)) {
      return column;
    }
    const {decimalMark, ambiguousText} = inferNumberFormat(getDistinctTexts(rows, columnIndex));
    if (!decimalMark && ambiguousText) {
      questions.push({field, heading, sample: getCellExcerpt(ambiguousText)});
    }
    return {...column, decimalMark: decimalMark ?? undefined};
  });
  return {columns: resolvedColumns, questions};
}

function isSignOf(currency: Currency, sign: string): boolean {
  const signs = `${currency} ${currency.slice(0, 2)}${CURRENCY_SYMBOLS[currency]} ${OTHER_SIGNS[currency] ?? ''}`;
  return signs.includes(sign.toUpperCase());
}

export function findForeignColumns(
  columns: readonly HeadedColumn[],
  rows: readonly TableRow[],
  baseCurrency: Currency,
): ImportPreview['foreignColumns'] {
  return columns
    .filter(({field}) => MONEY_FIELDS.includes(field))
    .flatMap(({heading, columnIndex}) => {
      const sign = [heading, ...getDistinctTexts(rows, columnIndex)]
        .map(findCurrencySign)
        .find(candidate => candidate && !isSignOf(baseCurrency, candidate));
      return sign ? [{heading, sign}] : [];
    });
}
