import {getOwnerIdsInScope, type Caller} from '../access/scope';

/** Returns the workers whose output `caller` may see, or null for every worker. */
export function getWorkerIdsInScope(caller: Caller): string[] | null {
  return getOwnerIdsInScope(caller, caller.role.modules.production ?? 'own');
}
