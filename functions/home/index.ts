import type {homeOperations} from '../../domain/home/operations';
import type {ServerModule} from '../core/serverModule';

export const homeServer: ServerModule<typeof homeOperations> = {handlers: {}};
