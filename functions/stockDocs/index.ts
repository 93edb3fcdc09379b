import type {stockDocsOperations} from '../../domain/stockDocs/operations';
import type {ServerModule} from '../core/serverModule';

export const stockDocsServer: ServerModule<typeof stockDocsOperations> = {handlers: {}};
