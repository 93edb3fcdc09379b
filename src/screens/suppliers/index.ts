import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {SupplierDetailScreen} from './SupplierDetailScreen';
import {SupplierFormScreen} from './SupplierFormScreen';
import {SupplierListScreen} from './SupplierListScreen';

export type SuppliersScreenParams = {
  SupplierList: undefined;
  SupplierDetail: RecordParams;
  SupplierForm: Partial<RecordParams>;
};

export const suppliersScreens: ScreenTable<SuppliersScreenParams> = {
  SupplierList: SupplierListScreen,
  SupplierDetail: SupplierDetailScreen,
  SupplierForm: SupplierFormScreen,
};
