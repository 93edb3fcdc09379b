import {isRoleAllowed, type Permissions} from '../../../domain/access/permissions';
import {VALIDATION_OPTIONS} from '../../../domain/core/validation';
import type {ExportEntity} from '../../../domain/importExport/exportEntities';
import {EXPORT_LISTS} from '../../../domain/importExport/exportLists';
import type {ListRequest} from '../../../domain/importExport/exportOperations';
import {getOperationDefinition} from '../../../domain/registry/operations';

/** Returns null when `role` may not list `entity`, or when its list needs a filter, such as a period. */
export function findUnfilteredList(role: Permissions, entity: ExportEntity): ListRequest | null {
  const [listName] = EXPORT_LISTS[entity].listNames;
  const {access, input} = getOperationDefinition(listName);
  return isRoleAllowed(role, access) && !input.validate({}, VALIDATION_OPTIONS).error
    ? {listName, filters: {}}
    : null;
}
