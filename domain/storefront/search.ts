import {range, takeWhile, uniq} from 'es-toolkit';
import {normalizeSearchText} from '../core/searchText';
import {addMercedesPrefix} from '../products/partIndex';
import type {PublicProduct} from './publicProduct';

export const SEARCHED_KEYS = ['sku', 'name', 'oemNumbers', 'vehicleModels'] as const;

/** Each prefix has two index entries, and Firestore allows a document 8 MiB of them. */
export const MAX_PREFIXES_PER_LISTING = 12_000;

const MAX_PREFIX_LENGTH = 32;
const MAX_SEARCHED_WORDS = 4;

type SearchedFields = Pick<PublicProduct, (typeof SEARCHED_KEYS)[number]>;

/** Returns the prefix under which a listing that matches `text` is indexed. */
export function toSearchPrefix(text: string): string {
  return [...normalizeSearchText(text)].slice(0, MAX_PREFIX_LENGTH).join('');
}

/** Shortest first. */
function listPrefixes(terms: readonly string[]): string[] {
  const prefixes = terms.flatMap(term =>
    [...toSearchPrefix(term)].map((_character, index, characters) =>
      characters.slice(0, index + 1).join(''),
    ),
  );
  return uniq(prefixes).sort((first, second) => first.length - second.length);
}

/** "Toyota Hilux N70" gives "Hilux N70" and "N70". Each group of a part number and each Han character starts a word. */
function listWordSuffixes(text: string): string[] {
  const words = text.split(/[\s/.-]+|(?=[\u4e00-\u9fff])/);
  return range(1, Math.min(words.length, MAX_SEARCHED_WORDS)).map(index =>
    words.slice(index).join(' '),
  );
}

/** Past MAX_PREFIXES_PER_LISTING, drops matches on later words first, and then the longest prefixes. */
export function buildSearchPrefixes({
  sku,
  name,
  oemNumbers,
  vehicleModels,
}: SearchedFields): string[] {
  const numberSpellings = oemNumbers
    .map(number => addMercedesPrefix(normalizeSearchText(number)))
    .flatMap(number => [number, number.replace(/^a(?=\d{10})/, '')]);
  const names = [name, ...vehicleModels];
  return uniq([
    ...listPrefixes([sku, ...numberSpellings, ...names]),
    ...listPrefixes([sku, ...oemNumbers, ...names].flatMap(listWordSuffixes)),
  ]).slice(0, MAX_PREFIXES_PER_LISTING);
}

/** Returns the leading products whose index entries fit in one transaction. Never empty unless `products` is. */
export function takeIndexBatch<Item extends SearchedFields>(products: readonly Item[]): Item[] {
  let prefixCount = 0;
  return takeWhile(products, product => {
    prefixCount += buildSearchPrefixes(product).length;
    return prefixCount <= MAX_PREFIXES_PER_LISTING;
  });
}
