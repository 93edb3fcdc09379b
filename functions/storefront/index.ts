import type {storefrontOperations} from '../../domain/storefront/operations';
import type {ServerModule} from '../core/serverModule';

export const storefrontServer: ServerModule<typeof storefrontOperations> = {handlers: {}};
