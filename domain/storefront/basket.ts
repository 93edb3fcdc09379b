import {roundUpToCartons} from '../orders/packing';
import type {PublicProduct} from './publicProduct';

/** A full basket fits in one 4 KB cookie. */
export const MAX_BASKET_LINES = 100;

/** Quantities by product id, in the order added. */
export type Basket = ReadonlyMap<string, number>;

type OrderingTerms = Pick<PublicProduct, 'carton' | 'minOrderQuantity'>;

export function getQuantityStep({carton}: OrderingTerms): number {
  return carton.unitsPerCarton ?? 1;
}

/** The minimum order, in whole cartons. */
export function getInitialQuantity(terms: OrderingTerms): number {
  return roundUpToCartons(terms.minOrderQuantity ?? 1, getQuantityStep(terms));
}

/** A `quantity` of 0 removes the line. */
export function setBasketQuantity(basket: Basket, productId: string, quantity: number): Basket {
  const nextBasket = new Map(basket);
  if (quantity === 0) {
    nextBasket.delete(productId);
  } else {
    nextBasket.set(productId, quantity);
  }
  return nextBasket;
}
