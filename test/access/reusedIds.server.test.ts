import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createCompletedOrder, openAfterSale} from '../../dev/scenarios/afterSales';
import {listFindings} from '../../dev/scenarios/integrity';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createPlan} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {createAssembly} from '../../dev/scenarios/routes';
import {purchaseShortfall, raiseOutbound} from '../../dev/scenarios/shipping';

// A phone chooses the id of a new record, and can choose one that another collection already uses.

let company: SimulatedCompany;
let lines: {productId: string; quantity: number}[];

beforeAll(async () => {
  company = await SimulatedCompany.create();
  lines = [{productId: await createProduct(company, {onHand: 100}), quantity: 10}];
});

test("a purchase order with a case's id does not show that case's refund", async () => {
  const {orderId} = await createCompletedOrder(company, {lines});
  const {caseId} = await openAfterSale(company, orderId, {type: 'refund', amount: '10.00'});
  await savePurchaseOrder(company, {id: caseId, lines});
  expect(
    (await company.call('buyer', 'purchasing.getOrder', {id: caseId})).moneyDocs,
  ).toMatchObject([{purpose: 'purchase'}]);
});

test("cancelling a purchase order with a shipment's id leaves the outbound note pending", async () => {
  const {shippingPlanId} = await createClosedOrder(company, {lines});
  const noteId = await raiseOutbound(company, shippingPlanId);
  await savePurchaseOrder(company, {id: shippingPlanId, lines});
  await company.call('buyer', 'purchasing.cancelOrder', {
    id: shippingPlanId,
    version: 1,
    reason: 'Not needed',
  });
  expect((await company.readRecord('stockDocs', noteId)).status).toBe('pending');
});

test("cancelling a production plan with a shipment's id leaves the shipment's purchase plan open", async () => {
  const productId = await createAssembly(company);
  const {shippingPlanId} = await createClosedOrder(company, {lines: [{productId, quantity: 10}]});
  const purchasePlanId = await purchaseShortfall(company, shippingPlanId);
  await createPlan(company, {id: shippingPlanId, productId});
  await company.call('planner', 'production.cancel', {
    id: shippingPlanId,
    version: 1,
    reason: 'Not needed',
  });
  expect((await company.readRecord('purchasePlans', purchasePlanId)).status).toBe('open');
});

test('the data check does not mix up the documents of two records with one id', async () => {
  const {shippingPlanId} = await createClosedOrder(company, {lines});
  await raiseOutbound(company, shippingPlanId);
  await savePurchaseOrder(company, {id: shippingPlanId, lines});
  expect(await listFindings(company)).toEqual([]);
});
