import {buildInstallments} from '../../../domain/collections/installments';
import {getPlannableAmount, getPlanVersion} from '../../../domain/collections/plan';
import {
  getSettledAmount,
  isUnpaid,
  isWithdrawable,
  type CollectionItem,
} from '../../../domain/collections/records';
import {
  convertFromCents,
  convertToCents,
  isPositive,
  type Decimal,
} from '../../../domain/core/decimal';
import {isRejectedOrderRefund} from '../../../domain/finance/records';
import {getOutstanding} from '../../../domain/orders/progress';
import type {Order} from '../../../domain/orders/records';
import {defineGenerator, REASON, toReasonInput, toVersionedInput} from './commandGenerator';
import type {CompanyModel} from './CompanyModel';

function listItems(order: Order, model: CompanyModel) {
  return model.listRecords('collectionItems').filter(item => item.orderId === order.id);
}

function isOwed(order: Order) {
  return order.status === 'closed' && isPositive(getOutstanding(order));
}

function getPlannable(order: Order, model: CompanyModel) {
  return getPlannableAmount(getOutstanding(order), listItems(order, model));
}

/** An unplanned payment on a fully planned order has a `plannedAmount` of zero. */
function getDueAmount(item: CollectionItem) {
  return isPositive(item.plannedAmount) ? item.plannedAmount : getSettledAmount(item);
}

/** Settles all or part of `amount`, sometimes with a bank fee. */
function buildPayment(amount: Decimal, {random, company}: CompanyModel) {
  const dueCents = convertToCents(amount);
  const settledCents = random.pickBoolean() ? dueCents : random.pickPortion(dueCents);
  const feeCents = random.pickBoolean(25) ? Math.floor(settledCents / 50) : 0;
  return {
    paidAmount: convertFromCents(settledCents - feeCents),
    bankFee: convertFromCents(feeCents),
    paidDate: company.getToday(),
    note: '',
  };
}

export const moneyCommands = [
  defineGenerator('collections.submitPayment', {
    weight: 22,
    caller: 'owner',
    from: 'collectionItems',
    filter: isUnpaid,
    buildInput: (item, model) => ({
      ...toVersionedInput(item),
      ...buildPayment(getDueAmount(item), model),
    }),
  }),
  defineGenerator('collections.submitUnplannedPayment', {
    weight: 2,
    caller: 'owner',
    from: 'orders',
    filter: isOwed,
    buildInput: (order, model) => ({
      ...toVersionedInput(order),
      ...buildPayment(getOutstanding(order), model),
    }),
  }),
  defineGenerator('collections.confirmPayment', {
    weight: 35,
    caller: 'finance',
    from: 'collectionItems',
    filter: (item, model) =>
      item.status === 'submitted' && isOwed(model.getRecord('orders', item.orderId)),
    buildInput: toVersionedInput,
  }),
  defineGenerator('collections.rejectPayment', {
    weight: 5,
    caller: 'finance',
    from: 'collectionItems',
    filter: item => item.status === 'submitted',
    buildInput: toReasonInput,
  }),
  defineGenerator('collections.reversePayment', {
    weight: 3,
    caller: 'finance',
    from: 'collectionItems',
    filter: item => item.status === 'confirmed',
    buildInput: toReasonInput,
  }),
  defineGenerator('collections.savePlan', {
    weight: 3,
    caller: 'owner',
    from: 'orders',
    filter: (order, model) => isOwed(order) && isPositive(getPlannable(order, model)),
    buildInput: (order, model) => ({
      id: order.id,
      planVersion: getPlanVersion(listItems(order, model)),
      installments: buildInstallments(
        getPlannable(order, model),
        model.random.pickItem(['prepaid', 'deposit50'] as const),
        model.company.getToday(),
        model.pickFutureDate(),
      ),
    }),
  }),
  defineGenerator('collections.withdrawPayment', {
    weight: 2,
    caller: 'owner',
    from: 'collectionItems',
    filter: isWithdrawable,
    buildInput: toVersionedInput,
  }),
  defineGenerator('collections.writeOff', {
    weight: 3,
    caller: 'finance',
    from: 'orders',
    filter: isOwed,
    buildInput: (order, model) => ({
      id: order.id,
      planVersion: getPlanVersion(listItems(order, model)),
      itemId: model.random.pickItem([
        null,
        ...listItems(order, model)
          .filter(isUnpaid)
          .map(item => item.id),
      ]),
      amount: convertFromCents(model.random.pickPortion(convertToCents(getOutstanding(order)))),
      reason: REASON,
    }),
  }),
  defineGenerator('collections.reverseWriteOff', {
    weight: 1,
    caller: 'finance',
    from: 'collectionItems',
    filter: item => item.status === 'writtenOff',
    buildInput: toReasonInput,
  }),
  defineGenerator('finance.approve', {
    weight: 14,
    caller: 'finance',
    from: 'moneyDocs',
    filter: ({status}) => status === 'pending',
    buildInput: toVersionedInput,
  }),
  defineGenerator('finance.reject', {
    weight: 4,
    caller: 'finance',
    from: 'moneyDocs',
    filter: ({status}) => status === 'pending',
    buildInput: toReasonInput,
  }),
  defineGenerator('finance.reverse', {
    weight: 2,
    caller: 'finance',
    from: 'moneyDocs',
    filter: ({status}) => status === 'approved',
    buildInput: toReasonInput,
  }),
  defineGenerator('finance.resubmitRefund', {
    weight: 6,
    caller: 'owner',
    from: 'moneyDocs',
    filter: isRejectedOrderRefund,
    buildInput: toVersionedInput,
  }),
  defineGenerator('finance.withdrawRefund', {
    weight: 3,
    caller: 'owner',
    from: 'moneyDocs',
    filter: isRejectedOrderRefund,
    buildInput: toVersionedInput,
  }),
];
