import {once} from 'es-toolkit';
import {applicationDefault} from 'firebase-admin/app';
import {setGlobalOptions} from 'firebase-functions/options';
import {defineString, projectID} from 'firebase-functions/params';
import {DEFAULT_REGION} from '../domain/core/protocol';
import {createApiFunction} from './core/apiFunction';
import {createEnvironment} from './core/createEnvironment';

setGlobalOptions({region: defineString('AXLEPORT_REGION', {default: DEFAULT_REGION})});

const getEnvironment = once(() =>
  createEnvironment({
    baseUrl: 'https://identitytoolkit.googleapis.com',
    projectId: projectID.value(),
    getAccessToken: async () => (await applicationDefault().getAccessToken()).access_token,
  }),
);

export const api = createApiFunction(getEnvironment);
