import type {ApproveStockDocInput} from '../../domain/stockDocs/operations';
import type {SimulatedCompany} from '../company/SimulatedCompany';

export async function approveNote(
  company: SimulatedCompany,
  noteId: string,
  overrides: Pick<ApproveStockDocInput, 'scrappedLines'> = {},
): Promise<void> {
  const note = await company.readVersion('stockDocs', noteId);
  await company.call('warehouseClerk', 'stockDocs.approve', {...note, ...overrides});
}

export async function rejectNote(
  company: SimulatedCompany,
  noteId: string,
  reason = 'The count does not match',
): Promise<void> {
  const note = await company.readVersion('stockDocs', noteId);
  await company.call('warehouseClerk', 'stockDocs.reject', {...note, reason});
}

/** Returns the id of the reversal note. */
export async function reverseNote(
  company: SimulatedCompany,
  noteId: string,
  reason = 'Approved by mistake',
): Promise<string> {
  const note = await company.readVersion('stockDocs', noteId);
  return (await company.call('warehouseClerk', 'stockDocs.reverse', {...note, reason})).id;
}
