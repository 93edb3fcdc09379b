import type {purchasingOperations} from '../../domain/purchasing/operations';
import type {ServerModule} from '../core/serverModule';

export const purchasingServer: ServerModule<typeof purchasingOperations> = {handlers: {}};
