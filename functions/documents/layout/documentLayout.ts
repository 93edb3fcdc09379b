import type {DecimalSource} from '../../../domain/core/decimal';
import {
  formatMoney,
  formatNumber,
  formatPercent,
  formatPrice,
} from '../../../domain/core/numberFormat';
import type {DocumentTexts} from './texts';

/** A4 less its margins, in CSS pixels. */
export const PAGE_WIDTH = 700;
export const FONT_SIZE = 10;
export const CELL_PADDING = 5;

export const PRINT_COLORS = {
  navy: '#1f3a89',
  ink: '#0e172b',
  muted: '#5a6272',
  rule: '#c9d1e3',
  tint: '#e6ecfd',
} as const;

const FIGURE_FORMATTERS = {
  number: formatNumber,
  money: formatMoney,
  price: formatPrice,
  measure: formatPrice,
  percent: formatPercent,
};

/** A null `value` is unknown. */
export interface Figure {
  value: DecimalSource | null;
  format: keyof typeof FIGURE_FORMATTERS;
}

export type Cell = string | Figure;

export function formatCell(cell: Cell): string {
  return typeof cell === 'string' ? cell : FIGURE_FORMATTERS[cell.format](cell.value);
}

export interface Column {
  label: string;
  /** In CSS pixels. A table's widths add up to PAGE_WIDTH. */
  width: number;
  isNumeric: boolean;
}

export interface Table {
  columns: Column[];
  rows: Cell[][];
  totals: Cell[];
}

export interface LabeledText {
  label: string;
  text: string;
}

export interface PartyBlock extends LabeledText {
  name: string;
}

/** A document in one language, from which both the HTML and the XLSX are rendered. */
export interface DocumentLayout {
  texts: DocumentTexts;
  title: string;
  number: string;
  /** Empty for a first issue. */
  issueLabel: string;
  issuerName: string;
  parties: PartyBlock[];
  fields: LabeledText[];
  tables: Table[];
  notes: LabeledText[];
  signatures: LabeledText[];
}
