import {isModelYear} from '../quotes/inquiry/quantities';
import {splitIntoRows} from '../quotes/inquiry/table';
import type {RequestedPart} from './records';

/** Formats a lead's lines as the text that `matchInquiry` reads. */
export function formatInquiryText(lines: readonly RequestedPart[]): string {
  const hasBuyerTable = splitIntoRows(lines.map(({text}) => text).join('\n')).some(
    row => row.length > 1,
  );
  return lines
    .map(({text, quantity}) => {
      if (quantity === null) {
        return text;
      }
      // A quantity cell would be read as a column of the buyer's table, or as a year.
      const needsLabel = hasBuyerTable || isModelYear(quantity);
      return needsLabel ? `${text} qty ${quantity}` : `${text}\t${quantity}`;
    })
    .join('\n');
}
