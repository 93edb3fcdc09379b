import type {productsOperations} from '../../domain/products/operations';
import type {ServerModule} from '../core/serverModule';

export const productsServer: ServerModule<typeof productsOperations> = {handlers: {}};
