import type {shippingOperations} from '../../domain/shipping/operations';
import type {ServerModule} from '../core/serverModule';
import {cancelPlansOfEndedOrder} from './orderTrigger';
import {raiseOutbound, shipReadyLines} from './outbound';
import {syncPlanWithOutboundNote} from './outboundTrigger';
import {createPlanForOrder, rescheduleShippingPlan} from './planning';
import {
  getShippingPlan,
  listProductLocks,
  listShippingPlans,
  summarizeShippingPlan,
} from './queries';
import {generateProductionPlans, generatePurchasePlan} from './shortfalls';
import {releasePlanLocks, stockPlan} from './stocking';
import {mirrorSupply} from './supplyMirror';

export const shippingServer: ServerModule<typeof shippingOperations> = {
  handlers: {
    'shipping.list': listShippingPlans,
    'shipping.get': getShippingPlan,
    'shipping.listLocks': listProductLocks,
    'shipping.createPlan': createPlanForOrder,
    'shipping.reschedule': rescheduleShippingPlan,
    'shipping.stock': stockPlan,
    'shipping.releaseLocks': releasePlanLocks,
    'shipping.generatePurchasePlan': generatePurchasePlan,
    'shipping.generateProductionPlans': generateProductionPlans,
    'shipping.raiseOutbound': raiseOutbound,
    'shipping.shipReady': shipReadyLines,
  },
  triggers: {
    orders: cancelPlansOfEndedOrder,
    stockDocs: syncPlanWithOutboundNote,
    purchasePlans: mirrorSupply,
    productionPlans: mirrorSupply,
  },
  summarizers: {shippingPlans: summarizeShippingPlan},
};
