import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import type {ExportEntity} from '../../domain/importExport/exportEntities';
import type {ExportValues} from '../../domain/importExport/exportFields';
import {EXPORT_LISTS} from '../../domain/importExport/exportLists';
import type {Identity} from '../../functions/core/environment';
import {buildDefaultColumns, buildExportSheet} from '../../src/screens/importExport/sheetContent';

export function readList(
  company: SimulatedCompany,
  caller: StaffKey | Identity,
  entity: ExportEntity,
  filters = {},
) {
  return company.call(caller, 'importExport.readList', {
    listName: EXPORT_LISTS[entity].listNames[0],
    filters,
    minRowCount: 1000,
  });
}

/** Formats `records` with the built-in template, as the Admin's app does. */
export async function buildSheet(
  company: SimulatedCompany,
  entity: ExportEntity,
  records: ExportValues[],
) {
  const caller = {
    role: await company.readRecord('roles', 'admin'),
    company: await company.readRecord('company', company.id),
  };
  return buildExportSheet(
    caller,
    entity,
    buildDefaultColumns(EXPORT_LISTS[entity].fields),
    records,
  );
}
