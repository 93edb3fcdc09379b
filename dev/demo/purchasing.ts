import {
  createPurchasePlan,
  enterDelivery,
  payPurchaseOrder,
  receiveDelivery,
  savePurchaseOrder,
} from '../scenarios/purchasing';
import {createSupplier} from '../scenarios/suppliers';
import type {Demo, Scenario} from './timeline';

export async function* runPurchasing({company, productIds: ids}: Demo): Scenario {
  yield 110;
  const steelSupplierId = await createSupplier(company, {name: 'Eastfield Steel Pressings'});
  const filterSupplierId = await createSupplier(company, {
    name: 'Ruian Clearflow Filters',
    representative: 'Lan Ye',
    email: 'lan.ye@clearflow.test',
    phone: '+86 577 5550 0117',
    address: '66 Tangxia Avenue, Ruian, Zhejiang',
    bankDetails: 'Oujiang Commercial Bank, Ruian\n5550 0117 6620 4158',
  });
  const foundryId = await createSupplier(company, {
    name: 'Laizhou Ironbridge Foundry',
    representative: 'Gang Ma',
    email: 'orders@ironbridge.test',
    phone: '+86 535 5550 0163',
    address: '9 Shahe Industrial Park, Laizhou, Shandong',
    bankDetails: 'Bayside Commercial Bank, Laizhou\n5550 0163 0944 2806',
  });

  yield 74;
  const filterOrderId = await savePurchaseOrder(company, {
    supplierId: filterSupplierId,
    lines: [
      {productId: ids['OF-0915'], quantity: 8000, purchasePrice: '4.18'},
      {productId: ids['AF-1722'], quantity: 2000, purchasePrice: '6.35'},
    ],
  });
  yield 63;
  await receiveDelivery(company, filterOrderId);
  await payPurchaseOrder(company, filterOrderId);
  await company.call(
    'buyer',
    'purchasing.closeOrder',
    await company.readVersion('purchaseOrders', filterOrderId),
  );

  yield 11;
  const plateLine = {productId: ids['SP-1210'], quantity: 5000};
  const plateOrderId = await savePurchaseOrder(company, {
    supplierId: steelSupplierId,
    depositPercent: '30',
    lines: [{...plateLine, purchasePrice: '1.95'}],
  });
  await payPurchaseOrder(company, plateOrderId);

  yield 2;
  await createPurchasePlan(company, {
    note: 'For the next brake shoe run',
    lines: [
      {productId: ids['LN-2305'], quantity: 6000},
      {productId: ids['RV-0408'], quantity: 50_000},
    ],
  });

  yield 1;
  await enterDelivery(company, plateOrderId, [{...plateLine, quantity: 4000}]);
  await savePurchaseOrder(company, {
    supplierId: foundryId,
    depositPercent: '30',
    lines: [{productId: ids['BD-3121'], quantity: 800, purchasePrice: '65.20'}],
  });
}
