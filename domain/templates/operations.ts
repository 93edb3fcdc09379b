import type {NamedEntry} from '../company/records';
import {defineQuery} from '../core/operation';
import {createEnumSchema, createObjectSchema} from '../core/schemas';
import {EMAIL_ENTITIES, type EmailEntity} from './emailTemplates';

export const templatesOperations = {
  /** The company's own templates, by name. A null `templateId` selects the built-in one. */
  'templates.listEmailOptions': defineQuery<{entity: EmailEntity}, NamedEntry[]>({
    input: createObjectSchema({entity: createEnumSchema(EMAIL_ENTITIES)}),
    access: {},
  }),
};
