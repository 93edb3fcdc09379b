import {normalizeSearchText} from '../core/searchText';

export interface TypedDocumentNumber {
  /** Undefined when only digits were typed. */
  prefix: string | undefined;
  /** Padded as in a stored number. */
  digits: string;
}

/** Reads "SO-0140", "so 140" or "140". A suffix such as the "/2" of a collection item is ignored. */
export function parseDocumentNumber(searchText: string): TypedDocumentNumber | null {
  const [, prefix, digits] =
    /^([a-z]{2,3})?0*(\d{1,9})$/.exec(normalizeSearchText(searchText.replace(/(\d)\/.*/, '$1'))) ??
    [];
  return digits ? {prefix: prefix?.toUpperCase(), digits: digits.padStart(4, '0')} : null;
}
