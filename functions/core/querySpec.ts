import {FieldPath, type Query, type WhereFilterOp} from 'firebase-admin/firestore';
import type {Cursor} from '../../domain/core/inputs';

type FieldName<T> = (keyof T & string) | `${keyof T & string}.${string}`;

/** A filter whose value is undefined is skipped, so optional inputs can be passed as they are. */
export type Filter<T> = [
  field: FieldName<T> | 'audienceKeys',
  operator: WhereFilterOp,
  value: unknown,
];

export interface QuerySpec<T> {
  filters?: Filter<T>[];
  orderBy?: [field: keyof T & string, direction: 'asc' | 'desc'];
  /** Requires `orderBy`. */
  cursor?: Cursor;
  limit?: number;
}

export function buildQuery<T>(
  source: Query,
  {filters = [], orderBy, cursor, limit}: QuerySpec<T>,
): Query {
  let query = source;
  for (const [field, operator, value] of filters) {
    if (value !== undefined) {
      query = query.where(field, operator, value);
    }
  }
  if (orderBy) {
    const [field, direction] = orderBy;
    query = query.orderBy(field, direction);
    // Ties are always ordered by id. A cursor needs that stated, but a sum aggregation rejects it.
    if (cursor) {
      query = query
        .orderBy(FieldPath.documentId(), direction)
        .startAfter(cursor.sortValue, cursor.id);
    }
  }
  return limit === undefined ? query : query.limit(limit);
}
