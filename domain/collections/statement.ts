import Big from 'big.js';
import {sortBy, uniq} from 'es-toolkit';
import type {Currency} from '../core/currencies';
import type {CalendarDate, Period} from '../core/dates';
import {
  isPositive,
  subtractAmounts,
  subtractToZero,
  sumAmounts,
  ZERO_AMOUNT,
  type Decimal,
} from '../core/decimal';
import type {MoneyDoc} from '../finance/records';
import type {Order} from '../orders/records';
import type {DocumentLink} from '../registry/records';
import {getChargedAmount, type OrderBalance} from './orderBalance';
import {isOverdue, type CollectionItem} from './records';

/** A debit raises what the customer owes, and a credit lowers it. */
export const ENTRY_SIDES = {
  order: 'debit',
  debitNote: 'debit',
  refund: 'debit',
  adjustment: 'debit',
  payment: 'credit',
  bankFee: 'credit',
  writeOff: 'credit',
  creditNote: 'credit',
} as const;

export type EntryKind = keyof typeof ENTRY_SIDES;

interface Entry {
  kind: EntryKind;
  date: CalendarDate;
  source: DocumentLink;
  currency: Currency;
  amount: Decimal;
}

export interface StatementEntry extends Entry {
  id: string;
  /** What the customer owes after this entry. */
  balance: Decimal;
}

export interface StatementAccount {
  currency: Currency;
  openingBalance: Decimal;
  entries: StatementEntry[];
  closingBalance: Decimal;
  /** As of today, whatever the period. */
  overdue: Decimal;
}

export interface StatementRecords {
  orders: (OrderBalance & Pick<Order, 'closedDate'>)[];
  items: CollectionItem[];
  moneyDocs: MoneyDoc[];
}

function getOrderEntries(
  order: StatementRecords['orders'][number],
  items: readonly CollectionItem[],
): Entry[] {
  if (!order.closedDate) {
    return [];
  }
  const {id, number, currency} = order;
  const shared = {source: {collection: 'orders', id, number}, currency} as const;
  const chargedAmount = getChargedAmount(order);
  const itemEntries = sortBy(
    sortBy(
      items.filter(item => item.orderId === id),
      ['sequence'],
    ).flatMap(getItemEntries),
    ['date'],
  );
  // Fees and write-offs are not refunded, so the part that no charge absorbs must not show as credit.
  const unusedAllowance = subtractToZero(
    sumAmounts([order.bankFees, order.writtenOff]),
    subtractToZero(chargedAmount, order.collected),
  );
  const lastDate = itemEntries[itemEntries.length - 1]?.date ?? order.closedDate;
  return [
    {...shared, kind: 'order', date: order.closedDate, amount: chargedAmount},
    ...itemEntries,
    {...shared, kind: 'adjustment', date: lastDate, amount: unusedAllowance},
  ];
}

function getItemEntries(item: CollectionItem): Entry[] {
  const {id, number, currency, paidDate: date} = item;
  const source = {collection: 'collectionItems', id, number} as const;
  if (date && item.status === 'writtenOff') {
    return [{source, currency, date, kind: 'writeOff', amount: item.plannedAmount}];
  }
  if (date && item.paidAmount && item.status === 'confirmed') {
    return [
      {source, currency, date, kind: 'payment', amount: item.paidAmount},
      {source, currency, date, kind: 'bankFee', amount: item.bankFee},
    ];
  }
  return [];
}

function getMoneyDocEntryKinds({kind, purpose}: MoneyDoc): EntryKind[] {
  if (purpose === 'excessCollection') {
    return ['refund'];
  }
  return kind === 'payable' ? ['creditNote', 'refund'] : ['debitNote', 'payment'];
}

function getMoneyDocEntries(moneyDoc: MoneyDoc): Entry[] {
  const {id, number, currency, amount, approvedDate: date} = moneyDoc;
  const source = {collection: 'moneyDocs', id, number} as const;
  return date
    ? getMoneyDocEntryKinds(moneyDoc).map(kind => ({kind, source, currency, date, amount}))
    : [];
}

function addRunningBalance(entries: readonly Entry[]): StatementEntry[] {
  let balance = ZERO_AMOUNT;
  return sortBy(entries, ['date']).map(entry => {
    balance =
      ENTRY_SIDES[entry.kind] === 'debit'
        ? sumAmounts([balance, entry.amount])
        : subtractAmounts(balance, entry.amount);
    return {...entry, id: `${entry.source.id}_${entry.kind}`, balance};
  });
}

/** Returns one account per currency that has an entry in `period` or a balance at its end. */
export function buildStatement(
  {orders, items, moneyDocs}: StatementRecords,
  period: Period | undefined,
  today: CalendarDate,
): StatementAccount[] {
  const allEntries = [
    ...sortBy(orders, ['number']).flatMap(order => getOrderEntries(order, items)),
    ...moneyDocs.flatMap(getMoneyDocEntries),
  ].filter(({amount, date}) => isPositive(amount) && (!period || date <= period.to));

  return uniq(allEntries.map(entry => entry.currency))
    .map(currency => {
      const entries = addRunningBalance(allEntries.filter(entry => entry.currency === currency));
      const earlierCount = period ? entries.filter(({date}) => date < period.from).length : 0;
      const overdueItems = items.filter(
        item => item.currency === currency && isOverdue(item, today),
      );
      return {
        currency,
        openingBalance: entries[earlierCount - 1]?.balance ?? ZERO_AMOUNT,
        entries: entries.slice(earlierCount),
        closingBalance: entries[entries.length - 1]?.balance ?? ZERO_AMOUNT,
        overdue: sumAmounts(overdueItems.map(item => item.plannedAmount)),
      };
    })
    .filter(account => account.entries.length > 0 || !Big(account.closingBalance).eq(0));
}
