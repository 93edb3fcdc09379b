import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createProduct} from '../../dev/scenarios/products';
import {savePurchaseOrder, type PurchaseOrderOptions} from '../../dev/scenarios/purchasing';

/** Places an order for 5 of a new product at 2.00. */
export async function placeOrderOfFive(
  company: SimulatedCompany,
  overrides: Partial<PurchaseOrderOptions> = {},
) {
  const productId = await createProduct(company);
  const orderId = await savePurchaseOrder(company, {
    lines: [{productId, quantity: 5}],
    ...overrides,
  });
  return {productId, orderId};
}

export async function readMoneyDocs(company: SimulatedCompany, orderId: string) {
  return (await company.call('buyer', 'purchasing.getOrder', {id: orderId})).moneyDocs;
}
