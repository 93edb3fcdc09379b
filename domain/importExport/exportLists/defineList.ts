import type {Redacted} from '../../access/hiddenFields';
import type {PagedQueryName, QueryName, ResultOf} from '../../registry/operations';
import type {ExportField, ExportValues} from '../exportFields';

export interface ExportList {
  /** The queries that return the entity's rows. */
  listNames: readonly [QueryName, ...QueryName[]];
  /** In the order of the built-in template. */
  fields: readonly ExportField[];
  /** For a paged query: returns the fields that are not plain properties of `row`. */
  deriveValues?(row: unknown): ExportValues;
  /** For an unpaged query: returns every row of its `reply`. */
  getRows?(reply: unknown): ExportValues[];
}

type RowOf<Name extends PagedQueryName> =
  Redacted<ResultOf<Name>> extends {rows: (infer Row)[]} ? Row : never;

type PlainKeys<Row> = {
  [Key in keyof Row]-?: Row[Key] extends ExportValues[ExportField] ? Key : never;
}[keyof Row];

type DeriveArguments<Row, Field extends ExportField> = [Field] extends [never]
  ? []
  : [deriveValues: (row: Row) => Record<Field, ExportValues[Field]>];

/** `deriveValues` is required when one of `fields` is not a plain property of the row. */
export function defineList<Name extends PagedQueryName, Field extends ExportField>(
  listNames: readonly [Name, ...Name[]],
  fields: readonly Field[],
  ...[deriveValues]: DeriveArguments<RowOf<Name>, Exclude<Field, PlainKeys<RowOf<Name>>>>
): ExportList {
  return {listNames, fields, deriveValues};
}

/** `getRows` receives the reply of `listName` after the caller's hidden fields are omitted. */
export function defineUnpagedList<
  Name extends Exclude<QueryName, PagedQueryName>,
  Field extends ExportField,
>(
  listName: Name,
  fields: readonly Field[],
  getRows: (reply: Redacted<ResultOf<Name>>) => Record<NoInfer<Field>, ExportValues[ExportField]>[],
): ExportList {
  return {listNames: [listName], fields, getRows};
}
