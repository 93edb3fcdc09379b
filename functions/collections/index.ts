import type {collectionsOperations} from '../../domain/collections/operations';
import type {ServerModule} from '../core/serverModule';
import {reversePayment, reverseWriteOff, writeOffBalance} from './corrections';
import {loadCustomerBalance} from './customerBalance';
import {
  confirmPayment,
  rejectPayment,
  submitPayment,
  submitUnplannedPayment,
  withdrawPayment,
} from './payments';
import {saveCollectionPlan} from './plans';
import {getItem, getCollectionPlan, listItems, summarizeItem} from './queries';
import {settleEndedOrder} from './refunds';
import {getAgedReceivables, loadStatement} from './reports';

export const collectionsServer: ServerModule<typeof collectionsOperations> = {
  handlers: {
    'collections.list': listItems,
    'collections.get': getItem,
    'collections.getPlan': getCollectionPlan,
    'collections.savePlan': saveCollectionPlan,
    'collections.submitPayment': submitPayment,
    'collections.submitUnplannedPayment': submitUnplannedPayment,
    'collections.withdrawPayment': withdrawPayment,
    'collections.confirmPayment': confirmPayment,
    'collections.rejectPayment': rejectPayment,
    'collections.reversePayment': reversePayment,
    'collections.writeOff': writeOffBalance,
    'collections.reverseWriteOff': reverseWriteOff,
    'collections.getCustomerBalance': (context, {id}) => loadCustomerBalance(context, id),
    'collections.getAgedReceivables': getAgedReceivables,
    'collections.getStatement': loadStatement,
  },
  triggers: {orders: settleEndedOrder},
  summarizers: {collectionItems: summarizeItem},
};
