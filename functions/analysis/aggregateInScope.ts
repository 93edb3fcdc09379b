import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {Aggregate} from '../core/CompanyDatabase';
import type {Context} from '../core/context';
import {aggregateInParts} from '../core/disjunctions';
import type {Filter} from '../core/querySpec';
import {applyScope} from '../core/scopedReads';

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
