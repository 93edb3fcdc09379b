import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {createCustomer} from '../../dev/scenarios/customers';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createPlan, drawMaterials, producePlan, releasePlan} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {receiveDelivery, savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {createAssembly} from '../../dev/scenarios/routes';
import {shipPlan} from '../../dev/scenarios/shipping';
import {addOpeningStock} from '../../dev/scenarios/stock';
import {reverseNote} from '../../dev/scenarios/stockDocs';
import {createSupplier} from '../../dev/scenarios/suppliers';
import type {LotReference} from '../../domain/quality/trace';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

function traceLot({productId, lotId}: LotReference, caller: StaffKey = 'admin') {
  return company.call(caller, 'quality.traceLot', {productId, lotId});
}

async function receiveLot(productId: string, quantity: number): Promise<LotReference> {
  return {productId, lotId: await addOpeningStock(company, {productId, quantity})};
}

async function makeLot(productId: string, quantity: number): Promise<LotReference> {
  const planId = await createPlan(company, {productId, quantity});
  await producePlan(company, planId);
  return (await company.call('planner', 'quality.getPlanLots', {id: planId})).outputLots[0]!;
}

async function shipToCustomer(name: string, productId: string, quantity: number) {
  const customerId = await createCustomer(company, {name});
  const order = await createClosedOrder(company, {customerId, lines: [{productId, quantity}]});
  return shipPlan(company, order.shippingPlanId);
}

describe('steel made into plates, then pads, then shipped', () => {
  let steelLot: LotReference;
  let unusedSteelLot: LotReference;
  let plateLot: LotReference;
  let padLot: LotReference;

  beforeAll(async () => {
    const steelId = await createProduct(company);
    const plateId = await createAssembly(company, {
      bom: [{productId: steelId, quantityPerUnit: 3}],
    });
    const padId = await createAssembly(company, {
      steps: [{name: 'Pressing'}, {name: 'Finishing'}],
      bom: [{productId: plateId, quantityPerUnit: 2}],
    });
    steelLot = await receiveLot(steelId, 60);
    unusedSteelLot = await receiveLot(steelId, 10);
    plateLot = await makeLot(plateId, 20);
    padLot = await makeLot(padId, 10);
    await shipToCustomer('Sahel Auto', padId, 4);
    await shipToCustomer('Andes Repuestos', padId, 5);
  });

  test('the shipped lot traces back to the component lots at every level', async () => {
    expect((await traceLot(padLot)).componentLots).toMatchObject([
      {lotId: plateLot.lotId, depth: 1, quantity: 20, kind: 'productionIn'},
      {lotId: steelLot.lotId, depth: 2, quantity: 60, kind: 'opening'},
    ]);
  });

  test("the shipped lot traces back to its plan's inspections", async () => {
    expect((await traceLot(padLot)).inspections).toMatchObject([
      {stepName: 'Pressing'},
      {stepName: 'Finishing'},
    ]);
  });

  test('the steel lot traces on to every customer', async () => {
    expect((await traceLot(steelLot)).deliveries).toMatchObject([
      {customerName: 'Andes Repuestos', lotId: padLot.lotId, quantity: 5},
      {customerName: 'Sahel Auto', lotId: padLot.lotId, quantity: 4},
    ]);
  });

  test('the steel lot traces on to what is still in stock', async () => {
    expect((await traceLot(steelLot)).remainingLots).toMatchObject([
      {lotId: padLot.lotId, quantity: 1},
    ]);
  });

  test('a lot that was not drawn reaches no customer', async () => {
    expect(await traceLot(unusedSteelLot)).toMatchObject({uses: [], deliveries: []});
  });

  test('an inspector sees no customer', async () => {
    expect((await traceLot(steelLot, 'inspector')).deliveries).toEqual([]);
  });

  test('a warehouse clerk can open neither the plan nor its inspections', async () => {
    expect(await traceLot(padLot, 'warehouseClerk')).toMatchObject({
      lot: {plan: {id: null}},
      inspections: [],
    });
  });

  test("another product's lot id is not found", async () => {
    await expectRefusal(traceLot({...padLot, lotId: steelLot.lotId}), 'core.notFound');
  });
});

describe('a bought lot', () => {
  let lot: LotReference;

  beforeAll(async () => {
    const productId = await createProduct(company);
    const supplierId = await createSupplier(company, {name: 'Ningbo Steel'});
    const orderId = await savePurchaseOrder(company, {
      supplierId,
      lines: [{productId, quantity: 10}],
    });
    lot = {productId, lotId: await receiveDelivery(company, orderId)};
  });

  test('traces back to its supplier', async () => {
    expect((await traceLot(lot)).lot).toMatchObject({partyName: 'Ningbo Steel', quantity: 10});
  });

  test('does not name its supplier to an inspector', async () => {
    expect((await traceLot(lot, 'inspector')).lot.partyName).toBe('');
  });
});

test('a reversed shipment is not a delivery', async () => {
  const lot = await receiveLot(await createProduct(company), 10);
  await reverseNote(company, await shipToCustomer('Baltic Parts', lot.productId, 4));
  expect(await traceLot(lot)).toMatchObject({deliveries: [], remainingLots: [{quantity: 10}]});
});

test('a plan that returned all it drew did not use the lot', async () => {
  const lot = await receiveLot(await createProduct(company), 10);
  const productId = await createAssembly(company, {
    bom: [{productId: lot.productId, quantityPerUnit: 1}],
  });
  const planId = await createPlan(company, {productId, quantity: 10});
  const [workOrderId] = await releasePlan(company, planId);
  await drawMaterials(company, workOrderId!);
  const {materials} = await company.readRecord('productionPlans', planId);

  await company.call('worker', 'production.returnMaterials', {
    id: workOrderId!,
    reason: '',
    lines: [{materialId: materials[0]!.id, quantity: 10}],
  });

  expect((await traceLot(lot)).uses).toEqual([]);
});
