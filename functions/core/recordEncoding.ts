import {pick, pickBy} from 'es-toolkit';
import type {DocumentData} from 'firebase-admin/firestore';
import type {StoredRecord} from '../../domain/core/records';
import {getRecordDefinition, type CollectionName} from '../../domain/registry/records';

/** The document field that holds a record's `jsonFields`. */
export const JSON_FIELD = 'json';

export function encodeRecord(collection: CollectionName, record: DocumentData): DocumentData {
  const {jsonFields} = getRecordDefinition(collection);
  if (!jsonFields) {
    return record;
  }
  return {
    [JSON_FIELD]: JSON.stringify(pick(record, jsonFields)),
    ...pickBy(record, (_value, field) => !jsonFields.includes(String(field))),
  };
}

export function decodeRecord({[JSON_FIELD]: json = '{}', ...fields}: DocumentData): StoredRecord {
  return Object.assign(JSON.parse(json as string) as StoredRecord, fields);
}
