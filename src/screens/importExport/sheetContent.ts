import {getEntryName} from '../../../domain/company/directory';
import type {Company} from '../../../domain/company/records';
import type {ExportEntity} from '../../../domain/importExport/exportEntities';
import {
  getExportKind,
  type ExportField,
  type ExportValues,
} from '../../../domain/importExport/exportFields';
import {getVisibleExportFields} from '../../../domain/importExport/exportLists';
import {CELL_TYPES, type SheetContent} from '../../../domain/importExport/exportOperations';
import type {Caller} from '../../../domain/access/scope';
import {getImportFields} from '../../../domain/importExport/importEntities';
import {NUMBER_FIELDS, type ImportEntity} from '../../../domain/importExport/importValues';
import type {TemplateColumn} from '../../../domain/templates/records';
import {describeAssignee} from '../../locales/describe';
import {formatCountry} from '../../locales/format';
import {translate} from '../../locales/i18n';
import {describeValue} from './valueLabels';

/** The built-in template: each field under its name in the user's language. */
export function buildDefaultColumns(fields: readonly TemplateColumn['field'][]): TemplateColumn[] {
  return fields.map(field => ({field, heading: translate(`importExport.fields.${field}`)}));
}

function formatCell(
  company: Company,
  entity: ExportEntity,
  field: ExportField,
  text: string,
): string {
  switch (getExportKind(field)) {
    case 'label':
      return text && describeValue(entity, field, text);
    case 'country':
      return formatCountry(text);
    case 'member':
      return describeAssignee(company, text);
    case 'team':
      return getEntryName(company.teams, text);
    case 'warehouse':
      return getEntryName(company.warehouses, text);
    default:
      return text;
  }
}

/** Leaves out the columns that the caller's role hides. */
export function buildExportSheet(
  {role, company}: Pick<Caller, 'role' | 'company'>,
  entity: ExportEntity,
  templateColumns: readonly TemplateColumn[],
  records: readonly ExportValues[],
): SheetContent {
  const visibleFields = getVisibleExportFields(role, entity);
  const columns = templateColumns.flatMap(column =>
    visibleFields
      .filter(field => field === column.field)
      .map(field => ({field, heading: column.heading})),
  );
  return {
    columns: columns.map(({field, heading}) => ({
      heading,
      type: CELL_TYPES.find(type => type === getExportKind(field)) ?? 'text',
    })),
    rows: records.map(record =>
      columns.map(({field}) => formatCell(company, entity, field, String(record[field] ?? ''))),
    ),
  };
}

export function buildTextSheet(headings: readonly string[], rows: string[][]): SheetContent {
  return {columns: headings.map(heading => ({heading, type: 'text'})), rows};
}

/** One row that shows what belongs in each of an import's `columns`. */
export function buildExampleSheet(
  entity: ImportEntity,
  columns: readonly TemplateColumn[],
): SheetContent {
  const fields = columns.map(column =>
    getImportFields(entity).find(field => field === column.field),
  );
  return {
    columns: columns.map(({field, heading}) => ({
      heading,
      type: NUMBER_FIELDS.some(numberField => numberField === field) ? 'number' : 'text',
    })),
    rows: [fields.map(field => (field ? translate(`importExport.examples.${field}`) : ''))],
  };
}
