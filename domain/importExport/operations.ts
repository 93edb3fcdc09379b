import {exportOperations} from './exportOperations';
import {importOperations} from './importOperations';

export const importExportOperations = {...importOperations, ...exportOperations};
