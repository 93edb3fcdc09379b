import {createId} from '../../domain/core/ids';
import {DEFAULT_PRODUCT_FIELDS, type ProductFields} from '../../domain/products/productFields';
import {toSaveProductInput} from '../../domain/products/saveInput';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import {addOpeningStock} from './stock';

export interface ProductOptions extends Partial<ProductFields> {
  /** Opening stock in `warehouseId`, or in the default warehouse. */
  onHand?: number;
  warehouseId?: string;
}

/** Returns the product's id. Pass `unitCost: null` for an unknown cost. */
export async function createProduct(
  company: SimulatedCompany,
  {onHand = 0, warehouseId, ...fields}: ProductOptions = {},
): Promise<string> {
  const id = createId();
  await company.call('admin', 'products.save', {
    ...DEFAULT_PRODUCT_FIELDS,
    id,
    version: 0,
    sku: `BP-${id.slice(0, 8).toUpperCase()}`,
    name: 'Ceramic brake pads, front',
    carton: {
      lengthCm: '50',
      widthCm: '40',
      heightCm: '30',
      unitsPerCarton: 20,
      netKg: '10',
      grossKg: '11',
    },
    hsCode: '8708.30',
    origin: 'CN',
    unitCost: '3.00',
    listPrice: '5.00',
    ...fields,
  });
  if (onHand > 0) {
    await addOpeningStock(company, {productId: id, quantity: onHand, warehouseId});
  }
  return id;
}

export async function editProduct(
  company: SimulatedCompany,
  id: string,
  changes: Partial<ProductFields>,
): Promise<void> {
  const product = await company.readRecord('products', id);
  await company.call('admin', 'products.save', {...toSaveProductInput(product), ...changes});
}
