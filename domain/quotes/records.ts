import type {RecordDefinitions} from '../core/records';
import type {SalesDocument, SalesLine} from '../orders/records';

export interface Quote extends SalesDocument {
  status: 'draft' | 'sent' | 'accepted' | 'rejected';
  lines: SalesLine[];
}

export interface QuotesRecords {
  quotes: Quote;
}

export const quotesRecords: RecordDefinitions<QuotesRecords> = {
  quotes: {modules: ['quotes'], isScoped: true, numberPrefixes: ['QT'], unindexedFields: ['lines']},
};
