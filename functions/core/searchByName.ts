import {sortBy, uniqBy} from 'es-toolkit';
import {getCallerAssignees, getOwnerIdsInScope} from '../../domain/access/scope';
import {LIMITS} from '../../domain/core/limits';
import {filterByName, getCandidateLimit, toNamePrefix} from '../../domain/core/nameSearch';
import type {RecordOf} from '../../domain/registry/records';
import type {Context} from './context';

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
      limit: getCandidateLimit(searchText),
    }),
    ownerIds
      ? context.store.query(collection, {
          filters: [['sharedWith', 'array-contains-any', getCallerAssignees(context)]],
          orderBy: ['updatedAt', 'desc'],
          limit: LIMITS.pageSize,
        })
      : [],
  ]);
  const candidates = uniqBy([...owned, ...shared], record => record.id);
  return sortBy(filterByName(candidates, searchText), [record => record.nameKey]);
}
