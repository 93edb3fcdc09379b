import {PAYERS} from '../../../domain/afterSales/operations';
import {AFTER_SALE_TYPES} from '../../../domain/afterSales/records';
import {getReturnableLines} from '../../../domain/afterSales/returns';
import {prorateAmount} from '../../../domain/core/decimal';
import type {Order} from '../../../domain/orders/records';
import {defineGenerator, REASON, toReasonInput, toVersionedInput} from './commandGenerator';
import type {CompanyModel} from './CompanyModel';

function pickAmount({total}: Order, {random}: CompanyModel) {
  return prorateAmount(total, random.pickInteger(5, 60), 100);
}

export const afterSalesCommands = [
  defineGenerator('afterSales.open', {
    weight: 9,
    caller: 'owner',
    from: 'orders',
    filter: order => order.status === 'completed',
    buildInput(order, model) {
      const {random} = model;
      const cases = model.listRecords('afterSales').filter(({orderId}) => orderId === order.id);
      return {
        id: order.id,
        type: random.pickItem(AFTER_SALE_TYPES),
        reason: REASON,
        warehouseId: model.pickWarehouseId(),
        lines: getReturnableLines(order, cases).map(({productId, quantity}) => ({
          productId,
          quantity: random.pickPortion(Math.ceil(quantity / 2)),
        })),
        amount: pickAmount(order, model),
        payer: random.pickItem(PAYERS),
      };
    },
  }),
  defineGenerator('afterSales.resendPayment', {
    weight: 6,
    caller: 'owner',
    from: 'afterSales',
    filter: ({documents}) =>
      documents.some(({collection, status}) => collection === 'moneyDocs' && status === 'rejected'),
    buildInput: (afterSale, model) => ({
      ...toVersionedInput(afterSale),
      amount: pickAmount(model.getRecord('orders', afterSale.orderId), model),
    }),
  }),
  defineGenerator('afterSales.withdraw', {
    weight: 2,
    caller: 'owner',
    from: 'afterSales',
    filter: ({status}) => status !== 'closed',
    buildInput: toReasonInput,
  }),
];
