import type {Functions} from 'firebase/functions';
import {toDataUri} from '../domain/media/records';
import {callOperation} from '../src/api/callOperation';
import type {MediaStore} from '../src/services/types';

const TRANSFER_TIMEOUT_MS = 60_000;

/** Keeps photos in Firestore through the `api` function, so that colleagues on other phones can see them. */
export function createFirestoreMediaStore(functions: Functions): MediaStore {
  const options = {timeoutMs: TRANSFER_TIMEOUT_MS};
  return {
    put: async file => (await callOperation(functions, 'media.put', file, options)).key,
    get: async key => toDataUri(await callOperation(functions, 'media.get', {key}, options)),
    remove: async key => void (await callOperation(functions, 'media.remove', {key}, options)),
  };
}
