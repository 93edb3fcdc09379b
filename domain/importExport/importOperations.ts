import Joi from 'joi';
import type {ErrorDetails} from '../core/errors';
import type {EncodedFile} from '../core/files';
import {defineCommand, defineQuery} from '../core/operation';
import {
  countSchema,
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  idSchema,
  shortTextSchema,
  type SchemaKeys,
} from '../core/schemas';
import {
  getFieldSchemas,
  getImportDefinition,
  getImportFields,
  IMPORT_ENTITIES,
  IMPORT_MODES,
  type ImportMode,
} from './importEntities';
import type {ImportEntity, ImportField, RowValues} from './importValues';
import {FILE_LIMITS} from './limits';
import {DECIMAL_MARKS, type DecimalMark} from './numberText';

export const ENCODINGS = [
  'UTF-8',
  'GB18030',
  'Big5',
  'Windows-1251',
  'Windows-1252',
  'UTF-16',
] as const;

export type Encoding = (typeof ENCODINGS)[number];

export interface ImportTarget {
  entity: ImportEntity;
  mode: ImportMode;
  /** For opening stock rows that name no warehouse. Defaults to the company's first. */
  warehouseId?: string;
}

export interface MappedColumn {
  field: ImportField;
  columnIndex: number;
  /** The user's answer to a NumberQuestion. */
  decimalMark?: DecimalMark;
}

/** What is left out is worked out from the file, except `encoding`, which defaults to UTF-8. */
export interface ReadOptions {
  encoding?: Encoding;
  sheetName?: string;
  /** 0 for a file without headings. */
  headingRowNumber?: number;
  templateId?: string;
  mapping?: MappedColumn[];
}

export interface PreviewInput extends ImportTarget, ReadOptions {
  file: EncodedFile;
}

export interface RowProblem extends ErrorDetails {
  cell?: {field: ImportField; heading: string; text: string};
}

/** A row that will not be saved. */
export interface ExcludedRow {
  /** As the spreadsheet shows it. */
  rowNumber: number;
  label: string;
  problems: RowProblem[];
}

export interface AcceptedRow {
  rowNumber: number;
  values: RowValues;
}

export interface FileColumn {
  heading: string;
  sample: string;
}

/** A number column whose decimal mark the user has to choose. */
export interface NumberQuestion extends FileColumn {
  field: ImportField;
}

export interface ClassifiedRows {
  /** Each is the `rows` of one `importExport.saveRows`. */
  batches: AcceptedRow[][];
  skippedRows: ExcludedRow[];
  errorRows: ExcludedRow[];
}

/** Holds no rows while there are `missingFields` or `numberQuestions`. */
export interface ImportPreview extends ClassifiedRows {
  sheetNames: string[];
  sheetName: string;
  headingRowNumber: number;
  /** The rows from which the user may choose other headings. */
  leadingRows: {rowNumber: number; text: string}[];
  columns: FileColumn[];
  mapping: MappedColumn[];
  missingFields: ImportField[];
  numberQuestions: NumberQuestion[];
  /** Money columns that are marked with another currency than the base currency. */
  foreignColumns: {heading: string; sign: string}[];
  /** Set for a product file that also has quantities, to import it as opening stock next. */
  stockMapping: MappedColumn[] | null;
}

export interface SaveRowsInput extends ImportTarget {
  rows: AcceptedRow[];
}

function switchOnEntity(getSchema: (entity: ImportEntity) => Joi.Schema): Joi.Schema {
  return Joi.when('entity', {
    switch: IMPORT_ENTITIES.map(entity => ({is: entity, then: getSchema(entity)})),
  });
}

function createMappingSchema(entity: ImportEntity): Joi.Schema {
  const fields = getImportFields(entity);
  const columnSchema = createObjectSchema<MappedColumn>({
    field: createEnumSchema(fields),
    columnIndex: countSchema.max(FILE_LIMITS.columns - 1),
    decimalMark: createEnumSchema(DECIMAL_MARKS).optional(),
  });
  return createArraySchema(columnSchema, fields.length).unique('field');
}

function createRowsSchema(entity: ImportEntity): Joi.Schema {
  // The handler checks the required fields, which depend on the mode.
  const keys = [...getFieldSchemas(entity)].map(
    ([field, schema]) => [field, schema.optional()] as const,
  );
  const rowSchema = createObjectSchema<AcceptedRow>({
    rowNumber: countSchema,
    values: Joi.object(Object.fromEntries(keys)),
  });
  return createArraySchema(rowSchema, getImportDefinition(entity).batchSize);
}

const targetKeys: SchemaKeys<ImportTarget> = {
  entity: createEnumSchema(IMPORT_ENTITIES),
  mode: switchOnEntity(entity => createEnumSchema(entity === 'products' ? IMPORT_MODES : ['add'])),
  warehouseId: idSchema.optional(),
};

/** Both also need `canImport` for the entity. */
export const importOperations = {
  'importExport.preview': defineQuery<PreviewInput, ImportPreview>({
    input: createObjectSchema({
      ...targetKeys,
      file: createObjectSchema<EncodedFile>({
        name: shortTextSchema.max(255),
        contentType: shortTextSchema,
        // The handler checks the size, so that the refusal states it in megabytes.
        base64: Joi.string().allow(''),
      }),
      encoding: createEnumSchema(ENCODINGS).optional(),
      sheetName: Joi.string().max(100).optional(),
      headingRowNumber: countSchema.optional(),
      templateId: idSchema.optional(),
      mapping: switchOnEntity(createMappingSchema).optional(),
    }),
    access: {modules: ['importExport']},
  }),
  /** Rows that have been saved since the preview are skipped. Any other change refuses the batch. */
  'importExport.saveRows': defineCommand<SaveRowsInput, {savedCount: number}>({
    input: createObjectSchema({...targetKeys, rows: switchOnEntity(createRowsSchema)}),
    access: {modules: ['importExport']},
  }),
};
