import {expectAppError} from '../support/expectRefusal';
import {SimulatedPlan} from './SimulatedPlan';

const ONE_COMPONENT = [{quantityPerUnit: '1', unitCost: '5.00'}];

describe('reporting', () => {
  function passEightOfTen() {
    const simulation = new SimulatedPlan({quantity: 10, steps: [{}, {}]});
    simulation.produceBatch(0, 10, 8);
    return simulation;
  }

  test('step 2 accepts the 8 that step 1 passed', () => {
    const simulation = passEightOfTen();
    simulation.reportOutput(1, 8);
    expect(simulation.getState(1)).toMatchObject({reportedQuantity: 8, status: 'reported'});
  });

  test('step 2 refuses 9 when step 1 passed 8', () => {
    expectAppError(() => passEightOfTen().reportOutput(1, 9), 'production.exceedsPassed', {
      allowed: 8,
      step: 'Step 1',
    });
  });

  test('reports of 5 and then 3 add up to 8', () => {
    const simulation = new SimulatedPlan({quantity: 10});
    simulation.reportOutput(0, 5);
    simulation.reportOutput(0, 3);
    expect(simulation.getState(0)).toMatchObject({reportedQuantity: 8, status: 'inProgress'});
  });

  test('the first step reports no more than the plan', () => {
    expectAppError(
      () => new SimulatedPlan({quantity: 10}).reportOutput(0, 11),
      'production.exceedsPlan',
      {allowed: 10},
    );
  });

  test('a step reports no more than its draws cover', () => {
    const simulation = new SimulatedPlan({quantity: 10, bom: ONE_COMPONENT});
    simulation.drawMaterials(0, 4);
    expectAppError(() => simulation.reportOutput(0, 5), 'production.exceedsDrawn', {allowed: 4});
  });

  test('a step that waives inspection passes its units on at once', () => {
    const simulation = new SimulatedPlan({quantity: 10, steps: [{needsInspection: false}, {}]});
    simulation.reportOutput(0, 6);
    expect(simulation.getState(1)).toMatchObject({reportableQuantity: 6, queue: 'ready'});
  });
});

describe('rework', () => {
  function sendThreeToRework() {
    const simulation = new SimulatedPlan({
      quantity: 20,
      steps: [{laborRate: '1.00'}],
      bom: ONE_COMPONENT,
    });
    simulation.drawMaterials(0);
    simulation.inspectBatch(simulation.reportOutput(0, 20), {rework: 3, scrap: 2});
    return simulation;
  }

  test('earns its labor again and uses no more material', () => {
    const simulation = sendThreeToRework();
    simulation.inspectBatch(simulation.reportOutput(0, 3, {isRework: true}));
    expect(simulation.plan).toMatchObject({
      status: 'done',
      receivedQuantity: 18,
      steps: [{laborCost: '23.00'}],
      materials: [{usedQuantity: 20}],
    });
  });

  test('is limited to what inspection sent back', () => {
    expectAppError(
      () => sendThreeToRework().reportOutput(0, 4, {isRework: true}),
      'production.exceedsRework',
      {allowed: 3},
    );
  });
});

describe('undoing a report', () => {
  test('restores the units, the material and the labor', () => {
    const simulation = new SimulatedPlan({quantity: 10, bom: ONE_COMPONENT});
    simulation.drawMaterials(0);
    const {materials} = simulation.plan;
    simulation.undoReport(simulation.reportOutput(0, 4));
    expect(simulation.plan).toMatchObject({
      materials,
      steps: [{reportedQuantity: 0, laborCost: '0.00'}],
    });
  });

  test('is refused after inspection', () => {
    const simulation = new SimulatedPlan({quantity: 10});
    const batch = simulation.reportOutput(0, 4);
    simulation.inspectBatch(batch);
    expectAppError(() => simulation.undoReport(batch), 'production.cannotUndo');
  });

  test('is refused once the next step has reported the units of a waived batch', () => {
    const simulation = new SimulatedPlan({quantity: 10, steps: [{needsInspection: false}, {}]});
    const batch = simulation.reportOutput(0, 4);
    simulation.reportOutput(1, 1);
    expectAppError(() => simulation.undoReport(batch), 'production.cannotUndo');
  });
});

describe('reversing an inspection', () => {
  function inspectFirstOfTwoSteps() {
    const simulation = new SimulatedPlan({quantity: 10, steps: [{}, {}]});
    const batch = simulation.reportOutput(0, 10);
    const reportedPlan = simulation.plan;
    simulation.inspectBatch(batch, {scrap: 1, rework: 2});
    return {simulation, batch, reportedPlan};
  }

  test('restores the plan as it was reported', () => {
    const {simulation, batch, reportedPlan} = inspectFirstOfTwoSteps();
    simulation.reverseInspection(batch);
    expect(simulation.plan).toEqual(reportedPlan);
  });

  test('reopens a plan that the inspection finished', () => {
    const simulation = new SimulatedPlan({quantity: 10});
    const batch = simulation.reportOutput(0, 10);
    const reportedPlan = simulation.plan;
    simulation.inspectBatch(batch, {scrap: 8});
    simulation.reverseInspection(batch);
    expect(simulation.plan).toEqual(reportedPlan);
  });

  test('is refused once the next step has reported its units', () => {
    const {simulation, batch} = inspectFirstOfTwoSteps();
    simulation.reportOutput(1, 1);
    expectAppError(() => simulation.reverseInspection(batch), 'production.nextStepReported');
  });

  test('is refused once its rework is reported', () => {
    const {simulation, batch} = inspectFirstOfTwoSteps();
    simulation.reportOutput(0, 1, {isRework: true});
    expectAppError(() => simulation.reverseInspection(batch), 'production.reworkReported');
  });

  test('is refused after an early close', () => {
    const {simulation, batch} = inspectFirstOfTwoSteps();
    simulation.closeEarly();
    expectAppError(() => simulation.reverseInspection(batch), 'production.closedEarly');
  });
});

describe('ending a plan', () => {
  test('a plan of 120 is done when 118 pass and 2 are scrapped', () => {
    const simulation = new SimulatedPlan({quantity: 120});
    simulation.produceBatch(0, 120, 118);
    expect(simulation.plan).toMatchObject({status: 'done', incomingQuantity: 0, topUpQuantity: 2});
  });

  test('closing early scraps the units in work and offers to replace all that is missing', () => {
    const simulation = new SimulatedPlan({quantity: 10, steps: [{}, {}]});
    simulation.produceBatch(0, 6);
    simulation.produceBatch(1, 2);
    simulation.reportOutput(1, 1);
    simulation.closeEarly();
    expect(simulation.plan).toMatchObject({
      status: 'done',
      receivedQuantity: 2,
      scrappedQuantity: 4,
      topUpQuantity: 8,
      steps: [{abandonedQuantity: 3}, {abandonedQuantity: 1}],
    });
  });

  test('cancelling returns what was drawn', () => {
    const simulation = new SimulatedPlan({quantity: 10, bom: ONE_COMPONENT});
    simulation.drawMaterials(0);
    simulation.cancelPlan();
    expect(simulation.returns).toMatchObject([{quantity: 10, totalCost: '50.00'}]);
  });

  test('a plan with a report cannot be cancelled', () => {
    const simulation = new SimulatedPlan({quantity: 10});
    simulation.reportOutput(0, 1);
    expectAppError(() => simulation.cancelPlan(), 'production.cannotCancel');
  });
});
