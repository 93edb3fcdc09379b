import type {afterSalesOperations} from '../../domain/afterSales/operations';
import type {ServerModule} from '../core/serverModule';
import {openAfterSale, resendCasePayment, withdrawAfterSale} from './commands';
import {followCaseNote, followCasePayment} from './documents';
import {getAfterSaleLimits} from './limits';
import {listCompletedOrders} from './listOrders';
import {getAfterSale, listAfterSales, summarizeAfterSale} from './queries';

export const afterSalesServer: ServerModule<typeof afterSalesOperations> = {
  handlers: {
    'afterSales.list': listAfterSales,
    'afterSales.listOrders': listCompletedOrders,
    'afterSales.get': getAfterSale,
    'afterSales.getLimits': getAfterSaleLimits,
    'afterSales.open': openAfterSale,
    'afterSales.resendPayment': resendCasePayment,
    'afterSales.withdraw': withdrawAfterSale,
  },
  triggers: {stockDocs: followCaseNote, moneyDocs: followCasePayment},
  summarizers: {afterSales: summarizeAfterSale},
};
