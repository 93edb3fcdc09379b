import {foldWidth} from './quantities';

// "[10:32, 07/01/2027] Omar: " and "07/01/2027, 10:32 - Omar: "
const CHAT_PREFIX_PATTERN =
  /^(?:\[[^\]]*\d:\d\d[^\]]*\]|[\d/.]{6,10},? \d\d?:\d\d(?: ?[ap]m)? -) ?(?:[^:]{1,40}: ?)?/i;
const LIST_MARKER_PATTERN =
  /^(?:[-–•*·>]+\s*|(?:#|no\.? ?|item )\d{1,3}[.:)]?\s+|\(?\d{1,3}(?:[)、]|[.:](?!\d))\s*)/i;
// The lookahead excludes the first group of a Bosch number such as 1 987 432 003.
const BARE_ROW_NUMBER_PATTERN = /^(?!\d \d{3} \d{3} \d{3})([1-9]\d{0,2})(?:[.,;]\s*|\s+)/;

function removePrefix(text: string, pattern: RegExp): string {
  return text.slice(pattern.exec(foldWidth(text))?.[0].length ?? 0);
}

/** Removes chat timestamps, bullets and row numbers. A bare number is a row number only in a sequence from 1. */
export function removeLinePrefixes(lines: readonly string[]): string[] {
  const messages = lines.map(line =>
    removePrefix(removePrefix(line, CHAT_PREFIX_PATTERN), LIST_MARKER_PATTERN),
  );
  const numberedIndexes = new Set<number>();
  messages.forEach((message, index) => {
    if (
      Number(BARE_ROW_NUMBER_PATTERN.exec(foldWidth(message))?.[1]) ===
      numberedIndexes.size + 1
    ) {
      numberedIndexes.add(index);
    }
  });
  const leadingNumberCount = messages.filter(message =>
    BARE_ROW_NUMBER_PATTERN.test(foldWidth(message)),
  ).length;
  // Leading quantities can hold a 1 and a later 2 by chance.
  const isNumbered = numberedIndexes.size >= Math.max(2, leadingNumberCount * 0.75);
  return messages.map((message, index) =>
    isNumbered && numberedIndexes.has(index)
      ? removePrefix(message, BARE_ROW_NUMBER_PATTERN)
      : message,
  );
}
