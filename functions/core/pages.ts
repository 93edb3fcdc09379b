import type {Cursor, Page} from '../../domain/core/inputs';
import {LIMITS} from '../../domain/core/limits';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import {queryInParts} from './disjunctions';
import type {QuerySpec} from './querySpec';
import type {UnitOfWork} from './UnitOfWork';

export const NEWEST_FIRST: ['createdAt', 'desc'] = ['createdAt', 'desc'];

/** Does not apply data scope: use it for the children of a checked target, and `listVisibleRecords` otherwise. */
export async function queryPage<Name extends CollectionName>(
  store: UnitOfWork,
  collection: Name,
  {orderBy = NEWEST_FIRST, limit = LIMITS.pageSize, ...spec}: QuerySpec<RecordOf<Name>>,
): Promise<Page<RecordOf<Name>>> {
  const rows = await queryInParts(store, collection, {...spec, orderBy, limit});
  const lastRow = rows[limit - 1];
  const nextCursor = lastRow
    ? {sortValue: lastRow[orderBy[0]] as Cursor['sortValue'], id: lastRow.id}
    : null;
  return {rows, nextCursor};
}

export function mapPage<Source, Row>(
  page: Page<Source>,
  toRow: (source: Source) => Row,
): Page<Row> {
  return {rows: page.rows.map(toRow), nextCursor: page.nextCursor};
}
