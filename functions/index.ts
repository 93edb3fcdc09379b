import {once} from 'es-toolkit';
import {applicationDefault} from 'firebase-admin/app';
import {projectID} from 'firebase-functions/params';
import {createApiFunction} from './core/apiFunction';
import {createEnvironment} from './core/createEnvironment';

const getEnvironment = once(() =>
  createEnvironment({
    baseUrl: 'https://identitytoolkit.googleapis.com',
    projectId: projectID.value(),
    getAccessToken: async () => (await applicationDefault().getAccessToken()).access_token,
  }),
);

export const api = createApiFunction(getEnvironment);
