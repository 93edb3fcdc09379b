import {mapValues, mergeWith} from 'es-toolkit';
import {FieldValue} from 'firebase-admin/firestore';
import {getAudienceKeys, isOwnedRecord} from '../../domain/access/scope';
import type {Timestamp} from '../../domain/core/dates';
import {AppError} from '../../domain/core/errors';
import {createId} from '../../domain/core/ids';
import type {StoredRecord} from '../../domain/core/records';
import {
  getRecordDefinition,
  getRecordPath,
  type CollectionName,
  type RecordLink,
  type RecordOf,
} from '../../domain/registry/records';
import type {Aggregate, CompanyDatabase} from './CompanyDatabase';
import type {QuerySpec} from './querySpec';

/** The fields that a handler supplies. Distributes over unions. */
export type RecordFields<T> = T extends unknown ? Omit<T, keyof StoredRecord> : never;

/** `before` is undefined for a created record and `after` for a deleted one. */
export interface Change<T = StoredRecord> extends RecordLink {
  before: T | undefined;
  after: T | undefined;
}

export interface Increments {
  [field: string]: number | Increments;
}

interface Entry {
  link: RecordLink;
  stored: StoredRecord | undefined;
  current: StoredRecord | undefined;
  /** The state that triggers last saw. */
  announced: StoredRecord | undefined;
}

interface Merge {
  link: RecordLink;
  fields: object;
  increments: Increments;
}

function toFieldIncrements(increments: Increments): object {
  return mapValues(increments, value =>
    typeof value === 'number' ? FieldValue.increment(value) : toFieldIncrements(value),
  );
}

/**
 * Caches reads and buffers writes until `flush`, so a handler may read after it writes, which a Firestore
 * transaction forbids. Records are immutable: `update` returns the new state.
 */
export class UnitOfWork {
  private readonly entries = new Map<string, Entry>();
  private readonly merges = new Map<string, Merge>();
  private readonly deletions = new Map<string, RecordLink>();
  private isAbandoned = false;

  constructor(
    private readonly database: CompanyDatabase,
    private readonly now: Timestamp,
  ) {}

  async find<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name> | undefined> {
    const link = {collection, id};
    const entry =
      this.entries.get(getRecordPath(link)) ??
      this.track(link, await this.awaitRead(this.database.read(link)));
    return entry.current as RecordOf<Name> | undefined;
  }

  /** Returns the current state of an already loaded record without waiting. */
  peek<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined {
    return this.entries.get(getRecordPath({collection, id}))?.current as RecordOf<Name> | undefined;
  }

  /** Throws `core.notFound` when the record does not exist. Does not check scope; see `getVisibleRecord`. */
  async get<Name extends CollectionName>(collection: Name, id: string): Promise<RecordOf<Name>> {
    const record = await this.find(collection, id);
    if (!record) {
      throw new AppError('core.notFound');
    }
    return record;
  }

  getMany<Name extends CollectionName>(
    collection: Name,
    ids: readonly string[],
  ): Promise<RecordOf<Name>[]> {
    return Promise.all(ids.map(id => this.get(collection, id)));
  }

  /** Matches on stored state, so it misses buffered creates, but returns each match with its buffered updates. */
  async query<Name extends CollectionName>(
    collection: Name,
    spec: QuerySpec<RecordOf<Name>>,
  ): Promise<RecordOf<Name>[]> {
    const records = await this.awaitRead(this.database.query(collection, spec));
    return records.flatMap(
      record => this.track({collection, id: record.id}, record).current ?? [],
    ) as RecordOf<Name>[];
  }

  /** Counts the stored matches and sums their numeric `sumField`. */
  aggregate<Name extends CollectionName>(
    collection: Name,
    spec: QuerySpec<RecordOf<Name>>,
    sumField?: keyof RecordOf<Name> & string,
  ): Promise<Aggregate> {
    return this.awaitRead(this.database.aggregate(collection, spec, sumField));
  }

  /** Overwrites any record with the same `id`, so an id from the input must be the operation's target. */
  create<Name extends CollectionName>(
    collection: Name,
    fields: RecordFields<RecordOf<Name>> & {id?: string},
  ): RecordOf<Name> {
    const link = {collection, id: fields.id ?? createId()};
    this.deletions.delete(getRecordPath(link));
    const metadata = {id: link.id, version: 1, createdAt: this.now, updatedAt: this.now};
    // New keys after a leading spread give each object its own V8 hidden class, which slows large imports.
    const record = Object.assign({}, fields, metadata);
    return this.setCurrent(this.track(link, undefined), record) as RecordOf<Name>;
  }

  /** Changes a loaded record. Its version rises once per transaction. */
  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    changes: Partial<RecordFields<RecordOf<Name>>>,
  ): RecordOf<Name> {
    const {stored} = this.getLoadedEntry({collection, id});
    return this.applyChanges(
      {collection, id},
      changes,
      (stored?.version ?? 0) + 1,
    ) as RecordOf<Name>;
  }

  /** Changes a loaded record without a new version, for additive work that must not conflict with an open editor. */
  updateKeepingVersion<Name extends CollectionName>(
    collection: Name,
    id: string,
    changes: Partial<RecordFields<RecordOf<Name>>>,
  ): RecordOf<Name> {
    return this.applyChanges({collection, id}, changes) as RecordOf<Name>;
  }

  /** Sets `fields` and adds `increments` without reading the record, creating it if needed. */
  merge<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<RecordOf<Name>>,
    increments: Increments = {},
  ): void {
    const link = {collection, id};
    const previous = this.merges.get(getRecordPath(link));
    this.merges.set(getRecordPath(link), {
      link,
      fields: {...previous?.fields, ...fields, id, updatedAt: this.now},
      increments: mergeWith(
        previous?.increments ?? {version: 1},
        increments,
        (sum: unknown, addend: unknown) =>
          typeof sum === 'number' && typeof addend === 'number' ? sum + addend : undefined,
      ),
    });
  }

  /** Triggers and tasks see the deletion only if the record was loaded. */
  delete(collection: CollectionName, id: string): void {
    const link = {collection, id};
    this.track(link, undefined).current = undefined;
    this.deletions.set(getRecordPath(link), link);
  }

  /** Returns the changes made since the previous call. */
  takeNewChanges(): Change[] {
    const changes: Change[] = [];
    for (const entry of this.entries.values()) {
      if (entry.current !== entry.announced) {
        changes.push({before: entry.announced, after: entry.current, ...entry.link});
        entry.announced = entry.current;
      }
    }
    return changes;
  }

  /** Returns the net change of each record over the whole transaction. */
  getNetChanges(): Change[] {
    return [...this.entries.values()]
      .filter(entry => entry.current !== entry.stored)
      .map(entry => ({before: entry.stored, after: entry.current, ...entry.link}));
  }

  flush(): void {
    for (const change of this.getNetChanges()) {
      if (change.after) {
        this.database.write(change, change.after);
      }
    }
    for (const {link, fields, increments} of this.merges.values()) {
      this.database.merge(link, {...fields, ...toFieldIncrements(increments)});
    }
    for (const link of this.deletions.values()) {
      this.database.delete(link);
    }
  }

  /** Reads in flight never settle. A handler that threw may not await them, and an unhandled rejection ends the process. */
  abandonReads(): void {
    this.isAbandoned = true;
  }

  private awaitRead<Result>(read: Promise<Result>): Promise<Result> {
    return read.finally(() => this.isAbandoned && new Promise(() => {}));
  }

  private track(link: RecordLink, stored: StoredRecord | undefined): Entry {
    const path = getRecordPath(link);
    const entry = this.entries.get(path) ?? {link, stored, current: stored, announced: stored};
    this.entries.set(path, entry);
    return entry;
  }

  private getLoadedEntry(link: RecordLink): Entry & {current: StoredRecord} {
    const entry = this.entries.get(getRecordPath(link));
    if (!entry?.current) {
      throw new Error(`Record ${getRecordPath(link)} must be loaded before it is updated`);
    }
    return entry as Entry & {current: StoredRecord};
  }

  private applyChanges(link: RecordLink, changes: object, newVersion?: number): StoredRecord {
    const entry = this.getLoadedEntry(link);
    const {id, version, createdAt} = entry.current;
    return this.setCurrent(entry, {
      ...entry.current,
      ...changes,
      id,
      createdAt,
      version: newVersion ?? version,
      updatedAt: this.now,
    });
  }

  private setCurrent(entry: Entry, record: StoredRecord): StoredRecord {
    const pendingSteps = getRecordDefinition(entry.link.collection).getPendingSteps?.(record);
    entry.current = {
      ...record,
      ...(pendingSteps && {pendingSteps}),
      ...(isOwnedRecord(record) && {audienceKeys: getAudienceKeys(record)}),
    };
    return entry.current;
  }
}
