import Big from 'big.js';
import type {Currency} from '../../../domain/core/currencies';
import type {DecimalSource} from '../../../domain/core/decimal';
import {formatMoney} from '../../locales/format';

const MIN_ROUNDED_AMOUNT = 10_000;

/** Drops the cents of a large amount, so that it fits a half-width card. */
export function formatCardMoney(
  amount: DecimalSource | null | undefined,
  currency: Currency,
): string {
  return amount != null && Big(amount).abs().gte(MIN_ROUNDED_AMOUNT)
    ? formatMoney(Big(amount).round(), currency).replace(/\.00$/, '')
    : formatMoney(amount, currency);
}
