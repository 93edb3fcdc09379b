import {createId} from '../../domain/core/ids';
import type {SupplierFields} from '../../domain/suppliers/records';
import type {SimulatedCompany} from '../company/SimulatedCompany';

/** Returns the supplier's id. */
export async function createSupplier(
  company: SimulatedCompany,
  overrides: Partial<SupplierFields> = {},
): Promise<string> {
  const id = createId();
  await company.call('buyer', 'suppliers.save', {
    id,
    version: 0,
    name: `Supplier ${id}`,
    country: 'CN',
    representative: 'Wen Qiu',
    email: 'sales@supplier.test',
    phone: '+86 574 5550 0142',
    address: '18 Jinhai Road, Ningbo, Zhejiang',
    currency: 'CNY',
    bankDetails: 'Harbour Commercial Bank, Ningbo\n5550 0142 0018 7731',
    note: '',
    ...overrides,
  });
  return id;
}
