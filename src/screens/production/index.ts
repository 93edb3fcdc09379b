import type {Period} from '../../../domain/core/dates';
import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';
import {BatchScreen} from './batch/BatchScreen';
import {WorkerOutputScreen} from './WorkerOutputScreen';
import {PlanFormScreen} from './plan/PlanFormScreen';
import {PlanScreen, type PlanSegment} from './plan/PlanScreen';
import {WorkOrderScreen} from './workOrder/WorkOrderScreen';

export type ProductionScreenParams = {
  ProductionPlanDetail: RecordParams & {segment?: PlanSegment};
  ProductionPlanForm: EditorParams & {productId?: string; quantity?: number};
  WorkOrderDetail: RecordParams;
  BatchDetail: RecordParams;
  WorkerOutput: {period: Period; workerId?: string} | undefined;
};

export const productionScreens: ScreenTable<ProductionScreenParams> = {
  ProductionPlanDetail: PlanScreen,
  ProductionPlanForm: PlanFormScreen,
  WorkOrderDetail: WorkOrderScreen,
  BatchDetail: BatchScreen,
  WorkerOutput: WorkerOutputScreen,
};
