import type {Decimal} from '../../../domain/core/decimal';

/** Returns a function that gives a bar's length, from 0 to 1, relative to the largest of `values`. */
export function createBarScale(
  values: readonly (Decimal | number)[],
): (value: Decimal | number) => number {
  const maxValue = Math.max(0, ...values.map(Number));
  return value => (maxValue === 0 ? 0 : Number(value) / maxValue);
}
