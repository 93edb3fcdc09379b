import {useMemo} from 'react';
import {SEARCH_RESULT_LIMIT} from '../../../domain/products/partIndex';
import {useCatalog, type Catalog, type CatalogProduct} from './useCatalog';

export interface CatalogSearch extends Pick<Catalog, 'error' | 'refetch'> {
  /** Undefined until the catalogue is on the phone. */
  data: CatalogProduct[] | undefined;
  isCatalogEmpty: boolean;
  /** True when more products may match than `data` holds. */
  isTruncated: boolean;
}

/** A RowList source of the products that pass `filter` and match `text`. Empty text lists them all. */
export function useCatalogSearch(
  text: string,
  filter: (product: CatalogProduct) => boolean,
): CatalogSearch {
  const {products, search, error, refetch} = useCatalog();
  const hasText = text.trim() !== '';
  const data = useMemo(
    () => products && (hasText ? search(text, {filter}) : products.filter(filter)),
    [products, search, hasText, text, filter],
  );
  return {
    data,
    error,
    refetch,
    isCatalogEmpty: products?.length === 0,
    isTruncated: hasText && data?.length === SEARCH_RESULT_LIMIT,
  };
}
