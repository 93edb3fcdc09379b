import type {Decimal} from '../../domain/core/decimal';
import {createId} from '../../domain/core/ids';
import type {SavedRecord} from '../../domain/core/records';
import type {RouteStep, WorkshopSettings} from '../../domain/routes/records';
import type {SaveRouteInput} from '../../domain/routes/schemas';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import {createProduct, type ProductOptions} from './products';

export interface RouteOptions {
  /** Defaults to one step. */
  steps?: Partial<RouteStep>[];
  bom?: {productId: string; quantityPerUnit: Decimal | number; stepIndex?: number}[];
}

export function buildRouteStep(overrides: Partial<RouteStep> = {}, index = 0): RouteStep {
  return {
    id: createId(),
    name: `Step ${index + 1}`,
    workCenterId: null,
    minutesPerUnit: '1',
    laborRate: '1.00',
    instructions: '',
    needsInspection: true,
    aql: null,
    checks: [],
    ...overrides,
  };
}

/** Builds the input that creates the route of `productId`. */
export function buildRouteInput(
  productId: string,
  {steps: stepOverrides = [{}], bom = []}: RouteOptions = {},
): SaveRouteInput {
  const steps = stepOverrides.map(buildRouteStep);
  return {
    id: productId,
    version: 0,
    steps,
    bom: bom.map(line => ({
      id: createId(),
      productId: line.productId,
      stepId: steps[line.stepIndex ?? 0]?.id ?? createId(),
      quantityPerUnit: String(line.quantityPerUnit),
    })),
  };
}

/** Creates or replaces the route of `productId`. */
export async function saveRoute(
  company: SimulatedCompany,
  productId: string,
  options?: RouteOptions,
): Promise<SavedRecord> {
  const {version} = await company.call('planner', 'routes.get', {id: productId});
  return company.call('planner', 'routes.save', {...buildRouteInput(productId, options), version});
}

/** Creates a product with a route and, by default, no cost of its own. Returns its id. */
export async function createAssembly(
  company: SimulatedCompany,
  {steps, bom, ...product}: RouteOptions & ProductOptions = {},
): Promise<string> {
  const productId = await createProduct(company, {unitCost: null, ...product});
  await company.call('planner', 'routes.save', buildRouteInput(productId, {steps, bom}));
  return productId;
}

export async function saveWorkshop(
  company: SimulatedCompany,
  changes: Partial<WorkshopSettings>,
): Promise<SavedRecord> {
  const workshop = await company.call('planner', 'routes.getWorkshop', {});
  return company.call('planner', 'routes.saveWorkshop', {...workshop, ...changes});
}
