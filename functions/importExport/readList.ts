import {pick} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {createId} from '../../domain/core/ids';
import type {Page} from '../../domain/core/inputs';
import type {ExportValues} from '../../domain/importExport/exportFields';
import {
  EXPORT_LISTS,
  findExportEntity,
  getVisibleExportFields,
} from '../../domain/importExport/exportLists';
import type {Identity} from '../core/environment';
import {handleRequest} from '../core/pipeline';
import type {Handler} from '../core/serverModule';

/** Calls the list operation through the pipeline, so its access rule, scope and hidden fields all apply. */
export const readList: Handler<'importExport.readList'> = async (
  {environment, company, user, role},
  {listName, filters, minRowCount, cursor},
) => {
  const entity = findExportEntity(listName);
  if (!entity) {
    throw new AppError('core.unknownOperation');
  }
  const list = EXPORT_LISTS[entity];
  const fields = getVisibleExportFields(role, entity);
  const identity: Identity = {
    userId: user.id,
    email: user.email,
    isEmailVerified: false,
    companyId: company.id,
    roleId: role.id,
  };
  const callList = async (input: object): Promise<unknown> =>
    (await handleRequest(environment, identity, {name: listName, input, requestId: createId()}))
      .result;

  if (list.getRows) {
    const rows = list.getRows(await callList(filters));
    return {records: rows.map(row => pick(row, fields)), cursor: null};
  }
  const records: ExportValues[] = [];
  let pageCursor = cursor;
  do {
    // A list without `getRows` names only paged queries.
    const page = (await callList({...filters, cursor: pageCursor})) as Page<ExportValues>;
    records.push(...page.rows.map(row => pick({...row, ...list.deriveValues?.(row)}, fields)));
    pageCursor = page.nextCursor ?? undefined;
  } while (pageCursor && records.length < minRowCount);
  return {records, cursor: pageCursor ?? null};
};
