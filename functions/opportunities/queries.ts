import {convertFromCents} from '../../domain/core/decimal';
import type {StageTotals} from '../../domain/opportunities/operations';
import {
  OPPORTUNITY_STAGES,
  type Opportunity,
  type OpportunityStatus,
} from '../../domain/opportunities/records';
import {aggregateInScope} from '../core/aggregateInScope';
import type {Context} from '../core/context';
import type {Filter} from '../core/querySpec';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {listFollowUps} from '../leads/followUps';

function loadPipeline(context: Context, status: OpportunityStatus): Promise<StageTotals[]> {
  return Promise.all(
    OPPORTUNITY_STAGES.map(async stage => {
      const filters: Filter<Opportunity>[] = [
        ['status', '==', status],
        ['stage', '==', stage],
      ];
      const {count, sum} = await aggregateInScope(
        context,
        'opportunities',
        filters,
        'expectedCents',
      );
      return {stage, count, amount: convertFromCents(sum)};
    }),
  );
}

export const getOpportunity: Handler<'opportunities.get'> = async (context, {id}) => ({
  ...(await context.store.get('opportunities', id)),
  followUps: await listFollowUps(context, {collection: 'opportunities', id}),
});

export const listOpportunities: Handler<'opportunities.list'> = async (
  context,
  {status, stage, customerId, cursor},
) => {
  const [page, pipeline] = await Promise.all([
    listVisibleRecords(context, 'opportunities', {
      filters: [
        ['status', '==', status],
        ['stage', '==', stage],
        ['customerId', '==', customerId],
      ],
      cursor,
    }),
    status && !cursor ? loadPipeline(context, status) : [],
  ]);
  return {...page, pipeline};
};
