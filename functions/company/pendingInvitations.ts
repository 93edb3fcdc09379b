import type {Invitation} from '../../domain/company/records';
import {LIMITS} from '../../domain/core/limits';
import type {UnitOfWork} from '../core/UnitOfWork';

/** Includes those that have expired, which stay pending until they are resent or withdrawn. */
export function loadPendingInvitations(store: UnitOfWork): Promise<Invitation[]> {
  return store.query('invitations', {
    filters: [['status', '==', 'pending']],
    limit: LIMITS.members,
  });
}
