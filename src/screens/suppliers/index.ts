import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type SuppliersScreenParams = {
  SupplierList: undefined;
  SupplierDetail: RecordParams;
};

export const suppliersScreens: ScreenTable<SuppliersScreenParams> = {};
