import {range} from 'es-toolkit';
import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {ROUTE_LIMITS} from '../../domain/routes/limits';
import {runCompanyTransaction} from '../../functions/core/transaction';
import {createProduct as insertProduct} from '../../functions/products/productWrites';
import {postOpeningStock} from '../../functions/stock/openingStock';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import {createProduct} from './products';
import {saveRoute} from './routes';

const INSPECTION_INTERVAL = 10;

/**
 * Creates a product of 30 steps at 1.00 and 200 components at 0.50, with `onHand` of each in stock.
 * Every tenth step is inspected. Returns the product's id.
 */
export async function createLargestRoute(
  company: SimulatedCompany,
  onHand: number,
): Promise<string> {
  const productId = await createProduct(company, {name: 'Complete axle', unitCost: null});
  const actor = {companyId: company.id, actorId: await company.getUserId('admin')};
  // One transaction takes a fraction of the time of 400 commands.
  const components = await runCompanyTransaction(company.environment, actor, async context => {
    const products = await Promise.all(
      range(ROUTE_LIMITS.bomLines).map(index =>
        insertProduct(context, {
          sku: `${productId.slice(0, 6)}-${index}`,
          name: `Axle part ${index + 1}`,
          unitCost: '0.50',
        }),
      ),
    );
    const lines = products.map(product => ({productId: product.id, quantity: onHand}));
    await postOpeningStock(context, {warehouseId: DEFAULT_WAREHOUSE_ID, lines});
    return products;
  });
  await saveRoute(company, productId, {
    steps: range(ROUTE_LIMITS.steps).map(index => ({
      needsInspection: (index + 1) % INSPECTION_INTERVAL === 0,
    })),
    bom: components.map(({id}, index) => ({
      productId: id,
      quantityPerUnit: 1,
      stepIndex: index % ROUTE_LIMITS.steps,
    })),
  });
  return productId;
}
