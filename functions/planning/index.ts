import type {planningOperations} from '../../domain/planning/operations';
import type {ServerModule} from '../core/serverModule';

export const planningServer: ServerModule<typeof planningOperations> = {handlers: {}};
