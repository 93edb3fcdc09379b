import type {shippingOperations} from '../../domain/shipping/operations';
import type {ServerModule} from '../core/serverModule';

export const shippingServer: ServerModule<typeof shippingOperations> = {handlers: {}};
