import {orderBy, sumBy} from 'es-toolkit';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {Aggregate} from './CompanyDatabase';
import type {Filter, QuerySpec} from './querySpec';
import type {UnitOfWork} from './UnitOfWork';

export const MAX_DISJUNCTIONS = 30;

function getFilterValues<T>(filters: Filter<T>[], operator: Filter<T>[1]): unknown[] {
  const values = filters.find(filter => filter[1] === operator)?.[2];
  return Array.isArray(values) ? values : [];
}

/** Returns one spec per value of the `in` filter when that filter times a team's scope is too many disjunctions. */
function splitSpec<T>({filters = [], ...spec}: QuerySpec<T>): QuerySpec<T>[] {
  const values = getFilterValues(filters, 'in');
  if (values.length * getFilterValues(filters, 'array-contains-any').length <= MAX_DISJUNCTIONS) {
    return [{...spec, filters}];
  }
  return values.map(value => ({
    ...spec,
    filters: filters.map(filter => (filter[1] === 'in' ? [filter[0], '==', value] : filter)),
  }));
}

/** Runs a sorted query that may combine a data scope with an `in` filter. */
export async function queryInParts<Name extends CollectionName>(
  store: UnitOfWork,
  collection: Name,
  spec: QuerySpec<RecordOf<Name>> & Required<Pick<QuerySpec<RecordOf<Name>>, 'orderBy'>>,
): Promise<RecordOf<Name>[]> {
  const parts = await Promise.all(splitSpec(spec).map(part => store.query(collection, part)));
  const records = parts.flatMap(part => part);
  const [field, direction] = spec.orderBy;
  return parts.length === 1
    ? records
    : orderBy(records, [field, 'id'], [direction, direction]).slice(0, spec.limit);
}

/** Runs an aggregation that may combine a data scope with an `in` filter. `spec.limit` applies to each part. */
export async function aggregateInParts<Name extends CollectionName>(
  store: UnitOfWork,
  collection: Name,
  spec: QuerySpec<RecordOf<Name>>,
  sumField?: keyof RecordOf<Name> & string,
): Promise<Aggregate> {
  const parts = await Promise.all(
    splitSpec(spec).map(part => store.aggregate(collection, part, sumField)),
  );
  return {count: sumBy(parts, part => part.count), sum: sumBy(parts, part => part.sum)};
}
