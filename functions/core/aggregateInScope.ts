import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {Aggregate} from './CompanyDatabase';
import type {Context} from './context';
import {aggregateInParts} from './disjunctions';
import type {Filter} from './querySpec';
import {applyScope} from './scopedReads';

/** Covers every match in the caller's scope, where `sumVisibleRecords` stops at a limit. */
export function aggregateInScope<Name extends CollectionName>(
  context: Context,
  collection: Name,
  filters: Filter<RecordOf<Name>>[],
  sumField?: keyof RecordOf<Name> & string,
): Promise<Aggregate> {
  return aggregateInParts(
    context.store,
    collection,
    applyScope(context, collection, {filters}),
    sumField,
  );
}
