import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createCompletedOrder, openAfterSale} from '../../dev/scenarios/afterSales';
import {createProduct} from '../../dev/scenarios/products';

/** Completes an order for 10 at 5.00 of a new product that had `onHand` at a unit cost of 3.00. */
export async function completeOrderOfTen(company: SimulatedCompany, onHand = 10) {
  const productId = await createProduct(company, {onHand});
  const {orderId, outboundId} = await createCompletedOrder(company, {
    lines: [{productId, quantity: 10}],
    paymentTerms: 'prepaid',
  });
  return {
    productId,
    orderId,
    outboundId,
    openGoodsCase: (type: 'return' | 'exchange', quantity: number) =>
      openAfterSale(company, orderId, {type, lines: [{productId, quantity}]}),
    openRefund: (amount: string) => openAfterSale(company, orderId, {type: 'refund', amount}),
  };
}
