import {once} from 'es-toolkit';
import {applicationDefault} from 'firebase-admin/app';
import {setGlobalOptions} from 'firebase-functions/options';
import {defineString, projectID} from 'firebase-functions/params';
import {DEFAULT_REGION} from '../domain/core/protocol';
import {createApiFunction} from './core/apiFunction';
import {createEnvironment} from './core/createEnvironment';
import {createStorefrontFunction} from './storefront/storefrontFunction';

const region = defineString('AXLEPORT_REGION', {default: DEFAULT_REGION});

setGlobalOptions({region});

const getEnvironment = once(() =>
  createEnvironment({
    baseUrl: 'https://identitytoolkit.googleapis.com',
    projectId: projectID.value(),
    getAccessToken: async () => (await applicationDefault().getAccessToken()).access_token,
  }),
);

export const api = createApiFunction(getEnvironment);

export const storefront = createStorefrontFunction(
  getEnvironment,
  () => `https://${region.value()}-${projectID.value()}.cloudfunctions.net/storefront`,
);
