import {orderBy} from 'es-toolkit';
import type {Page} from '../../domain/core/inputs';
import type {Batch} from '../../domain/production/records';
import {getWorkerIdsInScope} from '../../domain/production/workerScope';
import {toInspectionRow} from '../../domain/quality/inspectionRows';
import type {Context} from '../core/context';
import {queryPage} from '../core/pages';
import {getPeriodFilters} from '../core/periodFilters';
import type {QuerySpec} from '../core/querySpec';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';

/** A query allows one array filter, so here scope goes by owner, as it does in the quality report. */
function listBatchesWithDefect(
  context: Context,
  defectReason: string,
  {filters = [], ...spec}: QuerySpec<Batch>,
): Promise<Page<Batch>> {
  const ownerIds = getWorkerIdsInScope(context);
  return queryPage(context.store, 'batches', {
    ...spec,
    filters: [
      ['failureReasons', 'array-contains', defectReason],
      ['ownerId', 'in', ownerIds ?? undefined],
      ...filters,
    ],
  });
}

export const listInspections: Handler<'quality.listInspections'> = async (
  context,
  {period, productId, defectReason, cursor},
) => {
  const spec: QuerySpec<Batch> = {
    filters: [
      ['status', '==', 'inspected'],
      ['productId', '==', productId],
      ...getPeriodFilters('inspectedDate', period),
    ],
    orderBy: ['inspectedDate', 'desc'],
    cursor,
  };
  const page =
    defectReason === undefined
      ? await listVisibleRecords(context, 'batches', spec)
      : await listBatchesWithDefect(context, defectReason, spec);
  // The query sorts the inspections of one day by id.
  const batches = orderBy(page.rows, ['inspectedDate', 'updatedAt'], ['desc']);
  return {...page, rows: batches.map(toInspectionRow)};
};
