import type {importExportOperations} from '../../domain/importExport/operations';
import type {ServerModule} from '../core/serverModule';
import {previewImport, saveRows} from './importHandlers';
import {readList} from './readList';
import {writeFile} from './writeFile';

export const importExportServer: ServerModule<typeof importExportOperations> = {
  handlers: {
    'importExport.preview': previewImport,
    'importExport.saveRows': saveRows,
    'importExport.readList': readList,
    'importExport.writeFile': writeFile,
  },
};
