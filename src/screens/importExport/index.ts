import type {ScreenTable} from '../../navigation/screenTable';

export type ImportExportScreenParams = {
  ImportExport: undefined;
  Export: {list: string; filters: object};
  Import: {entity: 'products' | 'openingStock' | 'bomLines' | 'customers' | 'suppliers' | 'leads'};
};

export const importExportScreens: ScreenTable<ImportExportScreenParams> = {};
