import {normalizeSearchText} from '../core/searchText';
import type {Product} from './records';
import {hasSlot, listSlots, TrigramFilter} from './TrigramFilter';

export type SearchablePart = Pick<Product, 'id' | 'sku' | 'name' | 'oemNumbers' | 'vehicleModels'>;

export interface SearchOptions<Part> {
  filter?: (part: Part) => boolean;
  limit?: number;
}

export const SEARCH_RESULT_LIMIT = 200;

interface IndexEntry<Part> {
  slot: number;
  part: Part;
  sortKey: string;
  /** "|sku|oem|oem| name vehicle", each field normalized, so that no match spans two fields. */
  text: string;
}

/** Mercedes-Benz numbers have 10 digits and an optional suffix, and are often written without their A. */
function normalizePartNumber(partNumber: string): string {
  const normalized = normalizeSearchText(partNumber);
  return /^\d{10}(\d\d){0,2}$/.test(normalized) ? `a${normalized}` : normalized;
}

function buildSearchText({sku, oemNumbers, name, vehicleModels}: SearchablePart): string {
  const partNumbers = [sku, ...oemNumbers].map(normalizePartNumber);
  return [`|${partNumbers.join('|')}|`, ...[name, ...vehicleModels].map(normalizeSearchText)].join(
    ' ',
  );
}

function compareEntries(first: IndexEntry<unknown>, second: IndexEntry<unknown>): number {
  return Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey);
}

/** Finds parts by SKU, OEM number, vehicle or name, ignoring case, spaces, punctuation and full-width forms. */
export class PartIndex<Part extends SearchablePart> {
  private readonly entriesById = new Map<string, IndexEntry<Part>>();
  private readonly entriesBySlot: IndexEntry<Part>[] = [];
  private readonly trigrams = new TrigramFilter();
  private sortedEntries: IndexEntry<Part>[] | null = null;

  constructor(parts: readonly Part[] = []) {
    this.upsertParts(parts);
  }

  upsertParts(parts: readonly Part[]): void {
    for (const part of parts) {
      const fields = {part, sortKey: part.sku.toLowerCase(), text: buildSearchText(part)};
      const previous = this.entriesById.get(part.id);
      if (previous?.sortKey !== fields.sortKey) {
        this.sortedEntries = null;
      }
      // Updating in place keeps `sortedEntries` valid.
      const entry = Object.assign(previous ?? {slot: this.entriesBySlot.length}, fields);
      this.entriesById.set(part.id, entry);
      this.entriesBySlot[entry.slot] = entry;
      this.trigrams.addText(entry.slot, entry.text);
    }
  }

  getPart(id: string): Part | undefined {
    return this.entriesById.get(id)?.part;
  }

  /** Returns every part in SKU order. */
  listParts(): Part[] {
    return this.getSortedEntries().map(entry => entry.part);
  }

  /** Returns every part that has `partNumber` as its whole SKU or as a whole OEM number, in SKU order. */
  findByNumber(partNumber: string): Part[] {
    const normalized = normalizePartNumber(partNumber);
    if (normalized === '') {
      return [];
    }
    const term = `|${normalized}|`;
    return listSlots(this.trigrams.findCandidates([term]))
      .flatMap(slot => this.entriesBySlot[slot] ?? [])
      .filter(entry => entry.text.includes(term))
      .sort(compareEntries)
      .map(entry => entry.part);
  }

  /** Returns whole-number matches, then parts that contain `text`, then parts that contain each of its words. */
  search(
    text: string,
    {filter = () => true, limit = SEARCH_RESULT_LIMIT}: SearchOptions<Part> = {},
  ): Part[] {
    const exactMatches = this.findByNumber(text).filter(filter);
    const phraseMatches = this.findContaining([normalizeSearchText(text)], filter, limit);
    const words = text.split(/\s+/).map(normalizeSearchText).filter(Boolean);
    // The groups of a known part number are not independent words.
    const needsWordSearch =
      words.length > 1 && exactMatches.length === 0 && phraseMatches.length < limit;
    const wordMatches = needsWordSearch ? this.findContaining(words, filter, limit) : [];
    return [...new Set([...exactMatches, ...phraseMatches, ...wordMatches])].slice(0, limit);
  }

  private findContaining(
    terms: readonly string[],
    filter: (part: Part) => boolean,
    limit: number,
  ): Part[] {
    const candidates = this.trigrams.findCandidates(terms);
    const matches: Part[] = [];
    for (const entry of this.getSortedEntries()) {
      if (
        hasSlot(candidates, entry.slot) &&
        terms.every(term => entry.text.includes(term)) &&
        filter(entry.part)
      ) {
        matches.push(entry.part);
        if (matches.length === limit) {
          break;
        }
      }
    }
    return matches;
  }

  private getSortedEntries(): IndexEntry<Part>[] {
    this.sortedEntries ??= [...this.entriesBySlot].sort(compareEntries);
    return this.sortedEntries;
  }
}
