import Big from 'big.js';
import {sortBy, sumBy} from 'es-toolkit';
import {isPositive, subtractToZero, sumAmounts, type Decimal} from '../core/decimal';
import {isItemOpen, isUnpaid, type CollectionItem} from './records';

export const MAX_ITEMS_PER_ORDER = 200;

export type PlanItem = Pick<
  CollectionItem,
  'id' | 'sequence' | 'status' | 'dueDate' | 'plannedAmount'
>;

export function sortByDueDate<Item extends PlanItem>(items: readonly Item[]): Item[] {
  return sortBy(items, ['dueDate', 'sequence']);
}

/** Rises with every change to an order's items, so that an edit of the whole plan can detect a conflict. */
export function getPlanVersion(items: readonly Pick<CollectionItem, 'version'>[]): number {
  return sumBy(items, item => item.version);
}

/** Returns the part of `outstanding` that no unpaid or submitted item covers. */
export function getUnplannedAmount(outstanding: Decimal, items: readonly PlanItem[]): Decimal {
  const openItems = items.filter(isItemOpen);
  return subtractToZero(outstanding, sumAmounts(openItems.map(item => item.plannedAmount)));
}

/** Returns the most that new installments, which replace the pending items, may add up to. */
export function getPlannableAmount(outstanding: Decimal, items: readonly PlanItem[]): Decimal {
  return getUnplannedAmount(
    outstanding,
    items.filter(item => item.status !== 'pending'),
  );
}

interface TrimmedItem<Item> {
  item: Item;
  plannedAmount: Decimal;
}

/**
 * Returns the unpaid items that must shrink, latest first, for the plan to stay within `outstanding`.
 * An item whose new `plannedAmount` is zero is no longer needed.
 */
export function trimUnpaidItems<Item extends PlanItem>(
  outstanding: Decimal,
  items: readonly Item[],
): TrimmedItem<Item>[] {
  let remainingAmount = getUnplannedAmount(
    outstanding,
    items.filter(item => !isUnpaid(item)),
  );
  const trimmedItems: TrimmedItem<Item>[] = [];
  for (const item of sortByDueDate(items.filter(isUnpaid))) {
    if (Big(item.plannedAmount).gt(remainingAmount) || !isPositive(outstanding)) {
      trimmedItems.push({item, plannedAmount: remainingAmount});
    }
    remainingAmount = subtractToZero(remainingAmount, item.plannedAmount);
  }
  return trimmedItems;
}

export function getInstallmentKind(index: number, count: number): CollectionItem['kind'] {
  if (index === count - 1) {
    return index === 0 ? 'full' : 'balance';
  }
  return index === 0 ? 'deposit' : 'installment';
}
