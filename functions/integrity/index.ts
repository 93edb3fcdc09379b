import type {integrityOperations} from '../../domain/integrity/operations';
import type {ServerModule} from '../core/serverModule';

export const integrityServer: ServerModule<typeof integrityOperations> = {handlers: {}};
