import type {opportunitiesOperations} from '../../domain/opportunities/operations';
import type {ServerModule} from '../core/serverModule';

export const opportunitiesServer: ServerModule<typeof opportunitiesOperations> = {handlers: {}};
