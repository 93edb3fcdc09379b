import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type AfterSalesScreenParams = {
  AfterSaleList: undefined;
  AfterSaleDetail: RecordParams;
  AfterSaleForm: {orderId: string};
};

export const afterSalesScreens: ScreenTable<AfterSalesScreenParams> = {};
