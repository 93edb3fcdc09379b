import type {StageTotals} from '../../domain/opportunities/operations';
import {OPPORTUNITY_STAGES, type OpportunityStatus} from '../../domain/opportunities/records';
import type {Context} from '../core/context';
import {listVisibleRecords, sumVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {listFollowUps} from '../leads/followUps';

function loadPipeline(context: Context, status: OpportunityStatus): Promise<StageTotals[]> {
  return Promise.all(
    OPPORTUNITY_STAGES.map(async stage => ({
      stage,
      ...(await sumVisibleRecords(
        context,
        'opportunities',
        {
          filters: [
            ['status', '==', status],
            ['stage', '==', stage],
          ],
        },
        'expectedCents',
      )),
    })),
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
