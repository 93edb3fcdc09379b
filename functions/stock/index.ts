import type {stockOperations} from '../../domain/stock/operations';
import type {ServerModule} from '../core/serverModule';

export const stockServer: ServerModule<typeof stockOperations> = {handlers: {}};
