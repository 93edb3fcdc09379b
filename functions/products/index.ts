import type {productsOperations} from '../../domain/products/operations';
import type {ServerModule} from '../core/serverModule';
import {logCatalogChange} from './catalogChanges';
import {getCatalogChanges, getCatalogPage, getProduct, listProducts} from './catalogQueries';
import {saveProduct, setArchived} from './productCommands';

export const productsServer: ServerModule<typeof productsOperations> = {
  handlers: {
    'products.save': saveProduct,
    'products.setArchived': setArchived,
    'products.get': getProduct,
    'products.list': listProducts,
    'products.getCatalogPage': getCatalogPage,
    'products.getCatalogChanges': getCatalogChanges,
  },
  triggers: {products: logCatalogChange, stock: logCatalogChange},
};
