import assert from 'node:assert';
import {addDays} from '../../domain/core/dates';
import {
  completeWorkOrder,
  createPlan,
  drawMaterials,
  inspectBatch,
  producePlan,
  releasePlan,
  reportOutput,
} from '../scenarios/production';
import type {Sku} from './catalog';
import type {Demo, Scenario} from './timeline';

type Inspection = NonNullable<Parameters<typeof inspectBatch>[2]>;

function buildScrapInspection(reason: string, quantity: number): Inspection {
  return {defects: [{reason, quantity, disposition: 'scrap'}]};
}

const FINISHING_CHECK_RESULTS: Inspection['checkResults'] = [
  {checkId: 'thickness', readings: ['17.4', '17.5', '17.3', '17.6', '17.5'], isConforming: null},
  {checkId: 'flatness', readings: ['0.08', '0.11', '0.19', '0.09', '0.12'], isConforming: null},
  {checkId: 'marking', readings: [], isConforming: true},
];

function createStockPlan(
  {company, productIds}: Demo,
  sku: Sku,
  quantity: number,
  dueInDays: number,
): Promise<string> {
  return createPlan(company, {
    productId: productIds[sku],
    quantity,
    dueDate: addDays(company.getToday(), dueInDays),
  });
}

async function* runFinishedPadPlan(
  demo: Demo,
  daysAgo: number,
  quantity: number,
  crackedCount: number,
): Scenario {
  yield daysAgo;
  const planId = await createStockPlan(demo, 'BP-1210', quantity, 8);
  yield daysAgo - 5;
  await producePlan(demo.company, planId, [
    buildScrapInspection('Edge crack', crackedCount),
    {},
    {...buildScrapInspection('Out of flat', 3), checkResults: FINISHING_CHECK_RESULTS},
  ]);
}

async function* runPlanAwaitingInspection(demo: Demo): Scenario {
  const {company} = demo;
  yield 4;
  const [pressingId, curingId, finishingId] = await releasePlan(
    company,
    await createStockPlan(demo, 'BP-1210', 100, 10),
  );
  assert(pressingId && curingId && finishingId);
  await completeWorkOrder(company, pressingId, buildScrapInspection('Edge crack', 10));
  yield 2;
  await completeWorkOrder(company, curingId, {
    worker: 'secondWorker',
    ...buildScrapInspection('Out of flat', 5),
  });
  yield 0;
  await drawMaterials(company, finishingId);
  await reportOutput(company, finishingId);
}

async function* runPlanWithRework(demo: Demo): Scenario {
  const {company} = demo;
  yield 6;
  const [weldingId, rivetingId] = await releasePlan(
    company,
    await createStockPlan(demo, 'BS-2305', 1000, 11),
  );
  assert(weldingId && rivetingId);
  await completeWorkOrder(company, weldingId, {
    worker: 'secondWorker',
    ...buildScrapInspection('Weld porosity', 14),
  });
  yield 3;
  await drawMaterials(company, rivetingId);
  await inspectBatch(
    company,
    await reportOutput(company, rivetingId, {quantity: 300}),
    buildScrapInspection('Edge crack', 5),
  );
  yield 1;
  await inspectBatch(company, await reportOutput(company, rivetingId, {quantity: 312}), {
    defects: [{reason: 'Loose rivet', quantity: 7, disposition: 'rework'}],
  });
}

async function* runLatePlan(demo: Demo): Scenario {
  const {company} = demo;
  yield 5;
  const [weldingId] = await releasePlan(company, await createStockPlan(demo, 'SL-4820', 1500, 7));
  assert(weldingId);
  yield 1;
  await drawMaterials(company, weldingId, {quantity: 300, worker: 'secondWorker'});
  await reportOutput(company, weldingId, {worker: 'secondWorker'});
}

async function* runPlanClosedEarly(demo: Demo): Scenario {
  const {company} = demo;
  yield 30;
  const planId = await createStockPlan(demo, 'PL-1210', 2000, 6);
  const [mouldingId] = await releasePlan(company, planId);
  assert(mouldingId);
  await drawMaterials(company, mouldingId, {quantity: 1300});
  await inspectBatch(
    company,
    await reportOutput(company, mouldingId, {quantity: 1200}),
    buildScrapInspection('Edge crack', 18),
  );
  yield 27;
  const plan = await company.readVersion('productionPlans', planId);
  await company.call('planner', 'production.closeEarly', {
    ...plan,
    reason: 'The mould went for repair',
    leftovers: 'return',
  });
}

async function* runUnstartedPlans(demo: Demo): Scenario {
  const {company} = demo;
  yield 20;
  const plan = await company.readVersion(
    'productionPlans',
    await createStockPlan(demo, 'SL-4820', 500, 14),
  );
  await company.call('planner', 'production.cancel', {...plan, reason: 'Merged into a larger run'});
  yield 1;
  await releasePlan(company, await createStockPlan(demo, 'CF-8713', 1200, 20));
  await createStockPlan(demo, 'BP-1210', 1500, 28);
}

export function createProductionScenarios(demo: Demo): Scenario[] {
  return [
    runFinishedPadPlan(demo, 95, 300, 16),
    runFinishedPadPlan(demo, 52, 400, 11),
    runFinishedPadPlan(demo, 14, 350, 4),
    runPlanAwaitingInspection(demo),
    runPlanWithRework(demo),
    runLatePlan(demo),
    runPlanClosedEarly(demo),
    runUnstartedPlans(demo),
  ];
}
