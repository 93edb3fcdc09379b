import type {ordersOperations} from '../../domain/orders/operations';
import type {ServerModule} from '../core/serverModule';

export const ordersServer: ServerModule<typeof ordersOperations> = {handlers: {}};
