import {once} from 'es-toolkit';
import {createEnvironment} from '../../functions/core/createEnvironment';
import {PROJECT_ID} from '../emulators/address';
import {retryClosedTransactions} from './retryClosedTransactions';

/** The emulator drops a gRPC message above 4 MiB, which the SDK then retries for minutes. */
const EMULATOR_MAX_COMMIT_BYTES = 3_700_000;

export const getEmulatorEnvironment = once(() => {
  // Without them the Admin SDK would look for real credentials.
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set, as "npm run test:server" does',
    );
  }
  const environment = createEnvironment({
    baseUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`,
    projectId: PROJECT_ID,
    // The Auth emulator accepts this token as the project's owner.
    getAccessToken: () => Promise.resolve('owner'),
  });
  retryClosedTransactions(environment.firestore);
  return {...environment, maxCommitBytes: EMULATOR_MAX_COMMIT_BYTES};
});
