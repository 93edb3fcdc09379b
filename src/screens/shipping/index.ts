import type {ListShippingPlansInput} from '../../../domain/shipping/operations';
import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {ShippingListScreen} from './ShippingListScreen';
import {ShippingPlanDetailScreen} from './ShippingPlanDetailScreen';

export type ShippingScreenParams = {
  ShippingList: Omit<ListShippingPlansInput, 'cursor'> | undefined;
  ShippingPlanDetail: RecordParams;
};

export const shippingScreens: ScreenTable<ShippingScreenParams> = {
  ShippingList: ShippingListScreen,
  ShippingPlanDetail: ShippingPlanDetailScreen,
};
