import {omit} from 'es-toolkit';
import {convertToCents} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {applyFollowUp, NO_FOLLOW_UP_DATES} from '../../domain/leads/followUps';
import {canReopen} from '../../domain/opportunities/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import {getVisibleRecord} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {createFollowUp} from '../leads/followUps';

async function assertOpportunityOpen({store}: Context, id: string): Promise<void> {
  if ((await store.get('opportunities', id)).status !== 'open') {
    throw new AppError('opportunities.notOpen');
  }
}

export const saveOpportunity: Handler<'opportunities.save'> = async (
  context,
  {id, version, customerId, ...input},
) => {
  const {store, user} = context;
  const fields = {
    ...omit(input, ['customerName']),
    expectedCents: convertToCents(input.expectedAmount),
  };
  if (version > 0) {
    if ((await store.get('opportunities', id)).customerId !== customerId) {
      throw new AppError('opportunities.customerFixed');
    }
    addHistory(context, 'opportunities', id, 'core.edited');
    return toSavedRecord(store.update('opportunities', id, fields));
  }
  const customer = await getVisibleRecord(context, 'customers', customerId);
  addHistory(context, 'opportunities', id, 'core.created');
  return toSavedRecord(
    store.create('opportunities', {
      ...fields,
      ...NO_FOLLOW_UP_DATES,
      id,
      customerId,
      customerName: customer.name,
      ownerId: user.id,
      sharedWith: [],
      status: 'open',
      lostReason: '',
      wonOrders: [],
    }),
  );
};

export const setStage: Handler<'opportunities.setStage'> = async (context, {id, stage}) => {
  await assertOpportunityOpen(context, id);
  addHistory(context, 'opportunities', id, 'opportunities.stageSet', {stage});
  return toSavedRecord(context.store.update('opportunities', id, {stage}));
};

export const addOpportunityFollowUp: Handler<'opportunities.addFollowUp'> = async (
  context,
  input,
) => {
  const opportunity = await context.store.get('opportunities', input.id);
  context.store.updateKeepingVersion(
    'opportunities',
    input.id,
    applyFollowUp(opportunity, input, context.today),
  );
  return toSavedRecord(createFollowUp(context, 'opportunities', input));
};

export const markOpportunityLost: Handler<'opportunities.markLost'> = async (
  context,
  {id, reason},
) => {
  await assertOpportunityOpen(context, id);
  addHistory(context, 'opportunities', id, 'leads.lost', {reason});
  return toSavedRecord(
    context.store.update('opportunities', id, {status: 'lost', lostReason: reason}),
  );
};

export const markOpportunityWon: Handler<'opportunities.markWon'> = async (context, {id}) => {
  await assertOpportunityOpen(context, id);
  addHistory(context, 'opportunities', id, 'opportunities.markedWon');
  return toSavedRecord(context.store.update('opportunities', id, {status: 'won'}));
};

export const reopenOpportunity: Handler<'opportunities.reopen'> = async (context, {id}) => {
  if (!canReopen(await context.store.get('opportunities', id))) {
    throw new AppError('opportunities.cannotReopen');
  }
  addHistory(context, 'opportunities', id, 'leads.reopened');
  return toSavedRecord(context.store.update('opportunities', id, {status: 'open', lostReason: ''}));
};
