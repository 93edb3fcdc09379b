import {chunk, sumBy} from 'es-toolkit';
import {
  CELL_PADDING,
  formatCell,
  PAGE_WIDTH,
  type Cell,
  type DocumentLayout,
  type LabeledText,
  type PartyBlock,
  type Table,
} from '../layout/documentLayout';
import {estimateLineCount} from '../layout/textMetrics';
import {METRICS} from './styleSheet';

/** A4 less its margins is 1,031 CSS pixels high. The rest is left for estimation error. */
const PAGE_HEIGHT = 1000;
const BORDER_WIDTH = 1;

export const BOXES_PER_ROW = {parties: 2, fields: 4, notes: 2} as const;

/** The rows of a table that fall on one page. */
export interface TablePart {
  table: Table;
  rows: Cell[][];
  hasTotals: boolean;
}

function getRowHeight(lineCounts: number[]): number {
  return Math.max(...lineCounts) * METRICS.lineHeight + 2 * METRICS.rowPadding + BORDER_WIDTH;
}

function estimateCellsHeight({columns}: Table, cells: Cell[]): number {
  return getRowHeight(
    columns.map(({width}, index) =>
      estimateLineCount(formatCell(cells[index] ?? ''), width - 2 * CELL_PADDING),
    ),
  );
}

function estimateBoxesHeight(boxes: (LabeledText | PartyBlock)[], boxesPerRow: number): number {
  const width = PAGE_WIDTH / boxesPerRow - 2 * METRICS.boxPadding;
  const countLines = (box: LabeledText | PartyBlock): number =>
    estimateLineCount(`${box.label}\n${box.text}`, width) +
    ('name' in box ? estimateLineCount(box.name, width, METRICS.partyNameFontSize + 1) : 0);
  return (
    METRICS.blockGap + sumBy(chunk(boxes, boxesPerRow), row => getRowHeight(row.map(countLines)))
  );
}

function estimateHeaderHeight({parties, fields}: DocumentLayout): number {
  return (
    METRICS.letterheadHeight +
    estimateBoxesHeight(parties, BOXES_PER_ROW.parties) +
    estimateBoxesHeight(fields, BOXES_PER_ROW.fields)
  );
}

function estimateFooterHeight({notes, signatures}: DocumentLayout): number {
  const notesHeight = notes.length > 0 ? estimateBoxesHeight(notes, BOXES_PER_ROW.notes) : 0;
  return signatures.length > 0
    ? notesHeight + METRICS.signatureSpace + estimateBoxesHeight(signatures, BOXES_PER_ROW.parties)
    : notesHeight;
}

/**
 * Splits the tables into pages, leaving room for the notes and signatures on the last one.
 * The server does this because the iOS web view neither repeats table headings nor numbers pages.
 */
export function paginateTables(layout: DocumentLayout): TablePart[][] {
  let page: TablePart[] = [];
  const pages = [page];
  let usedHeight = estimateHeaderHeight(layout);

  function startPage(): void {
    page = [];
    pages.push(page);
    usedHeight = METRICS.runningHeaderHeight;
  }

  for (const table of layout.tables) {
    const headingHeight =
      METRICS.blockGap +
      estimateCellsHeight(
        table,
        table.columns.map(column => column.label),
      );
    for (const row of table.rows) {
      const hasTotals = row === table.rows.at(-1);
      const height =
        estimateCellsHeight(table, row) +
        (hasTotals ? estimateCellsHeight(table, table.totals) : 0);
      const isTableStarted = page.at(-1)?.table === table;
      // The last row stays with the totals and signatures, so that no page is signed without a figure on it.
      const footerHeight =
        hasTotals && table === layout.tables.at(-1) ? estimateFooterHeight(layout) : 0;
      const requiredHeight = (isTableStarted ? 0 : headingHeight) + height + footerHeight;
      if (usedHeight + requiredHeight > PAGE_HEIGHT) {
        startPage();
      }
      const part = page.at(-1);
      if (part?.table === table) {
        part.rows.push(row);
        part.hasTotals = hasTotals;
      } else {
        page.push({table, rows: [row], hasTotals});
        usedHeight += headingHeight;
      }
      usedHeight += height;
    }
  }
  return pages;
}
