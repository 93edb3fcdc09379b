import Joi from 'joi';
import type {NamedEntry} from '../company/records';
import {
  idInputSchema,
  type IdInput,
  versionedInputSchema,
  versionedKeys,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  nameSchema,
  reasonSchema,
} from '../core/schemas';
import {EXPORT_ENTITIES} from '../importExport/exportEntities';
import {IMPORT_ENTITIES} from '../importExport/importEntities';
import {FILE_LIMITS} from '../importExport/limits';
import {EMAIL_ENTITIES, type EmailEntity} from './emailTemplates';
import {
  TEMPLATE_KINDS,
  type ColumnTemplate,
  type EmailTemplate,
  type Template,
  type TemplateColumn,
} from './records';

export type SaveEmailInput = VersionedInput &
  Pick<EmailTemplate, 'name' | 'entity' | 'subject' | 'body'>;

export type ColumnTemplateType = Pick<ColumnTemplate, 'kind' | 'entity'>;

export type SaveColumnsInput = VersionedInput &
  ColumnTemplateType &
  Pick<ColumnTemplate, 'name' | 'columns'>;

const emailEntitySchema = createEnumSchema(EMAIL_ENTITIES);

const columnTemplateTypeKeys = {
  kind: createEnumSchema(['import', 'export']),
  entity: Joi.when('kind', {
    is: 'import',
    then: createEnumSchema(IMPORT_ENTITIES),
    otherwise: createEnumSchema(EXPORT_ENTITIES),
  }),
};

const TEMPLATE_ACCESS: AccessRule = {
  modules: ['templates'],
  target: {collection: 'templates', relation: 'viewer'},
};
const SAVE_ACCESS: AccessRule = {
  modules: ['templates'],
  target: {collection: 'templates', relation: 'viewer', allowsCreate: true},
};

export const templatesOperations = {
  'templates.list': defineQuery<{kind?: Template['kind']}, Template[]>({
    input: createObjectSchema({kind: createEnumSchema(TEMPLATE_KINDS).optional()}),
    access: {modules: ['templates']},
  }),
  'templates.get': defineQuery<IdInput, Template>({input: idInputSchema, access: TEMPLATE_ACCESS}),
  /** The company's own templates, by name. A null `templateId` selects the built-in one. */
  'templates.listEmailOptions': defineQuery<{entity: EmailEntity}, NamedEntry[]>({
    input: createObjectSchema({entity: emailEntitySchema}),
    access: {},
  }),
  'templates.listColumnOptions': defineQuery<ColumnTemplateType, ColumnTemplate[]>({
    input: createObjectSchema(columnTemplateTypeKeys),
    access: {modules: ['importExport']},
  }),
  'templates.saveEmail': defineCommand<SaveEmailInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      name: nameSchema,
      entity: emailEntitySchema,
      subject: nameSchema,
      body: reasonSchema,
    }),
    access: SAVE_ACCESS,
  }),
  'templates.saveColumns': defineCommand<SaveColumnsInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      ...columnTemplateTypeKeys,
      name: nameSchema,
      columns: createArraySchema(
        createObjectSchema<TemplateColumn>({field: nameSchema, heading: nameSchema}),
        FILE_LIMITS.exportColumns,
      )
        .min(1)
        .unique('field'),
    }),
    access: SAVE_ACCESS,
  }),
  'templates.delete': defineCommand<VersionedInput, null>({
    input: versionedInputSchema,
    access: TEMPLATE_ACCESS,
  }),
};
