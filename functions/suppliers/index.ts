import type {suppliersOperations} from '../../domain/suppliers/operations';
import type {ServerModule} from '../core/serverModule';
import {getSupplier, listSuppliers} from './queries';
import {saveSupplier} from './saveSupplier';

export const suppliersServer: ServerModule<typeof suppliersOperations> = {
  handlers: {
    'suppliers.list': listSuppliers,
    'suppliers.get': getSupplier,
    'suppliers.save': saveSupplier,
  },
};
