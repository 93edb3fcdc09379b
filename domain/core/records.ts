import type {Action, ModuleName} from '../access/permissions';
import type {CalendarDate, Timestamp} from './dates';

/** `<module>.<name>`. The app translates it with the key `<module>.steps.<name>`. */
export type StepType = `${string}.${string}`;

/** A process step that waits for someone. The server keeps one open task per pending step. */
export interface PendingStep {
  type: StepType;
  /** A user id, or an Action to address everyone whose role holds it. */
  assignee: string;
  dueDate?: CalendarDate;
  /** Also reminds the assignee at 09:00 on `dueDate`. */
  hasReminder?: boolean;
}

/** Fields that the server's unit of work maintains on every record. */
export interface StoredRecord {
  id: string;
  version: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** Derived from RecordDefinition.getPendingSteps. */
  pendingSteps?: PendingStep[];
}

/** A record to which data scope applies. */
export interface OwnedRecord extends StoredRecord {
  ownerId: string | null;
  /** User ids (an order team) or Actions (holders of unassigned work) that see the record as their own. */
  sharedWith: string[];
}

export interface Photo {
  key: string;
  /** Groups photos within one record, such as by defect reason. Empty when unused. */
  tag: string;
  takenAt: Timestamp;
  byId: string;
}

/** What a command returns about the record it wrote. */
export interface SavedRecord {
  id: string;
  version: number;
  number?: string;
}

/** Operations that decide a step from the inbox. They take a VersionedInput and a ReasonInput. */
export interface StepDefinition {
  approveOperation?: string;
  rejectOperation?: string;
}

export interface RecordDefinition<T> {
  /** Modules that may open the record. The widest of their scopes applies. Empty for server-internal data. */
  modules: readonly ModuleName[];
  /** True for an OwnedRecord. */
  isScoped: boolean;
  /** The Action that `sharedWith` holds while the record is unassigned. */
  unassignedAction?: Action;
  /** True when the record has an `orderId` and mirrors that order's `ownerId` and `sharedWith`. */
  inheritsOrderAudience?: boolean;
  /** Prefixes of the record's `number`, for search. */
  numberPrefixes?: readonly string[];
  /** Set when the record has `photos: Photo[]`. Holders of `actions` add and remove them. */
  photos?: {maxCount: number; actions: readonly Action[]};
  /** False once the record's photos are evidence for a decision. */
  canRemovePhotos?(record: T): boolean;
  steps?: Record<StepType, StepDefinition>;
  getPendingSteps?(record: T): PendingStep[];
  /** Bulky fields that no query filters or sorts by. */
  unindexedFields?: readonly string[];
  /**
   * Fields that are stored together as one unindexed JSON text, because Firestore encodes and indexes every value
   * on its own. No query, `merge`, security rule or listener may use them.
   */
  jsonFields?: readonly string[];
}

export type RecordDefinitions<Records> = {[Name in keyof Records]: RecordDefinition<Records[Name]>};

export function getRecordNumber(record: StoredRecord): string | undefined {
  return 'number' in record && typeof record.number === 'string' ? record.number : undefined;
}

export function toSavedRecord(record: StoredRecord): SavedRecord {
  return {id: record.id, version: record.version, number: getRecordNumber(record)};
}
