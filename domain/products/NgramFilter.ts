const BUCKET_COUNT = 2048;
const BUCKET_MASK = BUCKET_COUNT - 1;
const HASH_MULTIPLIER = 59;
const MAX_GRAM_LENGTH = 3;
const SLOTS_PER_WORD = 32;

/** Returns the bucket of the longest n-gram that ends at each character of `term`, most selective first. */
function getTermBuckets(term: string): number[] {
  const buckets: number[] = [];
  for (let end = term.length; end > 0; end--) {
    let hash = 0;
    for (let offset = Math.max(0, end - MAX_GRAM_LENGTH); offset < end; offset++) {
      hash = (hash * HASH_MULTIPLIER + term.charCodeAt(offset)) & BUCKET_MASK;
    }
    buckets.push(hash);
  }
  return buckets;
}

/**
 * A bit-sliced Bloom filter over the 1-, 2- and 3-grams of texts, at 256 bytes per text. It rules out texts
 * 32 at a time. Its loops avoid calls and iterators, because Hermes interprets them without a JIT.
 */
export class NgramFilter {
  private slotCount = 0;
  private wordsPerBucket = 1;
  /** For each bucket, one bit per slot: set when the slot's text has an n-gram in that bucket. */
  private words = new Int32Array(BUCKET_COUNT);

  /** An earlier text of `slot` stays in the filter, where it only causes false positives. */
  addText(slot: number, text: string): void {
    const wordIndex = Math.floor(slot / SLOTS_PER_WORD);
    if (wordIndex >= this.wordsPerBucket) {
      this.resizeBuckets(Math.ceil((wordIndex + 1) * 1.25));
    }
    this.slotCount = Math.max(this.slotCount, slot + 1);
    const {words, wordsPerBucket} = this;
    const slotBit = 1 << (slot % SLOTS_PER_WORD);
    let unigram = 0;
    let bigram = 0;
    for (let offset = 0; offset < text.length; offset++) {
      const charCode = text.charCodeAt(offset);
      const trigram = (bigram * HASH_MULTIPLIER + charCode) & BUCKET_MASK;
      bigram = (unigram * HASH_MULTIPLIER + charCode) & BUCKET_MASK;
      unigram = charCode & BUCKET_MASK;
      const unigramIndex = unigram * wordsPerBucket + wordIndex;
      const bigramIndex = bigram * wordsPerBucket + wordIndex;
      const trigramIndex = trigram * wordsPerBucket + wordIndex;
      words[unigramIndex] = (words[unigramIndex] ?? 0) | slotBit;
      words[bigramIndex] = (words[bigramIndex] ?? 0) | slotBit;
      words[trigramIndex] = (words[trigramIndex] ?? 0) | slotBit;
    }
  }

  /** Returns the first `limit` slots that may contain all of `terms` and that `isMatch` confirms. */
  findSlots(terms: readonly string[], isMatch: (slot: number) => boolean, limit: number): number[] {
    const {words, wordsPerBucket, slotCount} = this;
    const bucketOffsets = terms.flatMap(getTermBuckets).map(bucket => bucket * wordsPerBucket);
    const bucketCount = bucketOffsets.length;
    const wordCount = Math.ceil(slotCount / SLOTS_PER_WORD);
    const slots: number[] = [];
    for (let wordIndex = 0; wordIndex < wordCount; wordIndex++) {
      let mask = ~0;
      for (let index = 0; mask !== 0 && index < bucketCount; index++) {
        mask &= words[(bucketOffsets[index] ?? 0) + wordIndex] ?? 0;
      }
      for (
        let slot = wordIndex * SLOTS_PER_WORD;
        mask !== 0 && slot < slotCount;
        mask >>>= 1, slot++
      ) {
        if (mask & 1 && isMatch(slot)) {
          slots.push(slot);
          if (slots.length >= limit) {
            return slots;
          }
        }
      }
    }
    return slots;
  }

  private resizeBuckets(wordsPerBucket: number): void {
    const words = new Int32Array(BUCKET_COUNT * wordsPerBucket);
    for (let bucket = 0; bucket < BUCKET_COUNT; bucket++) {
      const start = bucket * this.wordsPerBucket;
      words.set(this.words.subarray(start, start + this.wordsPerBucket), bucket * wordsPerBucket);
    }
    this.words = words;
    this.wordsPerBucket = wordsPerBucket;
  }
}
