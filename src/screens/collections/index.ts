import type {ListCollectionsInput} from '../../../domain/collections/operations';
import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {AgedReceivablesScreen} from './AgedReceivablesScreen';
import {CollectionItemDetailScreen} from './CollectionItemDetailScreen';
import {CollectionListScreen} from './CollectionListScreen';
import {CollectionPlanFormScreen} from './CollectionPlanFormScreen';
import {CustomerStatementScreen} from './CustomerStatementScreen';
import {PaymentFormScreen} from './PaymentFormScreen';

export type CollectionsScreenParams = {
  CollectionList: Omit<ListCollectionsInput, 'cursor'> | undefined;
  CollectionItemDetail: RecordParams;
  CollectionPlanForm: {orderId: string};
  /** Without `itemId`, the payment goes to the unpaid item that is due first. */
  PaymentForm: {orderId: string; itemId?: string};
  CustomerStatement: {customerId: string};
  AgedReceivables: undefined;
};

export const collectionsScreens: ScreenTable<CollectionsScreenParams> = {
  CollectionList: CollectionListScreen,
  CollectionItemDetail: CollectionItemDetailScreen,
  CollectionPlanForm: CollectionPlanFormScreen,
  PaymentForm: PaymentFormScreen,
  CustomerStatement: CustomerStatementScreen,
  AgedReceivables: AgedReceivablesScreen,
};
