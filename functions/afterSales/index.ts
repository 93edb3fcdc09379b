import type {afterSalesOperations} from '../../domain/afterSales/operations';
import type {ServerModule} from '../core/serverModule';

export const afterSalesServer: ServerModule<typeof afterSalesOperations> = {handlers: {}};
