import type {CatalogProduct} from '../../../domain/products/catalog';
import type {Reply} from '../../api/callOperation';

/** The catalogue's copy stands in until `products.get` has answered, and while offline. */
export type ShownProduct = CatalogProduct &
  Partial<Pick<Reply<'products.get'>, 'version' | 'photos' | 'lots'>>;
