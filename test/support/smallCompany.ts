import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createCompletedOrder, openAfterSale} from '../../dev/scenarios/afterSales';
import {collectItem} from '../../dev/scenarios/collections';
import {convertLead, createLead} from '../../dev/scenarios/leads';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {
  drawMaterials,
  inspectBatch,
  releasePlan,
  reportOutput,
} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {createPurchasePlan, enterDelivery, savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {createQuote} from '../../dev/scenarios/quotes';
import {createAssembly} from '../../dev/scenarios/routes';
import {stockPlan} from '../../dev/scenarios/shipping';

/** SO-0001: 10 PAD with the deposit paid. Of MP-0001, 4 are in stock, 3 await inspection and 3 are not reported. */
async function startMadeToOrderSale(company: SimulatedCompany, customerId: string, padId: string) {
  const {shippingPlanId, collectionItemIds} = await createClosedOrder(company, {
    customerId,
    lines: [{productId: padId, quantity: 10, unitPrice: '20.00'}],
  });
  await collectItem(company, collectionItemIds[0], {bankFee: '1.00'});
  await stockPlan(company, shippingPlanId);
  const {plans} = await company.call('warehouseClerk', 'shipping.generateProductionPlans', {
    id: shippingPlanId,
  });
  const [workOrderId] = await releasePlan(company, plans[0].id);
  await drawMaterials(company, workOrderId);
  await inspectBatch(company, await reportOutput(company, workOrderId, {quantity: 4}));
  await reportOutput(company, workOrderId, {quantity: 3});
  await stockPlan(company, shippingPlanId);
}

/** SO-0002: 5 STEEL, completed. The return of 2 awaits approval. */
async function startReturn(company: SimulatedCompany, customerId: string, steelId: string) {
  const {orderId} = await createCompletedOrder(company, {
    customerId,
    lines: [{productId: steelId, quantity: 5}],
  });
  await openAfterSale(company, orderId, {
    type: 'return',
    lines: [{productId: steelId, quantity: 2}],
  });
}

/** PO-0001: 30 STEEL at 2.00. The delivery and the payable await approval. */
async function startPurchase(company: SimulatedCompany, steelId: string) {
  const lines = [{productId: steelId, quantity: 30}];
  const planId = await createPurchasePlan(company, {lines});
  await enterDelivery(company, await savePurchaseOrder(company, {planIds: [planId], lines}));
}

/** Builds a company with two products and unfinished work in every module. A PAD takes 2 STEEL and 1.00 of labor. */
export async function buildSmallCompany() {
  const company = await SimulatedCompany.create();
  const steelId = await createProduct(company, {sku: 'STEEL', unitCost: '3.00', onHand: 100});
  const padId = await createAssembly(company, {
    sku: 'PAD',
    bom: [{productId: steelId, quantityPerUnit: 2}],
  });
  const customerId = await convertLead(company, await createLead(company));
  await createQuote(company, {customerId, lines: [{productId: steelId, quantity: 8}]});
  await startMadeToOrderSale(company, customerId, padId);
  await startReturn(company, customerId, steelId);
  await startPurchase(company, steelId);
  return company;
}
