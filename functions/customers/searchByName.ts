import {sortBy, uniqBy} from 'es-toolkit';
import {getCallerAssignees, getOwnerIdsInScope} from '../../domain/access/scope';
import {LIMITS} from '../../domain/core/limits';
import {normalizeSearchText} from '../../domain/core/searchText';
import {toNamePrefix} from '../../domain/customers/nameSearch';
import type {RecordOf} from '../../domain/registry/records';
import type {Context} from '../core/context';

/** Returns the visible records with a word in their name that starts with `searchText`. */
export async function searchByName<Name extends 'customers' | 'leads'>(
  context: Context,
  collection: Name,
  searchText: string,
): Promise<RecordOf<Name>[]> {
  const scope = context.role.modules[collection];
  if (!scope) {
    return [];
  }
  // A query takes one array filter. `namePrefixes` uses it, so owned and shared records are read apart.
  const ownerIds = getOwnerIdsInScope(context, scope);
  const [owned, shared] = await Promise.all([
    context.store.query(collection, {
      filters: [
        ['namePrefixes', 'array-contains', toNamePrefix(searchText)],
        ['ownerId', 'in', ownerIds ?? undefined],
      ],
      limit: LIMITS.pageSize,
    }),
    ownerIds
      ? context.store.query(collection, {
          filters: [['sharedWith', 'array-contains-any', getCallerAssignees(context)]],
          orderBy: ['updatedAt', 'desc'],
          limit: LIMITS.pageSize,
        })
      : [],
  ]);
  const searchKey = normalizeSearchText(searchText);
  const matches = uniqBy([...owned, ...shared], record => record.id).filter(record =>
    record.nameKey.includes(searchKey),
  );
  return sortBy(matches, [record => record.nameKey]);
}
