import {omit, range, uniq} from 'es-toolkit';
import Joi from 'joi';
import {LIMITS} from './limits';
import {normalizeSearchText} from './searchText';

const MAX_PREFIX_LENGTH = 12;
const MAX_INDEXED_WORDS = 12;
const MAX_CANDIDATES = 1000;

/** Derived from a company name, because Firestore has no text search. */
export interface NameIndex {
  nameKey: string;
  /** The prefixes of `nameKey` from the start of each word. Each Han character starts a word. */
  namePrefixes: string[];
}

export const searchTextSchema = Joi.string().allow('').max(100);

export function toNamePrefix(searchText: string): string {
  return [...normalizeSearchText(searchText)].slice(0, MAX_PREFIX_LENGTH).join('');
}

/** Text longer than the indexed prefix is filtered after the query, which must therefore read more than a page. */
export function getCandidateLimit(searchText: string): number {
  return toNamePrefix(searchText) === normalizeSearchText(searchText)
    ? LIMITS.pageSize
    : MAX_CANDIDATES;
}

export function filterByName<T extends NameIndex>(
  candidates: readonly T[],
  searchText: string,
): T[] {
  const searchKey = normalizeSearchText(searchText);
  return candidates.filter(candidate => candidate.nameKey.includes(searchKey));
}

export function buildNameIndex(name: string): NameIndex {
  const words = name.split(/[^\p{L}\p{M}\p{N}]+|(?=[\u4e00-\u9fff])/u);
  const namePrefixes = words.slice(0, MAX_INDEXED_WORDS).flatMap((_word, wordIndex) => {
    const characters = [...toNamePrefix(words.slice(wordIndex).join(''))];
    return range(characters.length).map(index => characters.slice(0, index + 1).join(''));
  });
  return {nameKey: normalizeSearchText(name), namePrefixes: uniq(namePrefixes)};
}

export function omitNameIndex<T extends NameIndex>(record: T): Omit<T, keyof NameIndex> {
  return omit(record, ['nameKey', 'namePrefixes']);
}
