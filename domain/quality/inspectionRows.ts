import {pick} from 'es-toolkit';
import type {Batch} from '../production/records';

const INSPECTION_FIELDS = [
  'id',
  'number',
  'sku',
  'stepName',
  'inspectedDate',
  'inspectorId',
  'reportedQuantity',
  'passedQuantity',
  'isRework',
  'defects',
] as const;

export type InspectionRow = Pick<Batch, (typeof INSPECTION_FIELDS)[number]>;

export function toInspectionRow(batch: Batch): InspectionRow {
  return pick(batch, INSPECTION_FIELDS);
}
