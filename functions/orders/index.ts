import type {ordersOperations} from '../../domain/orders/operations';
import type {ServerModule} from '../core/serverModule';
import {closeDeal} from './closeDeal';
import {saveContainerSize} from './containerSizes';
import {saveOrder} from './draftOrders';
import {cancelOrder, closeOrderShort} from './endOrder';
import {getCustomerInsight} from './getCustomerInsight';
import {getOrder} from './getOrder';
import {listOrders} from './listOrders';
import {propagateAudience, setOrderTeam} from './orderTeam';
import {
  refreshDerivedFields,
  trackOpenCollectionItems,
  trackPlannedQuantity,
} from './progressTriggers';
import {saveShippingDetails} from './saveShippingDetails';
import {summarizeSalesDocument} from './summarizeSalesDocument';

export const ordersServer: ServerModule<typeof ordersOperations> = {
  handlers: {
    'orders.list': listOrders,
    'orders.get': getOrder,
    'orders.getCustomerInsight': getCustomerInsight,
    'orders.save': saveOrder,
    'orders.closeDeal': closeDeal,
    'orders.saveShippingDetails': saveShippingDetails,
    'orders.setTeam': setOrderTeam,
    'orders.cancel': cancelOrder,
    'orders.closeShort': closeOrderShort,
    'orders.saveContainerSize': saveContainerSize,
  },
  triggers: {
    orders: async (context, change) => {
      await refreshDerivedFields(context, change);
      await propagateAudience(context, change);
    },
    shippingPlans: trackPlannedQuantity,
    collectionItems: trackOpenCollectionItems,
  },
  summarizers: {orders: summarizeSalesDocument},
};
