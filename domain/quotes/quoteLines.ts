import {sortBy} from 'es-toolkit';
import type {SalesLineInput} from '../orders/salesInput';
import type {QuoteLineInput} from './operations';
import type {NotOfferedLine} from './records';

export function splitQuoteLines(inputs: readonly QuoteLineInput[]): {
  lines: SalesLineInput[];
  notOfferedLines: NotOfferedLine[];
} {
  const lines: SalesLineInput[] = [];
  const notOfferedLines: NotOfferedLine[] = [];
  inputs.forEach((input, index) => {
    const {id, productId, quantity, buyerPartNumber} = input;
    if (productId === null || quantity === null) {
      notOfferedLines.push({id, index, buyerPartNumber, quantity});
    } else {
      lines.push({...input, productId, quantity});
    }
  });
  return {lines, notOfferedLines};
}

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
