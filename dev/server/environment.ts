import {once} from 'es-toolkit';
import {createEnvironment} from '../../functions/core/createEnvironment';
import {PROJECT_ID} from '../emulators/address';

export const getEmulatorEnvironment = once(() =>
  createEnvironment({
    baseUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`,
    projectId: PROJECT_ID,
    // The Auth emulator accepts this token as the project's owner.
    getAccessToken: () => Promise.resolve('owner'),
  }),
);
