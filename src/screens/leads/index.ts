import type {CountedLeadFilters} from '../../../domain/leads/operations';
import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';
import {CountedLeadListScreen} from './CountedLeadListScreen';
import {LeadDetailScreen} from './LeadDetailScreen';
import {LeadFormScreen} from './LeadFormScreen';
import {LeadListScreen} from './LeadListScreen';

export type LeadsScreenParams = {
  LeadList: undefined;
  LeadDetail: RecordParams;
  LeadForm: EditorParams;
  CountedLeadList: CountedLeadFilters;
};

export const leadsScreens: ScreenTable<LeadsScreenParams> = {
  LeadList: LeadListScreen,
  LeadDetail: LeadDetailScreen,
  LeadForm: LeadFormScreen,
  CountedLeadList: CountedLeadListScreen,
};
