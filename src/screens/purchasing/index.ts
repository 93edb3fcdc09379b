import type {ListPurchaseOrdersInput} from '../../../domain/purchasing/operations';
import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import type {SupplierOption} from '../suppliers/SupplierPicker';
import {PurchaseOrderDetailScreen} from './PurchaseOrderDetailScreen';
import {PurchaseOrderEditorScreen} from './PurchaseOrderEditorScreen';
import {PurchasePlanDetailScreen} from './PurchasePlanDetailScreen';
import {PurchasePlanFormScreen} from './PurchasePlanFormScreen';
import {PurchasingListScreen} from './PurchasingListScreen';
import {ReceiveGoodsScreen} from './ReceiveGoodsScreen';

export type PurchasingScreenParams = {
  /** `status` and `period` filter the orders. */
  PurchasingList:
    | ({segment: 'plans' | 'orders'} & Pick<ListPurchaseOrdersInput, 'status' | 'period'>)
    | undefined;
  PurchasePlanDetail: RecordParams;
  PurchasePlanForm: Partial<RecordParams>;
  PurchaseOrderDetail: RecordParams;
  /** Without `id` it places an order, starting from `planIds` or `supplier`. */
  PurchaseOrderEditor: {id?: string; planIds?: string[]; supplier?: SupplierOption};
  ReceiveGoods: {orderId: string};
};

export const purchasingScreens: ScreenTable<PurchasingScreenParams> = {
  PurchasingList: PurchasingListScreen,
  PurchasePlanDetail: PurchasePlanDetailScreen,
  PurchasePlanForm: PurchasePlanFormScreen,
  PurchaseOrderDetail: PurchaseOrderDetailScreen,
  PurchaseOrderEditor: PurchaseOrderEditorScreen,
  ReceiveGoods: ReceiveGoodsScreen,
};
