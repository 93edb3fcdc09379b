import Big from 'big.js';

/** An exact decimal number in plain notation, such as "1535.00". */
export type Decimal = string;

export type DecimalSource = Big.BigSource;

export const ZERO_AMOUNT: Decimal = '0.00';

export function isDecimalText(text: string): boolean {
  return /^-?(\d+\.?\d*|\.\d+)$/.test(text);
}

/** Reads a form value for a live total: empty or incomplete input counts as zero. */
export function readTypedNumber(value: string | number | null | undefined): Decimal {
  const text = String(value).trim();
  return isDecimalText(text) ? Big(text).toFixed() : '0';
}

function roundToPlaces(value: DecimalSource, decimalPlaces: number): Decimal {
  // Rounding before toFixed keeps -0.001 from being written as "-0.00".
  return Big(value).round(decimalPlaces, Big.roundHalfUp).toFixed(decimalPlaces);
}

/** Rounds half up to the 2 decimal places of an amount. */
export function roundAmount(value: DecimalSource): Decimal {
  return roundToPlaces(value, 2);
}

/** Rounds half up to the 4 decimal places of a unit price or cost, and keeps at least 2. */
export function roundPrice(value: DecimalSource): Decimal {
  return roundToPlaces(value, 4).replace(/0{1,2}$/, '');
}

export function sumAmounts(amounts: readonly DecimalSource[]): Decimal {
  return roundAmount(amounts.reduce<Big>((sum, amount) => sum.plus(amount), Big(0)));
}

export function subtractAmounts(minuend: DecimalSource, ...subtrahends: DecimalSource[]): Decimal {
  return roundAmount(Big(minuend).minus(sumAmounts(subtrahends)));
}

/** Returns `minuend` less `subtrahends`, or zero when they exceed it. */
export function subtractToZero(minuend: Decimal, ...subtrahends: Decimal[]): Decimal {
  const difference = subtractAmounts(minuend, ...subtrahends);
  return isPositive(difference) ? difference : ZERO_AMOUNT;
}

export function getSmallerAmount(first: Decimal, second: Decimal): Decimal {
  return roundAmount(Big(first).lt(second) ? first : second);
}

/** Returns `value` × `factor` as an amount: a price by a quantity, or an amount by a rate. */
export function multiplyAmount(value: DecimalSource, factor: DecimalSource): Decimal {
  return roundAmount(Big(value).times(factor));
}

/** Returns `amount` × `part` ÷ `whole` as an amount. `whole` must not be zero. */
export function prorateAmount(
  amount: DecimalSource,
  part: DecimalSource,
  whole: DecimalSource,
): Decimal {
  return roundAmount(Big(amount).times(part).div(whole));
}

/** Returns `part` as a percentage of `whole` with 1 decimal place, or null when `whole` is zero. */
export function calculatePercent(part: DecimalSource, whole: DecimalSource): Decimal | null {
  return Big(whole).eq(0) ? null : roundToPlaces(Big(part).times(100).div(whole), 1);
}

export function isPositive(value: DecimalSource): boolean {
  return Big(value).gt(0);
}

/** Firestore can only sum and increment numbers, and integer cents keep that exact. */
export function convertToCents(amount: DecimalSource): number {
  return Big(roundAmount(amount)).times(100).toNumber();
}

export function convertToBaseCents(amount: Decimal, exchangeRate: Decimal): number {
  return convertToCents(multiplyAmount(amount, exchangeRate));
}

export function convertFromCents(cents: number): Decimal {
  return roundAmount(Big(cents).div(100));
}
