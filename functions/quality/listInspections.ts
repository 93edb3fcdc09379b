import {toInspectionRow} from '../../domain/quality/inspectionRows';
import {mapPage} from '../core/pages';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';

export const listInspections: Handler<'quality.listInspections'> = async (
  context,
  {period, productId, cursor},
) => {
  const page = await listVisibleRecords(context, 'batches', {
    filters: [
      ['status', '==', 'inspected'],
      ['productId', '==', productId],
      ['inspectedDate', '>=', period.from],
      ['inspectedDate', '<=', period.to],
    ],
    orderBy: ['inspectedDate', 'desc'],
    cursor,
  });
  return mapPage(page, toInspectionRow);
};
