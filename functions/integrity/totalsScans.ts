import {unionBy} from 'es-toolkit';
import {
  getLeadContributions,
  getOrderContributions,
  getPaymentContributions,
  getRefundContributions,
} from '../../domain/analysis/contributions';
import type {CalendarDate} from '../../domain/core/dates';
import type {Subject} from '../../domain/integrity/findings';
import {
  checkTotals,
  getBatchCounters,
  getContributionCounters,
  getStoredCounters,
  type DayCounters,
} from '../../domain/integrity/totalsChecks';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {Scan} from './scan';

const TOTALS_PER_PAGE = 100;
const MAX_DATE: CalendarDate = '9999-12-31';

/** Returns the records of `collection` whose `dateField` lies in the page's date range. */
type RangeQuery = <Name extends CollectionName>(
  collection: Name,
  dateField: keyof RecordOf<Name> & string,
) => Promise<RecordOf<Name>[]>;

/** The pages are adjoining date ranges that cover all time, so a day whose totals are missing is found too. */
function createTotalsScan(
  totalsCollection: 'dailyTotals' | 'productionDays',
  subject: Subject,
  loadCounters: (
    queryRange: RangeQuery,
  ) => Promise<{stored: DayCounters[]; expected: DayCounters[]}>,
): Scan {
  return {
    countRecords: async store => (await store.aggregate(totalsCollection, {})).count,
    async checkPage(store, cursor) {
      const previousDate = String(cursor?.sortValue ?? '');
      const totals = await store.query(totalsCollection, {
        filters: [['date', '>', previousDate]],
        orderBy: ['date', 'asc'],
        limit: TOTALS_PER_PAGE,
      });
      const boundary = totals[TOTALS_PER_PAGE - 1];
      const lastDate = boundary?.date ?? MAX_DATE;
      const {stored, expected} = await loadCounters((collection, dateField) =>
        store.query(collection, {
          filters: [
            [dateField, '>', previousDate],
            [dateField, '<=', lastDate],
          ],
        }),
      );
      // A record with two dates also contributes to a day outside the range.
      const expectedInRange = expected.filter(({date}) => date > previousDate && date <= lastDate);
      return {
        findings: checkTotals(subject, stored, expectedInRange),
        checkedCount: totals.length,
        nextCursor: boundary ? {sortValue: boundary.date, id: boundary.id} : null,
      };
    },
  };
}

export const salesTotalsScan = createTotalsScan('dailyTotals', 'salesTotals', async queryRange => {
  const [days, shards, createdLeads, convertedLeads, orders, items, moneyDocs] = await Promise.all([
    queryRange('dailyTotals', 'date'),
    queryRange('salesShards', 'date'),
    queryRange('leads', 'createdDate'),
    queryRange('leads', 'convertedDate'),
    queryRange('orders', 'closedDate'),
    queryRange('collectionItems', 'paidDate'),
    queryRange('moneyDocs', 'approvedDate'),
  ]);
  const contributions = [
    ...unionBy(createdLeads, convertedLeads, lead => lead.id).flatMap(getLeadContributions),
    ...orders.flatMap(getOrderContributions),
    ...items.flatMap(getPaymentContributions),
    ...moneyDocs.flatMap(getRefundContributions),
  ];
  return {
    stored: [...days, ...shards].map(totals => getStoredCounters(totals, totals.id)),
    expected: contributions.map(getContributionCounters),
  };
});

export const productionTotalsScan = createTotalsScan(
  'productionDays',
  'productionTotals',
  async queryRange => {
    const [days, reportedBatches, inspectedBatches] = await Promise.all([
      queryRange('productionDays', 'date'),
      queryRange('batches', 'date'),
      queryRange('batches', 'inspectedDate'),
    ]);
    return {
      stored: days.map(day => getStoredCounters(day, day.workerId)),
      expected: unionBy(reportedBatches, inspectedBatches, batch => batch.id).flatMap(
        getBatchCounters,
      ),
    };
  },
);
