import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {CatalogProduct} from '../../../domain/products/catalog';
import type {SearchOptions} from '../../../domain/products/partIndex';
import {useCatalogStore} from './useCatalogStore';

export type {CatalogProduct};

export interface Catalog {
  /** In SKU order, archived ones included. Undefined until the catalogue is on the phone. */
  products: CatalogProduct[] | undefined;
  getProduct: (id: string) => CatalogProduct | undefined;
  /** Leaves out archived products unless `options.filter` is given. */
  search: (text: string, options?: SearchOptions<CatalogProduct>) => CatalogProduct[];
  /** Returns the unarchived products that have `partNumber` as their SKU or as an OEM number. */
  findByNumber: (partNumber: string) => CatalogProduct[];
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function isActiveProduct(product: CatalogProduct): boolean {
  return !product.isArchived;
}

/** Paints from the phone's copy, and refreshes on focus and after every command. Call it once per screen, not per row. */
export function useCatalog(): Catalog {
  const store = useCatalogStore();
  const products = useStore(store.state, state => state.products);
  // The query holds no data. It ties the refresh to the invalidation that follows every command.
  const {error, refetch} = useQuery({
    queryKey: ['catalog'],
    queryFn: () => store.refresh().then(() => null),
    initialData: null,
    persister: undefined,
    subscribed: useIsFocused(),
  });
  return useMemo(
    () => ({
      products,
      getProduct: id => store.index.getPart(id),
      search: (text, options) => store.index.search(text, {filter: isActiveProduct, ...options}),
      findByNumber: partNumber => store.index.findByNumber(partNumber).filter(isActiveProduct),
      error,
      refetch,
    }),
    [store, products, error, refetch],
  );
}
