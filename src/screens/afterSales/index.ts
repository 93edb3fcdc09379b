import type {Decimal} from '../../../domain/core/decimal';
import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {AfterSaleDetailScreen} from './AfterSaleDetailScreen';
import {AfterSaleFormScreen} from './AfterSaleFormScreen';
import {AfterSaleListScreen} from './AfterSaleListScreen';

export type AfterSalesScreenParams = {
  AfterSaleList: undefined;
  AfterSaleDetail: RecordParams;
  /** `refund` prefills the refund of a received return. */
  AfterSaleForm: {orderId: string; refund?: {returnId: string; amount: Decimal; reason: string}};
};

export const afterSalesScreens: ScreenTable<AfterSalesScreenParams> = {
  AfterSaleList: AfterSaleListScreen,
  AfterSaleDetail: AfterSaleDetailScreen,
  AfterSaleForm: AfterSaleFormScreen,
};
