import Big from 'big.js';
import {compact, sum, uniq} from 'es-toolkit';
import type {Decimal} from '../core/decimal';
import type {Carton} from '../products/records';

const CUBIC_CM_PER_CUBIC_METER = 1_000_000;
const WEIGHT_DECIMAL_PLACES = 3;
const VOLUME_DECIMAL_PLACES = 4;

export interface PackableLine {
  sku: string;
  quantity: number;
  carton: Carton;
}

/** A measure is null when the carton data it needs was never given. */
export interface PackingMeasures {
  cartonCount: number | null;
  netKg: Decimal | null;
  grossKg: Decimal | null;
  volumeM3: Decimal | null;
}

export type PackedLine<Line = PackableLine> = Line &
  PackingMeasures & {
    /** Carton numbers run on from line to line, starting at 1. */
    cartonRange: {first: number; last: number} | null;
  };

export interface Packing<Line = PackableLine> {
  lines: PackedLine<Line>[];
  /** Sums of the known measures. They are incomplete unless `missingDataSkus` is empty. */
  totals: PackingMeasures;
  missingDataSkus: string[];
}

function roundMeasure(value: Big | null, decimalPlaces: number): Decimal | null {
  return value?.round(decimalPlaces, Big.roundHalfUp).toFixed() ?? null;
}

function measureLine({quantity, carton}: PackableLine): PackingMeasures {
  const {unitsPerCarton, netKg, grossKg, lengthCm, widthCm, heightCm} = carton;
  if (!unitsPerCarton) {
    return {cartonCount: null, netKg: null, grossKg: null, volumeM3: null};
  }
  const cartonCount = Math.ceil(quantity / unitsPerCarton);
  const net = netKg === null ? null : Big(netKg).times(quantity).div(unitsPerCarton);
  // A part carton has its share of the net weight plus a full carton's tare.
  const tare =
    netKg === null || grossKg === null ? null : Big(grossKg).minus(netKg).times(cartonCount);
  const volume =
    lengthCm === null || widthCm === null || heightCm === null
      ? null
      : Big(lengthCm)
          .times(widthCm)
          .times(heightCm)
          .times(cartonCount)
          .div(CUBIC_CM_PER_CUBIC_METER);
  return {
    cartonCount,
    netKg: roundMeasure(net, WEIGHT_DECIMAL_PLACES),
    grossKg: roundMeasure(net && tare && net.plus(tare), WEIGHT_DECIMAL_PLACES),
    volumeM3: roundMeasure(volume, VOLUME_DECIMAL_PLACES),
  };
}

function sumKnownMeasures(measures: (Decimal | null)[]): Decimal | null {
  const knownMeasures = compact(measures);
  return knownMeasures.length === 0
    ? null
    : knownMeasures.reduce((total, measure) => total.plus(measure), Big(0)).toFixed();
}

export function hasMissingMeasure({grossKg, volumeM3}: PackingMeasures): boolean {
  return grossKg === null || volumeM3 === null;
}

export function calculatePacking<Line extends PackableLine>(
  packableLines: readonly Line[],
): Packing<Line> {
  let lastCartonNumber = 0;
  const lines = packableLines.map((line): PackedLine<Line> => {
    const measures = measureLine(line);
    const first = lastCartonNumber + 1;
    lastCartonNumber += measures.cartonCount ?? 0;
    return {
      ...line,
      ...measures,
      cartonRange: measures.cartonCount ? {first, last: lastCartonNumber} : null,
    };
  });
  const cartonCounts = compact(lines.map(line => line.cartonCount));
  return {
    lines,
    totals: {
      cartonCount: cartonCounts.length === 0 ? null : sum(cartonCounts),
      netKg: sumKnownMeasures(lines.map(line => line.netKg)),
      grossKg: sumKnownMeasures(lines.map(line => line.grossKg)),
      volumeM3: sumKnownMeasures(lines.map(line => line.volumeM3)),
    },
    missingDataSkus: uniq(lines.filter(hasMissingMeasure).map(line => line.sku)),
  };
}

export function roundUpToCartons(quantity: number, unitsPerCarton: number): number {
  return Math.ceil(quantity / unitsPerCarton) * unitsPerCarton;
}
