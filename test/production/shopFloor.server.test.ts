import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {
  completeWorkOrder,
  createPlan,
  drawMaterials,
  inspectBatch,
  releasePlan,
  reportOutput,
} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {saveRoute} from '../../dev/scenarios/routes';
import {stockPlan} from '../../dev/scenarios/shipping';
import {addOpeningStock} from '../../dev/scenarios/stock';
import {expectRefusal} from '../support/expectRefusal';
import {readOpenTasks, setUpBatch, setUpPlan} from './setUpPlan';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

test('the work list filters by work center', async () => {
  const workCenter = {id: 'press', name: 'Press', minutesPerDay: 480};
  const workshop = await company.call('planner', 'routes.getWorkshop', {});
  await company.call('planner', 'routes.saveWorkshop', {...workshop, workCenters: [workCenter]});
  const {workOrderId} = await setUpPlan(company, {steps: [{workCenterId: workCenter.id}]});
  await setUpPlan(company);
  const {rows} = await company.call('worker', 'production.listWorkOrders', {
    queue: 'ready',
    workCenterId: workCenter.id,
  });
  expect(rows).toMatchObject([{id: workOrderId}]);
});

describe('drawing', () => {
  test('proposes the oldest lots', async () => {
    const {workOrderId, componentId} = await setUpPlan(company, {component: {onHand: 15}});
    const lotId = await addOpeningStock(company, {productId: componentId, quantity: 50});
    const {materials} = await company.call('worker', 'production.getWorkOrder', {id: workOrderId});
    expect(materials).toMatchObject([{proposedLots: [{quantity: 15}, {lotId, quantity: 5}]}]);
  });

  test('of two simultaneous draws of 6 from 10, one succeeds', async () => {
    const {workOrderId, productId, componentId} = await setUpPlan(company, {
      quantity: 3,
      component: {onHand: 10},
    });
    const otherIds = await releasePlan(
      company,
      await createPlan(company, {productId, quantity: 3}),
    );
    const outcomes = await Promise.allSettled(
      [workOrderId, ...otherIds].map(id => drawMaterials(company, id)),
    );
    expect(outcomes.map(outcome => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect((await company.readRecord('stock', componentId)).onHand).toBe(4);
  });

  test('is blocked by stock that is locked for a customer', async () => {
    const {workOrderId, componentId} = await setUpPlan(company, {component: {onHand: 50}});
    const {shippingPlanId} = await createClosedOrder(company, {
      lines: [{productId: componentId, quantity: 50}],
    });
    await stockPlan(company, shippingPlanId);
    await expectRefusal(drawMaterials(company, workOrderId), 'stock.notAvailable', {
      available: 0,
      needed: 20,
    });
  });

  test('takes nothing and lists every short component when some are short', async () => {
    const stockedId = await createProduct(company, {onHand: 10});
    const componentIds = [
      stockedId,
      await createProduct(company, {sku: 'SHIM', onHand: 4}),
      await createProduct(company, {sku: 'CLIP'}),
    ];
    const productId = await createProduct(company);
    await saveRoute(company, productId, {
      bom: componentIds.map(id => ({productId: id, quantityPerUnit: 1})),
    });
    const [workOrderId] = await releasePlan(company, await createPlan(company, {productId}));
    await expectRefusal(drawMaterials(company, workOrderId!), 'stock.severalNotAvailable', {
      shortages: 'SHIM (4 / 10), CLIP (0 / 10)',
    });
    expect((await company.readRecord('stock', stockedId)).onHand).toBe(10);
  });
});

describe('moving single components', () => {
  async function setUpDrawnMaterial() {
    const fixture = await setUpPlan(company);
    await drawMaterials(company, fixture.workOrderId);
    const {materials} = await company.readRecord('productionPlans', fixture.planId);
    const buildInput = (quantity: number, reason = '') => ({
      id: fixture.workOrderId,
      lines: [{materialId: materials[0]!.id, quantity}],
      reason,
    });
    return {...fixture, buildInput};
  }

  test('an extra draw takes a reason', async () => {
    const {buildInput, componentId} = await setUpDrawnMaterial();
    await expectRefusal(
      company.call('worker', 'production.drawExtra', buildInput(3)),
      'core.invalidInput',
      {field: 'reason'},
    );
    await company.call('worker', 'production.drawExtra', buildInput(3, 'Setting up the press'));
    expect((await company.readRecord('stock', componentId)).onHand).toBe(77);
  });

  test('a return comes back at the value drawn after the average has moved', async () => {
    const {buildInput, componentId} = await setUpDrawnMaterial();
    await addOpeningStock(company, {productId: componentId, quantity: 20, unitCost: '10.00'});
    await company.call('worker', 'production.returnMaterials', buildInput(4));
    expect(await company.readRecord('stock', componentId)).toMatchObject({
      stockCost: '620.00',
      lots: [{quantity: 84}, {quantity: 20}],
    });
  });

  test('spoiled material becomes a cost of the plan', async () => {
    const {buildInput, planId} = await setUpDrawnMaterial();
    await company.call('worker', 'production.spoilMaterials', buildInput(2, 'Dropped'));
    expect(
      (await company.call('planner', 'production.get', {id: planId})).costReport?.totalCost,
    ).toBe('10.00');
  });
});

describe('reporting', () => {
  test('a repeated request reports once', async () => {
    const {workOrderId: id} = await setUpPlan(company);
    await drawMaterials(company, id);
    await company.call('worker', 'production.reportOutput', {id, quantity: 4}, 'repeated');
    await company.call('worker', 'production.reportOutput', {id, quantity: 4}, 'repeated');
    expect((await company.readRecord('workOrders', id)).reportedQuantity).toBe(4);
  });

  test('at 0.50, workers who report 60 and 40 earn 30.00 and 20.00', async () => {
    const factory = await SimulatedCompany.create();
    const {workOrderId} = await setUpPlan(factory, {
      quantity: 100,
      steps: [{laborRate: '0.50'}],
      component: {onHand: 200},
    });
    await drawMaterials(factory, workOrderId);
    await reportOutput(factory, workOrderId, {quantity: 60});
    await reportOutput(factory, workOrderId, {quantity: 40, worker: 'secondWorker'});
    const period = {from: factory.getToday(), to: factory.getToday()};
    expect((await factory.call('worker', 'production.listOutput', {period})).totals).toEqual({
      batchCount: 1,
      quantity: 60,
      earnings: '30.00',
    });
    expect(
      (await factory.call('secondWorker', 'production.listOutput', {period})).totals?.earnings,
    ).toBe('20.00');
  });

  test('a planner lists a worker’s output', async () => {
    const {batchId} = await setUpBatch(company);
    const period = {from: company.getToday(), to: company.getToday()};
    const workerId = await company.getUserId('worker');
    const {rows} = await company.call('planner', 'production.listOutput', {period, workerId});
    expect(rows.map(row => row.id)).toContain(batchId);
  });

  test('a worker cannot list a colleague’s output', async () => {
    const period = {from: company.getToday(), to: company.getToday()};
    const workerId = await company.getUserId('secondWorker');
    await expectRefusal(
      company.call('worker', 'production.listOutput', {period, workerId}),
      'core.notFound',
    );
  });

  test('undoing moves the task from the inspector back to the worker', async () => {
    const {batchId, workOrderId} = await setUpBatch(company);
    await company.call('worker', 'production.undoReport', {id: batchId, version: 1});
    expect(await readOpenTasks(company, batchId)).toEqual([]);
    expect(await readOpenTasks(company, workOrderId)).toMatchObject([{type: 'production.report'}]);
  });

  test('only the worker who reported can undo', async () => {
    const {batchId} = await setUpBatch(company);
    await expectRefusal(
      company.call('admin', 'production.undoReport', {id: batchId, version: 1}),
      'core.ownerOnly',
    );
  });
});

describe('inspecting', () => {
  test('moves a batch from the inspection queue to the next step’s ready work', async () => {
    const {batchId, workOrderIds} = await setUpBatch(company, {steps: [{}, {}]});
    const listPendingIds = async () =>
      (await company.call('inspector', 'production.listPendingBatches', {})).rows.map(
        row => row.id,
      );
    expect(await listPendingIds()).toContain(batchId);
    await inspectBatch(company, batchId, {failedQuantity: 2});
    expect(await listPendingIds()).not.toContain(batchId);
    for (const caller of ['worker', 'planner'] as const) {
      const {rows} = await company.call(caller, 'production.listWorkOrders', {queue: 'ready'});
      expect(rows.filter(row => workOrderIds.includes(row.id))).toMatchObject([
        {stepIndex: 1, readyQuantity: 8},
      ]);
    }
  });

  test('only the last step puts units into stock, under an approved note', async () => {
    const {batchId, workOrderIds, productId, planId} = await setUpBatch(company, {
      quantity: 20,
      steps: [{}, {}],
    });
    await inspectBatch(company, batchId);
    await completeWorkOrder(company, workOrderIds[1]!, {failedQuantity: 2});
    const notes = (await company.readRecords('stockDocs', {kind: 'productionIn'})).filter(
      note => note.source?.id === planId,
    );
    expect(notes).toMatchObject([
      {status: 'approved', lines: [{quantity: 18, totalCost: '240.00'}]},
    ]);
    expect(await company.readRecord('stock', productId)).toMatchObject({
      onHand: 18,
      incoming: 0,
      unitCost: '13.3333',
    });
  });

  test('a batch is inspected once', async () => {
    const {batchId} = await setUpBatch(company);
    await inspectBatch(company, batchId);
    await expectRefusal(inspectBatch(company, batchId), 'production.notPending');
  });

  test('a reason outside the company’s list is refused, and the batch stays pending', async () => {
    const {batchId, planId} = await setUpBatch(company);
    const defects = [{reason: 'Unlisted', quantity: 1, disposition: 'scrap' as const}];
    await expectRefusal(inspectBatch(company, batchId, {defects}), 'production.unknownReason', {
      reason: 'Unlisted',
    });
    expect((await company.call('planner', 'production.get', {id: planId})).pendingBatch?.id).toBe(
      batchId,
    );
  });

  test('15 of 20 passing at once is a first-pass yield of 75%, whatever rework passes later', async () => {
    const {batchId, workOrderId, productId} = await setUpBatch(company, {quantity: 20});
    await inspectBatch(company, batchId, {
      defects: [
        {reason: 'Surface damage', quantity: 3, disposition: 'rework'},
        {reason: 'Crack', quantity: 2, disposition: 'scrap'},
      ],
    });
    await inspectBatch(company, await reportOutput(company, workOrderId));
    const period = {from: company.getToday(), to: company.getToday()};
    const {products} = await company.call('planner', 'quality.getReport', {period});
    expect(products.find(product => product.productId === productId)?.yieldPercent).toBe('75.0');
  });
});
