import {chunk} from 'es-toolkit';
import {castArray, get} from 'es-toolkit/compat';
import type {Cursor} from '../../domain/core/inputs';
import {getRecordNumber, type StoredRecord} from '../../domain/core/records';
import type {Finding, Mismatch} from '../../domain/integrity/findings';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {Filter} from '../core/querySpec';
import type {UnitOfWork} from '../core/UnitOfWork';

const MAX_DISJUNCTION_SIZE = 30;
const DEFAULT_PAGE_SIZE = 60;
const MAX_RELATED_RECORDS_PER_PAGE = 3000;

export interface ScanPage {
  findings: Finding[];
  checkedCount: number;
  nextCursor: Cursor | null;
}

/** One pass over one collection. */
export interface Scan {
  countRecords: (store: UnitOfWork) => Promise<number>;
  checkPage: (store: UnitOfWork, cursor: Cursor | undefined) => Promise<ScanPage>;
}

interface RecordScanOptions<T> {
  filters?: Filter<T>[];
  pageSize?: number;
  /** The number of related records that `loadChecker` reads for `record`. Large counts shorten the page. */
  countRelated?: (record: T) => number;
  /** Defaults to the scanned record and its number. */
  locateFinding?: (record: T) => Omit<Finding, keyof Mismatch>;
  /** Loads what a page of records is compared with, and returns the function that compares one of them. */
  loadChecker: (store: UnitOfWork, records: T[]) => Promise<(record: T) => Mismatch[]>;
}

/** Takes at least one record, so that a scan always advances. */
function takeWithinBudget<T>(records: T[], countRelated: (record: T) => number): T[] {
  let relatedCount = 0;
  for (const [index, record] of records.entries()) {
    relatedCount += countRelated(record);
    if (relatedCount > MAX_RELATED_RECORDS_PER_PAGE) {
      return records.slice(0, Math.max(index, 1));
    }
  }
  return records;
}

/** Creates a scan that checks the records of `collection` in id order. */
export function createRecordScan<Name extends CollectionName>(
  collection: Name,
  {
    filters,
    pageSize = DEFAULT_PAGE_SIZE,
    countRelated = () => 0,
    locateFinding = record => ({
      record: {collection, id: record.id},
      reference: getRecordNumber(record) ?? '',
    }),
    loadChecker,
  }: RecordScanOptions<RecordOf<Name>>,
): Scan {
  return {
    countRecords: async store => (await store.aggregate(collection, {filters})).count,
    async checkPage(store, cursor) {
      const candidates = await store.query(collection, {
        filters,
        orderBy: ['id', 'asc'],
        cursor,
        limit: pageSize,
      });
      const records = takeWithinBudget(candidates, countRelated);
      const checkRecord = await loadChecker(store, records);
      const lastId = records.at(-1)?.id;
      const hasNextPage = candidates.length === pageSize || records.length < candidates.length;
      return {
        findings: records.flatMap(record =>
          checkRecord(record).map(mismatch => ({...mismatch, ...locateFinding(record)})),
        ),
        checkedCount: records.length,
        nextCursor: lastId && hasNextPage ? {sortValue: lastId, id: lastId} : null,
      };
    },
  };
}

/** Loads the records whose `field` holds the id of one of `parents`, and returns a look-up by parent. */
export async function loadChildren<Name extends CollectionName>(
  store: UnitOfWork,
  parents: readonly StoredRecord[],
  collection: Name,
  field: Filter<RecordOf<Name>>[0],
  operator: 'in' | 'array-contains-any' = 'in',
): Promise<(parent: StoredRecord) => RecordOf<Name>[]> {
  const childrenByParentId = new Map<string, RecordOf<Name>[]>();
  const parentIds = parents.map(parent => parent.id);
  await Promise.all(
    chunk(parentIds, MAX_DISJUNCTION_SIZE).map(async ids => {
      const children = await store.query(collection, {filters: [[field, operator, ids]]});
      for (const id of ids) {
        childrenByParentId.set(
          id,
          children.filter(child => castArray<unknown>(get(child, field)).includes(id)),
        );
      }
    }),
  );
  return parent => childrenByParentId.get(parent.id) ?? [];
}

/** Like `loadChildren`, for a RecordLink in `linkField`. Ids are unique only within `parentCollection`. */
export async function loadLinkedChildren<Name extends CollectionName>(
  store: UnitOfWork,
  parentCollection: CollectionName,
  parents: readonly StoredRecord[],
  collection: Name,
  linkField: keyof RecordOf<Name> & string,
): Promise<(parent: StoredRecord) => RecordOf<Name>[]> {
  const getChildren = await loadChildren(store, parents, collection, `${linkField}.id`);
  return parent =>
    getChildren(parent).filter(child => get(child, [linkField, 'collection']) === parentCollection);
}
