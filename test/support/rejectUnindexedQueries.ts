import {compact, uniq} from 'es-toolkit';
import {getRecordDefinition, type CollectionName} from '../../domain/registry/records';
import {CompanyDatabase} from '../../functions/core/CompanyDatabase';
import type {QuerySpec} from '../../functions/core/querySpec';

/** A query on several fields gets a composite index, which an exemption does not affect. */
function assertIndexed(
  collection: CollectionName,
  {filters = [], orderBy}: QuerySpec<Record<string, unknown>>,
  sumField?: string,
) {
  const filterFields = filters.filter(([, , value]) => value !== undefined).map(([field]) => field);
  const fields = uniq(compact([...filterFields, orderBy?.[0], sumField]));
  const {unindexedFields = [], jsonFields = []} = getRecordDefinition(collection);
  const unusableFields = fields.length === 1 ? [...unindexedFields, ...jsonFields] : jsonFields;
  const field = fields.find(path => unusableFields.includes(path.split('.')[0]));
  if (field) {
    throw new Error(
      `A query on ${collection} uses the field ${field}, which is exempt from indexing`,
    );
  }
}

/** Makes a query on an exempted field fail, as it does in production but not on the emulator. */
export function rejectUnindexedQueries() {
  const {query, aggregate} = CompanyDatabase.prototype;
  CompanyDatabase.prototype.query = async function (collection, spec) {
    assertIndexed(collection, spec);
    return query.call(this, collection, spec);
  };
  CompanyDatabase.prototype.aggregate = async function (collection, spec, sumField) {
    assertIndexed(collection, spec, sumField);
    return aggregate.call(this, collection, spec, sumField);
  };
}
