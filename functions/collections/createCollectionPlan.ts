import Big from 'big.js';
import {sortBy} from 'es-toolkit';
import type {Installment} from '../../domain/collections/installments';
import type {CollectionItem} from '../../domain/collections/records';
import {sumAmounts} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import type {Order} from '../../domain/orders/records';
import type {CompanyContext} from '../core/context';
import {createItem} from './items';

function getInstallmentKind(index: number, count: number): CollectionItem['kind'] {
  if (index === count - 1) {
    return index === 0 ? 'full' : 'balance';
  }
  return index === 0 ? 'deposit' : 'installment';
}

/** Creates a pending item per installment, without a read. Throws when they exceed the order's total. */
export function createCollectionPlan(
  context: CompanyContext,
  order: Order,
  installments: readonly Installment[],
): CollectionItem[] {
  if (Big(sumAmounts(installments.map(({amount}) => amount))).gt(order.total)) {
    throw new AppError('collections.planTooLarge', {limit: order.total, currency: order.currency});
  }
  return sortBy(installments, ['dueDate']).map(({dueDate, amount}, index) =>
    createItem(context, order, {
      sequence: index + 1,
      kind: getInstallmentKind(index, installments.length),
      dueDate,
      plannedAmount: amount,
    }),
  );
}
