import {pick} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {getDateFields} from '../../domain/orders/salesDocument';
import {assertNotConverted, MAX_REVISIONS} from '../../domain/quotes/lifecycle';
import {splitQuoteLines} from '../../domain/quotes/quoteLines';
import type {Quote} from '../../domain/quotes/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';
import type {Handler} from '../core/serverModule';
import {loadSalesContent} from '../orders/salesContent';

export function getRevisionId(quoteId: string, revision: number): string {
  return `${quoteId}_${revision}`;
}

/** Archives what the customer was offered, and returns the quote to draft under the next revision. */
function startRevision(context: Context, quote: Quote): void {
  if (quote.revision >= MAX_REVISIONS) {
    throw new AppError('quotes.tooManyRevisions', {limit: MAX_REVISIONS});
  }
  const revision = quote.revision + 1;
  context.store.create('quoteRevisions', {
    id: getRevisionId(quote.id, quote.revision),
    ...pick(quote, ['lines', 'notOfferedLines']),
  });
  context.store.update('quotes', quote.id, {
    ...getDateFields(context),
    status: 'draft',
    rejectionReason: '',
    revision,
    earlierRevisions: [
      pick(quote, ['revision', 'date', 'currency', 'total']),
      ...quote.earlierRevisions,
    ],
  });
  addHistory(context, 'quotes', quote.id, 'quotes.revised', {revision});
}

export const saveQuote: Handler<'quotes.save'> = async (context, input) => {
  const {store} = context;
  const {id} = input;
  const {lines, notOfferedLines} = splitQuoteLines(input.lines);
  const stored = await store.find('quotes', id);
  if (stored) {
    assertNotConverted(stored);
  }
  const [{content}, number] = await Promise.all([
    loadSalesContent(context, {...input, lines}, stored),
    stored?.number ?? allocateNumber(context, 'QT'),
  ]);
  const fields = {...content, ...pick(input, ['isFast', 'validUntil']), notOfferedLines};

  if (!stored) {
    addHistory(context, 'quotes', id, 'core.created');
    return toSavedRecord(
      store.create('quotes', {
        ...fields,
        ...getDateFields(context),
        id,
        number,
        status: 'draft',
        ownerId: context.user.id,
        sharedWith: [],
        revision: 1,
        earlierRevisions: [],
        rejectionReason: '',
        orderId: null,
        orderNumber: null,
      }),
    );
  }
  if (stored.status === 'draft') {
    addHistory(context, 'quotes', id, 'core.edited');
  } else {
    startRevision(context, stored);
  }
  return toSavedRecord(store.update('quotes', id, fields));
};
