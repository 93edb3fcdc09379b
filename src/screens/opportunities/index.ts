import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';
import {OpportunityDetailScreen} from './OpportunityDetailScreen';
import {OpportunityFormScreen} from './OpportunityFormScreen';
import {OpportunityListScreen} from './OpportunityListScreen';

export type OpportunitiesScreenParams = {
  OpportunityList: undefined;
  OpportunityDetail: RecordParams;
  OpportunityForm: EditorParams & {customerId?: string; customerName?: string};
};

export const opportunitiesScreens: ScreenTable<OpportunitiesScreenParams> = {
  OpportunityList: OpportunityListScreen,
  OpportunityDetail: OpportunityDetailScreen,
  OpportunityForm: OpportunityFormScreen,
};
