import {pick} from 'es-toolkit';
import type {SaveProductInput} from './operations';
import {EDITABLE_PRODUCT_KEYS} from './productFields';

/** Returns the input that saves `product` unchanged. It omits the unit cost, which can move with the stock. */
export function toSaveProductInput(product: SaveProductInput): SaveProductInput {
  return pick(product, ['id', 'version', ...EDITABLE_PRODUCT_KEYS]);
}
