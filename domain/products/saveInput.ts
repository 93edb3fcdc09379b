import {pick} from 'es-toolkit';
import type {SaveProductInput} from './operations';

/** Returns the input that saves `product` unchanged. It omits the unit cost, which can move with the stock. */
export function toSaveProductInput(product: SaveProductInput): SaveProductInput {
  return pick(product, [
    'id',
    'version',
    'sku',
    'name',
    'unit',
    'oemNumbers',
    'vehicleModels',
    'carton',
    'listPrice',
    'listPriceBreaks',
    'minOrderQuantity',
    'hsCode',
    'origin',
  ]);
}
