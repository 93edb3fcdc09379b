/** Returns null for empty text and NaN for anything that is not a whole number, which the schema then refuses. */
export function parseInteger(text: string): number | null {
  if (text.trim() === '') {
    return null;
  }
  // Number() alone would read "1.000" as 1 and "1e3" as 1000.
  return /^-?\d+$/.test(text.trim()) ? Number(text) : NaN;
}

export function formatInteger(value: number | null | undefined): string {
  return value == null || Number.isNaN(value) ? '' : String(value);
}

export function representsInteger(text: string, formattedValue: string): boolean {
  return formatInteger(parseInteger(text)) === formattedValue;
}

/** Shows full-width digits and a decimal comma in their plain form as they are typed. */
export function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').replace(/[,。]/g, '.');
}
