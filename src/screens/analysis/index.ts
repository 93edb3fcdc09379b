import type {ScreenTable} from '../../navigation/screenTable';
import {AnalysisScreen} from './AnalysisScreen';
import {PerformanceScreen} from './PerformanceScreen';

export type AnalysisScreenParams = {
  Analysis: undefined;
  Performance: undefined;
};

export const analysisScreens: ScreenTable<AnalysisScreenParams> = {
  Analysis: AnalysisScreen,
  Performance: PerformanceScreen,
};
