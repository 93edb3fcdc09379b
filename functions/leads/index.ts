import type {leadsOperations} from '../../domain/leads/operations';
import type {ServerModule} from '../core/serverModule';

export const leadsServer: ServerModule<typeof leadsOperations> = {handlers: {}};
