import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {OwnedRecord, Photo, RecordDefinitions} from '../core/records';
import type {ProductSnapshot} from '../products/records';
import type {RouteStep} from '../routes/records';
import type {LotQuantity} from '../stock/records';
import type {Demand} from '../stock/supplies';
import {getBatchSteps, getPlanSteps, getWorkOrderSteps} from './pendingSteps';

/** A route step as released, with the units that have gone through it. */
export interface PlanStep extends Omit<RouteStep, 'instructions' | 'aql' | 'checks'> {
  workOrderId: string;
  workOrderNumber: string;
  assigneeId: string | null;
  /** Units for which material has been drawn. */
  drawnQuantity: number;
  /** Units reported for the first time. Rework is counted in `reworkedQuantity`. */
  reportedQuantity: number;
  reworkedQuantity: number;
  awaitingInspectionQuantity: number;
  awaitingReworkQuantity: number;
  passedQuantity: number;
  /** Units scrapped by this step's inspections. */
  scrappedQuantity: number;
  /** Units scrapped by an early close, for which this was the last step worked. */
  abandonedQuantity: number;
  /** The sum of the earnings of this step's batches. */
  laborCost: Decimal;
  lastBatchIndex: number;
}

/** A BOM line as released. Drawn = held + used + spoiled + returned. A cost is null while unknown. */
export interface PlanMaterial extends ProductSnapshot {
  id: string;
  stepIndex: number;
  quantityPerUnit: Decimal;
  plannedUnitCost: Decimal | null;
  drawnQuantity: number;
  returnedQuantity: number;
  /** At the work centre and not yet a cost of the plan. */
  heldQuantity: number;
  heldCost: Decimal | null;
  usedQuantity: number;
  usedCost: Decimal | null;
  spoiledQuantity: number;
  spoiledCost: Decimal | null;
  /** Drawn and not returned, in the order drawn. */
  lots: LotQuantity[];
}

export const PLAN_STATUSES = ['draft', 'released', 'done', 'cancelled'] as const;

/** The single source of a plan's quantities and costs. Work orders mirror it. */
export interface ProductionPlan extends OwnedRecord, ProductSnapshot {
  number: string;
  status: (typeof PLAN_STATUSES)[number];
  demand: Demand | null;
  /** The sales order that the plan is made for. */
  orderId: string | null;
  warehouseId: string;
  dueDate: CalendarDate;
  releasedDate: CalendarDate | null;
  /** The date on which the plan became done or cancelled. */
  endedDate: CalendarDate | null;
  isClosedEarly: boolean;
  /** True while the planner has to decide on a started plan whose order or parent plan has ended. */
  isDemandWithdrawn: boolean;
  quantity: number;
  receivedQuantity: number;
  scrappedQuantity: number;
  /** Units neither received nor scrapped. Zero once the plan has ended. */
  incomingQuantity: number;
  /** Scrapped units that no other plan replaces yet. Negative after a reversal brings replaced units back. */
  topUpQuantity: number;
  /** Empty until release. */
  steps: PlanStep[];
  materials: PlanMaterial[];
  /** The value that has entered stock, net of reversals. Null while the product has no cost. */
  receivedCost: Decimal | null;
  /** The components, and the product itself, whose first cost will fill in a figure of the plan. */
  unknownCostProductIds: string[];
}

export type WorkOrderStatus = 'open' | 'inProgress' | 'reported' | 'inspected' | 'cancelled';

/** What a work order mirrors from its plan, for lists and tasks. */
export interface WorkOrderState extends Pick<OwnedRecord, 'ownerId' | 'sharedWith'> {
  status: WorkOrderStatus;
  dueDate: CalendarDate;
  /** The plan's quantity less what earlier steps scrapped. */
  quantity: number;
  reportedQuantity: number;
  /** Units that wait at this step, new or for rework, with or without material. */
  readyQuantity: number;
  /** Units for which material has still to be drawn. */
  undrawnQuantity: number;
  /** New units that wait at this step and have their material. */
  reportableQuantity: number;
  awaitingReworkQuantity: number;
  /** Which list of My work shows the work order. Null when it has no work left. */
  queue: 'ready' | 'upcoming' | null;
}

/** Identifies one step of a plan. */
export interface StepReference extends ProductSnapshot {
  planId: string;
  planNumber: string;
  stepIndex: number;
  stepCount: number;
  stepName: string;
  workCenterId: string | null;
  /** Null on the last step. */
  nextWorkOrderId: string | null;
}

/** Its owner is the assigned worker. */
export interface WorkOrder
  extends
    OwnedRecord,
    StepReference,
    WorkOrderState,
    Pick<RouteStep, 'instructions' | 'aql' | 'checks'> {
  number: string;
  /** The products that the step draws. */
  componentIds: string[];
  /** Why the latest report was sent back. Empty once output is reported again. */
  rejectionReason: string;
}

export const DISPOSITIONS = ['scrap', 'rework'] as const;

export interface Defect {
  /** Empty when none was given, which only a step without checks allows. */
  reason: string;
  quantity: number;
  disposition: (typeof DISPOSITIONS)[number];
}

/** Has either the inspector's verdict, `isConforming`, or the `readings` of a measured check. */
export interface CheckResult {
  checkId: string;
  readings: Decimal[];
  isConforming: boolean | null;
}

export interface SampleResult {
  sampleSize: number;
  acceptNumber: number;
  defectiveCount: number;
}

/** One report of output with its inspection. Undoing or rejecting the report deletes it. */
export interface Batch extends OwnedRecord, StepReference, Pick<RouteStep, 'aql' | 'checks'> {
  /** The work order's number and a running index, such as "WO-0097/2". */
  number: string;
  workOrderId: string;
  /** `waived` passed without inspection; `abandoned` was scrapped uninspected by an early close. */
  status: 'pending' | 'inspected' | 'waived' | 'abandoned';
  /** The date of the report. */
  date: CalendarDate;
  workerId: string;
  isRework: boolean;
  reportedQuantity: number;
  laborRate: Decimal;
  earningsCents: number;
  inspectedDate: CalendarDate | null;
  inspectorId: string | null;
  passedQuantity: number;
  failedQuantity: number;
  defects: Defect[];
  /** The distinct reasons of `defects`, for array-contains queries. */
  failureReasons: string[];
  checkResults: CheckResult[];
  sample: SampleResult | null;
  /** Tagged with their defect's reason. */
  photos: Photo[];
  /** The `productionIn` note, which is also the lot, of a last step's passed units. */
  receipt: {id: string; number: string; totalCost: Decimal | null} | null;
  /** Why the previous inspection was reversed. Empty when none was. */
  reversalReason: string;
}

export interface ProductionRecords {
  productionPlans: ProductionPlan;
  workOrders: WorkOrder;
  batches: Batch;
}

export const MAX_BATCH_PHOTOS = 20;

export const productionRecords: RecordDefinitions<ProductionRecords> = {
  productionPlans: {
    modules: ['production'],
    isScoped: true,
    unassignedAction: 'planProduction',
    numberPrefixes: ['MP'],
    steps: {
      'production.release': {
        approveOperation: 'production.release',
        rejectOperation: 'production.cancel',
      },
      'production.topUp': {
        approveOperation: 'production.topUp',
        rejectOperation: 'production.declineTopUp',
      },
      'production.review': {approveOperation: 'production.keepForStock'},
    },
    getPendingSteps: getPlanSteps,
    jsonFields: ['steps', 'materials'],
  },
  workOrders: {
    modules: ['production'],
    isScoped: true,
    unassignedAction: 'produce',
    numberPrefixes: ['WO'],
    steps: {
      'production.draw': {approveOperation: 'production.drawMaterials'},
      'production.report': {approveOperation: 'production.reportOutput'},
    },
    getPendingSteps: getWorkOrderSteps,
    unindexedFields: ['instructions', 'checks', 'componentIds'],
  },
  batches: {
    modules: ['production'],
    isScoped: true,
    unassignedAction: 'inspect',
    photos: {maxCount: MAX_BATCH_PHOTOS, actions: ['inspect']},
    canRemovePhotos: batch => batch.status === 'pending',
    steps: {
      'production.inspect': {approveOperation: 'production.inspectBatch'},
      'production.check': {},
    },
    getPendingSteps: getBatchSteps,
    unindexedFields: ['checks', 'checkResults', 'defects', 'photos'],
  },
};
