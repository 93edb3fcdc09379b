import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type ShippingScreenParams = {
  ShippingList: undefined;
  ShippingPlanDetail: RecordParams;
};

export const shippingScreens: ScreenTable<ShippingScreenParams> = {};
