import type {ImportTarget, RowProblem} from '../../../domain/importExport/importOperations';
import type {Context} from '../../core/context';

/** Null for a row that was written. */
export type RowOutcome = RowProblem | null;

export interface Importer<Values> {
  /** Of the rows of a file with the same key, only the first is imported. */
  getKey(values: Values): string;
  /** Rows with the same group key are saved in one batch, and all groups are previewed together. */
  getGroupKey?(values: Values): string;
  /** Throws when the company has no room for `rowCount` more records. */
  assertCapacity?(context: Context, rowCount: number, target: ImportTarget): Promise<void>;
  /** Returns each row's outcome, in order. The preview runs it on a store that is never committed. */
  writeRows(context: Context, rows: Values[], target: ImportTarget): Promise<RowOutcome[]>;
}
