import type {suppliersOperations} from '../../domain/suppliers/operations';
import type {ServerModule} from '../core/serverModule';

export const suppliersServer: ServerModule<typeof suppliersOperations> = {handlers: {}};
