import {sortBy} from 'es-toolkit';
import type {NotOfferedLine} from './records';

/** Returns offered and not-offered lines together, in the buyer's order. */
export function mergeQuoteLines<Line>(quote: {
  lines: readonly Line[];
  notOfferedLines: readonly NotOfferedLine[];
}): (Line | NotOfferedLine)[] {
  const mergedLines: (Line | NotOfferedLine)[] = [...quote.lines];
  for (const line of sortBy(quote.notOfferedLines, ['index'])) {
    mergedLines.splice(line.index, 0, line);
  }
  return mergedLines;
}
