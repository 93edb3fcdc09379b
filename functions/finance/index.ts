import type {financeOperations} from '../../domain/finance/operations';
import type {ServerModule} from '../core/serverModule';

export const financeServer: ServerModule<typeof financeOperations> = {handlers: {}};
