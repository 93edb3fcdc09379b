import {canViewRecord, getCallerAudienceKeys} from '../../domain/access/scope';
import {convertFromCents} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import type {ListTotals, Page} from '../../domain/core/inputs';
import {LIMITS} from '../../domain/core/limits';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {Context} from './context';
import {aggregateInParts} from './disjunctions';
import {NEWEST_FIRST, queryPage} from './pages';
import type {QuerySpec} from './querySpec';

/** Loads a record that the input names besides the operation's target. */
export async function getVisibleRecord<Name extends CollectionName>(
  context: Context,
  collection: Name,
  id: string,
): Promise<RecordOf<Name>> {
  const record = await context.store.get(collection, id);
  if (!canViewRecord(context, collection, record)) {
    throw new AppError('core.notFound');
  }
  return record;
}

/** Returns `spec` restricted to the caller's data scope. */
export function applyScope<Name extends CollectionName>(
  context: Context,
  collection: Name,
  spec: QuerySpec<RecordOf<Name>>,
): QuerySpec<RecordOf<Name>> {
  const audienceKeys = getCallerAudienceKeys(context, collection);
  if (audienceKeys === null) {
    return spec;
  }
  if (audienceKeys.length === 0) {
    throw new AppError('core.forbidden');
  }
  return {
    ...spec,
    filters: [['audienceKeys', 'array-contains-any', audienceKeys], ...(spec.filters ?? [])],
  };
}

/** Returns one page of the records in the caller's scope, newest first unless `spec` sorts otherwise. */
export function listVisibleRecords<Name extends CollectionName>(
  context: Context,
  collection: Name,
  spec: QuerySpec<RecordOf<Name>>,
): Promise<Page<RecordOf<Name>>> {
  return queryPage(context.store, collection, applyScope(context, collection, spec));
}

/** Totals a list for its totals band in one read. `centsField` holds an amount in integer cents. */
export async function sumVisibleRecords<Name extends CollectionName>(
  context: Context,
  collection: Name,
  {filters, orderBy = NEWEST_FIRST}: QuerySpec<RecordOf<Name>>,
  centsField?: keyof RecordOf<Name> & string,
): Promise<ListTotals> {
  const spec = applyScope(context, collection, {filters, orderBy, limit: LIMITS.totalledRows});
  const {count, sum} = await aggregateInParts(context.store, collection, spec, centsField);
  return {count, amount: convertFromCents(sum), isCapped: count >= LIMITS.totalledRows};
}
