import dayjs from 'dayjs';
import {takeWhile} from 'es-toolkit';
import type {Timestamp} from '../core/dates';
import type {Cursor} from '../core/inputs';
import type {CatalogChange} from './records';

/**
 * A change gets its `createdAt` when its transaction starts, so it can commit after a later one has been read.
 * Firestore aborts a transaction after 270 seconds; the rest of the window allows for clock skew.
 */
export const COMMIT_WINDOW_MS = 300_000;

/** A change that does not fit in the cursor is sent again later. */
export const MAX_APPLIED_IDS = 1000;

export const CATALOG_PAGE_SIZE = 1000;

export const CHANGE_RETENTION_DAYS = 30;

/** A phone's position in the log of catalogue changes. */
export interface ChangeCursor {
  /** Every change up to here is applied, and no earlier one can still commit. */
  settled: Cursor;
  /** The applied changes after `settled`. */
  appliedIds: string[];
  /** When the log was last read. No applied change is newer. */
  readAt: Timestamp;
}

/** Returns the latest log position before which no change can still commit. */
export function getSettledPosition(now: Timestamp): Cursor {
  // '0' sorts before every generated id.
  return {sortValue: now - COMMIT_WINDOW_MS, id: '0'};
}

/** True when the log may have deleted changes that follow `settled`. */
export function isCursorExpired({settled}: ChangeCursor, now: Timestamp): boolean {
  return dayjs(now).diff(settled.sortValue, 'day') >= CHANGE_RETENTION_DAYS;
}

/** Moves a cursor that has no unapplied change forward in time, so that it does not expire. */
export function advanceIdleCursor(cursor: ChangeCursor, now: Timestamp): ChangeCursor {
  return cursor.readAt < now - COMMIT_WINDOW_MS
    ? {settled: getSettledPosition(now), appliedIds: [], readAt: now}
    : cursor;
}

type LoggedChange = Pick<CatalogChange, 'id' | 'createdAt' | 'productIds'>;

/**
 * Takes the unapplied `changes` that fit in one page. `changes` are those after `cursor.settled`, oldest first.
 * Returns the products to send and the cursor that follows them.
 */
export function advanceChangeCursor(
  cursor: ChangeCursor,
  changes: readonly LoggedChange[],
  now: Timestamp,
): {productIds: string[]; nextCursor: ChangeCursor; hasUnappliedChanges: boolean} {
  const appliedIds = new Set(cursor.appliedIds);
  const productIds = new Set<string>();
  for (const change of changes) {
    if (!appliedIds.has(change.id) && productIds.size < CATALOG_PAGE_SIZE) {
      change.productIds.forEach(productId => productIds.add(productId));
      appliedIds.add(change.id);
    }
  }
  const hasUnappliedChanges = changes.some(change => !appliedIds.has(change.id));
  let {settled} = cursor;
  for (const {id, createdAt} of takeWhile(
    changes,
    change => appliedIds.has(change.id) && change.createdAt < now - COMMIT_WINDOW_MS,
  )) {
    appliedIds.delete(id);
    settled = {sortValue: createdAt, id};
  }
  return {
    productIds: [...productIds],
    nextCursor: {settled, appliedIds: [...appliedIds].slice(0, MAX_APPLIED_IDS), readAt: now},
    hasUnappliedChanges,
  };
}
