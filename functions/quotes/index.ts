import type {quotesOperations} from '../../domain/quotes/operations';
import type {ServerModule} from '../core/serverModule';
import {summarizeSalesDocument} from '../orders/summarizeSalesDocument';
import {getQuote, getQuoteRevision, listQuotes} from './quoteQueries';
import {
  convertQuoteToOrder,
  markQuoteAccepted,
  markQuoteRejected,
  markQuoteSent,
} from './quoteStatus';
import {saveQuote} from './saveQuote';

export const quotesServer: ServerModule<typeof quotesOperations> = {
  handlers: {
    'quotes.list': listQuotes,
    'quotes.get': getQuote,
    'quotes.getRevision': getQuoteRevision,
    'quotes.save': saveQuote,
    'quotes.markSent': markQuoteSent,
    'quotes.markAccepted': markQuoteAccepted,
    'quotes.markRejected': markQuoteRejected,
    'quotes.convertToOrder': convertQuoteToOrder,
  },
  summarizers: {quotes: summarizeSalesDocument},
};
