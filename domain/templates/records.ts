import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {EmailEntity, EmailText} from './emailTemplates';

export const MAX_TEMPLATES = 200;

export interface EmailTemplate extends StoredRecord, EmailText {
  kind: 'email';
  name: string;
  entity: EmailEntity;
}

export type Template = EmailTemplate;

export interface TemplatesRecords {
  templates: Template;
}

export const templatesRecords: RecordDefinitions<TemplatesRecords> = {
  templates: {modules: ['templates'], isScoped: false, unindexedFields: ['body', 'columns']},
};
