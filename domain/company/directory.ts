import {AppError} from '../core/errors';
import type {Company, Member, NamedEntry} from './records';

export function getActiveMember(company: Company, userId: string): Member {
  const member = company.members.find(candidate => candidate.id === userId);
  if (!member?.isActive) {
    throw new AppError('core.unknownMember');
  }
  return member;
}

export function getWarehouse(company: Company, warehouseId: string): NamedEntry {
  const warehouse = company.warehouses.find(candidate => candidate.id === warehouseId);
  if (!warehouse) {
    throw new AppError('core.unknownWarehouse');
  }
  return warehouse;
}

/** Returns the name of the member, team or warehouse with `id`, or '' when there is none. */
export function getEntryName(
  entries: readonly NamedEntry[],
  id: string | null | undefined,
): string {
  return entries.find(entry => entry.id === id)?.name ?? '';
}
