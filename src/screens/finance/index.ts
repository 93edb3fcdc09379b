import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type FinanceScreenParams = {
  MoneyDocDetail: RecordParams;
};

export const financeScreens: ScreenTable<FinanceScreenParams> = {};
