import {range, uniq} from 'es-toolkit';
import Joi from 'joi';
import {normalizeSearchText} from '../core/searchText';

const MAX_PREFIX_LENGTH = 12;
const MAX_INDEXED_WORDS = 12;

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

export function buildNameIndex(name: string): NameIndex {
  const words = name.split(/[^\p{L}\p{M}\p{N}]+|(?=[\u4e00-\u9fff])/u);
  const namePrefixes = words.slice(0, MAX_INDEXED_WORDS).flatMap((_word, wordIndex) => {
    const characters = [...toNamePrefix(words.slice(wordIndex).join(''))];
    return range(characters.length).map(index => characters.slice(0, index + 1).join(''));
  });
  return {nameKey: normalizeSearchText(name), namePrefixes: uniq(namePrefixes)};
}
