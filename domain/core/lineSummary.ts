import {sumBy} from 'es-toolkit';
import type {ProductLine} from './productLines';
import type {Unit} from './units';

/** What a list row or an inbox card says about a document's lines. */
export interface LineSummary {
  lineCount: number;
  /** The name of the first line's product. */
  productName: string;
  quantity: number;
  /** Null when the lines are counted in different units, so that `quantity` has no single meaning. */
  unit: Unit | null;
}

export function summarizeLines(lines: readonly ProductLine[]): LineSummary {
  const [firstLine] = lines;
  return {
    lineCount: lines.length,
    productName: firstLine?.name ?? '',
    quantity: sumBy(lines, line => line.quantity),
    unit: firstLine && lines.every(line => line.unit === firstLine.unit) ? firstLine.unit : null,
  };
}
