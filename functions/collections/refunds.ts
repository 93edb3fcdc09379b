import Big from 'big.js';
import {getUnrefundedExcess} from '../../domain/collections/orderBalance';
import {getSubmittedAmount} from '../../domain/collections/records';
import {isPositive, sumAmounts} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {isActivePayable, type MoneyDoc} from '../../domain/finance/records';
import {getOutstanding, isEndedEarly} from '../../domain/orders/progress';
import type {Order} from '../../domain/orders/records';
import type {CompanyContext} from '../core/context';
import type {Trigger} from '../core/serverModule';
import {createMoneyDoc, reviseMoneyDoc, withdrawMoneyDoc} from '../finance/moneyDocs';
import {loadOrderMoneyDocs} from '../finance/queries';
import {loadOrderWithItems, trimPlan, type OrderWithItems} from './items';

/** Money that has arrived must be confirmed before the total drops, or it could never be refunded. */
function assertSubmittedPaymentsFit({order, items}: OrderWithItems): void {
  const submittedItems = items.filter(item => item.status === 'submitted');
  if (Big(getSubmittedAmount(items)).gt(getOutstanding(order))) {
    throw new AppError('collections.paymentUndecided', {
      numbers: submittedItems.map(item => item.number).join(', '),
    });
  }
}

/** Trims the plan of a cancelled or short-closed order and requests the refund of any excess. */
export const settleEndedOrder: Trigger<'orders'> = async (context, change) => {
  if (!change.after || !isEndedEarly(change)) {
    return;
  }
  const [plan, payables] = await Promise.all([
    loadOrderWithItems(context, change.id),
    isPositive(change.after.collected) ? loadOrderPayables(context, change.id) : [],
  ]);
  assertSubmittedPaymentsFit(plan);
  trimPlan(context, plan);

  const {order} = plan;
  const excessAmount = getUnrefundedExcess(order, payables);
  if (isPositive(excessAmount)) {
    await createMoneyDoc(context, order, {
      kind: 'payable',
      purpose: 'excessCollection',
      source: {collection: 'orders', id: order.id, number: order.number},
      amount: excessAmount,
    });
  }
};

/** Loads the order's payables that are paid or may still be. */
export async function loadOrderPayables(
  {store}: CompanyContext,
  orderId: string,
): Promise<MoneyDoc[]> {
  const moneyDocs = await loadOrderMoneyDocs(store, orderId);
  return moneyDocs.filter(isActivePayable);
}

/** Lowers an unpaid excess refund by what a reversal took back, and throws when that is not enough. */
export async function adjustRefundsAfterReversal(
  context: CompanyContext,
  order: Order,
  payables: readonly MoneyDoc[],
): Promise<void> {
  const difference = getUnrefundedExcess(order, payables);
  if (Big(difference).gte(0)) {
    return;
  }
  const unpaidRefund = payables.find(
    ({purpose, status}) => purpose === 'excessCollection' && status !== 'approved',
  );
  const newAmount = sumAmounts([unpaidRefund?.amount ?? 0, difference]);
  if (!unpaidRefund || Big(newAmount).lt(0)) {
    throw new AppError('collections.alreadyRefunded', {
      numbers: payables.map(({number}) => number).join(', '),
    });
  }
  await (isPositive(newAmount)
    ? reviseMoneyDoc(context, unpaidRefund.id, newAmount)
    : withdrawMoneyDoc(context, unpaidRefund.id));
}
