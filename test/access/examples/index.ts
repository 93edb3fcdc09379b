import {findExportEntity} from '../../../domain/importExport/exportLists';
import {getOperationDefinition} from '../../../domain/registry/operations';
import {ADMINISTRATION_EXAMPLES} from './administration';
import {CRM_EXAMPLES} from './crm';
import {ADMIN, defineExample, type Example} from './example';
import {FILE_EXAMPLES} from './files';
import {PRODUCTION_EXAMPLES} from './production';
import {PURCHASING_EXAMPLES} from './purchasing';
import {SELLING_EXAMPLES} from './selling';
import {STOREFRONT_EXAMPLES} from './storefront';
import {WAREHOUSE_EXAMPLES} from './warehouse';

export const EXAMPLES = [
  ...ADMINISTRATION_EXAMPLES,
  ...CRM_EXAMPLES,
  ...FILE_EXAMPLES,
  ...PRODUCTION_EXAMPLES,
  ...PURCHASING_EXAMPLES,
  ...SELLING_EXAMPLES,
  ...STOREFRONT_EXAMPLES,
  ...WAREHOUSE_EXAMPLES,
];

export const QUERY_EXAMPLES = EXAMPLES.filter(
  ({name}) => getOperationDefinition(name).kind === 'query',
);

/** Returns the export of each of `examples` that is an exportable list. */
export function listExportExamples(examples: Example[]) {
  return examples
    .filter(({name}) => findExportEntity(name))
    .map(({name, title, buildInput}) =>
      defineExample(
        'importExport.readList',
        ADMIN,
        fixture => ({listName: name, filters: buildInput(fixture), minRowCount: 100}),
        title,
      ),
    );
}
