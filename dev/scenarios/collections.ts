import type {Payment} from '../../domain/collections/operations';
import {getPlanVersion} from '../../domain/collections/plan';
import {isUnpaid} from '../../domain/collections/records';
import {subtractAmounts, type Decimal} from '../../domain/core/decimal';
import type {SavedRecord} from '../../domain/core/records';
import type {Identity} from '../../functions/core/environment';
import type {SimulatedCompany} from '../company/SimulatedCompany';

async function getMemberIdentity(company: SimulatedCompany, userId: string): Promise<Identity> {
  const {email, roleId} = await company.readRecord('users', userId);
  return {userId, email, roleId, isEmailVerified: true, companyId: company.id};
}

/** The order's owner submits the item's planned amount, less any `bankFee`, as received today. */
export async function submitPayment(
  company: SimulatedCompany,
  itemId: string,
  overrides: Partial<Payment> = {},
): Promise<SavedRecord> {
  const {version, ownerId, plannedAmount} = await company.readRecord('collectionItems', itemId);
  const owner = ownerId ? await getMemberIdentity(company, ownerId) : 'admin';
  return company.call(owner, 'collections.submitPayment', {
    id: itemId,
    version,
    paidAmount: subtractAmounts(plannedAmount, overrides.bankFee ?? 0),
    bankFee: null,
    paidDate: company.getToday(),
    note: '',
    ...overrides,
  });
}

export async function confirmPayment(
  company: SimulatedCompany,
  itemId: string,
): Promise<SavedRecord> {
  const item = await company.readVersion('collectionItems', itemId);
  return company.call('finance', 'collections.confirmPayment', item);
}

export async function rejectPayment(
  company: SimulatedCompany,
  itemId: string,
  reason = 'Not on the bank statement',
): Promise<SavedRecord> {
  const item = await company.readVersion('collectionItems', itemId);
  return company.call('finance', 'collections.rejectPayment', {...item, reason});
}

export async function reversePayment(
  company: SimulatedCompany,
  itemId: string,
  reason = 'Booked to the wrong order',
): Promise<SavedRecord> {
  const item = await company.readVersion('collectionItems', itemId);
  return company.call('finance', 'collections.reversePayment', {...item, reason});
}

/** Submits and confirms a payment. */
export async function collectItem(
  company: SimulatedCompany,
  itemId: string,
  overrides: Partial<Payment> = {},
): Promise<void> {
  await submitPayment(company, itemId, overrides);
  await confirmPayment(company, itemId);
}

/** Collects every unpaid item of the order in full. */
export async function collectOrder(company: SimulatedCompany, orderId: string): Promise<void> {
  const {items} = await company.call('finance', 'collections.getPlan', {id: orderId});
  for (const item of items.filter(isUnpaid)) {
    await collectItem(company, item.id);
  }
}

export async function writeOffBalance(
  company: SimulatedCompany,
  orderId: string,
  {
    amount,
    itemId = null,
    reason = 'Agreed with the customer',
  }: {amount: Decimal; itemId?: string | null; reason?: string},
): Promise<SavedRecord> {
  const {items} = await company.call('finance', 'collections.getPlan', {id: orderId});
  return company.call('finance', 'collections.writeOff', {
    id: orderId,
    planVersion: getPlanVersion(items),
    itemId,
    amount,
    reason,
  });
}
