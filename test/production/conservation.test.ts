import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {sumCosts} from '../../domain/core/costArithmetic';
import {multiplyAmount, sumAmounts} from '../../domain/core/decimal';
import {calculateVariance} from '../../domain/production/costVariance';
import {findReversalRefusal} from '../../domain/production/inspection';
import {getActualCost, getUnreceivedCost} from '../../domain/production/planCost';
import {calculateNeed, getStep, getWaitingQuantity} from '../../domain/production/progress';
import {canUndoReport} from '../../domain/production/reporting';
import {SimulatedPlan, type PlanSetup} from './SimulatedPlan';

const priceArbitrary = fc.integer({min: 0, max: 99_999}).map(value => (value / 10_000).toFixed(4));

const setupArbitrary: fc.Arbitrary<PlanSetup> = fc
  .record({
    quantity: fc.integer({min: 1, max: 30}),
    steps: fc.array(fc.record({laborRate: priceArbitrary, needsInspection: fc.boolean()}), {
      minLength: 1,
      maxLength: 3,
    }),
    bom: fc.array(
      fc.record({
        quantityPerUnit: fc.constantFrom('0.07', '0.333333', '0.5', '1', '2.5'),
        unitCost: priceArbitrary,
        stepIndex: fc.nat(2),
      }),
      {minLength: 1, maxLength: 3},
    ),
  })
  .map(({quantity, steps, bom}) => ({
    quantity,
    steps: steps.map((step, index) => ({
      ...step,
      needsInspection: step.needsInspection || index === steps.length - 1,
    })),
    bom: bom.map(line => ({...line, stepIndex: line.stepIndex % steps.length})),
  }));

const ACTION_WEIGHTS = {
  draw: 12,
  report: 16,
  inspect: 16,
  rework: 8,
  extra: 3,
  settle: 4,
  undo: 3,
  reverse: 6,
  reprice: 8,
  close: 1,
};

const actionArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  targetIndex: fc.nat(5),
  fraction: fc.constantFrom(0.1, 0.5, 1),
  scrapFraction: fc.constantFrom(0, 0, 0.2, 1),
  reworkFraction: fc.constantFrom(0, 0, 0.3, 1),
  unitCost: priceArbitrary,
  settlement: fc.constantFrom('return' as const, 'spoil' as const),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs `action` on a `fraction` of what is allowed, and skips it when nothing is. */
function runAction(simulation: SimulatedPlan, action: Action) {
  const pickTarget = <Item>(items: Item[]) => items[action.targetIndex % items.length];
  const scaleQuantity = (limit: number) => Math.ceil(limit * action.fraction);
  const stepIndex = action.targetIndex % simulation.plan.steps.length;
  const state = simulation.getState(stepIndex);
  const material = pickTarget(simulation.plan.materials)!;
  const pendingBatch = pickTarget(simulation.batches.filter(batch => batch.status === 'pending'));
  const undoableBatch = pickTarget(
    simulation.batches.filter(batch => canUndoReport(simulation.plan, batch)),
  );
  const reversibleBatch = pickTarget(
    simulation.batches.filter(batch => !findReversalRefusal(simulation.plan, batch)),
  );

  if (action.kind === 'draw' && state.undrawnQuantity > 0) {
    simulation.drawMaterials(stepIndex, scaleQuantity(state.undrawnQuantity));
  } else if (action.kind === 'report' && state.reportableQuantity > 0) {
    simulation.reportOutput(stepIndex, scaleQuantity(state.reportableQuantity));
  } else if (action.kind === 'rework' && state.awaitingReworkQuantity > 0) {
    simulation.reportOutput(stepIndex, scaleQuantity(state.awaitingReworkQuantity), {
      isRework: true,
    });
  } else if (action.kind === 'inspect' && pendingBatch) {
    const scrap = Math.floor(pendingBatch.reportedQuantity * action.scrapFraction);
    const rework = Math.floor((pendingBatch.reportedQuantity - scrap) * action.reworkFraction);
    simulation.inspectBatch(pendingBatch, {scrap, rework, leftovers: action.settlement});
  } else if (action.kind === 'extra') {
    simulation.drawExtra(material.id, scaleQuantity(5));
  } else if (action.kind === 'settle' && material.heldQuantity > 0) {
    simulation.settleMaterial(action.settlement, material.id, scaleQuantity(material.heldQuantity));
  } else if (action.kind === 'undo' && undoableBatch) {
    simulation.undoReport(undoableBatch);
  } else if (action.kind === 'reverse' && reversibleBatch) {
    simulation.reverseInspection(reversibleBatch);
  } else if (action.kind === 'reprice') {
    simulation.unitCosts.set(material.productId, action.unitCost);
  } else if (action.kind === 'close') {
    simulation.closeEarly(action.settlement);
  }
}

/** Calls `assertInvariant` after every action of random plans, each of which is run to its end. */
function checkInvariant(
  assertInvariant: (simulation: SimulatedPlan) => void,
  {hasFixedPrices = false} = {},
) {
  const actionsArbitrary = fc.array(actionArbitrary, {minLength: 30, maxLength: 80});
  fc.assert(
    fc.property(setupArbitrary, actionsArbitrary, (setup, actions) => {
      const simulation = new SimulatedPlan(setup);
      for (const action of [...actions, {...actions[0]!, kind: 'close'}]) {
        const previousPlan = simulation.plan;
        const isAllowed = previousPlan.status === 'released' || action.kind === 'reverse';
        if (isAllowed && !(hasFixedPrices && action.kind === 'reprice')) {
          runAction(simulation, action);
        }
        if (simulation.plan !== previousPlan) {
          assertInvariant(simulation);
        }
      }
    }),
  );
}

test('every unit is waiting, in inspection, in rework, scrapped or in stock', () => {
  checkInvariant(({plan, receipts}) => {
    const openQuantities = plan.steps.map(
      (step, index) =>
        getWaitingQuantity(plan, index) +
        step.awaitingInspectionQuantity +
        step.awaitingReworkQuantity,
    );
    const unfinishedQuantity = plan.isClosedEarly
      ? getWaitingQuantity(plan, 0)
      : sumBy(openQuantities, Number);
    expect(Math.min(...openQuantities)).toBeGreaterThanOrEqual(0);
    expect(
      unfinishedQuantity + plan.scrappedQuantity + sumBy(receipts, receipt => receipt.quantity),
    ).toBe(plan.quantity);
    expect(plan.incomingQuantity).toBe(plan.isClosedEarly ? 0 : unfinishedQuantity);
  });
});

test('every component that left stock is held, used or spoiled, and traced to a lot', () => {
  checkInvariant(({plan, draws, returns}) => {
    for (const material of plan.materials) {
      const sumMovements = (movements: typeof draws) =>
        sumBy(movements, movement => (movement.materialId === material.id ? movement.quantity : 0));
      const netQuantity = sumMovements(draws) - sumMovements(returns);
      expect(material.heldQuantity).toBeGreaterThanOrEqual(0);
      expect(material.usedQuantity).toBe(
        calculateNeed(material.quantityPerUnit, getStep(plan, material.stepIndex).reportedQuantity),
      );
      expect(material.heldQuantity + material.usedQuantity + material.spoiledQuantity).toBe(
        netQuantity,
      );
      expect(sumBy(material.lots, lot => lot.quantity)).toBe(netQuantity);
    }
  });
});

test('value drawn plus labor earned equals value returned, held, received and not received', () => {
  checkInvariant(({plan, draws, returns, receipts, batches}) => {
    const earnings = batches.map(batch =>
      multiplyAmount(getStep(plan, batch.stepIndex).laborRate, batch.reportedQuantity),
    );
    const heldCosts =
      plan.status === 'released' ? plan.materials.map(material => material.heldCost) : [];
    const stockedCosts = [...returns, ...receipts].map(movement => movement.totalCost);
    expect(sumCosts([...stockedCosts, ...heldCosts, getUnreceivedCost(plan)])).toBe(
      sumAmounts([...draws.map(draw => draw.totalCost!), ...earnings]),
    );
    expect(
      [...returns, ...receipts].filter(({quantity, totalCost}) => quantity * Number(totalCost) < 0),
    ).toEqual([]);
  });
});

test('the planned cost and the variance lines add up to the actual cost', () => {
  checkInvariant(({plan}) => {
    const {plannedCost, lines} = calculateVariance(plan)!;
    expect(sumAmounts([plannedCost, ...lines.map(line => line.varianceCost)])).toBe(
      getActualCost(plan),
    );
  });
});

test('material drawn at its planned cost leaves no price variance beyond rounding', () => {
  checkInvariant(
    ({plan}) => {
      const priceLine = calculateVariance(plan)!.lines.find(line => line.kind === 'price');
      expect(Math.abs(Number(priceLine?.varianceCost ?? 0))).toBeLessThanOrEqual(0.1);
    },
    {hasFixedPrices: true},
  );
});
