import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';

export type CustomersScreenParams = {
  CustomerList: undefined;
  CustomerDetail: RecordParams;
  CustomerForm: EditorParams;
};

export const customersScreens: ScreenTable<CustomersScreenParams> = {};
