import {expectAppError} from '../support/expectRefusal';
import {SimulatedPlan} from './SimulatedPlan';

function createPlan(quantity: number, quantityPerUnit = '1') {
  return new SimulatedPlan({quantity, bom: [{quantityPerUnit, unitCost: '5.00'}]});
}

describe('drawing', () => {
  test('0.07 per unit for 100 units is exactly 7', () => {
    const simulation = createPlan(100, '0.07');
    simulation.drawMaterials(0);
    expect(simulation.draws).toMatchObject([{quantity: 7}]);
  });

  test('0.5 per unit drawn for 3 units one at a time is 2', () => {
    const simulation = createPlan(10, '0.5');
    simulation.drawMaterials(0, 1);
    simulation.drawMaterials(0, 1);
    simulation.drawMaterials(0, 1);
    expect(simulation.plan.materials).toMatchObject([{drawnQuantity: 2}]);
  });

  test('a step draws only its own lines, for the units that can still reach it', () => {
    const simulation = new SimulatedPlan({
      quantity: 10,
      steps: [{}, {}],
      bom: [
        {quantityPerUnit: '1', unitCost: '1.00'},
        {quantityPerUnit: '3', unitCost: '1.00', stepIndex: 1},
      ],
    });
    simulation.produceBatch(0, 10, 8);
    simulation.drawMaterials(1);
    expect(simulation.draws).toMatchObject([
      {productId: 'C0', quantity: 10},
      {productId: 'C1', quantity: 24},
    ]);
  });

  test('a draw beyond the need is refused with what is allowed', () => {
    const simulation = createPlan(10);
    simulation.drawMaterials(0, 6);
    expectAppError(() => simulation.drawMaterials(0, 5), 'production.drawExceedsNeed', {
      allowed: 4,
    });
  });

  test('a step that has all its material draws nothing more', () => {
    const simulation = createPlan(10);
    simulation.drawMaterials(0);
    expectAppError(() => simulation.drawMaterials(0, 1), 'production.nothingToDraw');
  });

  test('spoiled material can be drawn again', () => {
    const simulation = createPlan(10, '2');
    simulation.drawMaterials(0);
    simulation.settleMaterial('spoil', 'C0', 3);
    simulation.drawMaterials(0);
    expect(simulation.draws).toMatchObject([{quantity: 20}, {quantity: 3}]);
  });
});

describe('returning', () => {
  function drawSevenAndUseFive() {
    const simulation = createPlan(10);
    simulation.drawMaterials(0, 7);
    simulation.reportOutput(0, 5);
    return simulation;
  }

  test('after drawing 7 and using 5, 2 can be returned', () => {
    const simulation = drawSevenAndUseFive();
    simulation.settleMaterial('return', 'C0', 2);
    expect(simulation.returns).toMatchObject([{quantity: 2, totalCost: '10.00'}]);
  });

  test('after drawing 7 and using 5, 3 cannot be returned', () => {
    expectAppError(
      () => drawSevenAndUseFive().settleMaterial('return', 'C0', 3),
      'production.exceedsUnused',
      {sku: 'C0', allowed: 2},
    );
  });

  test('the lots drawn last go back first', () => {
    const simulation = createPlan(10);
    simulation.drawMaterials(0, 6);
    simulation.drawMaterials(0, 4);
    simulation.settleMaterial('return', 'C0', 5);
    expect(simulation.returns).toMatchObject([
      {
        lots: [
          {lotId: 'L1', quantity: 4},
          {lotId: 'L0', quantity: 1},
        ],
      },
    ]);
    expect(simulation.plan.materials).toMatchObject([{lots: [{lotId: 'L0', quantity: 5}]}]);
  });

  test('the inspection that finishes a plan returns its leftovers', () => {
    const simulation = createPlan(10);
    simulation.drawExtra('C0', 12);
    simulation.produceBatch(0, 10);
    expect(simulation.returns).toMatchObject([{quantity: 2, totalCost: '10.00'}]);
  });
});
