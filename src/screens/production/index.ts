import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';

export type ProductionScreenParams = {
  ProductionPlanDetail: RecordParams;
  ProductionPlanForm: EditorParams & {productId?: string};
  WorkOrderDetail: RecordParams;
  BatchDetail: RecordParams;
};

export const productionScreens: ScreenTable<ProductionScreenParams> = {};
