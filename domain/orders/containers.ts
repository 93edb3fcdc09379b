import Big from 'big.js';
import {minBy, sortBy} from 'es-toolkit';
import {calculatePercent, type Decimal} from '../core/decimal';
import type {PackingMeasures} from './packing';

export const CONTAINER_TYPES = ['20GP', '40GP', '40HQ'] as const;

export type ContainerType = (typeof CONTAINER_TYPES)[number];

export interface ContainerSize {
  type: ContainerType;
  /** The volume that cartons can really fill. */
  volumeM3: Decimal;
  payloadKg: Decimal;
}

export const DEFAULT_CONTAINER_SIZES: ContainerSize[] = [
  {type: '20GP', volumeM3: '28', payloadKg: '28180'},
  {type: '40GP', volumeM3: '58', payloadKg: '26730'},
  {type: '40HQ', volumeM3: '66', payloadKg: '26540'},
];

type Cargo = Pick<PackingMeasures, 'volumeM3' | 'grossKg'>;

export interface ContainerFill {
  /** How many containers the tighter of the two limits needs. */
  containerCount: number;
  /** The capacities and percentages cover all `containerCount` containers. */
  capacityM3: Decimal;
  capacityKg: Decimal;
  volumePercent: Decimal | null;
  weightPercent: Decimal | null;
}

function countContainers(load: Decimal | null, capacity: Decimal): number {
  return Big(load ?? 0)
    .div(capacity)
    .round(0, Big.roundUp)
    .toNumber();
}

export function calculateContainerFill(
  {volumeM3, grossKg}: Cargo,
  size: ContainerSize,
): ContainerFill {
  const containerCount = Math.max(
    1,
    countContainers(volumeM3, size.volumeM3),
    countContainers(grossKg, size.payloadKg),
  );
  const capacityM3 = Big(size.volumeM3).times(containerCount).toFixed();
  const capacityKg = Big(size.payloadKg).times(containerCount).toFixed();
  return {
    containerCount,
    capacityM3,
    capacityKg,
    volumePercent: volumeM3 === null ? null : calculatePercent(volumeM3, capacityM3),
    weightPercent: grossKg === null ? null : calculatePercent(grossKg, capacityKg),
  };
}

/** Returns the smallest size among those that need the fewest containers. */
export function suggestContainer(
  cargo: Cargo,
  sizes: readonly ContainerSize[],
): ContainerSize | undefined {
  return minBy(
    sortBy(sizes, [size => Number(size.volumeM3)]),
    size => calculateContainerFill(cargo, size).containerCount,
  );
}
