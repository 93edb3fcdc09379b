import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';

export type LeadsScreenParams = {
  LeadList: undefined;
  LeadDetail: RecordParams;
  LeadForm: EditorParams;
};

export const leadsScreens: ScreenTable<LeadsScreenParams> = {};
