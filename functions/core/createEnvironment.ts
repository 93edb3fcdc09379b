import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createAuthMailer, type AuthEndpoint} from '../company/authMailer';
import {registry} from '../registry/modules';
import type {ServerEnvironment} from './environment';
import {MAX_COMMIT_BYTES} from './writeLimits';

/** Call it once, and not at import time: function discovery runs without credentials. */
export function createEnvironment(authEndpoint: AuthEndpoint): ServerEnvironment {
  const app = initializeApp({projectId: authEndpoint.projectId});
  const firestore = getFirestore(app);
  firestore.settings({ignoreUndefinedProperties: true});
  return {
    firestore,
    maxCommitBytes: MAX_COMMIT_BYTES,
    auth: getAuth(app),
    registry,
    getNow: Date.now,
    sendPasswordSetupMail: createAuthMailer(authEndpoint),
  };
}
