import type {productionOperations} from '../../domain/production/operations';
import type {ServerModule} from '../core/serverModule';

export const productionServer: ServerModule<typeof productionOperations> = {handlers: {}};
