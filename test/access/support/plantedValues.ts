import Big from 'big.js';
import {mapValues, range, uniq} from 'es-toolkit';
import {strFromU8, unzipSync} from 'fflate';
import type {HideableField} from '../../../domain/access/hiddenFields';
import {listNodes} from './jsonNodes';

/** Every other amount in the fixture is whole, so a figure with cents derives from one of these. */
export const PLANTED = {
  partCost: '137.13',
  componentCost: '23.57',
  purchasePrice: '61.79',
  laborRate: '17.39',
  listPrice: '433.91',
  breakPrice: '419.83',
  acquisitionSpend: '7351.27',
  contact: {name: 'Quillon Vantablack', email: 'quillon@planted.test', phone: '+999 5550 7319'},
};

export const SALE_PRICE = '500.00';

/** The largest quantity in the fixture. */
const MAX_QUANTITY = 100;

const ZIP_SIGNATURE_BASE64 = 'UEsDB';

const unitMargin = Big(SALE_PRICE).minus(PLANTED.partCost);
const assemblyCost = Big(PLANTED.componentCost).plus(PLANTED.laborRate);

/** Returns `unitAmount` times every quantity, both as an amount and in cents. */
function listMultiples(unitAmount: Big.BigSource) {
  return range(1, MAX_QUANTITY + 1)
    .map(quantity => Big(unitAmount).times(quantity))
    .flatMap(amount => [amount.toNumber(), amount.times(100).toNumber()]);
}

const FIGURES_BY_FIELD: Record<Exclude<HideableField, 'customerContact'>, Set<number>> = mapValues(
  {
    unitCost: [PLANTED.partCost, PLANTED.componentCost, unitMargin, assemblyCost],
    purchasePrice: [PLANTED.purchasePrice],
    laborRate: [PLANTED.laborRate, assemblyCost],
    listPrice: [PLANTED.listPrice, PLANTED.breakPrice],
    acquisitionSpend: [PLANTED.acquisitionSpend],
  },
  unitAmounts => new Set(unitAmounts.flatMap(listMultiples)),
);

/** Unpacks an XLSX file into its XML. */
function toSearchableText(value: unknown) {
  const text = String(value);
  return text.startsWith(ZIP_SIGNATURE_BASE64)
    ? Object.values(unzipSync(Buffer.from(text, 'base64')))
        .map(bytes => strFromU8(bytes))
        .join('\n')
    : text;
}

/** Returns the planted values of `fields`, and the figures derived from them, that occur anywhere in `json`. */
export function findPlantedValues(json: unknown, fields: HideableField[]): string[] {
  const text = listNodes(json)
    .filter(({value}) => typeof value !== 'object')
    .map(({value}) => toSearchableText(value))
    .join('\n');
  const figures = uniq(text.match(/\b\d+(,\d{3})*(\.\d+)?\b/g) ?? []);
  return fields.flatMap(field =>
    field === 'customerContact'
      ? Object.values(PLANTED.contact).filter(detail => text.includes(detail))
      : figures.filter(figure => FIGURES_BY_FIELD[field].has(Number(figure.replaceAll(',', '')))),
  );
}
