import type {importExportOperations} from '../../domain/importExport/operations';
import type {ServerModule} from '../core/serverModule';

export const importExportServer: ServerModule<typeof importExportOperations> = {handlers: {}};
