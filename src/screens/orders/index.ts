import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type OrdersScreenParams = {
  OrderList: undefined;
  OrderDetail: RecordParams;
};

export const ordersScreens: ScreenTable<OrdersScreenParams> = {};
