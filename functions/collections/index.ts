import type {collectionsOperations} from '../../domain/collections/operations';
import type {ServerModule} from '../core/serverModule';

export const collectionsServer: ServerModule<typeof collectionsOperations> = {handlers: {}};
