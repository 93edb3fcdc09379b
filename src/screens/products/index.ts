import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';

export type ProductsScreenParams = {
  ProductList: undefined;
  ProductDetail: RecordParams;
  ProductForm: EditorParams;
};

export const productsScreens: ScreenTable<ProductsScreenParams> = {};
