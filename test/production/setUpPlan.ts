import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createPlan, drawMaterials, releasePlan, reportOutput} from '../../dev/scenarios/production';
import {createProduct, type ProductOptions} from '../../dev/scenarios/products';
import {saveRoute, type RouteOptions} from '../../dev/scenarios/routes';

interface PlanFixtureOptions extends Pick<RouteOptions, 'steps'> {
  quantity?: number;
  product?: ProductOptions;
  component?: ProductOptions;
}

/** Creates a product that takes 2 of one component, of which 100 are on hand at 5.00. */
export async function setUpRoutedProduct(
  company: SimulatedCompany,
  {steps, product, component}: PlanFixtureOptions = {},
) {
  const componentId = await createProduct(company, {
    name: 'Backing plate',
    unitCost: '5.00',
    onHand: 100,
    ...component,
  });
  const productId = await createProduct(company, {unitCost: null, ...product});
  await saveRoute(company, productId, {steps, bom: [{productId: componentId, quantityPerUnit: 2}]});
  return {productId, componentId};
}

/** Releases a plan, by default of 10 units and one step. `workOrderId` is the first step's. */
export async function setUpPlan(company: SimulatedCompany, options: PlanFixtureOptions = {}) {
  const {productId, componentId} = await setUpRoutedProduct(company, options);
  const planId = await createPlan(company, {productId, quantity: options.quantity ?? 10});
  const workOrderIds = await releasePlan(company, planId);
  return {productId, componentId, planId, workOrderIds, workOrderId: workOrderIds[0]!};
}

/** Also draws and reports all units of the first step, as the pending batch `batchId`. */
export async function setUpBatch(company: SimulatedCompany, options?: PlanFixtureOptions) {
  const fixture = await setUpPlan(company, options);
  await drawMaterials(company, fixture.workOrderId);
  return {...fixture, batchId: await reportOutput(company, fixture.workOrderId)};
}

/** Returns the open tasks of the record `id`. */
export async function readOpenTasks(company: SimulatedCompany, id: string) {
  return (await company.readRecords('tasks', {status: 'open'})).filter(
    task => task.source?.id === id,
  );
}
