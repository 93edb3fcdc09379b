import Big from 'big.js';
import {AppError} from '../core/errors';
import type {Stock} from '../stock/records';
import type {Product} from './records';

/** Checks the rules that span several fields. */
export function assertConsistentProduct({
  carton,
  listPriceBreaks,
}: Pick<Product, 'carton' | 'listPriceBreaks'>): void {
  const {netKg, grossKg} = carton;
  if (netKg !== null && grossKg !== null && Big(grossKg).lt(netKg)) {
    throw new AppError('products.grossBelowNet', {netKg});
  }
  const breakKeys = new Set<string>();
  for (const {currency, minQuantity} of listPriceBreaks) {
    const key = `${currency} ${minQuantity}`;
    if (breakKeys.has(key)) {
      throw new AppError('products.duplicatePriceBreak', {currency, minQuantity});
    }
    breakKeys.add(key);
  }
}

/** Quantities that are already booked would change their meaning with the unit. */
export function isUnitEditable({movementCount, incoming}: Stock): boolean {
  return movementCount === 0 && incoming === 0;
}
