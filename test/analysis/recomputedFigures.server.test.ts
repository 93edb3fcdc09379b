import Big from 'big.js';
import {groupBy, sortBy, sumBy} from 'es-toolkit';
import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {addDays, type Period} from '../../domain/core/dates';
import type {Lead} from '../../domain/leads/records';
import type {Order, OrderLine} from '../../domain/orders/records';
import {overrideRole} from '../support/overrideRole';
import {createTradingHistory} from './tradingHistory';

// The expected figures come from the raw records through big.js alone, with none of the code under test.

const TEAM: StaffKey[] = ['salesManager', 'salesperson', 'secondSalesperson'];

let company: SimulatedCompany;

beforeAll(async () => {
  company = await createTradingHistory();
  await overrideRole(company, 'salesperson', {modules: {analysis: 'own'}});
}, 120_000);

const multiply = (first: Big.BigSource, second: Big.BigSource) =>
  Big(first).times(second).toFixed(2);
const sumMoney = (amounts: Big.BigSource[]) =>
  amounts.reduce<Big>((sum, amount) => sum.plus(amount), Big(0)).toFixed(2);
const toPercent = (part: Big.BigSource, whole: Big.BigSource) =>
  Big(whole).eq(0) ? null : Big(part).times(100).div(whole).toFixed(1);

function recomputeMargin(amount: string, lines: OrderLine[]) {
  if (lines.some(line => line.unitCost === null)) {
    return {margin: null, marginPercent: null};
  }
  const margin = Big(amount)
    .minus(sumMoney(lines.map(line => multiply(line.unitCost!, line.quantity))))
    .toFixed(2);
  return {margin, marginPercent: toPercent(margin, amount)};
}

async function readRawRecords(owners: (StaffKey | null)[], period: Period) {
  const ownerIds = await Promise.all(owners.map(key => key && company.getUserId(key)));
  const isOwned = (record: {ownerId: string | null}) => ownerIds.includes(record.ownerId);
  const isInPeriod = (date: string | null) =>
    date !== null && date >= period.from && date <= period.to;
  const leads = (await company.readRecords('leads')).filter(isOwned);
  const bookedOrders = (await company.readRecords('orders')).filter(
    order => isOwned(order) && ['closed', 'completed'].includes(order.status),
  );
  const items = (await company.readRecords('collectionItems')).filter(isOwned);
  return {
    bookedOrders,
    createdLeads: leads.filter(lead => isInPeriod(lead.createdDate)),
    convertedLeads: leads.filter(lead => isInPeriod(lead.convertedDate)),
    orders: bookedOrders.filter(order => isInPeriod(order.closedDate)),
    payments: items.filter(item => item.status === 'confirmed' && isInPeriod(item.paidDate)),
    overdueItems: items.filter(
      item => ['pending', 'rejected'].includes(item.status) && item.dueDate < company.getToday(),
    ),
    refunds: (await company.readRecords('moneyDocs', {status: 'approved'})).filter(
      refund => isOwned(refund) && isInPeriod(refund.approvedDate),
    ),
    overdueTasks: (await company.readRecords('tasks', {status: 'open'})).filter(
      ({assignee, dueDate}) =>
        ownerIds.includes(assignee) &&
        dueDate !== null &&
        dueDate < company.getToday() &&
        dueDate <= period.to,
    ),
    followUps: await company.readRecords('followUps'),
  };
}

type RawRecords = Awaited<ReturnType<typeof readRawRecords>>;

function recomputePerformance(raw: RawRecords) {
  return {
    convertedCount: raw.convertedLeads.length,
    orderCount: raw.orders.length,
    orderAmount: sumMoney(raw.orders.map(order => multiply(order.total, order.exchangeRate))),
    collectedAmount: sumMoney(
      raw.payments.map(item => multiply(item.paidAmount!, item.exchangeRate)),
    ),
    refundedAmount: sumMoney(
      raw.refunds.map(({kind, amount, exchangeRate}) =>
        multiply(kind === 'payable' ? amount : `-${amount}`, exchangeRate),
      ),
    ),
    overdueTaskCount: raw.overdueTasks.length,
  };
}

describe.each<[string, StaffKey, (StaffKey | null)[]]>([
  ['own', 'salesperson', ['salesperson']],
  ['team', 'salesManager', [...TEAM, null]],
  ['all', 'admin', [...TEAM, 'soloSalesperson', 'admin', null]],
])('with %s scope', (scope, caller, owners) => {
  describe.each([
    [365, 0],
    [50, 20],
    [10, 0],
  ])('from %i to %i days ago', (fromDaysAgo, toDaysAgo) => {
    let period: Period;
    let raw: RawRecords;

    beforeAll(async () => {
      period = {
        from: addDays(company.getToday(), -fromDaysAgo),
        to: addDays(company.getToday(), -toDaysAgo),
      };
      raw = await readRawRecords(owners, period);
    });

    function recomputeSales(count: number, amounts: string[], lines: OrderLine[]) {
      // The salesperson's role hides cost.
      return {
        count,
        amount: sumMoney(amounts),
        ...(caller !== 'salesperson' && recomputeMargin(sumMoney(amounts), lines)),
      };
    }

    function recomputeOrderSales(orders: Order[]) {
      return recomputeSales(
        orders.length,
        orders.map(order => multiply(order.total, order.exchangeRate)),
        orders.flatMap(order => order.lines),
      );
    }

    test('the funnel matches the leads', async () => {
      const isFollowedUp = (lead: Lead) =>
        lead.customerId || raw.followUps.some(({recordPath}) => recordPath === `leads/${lead.id}`);
      const stageTests = [
        () => true,
        (lead: Lead) => lead.ownerId,
        isFollowedUp,
        (lead: Lead) => lead.customerId,
      ];
      const counts = stageTests.map(hasReached => raw.createdLeads.filter(hasReached).length);
      expect((await company.call(caller, 'analysis.getFunnel', {period})).stages).toMatchObject(
        counts.map((leadCount, index) => ({
          leadCount,
          nextStagePercent: index < 3 ? toPercent(counts[index + 1]!, leadCount) : null,
        })),
      );
    });

    test('cost per customer matches the leads', async () => {
      const expected = Object.entries(groupBy(raw.createdLeads, lead => lead.channel)).map(
        ([channel, leads]) => {
          const spend = sumMoney(leads.map(lead => lead.acquisitionSpend ?? 0));
          const convertedCount = leads.filter(lead => lead.customerId).length;
          return {
            channel,
            spend,
            convertedCount,
            leadCount: leads.length,
            spendPerCustomer: convertedCount ? Big(spend).div(convertedCount).toFixed(2) : null,
          };
        },
      );
      const {channels} = await company.call(caller, 'analysis.getFunnel', {period});
      expect(sortBy(channels, ['channel'])).toMatchObject(sortBy(expected, ['channel']));
    });

    test.each([
      ['month', (order: Order) => order.closedDate!.slice(0, 7)],
      ['channel', (order: Order) => order.channel],
      ['customer', (order: Order) => order.customerId],
    ] as const)('sales by %s match the orders', async (dimension, getKey) => {
      const expected = Object.entries(groupBy(raw.orders, getKey)).map(([id, orders]) => ({
        id,
        name: dimension === 'customer' ? orders[0]!.customerName : undefined,
        ...recomputeOrderSales(orders),
      }));
      const {rows, total, refundedAmount} = await company.call(caller, 'analysis.getSales', {
        period,
        dimension,
      });
      expect({
        rows: sortBy(
          rows.filter(row => row.count > 0),
          ['id'],
        ),
        total,
        refundedAmount,
      }).toEqual({
        rows: sortBy(expected, ['id']),
        total: recomputeOrderSales(raw.orders),
        refundedAmount: recomputePerformance(raw).refundedAmount,
      });
    });

    test('sales by product match the order lines', async () => {
      const allLines = raw.orders.flatMap(order =>
        order.lines.map(line => ({...line, total: multiply(line.total, order.exchangeRate)})),
      );
      const expected = Object.entries(groupBy(allLines, line => line.productId)).map(
        ([id, lines]) => ({
          id,
          ...recomputeSales(
            sumBy(lines, line => line.quantity),
            lines.map(line => line.total),
            lines,
          ),
        }),
      );
      const {rows} = await company.call(caller, 'analysis.getSales', {
        period,
        dimension: 'product',
      });
      expect(sortBy(rows, ['id'])).toMatchObject(sortBy(expected, ['id']));
    });

    test('order costs match the order lines', async () => {
      const expected = raw.orders.map(({id, lines}) => {
        const shipped = lines.filter(line => line.shippedQuantity > 0);
        const quotedCost = sumMoney(
          shipped.map(line => multiply(line.unitCost!, line.shippedQuantity)),
        );
        const shippedCost = sumMoney(shipped.map(line => line.shippedCost!));
        const costs =
          caller === 'salesperson'
            ? {}
            : {
                quotedCost,
                shippedCost,
                varianceCost: Big(shippedCost).minus(quotedCost).toFixed(2),
              };
        return {id, shipment: shipped.length > 0 ? costs : null};
      });
      const {rows} = await company.call(caller, 'analysis.listOrderCosts', {period});
      expect(
        sortBy(
          rows.map(({id, shipment}) => ({id, shipment})),
          ['id'],
        ),
      ).toEqual(sortBy(expected, ['id']));
    });

    test('the performance of each user matches their records', async () => {
      const expected = await Promise.all(
        owners
          .filter(key => key !== null)
          .map(async key => ({
            id: await company.getUserId(key),
            ...recomputePerformance(await readRawRecords([key], period)),
          })),
      );
      const {users} = await company.call(caller, 'analysis.getPerformance', {period});
      expect(sortBy(users, ['id'])).toMatchObject(sortBy(expected, ['id']));
    });

    test('team and total performance match the records', async () => {
      expect(await company.call(caller, 'analysis.getPerformance', {period})).toMatchObject({
        total: recomputePerformance(raw),
        teams: scope === 'own' ? [] : [recomputePerformance(await readRawRecords(TEAM, period))],
      });
    });

    test('the sales figures on Home match the records', async () => {
      const {orderAmount, orderCount} = recomputePerformance(raw);
      const balances = raw.bookedOrders.map(order =>
        multiply(
          Big(order.total).minus(order.collected).minus(order.bankFees).minus(order.writtenOff),
          order.exchangeRate,
        ),
      );
      const {figures} = await company.call(caller, 'home.getSummary', {period});
      expect(figures.slice(0, 2)).toMatchObject([
        {name: 'ordersClosed', value: orderAmount, detail: orderCount},
        {
          name: 'toCollect',
          value: sumMoney(balances),
          detail: sumMoney(
            raw.overdueItems.map(item => multiply(item.plannedAmount, item.exchangeRate)),
          ),
        },
      ]);
    });
  });
});

test('the history holds every order status and approved refunds', async () => {
  const statuses = new Set((await company.readRecords('orders')).map(order => order.status));
  expect([
    statuses.size,
    (await company.readRecords('moneyDocs', {status: 'approved'})).length,
  ]).toEqual([4, 3]);
});
