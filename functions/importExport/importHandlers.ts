import {uniq} from 'es-toolkit';
import {isHiddenProperty} from '../../domain/access/hiddenFields';
import {AppError} from '../../domain/core/errors';
import {
  canImport,
  getRequiredFields,
  getVisibleImportFields,
} from '../../domain/importExport/importEntities';
import type {
  ImportPreview,
  MappedColumn,
  PreviewInput,
} from '../../domain/importExport/importOperations';
import type {ImportEntity} from '../../domain/importExport/importValues';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {loadTemplates} from '../templates/queries';
import {classifyRows} from './classifyRows';
import {getImporter} from './importers';
import {isSkipReason} from './problems';
import {buildAliases, suggestMapping, type HeadingAliases} from './reading/headings';
import {readImportFile} from './reading/readImportFile';

function assertImportAllowed(
  {role}: Context,
  entity: ImportEntity,
  fields: readonly string[],
): void {
  if (!canImport(role, entity) || uniq(fields).some(field => isHiddenProperty(role, field))) {
    throw new AppError('core.forbidden');
  }
}

/** Without a chosen template, the headings of all the company's templates are known besides the built-in ones. */
async function loadAliases(
  {store}: Context,
  {entity, templateId}: PreviewInput,
): Promise<HeadingAliases> {
  const templates = await loadTemplates(store, 'import', entity);
  if (templateId === undefined) {
    return buildAliases(
      entity,
      templates.flatMap(template => template.columns),
      {isExclusive: false},
    );
  }
  const template = templates.find(({id}) => id === templateId);
  if (!template) {
    throw new AppError('core.notFound');
  }
  return buildAliases(entity, template.columns, {isExclusive: true});
}

/** Keeps the SKU column that the products were read from. Their unit cost has been imported with them. */
function suggestStockMapping(
  {role}: Context,
  {columns, mapping}: Pick<ImportPreview, 'columns' | 'mapping'>,
): MappedColumn[] | null {
  const stockColumns = suggestMapping(
    columns.map(column => column.heading),
    buildAliases('openingStock', [], {isExclusive: false}),
  ).filter(({field}) => field === 'quantity' || field === 'warehouse');
  return canImport(role, 'openingStock') && stockColumns.some(({field}) => field === 'quantity')
    ? [...mapping.filter(({field}) => field === 'sku'), ...stockColumns]
    : null;
}

export const previewImport: Handler<'importExport.preview'> = async (context, input) => {
  const {entity, mapping = []} = input;
  assertImportAllowed(
    context,
    entity,
    mapping.map(column => column.field),
  );
  const {rows, ...reading} = await readImportFile(input, {
    aliases: await loadAliases(context, input),
    visibleFields: getVisibleImportFields(context.role, entity),
    baseCurrency: context.company.baseCurrency,
  });
  const stockMapping = entity === 'products' ? suggestStockMapping(context, reading) : null;
  return {...reading, stockMapping, ...(await classifyRows(context, rows, input))};
};

export const saveRows: Handler<'importExport.saveRows'> = async (context, {rows, ...target}) => {
  const values = rows.map(row => row.values);
  assertImportAllowed(context, target.entity, values.flatMap(Object.keys));
  const missingField = getRequiredFields(target.entity, target.mode).find(field =>
    values.some(row => row[field] === undefined),
  );
  if (missingField) {
    throw new AppError('core.invalidInput', {field: missingField, rule: 'required'});
  }
  const outcomes = await getImporter(target.entity).writeRows(context, values, target);
  const refusedRow = rows[outcomes.findIndex(problem => problem && !isSkipReason(problem))];
  if (refusedRow) {
    throw new AppError('importExport.previewOutdated', {rowNumber: refusedRow.rowNumber});
  }
  return {savedCount: outcomes.filter(problem => problem === null).length};
};
