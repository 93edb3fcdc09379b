import Big from 'big.js';
import {roundAmount, subtractAmounts, type Decimal} from '../core/decimal';
import type {ProductQuantity} from '../core/productLines';
import type {StoredRecord} from '../core/records';
import type {LotQuantity, Movement} from './records';

export interface ReceiptLine extends ProductQuantity {
  /** Null enters at the product's current unit cost, which may be unknown. */
  totalCost: Decimal | null;
  /** Earlier lots that the units return to. The rest of `quantity` becomes a new lot. */
  lots?: readonly LotQuantity[];
}

export interface IssueLine extends ProductQuantity {
  preferredLotIds?: readonly string[];
}

/** What one document line moved. */
export interface PostedLine extends ProductQuantity {
  totalCost: Decimal | null;
  lots: LotQuantity[];
}

/** A movement before it is stored. */
export type LedgerEntry = Omit<Movement, keyof StoredRecord | 'date'>;

/** Drops the signs of `quantity` and `totalCost`. */
export function toPostedLine({productId, quantity, totalCost, lots}: LedgerEntry): PostedLine {
  return {
    productId,
    quantity: Math.abs(quantity),
    totalCost: totalCost === null ? null : roundAmount(Big(totalCost).abs()),
    lots,
  };
}

export function negateQuantity<Line extends ProductQuantity>(line: Line): Line {
  return {...line, quantity: -line.quantity};
}

export function negatePostedLine(line: PostedLine): PostedLine {
  return {
    ...negateQuantity(line),
    totalCost: line.totalCost === null ? null : subtractAmounts(0, line.totalCost),
  };
}
