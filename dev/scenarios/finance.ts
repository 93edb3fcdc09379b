import type {SavedRecord} from '../../domain/core/records';
import type {SimulatedCompany} from '../company/SimulatedCompany';

export async function approveMoneyDoc(company: SimulatedCompany, id: string): Promise<SavedRecord> {
  return company.call('finance', 'finance.approve', await company.readVersion('moneyDocs', id));
}

export async function rejectMoneyDoc(
  company: SimulatedCompany,
  id: string,
  reason = 'The bank details are missing',
): Promise<SavedRecord> {
  const moneyDoc = await company.readVersion('moneyDocs', id);
  return company.call('finance', 'finance.reject', {...moneyDoc, reason});
}

export async function reverseMoneyDoc(company: SimulatedCompany, id: string): Promise<SavedRecord> {
  const moneyDoc = await company.readVersion('moneyDocs', id);
  return company.call('finance', 'finance.reverse', {...moneyDoc, reason: 'The transfer bounced'});
}
