import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type StockDocsScreenParams = {
  StockDocDetail: RecordParams;
};

export const stockDocsScreens: ScreenTable<StockDocsScreenParams> = {};
