import {toSavedRecord} from '../../domain/core/records';
import {getMemberWithAction} from '../company/members';
import type {Handler} from '../core/serverModule';
import {addHistory} from './history';

export const reassignRecord: Handler<'activity.reassign'> = async (
  context,
  {collection, id, ownerId},
) => {
  const owner = await getMemberWithAction(context, ownerId, 'sell');
  addHistory(context, collection, id, 'core.reassigned', {name: owner.name});
  return toSavedRecord(context.store.update(collection, id, {ownerId}));
};
