import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {addDays} from '../../domain/core/dates';
import {createId} from '../../domain/core/ids';
import type {InspectInput} from '../../domain/production/batchOperations';
import {sumDefects} from '../../domain/production/inspectionFindings';
import type {SavePlanInput} from '../../domain/production/planOperations';
import type {CheckResult} from '../../domain/production/records';
import type {QualityCheck} from '../../domain/routes/records';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';

export type PlanOptions = Pick<SavePlanInput, 'productId'> & Partial<SavePlanInput>;

export interface WorkOptions {
  /** Units. Defaults to all that the work order allows. */
  quantity?: number;
  worker?: StaffKey;
}

/** Creates a draft for stock and returns its id. The product needs a route. */
export async function createPlan(company: SimulatedCompany, options: PlanOptions): Promise<string> {
  const plan = await company.call('planner', 'production.save', {
    id: createId(),
    version: 0,
    quantity: 10,
    dueDate: addDays(company.getToday(), 7),
    warehouseId: DEFAULT_WAREHOUSE_ID,
    ...options,
  });
  return plan.id;
}

/** Returns the ids of the work orders, in step order. */
export async function releasePlan(company: SimulatedCompany, planId: string): Promise<string[]> {
  await company.call(
    'planner',
    'production.release',
    await company.readVersion('productionPlans', planId),
  );
  return (await company.readRecord('productionPlans', planId)).steps.map(step => step.workOrderId);
}

export async function drawMaterials(
  company: SimulatedCompany,
  workOrderId: string,
  {worker = 'worker', quantity}: WorkOptions = {},
): Promise<void> {
  await company.call(worker, 'production.drawMaterials', {id: workOrderId, quantity});
}

/** Returns the id of the batch. */
export async function reportOutput(
  company: SimulatedCompany,
  workOrderId: string,
  {worker = 'worker', ...report}: WorkOptions & {isRework?: boolean} = {},
): Promise<string> {
  return (await company.call(worker, 'production.reportOutput', {id: workOrderId, ...report})).id;
}

function buildPassingResult({id, kind, min, max}: QualityCheck): CheckResult {
  return kind === 'measure'
    ? {checkId: id, readings: [min ?? max ?? '0'], isConforming: null}
    : {checkId: id, readings: [], isConforming: true};
}

/** By default every check passes, the units in `defects` fail, and the rest pass. */
export async function inspectBatch(
  company: SimulatedCompany,
  batchId: string,
  overrides: Partial<InspectInput> = {},
): Promise<void> {
  const {version, checks} = await company.readRecord('batches', batchId);
  await company.call('inspector', 'production.inspectBatch', {
    id: batchId,
    version,
    failedQuantity: sumDefects(overrides.defects ?? []),
    checkResults: checks.map(buildPassingResult),
    isFullyChecked: true,
    ...overrides,
  });
}

/** Draws, reports and inspects every new unit that waits at the work order. */
export async function completeWorkOrder(
  company: SimulatedCompany,
  workOrderId: string,
  {worker, ...inspection}: Pick<WorkOptions, 'worker'> & Partial<InspectInput> = {},
): Promise<void> {
  if ((await company.readRecord('workOrders', workOrderId)).undrawnQuantity > 0) {
    await drawMaterials(company, workOrderId, {worker});
  }
  const batchId = await reportOutput(company, workOrderId, {worker});
  if ((await company.readRecord('batches', batchId)).status === 'pending') {
    await inspectBatch(company, batchId, inspection);
  }
}

/** Takes a draft or unstarted plan the whole way into stock. `inspections` holds overrides by step index. */
export async function producePlan(
  company: SimulatedCompany,
  planId: string,
  inspections: Partial<InspectInput>[] = [],
): Promise<void> {
  if ((await company.readRecord('productionPlans', planId)).status === 'draft') {
    await releasePlan(company, planId);
  }
  const {steps} = await company.readRecord('productionPlans', planId);
  for (const [stepIndex, {workOrderId}] of steps.entries()) {
    await completeWorkOrder(company, workOrderId, inspections[stepIndex]);
  }
}
