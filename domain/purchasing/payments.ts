import Big from 'big.js';
import {
  isPositive,
  prorateAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
  type Decimal,
} from '../core/decimal';
import type {PurchaseOrder, PurchasePayment} from './records';

export type DuePayment = Pick<PurchasePayment, 'kind' | 'purpose' | 'purchaseAmount'>;

/** Returns what the supplier has been paid, less what they have refunded. */
export function getPaidAmount({payments}: Pick<PurchaseOrder, 'payments'>): Decimal {
  return sumAmounts(
    payments
      .filter(payment => payment.status === 'approved')
      .map(({kind, purchaseAmount}) =>
        kind === 'payable' ? purchaseAmount : Big(purchaseAmount).neg(),
      ),
  );
}

export function calculateDeposit(total: Decimal, depositPercent: Decimal): Decimal {
  return prorateAmount(total, depositPercent, 100);
}

/** Returns the payments that would settle the order with its supplier. */
export function getDuePayments(
  order: Pick<PurchaseOrder, 'status' | 'purchaseAmount' | 'depositPercent' | 'payments'>,
): DuePayment[] {
  const total = order.status === 'cancelled' ? ZERO_AMOUNT : order.purchaseAmount;
  const paid = getPaidAmount(order);
  const unpaid = subtractAmounts(total, paid);
  if (Big(unpaid).lt(0)) {
    return [
      {kind: 'receivable', purpose: 'supplierRefund', purchaseAmount: subtractAmounts(paid, total)},
    ];
  }
  if (!isPositive(unpaid)) {
    return [];
  }
  // `paid` is negative when a payment is reversed after the supplier refunded it.
  if (!Big(paid).eq(0)) {
    return [{kind: 'payable', purpose: 'purchaseBalance', purchaseAmount: unpaid}];
  }
  const deposit = calculateDeposit(total, order.depositPercent);
  const balance = subtractAmounts(total, deposit);
  if (order.status === 'closed' || !isPositive(deposit) || !isPositive(balance)) {
    return [{kind: 'payable', purpose: 'purchase', purchaseAmount: total}];
  }
  return [
    {kind: 'payable', purpose: 'purchaseDeposit', purchaseAmount: deposit},
    {kind: 'payable', purpose: 'purchaseBalance', purchaseAmount: balance},
  ];
}

export function isRejectedRefund({
  purpose,
  status,
}: Pick<PurchasePayment, 'purpose' | 'status'>): boolean {
  return purpose === 'supplierRefund' && status === 'rejected';
}
