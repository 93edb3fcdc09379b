import type {afterSalesOperations} from '../../domain/afterSales/operations';
import type {ServerModule} from '../core/serverModule';
import {openAfterSale, resendCasePayment, withdrawAfterSale} from './commands';
import {getAfterSaleLimits} from './limits';
import {listCompletedOrders} from './listOrders';
import {getAfterSale, listAfterSales, summarizeAfterSale} from './queries';
import {syncCaseWithNote, syncCaseWithPayment} from './triggers';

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
  triggers: {stockDocs: syncCaseWithNote, moneyDocs: syncCaseWithPayment},
  summarizers: {afterSales: summarizeAfterSale},
};
