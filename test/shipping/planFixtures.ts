import {createId} from '../../domain/core/ids';
import type {ShippingLine} from '../../domain/shipping/records';

export const PADS = {productId: 'pads', sku: 'BP-1210', name: 'Brake pads', unit: 'set'} as const;

export function buildShippingLine(quantity: number, lockedQuantity: number): ShippingLine {
  return {...PADS, orderLineId: createId(), quantity, lockedQuantity};
}
