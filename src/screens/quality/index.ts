import type {LotReference} from '../../../domain/quality/trace';
import type {ScreenTable} from '../../navigation/screenTable';
import {LotTraceScreen} from './LotTraceScreen';
import {ShopFloorReportScreen} from './ShopFloorReportScreen';

export type QualityScreenParams = {
  LotTrace: LotReference;
  ShopFloorReport: undefined;
};

export const qualityScreens: ScreenTable<QualityScreenParams> = {
  LotTrace: LotTraceScreen,
  ShopFloorReport: ShopFloorReportScreen,
};
