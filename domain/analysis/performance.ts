import {groupBy, orderBy, sumBy} from 'es-toolkit';
import type {Member, NamedEntry} from '../company/records';
import type {Decimal} from '../core/decimal';
import {sumCentsCounter, sumCounter} from './counters';
import type {DailyTotals} from './records';

/** Amounts are in the base currency. */
export interface PerformanceFigures {
  convertedCount: number;
  orderCount: number;
  orderAmount: Decimal;
  collectedAmount: Decimal;
  refundedAmount: Decimal;
  overdueTaskCount: number;
}

export type PerformanceRow = NamedEntry & PerformanceFigures;

export interface Performance {
  total: PerformanceFigures;
  users: (PerformanceRow & Pick<Member, 'teamId'>)[];
  teams: PerformanceRow[];
}

export interface Performer extends Member {
  isSeller: boolean;
  overdueTaskCount: number;
}

function sortByOrderAmount<Row extends PerformanceRow>(rows: Row[]): Row[] {
  return orderBy(rows, [row => Number(row.orderAmount), 'name'], ['desc', 'asc']);
}

/** Lists active sellers, and anyone else who has a figure. */
export function buildPerformance(
  performers: readonly Performer[],
  teams: readonly NamedEntry[],
  days: readonly DailyTotals[],
): Performance {
  const daysByOwner = groupBy(days, day => day.ownerId);

  function sumFigures(members: readonly Performer[]): PerformanceFigures {
    const memberDays = members.flatMap(member => daysByOwner[member.id] ?? []);
    return {
      convertedCount: sumCounter(memberDays, 'convertedCount'),
      orderCount: sumCounter(memberDays, 'orderCount'),
      orderAmount: sumCentsCounter(memberDays, 'salesCents'),
      collectedAmount: sumCentsCounter(memberDays, 'collectedCents'),
      refundedAmount: sumCentsCounter(memberDays, 'refundedCents'),
      overdueTaskCount: sumBy(members, member => member.overdueTaskCount),
    };
  }

  const listedPerformers = performers.filter(
    member =>
      (member.isActive && member.isSeller) ||
      Object.values(sumFigures([member])).some(value => Number(value) !== 0),
  );
  const teamRows = teams.flatMap(team => {
    const members = listedPerformers.filter(member => member.teamId === team.id);
    return members.length > 0 ? {...team, ...sumFigures(members)} : [];
  });
  return {
    total: sumFigures(listedPerformers),
    users: sortByOrderAmount(
      listedPerformers.map(member => ({
        id: member.id,
        name: member.name,
        teamId: member.teamId,
        ...sumFigures([member]),
      })),
    ),
    teams: sortByOrderAmount(teamRows),
  };
}
