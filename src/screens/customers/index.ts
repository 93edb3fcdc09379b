import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';
import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerFormScreen} from './CustomerFormScreen';
import {CustomerListScreen} from './CustomerListScreen';

export type CustomersScreenParams = {
  CustomerList: undefined;
  CustomerDetail: RecordParams;
  CustomerForm: EditorParams & {addsAddress?: boolean};
};

export const customersScreens: ScreenTable<CustomersScreenParams> = {
  CustomerList: CustomerListScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
};
