import type {CalendarDate} from '../core/dates';
import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {Channel} from '../leads/channels';
import type {FunnelStage} from '../leads/progress';

/** Stands for the owner of a lead that has none. */
export const UNASSIGNED_OWNER_ID = 'unassigned';

/** Counters start at their first increment, so an absent one is zero. Cents are in the base currency. */
export type Counters<Name extends string> = Partial<Record<Name, number>>;

export type LeadCounters = Counters<FunnelStage | 'spendCents'>;

/** `count` is a number of orders, or of units for a product. */
export type SalesCounters = Counters<'count' | 'salesCents' | 'costCents' | 'unknownCosts'>;

export type DailyCounterName =
  'leadCount' | 'convertedCount' | 'orderCount' | 'salesCents' | 'collectedCents' | 'refundedCents';

export interface OwnerDay {
  ownerId: string;
  date: CalendarDate;
}

/** One owner's figures for one day. Its size is fixed by the number of channels. */
export interface DailyTotals extends StoredRecord, OwnerDay, Counters<DailyCounterName> {
  leadsByChannel?: Partial<Record<Channel, LeadCounters>>;
  salesByChannel?: Partial<Record<Channel, SalesCounters>>;
}

/** One shard of an owner's sales for one day, by customer or by product. */
export interface SalesShard extends StoredRecord, OwnerDay {
  dimension: 'customer' | 'product';
  /** Keyed by `toRowKey` of the customer or product id. */
  rows: Record<string, SalesCounters>;
}

/** The prefix keeps an id such as "constructor" apart from the properties of Object.prototype. */
export function toRowKey(recordId: string): string {
  return `_${recordId}`;
}

export function fromRowKey(rowKey: string): string {
  return rowKey.slice(1);
}

export interface AnalysisRecords {
  dailyTotals: DailyTotals;
  salesShards: SalesShard;
}

export const analysisRecords: RecordDefinitions<AnalysisRecords> = {
  dailyTotals: {
    modules: [],
    isScoped: false,
    unindexedFields: ['leadsByChannel', 'salesByChannel'],
  },
  salesShards: {modules: [], isScoped: false, unindexedFields: ['rows']},
};
