import {AppError, type ErrorCode, type MessageValues} from '../../domain/core/errors';
import type {
  AcceptedRow,
  ExcludedRow,
  RowProblem,
} from '../../domain/importExport/importOperations';

/** The row is accepted for as long as `problems` is empty. */
export type CheckedRow = AcceptedRow & ExcludedRow;

/** A row with one of these problems has nothing to save and needs no correction. */
const SKIP_CODES: readonly ErrorCode[] = [
  'importExport.alreadyExists',
  'importExport.alreadyStocked',
  'importExport.repeatedHeadings',
  'importExport.repeatedRow',
  'importExport.unchanged',
  'importExport.zeroQuantity',
];

export function isSkipReason({code}: RowProblem): boolean {
  return SKIP_CODES.includes(code);
}

export function createProblem(code: ErrorCode, values: MessageValues = {}): RowProblem {
  return {code, values};
}

/** Rethrows anything that is not an AppError. */
export function toProblem(error: unknown): RowProblem {
  if (error instanceof AppError) {
    return createProblem(error.code, error.values);
  }
  throw error;
}
