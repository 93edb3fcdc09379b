import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';

export type QuotesScreenParams = {
  QuoteList: undefined;
  QuoteDetail: RecordParams;
  QuoteEditor: EditorParams & {
    customerId?: string;
    opportunityId?: string;
    isFast?: boolean;
    inquiryText?: string;
  };
};

export const quotesScreens: ScreenTable<QuotesScreenParams> = {};
