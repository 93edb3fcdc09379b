import {sumBy} from 'es-toolkit';
import fc from 'fast-check';

/** Seeded choices, drawn from a fast-check stream. */
export class Random {
  private readonly values: Iterator<number>;

  constructor(seed: number) {
    [this.values] = fc.sample(fc.infiniteStream(fc.nat()), {seed, numRuns: 1, unbiased: true});
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return min + (this.values.next().value % (max - min + 1));
  }

  pickBoolean(truePercent = 50): boolean {
    return this.pickInteger(1, 100) <= truePercent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)];
  }

  pickWeighted<Item extends {weight: number}>(items: readonly Item[]): Item {
    let remainingWeight = this.pickInteger(
      1,
      sumBy(items, item => item.weight),
    );
    for (const item of items) {
      remainingWeight -= item.weight;
      if (remainingWeight <= 0) {
        return item;
      }
    }
    throw new Error('items must not be empty');
  }

  /** Returns usually all of `quantity`, and otherwise at least one unit of it. */
  pickPortion(quantity: number): number {
    return quantity === 0 || this.pickBoolean(60) ? quantity : this.pickInteger(1, quantity);
  }

  /** Returns a price with four decimal places, so that amounts need rounding. */
  pickPrice(): string {
    return (this.pickInteger(1000, 200_000) / 10_000).toFixed(4);
  }
}
