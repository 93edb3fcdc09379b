import type {Company, Role, User} from '../company/records';
import type {Relation} from '../core/operation';
import type {OwnedRecord, StoredRecord} from '../core/records';
import {getRecordDefinition, type CollectionName} from '../registry/records';
import {getScopeModules} from './parentModules';
import {getWidestScope, hasAction, type Scope} from './permissions';

/** A signed-in, active member. */
export interface Caller {
  user: User;
  role: Role;
  company: Company;
}

export function isOwnedRecord(record: StoredRecord): record is OwnedRecord {
  return 'sharedWith' in record;
}

/** Returns the owners whose records `scope` covers, or null when it covers every owner. */
export function getOwnerIdsInScope({user, company}: Caller, scope: Scope): string[] | null {
  if (scope === 'all') {
    return null;
  }
  if (scope === 'own' || user.teamId === null) {
    return [user.id];
  }
  return company.members.filter(member => member.teamId === user.teamId).map(member => member.id);
}

/** Returns the audience key of the records that `userId` owns. */
export function getOwnerKey(userId: string): string {
  return `owner:${userId}`;
}

/** Stored as `audienceKeys`, so that a single array filter applies any scope. */
export function getAudienceKeys({
  ownerId,
  sharedWith,
}: Pick<OwnedRecord, 'ownerId' | 'sharedWith'>): string[] {
  return ownerId === null ? sharedWith : [getOwnerKey(ownerId), ...sharedWith];
}

/** Returns the audience keys that admit `caller` to `record`, or without it to the lists of `collection`. Null admits to all. */
export function getCallerAudienceKeys(
  caller: Caller,
  collection: CollectionName,
  record?: StoredRecord,
): string[] | null {
  const {isScoped, unassignedAction} = getRecordDefinition(collection);
  const scope = getWidestScope(caller.role, getScopeModules(collection, record));
  if (scope === undefined) {
    return [];
  }
  const ownerIds = isScoped ? getOwnerIdsInScope(caller, scope) : null;
  if (ownerIds === null) {
    return null;
  }
  const keys = [...ownerIds.map(getOwnerKey), caller.user.id];
  return unassignedAction && hasAction(caller.role, unassignedAction)
    ? [...keys, unassignedAction]
    : keys;
}

/** Returns the values of `assignee` that address `caller`. */
export function getCallerAssignees({user, role}: Pick<Caller, 'user' | 'role'>): string[] {
  return [user.id, ...role.actions];
}

export function canViewRecord(
  caller: Caller,
  collection: CollectionName,
  record: StoredRecord,
): boolean {
  const callerKeys = getCallerAudienceKeys(caller, collection, record);
  if (callerKeys === null) {
    return true;
  }
  if (isOwnedRecord(record) && getAudienceKeys(record).some(key => callerKeys.includes(key))) {
    return true;
  }
  const assignees = getCallerAssignees(caller);
  return record.pendingSteps?.some(step => assignees.includes(step.assignee)) ?? false;
}

/** Assumes that `caller` can view `record`. */
export function hasRelation(
  caller: Caller,
  record: Pick<OwnedRecord, 'ownerId' | 'sharedWith'>,
  relation: Relation,
): boolean {
  if (relation === 'viewer' || record.ownerId === caller.user.id) {
    return true;
  }
  return (
    relation === 'team' &&
    getCallerAssignees(caller).some(assignee => record.sharedWith.includes(assignee))
  );
}
