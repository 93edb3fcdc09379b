import Big from 'big.js';
import {uniq} from 'es-toolkit';
import type {Decimal} from '../core/decimal';
import {createQuantityLookup, type ProductQuantity} from '../core/productLines';
import type {RecordLink} from '../registry/records';

/** What a finding is about. A name with a hidden-field marker, such as "cost", hides the finding's values. */
export type Subject =
  | 'onHand'
  | 'lotQuantity'
  | 'stockCost'
  | 'movementCount'
  | 'movedQuantity'
  | 'movedCost'
  | 'negativeStock'
  | 'locked'
  | 'incoming'
  | 'materialQuantity'
  | 'materialCost'
  | 'heldMaterial'
  | 'reportedQuantity'
  | 'passedQuantity'
  | 'laborCost'
  | 'receivedQuantity'
  | 'receivedCost'
  | 'workOrders'
  | 'collected'
  | 'bankFees'
  | 'writtenOff'
  | 'openItemCount'
  | 'planTooLarge'
  | 'refundTooLarge'
  | 'status'
  | 'shippedQuantity'
  | 'plannedQuantity'
  | 'returnTooLarge'
  | 'audience'
  | 'documents'
  | 'orderedQuantity'
  | 'pendingQuantity'
  | 'purchaseAmount'
  | 'salesTotals'
  | 'productionTotals'
  | 'missingTask'
  | 'obsoleteTask';

export interface Mismatch {
  subject: Subject;
  /** Null for a rule that compares no figures. */
  values: {stored: Decimal; expected: Decimal} | null;
}

export interface Finding extends Mismatch {
  /** Null for a day's report totals, which belong to no single record. */
  record: RecordLink | null;
  /** The record's number or SKU, or the date of the totals. */
  reference: string;
}

/** An unknown (null) figure on either side cannot be compared and is no mismatch. */
export function compareFigures(
  subject: Subject,
  stored: Decimal | number | null,
  expected: Decimal | number | null,
): Mismatch[] {
  return stored === null || expected === null || Big(stored).eq(expected)
    ? []
    : [{subject, values: {stored: String(stored), expected: String(expected)}}];
}

/** Compares the total of each product on either side. */
export function compareQuantities(
  subject: Subject,
  storedLines: readonly ProductQuantity[],
  expectedLines: readonly ProductQuantity[],
): Mismatch[] {
  const getStored = createQuantityLookup(storedLines, line => line.quantity);
  const getExpected = createQuantityLookup(expectedLines, line => line.quantity);
  return uniq([...storedLines, ...expectedLines].map(line => line.productId)).flatMap(productId =>
    compareFigures(subject, getStored(productId), getExpected(productId)),
  );
}

export function checkRule(subject: Subject, isSatisfied: boolean): Mismatch[] {
  return isSatisfied ? [] : [{subject, values: null}];
}

export function toQuantities<Line extends {productId: string}>(
  lines: readonly Line[],
  getQuantity: (line: Line) => number,
): ProductQuantity[] {
  return lines.map(line => ({productId: line.productId, quantity: getQuantity(line)}));
}
