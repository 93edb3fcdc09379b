import type {NamedEntry} from '../company/records';
import type {Decimal} from '../core/decimal';
import type {Page} from '../core/inputs';
import type {LotQuantity} from '../stock/records';
import type {PlanCostReport, StepCostReport} from './costReport';
import type {ReversalRefusal} from './inspection';
import type {
  Batch,
  PlanMaterial,
  PlanStep,
  ProductionPlan,
  WorkOrder,
  WorkOrderStatus,
} from './records';

export interface MaterialRow extends PlanMaterial {
  /** For the units that are expected to reach the material's step. */
  neededQuantity: number;
}

export interface StepRow extends PlanStep {
  status: WorkOrderStatus;
  readyQuantity: number;
}

export type WorkOrderRow = Omit<WorkOrder, 'instructions' | 'checks' | 'componentIds'>;

export interface WorkOrderPage extends Page<WorkOrderRow> {
  /** The options of the list's filter. */
  workCenters: NamedEntry[];
}

export type BatchRow = Omit<Batch, 'checks' | 'checkResults' | 'photos'>;

export interface PlanDetail extends ProductionPlan {
  steps: StepRow[];
  materials: MaterialRow[];
  inWorkQuantity: number;
  canCancel: boolean;
  order: {number: string; customerName: string} | null;
  /** The batch that has waited longest for inspection. */
  pendingBatch: Pick<Batch, 'id' | 'reportedQuantity'> | null;
  /** Null for a draft or a cancelled plan. */
  costReport: PlanCostReport | null;
}

export interface WorkOrderMaterial extends MaterialRow {
  availableQuantity: number;
  /** The lots to pick for everything still to be drawn, oldest first. */
  proposedLots: LotQuantity[];
}

export interface WorkOrderDetail extends WorkOrder {
  isPlanRunning: boolean;
  warehouseId: string;
  workCenterName: string;
  canOpenPlan: boolean;
  step: PlanStep;
  previousStepName: string | null;
  materials: WorkOrderMaterial[];
  /** The latest ones, newest first. */
  batches: (BatchRow & {canOpen: boolean; canUndo: boolean})[];
  costReport: StepCostReport;
}

export interface BatchDetail extends Batch {
  warehouseId: string;
  /** The plan's units that are neither received nor scrapped, this batch included. */
  planIncomingQuantity: number;
  /** Material that the plan holds unused. */
  leftovers: PlanMaterial[];
  defectReasons: string[];
  canOpenPlan: boolean;
  canOpenWorkOrder: boolean;
  canUndo: boolean;
  reversalRefusal: ReversalRefusal | null;
  isPlanRunning: boolean;
  /** The plan's unit cost: expected while it runs. */
  unitCost: Decimal | null;
}

export interface OutputPage extends Page<BatchRow> {
  /** For the whole period. Null after the first page. */
  totals: {batchCount: number; quantity: number; earnings: Decimal} | null;
}
