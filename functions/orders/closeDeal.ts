import {toSavedRecord} from '../../domain/core/records';
import {assertDraft, getBookedLineFields} from '../../domain/orders/lifecycle';
import {calculateDocumentTotals, getDateFields} from '../../domain/orders/salesDocument';
import {addHistory} from '../activity/history';
import {createCollectionPlan} from '../collections/createCollectionPlan';
import type {Handler} from '../core/serverModule';
import {createShippingPlan} from '../shipping/createShippingPlan';
import {freezeUnitCost} from './valuation';

export const closeDeal: Handler<'orders.closeDeal'> = async (
  context,
  {id, exchangeRate, paymentTerms, installments, shipment},
) => {
  const {store, company, today} = context;
  const draft = await store.get('orders', id);
  assertDraft(draft);
  const [lines, shippingPlan] = await Promise.all([
    Promise.all(draft.lines.map(line => freezeUnitCost(store, line))),
    shipment && createShippingPlan(context, draft, shipment),
  ]);
  const order = store.update('orders', id, {
    ...getBookedLineFields(lines),
    ...calculateDocumentTotals(
      lines,
      {currency: draft.currency, exchangeRate},
      company.baseCurrency,
    ),
    ...getDateFields(context),
    status: 'closed',
    closedDate: today,
    paymentTerms,
  });
  const items = installments ? createCollectionPlan(context, order, installments) : [];
  addHistory(context, 'orders', id, 'orders.dealClosed', {
    total: order.total,
    currency: order.currency,
  });
  return {
    ...toSavedRecord(order),
    shippingPlanId: shippingPlan?.id ?? null,
    collectionItemIds: items.map(item => item.id),
  };
};
