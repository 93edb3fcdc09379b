import {sortBy} from 'es-toolkit';
import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createCustomer} from '../../dev/scenarios/customers';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';

type OrderOptions = Partial<Parameters<typeof createClosedOrder>[1]>;

/** Returns a function that closes an order of 100.00, by default with a single collection item. */
export async function createOrderFactory(company: SimulatedCompany) {
  const productId = await createProduct(company);
  const customerId = await createCustomer(company);
  return async (options: OrderOptions = {}) => {
    const order = await createClosedOrder(company, {
      customerId,
      paymentTerms: 'prepaid',
      lines: [{productId, quantity: 20}],
      ...options,
    });
    return {...order, itemId: order.collectionItemIds[0]};
  };
}

export type OrderFactory = Awaited<ReturnType<typeof createOrderFactory>>;

export async function readItems(company: SimulatedCompany, orderId: string) {
  const {items} = await company.call('finance', 'collections.getPlan', {id: orderId});
  return sortBy(items, ['sequence']);
}

export async function submitUnplannedPayment(
  company: SimulatedCompany,
  orderId: string,
  paidAmount: string,
) {
  return company.call('salesperson', 'collections.submitUnplannedPayment', {
    ...(await company.readVersion('orders', orderId)),
    paidAmount,
    bankFee: null,
    paidDate: company.getToday(),
    note: '',
  });
}

export async function endOrder(
  company: SimulatedCompany,
  name: 'orders.cancel' | 'orders.closeShort',
  orderId: string,
) {
  const order = await company.readVersion('orders', orderId);
  return company.call('salesperson', name, {...order, reason: 'The buyer changed plans'});
}
