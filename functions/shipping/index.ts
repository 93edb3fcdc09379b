import type {shippingOperations} from '../../domain/shipping/operations';
import type {ServerModule} from '../core/serverModule';
import {raiseOutbound, shipReadyLines} from './outbound';
import {followOutboundNote} from './outboundTrigger';
import {cancelPlansOfEndedOrder, createPlanForOrder, reschedulePlan} from './planning';
import {getShippingPlan, listShippingPlans, summarizeShippingPlan} from './queries';
import {generateProductionPlans, generatePurchasePlan} from './shortfalls';
import {releasePlanLocks, stockPlan} from './stocking';
import {mirrorSupply} from './supplyMirror';

export const shippingServer: ServerModule<typeof shippingOperations> = {
  handlers: {
    'shipping.list': listShippingPlans,
    'shipping.get': getShippingPlan,
    'shipping.createPlan': createPlanForOrder,
    'shipping.reschedule': reschedulePlan,
    'shipping.stock': stockPlan,
    'shipping.releaseLocks': releasePlanLocks,
    'shipping.generatePurchasePlan': generatePurchasePlan,
    'shipping.generateProductionPlans': generateProductionPlans,
    'shipping.raiseOutbound': raiseOutbound,
    'shipping.shipReady': shipReadyLines,
  },
  triggers: {
    orders: cancelPlansOfEndedOrder,
    stockDocs: followOutboundNote,
    purchasePlans: mirrorSupply,
    productionPlans: mirrorSupply,
  },
  summarizers: {shippingPlans: summarizeShippingPlan},
};
