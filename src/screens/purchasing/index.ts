import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type PurchasingScreenParams = {
  PurchasingList: undefined;
  PurchasePlanDetail: RecordParams;
  PurchaseOrderDetail: RecordParams;
};

export const purchasingScreens: ScreenTable<PurchasingScreenParams> = {};
