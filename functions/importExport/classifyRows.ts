import {chunk, partition, pick} from 'es-toolkit';
import type {ImportTarget, ClassifiedRows} from '../../domain/importExport/importOperations';
import type {Context} from '../core/context';
import {createReadOnlyStore} from '../core/readOnlyStore';
import {getImporter} from './importers';
import {createProblem, isSkipReason, type CheckedRow} from './problems';
import {splitIntoBatches} from './splitIntoBatches';

const CONCURRENT_DRY_RUNS = 4;

function isAccepted(row: CheckedRow): boolean {
  return row.problems.length === 0;
}

function markRepeatedRows(rows: readonly CheckedRow[], {entity}: ImportTarget): void {
  const firstRowNumbers = new Map<string, number>();
  for (const row of rows) {
    const key = getImporter(entity).getKey(row.values);
    const rowNumber = firstRowNumbers.get(key);
    if (rowNumber === undefined) {
      firstRowNumbers.set(key, row.rowNumber);
    } else {
      row.problems.push(createProblem('importExport.repeatedRow', {rowNumber}));
    }
  }
}

/** Writes `rows` to a store that is then dropped, so the preview applies exactly the rules that saving does. */
async function markRefusedRows(
  context: Context,
  rows: readonly CheckedRow[],
  target: ImportTarget,
): Promise<void> {
  const store = createReadOnlyStore(context.environment, context.company.id);
  const outcomes = await getImporter(target.entity).writeRows(
    {...context, store},
    rows.map(row => row.values),
    target,
  );
  outcomes.forEach((problem, index) => problem && rows[index]?.problems.push(problem));
}

/** Checks `rows` against each other and the company's records, and adds what it finds to their `problems`. */
export async function classifyRows(
  context: Context,
  rows: CheckedRow[],
  target: ImportTarget,
): Promise<ClassifiedRows> {
  const importer = getImporter(target.entity);
  markRepeatedRows(rows.filter(isAccepted), target);
  const candidates = rows.filter(isAccepted);
  const dryRuns = importer.getGroupKey ? [candidates] : splitIntoBatches(candidates, target);
  for (const concurrentRuns of chunk(dryRuns, CONCURRENT_DRY_RUNS)) {
    await Promise.all(concurrentRuns.map(runRows => markRefusedRows(context, runRows, target)));
  }

  const [acceptedRows, excludedRows] = partition(rows, isAccepted);
  await importer.assertCapacity?.(context, acceptedRows.length, target);
  const [skippedRows, errorRows] = partition(
    excludedRows.map(row => pick(row, ['rowNumber', 'label', 'problems'])),
    row => row.problems.every(isSkipReason),
  );
  const batches = splitIntoBatches(acceptedRows, target).map(batch =>
    batch.map(row => pick(row, ['rowNumber', 'values'])),
  );
  return {batches, skippedRows, errorRows};
}
