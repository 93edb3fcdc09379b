import type {MessageValues} from '../core/errors';
import type {RecordDefinitions, StoredRecord} from '../core/records';

/** `<module>.<name>`. The app translates it with the key `<module>.history.<name>`. */
export type HistoryEvent = `${string}.${string}`;

export interface HistoryEntry extends StoredRecord {
  /** `<collection>/<id>` of the record the entry describes. */
  recordPath: string;
  event: HistoryEvent;
  values: MessageValues;
  /** Null when no member caused the event, as for a storefront inquiry. */
  byId: string | null;
}

export interface Counter extends StoredRecord {
  lastValue: number;
}

/** The outcome of a command, kept so that a retry returns it and has no second effect. */
export interface CompletedRequest extends StoredRecord {
  inputHash: string;
  resultJson: string;
  /** A Firestore TTL policy deletes the record after this date. */
  expiresAt: Date;
}

export interface ActivityRecords {
  history: HistoryEntry;
  counters: Counter;
  requests: CompletedRequest;
}

export const activityRecords: RecordDefinitions<ActivityRecords> = {
  history: {modules: [], isScoped: false, unindexedFields: ['values']},
  counters: {modules: [], isScoped: false},
  requests: {modules: [], isScoped: false, unindexedFields: ['resultJson']},
};
