import {canSeeField, type HideableField} from '../../domain/access/hiddenFields';
import {
  hasAction,
  hasModule,
  isRoleAllowed,
  type Action,
  type ModuleName,
} from '../../domain/access/permissions';
import {hasRelation} from '../../domain/access/scope';
import type {OwnedRecord} from '../../domain/core/records';
import {getOperationDefinition, type OperationName} from '../../domain/registry/operations';
import {useCaller} from '../store/MemberContext';

export interface Access {
  /** Applies the operation's declared rule, including ownership when `target` is given. */
  canCall: (name: OperationName, target?: Pick<OwnedRecord, 'ownerId' | 'sharedWith'>) => boolean;
  canSee: (field: HideableField) => boolean;
  hasModule: (module: ModuleName) => boolean;
  hasAction: (action: Action) => boolean;
}

/** Decides what to offer. The server enforces the same rules. */
export function useAccess(): Access {
  const caller = useCaller();
  return {
    canCall(name, target) {
      const {access} = getOperationDefinition(name);
      return (
        isRoleAllowed(caller.role, access) &&
        (!target || hasRelation(caller, target, access.target?.relation ?? 'viewer'))
      );
    },
    canSee: field => canSeeField(caller.role, field),
    hasModule: module => hasModule(caller.role, module),
    hasAction: action => hasAction(caller.role, action),
  };
}
