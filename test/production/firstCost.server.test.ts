import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createPlan, producePlan} from '../../dev/scenarios/production';
import {editProduct} from '../../dev/scenarios/products';
import {createAssembly} from '../../dev/scenarios/routes';
import {setUpPlan} from './setUpPlan';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

/** Makes 10 units, each of 2 components without a cost and 1.00 of labor. */
async function produceWithoutCost() {
  const fixture = await setUpPlan(company, {component: {unitCost: null}});
  await producePlan(company, fixture.planId);
  return fixture;
}

async function readCostReport(planId: string) {
  return (await company.call('planner', 'production.get', {id: planId})).costReport;
}

test('goods made from a component without a cost enter stock without one', async () => {
  const {productId} = await produceWithoutCost();
  expect(await company.readRecord('stock', productId)).toMatchObject({onHand: 10, unitCost: null});
});

test('the component’s first cost fills in the cost of a finished plan', async () => {
  const {componentId, planId} = await produceWithoutCost();
  await editProduct(company, componentId, {unitCost: '5.00'});
  expect(await readCostReport(planId)).toMatchObject({
    totalCost: '110.00',
    receivedCost: '110.00',
    unvaluedSkus: [],
  });
});

test('the component’s first cost reaches the stock and the order of a product two levels up', async () => {
  const {componentId, productId: subAssemblyId} = await produceWithoutCost();
  const productId = await createAssembly(company, {
    bom: [{productId: subAssemblyId, quantityPerUnit: 1}],
  });
  await producePlan(company, await createPlan(company, {productId}));
  const {orderId} = await createClosedOrder(company, {lines: [{productId, quantity: 4}]});
  await editProduct(company, componentId, {unitCost: '5.00'});
  expect((await company.readRecord('stock', productId)).stockCost).toBe('120.00');
  expect((await company.readRecord('orders', orderId)).lines).toMatchObject([{unitCost: '12.00'}]);
});

test('a cost typed for the goods first stands, and the difference is the plan’s variance', async () => {
  const {componentId, productId, planId} = await produceWithoutCost();
  await editProduct(company, productId, {unitCost: '10.00'});
  await editProduct(company, componentId, {unitCost: '5.00'});
  expect(await readCostReport(planId)).toMatchObject({
    receivedCost: '100.00',
    unreceivedCost: '10.00',
  });
});
