import {createApiFunction} from '../../functions/core/apiFunction';
import {getEmulatorEnvironment} from './environment';

export const api = createApiFunction(getEmulatorEnvironment);
