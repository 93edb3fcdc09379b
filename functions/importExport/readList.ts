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
  const fields = getVisibleExportFields(role, entity);
  const identity: Identity = {
    userId: user.id,
    email: user.email,
    isEmailVerified: false,
    companyId: company.id,
    roleId: role.id,
  };
  const records: ExportValues[] = [];
  let pageCursor = cursor;
  do {
    const {result} = await handleRequest(environment, identity, {
      name: listName,
      input: {...filters, cursor: pageCursor},
      requestId: createId(),
    });
    // Every operation in EXPORT_LISTS returns a page.
    const page = result as Page<ExportValues>;
    records.push(
      ...page.rows.map(row => pick({...row, ...EXPORT_LISTS[entity].deriveValues?.(row)}, fields)),
    );
    pageCursor = page.nextCursor ?? undefined;
  } while (pageCursor && records.length < minRowCount);
  return {records, cursor: pageCursor ?? null};
};
