import type {ScreenTable} from '../../navigation/screenTable';

export type StockScreenParams = {
  StockList: undefined;
};

export const stockScreens: ScreenTable<StockScreenParams> = {};
