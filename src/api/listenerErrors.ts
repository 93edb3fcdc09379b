import type {FirestoreError} from 'firebase/firestore';

/** A sign-out, deactivation or role change revokes a listener just before the app replaces it. */
export function ignorePermissionDenied(error: FirestoreError): void {
  if (error.code !== 'permission-denied') {
    throw error;
  }
}
