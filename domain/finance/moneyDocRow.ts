import type {Decimal} from '../core/decimal';
import {isSupplierPurpose, type MoneyDoc} from './records';

/** A money document in a reply. It has `purchaseAmount` when the party is a supplier, and `amount` otherwise. */
export interface MoneyDocRow extends Omit<MoneyDoc, 'amount'> {
  amount?: Decimal;
  purchaseAmount?: Decimal;
}

export function toMoneyDocRow({amount, ...fields}: MoneyDoc): MoneyDocRow {
  return isSupplierPurpose(fields.purpose)
    ? {...fields, purchaseAmount: amount}
    : {...fields, amount};
}
