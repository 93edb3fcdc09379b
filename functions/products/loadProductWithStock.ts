import type {Product} from '../../domain/products/records';
import type {Stock} from '../../domain/stock/records';
import type {UnitOfWork} from '../core/UnitOfWork';

export function loadProductWithStock(store: UnitOfWork, id: string): Promise<[Product, Stock]> {
  return Promise.all([store.get('products', id), store.get('stock', id)]);
}
