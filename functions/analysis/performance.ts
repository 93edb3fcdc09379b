import {hasAction} from '../../domain/access/permissions';
import {buildPerformance, type Performer} from '../../domain/analysis/performance';
import type {Member} from '../../domain/company/records';
import {addDays, type Period} from '../../domain/core/dates';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {getCountedOwnerIds, loadDailyTotals} from './totalsQueries';

async function loadPerformer(
  {store, today}: Context,
  member: Member,
  period: Period,
): Promise<Performer> {
  const lastOverdueDate = period.to < today ? period.to : addDays(today, -1);
  const [role, overdueTasks] = await Promise.all([
    store.find('roles', member.roleId),
    store.aggregate('tasks', {
      filters: [
        ['assignee', '==', member.id],
        ['status', '==', 'open'],
        ['dueDate', '<=', lastOverdueDate],
      ],
    }),
  ]);
  return {
    ...member,
    isSeller: role !== undefined && hasAction(role, 'sell'),
    overdueTaskCount: overdueTasks.count,
  };
}

export const getPerformance: Handler<'analysis.getPerformance'> = async (context, {period}) => {
  const {company, role} = context;
  const ownerIds = getCountedOwnerIds(context, 'performance');
  const members = company.members.filter(member => ownerIds?.includes(member.id) ?? true);
  const [days, performers] = await Promise.all([
    loadDailyTotals(context, 'performance', period),
    Promise.all(members.map(member => loadPerformer(context, member, period))),
  ]);
  return buildPerformance(
    performers,
    role.modules.performance === 'own' ? [] : company.teams,
    days,
  );
};
