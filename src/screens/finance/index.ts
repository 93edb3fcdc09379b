import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {MoneyDocDetailScreen} from './MoneyDocDetailScreen';

export type FinanceScreenParams = {
  MoneyDocDetail: RecordParams;
};

export const financeScreens: ScreenTable<FinanceScreenParams> = {
  MoneyDocDetail: MoneyDocDetailScreen,
};
