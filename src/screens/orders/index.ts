import type {ListOrdersInput} from '../../../domain/orders/operations';
import type {EditorParams, RecordParams, ScreenTable} from '../../navigation/screenTable';

export type OrdersScreenParams = {
  OrderList: Omit<ListOrdersInput, 'cursor'> | undefined;
  OrderDetail: RecordParams;
  OrderEditor: EditorParams & {customerId?: string; copyOfId?: string};
  CloseDeal: {orderId: string};
};

export const ordersScreens: ScreenTable<OrdersScreenParams> = {};
