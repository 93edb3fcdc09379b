import type {Period} from '../../../domain/core/dates';
import type {ProductSnapshot} from '../../../domain/products/records';
import type {LotReference} from '../../../domain/quality/trace';
import type {ScreenTable} from '../../navigation/screenTable';
import {InspectionListScreen} from './InspectionListScreen';
import {LotTraceScreen} from './LotTraceScreen';
import {ShopFloorReportScreen} from './ShopFloorReportScreen';

export type QualityScreenParams = {
  InspectionList: {period: Period; product?: ProductSnapshot; defectReason?: string};
  LotTrace: LotReference;
  ShopFloorReport: undefined;
};

export const qualityScreens: ScreenTable<QualityScreenParams> = {
  InspectionList: InspectionListScreen,
  LotTrace: LotTraceScreen,
  ShopFloorReport: ShopFloorReportScreen,
};
