import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import type {SalesEditorParams} from './editor/useInitialHeader';
import {QuoteDetailScreen} from './QuoteDetailScreen';
import {QuoteEditorScreen} from './QuoteEditorScreen';
import {QuoteListScreen} from './QuoteListScreen';

export type QuotesScreenParams = {
  QuoteList: undefined;
  /** The document sheet is open while `isSending` is true. */
  QuoteDetail: RecordParams & {isSending?: boolean};
  QuoteEditor: SalesEditorParams & {opportunityId?: string; isFast?: boolean; inquiryText?: string};
};

export const quotesScreens: ScreenTable<QuotesScreenParams> = {
  QuoteList: QuoteListScreen,
  QuoteDetail: QuoteDetailScreen,
  QuoteEditor: QuoteEditorScreen,
};
