import {
  getLeadContributions,
  getOrderContributions,
  getPaymentContributions,
  getRefundContributions,
  hasSameSales,
  subtractContributions,
  type Contribution,
} from '../../domain/analysis/contributions';
import type {CompanyContext} from '../core/context';
import type {ServerModule} from '../core/serverModule';
import type {Change} from '../core/UnitOfWork';

/** Adds the difference between a record's two states to the totals. Needs no reads. */
function updateTotals<T>(
  {store}: CompanyContext,
  {before, after}: Change<T>,
  getContributions: (record: T) => Contribution[],
): void {
  const increments = subtractContributions(
    after ? getContributions(after) : [],
    before ? getContributions(before) : [],
  );
  for (const {documentId, fields, group, counters} of increments) {
    store.merge(
      fields.dimension ? 'salesShards' : 'dailyTotals',
      documentId,
      fields,
      group ? {[group[0]]: {[group[1]]: counters}} : counters,
    );
  }
}

export const totalsTriggers: ServerModule<unknown>['triggers'] = {
  leads: (context, change) => updateTotals(context, change, getLeadContributions),
  collectionItems: (context, change) => updateTotals(context, change, getPaymentContributions),
  moneyDocs: (context, change) => updateTotals(context, change, getRefundContributions),
  orders(context, change) {
    if (!(change.before && change.after && hasSameSales(change.before, change.after))) {
      updateTotals(context, change, getOrderContributions);
    }
  },
};
