const BUCKET_BITS = 10;
const BUCKET_COUNT = 2 ** BUCKET_BITS;
const SLOTS_PER_BLOCK = 32;
const TRIGRAM_LENGTH = 3;
const FIBONACCI_HASH_MULTIPLIER = 0x9e3779b1;

/** A set of slots: one 32-bit mask per block. */
export type SlotSet = readonly number[];

function hashTrigram(text: string, offset: number): number {
  const code =
    (text.charCodeAt(offset) << 16) ^
    (text.charCodeAt(offset + 1) << 8) ^
    text.charCodeAt(offset + 2);
  return Math.imul(code, FIBONACCI_HASH_MULTIPLIER) >>> (32 - BUCKET_BITS);
}

function getSlotBit(slot: number): number {
  return 1 << (slot % SLOTS_PER_BLOCK);
}

export function hasSlot(slots: SlotSet, slot: number): boolean {
  return ((slots[Math.floor(slot / SLOTS_PER_BLOCK)] ?? 0) & getSlotBit(slot)) !== 0;
}

export function listSlots(slots: SlotSet): number[] {
  const slotList: number[] = [];
  slots.forEach((mask, blockIndex) => {
    for (let rest = mask, slot = blockIndex * SLOTS_PER_BLOCK; rest !== 0; rest >>>= 1, slot++) {
      if (rest & 1) {
        slotList.push(slot);
      }
    }
  });
  return slotList;
}

/**
 * A bit-sliced Bloom filter over trigrams, at 128 bytes per text. It rules out most texts 32 at a time,
 * which keeps substring search fast on Hermes, which has no JIT. Callers verify the candidates.
 */
export class TrigramFilter {
  /** For each block of slots and each hash bucket, the slots whose text has a trigram in that bucket. */
  private readonly blocks: Int32Array[] = [];

  /** Slots must be allocated consecutively from 0. An earlier text of `slot` only causes false positives. */
  addText(slot: number, text: string): void {
    const block = (this.blocks[Math.floor(slot / SLOTS_PER_BLOCK)] ??= new Int32Array(
      BUCKET_COUNT,
    ));
    const slotBit = getSlotBit(slot);
    for (let offset = 0; offset + TRIGRAM_LENGTH <= text.length; offset++) {
      const bucket = hashTrigram(text, offset);
      block[bucket] = (block[bucket] ?? 0) | slotBit;
    }
  }

  /** Returns a superset of the slots whose text contains every one of `terms`. */
  findCandidates(terms: readonly string[]): SlotSet {
    const buckets: number[] = [];
    for (const term of terms) {
      for (let offset = 0; offset + TRIGRAM_LENGTH <= term.length; offset++) {
        buckets.push(hashTrigram(term, offset));
      }
    }
    return this.blocks.map(block => {
      let mask = ~0;
      for (let index = 0; mask !== 0 && index < buckets.length; index++) {
        mask &= block[buckets[index] ?? 0] ?? 0;
      }
      return mask;
    });
  }
}
