import {countBy, range} from 'es-toolkit';
import {
  getShardIndex,
  subtractContributions,
  type Contribution,
} from '../../domain/analysis/contributions';
import {buildFunnel} from '../../domain/analysis/funnel';
import type {DailyTotals} from '../../domain/analysis/records';
import {sumSalesByMonth} from '../../domain/analysis/sales';

const FUNNEL = buildFunnel([
  {
    leadsByChannel: {
      tradeFair: {created: 4, assigned: 4, followedUp: 3, converted: 2, spendCents: 60_000},
    },
  },
  {
    leadsByChannel: {
      tradeFair: {created: 3, assigned: 2, followedUp: 1, spendCents: 40_001},
      searchAds: {created: 3, assigned: 2, followedUp: 1, spendCents: 9000},
    },
  },
]);

function buildContribution(counters: Contribution['counters']): Contribution {
  return {documentId: 'amy_2027-03-10', fields: {ownerId: 'amy', date: '2027-03-10'}, counters};
}

function getLargestShardSize(productCount: number) {
  const productIds = range(productCount).map(index => `product-${index}`);
  return Math.max(...Object.values(countBy(productIds, getShardIndex)));
}

test('of 10 leads, 8 assigned, 5 followed up and 2 converted, the rates are 80%, 62.5% and 40%', () => {
  expect(FUNNEL.stages.map(stage => stage.nextStagePercent)).toEqual([
    '80.0',
    '62.5',
    '40.0',
    null,
  ]);
});

test('cost per customer counts the cost of all the leads of the channel', () => {
  expect(FUNNEL.channels[0]).toMatchObject({channel: 'tradeFair', spendPerCustomer: '500.01'});
});

test('cost per customer is unknown when nobody converted', () => {
  expect(FUNNEL.channels[1]).toMatchObject({channel: 'searchAds', spendPerCustomer: null});
});

test('an empty funnel has no rates', () => {
  expect(buildFunnel([]).stages.map(stage => stage.nextStagePercent)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test('a month without sales between two with sales is listed at zero', () => {
  const days = ['2027-01-31', '2026-11-02'].map(
    date => ({date, salesByChannel: {other: {count: 1, salesCents: 500}}}) as DailyTotals,
  );
  expect(sumSalesByMonth(days).map(({id, amount}) => [id, amount])).toEqual([
    ['2026-11', '5.00'],
    ['2026-12', '0.00'],
    ['2027-01', '5.00'],
  ]);
});

test('an unchanged contribution makes no increment', () => {
  expect(
    subtractContributions([buildContribution({count: 2})], [buildContribution({count: 2})]),
  ).toEqual([]);
});

test('an increment holds only the counters that changed', () => {
  const increments = subtractContributions(
    [buildContribution({count: 2, costCents: 70})],
    [buildContribution({count: 2, unknownCosts: 1})],
  );
  expect(increments.map(increment => increment.counters)).toEqual([
    {costCents: 70, unknownCosts: -1},
  ]);
});

test('a shard of 50,000 products stays under the 1 MiB document limit', () => {
  const bytesPerRow = 130;
  expect(getLargestShardSize(50_000) * bytesPerRow).toBeLessThan(2 ** 20);
});

test('a shard of a 500-line order stays under the limit of 500 increments in a write', () => {
  const countersPerRow = 4;
  expect(getLargestShardSize(500) * countersPerRow).toBeLessThan(500);
});
