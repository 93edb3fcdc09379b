import type {Cursor, Page} from '../../domain/core/inputs';
import type {FollowUp, FollowUpCollection, FollowUpInput} from '../../domain/leads/followUps';
import {getRecordPath, type RecordLink} from '../../domain/registry/records';
import type {Context} from '../core/context';
import {queryPage} from '../core/pages';

export function createFollowUp(
  {store, user, now}: Context,
  collection: FollowUpCollection,
  {id, ...fields}: FollowUpInput,
): FollowUp {
  return store.create('followUps', {
    ...fields,
    recordPath: getRecordPath({collection, id}),
    sortKey: `${fields.date}/${now}`,
    byId: user.id,
  });
}

export function listFollowUps(
  {store}: Context,
  {cursor, ...link}: RecordLink & {cursor?: Cursor},
): Promise<Page<FollowUp>> {
  return queryPage(store, 'followUps', {
    filters: [['recordPath', '==', getRecordPath(link)]],
    orderBy: ['sortKey', 'desc'],
    cursor,
  });
}
