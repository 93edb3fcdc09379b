import type {DocumentData} from 'firebase-admin/firestore';
import type {StoredRecord} from '../../domain/core/records';
import {getRecordDefinition, type CollectionName} from '../../domain/registry/records';

/** Returns the Firestore document of `record`, with its `jsonFields` as text. */
export function encodeRecord(collection: CollectionName, record: object): DocumentData {
  const data: Record<string, unknown> = {...record};
  for (const field of getRecordDefinition(collection).jsonFields ?? []) {
    if (field in data) {
      data[field] = JSON.stringify(data[field]);
    }
  }
  return data;
}

export function decodeRecord(collection: CollectionName, data: DocumentData): StoredRecord {
  const record = {...data};
  for (const field of getRecordDefinition(collection).jsonFields ?? []) {
    const json: unknown = record[field];
    if (typeof json === 'string') {
      record[field] = JSON.parse(json) as unknown;
    }
  }
  return record as StoredRecord;
}
