import {sumBy} from 'es-toolkit';

export const MAX_DOCUMENT_BYTES = 2 ** 20;
export const MAX_COMMIT_BYTES = 10 * 2 ** 20;

const DOCUMENT_NAME_BYTES = 100;
const SCALAR_BYTES = 8;

function measureValue(value: unknown): number {
  if (typeof value === 'string') {
    return Buffer.byteLength(value) + 1;
  }
  if (Array.isArray(value)) {
    return sumBy(value, measureValue);
  }
  if (typeof value === 'object' && value !== null) {
    return sumBy(Object.entries(value), ([key, child]) => key.length + 1 + measureValue(child));
  }
  return SCALAR_BYTES;
}

/** Approximates Firestore's storage size calculation. */
export function estimateDocumentBytes(data: object): number {
  return DOCUMENT_NAME_BYTES + measureValue(data);
}
