import {EXPORT_ENTITIES} from '../importExport/exportEntities';
import {EXPORT_LISTS} from '../importExport/exportLists';
import {getImportFields, IMPORT_ENTITIES} from '../importExport/importEntities';
import type {ColumnTemplate, TemplateColumn} from './records';

/** Returns the fields that a template of this kind and entity may list, in their built-in order. */
export function getTemplateFields({
  kind,
  entity,
}: Pick<ColumnTemplate, 'kind' | 'entity'>): TemplateColumn['field'][] {
  return kind === 'import'
    ? IMPORT_ENTITIES.filter(candidate => candidate === entity).flatMap(getImportFields)
    : EXPORT_ENTITIES.filter(candidate => candidate === entity).flatMap(
        match => EXPORT_LISTS[match].fields,
      );
}
