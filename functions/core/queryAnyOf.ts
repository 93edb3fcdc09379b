import {chunk, uniqBy} from 'es-toolkit';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {Filter} from './querySpec';
import type {UnitOfWork} from './UnitOfWork';

const MAX_FILTER_VALUES = 30;

/** Runs a disjunctive filter with more values than one Firestore query takes. */
export async function queryAnyOf<Name extends CollectionName>(
  store: UnitOfWork,
  collection: Name,
  [field, operator, values]: [Filter<RecordOf<Name>>[0], 'in' | 'array-contains-any', string[]],
): Promise<RecordOf<Name>[]> {
  const results = await Promise.all(
    chunk(values, MAX_FILTER_VALUES).map(valueChunk =>
      store.query(collection, {filters: [[field, operator, valueChunk]]}),
    ),
  );
  return uniqBy(results.flat(), record => record.id);
}
