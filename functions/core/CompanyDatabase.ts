import DataLoader from 'dataloader';
import {
  AggregateField,
  type CollectionReference,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import {AppError} from '../../domain/core/errors';
import type {StoredRecord} from '../../domain/core/records';
import type {CollectionName, RecordLink} from '../../domain/registry/records';
import type {ServerEnvironment} from './environment';
import {buildQuery, type QuerySpec} from './querySpec';
import {decodeRecord, encodeRecord} from './recordEncoding';
import {estimateDocumentBytes, MAX_DOCUMENT_BYTES} from './writeLimits';

export interface Aggregate {
  count: number;
  sum: number;
}

const INDEX_ENTRIES_PER_READ = 1000;

/** Firestore access confined to one company. Without a transaction it is read-only. */
export class CompanyDatabase {
  private writtenByteCount = 0;
  // Reads started in the same tick share one round trip.
  private readonly loader = new DataLoader(
    (links: readonly RecordLink[]) => this.readBatch(links),
    {
      cacheKeyFn: ({collection, id}) => `${collection}/${id}`,
    },
  );

  constructor(
    private readonly environment: ServerEnvironment,
    private readonly companyId: string,
    private readonly transaction?: Transaction,
  ) {}

  read(link: RecordLink): Promise<StoredRecord | undefined> {
    return this.loader.load(link);
  }

  async query<T>(collection: CollectionName, spec: QuerySpec<T>): Promise<StoredRecord[]> {
    const query = buildQuery(this.getCollection(collection), spec);
    const snapshot = await (this.transaction ? this.transaction.get(query) : query.get());
    this.reportReads(snapshot.size);
    return snapshot.docs.map(document => decodeRecord(document.data()));
  }

  async aggregate<T>(
    collection: CollectionName,
    spec: QuerySpec<T>,
    sumField?: string,
  ): Promise<Aggregate> {
    const query = buildQuery(this.getCollection(collection), spec).aggregate({
      count: AggregateField.count(),
      ...(sumField && {sum: AggregateField.sum(sumField)}),
    });
    const snapshot = await (this.transaction ? this.transaction.get(query) : query.get());
    const {count, sum = 0} = snapshot.data() as {count: number; sum?: number};
    this.reportReads(Math.ceil(count / INDEX_ENTRIES_PER_READ));
    return {count, sum};
  }

  /** Throws `core.tooLarge` for a write that Firestore would reject for its size. */
  write(link: RecordLink, record: StoredRecord): void {
    const data = encodeRecord(link.collection, record);
    const byteCount = estimateDocumentBytes(data);
    this.writtenByteCount += byteCount;
    if (byteCount > MAX_DOCUMENT_BYTES || this.writtenByteCount > this.environment.maxCommitBytes) {
      throw new AppError('core.tooLarge');
    }
    this.beginWrite().set(this.getDocument(link), data);
  }

  merge(link: RecordLink, fields: object): void {
    this.beginWrite().set(this.getDocument(link), fields, {merge: true});
  }

  delete(link: RecordLink): void {
    this.beginWrite().delete(this.getDocument(link));
  }

  private async readBatch(links: readonly RecordLink[]): Promise<(StoredRecord | undefined)[]> {
    const references = links.map(link => this.getDocument(link));
    const snapshots = await (this.transaction
      ? this.transaction.getAll(...references)
      : this.environment.firestore.getAll(...references));
    this.reportReads(links.length);
    return snapshots.map(snapshot => {
      const data = snapshot.data();
      return data && decodeRecord(data);
    });
  }

  private reportReads(documentCount: number): void {
    // Firestore bills one read for an empty result.
    this.environment.onUsage?.({readCount: Math.max(documentCount, 1), writeCount: 0});
  }

  private beginWrite(): Transaction {
    if (!this.transaction) {
      throw new Error('CompanyDatabase requires a transaction to write');
    }
    this.environment.onUsage?.({readCount: 0, writeCount: 1});
    return this.transaction;
  }

  private getCollection(collection: CollectionName): CollectionReference {
    return this.environment.firestore.collection(`companies/${this.companyId}/${collection}`);
  }

  private getDocument({collection, id}: RecordLink): DocumentReference {
    return collection === 'company' && id === this.companyId
      ? this.environment.firestore.doc(`companies/${id}`)
      : this.environment.firestore.doc(`companies/${this.companyId}/${collection}/${id}`);
  }
}
