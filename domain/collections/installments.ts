import Big from 'big.js';
import type {Currency} from '../core/currencies';
import {addDays, type CalendarDate} from '../core/dates';
import {
  isPositive,
  prorateAmount,
  subtractAmounts,
  sumAmounts,
  type Decimal,
} from '../core/decimal';
import {AppError} from '../core/errors';
import {
  createArraySchema,
  createObjectSchema,
  dateSchema,
  positiveAmountSchema,
} from '../core/schemas';
import {PAYMENT_TERMS_PARTS, type PaymentTerms, type PaymentTermsPart} from '../orders/terms';

export const MAX_INSTALLMENTS = 24;

export interface Installment {
  dueDate: CalendarDate;
  amount: Decimal;
}

/** One to MAX_INSTALLMENTS installments. */
export const installmentsSchema = createArraySchema(
  createObjectSchema<Installment>({dueDate: dateSchema, amount: positiveAmountSchema}),
  MAX_INSTALLMENTS,
).min(1);

/** Splits `total` by the payment terms. The last installment takes the rounding difference. */
export function buildInstallments(
  total: Decimal,
  paymentTerms: PaymentTerms,
  closedDate: CalendarDate,
  shipDate: CalendarDate,
): Installment[] {
  const parts: PaymentTermsPart[] = PAYMENT_TERMS_PARTS[paymentTerms];
  const leadingAmounts = parts.slice(0, -1).map(({percent}) => prorateAmount(total, percent, 100));
  const dueDates = parts.map(({dueAfter, dayCount}) =>
    addDays(dueAfter === 'closing' ? closedDate : shipDate, dayCount),
  );
  return dueDates
    .map((dueDate, index) => ({
      // When the goods ship within a week, the deposit must not fall due after the balance.
      dueDate: dueDates.slice(index).sort()[0] ?? dueDate,
      amount: leadingAmounts[index] ?? subtractAmounts(total, ...leadingAmounts),
    }))
    .filter(({amount}) => isPositive(amount));
}

export function assertInstallmentsWithin(
  installments: readonly Installment[],
  limit: Decimal,
  currency: Currency,
): void {
  if (Big(sumAmounts(installments.map(({amount}) => amount))).gt(limit)) {
    throw new AppError('collections.planTooLarge', {limit, currency});
  }
}
