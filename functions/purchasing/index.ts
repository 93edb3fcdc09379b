import type {purchasingOperations} from '../../domain/purchasing/operations';
import type {ServerModule} from '../core/serverModule';
import {cancelPurchaseOrder, closePurchaseOrder, closePurchaseOrderShort} from './endOrder';
import {syncOrderQuantities} from './orderTrigger';
import {mirrorPayment, resendPayments, withdrawSupplierRefund} from './payments';
import {acknowledgeArrival, cancelPurchasePlan, savePurchasePlan} from './plans';
import {cancelPlansOfDemand, syncPlanIncoming} from './planTriggers';
import {
  getPurchaseOrder,
  getPurchasePlan,
  listPurchaseOrders,
  listPurchasePlans,
  mergePurchasePlans,
  summarizePurchaseOrder,
  summarizePurchasePlan,
} from './queries';
import {receiveDelivery, rescheduleDelivery, syncOrderWithInboundNote} from './receiving';
import {savePurchaseOrder} from './saveOrder';

export const purchasingServer: ServerModule<typeof purchasingOperations> = {
  handlers: {
    'purchasing.listPlans': listPurchasePlans,
    'purchasing.getPlan': getPurchasePlan,
    'purchasing.savePlan': savePurchasePlan,
    'purchasing.cancelPlan': cancelPurchasePlan,
    'purchasing.acknowledgeArrival': acknowledgeArrival,
    'purchasing.mergePlans': mergePurchasePlans,
    'purchasing.listOrders': listPurchaseOrders,
    'purchasing.getOrder': getPurchaseOrder,
    'purchasing.saveOrder': savePurchaseOrder,
    'purchasing.receive': receiveDelivery,
    'purchasing.reschedule': rescheduleDelivery,
    'purchasing.resendPayments': resendPayments,
    'purchasing.withdrawRefund': withdrawSupplierRefund,
    'purchasing.closeOrder': closePurchaseOrder,
    'purchasing.closeOrderShort': closePurchaseOrderShort,
    'purchasing.cancelOrder': cancelPurchaseOrder,
  },
  triggers: {
    purchasePlans: syncPlanIncoming,
    purchaseOrders: syncOrderQuantities,
    stockDocs: syncOrderWithInboundNote,
    moneyDocs: mirrorPayment,
    shippingPlans: cancelPlansOfDemand,
    productionPlans: cancelPlansOfDemand,
  },
  summarizers: {purchasePlans: summarizePurchasePlan, purchaseOrders: summarizePurchaseOrder},
};
