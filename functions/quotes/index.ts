import type {quotesOperations} from '../../domain/quotes/operations';
import type {ServerModule} from '../core/serverModule';

export const quotesServer: ServerModule<typeof quotesOperations> = {handlers: {}};
