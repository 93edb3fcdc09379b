import type {ListOrdersInput} from '../../../domain/orders/operations';
import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import type {SalesEditorParams} from '../quotes/editor/useInitialHeader';
import {CloseDealScreen} from './CloseDealScreen';
import {OrderDetailScreen} from './OrderDetailScreen';
import {OrderEditorScreen} from './OrderEditorScreen';
import {OrderListScreen} from './OrderListScreen';

export type OrdersScreenParams = {
  OrderList: Omit<ListOrdersInput, 'cursor'> | undefined;
  OrderDetail: RecordParams;
  OrderEditor: SalesEditorParams;
  CloseDeal: {orderId: string};
};

export const ordersScreens: ScreenTable<OrdersScreenParams> = {
  OrderList: OrderListScreen,
  OrderDetail: OrderDetailScreen,
  OrderEditor: OrderEditorScreen,
  CloseDeal: CloseDealScreen,
};
