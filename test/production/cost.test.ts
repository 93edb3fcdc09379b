import {buildPlanCostReport} from '../../domain/production/costReport';
import {getWorkInProgressCost} from '../../domain/production/planCost';
import {SimulatedPlan} from './SimulatedPlan';

const TWO_AT_FIVE = [{quantityPerUnit: '2', unitCost: '5.00'}];

/** 100 planned; 90 pass the first step and 85 the second. */
function startThreeStepPlan() {
  const simulation = new SimulatedPlan({
    quantity: 100,
    steps: [{laborRate: '1.00'}, {laborRate: '2.00'}, {laborRate: '3.00'}],
    bom: TWO_AT_FIVE,
  });
  simulation.produceBatch(0, 100, 90);
  simulation.produceBatch(1, 90, 85);
  return simulation;
}

function createOneStepPlan(quantity: number) {
  return new SimulatedPlan({quantity, steps: [{laborRate: '6.00'}], bom: TWO_AT_FIVE});
}

function getReceiptCosts(simulation: SimulatedPlan) {
  return simulation.receipts.map(receipt => receipt.totalCost);
}

describe('a plan of 100 that passes 90, 85 and 80', () => {
  const simulation = startThreeStepPlan();
  simulation.produceBatch(2, 85, 80);
  const report = buildPlanCostReport(simulation.plan);

  test('draws 200 components and puts 80 units into stock', () => {
    expect(simulation.plan).toMatchObject({
      status: 'done',
      receivedQuantity: 80,
      materials: [{drawnQuantity: 200}],
    });
  });

  test('costs 1,535.00, or 19.1875 a unit against a planned 16.00', () => {
    expect(report).toMatchObject({
      totalCost: '1535.00',
      unitCost: '19.1875',
      plannedUnitCost: '16.00',
    });
  });

  test('is 255.00 over plan, all of it scrap', () => {
    expect(report.variance).toMatchObject({
      varianceCost: '255.00',
      lines: [
        {kind: 'scrap', stepName: 'Step 1', quantity: 10, varianceCost: '110.00'},
        {kind: 'scrap', stepName: 'Step 3', quantity: 5, varianceCost: '80.00'},
        {kind: 'scrap', stepName: 'Step 2', quantity: 5, varianceCost: '65.00'},
      ],
    });
  });

  test('gives each work order its own and its cumulative cost', () => {
    expect(report.steps).toMatchObject([
      {ownCost: '1100.00', cumulativeCost: '1100.00', cumulativeUnitCost: '12.2222'},
      {ownCost: '180.00', cumulativeCost: '1280.00', cumulativeUnitCost: '15.0588'},
      {ownCost: '255.00', cumulativeCost: '1535.00', cumulativeUnitCost: '19.1875'},
    ]);
  });
});

describe('receipts', () => {
  test('last-step batches of 40/40 and 45/40 enter stock at 722.35 and 812.65', () => {
    const simulation = startThreeStepPlan();
    simulation.produceBatch(2, 40, 40);
    simulation.produceBatch(2, 45, 40);
    expect(getReceiptCosts(simulation)).toEqual(['722.35', '812.65']);
  });

  test('material drawn and later returned does not inflate an early receipt', () => {
    const simulation = createOneStepPlan(100);
    simulation.drawMaterials(0);
    simulation.drawExtra('C0', 20);
    simulation.produceBatch(0, 95);
    simulation.settleMaterial('return', 'C0', 20);
    simulation.produceBatch(0, 5);
    expect(getReceiptCosts(simulation)).toEqual(['1520.00', '80.00']);
  });

  test('the last receipt carries leftovers that are spoiled', () => {
    const simulation = createOneStepPlan(10);
    simulation.drawExtra('C0', 23);
    simulation.inspectBatch(simulation.reportOutput(0, 10), {leftovers: 'spoil'});
    expect(getReceiptCosts(simulation)).toEqual(['175.00']);
  });

  test('a plan that ends without a last receipt keeps the rest as its variance', () => {
    const simulation = createOneStepPlan(10);
    simulation.produceBatch(0, 8);
    simulation.produceBatch(0, 2, 0);
    expect(buildPlanCostReport(simulation.plan)).toMatchObject({
      totalCost: '160.00',
      receivedCost: '128.00',
      unreceivedCost: '32.00',
    });
  });
});

describe('unit cost', () => {
  test('20 units of which 18 pass cost 311.00, or 17.2778 each', () => {
    const simulation = new SimulatedPlan({
      quantity: 20,
      steps: [{laborRate: '1.00'}, {laborRate: '2.25'}, {laborRate: '0.50'}],
      bom: [
        {quantityPerUnit: '2', unitCost: '3.50'},
        {quantityPerUnit: '4', unitCost: '1.20'},
      ],
    });
    simulation.produceBatch(0, 20);
    simulation.produceBatch(1, 20);
    simulation.produceBatch(2, 20, 18);
    expect(buildPlanCostReport(simulation.plan)).toMatchObject({
      totalCost: '311.00',
      unitCost: '17.2778',
    });
  });

  test('a running plan expects its cost so far plus the planned cost of the rest', () => {
    expect(buildPlanCostReport(startThreeStepPlan().plan)).toMatchObject({
      totalCost: '1280.00',
      expectedCost: '1535.00',
      unitCost: '18.0588',
    });
  });

  test('with none passed there is no unit cost and the whole cost is a loss', () => {
    const simulation = createOneStepPlan(10);
    simulation.produceBatch(0, 10, 0);
    expect(buildPlanCostReport(simulation.plan)).toMatchObject({
      unitCost: null,
      unreceivedCost: '160.00',
    });
  });

  test('drawn material is work in progress and not yet a cost', () => {
    const simulation = createOneStepPlan(10);
    simulation.drawMaterials(0);
    expect(buildPlanCostReport(simulation.plan).totalCost).toBe('0.00');
    expect(getWorkInProgressCost(simulation.plan)).toBe('100.00');
  });
});

test('the variance splits into price, usage, scrap and rework', () => {
  const simulation = createOneStepPlan(10);
  simulation.unitCosts.set('C0', '5.50');
  simulation.drawExtra('C0', 21);
  simulation.settleMaterial('spoil', 'C0', 1);
  simulation.inspectBatch(simulation.reportOutput(0, 10), {scrap: 1, rework: 2});
  simulation.inspectBatch(simulation.reportOutput(0, 2, {isRework: true}));
  expect(buildPlanCostReport(simulation.plan).variance).toMatchObject({
    plannedCost: '144.00',
    varianceCost: '43.50',
    lines: [
      {kind: 'scrap', varianceCost: '16.00'},
      {kind: 'rework', varianceCost: '12.00'},
      {kind: 'price', varianceCost: '10.50'},
      {kind: 'usage', varianceCost: '5.00'},
    ],
  });
});

describe('a component without a cost', () => {
  const setup = {quantity: 10, bom: [{quantityPerUnit: '1', unitCost: null}]};

  test('leaves the cost unknown and is named', () => {
    const simulation = new SimulatedPlan(setup);
    simulation.produceBatch(0, 10);
    expect(buildPlanCostReport(simulation.plan)).toMatchObject({
      totalCost: null,
      unitCost: null,
      receivedCost: null,
      variance: null,
      unvaluedSkus: ['C0'],
    });
  });

  test('is planned at its first cost', () => {
    const simulation = new SimulatedPlan(setup);
    simulation.setFirstCost('C0', '4.00');
    simulation.produceBatch(0, 4);
    expect(getReceiptCosts(simulation)).toEqual(['20.00']);
  });

  test('is valued at its first cost, whether held, used or spoiled', () => {
    const simulation = new SimulatedPlan(setup);
    simulation.drawMaterials(0);
    simulation.reportOutput(0, 6);
    simulation.settleMaterial('spoil', 'C0', 1);
    simulation.setFirstCost('C0', '4.00');
    expect(simulation.plan.materials).toMatchObject([
      {heldCost: '12.00', usedCost: '24.00', spoiledCost: '4.00'},
    ]);
  });

  test('lets goods enter at the product’s cost, and the last batch takes the rest once it is known', () => {
    const simulation = new SimulatedPlan(setup);
    simulation.setFirstCost('product', '3.00');
    simulation.produceBatch(0, 4);
    simulation.setFirstCost('C0', '4.00');
    simulation.produceBatch(0, 6);
    expect(getReceiptCosts(simulation)).toEqual(['12.00', '38.00']);
  });
});
