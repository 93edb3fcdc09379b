import type {ScreenTable} from '../../navigation/screenTable';

export type AnalysisScreenParams = {
  Analysis: undefined;
  Performance: undefined;
};

export const analysisScreens: ScreenTable<AnalysisScreenParams> = {};
