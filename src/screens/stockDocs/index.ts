import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {StockDocDetailScreen} from './StockDocDetailScreen';
import {StockDocListScreen} from './StockDocListScreen';

export type StockDocsScreenParams = {
  StockDocList: undefined;
  StockDocDetail: RecordParams;
};

export const stockDocsScreens: ScreenTable<StockDocsScreenParams> = {
  StockDocList: StockDocListScreen,
  StockDocDetail: StockDocDetailScreen,
};
