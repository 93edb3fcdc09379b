import {omitHiddenFields} from '../../domain/access/hiddenFields';
import {hasAction} from '../../domain/access/permissions';
import {AppError} from '../../domain/core/errors';
import {buildNameIndex} from '../../domain/core/nameSearch';
import {toSavedRecord} from '../../domain/core/records';
import {applyFollowUp} from '../../domain/leads/followUps';
import {assertLeadOpen, getOpenLeadProgress} from '../../domain/leads/progress';
import {isLeadOpen} from '../../domain/leads/records';
import {addHistory} from '../activity/history';
import {getMemberWithAction} from '../company/members';
import {getVisibleRecord} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {createCustomer} from '../customers/saveCustomer';
import {createLead} from './createLead';
import {createFollowUp} from './followUps';

export const saveLead: Handler<'leads.save'> = (context, {id, version, isUnassigned, ...input}) => {
  const {store, role, user} = context;
  const fields = omitHiddenFields(role, input);
  if (version === 0) {
    const hasOwner = hasAction(role, 'sell') && !(isUnassigned && hasAction(role, 'assignLeads'));
    return toSavedRecord(createLead(context, {...fields, id, ownerId: hasOwner ? user.id : null}));
  }
  addHistory(context, 'leads', id, 'core.edited');
  return toSavedRecord(store.update('leads', id, {...fields, ...buildNameIndex(fields.name)}));
};

export const assignLeads: Handler<'leads.assign'> = async (context, input) => {
  const [owner, leads] = await Promise.all([
    getMemberWithAction(context, input.ownerId, 'sell'),
    Promise.all(input.leads.map(({id}) => getVisibleRecord(context, 'leads', id))),
  ]);
  leads.forEach((lead, index) => {
    if (lead.version !== input.leads[index]?.version) {
      throw new AppError('core.conflict');
    }
    assertLeadOpen(lead);
    context.store.update('leads', lead.id, getOpenLeadProgress(owner.id, lead.reached.followedUp));
    addHistory(context, 'leads', lead.id, 'leads.assigned', {name: owner.name});
  });
  return {assignedCount: leads.length};
};

/** Whoever follows up an unassigned lead becomes its owner. */
export const addLeadFollowUp: Handler<'leads.addFollowUp'> = async (context, input) => {
  const {store, user, today} = context;
  const lead = await store.get('leads', input.id);
  // A queued follow-up can arrive after the lead has ended. It is kept, and reopens nothing.
  store.updateKeepingVersion('leads', lead.id, {
    ...applyFollowUp(lead, input, today),
    ...(isLeadOpen(lead) && getOpenLeadProgress(lead.ownerId ?? user.id, true)),
  });
  if (lead.status === 'new') {
    addHistory(context, 'leads', lead.id, 'leads.assigned', {name: user.name});
  }
  return toSavedRecord(createFollowUp(context, 'leads', input));
};

export const convertLead: Handler<'leads.convert'> = async (context, {id, customerId}) => {
  const lead = await context.store.get('leads', id);
  assertLeadOpen(lead);
  const {name, country, channel, note, contact} = lead;
  const ownerId = lead.ownerId ?? context.user.id;
  const customer = customerId
    ? await getVisibleRecord(context, 'customers', customerId)
    : createCustomer(context, {
        name,
        country,
        channel,
        note,
        ownerId,
        contacts: [contact],
        fromLeadId: id,
      });
  context.store.update('leads', id, {
    ownerId,
    sharedWith: [],
    status: 'converted',
    reached: {assigned: true, followedUp: true, converted: true},
    convertedDate: context.today,
    customerId: customer.id,
  });
  addHistory(context, 'leads', id, 'leads.converted');
  return {customerId: customer.id};
};

export const markLeadLost: Handler<'leads.markLost'> = async (context, {id, reason}) => {
  assertLeadOpen(await context.store.get('leads', id));
  addHistory(context, 'leads', id, 'leads.lost', {reason});
  return toSavedRecord(context.store.update('leads', id, {status: 'lost', lostReason: reason}));
};

export const reopenLead: Handler<'leads.reopen'> = async (context, {id}) => {
  const {status, ownerId, reached} = await context.store.get('leads', id);
  if (status !== 'lost') {
    throw new AppError('leads.notLost');
  }
  addHistory(context, 'leads', id, 'leads.reopened');
  return toSavedRecord(
    context.store.update('leads', id, {
      ...getOpenLeadProgress(ownerId, reached.followedUp),
      lostReason: '',
    }),
  );
};
