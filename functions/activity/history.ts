import type {HistoryEvent} from '../../domain/activity/records';
import type {MessageValues} from '../../domain/core/errors';
import {getRecordPath, type CollectionName} from '../../domain/registry/records';
import type {CompanyContext} from '../core/context';
import {queryPage} from '../core/pages';
import type {Handler} from '../core/serverModule';

/** `values` must hold no hideable figure, because every viewer of the record reads its history. */
export function addHistory(
  context: CompanyContext,
  collection: CollectionName,
  id: string,
  event: HistoryEvent,
  values: MessageValues = {},
): void {
  context.store.create('history', {
    recordPath: getRecordPath({collection, id}),
    event,
    values,
    byId: context.actorId,
  });
}

export const listHistory: Handler<'activity.listHistory'> = ({store}, {cursor, ...link}) =>
  queryPage(store, 'history', {filters: [['recordPath', '==', getRecordPath(link)]], cursor});
