import type {CalendarDate} from '../core/dates';
import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {SalesDocument, SalesLine} from '../orders/records';

export const QUOTE_STATUSES = ['draft', 'sent', 'accepted', 'rejected'] as const;

export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

/** An inquiry line without a product. The quotation prints it as "not offered". */
export interface NotOfferedLine {
  id: string;
  /** The line's zero-based index among all lines, offered or not. See `mergeQuoteLines`. */
  index: number;
  buyerPartNumber: string;
  /** Null when the buyer gave none. */
  quantity: number | null;
}

export type RevisionSummary = Pick<Quote, 'revision' | 'date' | 'currency' | 'total'>;

export interface Quote extends SalesDocument {
  status: QuoteStatus;
  isFast: boolean;
  validUntil: CalendarDate;
  /** Starts at 1, and rises when a quote that is no longer a draft is edited. */
  revision: number;
  earlierRevisions: RevisionSummary[];
  lines: SalesLine[];
  notOfferedLines: NotOfferedLine[];
  rejectionReason: string;
  orderId: string | null;
  orderNumber: string | null;
}

/** The lines of a superseded revision. */
export interface QuoteRevision extends StoredRecord, Pick<Quote, 'lines' | 'notOfferedLines'> {}

export interface QuotesRecords {
  quotes: Quote;
  quoteRevisions: QuoteRevision;
}

export const quotesRecords: RecordDefinitions<QuotesRecords> = {
  quotes: {
    modules: ['quotes'],
    isScoped: true,
    numberPrefixes: ['QT'],
    steps: {'quotes.followUp': {}, 'quotes.convert': {}},
    getPendingSteps: ({status, ownerId, orderId, validUntil}) => {
      if (ownerId === null || orderId !== null) {
        return [];
      }
      if (status === 'sent') {
        return [
          {type: 'quotes.followUp', assignee: ownerId, dueDate: validUntil, hasReminder: true},
        ];
      }
      return status === 'accepted' ? [{type: 'quotes.convert', assignee: ownerId}] : [];
    },
    unindexedFields: ['note', 'shippingMarks'],
    jsonFields: ['lines', 'notOfferedLines', 'earlierRevisions'],
  },
  quoteRevisions: {modules: [], isScoped: false, jsonFields: ['lines', 'notOfferedLines']},
};
