import {memoize} from 'es-toolkit';
import type {DocumentReference, Firestore, Query} from 'firebase-admin/firestore';
import {getEmulatorEnvironment} from '../../../dev/server/environment';
import {AppError} from '../../../domain/core/errors';
import type {Identity} from '../../../functions/core/environment';
import {handleRequest} from '../../../functions/core/pipeline';

/** Fields that replace the stored ones during one call, by `<collection>/<id>`. */
export type Overrides = Record<string, object>;

interface DatabaseActivity {
  writtenPaths: string[];
  /** Counts only the queries of a transaction. */
  queryCount: number;
}

export interface Outcome extends DatabaseActivity {
  /** 'ok', the code of an AppError, or 'internal: ' and the message of any other error. */
  status: string;
  /** The result, or the values of the AppError. */
  reply?: unknown;
}

// Nothing is committed, so a document never changes after its first read.
const readDocument = memoize((reference: DocumentReference) => reference.get(), {
  getCacheKey: reference => reference.path,
});

function createDryRunFirestore(overrides: Overrides, activity: DatabaseActivity): Firestore {
  const {firestore} = getEmulatorEnvironment();
  async function readWithOverrides(reference: DocumentReference) {
    const snapshot = await readDocument(reference);
    const fields = overrides[`${reference.parent.id}/${reference.id}`];
    return fields ? {data: () => ({...snapshot.data(), ...fields})} : snapshot;
  }
  function recordWrite(reference: DocumentReference, fields = {}, options = {}) {
    // A batch validates the fields at once. It is never committed.
    firestore.batch().set(reference, fields, options);
    activity.writtenPaths.push(reference.path);
  }
  function runQuery(query: Query) {
    activity.queryCount += 1;
    return query.get();
  }
  const getAll = (...references: DocumentReference[]) =>
    Promise.all(references.map(readWithOverrides));
  const transaction = {
    getAll,
    get: runQuery,
    set: recordWrite,
    create: recordWrite,
    delete: recordWrite,
  };
  return Object.assign(Object.create(firestore), {
    getAll,
    doc: (path: string) => firestore.doc(path),
    collection: (path: string) => firestore.collection(path),
    runTransaction: (work: (transaction: object) => unknown) => work(transaction),
  });
}

/** Runs an operation through the real pipeline on the emulator's data, and discards its writes. */
export async function dryRun(
  identity: Identity | null,
  name: string,
  input: unknown,
  overrides: Overrides = {},
): Promise<Outcome> {
  const activity: DatabaseActivity = {writtenPaths: [], queryCount: 0};
  const environment = {
    ...getEmulatorEnvironment(),
    firestore: createDryRunFirestore(overrides, activity),
    sendPasswordSetupMail: async () => {},
  };
  try {
    const {result} = await handleRequest(environment, identity, {name, input, requestId: 'dryRun'});
    return {status: 'ok', reply: result, ...activity};
  } catch (error) {
    return error instanceof AppError
      ? {status: error.code, reply: error.values, ...activity}
      : {status: `internal: ${error}`, ...activity};
  }
}

export function isInternalError({status}: Pick<Outcome, 'status'>) {
  return status.startsWith('internal');
}
