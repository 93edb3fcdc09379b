import {getImportDefinition} from '../../domain/importExport/importEntities';
import type {ImportTarget} from '../../domain/importExport/importOperations';
import {getImporter} from './importers';
import type {CheckedRow} from './problems';

/** Keeps a batch of long rows, at up to 3 bytes a character, well within one commit. */
const MAX_BATCH_JSON_LENGTH = 250_000;

function groupRows(rows: readonly CheckedRow[], {entity}: ImportTarget): Iterable<CheckedRow[]> {
  const groups = new Map<string | number, CheckedRow[]>();
  for (const row of rows) {
    const key = getImporter(entity).getGroupKey?.(row.values) ?? row.rowNumber;
    const group = groups.get(key) ?? [];
    group.push(row);
    groups.set(key, group);
  }
  return groups.values();
}

export function splitIntoBatches(
  rows: readonly CheckedRow[],
  target: ImportTarget,
): CheckedRow[][] {
  const {batchSize} = getImportDefinition(target.entity);
  const batches: {rows: CheckedRow[]; jsonLength: number}[] = [];
  for (const group of groupRows(rows, target)) {
    const jsonLength = JSON.stringify(group.map(row => row.values)).length;
    const batch = batches[batches.length - 1];
    if (
      batch &&
      batch.rows.length + group.length <= batchSize &&
      batch.jsonLength + jsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.rows.push(...group);
      batch.jsonLength += jsonLength;
    } else {
      batches.push({rows: group, jsonLength});
    }
  }
  return batches.map(batch => batch.rows);
}
