import {DEFAULT_REGION} from '../../domain/core/protocol';
import {createApiFunction} from '../../functions/core/apiFunction';
import {createStorefrontFunction} from '../../functions/storefront/storefrontFunction';
import {PROJECT_ID} from '../emulators/address';
import {getEmulatorEnvironment} from './environment';

export const api = createApiFunction(getEmulatorEnvironment);

export const storefront = createStorefrontFunction(
  getEmulatorEnvironment,
  request => `http://${request.get('host')}/${PROJECT_ID}/${DEFAULT_REGION}/storefront`,
);
