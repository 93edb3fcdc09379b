import {OPPORTUNITY_STAGES} from '../../domain/opportunities/records';
import {isBooked} from '../../domain/orders/progress';
import {addHistory} from '../activity/history';
import type {Trigger} from '../core/serverModule';

/** Closing an order wins its opportunity, and cancelling the last such order reopens it. */
export const syncOpportunityWithOrder: Trigger<'orders'> = async (context, {before, after}) => {
  if (!before || !after?.opportunityId || isBooked(before) === isBooked(after)) {
    return;
  }
  const {id, number, opportunityId} = after;
  const opportunity = await context.store.get('opportunities', opportunityId);
  const otherOrders = opportunity.wonOrders.filter(order => order.id !== id);
  const wonOrders = isBooked(after) ? [...otherOrders, {id, number}] : otherOrders;
  context.store.updateKeepingVersion('opportunities', opportunityId, {
    wonOrders,
    status: wonOrders.length > 0 ? 'won' : 'open',
    lostReason: '',
  });
  const event = isBooked(after) ? 'opportunities.won' : 'opportunities.orderCancelled';
  addHistory(context, 'opportunities', opportunityId, event, {number});
};

export const advanceToQuotedStage: Trigger<'quotes'> = async (context, {before, after}) => {
  if (before || !after?.opportunityId) {
    return;
  }
  const {id, status, stage} = await context.store.get('opportunities', after.opportunityId);
  if (
    status === 'open' &&
    OPPORTUNITY_STAGES.indexOf(stage) < OPPORTUNITY_STAGES.indexOf('quoted')
  ) {
    context.store.updateKeepingVersion('opportunities', id, {stage: 'quoted'});
    addHistory(context, 'opportunities', id, 'opportunities.stageSet', {stage: 'quoted'});
  }
};

export const copyCustomerName: Trigger<'customers'> = async ({store}, {id, before, after}) => {
  if (!before || !after || before.name === after.name) {
    return;
  }
  for (const opportunity of await store.query('opportunities', {
    filters: [['customerId', '==', id]],
  })) {
    store.updateKeepingVersion('opportunities', opportunity.id, {customerName: after.name});
  }
};
