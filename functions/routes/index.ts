import type {routesOperations} from '../../domain/routes/operations';
import type {ServerModule} from '../core/serverModule';

export const routesServer: ServerModule<typeof routesOperations> = {handlers: {}};
