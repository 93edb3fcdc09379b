import Joi from 'joi';
import {STATEMENT_ACCESS, statementKeys, type StatementInput} from '../collections/operations';
import type {CalendarDate} from '../core/dates';
import type {EncodedFile} from '../core/files';
import {idKeys} from '../core/inputs';
import {LANGUAGES, type Language} from '../core/languages';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import {createEnumSchema, createObjectSchema, idSchema, type SchemaKeys} from '../core/schemas';
import type {EmailText} from '../templates/emailTemplates';
import {DOCUMENT_KINDS, SOURCE_COLLECTIONS, type DocumentKind, type DocumentSource} from './kinds';
import type {MissingDetail} from './missingDetails';
import type {SourceContent} from './records';

const DOCUMENT_FORMATS = ['pdf', 'xlsx'] as const;

export interface FileOptions {
  format: (typeof DOCUMENT_FORMATS)[number];
  language: Language;
}

/** The phone turns `html` into the PDF. `baseName` has no extension. */
export type RenderedFile =
  {format: 'pdf'; baseName: string; html: string} | {format: 'xlsx'; file: EncodedFile};

export interface DocumentOptions {
  /** The documents that the caller may get. */
  documents: {kind: DocumentKind; missingDetails: MissingDetail[]}[];
  party: SourceContent['party'];
  /** The language that suits the other party. */
  language: Language;
  /** The other party's email address. Empty when unknown or hidden. */
  recipient: string;
  /** Null when the next share makes a new issue. `isOutdated` is true once its master data was edited. */
  issue: {issueNumber: number; issueDate: CalendarDate; isOutdated: boolean} | null;
}

export interface IssueInput extends DocumentSource {
  /** Also replaces an issue whose source is unchanged but whose master data was edited. */
  isReissue: boolean;
}

export interface RenderInput extends DocumentSource, FileOptions {
  kind: DocumentKind;
  /** Null selects the built-in email template. */
  templateId: string | null;
}

export interface RenderedDocument {
  attachment: RenderedFile;
  email: EmailText & {recipient: string};
}

const SOURCE_ACCESS: AccessRule = {target: {collection: 'fromInput', relation: 'viewer'}};

const sourceKeys: SchemaKeys<DocumentSource> = {
  ...idKeys,
  collection: createEnumSchema(SOURCE_COLLECTIONS),
};
const fileKeys: SchemaKeys<FileOptions> = {
  format: createEnumSchema(DOCUMENT_FORMATS),
  language: createEnumSchema(LANGUAGES),
};

export const documentsOperations = {
  'documents.getOptions': defineQuery<DocumentSource, DocumentOptions>({
    input: createObjectSchema(sourceKeys),
    access: SOURCE_ACCESS,
  }),
  /** Freezes the source's documents, unless their latest issue still matches the source. */
  'documents.issue': defineCommand<IssueInput, {issueNumber: number}>({
    input: createObjectSchema({...sourceKeys, isReissue: Joi.boolean()}),
    access: SOURCE_ACCESS,
  }),
  /** Renders the latest issue. */
  'documents.render': defineQuery<RenderInput, RenderedDocument>({
    input: createObjectSchema({
      ...sourceKeys,
      ...fileKeys,
      kind: createEnumSchema(DOCUMENT_KINDS),
      templateId: idSchema.allow(null),
    }),
    access: SOURCE_ACCESS,
  }),
  'documents.renderStatement': defineQuery<StatementInput & FileOptions, RenderedFile>({
    input: createObjectSchema({...statementKeys, ...fileKeys}),
    access: STATEMENT_ACCESS,
  }),
};
