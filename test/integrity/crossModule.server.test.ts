import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createPlan, releasePlan, reportOutput} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {
  enterDelivery,
  savePurchaseOrder,
  type PurchaseOrderOptions,
} from '../../dev/scenarios/purchasing';
import {createAssembly} from '../../dev/scenarios/routes';
import {stockPlan} from '../../dev/scenarios/shipping';
import {addWarehouse} from '../../dev/scenarios/stock';
import {rejectNote} from '../../dev/scenarios/stockDocs';
import {readReasonInput} from '../shipping/serverFixtures';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

test('closing a production plan early cancels the purchase of its components', async () => {
  const componentId = await createProduct(company);
  const productId = await createAssembly(company, {
    bom: [{productId: componentId, quantityPerUnit: 1}],
  });
  const planId = await createPlan(company, {productId});
  await releasePlan(company, planId);
  const [purchasePlan] = await company.call('planner', 'planning.coverShortages', {id: planId});
  await company.call('planner', 'production.closeEarly', {
    ...(await readReasonInput(company, 'productionPlans', planId)),
    leftovers: 'return',
  });
  expect((await company.readRecord('purchasePlans', purchasePlan.id)).status).toBe('cancelled');
});

test('a production plan kept for stock leaves the supplies of its shipping plan', async () => {
  const productId = await createAssembly(company);
  const {orderId, shippingPlanId} = await createClosedOrder(company, {
    lines: [{productId, quantity: 5}],
  });
  await stockPlan(company, shippingPlanId);
  const {plans} = await company.call('warehouseClerk', 'shipping.generateProductionPlans', {
    id: shippingPlanId,
  });
  const [workOrderId] = await releasePlan(company, plans[0].id);
  await reportOutput(company, workOrderId);
  await company.call(
    'salesperson',
    'orders.cancel',
    await readReasonInput(company, 'orders', orderId),
  );
  await company.call(
    'planner',
    'production.keepForStock',
    await company.readVersion('productionPlans', plans[0].id),
  );
  expect((await company.readRecord('shippingPlans', shippingPlanId)).supplies).toEqual([]);
});

describe('a rejected delivery', () => {
  async function readStatusAfterEdit(changes: Partial<PurchaseOrderOptions>) {
    const lines = [{productId: await createProduct(company), quantity: 5}];
    const id = await savePurchaseOrder(company, {lines});
    const noteId = await enterDelivery(company, id);
    await rejectNote(company, noteId);
    const {version, supplierId} = await company.readRecord('purchaseOrders', id);
    await savePurchaseOrder(company, {id, version, supplierId, lines, ...changes});
    return (await company.readRecord('stockDocs', noteId)).status;
  }

  test('is withdrawn when its product leaves the order', async () => {
    const lines = [{productId: await createProduct(company), quantity: 5}];
    expect(await readStatusAfterEdit({lines})).toBe('withdrawn');
  });

  test('is withdrawn when the order moves to another warehouse', async () => {
    expect(await readStatusAfterEdit({warehouseId: await addWarehouse(company, 'Depot')})).toBe(
      'withdrawn',
    );
  });

  test('is kept by any other edit', async () => {
    expect(await readStatusAfterEdit({note: 'Call ahead'})).toBe('rejected');
  });
});
