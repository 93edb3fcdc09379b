import type {SalesDocument} from '../../domain/orders/records';
import type {TaskSummary} from '../../domain/tasks/summary';
import type {Context} from '../core/context';

export function summarizeSalesDocument(
  _context: Context,
  {customerName, total, currency, paymentTerms}: SalesDocument,
): TaskSummary {
  return {
    title: customerName,
    amount: total,
    currency,
    facts: [{key: `orders.paymentTerms.${paymentTerms}`}],
  };
}
