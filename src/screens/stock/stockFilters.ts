import type {CatalogProduct} from '../../../domain/products/catalog';
import {getLevel} from '../../../domain/stock/levels';

export const STOCK_FILTER_NAMES = [
  'stocked',
  'locked',
  'incoming',
  'outOfStock',
  'unvalued',
  'all',
] as const;

export type StockFilterName = (typeof STOCK_FILTER_NAMES)[number];

/** An archived product is listed for as long as it has stock. */
export function matchesStockFilter(
  product: CatalogProduct,
  filterName: StockFilterName,
  warehouseId?: string,
): boolean {
  const {onHand, locked} = getLevel(product, warehouseId);
  switch (filterName) {
    case 'stocked':
      // Incoming quantities are company-wide.
      return onHand > 0 || (warehouseId === undefined && product.incoming > 0);
    case 'locked':
      return locked > 0;
    case 'incoming':
      return product.incoming > 0;
    case 'outOfStock':
      return onHand === 0 && !product.isArchived;
    case 'unvalued':
      return onHand > 0 && product.unitCost === null;
    case 'all':
      return onHand > 0 || !product.isArchived;
  }
}
