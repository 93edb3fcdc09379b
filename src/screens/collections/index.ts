import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type CollectionsScreenParams = {
  CollectionList: undefined;
  CollectionItemDetail: RecordParams;
  CollectionPlanForm: {orderId: string};
  PaymentForm: {orderId: string; itemId?: string};
  CustomerStatement: {customerId: string};
  AgedReceivables: undefined;
};

export const collectionsScreens: ScreenTable<CollectionsScreenParams> = {};
