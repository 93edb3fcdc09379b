import {buildNameIndex} from '../../domain/core/nameSearch';
import type {Supplier, SupplierFields} from '../../domain/suppliers/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';

/** Needs no read, so it does not check for a duplicate name. */
export function createSupplier(
  context: CompanyContext,
  fields: SupplierFields & {id?: string},
): Supplier {
  const supplier = context.store.create('suppliers', {
    ...fields,
    ...buildNameIndex(fields.name),
  });
  addHistory(context, 'suppliers', supplier.id, 'core.created');
  return supplier;
}
