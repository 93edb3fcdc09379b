import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type OpportunitiesScreenParams = {
  OpportunityList: undefined;
  OpportunityDetail: RecordParams;
};

export const opportunitiesScreens: ScreenTable<OpportunitiesScreenParams> = {};
