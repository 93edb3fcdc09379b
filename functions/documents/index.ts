import type {documentsOperations} from '../../domain/documents/operations';
import type {ServerModule} from '../core/serverModule';

export const documentsServer: ServerModule<typeof documentsOperations> = {handlers: {}};
