import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';
import {ProductDetailScreen} from './ProductDetailScreen';
import {ProductFormScreen} from './ProductFormScreen';
import {ProductListScreen} from './ProductListScreen';

export type ProductsScreenParams = {
  ProductList: undefined;
  ProductDetail: RecordParams;
  /** With `isCopy`, the product `id` only prefills a new one. */
  ProductForm: EditorParams & {isCopy?: boolean};
};

export const productsScreens: ScreenTable<ProductsScreenParams> = {
  ProductList: ProductListScreen,
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
};
