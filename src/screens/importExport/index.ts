import type {ExportEntity} from '../../../domain/importExport/exportEntities';
import type {ListRequest} from '../../../domain/importExport/exportOperations';
import type {ImportEntity} from '../../../domain/importExport/importValues';
import type {ScreenTable} from '../../navigation/screenTable';
import {ExportScreen} from './ExportScreen';
import {ImportExportScreen} from './ImportExportScreen';
import {ImportScreen} from './ImportScreen';

export type ImportExportScreenParams = {
  ImportExport: undefined;
  Export: ListRequest & {entity: ExportEntity};
  Import: {entity: ImportEntity};
};

export const importExportScreens: ScreenTable<ImportExportScreenParams> = {
  ImportExport: ImportExportScreen,
  Export: ExportScreen,
  Import: ImportScreen,
};
