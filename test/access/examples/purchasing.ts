import type {Fixture} from '../support/fixture';
import {
  BUYERS,
  CLERKS,
  defineExample,
  IN_MAIN_WAREHOUSE,
  NEW_RECORD,
  PURCHASE_VIEWERS,
  WITH_REASON,
} from './example';

function buildPlanFields({boughtPart, today}: Fixture) {
  return {
    ...IN_MAIN_WAREHOUSE,
    dueDate: today,
    note: '',
    lines: [{productId: boughtPart.id, quantity: 20}],
  };
}

function buildOrderFields({supplier, purchasePlan, boughtPart, today}: Fixture) {
  return {
    ...IN_MAIN_WAREHOUSE,
    supplierId: supplier.id,
    currency: 'CNY' as const,
    exchangeRate: '1',
    expectedDate: today,
    depositPercent: '30',
    note: '',
    planIds: [purchasePlan.id],
    lines: [{productId: boughtPart.id, quantity: 20, purchasePrice: '60'}],
  };
}

export const PURCHASING_EXAMPLES = [
  defineExample('purchasing.listPlans', PURCHASE_VIEWERS, () => ({})),
  defineExample('purchasing.getPlan', [...PURCHASE_VIEWERS, 'planner'], ({purchasePlan}) => ({
    id: purchasePlan.id,
  })),
  defineExample(
    'purchasing.savePlan',
    [...BUYERS, 'warehouseClerk'],
    fixture => ({...NEW_RECORD, ...buildPlanFields(fixture)}),
    'new',
  ),
  defineExample('purchasing.savePlan', ['buyer'], fixture => ({
    ...fixture.purchasePlan,
    ...buildPlanFields(fixture),
  })),
  defineExample('purchasing.cancelPlan', BUYERS, ({purchasePlan}) => ({
    ...purchasePlan,
    ...WITH_REASON,
  })),
  defineExample('purchasing.acknowledgeArrival', ['buyer'], ({purchasePlan}) => purchasePlan),
  defineExample('purchasing.mergePlans', BUYERS, ({purchasePlan}) => ({
    planIds: [purchasePlan.id],
  })),
  defineExample('purchasing.listOrders', PURCHASE_VIEWERS, () => ({})),
  defineExample('purchasing.getOrder', PURCHASE_VIEWERS, ({partReceivedPurchase}) => ({
    id: partReceivedPurchase.id,
  })),
  defineExample(
    'purchasing.saveOrder',
    BUYERS,
    fixture => ({...NEW_RECORD, ...buildOrderFields(fixture)}),
    'new',
  ),
  defineExample('purchasing.saveOrder', ['buyer'], fixture => ({
    ...fixture.purchaseOrder,
    ...buildOrderFields(fixture),
  })),
  defineExample('purchasing.reschedule', ['buyer'], ({purchaseOrder, today}) => ({
    ...purchaseOrder,
    expectedDate: today,
  })),
  defineExample('purchasing.receive', CLERKS, ({purchaseOrder, boughtPart}) => ({
    id: purchaseOrder.id,
    lines: [{productId: boughtPart.id, quantity: 1}],
  })),
  defineExample(
    'purchasing.resendPayments',
    BUYERS,
    ({partReceivedPurchase}) => partReceivedPurchase,
  ),
  defineExample('purchasing.withdrawRefund', BUYERS, ({unrefundedPurchase}) => ({
    ...unrefundedPurchase,
    ...WITH_REASON,
  })),
  defineExample('purchasing.closeOrder', BUYERS, ({receivedPurchase}) => receivedPurchase),
  defineExample('purchasing.closeOrderShort', BUYERS, ({partReceivedPurchase}) => ({
    ...partReceivedPurchase,
    ...WITH_REASON,
  })),
  defineExample('purchasing.cancelOrder', BUYERS, ({purchaseOrder}) => ({
    ...purchaseOrder,
    ...WITH_REASON,
  })),
  defineExample('suppliers.list', PURCHASE_VIEWERS, () => ({searchText: 'Jinhai'})),
  defineExample('suppliers.get', PURCHASE_VIEWERS, ({supplier}) => ({id: supplier.id})),
  defineExample('suppliers.save', BUYERS, ({supplier}) => ({
    ...supplier,
    name: 'Jinhai Forging',
    country: 'CN',
    representative: '',
    email: '',
    phone: '',
    address: '',
    currency: 'CNY',
    bankDetails: '',
    note: '',
  })),
];
