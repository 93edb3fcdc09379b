import {compact, uniq, uniqBy} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import {LIMITS} from '../../domain/core/limits';
import {parseDocumentNumber, type TypedDocumentNumber} from '../../domain/home/documentNumbers';
import type {SearchMatch} from '../../domain/home/operations';
import type {Order} from '../../domain/orders/records';
import {
  COLLECTION_NAMES,
  getRecordDefinition,
  getRecordPath,
  type CollectionName,
} from '../../domain/registry/records';
import type {Context} from '../core/context';
import type {Filter} from '../core/querySpec';
import {searchByName} from '../core/searchByName';
import type {Handler} from '../core/serverModule';

const PARTY_NAME_FIELDS = ['customerName', 'supplierName', 'partyName', 'name'];

function getPartyName(record: object): string {
  const fields = new Map<string, unknown>(Object.entries(record));
  return String(compact(PARTY_NAME_FIELDS.map(field => fields.get(field)))[0] ?? '');
}

async function findDocuments(
  context: Context,
  collection: CollectionName,
  filter: Filter<Pick<Order, 'number' | 'buyerReference'>>,
): Promise<SearchMatch[]> {
  // `collection` has the filtered field, as orders do.
  const records = await context.store.query(collection as 'orders', {
    filters: [filter],
    limit: LIMITS.pageSize,
  });
  return records
    .filter(record => canViewRecord(context, collection, record))
    .map(record => ({
      collection,
      id: record.id,
      number: record.number,
      name: getPartyName(record),
    }));
}

async function findByNumber(
  context: Context,
  collection: CollectionName,
  {prefix, digits}: TypedDocumentNumber,
): Promise<SearchMatch[]> {
  const numbers = (getRecordDefinition(collection).numberPrefixes ?? [])
    .filter(candidate => prefix === undefined || candidate === prefix)
    .map(candidate => `${candidate}-${digits}`);
  return numbers.length > 0 ? findDocuments(context, collection, ['number', 'in', numbers]) : [];
}

async function findByBuyerReference(context: Context, searchText: string): Promise<SearchMatch[]> {
  const references = uniq([searchText, searchText.toUpperCase()]);
  return searchText ? findDocuments(context, 'orders', ['buyerReference', 'in', references]) : [];
}

async function findCompanies(
  context: Context,
  collection: 'customers' | 'leads',
  searchText: string,
): Promise<SearchMatch[]> {
  const records = await searchByName(context, collection, searchText);
  return records.map(({id, name, country}) => ({collection, id, name, country}));
}

export const searchRecords: Handler<'home.search'> = async (context, {searchText}) => {
  const number = parseDocumentNumber(searchText);
  const matches = await Promise.all([
    ...(number
      ? COLLECTION_NAMES.map(collection => findByNumber(context, collection, number))
      : []),
    findByBuyerReference(context, searchText),
    findCompanies(context, 'customers', searchText),
    findCompanies(context, 'leads', searchText),
  ]);
  return uniqBy(matches.flat(), getRecordPath);
};
