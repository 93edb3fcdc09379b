import {compact, uniq} from 'es-toolkit';

// Spaces, dots and slashes occur inside OEM numbers, and commas inside vehicle descriptions.
const INLINE_SEPARATORS = {oemNumbers: /[\t|;；,，、]/, vehicleModels: /[|;；]/};

export type TextListName = keyof typeof INLINE_SEPARATORS;

/** Splits typed text into unique entries. A line that equals one of `storedEntries` is never split. */
export function splitTextList(
  name: TextListName,
  text: string,
  storedEntries: readonly string[] = [],
): string[] {
  const entries = text
    .split('\n')
    .flatMap(line => (storedEntries.includes(line) ? line : line.split(INLINE_SEPARATORS[name])));
  return uniq(compact(entries.map(entry => entry.trim())));
}
