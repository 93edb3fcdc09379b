import {getCallerAudienceKeys} from '../../domain/access/scope';
import {UNPAID_STATUSES, type CollectionItem} from '../../domain/collections/records';
import type {CalendarDate} from '../../domain/core/dates';
import type {Context} from '../core/context';
import type {Filter} from '../core/querySpec';

/** Selects unpaid items, and with `dueBefore` only those due before that date. */
export function getUnpaidFilters(dueBefore?: CalendarDate): Filter<CollectionItem>[] {
  return [
    ['status', 'in', UNPAID_STATUSES],
    ['dueDate', '<', dueBefore],
  ];
}

/** An order and its children share one audience, so the scope of collection items selects all of them alike. */
export function getReceivablesScopeFilter(context: Context): Filter<unknown> {
  const audienceKeys = getCallerAudienceKeys(context, 'collectionItems');
  return ['audienceKeys', 'array-contains-any', audienceKeys ?? undefined];
}
