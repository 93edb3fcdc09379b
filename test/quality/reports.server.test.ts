import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {
  createPlan,
  drawMaterials,
  inspectBatch,
  producePlan,
  releasePlan,
  reportOutput,
} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {createAssembly, saveWorkshop, type RouteOptions} from '../../dev/scenarios/routes';
import {addDays} from '../../domain/core/dates';
import {expectRefusal} from '../support/expectRefusal';

const UNUSUAL_REASONS = ['__proto__', '裂纹 0.2 `mm`/"x"\\'];

let company: SimulatedCompany;
let daysAgo = 100;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  await saveWorkshop(company, {defectReasons: ['Crack', 'Burr', ...UNUSUAL_REASONS]});
});

function advanceOneDay() {
  daysAgo -= 1;
  company.setDaysAgo(daysAgo);
}

// Each test reports on a day of its own.
beforeEach(advanceOneDay);

function buildDayInput(date = company.getToday()) {
  return {period: {from: date, to: date}};
}

function getQualityReport(date?: string) {
  return company.call('planner', 'quality.getReport', buildDayInput(date));
}

function getShopFloorReport(caller: StaffKey = 'planner') {
  return company.call(caller, 'quality.getShopFloorReport', buildDayInput());
}

async function startPlan(quantity: number, route: RouteOptions = {}) {
  const productId = await createAssembly(company, route);
  const planId = await createPlan(company, {productId, quantity});
  const [workOrderId] = await releasePlan(company, planId);
  return {productId, planId, workOrderId: workOrderId!};
}

describe('yield', () => {
  test('15 of 20 passing the first time is 75%, whatever rework recovers', async () => {
    const {workOrderId} = await startPlan(20);
    await inspectBatch(company, await reportOutput(company, workOrderId), {
      defects: [
        {reason: 'Burr', quantity: 3, disposition: 'rework'},
        {reason: 'Crack', quantity: 2, disposition: 'scrap'},
      ],
    });
    await inspectBatch(company, await reportOutput(company, workOrderId, {isRework: true}));

    expect(await getQualityReport()).toMatchObject({inspectedQuantity: 20, yieldPercent: '75.0'});
  });

  test("a product's yield is the product of its steps' yields", async () => {
    const {planId} = await startPlan(100, {steps: [{}, {}, {}]});
    await producePlan(company, planId, [
      {failedQuantity: 10},
      {failedQuantity: 5},
      {failedQuantity: 5},
    ]);

    expect((await getQualityReport()).products).toMatchObject([
      {
        yieldPercent: '80.0',
        steps: [{yieldPercent: '90.0'}, {yieldPercent: '94.4'}, {yieldPercent: '94.1'}],
      },
    ]);
  });

  test('a step without inspection is left out', async () => {
    const {planId} = await startPlan(10, {steps: [{needsInspection: false}, {name: 'Finishing'}]});
    await producePlan(company, planId);
    expect((await getQualityReport()).products).toMatchObject([{steps: [{stepName: 'Finishing'}]}]);
  });

  test('a batch counts on the day of its inspection', async () => {
    const {workOrderId} = await startPlan(10);
    const batchId = await reportOutput(company, workOrderId);
    const reportDate = company.getToday();
    advanceOneDay();
    await inspectBatch(company, batchId);

    expect((await getQualityReport(reportDate)).yieldPercent).toBeNull();
    expect((await getQualityReport()).yieldPercent).toBe('100.0');
  });

  test('more batches on the same day cost no more reads', async () => {
    const {workOrderId} = await startPlan(2);
    await inspectBatch(company, await reportOutput(company, workOrderId, {quantity: 1}));
    const usage = await company.measureUsage(() => getQualityReport());
    await inspectBatch(company, await reportOutput(company, workOrderId, {quantity: 1}));

    expect(await company.measureUsage(() => getQualityReport())).toEqual(usage);
  });

  test('a period of more than 366 days is refused', async () => {
    const period = {from: '2026-01-01', to: addDays('2026-01-01', 366)};
    await expectRefusal(
      company.call('planner', 'quality.getReport', {period}),
      'quality.periodTooLong',
    );
  });
});

describe('the inspection list', () => {
  async function inspectTwoProducts() {
    const [first, second] = [await startPlan(10), await startPlan(20)];
    await inspectBatch(company, await reportOutput(company, first.workOrderId));
    await inspectBatch(
      company,
      await reportOutput(company, second.workOrderId, {worker: 'secondWorker'}),
    );
    return {firstProductId: first.productId};
  }

  async function listInspections(caller: StaffKey, productId?: string) {
    return (await company.call(caller, 'quality.listInspections', {...buildDayInput(), productId}))
      .rows;
  }

  test('holds the batches inspected in the period', async () => {
    await inspectTwoProducts();
    expect(await listInspections('inspector')).toHaveLength(2);
  });

  test('filters by product', async () => {
    const {firstProductId} = await inspectTwoProducts();
    expect(await listInspections('inspector', firstProductId)).toMatchObject([
      {passedQuantity: 10},
    ]);
  });

  test('shows a worker only their own batches', async () => {
    const {firstProductId} = await inspectTwoProducts();
    expect(await listInspections('secondWorker')).toMatchObject([{passedQuantity: 20}]);
    expect(await listInspections('secondWorker', firstProductId)).toEqual([]);
  });
});

describe('the inspections of one defect reason', () => {
  beforeEach(async () => {
    const {planId} = await startPlan(20, {steps: [{}, {}, {}]});
    await producePlan(company, planId, [
      {defects: [{reason: 'Crack', quantity: 2, disposition: 'scrap'}]},
      {failedQuantity: 1},
    ]);
  });

  async function listStepNames(caller: StaffKey, defectReason: string) {
    const input = {...buildDayInput(), defectReason};
    const {rows} = await company.call(caller, 'quality.listInspections', input);
    return rows.map(row => row.stepName);
  }

  test.each([
    ['Crack', ['Step 1']],
    ['', ['Step 2']],
  ])('%j lists the batches of %j', async (defectReason, expectedStepNames) => {
    expect(await listStepNames('inspector', defectReason)).toEqual(expectedStepNames);
  });

  test('show a worker only their own batches', async () => {
    expect(await listStepNames('worker', 'Crack')).toEqual(['Step 1']);
    expect(await listStepNames('secondWorker', 'Crack')).toEqual([]);
  });
});

describe('defects', () => {
  test('are ranked by pieces, with scrap and rework added up', async () => {
    const {workOrderId} = await startPlan(20);
    await inspectBatch(company, await reportOutput(company, workOrderId), {
      defects: [
        {reason: 'Burr', quantity: 3, disposition: 'rework'},
        {reason: 'Crack', quantity: 2, disposition: 'scrap'},
        {reason: 'Crack', quantity: 2, disposition: 'rework'},
      ],
    });

    expect((await getQualityReport()).defects).toEqual([
      {reason: 'Crack', quantity: 4, scrappedQuantity: 2, reworkQuantity: 2},
      {reason: 'Burr', quantity: 3, scrappedQuantity: 0, reworkQuantity: 3},
    ]);
  });

  test.each(UNUSUAL_REASONS)('the reason %s stays as written across batches', async reason => {
    const {planId} = await startPlan(10, {steps: [{}, {}]});
    const inspection = {defects: [{reason, quantity: 1, disposition: 'scrap' as const}]};
    await producePlan(company, planId, [inspection, inspection]);
    expect((await getQualityReport()).defects).toMatchObject([{reason, quantity: 2}]);
  });
});

describe('earnings', () => {
  async function reportAsTwoWorkers() {
    const {workOrderId} = await startPlan(100, {steps: [{laborRate: '0.50'}]});
    await reportOutput(company, workOrderId, {quantity: 60});
    return reportOutput(company, workOrderId, {quantity: 40, worker: 'secondWorker'});
  }

  test('60 and 40 units at 0.50 earn 30.00 and 20.00', async () => {
    await reportAsTwoWorkers();
    expect((await getShopFloorReport()).workers).toMatchObject([
      {workerId: await company.getUserId('worker'), earnings: '30.00'},
      {workerId: await company.getUserId('secondWorker'), earnings: '20.00'},
    ]);
  });

  test('an undone report earns nothing', async () => {
    const batchId = await reportAsTwoWorkers();
    await company.call(
      'secondWorker',
      'production.undoReport',
      await company.readVersion('batches', batchId),
    );
    expect((await getShopFloorReport()).workers).toMatchObject([{earnings: '30.00'}]);
  });

  test('a worker sees only their own', async () => {
    await reportAsTwoWorkers();
    expect((await getShopFloorReport('secondWorker')).workers).toMatchObject([{earnings: '20.00'}]);
  });

  test('an inspector sees neither earnings nor costs', async () => {
    await reportAsTwoWorkers();
    expect(JSON.stringify(await getShopFloorReport('inspector'))).not.toMatch(/earning|cost/i);
  });
});

describe('plan costs', () => {
  async function startPadPlan() {
    const plateId = await createProduct(company, {unitCost: '5.00', onHand: 200});
    return startPlan(100, {
      steps: [{laborRate: '1.00'}, {laborRate: '2.00'}, {laborRate: '3.00'}],
      bom: [{productId: plateId, quantityPerUnit: 2}],
    });
  }

  test('work in progress is the material drawn plus the labor reported', async () => {
    const {planId, workOrderId} = await startPadPlan();
    await drawMaterials(company, workOrderId);
    await reportOutput(company, workOrderId, {quantity: 40});

    const {workInProgress} = await getShopFloorReport();

    expect(workInProgress.find(plan => plan.id === planId)?.totalCost).toBe('1040.00');
  });

  test("a product's finished plans show the unit cost beside the planned one", async () => {
    const {planId, productId} = await startPadPlan();
    await producePlan(company, planId, [
      {failedQuantity: 10},
      {failedQuantity: 5},
      {failedQuantity: 5},
    ]);

    const plans = await company.call('planner', 'quality.listFinishedPlans', {id: productId});

    expect(plans).toMatchObject([{id: planId, unitCost: '19.1875', plannedUnitCost: '16.00'}]);
  });
});
