import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {createId} from '../../domain/core/ids';
import type {OpeningLine} from '../../domain/stock/operations';
import type {SimulatedCompany} from '../company/SimulatedCompany';

/** Receives one lot. Returns the id of its opening note, which is also the lot's id. */
export async function addOpeningStock(
  company: SimulatedCompany,
  {warehouseId = DEFAULT_WAREHOUSE_ID, ...line}: OpeningLine & {warehouseId?: string},
): Promise<string> {
  return (await company.call('admin', 'stock.addOpening', {warehouseId, reason: '', lines: [line]}))
    .id;
}

/** Returns the warehouse's id. */
export async function addWarehouse(company: SimulatedCompany, name: string): Promise<string> {
  return (await company.call('admin', 'stock.saveWarehouse', {id: createId(), name})).id;
}
