import {compact, uniq} from 'es-toolkit';
import {normalizeSearchText} from '../core/searchText';
import {NgramFilter} from './NgramFilter';
import type {Product} from './records';

export interface SearchablePart extends Pick<
  Product,
  'id' | 'sku' | 'name' | 'oemNumbers' | 'vehicleModels'
> {
  /** The result of `buildSearchText`. The server supplies it, because normalizing a whole catalogue is slow on Hermes. */
  searchText?: string;
}

export interface SearchOptions<Part> {
  filter?: (part: Part) => boolean;
  limit?: number;
}

export const SEARCH_RESULT_LIMIT = 200;

/** Part numbers are grouped by their last characters, which takes far less memory than a key for each. */
const NUMBER_SUFFIX_LENGTH = 4;

interface IndexEntry<Part> {
  slot: number;
  part: Part;
  sortKey: string;
  text: string;
}

/** Mercedes-Benz numbers have 10 digits and an optional suffix, and are often written without their A. */
export function addMercedesPrefix(normalizedNumber: string): string {
  return /^\d{10}(\d\d){0,2}$/.test(normalizedNumber) ? `a${normalizedNumber}` : normalizedNumber;
}

/** Returns "|sku|oem|oem| name vehicle" with each field normalized, so that no match spans two fields. */
export function buildSearchText({sku, oemNumbers, name, vehicleModels}: SearchablePart): string {
  const partNumbers = [sku, ...oemNumbers].map(normalizeSearchText).map(addMercedesPrefix);
  return [`|${partNumbers.join('|')}|`, ...[name, ...vehicleModels].map(normalizeSearchText)].join(
    ' ',
  );
}

function compareEntries(first: IndexEntry<unknown>, second: IndexEntry<unknown>): number {
  // SKUs are unique whatever their letter case, so no two keys are equal.
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Finds parts by SKU, OEM number, vehicle or name, ignoring case, spaces, punctuation and full-width forms. */
export class PartIndex<Part extends SearchablePart> {
  private readonly entriesById = new Map<string, IndexEntry<Part>>();
  private readonly entriesBySlot: IndexEntry<Part>[] = [];
  private readonly slotsByNumberSuffix = new Map<string, number[]>();
  private readonly ngrams = new NgramFilter();
  private sortedEntries: IndexEntry<Part>[] | null = null;

  constructor(parts: readonly Part[] = []) {
    this.upsertParts(parts);
  }

  upsertParts(parts: readonly Part[]): void {
    for (const part of parts) {
      const previous = this.entriesById.get(part.id);
      const entry = {
        slot: previous?.slot ?? this.entriesBySlot.length,
        part,
        sortKey: part.sku.toLowerCase(),
        text: part.searchText ?? buildSearchText(part),
      };
      if (previous?.text !== entry.text) {
        this.indexText(entry);
      }
      if (previous?.sortKey === entry.sortKey) {
        // Updating in place keeps `sortedEntries` valid.
        Object.assign(previous, entry);
      } else {
        this.entriesById.set(part.id, entry);
        this.entriesBySlot[entry.slot] = entry;
        this.sortedEntries = null;
      }
    }
  }

  getPart(id: string): Part | undefined {
    return this.entriesById.get(id)?.part;
  }

  /** Returns every part in SKU order. */
  listParts(): Part[] {
    this.sortedEntries ??= [...this.entriesBySlot].sort(compareEntries);
    return this.sortedEntries.map(entry => entry.part);
  }

  /** Returns every part that has `partNumber` as its whole SKU or as a whole OEM number, in SKU order. */
  findByNumber(partNumber: string): Part[] {
    const normalized = addMercedesPrefix(normalizeSearchText(partNumber));
    const term = `|${normalized}|`;
    const slots = this.slotsByNumberSuffix.get(normalized.slice(-NUMBER_SUFFIX_LENGTH)) ?? [];
    return this.getSortedParts(
      uniq(slots.filter(slot => this.entriesBySlot[slot]?.text.includes(term))),
    );
  }

  /** Returns whole-number matches, then parts that contain `text`, then parts that contain each of its words. */
  search(text: string, {filter, limit = SEARCH_RESULT_LIMIT}: SearchOptions<Part> = {}): Part[] {
    const words = text.split(/\s+/).map(normalizeSearchText).filter(Boolean);
    const exactMatches = this.findByNumber(text).filter(part => filter?.(part) ?? true);
    const phraseMatches = this.findContaining([words.join('')], {filter, limit});
    // The groups of a known part number are not independent words.
    const needsWordSearch =
      words.length > 1 && exactMatches.length === 0 && phraseMatches.length < limit;
    const wordMatches = needsWordSearch ? this.findContaining(words, {filter, limit}) : [];
    return [...new Set([...exactMatches, ...phraseMatches, ...wordMatches])].slice(0, limit);
  }

  /** An earlier text of the slot stays indexed, so every look-up checks its candidates against the current one. */
  private indexText({slot, text}: IndexEntry<Part>): void {
    this.ngrams.addText(slot, text);
    for (const partNumber of compact(text.split('|').slice(0, -1))) {
      const suffix = partNumber.slice(-NUMBER_SUFFIX_LENGTH);
      const slots = this.slotsByNumberSuffix.get(suffix);
      if (slots) {
        slots.push(slot);
      } else {
        this.slotsByNumberSuffix.set(suffix, [slot]);
      }
    }
  }

  private findContaining(
    terms: readonly string[],
    {filter, limit = Infinity}: SearchOptions<Part>,
  ): Part[] {
    const isMatch = (slot: number): boolean => {
      const entry = this.entriesBySlot[slot];
      return (
        entry !== undefined &&
        terms.every(term => entry.text.includes(term)) &&
        (filter?.(entry.part) ?? true)
      );
    };
    return this.getSortedParts(this.ngrams.findSlots(terms, isMatch, limit));
  }

  private getSortedParts(slots: readonly number[]): Part[] {
    return slots
      .flatMap(slot => this.entriesBySlot[slot] ?? [])
      .sort(compareEntries)
      .map(entry => entry.part);
  }
}
