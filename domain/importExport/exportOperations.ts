import Joi from 'joi';
import type {EncodedFile} from '../core/files';
import {pageKeys, type Cursor, type PageInput} from '../core/inputs';
import {defineQuery} from '../core/operation';
import {createArraySchema, createEnumSchema, createObjectSchema, nameSchema} from '../core/schemas';
import type {ExportValues} from './exportFields';
import {FILE_LIMITS} from './limits';

export const FILE_FORMATS = ['xlsx', 'csv'] as const;

export type FileFormat = (typeof FILE_FORMATS)[number];

export const CELL_TYPES = ['text', 'number', 'amount', 'date'] as const;

export const EXPORT_ROWS_PER_CALL = 1000;

export interface ListRequest {
  /** The name of a list operation, and its input. */
  listName: string;
  filters: object;
}

export interface ReadListInput extends ListRequest, PageInput {
  /** Whole pages are read until there are this many rows, or the list ends. An unpaged list is read whole. */
  minRowCount: number;
}

export interface ListPart {
  records: ExportValues[];
  /** Null at the end of the list. */
  cursor: Cursor | null;
}

export interface SheetColumn {
  heading: string;
  type: (typeof CELL_TYPES)[number];
}

export interface SheetContent {
  columns: SheetColumn[];
  rows: string[][];
}

export interface WriteFileInput extends SheetContent {
  /** Without an extension. */
  baseName: string;
  format: FileFormat;
}

// A Joi schema for each of up to a million cells would take seconds.
const rowSchema = Joi.array()
  .max(FILE_LIMITS.exportColumns)
  .custom((cells: unknown[], helpers) =>
    cells.every(cell => typeof cell === 'string') ? cells : helpers.error('any.invalid'),
  );

export const exportOperations = {
  'importExport.readList': defineQuery<ReadListInput, ListPart>({
    input: createObjectSchema({
      ...pageKeys,
      listName: nameSchema,
      // The list operation validates them.
      filters: Joi.object(),
      minRowCount: Joi.number().integer().min(1).max(EXPORT_ROWS_PER_CALL),
    }),
    access: {modules: ['importExport']},
  }),
  /** Hermes cannot write XLSX files. */
  'importExport.writeFile': defineQuery<WriteFileInput, EncodedFile>({
    input: createObjectSchema({
      baseName: nameSchema,
      format: createEnumSchema(FILE_FORMATS),
      columns: createArraySchema(
        createObjectSchema<SheetColumn>({heading: nameSchema, type: createEnumSchema(CELL_TYPES)}),
        FILE_LIMITS.exportColumns,
      ).min(1),
      rows: createArraySchema(rowSchema, FILE_LIMITS.rows),
    }),
    access: {modules: ['importExport']},
  }),
};
