import {differenceBy, isEqual, omit, pick} from 'es-toolkit';
import {AppError} from '../../../domain/core/errors';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {validateInput} from '../../../domain/core/validation';
import type {ImportValues} from '../../../domain/importExport/importValues';
import {
  EMPTY_CARTON,
  getSkuKey,
  PRODUCT_LIMITS,
  productKeys,
} from '../../../domain/products/productFields';
import type {Carton} from '../../../domain/products/records';
import {addHistory} from '../../activity/history';
import type {Context} from '../../core/context';
import {createProduct, loadProductCount, updateProduct} from '../../products/productWrites';
import {findProductIdsBySku} from '../../products/skuIndex';
import {createProblem, toProblem} from '../problems';
import type {Importer, RowOutcome} from './importer';

type ProductValues = ImportValues['products'];

const CARTON_FIELDS = Object.keys(EMPTY_CARTON) as (keyof Carton)[];

function appendNewItems(storedItems: string[], items: string[] = []): string[] {
  return [...storedItems, ...differenceBy(items, storedItems, normalizeSearchText)];
}

async function addProduct(
  context: Context,
  {name = '', ...values}: ProductValues,
  existingId: string | undefined,
): Promise<RowOutcome> {
  if (existingId) {
    return createProblem('importExport.alreadyExists');
  }
  await createProduct(context, {
    ...omit(values, CARTON_FIELDS),
    name,
    carton: {...EMPTY_CARTON, ...pick(values, CARTON_FIELDS)},
  });
  return null;
}

/** OEM numbers and vehicle models are added to the product's own. Other values replace the stored ones. */
async function changeProduct(
  context: Context,
  {sku, ...values}: ProductValues,
  id: string | undefined,
): Promise<RowOutcome> {
  if (!id) {
    return createProblem('importExport.unknownSku', {sku});
  }
  const [product, {unitCost}] = await Promise.all([
    context.store.get('products', id),
    context.store.get('stock', id),
  ]);
  const changes = {
    ...omit(values, CARTON_FIELDS),
    carton: {...product.carton, ...pick(values, CARTON_FIELDS)},
    oemNumbers: appendNewItems(product.oemNumbers, values.oemNumbers),
    vehicleModels: appendNewItems(product.vehicleModels, values.vehicleModels),
  };
  if (isEqual({...product, unitCost, ...changes}, {...product, unitCost})) {
    return createProblem('importExport.unchanged');
  }
  validateInput(productKeys.oemNumbers, changes.oemNumbers);
  validateInput(productKeys.vehicleModels, changes.vehicleModels);
  await updateProduct(context, id, changes);
  addHistory(context, 'products', id, 'importExport.updated');
  return null;
}

export const productImporter: Importer<ProductValues> = {
  getKey: ({sku}) => getSkuKey(sku),

  async assertCapacity({store}, rowCount, {mode}) {
    if (mode === 'add' && (await loadProductCount(store)) + rowCount > PRODUCT_LIMITS.products) {
      throw new AppError('products.tooMany', {limit: PRODUCT_LIMITS.products});
    }
  },

  async writeRows(context, rows, {mode}) {
    const writeProduct = mode === 'add' ? addProduct : changeProduct;
    const [productIds] = await Promise.all([
      findProductIdsBySku(
        context.store,
        rows.map(row => row.sku),
      ),
      // Saves createProduct a round trip.
      loadProductCount(context.store),
    ]);
    return Promise.all(
      rows.map((row, index) => writeProduct(context, row, productIds[index]).catch(toProblem)),
    );
  },
};
