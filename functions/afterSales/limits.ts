import {pick} from 'es-toolkit';
import {getRefundableAmount} from '../../domain/afterSales/cases';
import type {AfterSale} from '../../domain/afterSales/records';
import {getReturnableLines} from '../../domain/afterSales/returns';
import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import type {Order} from '../../domain/orders/records';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {loadOrderMoneyDocs} from '../finance/queries';
import {loadOrderPlans} from '../shipping/planning';

export function loadOrderCases(store: UnitOfWork, orderId: string): Promise<AfterSale[]> {
  return store.query('afterSales', {filters: [['orderId', '==', orderId]]});
}

export async function getCompletedOrder(store: UnitOfWork, id: string): Promise<Order> {
  const order = await store.get('orders', id);
  if (order.status !== 'completed') {
    throw new AppError('afterSales.orderNotCompleted', {number: order.number});
  }
  return order;
}

export const getAfterSaleLimits: Handler<'afterSales.getLimits'> = async ({store}, {id}) => {
  const [order, cases, moneyDocs, plans] = await Promise.all([
    getCompletedOrder(store, id),
    loadOrderCases(store, id),
    loadOrderMoneyDocs(store, id),
    loadOrderPlans(store, id),
  ]);
  const lastShipment = plans.filter(plan => plan.status === 'shipped').pop();
  return {
    order: pick(order, ['id', 'number', 'customerName', 'currency', 'collected']),
    warehouseId: lastShipment?.warehouseId ?? DEFAULT_WAREHOUSE_ID,
    returnableLines: getReturnableLines(order, cases).filter(line => line.quantity > 0),
    refundableAmount: getRefundableAmount(order, moneyDocs),
  };
};
