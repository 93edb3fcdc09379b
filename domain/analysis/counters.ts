import {sumBy} from 'es-toolkit';
import {convertFromCents, type Decimal} from '../core/decimal';
import type {Counters} from './records';

export function sumCounter<Name extends string>(
  groups: readonly (Counters<NoInfer<Name>> | undefined)[],
  name: Name,
): number {
  return sumBy(groups, counters => counters?.[name] ?? 0);
}

export function sumCentsCounter<Name extends `${string}Cents`>(
  groups: readonly (Counters<NoInfer<Name>> | undefined)[],
  name: Name,
): Decimal {
  return convertFromCents(sumCounter(groups, name));
}
