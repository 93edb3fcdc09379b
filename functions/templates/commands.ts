import {AppError} from '../../domain/core/errors';
import type {VersionedInput} from '../../domain/core/inputs';
import {toSavedRecord, type SavedRecord} from '../../domain/core/records';
import {getTemplateFields} from '../../domain/templates/columnTemplates';
import {assertPlaceholdersValid} from '../../domain/templates/emailTemplates';
import {MAX_TEMPLATES, type Template} from '../../domain/templates/records';
import {assertUniqueName} from '../company/uniqueName';
import type {Handler} from '../core/serverModule';
import type {RecordFields, UnitOfWork} from '../core/UnitOfWork';
import {loadTemplates} from './queries';

async function saveTemplate(
  store: UnitOfWork,
  {id, version}: VersionedInput,
  fields: RecordFields<Template>,
): Promise<SavedRecord> {
  assertUniqueName(await loadTemplates(store, fields.kind, fields.entity), {id, name: fields.name});
  if (version > 0) {
    if ((await store.get('templates', id)).kind !== fields.kind) {
      throw new AppError('core.notFound');
    }
    return toSavedRecord(store.update('templates', id, fields));
  }
  if ((await store.aggregate('templates', {})).count >= MAX_TEMPLATES) {
    throw new AppError('templates.tooMany', {limit: MAX_TEMPLATES});
  }
  return toSavedRecord(store.create('templates', {...fields, id}));
}

export const saveEmailTemplate: Handler<'templates.saveEmail'> = (
  {store},
  {id, version, ...fields},
) => {
  assertPlaceholdersValid(fields.entity, fields);
  return saveTemplate(store, {id, version}, {...fields, kind: 'email'});
};

export const saveColumnTemplate: Handler<'templates.saveColumns'> = (
  {store},
  {id, version, ...fields},
) => {
  const allowedFields = getTemplateFields(fields);
  if (!fields.columns.every(column => allowedFields.includes(column.field))) {
    throw new AppError('core.invalidInput', {field: 'columns', rule: 'choose'});
  }
  return saveTemplate(store, {id, version}, fields);
};

export const deleteTemplate: Handler<'templates.delete'> = ({store}, {id}) => {
  store.delete('templates', id);
  return null;
};
