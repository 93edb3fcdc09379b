import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {ExportEntity} from '../importExport/exportEntities';
import type {ExportField} from '../importExport/exportFields';
import type {ImportEntity, ImportField} from '../importExport/importValues';
import type {EmailEntity, EmailText} from './emailTemplates';

export const MAX_TEMPLATES = 200;

export const TEMPLATE_KINDS = ['import', 'export', 'email'] as const;

export interface EmailTemplate extends StoredRecord, EmailText {
  kind: 'email';
  name: string;
  entity: EmailEntity;
}

export interface TemplateColumn {
  field: ImportField | ExportField;
  heading: string;
}

export interface ColumnTemplate extends StoredRecord {
  kind: 'import' | 'export';
  name: string;
  entity: ImportEntity | ExportEntity;
  columns: TemplateColumn[];
}

export type Template = EmailTemplate | ColumnTemplate;

export interface TemplatesRecords {
  templates: Template;
}

export const templatesRecords: RecordDefinitions<TemplatesRecords> = {
  templates: {modules: ['templates'], isScoped: false, unindexedFields: ['body', 'columns']},
};
