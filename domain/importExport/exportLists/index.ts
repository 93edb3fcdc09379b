import {isHiddenProperty} from '../../access/hiddenFields';
import type {Permissions} from '../../access/permissions';
import {EXPORT_ENTITIES, type ExportEntity} from '../exportEntities';
import type {ExportField} from '../exportFields';
import {ADMINISTRATION_LISTS} from './administration';
import type {ExportList} from './defineList';
import {FINANCE_LISTS} from './finance';
import {PRODUCTION_LISTS} from './production';
import {PURCHASING_LISTS} from './purchasing';
import {SELLING_LISTS} from './selling';
import {WAREHOUSE_LISTS} from './warehouse';

export const EXPORT_LISTS: Record<ExportEntity, ExportList> = {
  ...ADMINISTRATION_LISTS,
  ...FINANCE_LISTS,
  ...PRODUCTION_LISTS,
  ...PURCHASING_LISTS,
  ...SELLING_LISTS,
  ...WAREHOUSE_LISTS,
};

export function findExportEntity(listName: string): ExportEntity | undefined {
  return EXPORT_ENTITIES.find(entity =>
    EXPORT_LISTS[entity].listNames.some(name => name === listName),
  );
}

export function getVisibleExportFields(role: Permissions, entity: ExportEntity): ExportField[] {
  return EXPORT_LISTS[entity].fields.filter(field => !isHiddenProperty(role, field));
}
