import {subtractCost} from '../../domain/core/costArithmetic';
import {multiplyAmount} from '../../domain/core/decimal';
import {
  addReceipt,
  applyInspection,
  applyReversal,
  type InspectedBatch,
  type Receipt,
} from '../../domain/production/inspection';
import {
  applyCancellation,
  applyEarlyClose,
  applyRelease,
  buildDraftPlan,
} from '../../domain/production/lifecycle';
import {
  applyDraw,
  prepareDraw,
  settleMaterials,
  type DrawLine,
  type MaterialMovement,
  type MaterialOutcome,
  type Settlement,
} from '../../domain/production/materials';
import {getStep, getWorkOrderState} from '../../domain/production/progress';
import type {Defect, ProductionPlan} from '../../domain/production/records';
import {applyReport, applyUndo, type ReportedBatch} from '../../domain/production/reporting';
import {fillPlanCosts} from '../../domain/production/unknownCosts';
import {buildRouteStep} from '../../dev/scenarios/routes';

const DATE = '2027-01-08';

type SimulatedBatch = ReportedBatch & InspectedBatch & {receipt: Receipt | null};

export interface PlanSetup {
  quantity: number;
  steps?: {laborRate?: string; needsInspection?: boolean}[];
  bom?: {quantityPerUnit: string; unitCost: string | null; stepIndex?: number}[];
}

/** Runs the production rules in memory, with unlimited stock. Component `index` has the id and SKU `C<index>`. */
export class SimulatedPlan {
  plan: ProductionPlan;
  batches: SimulatedBatch[] = [];
  readonly draws: MaterialMovement[] = [];
  readonly returns: MaterialMovement[] = [];
  /** A reversal is a negative receipt. */
  readonly receipts: Receipt[] = [];
  /** The average cost of each product, at which it is drawn from now on. */
  readonly unitCosts: Map<string, string | null>;

  constructor({quantity, steps = [{}], bom = []}: PlanSetup) {
    this.unitCosts = new Map(bom.map((line, index) => [`C${index}`, line.unitCost]));
    const draft = buildDraftPlan({
      productId: 'product',
      sku: 'BP-1210',
      name: 'Brake pad set',
      unit: 'set',
      number: 'MP-0001',
      ownerId: 'planner',
      quantity,
      dueDate: DATE,
      warehouseId: 'main',
      demand: null,
      orderId: null,
    });
    this.plan = applyRelease(
      {...draft, id: 'plan', version: 1, createdAt: 0, updatedAt: 0},
      {
        steps: steps.map((step, index) => ({
          ...buildRouteStep({...step, id: `S${index}`}, index),
          workOrderId: `W${index}`,
          workOrderNumber: `WO-${index}`,
        })),
        bom: bom.map(({quantityPerUnit, stepIndex = 0}, index) => {
          const id = `C${index}`;
          return {
            id,
            productId: id,
            sku: id,
            name: id,
            unit: 'piece',
            stepId: `S${stepIndex}`,
            quantityPerUnit,
          };
        }),
        plannedUnitCosts: this.unitCosts,
        date: DATE,
      },
    );
  }

  getState(stepIndex: number) {
    return getWorkOrderState(this.plan, stepIndex);
  }

  drawMaterials(stepIndex: number, quantity = this.getState(stepIndex).undrawnQuantity) {
    const {plan, lines} = prepareDraw(this.plan, stepIndex, quantity);
    this.issueLines(plan, lines);
  }

  drawExtra(materialId: string, quantity: number) {
    this.issueLines(this.plan, [{materialId, productId: materialId, quantity}]);
  }

  settleMaterial(settlement: Settlement, materialId: string, quantity: number) {
    this.saveOutcome(settleMaterials(this.plan, [{materialId, quantity}], settlement));
  }

  reportOutput(stepIndex: number, quantity: number, {isRework = false} = {}) {
    this.plan = applyReport(this.plan, stepIndex, {quantity, isRework});
    const status = getStep(this.plan, stepIndex).needsInspection ? 'pending' : 'waived';
    const batch: SimulatedBatch = {
      stepIndex,
      reportedQuantity: quantity,
      isRework,
      status,
      passedQuantity: 0,
      defects: [],
      receipt: null,
    };
    this.batches.push(batch);
    return batch;
  }

  undoReport(batch: ReportedBatch) {
    this.plan = applyUndo(this.plan, batch);
    this.batches = this.batches.filter(other => other !== batch);
  }

  inspectBatch(
    batch: SimulatedBatch,
    {scrap = 0, rework = 0, leftovers = 'return' as Settlement} = {},
  ) {
    const defects: Defect[] = [
      {reason: 'Crack', quantity: scrap, disposition: 'scrap'},
      {reason: 'Burr', quantity: rework, disposition: 'rework'},
    ];
    const passedQuantity = batch.reportedQuantity - scrap - rework;
    const outcome = applyInspection(this.plan, batch.stepIndex, {
      passedQuantity,
      defects,
      leftovers,
      date: DATE,
      stockUnitCost: this.unitCosts.get(this.plan.productId) ?? null,
    });
    Object.assign(batch, {status: 'inspected', passedQuantity, defects, receipt: outcome.receipt});
    this.saveOutcome(outcome);
    if (outcome.receipt) {
      this.receipts.push(outcome.receipt);
    }
  }

  reverseInspection(batch: SimulatedBatch) {
    this.plan = applyReversal(this.plan, batch);
    batch.status = 'pending';
    if (batch.receipt) {
      const {quantity, totalCost} = batch.receipt;
      const reversal = {quantity: -quantity, totalCost: subtractCost('0', totalCost)};
      this.plan = addReceipt(this.plan, reversal);
      this.receipts.push(reversal);
    }
  }

  setFirstCost(productId: string, unitCost: string) {
    this.unitCosts.set(productId, unitCost);
    this.plan = fillPlanCosts(this.plan, new Map([[productId, unitCost]]));
  }

  /** Draws what the step lacks, reports a batch, and scraps the units that do not pass. */
  produceBatch(stepIndex: number, reportedQuantity: number, passedQuantity = reportedQuantity) {
    if (this.getState(stepIndex).undrawnQuantity > 0) {
      this.drawMaterials(stepIndex);
    }
    this.inspectBatch(this.reportOutput(stepIndex, reportedQuantity), {
      scrap: reportedQuantity - passedQuantity,
    });
  }

  closeEarly(leftovers: Settlement = 'return') {
    this.saveOutcome(applyEarlyClose(this.plan, leftovers, DATE));
  }

  cancelPlan() {
    this.saveOutcome(applyCancellation(this.plan, DATE));
  }

  /** Each line comes from a lot of its own, named `L<index of the draw>`. */
  private issueLines(plan: ProductionPlan, lines: DrawLine[]) {
    const draws = lines.map((line, index) => {
      const unitCost = this.unitCosts.get(line.productId) ?? null;
      const lotId = `L${this.draws.length + index}`;
      return {
        ...line,
        totalCost: unitCost && multiplyAmount(unitCost, line.quantity),
        lots: [{lotId, lotNumber: lotId, quantity: line.quantity}],
      };
    });
    this.plan = applyDraw(plan, draws);
    this.draws.push(...draws);
  }

  private saveOutcome({plan, returns}: MaterialOutcome) {
    this.plan = plan;
    this.returns.push(...returns);
  }
}
