import {pick} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import type {Customer} from '../../domain/customers/records';
import {calculateLineTotal} from '../../domain/orders/pricing';
import type {SalesDocument, SalesLine} from '../../domain/orders/records';
import {calculateDocumentTotals} from '../../domain/orders/salesDocument';
import {
  SALES_TERMS_FIELDS,
  type SalesDocumentInput,
  type SalesLineInput,
} from '../../domain/orders/salesInput';
import {toProductSnapshot} from '../../domain/products/records';
import type {Quote} from '../../domain/quotes/records';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {Context} from '../core/context';
import {getVisibleRecord} from '../core/scopedReads';

export const SALES_CONTENT_FIELDS = [
  ...SALES_TERMS_FIELDS,
  'customerId',
  'customerName',
  'opportunityId',
  'lines',
  'total',
  'totalBaseCents',
] as const;

/** The editable part of a quote or order, with its totals. */
export type SalesContent = Pick<Quote, (typeof SALES_CONTENT_FIELDS)[number]>;

/** An unchanged link needs no scope check, so a document stays editable after it is reassigned. */
function getLinkedRecord<Name extends CollectionName>(
  context: Context,
  collection: Name,
  id: string,
  storedId: string | null | undefined,
): Promise<RecordOf<Name>> {
  return id === storedId
    ? context.store.get(collection, id)
    : getVisibleRecord(context, collection, id);
}

async function loadSalesLine({store}: Context, line: SalesLineInput): Promise<SalesLine> {
  // The stock record has the same snapshot as the product, without its OEM numbers and price list.
  const stock = await store.get('stock', line.productId);
  return {...line, ...toProductSnapshot(stock), total: calculateLineTotal(line)};
}

/** Resolves the ids in `input` in one read round. `stored` is the document being edited. */
export async function loadSalesContent(
  context: Context,
  input: SalesDocumentInput,
  stored: SalesDocument | undefined,
): Promise<{content: SalesContent; customer: Customer}> {
  const {customerId, opportunityId} = input;
  const [customer, opportunity, lines] = await Promise.all([
    getLinkedRecord(context, 'customers', customerId, stored?.customerId),
    opportunityId === null
      ? null
      : getLinkedRecord(context, 'opportunities', opportunityId, stored?.opportunityId),
    Promise.all(input.lines.map(line => loadSalesLine(context, line))),
  ]);
  if (opportunity && opportunity.customerId !== customerId) {
    throw new AppError('orders.opportunityMismatch');
  }
  return {
    customer,
    content: {
      ...pick(input, SALES_TERMS_FIELDS),
      ...calculateDocumentTotals(lines, input, context.company.baseCurrency),
      customerId,
      customerName: customer.name,
      opportunityId,
      lines,
    },
  };
}
