import type {financeOperations} from '../../domain/finance/operations';
import type {ServerModule} from '../core/serverModule';
import {
  approveMoneyDoc,
  rejectMoneyDoc,
  resubmitRefund,
  reverseMoneyDoc,
  withdrawRefund,
} from './decisions';
import {getMoneyDoc, listMoneyDocs, summarizeMoneyDoc} from './queries';

export const financeServer: ServerModule<typeof financeOperations> = {
  handlers: {
    'finance.list': listMoneyDocs,
    'finance.get': getMoneyDoc,
    'finance.approve': approveMoneyDoc,
    'finance.reject': rejectMoneyDoc,
    'finance.reverse': reverseMoneyDoc,
    'finance.resubmitRefund': resubmitRefund,
    'finance.withdrawRefund': withdrawRefund,
  },
  summarizers: {moneyDocs: summarizeMoneyDoc},
};
