import type {customersOperations} from '../../domain/customers/operations';
import type {ServerModule} from '../core/serverModule';

export const customersServer: ServerModule<typeof customersOperations> = {handlers: {}};
