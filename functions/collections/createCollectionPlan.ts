import {sortBy} from 'es-toolkit';
import {assertInstallmentsWithin, type Installment} from '../../domain/collections/installments';
import {getInstallmentKind} from '../../domain/collections/plan';
import type {CollectionItem} from '../../domain/collections/records';
import type {Order} from '../../domain/orders/records';
import type {CompanyContext} from '../core/context';
import {createItem} from './items';

/** Creates the first items of an order, without a read. Throws when they exceed its total. */
export function createCollectionPlan(
  context: CompanyContext,
  order: Order,
  installments: readonly Installment[],
): CollectionItem[] {
  assertInstallmentsWithin(installments, order.total, order.currency);
  return sortBy(installments, ['dueDate']).map(({dueDate, amount}, index) =>
    createItem(context, order, {
      sequence: index + 1,
      kind: getInstallmentKind(index, installments.length),
      dueDate,
      plannedAmount: amount,
    }),
  );
}
