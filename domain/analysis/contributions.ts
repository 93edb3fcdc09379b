import {mapValues} from 'es-toolkit';
import type {CollectionItem} from '../collections/records';
import type {CalendarDate} from '../core/dates';
import {convertToBaseCents, convertToCents, multiplyAmount, type Decimal} from '../core/decimal';
import {isSupplierPurpose, type MoneyDoc} from '../finance/records';
import type {Lead} from '../leads/records';
import {isBooked} from '../orders/progress';
import type {Order} from '../orders/records';
import {
  toRowKey,
  UNASSIGNED_OWNER_ID,
  type Counters,
  type DailyCounterName,
  type LeadCounters,
  type OwnerDay,
  type SalesCounters,
  type SalesShard,
} from './records';

/**
 * With 8 shards, all 50,000 products sold by one owner in one day take about 800 KB of a document's 1 MiB,
 * and a 500-line order makes about 190 of the 500 increments that one write allows.
 */
export const SHARD_COUNT = 8;

const HASH_MODULUS = 1_000_003;

/** What one record adds to one group of counters in one totals document. */
export interface Contribution {
  documentId: string;
  /** `dimension` is set for a SalesShard and absent for DailyTotals. */
  fields: OwnerDay & Partial<Pick<SalesShard, 'dimension'>>;
  /** The map field and its key. Absent for the document's top-level counters. */
  group?: [field: 'leadsByChannel' | 'salesByChannel' | 'rows', key: string];
  counters: Counters<DailyCounterName> & LeadCounters & SalesCounters;
}

type Location = Omit<Contribution, 'counters'>;

export interface Increment extends Location {
  counters: Record<string, number>;
}

export function getShardIndex(recordId: string): number {
  const hash = [...recordId].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return hash % SHARD_COUNT;
}

function locateDay(recordOwnerId: string | null, date: CalendarDate): Location {
  const ownerId = recordOwnerId ?? UNASSIGNED_OWNER_ID;
  return {documentId: `${ownerId}_${date}`, fields: {ownerId, date}};
}

function locateRow(day: Location, dimension: SalesShard['dimension'], recordId: string): Location {
  return {
    documentId: `${day.documentId}_${dimension}_${getShardIndex(recordId)}`,
    fields: {...day.fields, dimension},
    group: ['rows', toRowKey(recordId)],
  };
}

function getCostCounters(cost: Decimal | null): SalesCounters {
  return cost === null ? {unknownCosts: 1} : {costCents: convertToCents(cost)};
}

export function getLeadContributions(lead: Lead): Contribution[] {
  const day = locateDay(lead.ownerId, lead.createdDate);
  const counters = {
    ...mapValues(lead.reached, Number),
    created: 1,
    spendCents: convertToCents(lead.acquisitionSpend ?? 0),
  };
  return [
    {...day, counters: {leadCount: 1}},
    {...day, group: ['leadsByChannel', lead.channel], counters},
    ...(lead.convertedDate
      ? [{...locateDay(lead.ownerId, lead.convertedDate), counters: {convertedCount: 1}}]
      : []),
  ];
}

export function getOrderContributions(order: Order): Contribution[] {
  if (!isBooked(order) || !order.closedDate) {
    return [];
  }
  const day = locateDay(order.ownerId, order.closedDate);
  const salesCents = order.totalBaseCents;
  const counters = {count: 1, salesCents, ...getCostCounters(order.totalCost)};
  return [
    {...day, counters: {orderCount: 1, salesCents}},
    {...day, group: ['salesByChannel', order.channel], counters},
    {...locateRow(day, 'customer', order.customerId), counters},
    ...order.lines.map(({productId, quantity, total, unitCost}) => ({
      ...locateRow(day, 'product', productId),
      counters: {
        count: quantity,
        salesCents: convertToBaseCents(total, order.exchangeRate),
        ...getCostCounters(unitCost && multiplyAmount(unitCost, quantity)),
      },
    })),
  ];
}

/** A cheap comparison of what `getOrderContributions` reads, because most changes to an order move no total. */
export function hasSameSales(before: Order, after: Order): boolean {
  const orderFields = ['ownerId', 'closedDate', 'channel', 'customerId', 'exchangeRate'] as const;
  const lineFields = ['productId', 'quantity', 'total', 'unitCost'] as const;
  return (
    isBooked(before) === isBooked(after) &&
    orderFields.every(field => before[field] === after[field]) &&
    before.lines.length === after.lines.length &&
    before.lines.every((line, index) =>
      lineFields.every(field => line[field] === after.lines[index]?.[field]),
    )
  );
}

export function getPaymentContributions({
  status,
  ownerId,
  paidDate,
  paidAmount,
  exchangeRate,
}: CollectionItem): Contribution[] {
  return status === 'confirmed' && paidDate && paidAmount
    ? [
        {
          ...locateDay(ownerId, paidDate),
          counters: {collectedCents: convertToBaseCents(paidAmount, exchangeRate)},
        },
      ]
    : [];
}

/** Money paid back to a customer counts as refunded, and a price difference that they pay counts against it. */
export function getRefundContributions(moneyDoc: MoneyDoc): Contribution[] {
  const {status, purpose, kind, ownerId, approvedDate, amount, exchangeRate} = moneyDoc;
  if (status !== 'approved' || !approvedDate || isSupplierPurpose(purpose)) {
    return [];
  }
  const cents = convertToBaseCents(amount, exchangeRate);
  return [
    {
      ...locateDay(ownerId, approvedDate),
      counters: {refundedCents: kind === 'payable' ? cents : -cents},
    },
  ];
}

/** Returns the increments that turn `previous` into `current`, without those that cancel out. */
export function subtractContributions(
  current: readonly Contribution[],
  previous: readonly Contribution[],
): Increment[] {
  const sums = new Map<string, Increment>();
  function addContribution({counters, ...location}: Contribution, sign: number): void {
    const key = [location.documentId, ...(location.group ?? [])].join('/');
    const sum = sums.get(key) ?? {...location, counters: {}};
    for (const [name, value] of Object.entries(counters)) {
      sum.counters[name] = (sum.counters[name] ?? 0) + sign * value;
    }
    sums.set(key, sum);
  }
  current.forEach(contribution => addContribution(contribution, 1));
  previous.forEach(contribution => addContribution(contribution, -1));
  return [...sums.values()]
    .map(sum => ({
      ...sum,
      counters: Object.fromEntries(Object.entries(sum.counters).filter(([, value]) => value !== 0)),
    }))
    .filter(sum => Object.keys(sum.counters).length > 0);
}
