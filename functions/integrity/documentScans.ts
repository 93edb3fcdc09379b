import {
  checkCase,
  checkCollected,
  checkRefunds,
  checkShipments,
} from '../../domain/integrity/orderChecks';
import {
  checkBatches,
  checkFinishedGoods,
  checkMaterials,
  checkWorkOrders,
} from '../../domain/integrity/productionChecks';
import {
  checkDeliveries,
  checkPurchasePlan,
  checkSupplierPayments,
} from '../../domain/integrity/purchasingChecks';
import {createRecordScan, loadChildren, loadLinkedChildren} from './scan';

export const productionScan = createRecordScan('productionPlans', {
  pageSize: 30,
  async loadChecker(store, plans) {
    const [getMovements, getBatches, getNotes, getWorkOrders] = await Promise.all([
      loadLinkedChildren(store, 'productionPlans', plans, 'movements', 'source'),
      loadChildren(store, plans, 'batches', 'planId'),
      loadLinkedChildren(store, 'productionPlans', plans, 'stockDocs', 'source'),
      loadChildren(store, plans, 'workOrders', 'planId'),
    ]);
    const reversedNotes = plans.flatMap(getNotes).filter(note => note.reversal !== null);
    const getReversals = await loadChildren(store, reversedNotes, 'stockDocs', 'source.id');
    return plan => [
      ...checkMaterials(plan, getMovements(plan)),
      ...checkBatches(plan, getBatches(plan)),
      ...checkFinishedGoods(
        plan,
        getNotes(plan).flatMap(note => [note, ...getReversals(note)]),
      ),
      ...checkWorkOrders(plan, getWorkOrders(plan)),
    ];
  },
});

export const collectionScan = createRecordScan('orders', {
  async loadChecker(store, orders) {
    const [getItems, getMoneyDocs] = await Promise.all([
      loadChildren(store, orders, 'collectionItems', 'orderId'),
      loadChildren(store, orders, 'moneyDocs', 'orderId'),
    ]);
    return order => [
      ...checkCollected(order, getItems(order)),
      ...checkRefunds(order, getMoneyDocs(order)),
    ];
  },
});

export const shipmentScan = createRecordScan('orders', {
  async loadChecker(store, orders) {
    const [getPlans, getNotes, getCases] = await Promise.all([
      loadChildren(store, orders, 'shippingPlans', 'orderId'),
      loadChildren(store, orders, 'stockDocs', 'orderId'),
      loadChildren(store, orders, 'afterSales', 'orderId'),
    ]);
    return order =>
      checkShipments(order, {
        plans: getPlans(order),
        notes: getNotes(order),
        cases: getCases(order),
      });
  },
});

export const afterSaleScan = createRecordScan('afterSales', {
  async loadChecker(store, cases) {
    const [getNotes, getMoneyDocs] = await Promise.all([
      loadLinkedChildren(store, 'afterSales', cases, 'stockDocs', 'source'),
      loadLinkedChildren(store, 'afterSales', cases, 'moneyDocs', 'source'),
    ]);
    return afterSale => checkCase(afterSale, getNotes(afterSale), getMoneyDocs(afterSale));
  },
});

export const purchaseOrderScan = createRecordScan('purchaseOrders', {
  async loadChecker(store, orders) {
    const [getNotes, getMoneyDocs] = await Promise.all([
      loadLinkedChildren(store, 'purchaseOrders', orders, 'stockDocs', 'source'),
      loadLinkedChildren(store, 'purchaseOrders', orders, 'moneyDocs', 'source'),
    ]);
    return order => [
      ...checkDeliveries(order, getNotes(order)),
      ...checkSupplierPayments(order, getMoneyDocs(order)),
    ];
  },
});

export const purchasePlanScan = createRecordScan('purchasePlans', {
  async loadChecker(store, plans) {
    const getOrders = await loadChildren(
      store,
      plans,
      'purchaseOrders',
      'planIds',
      'array-contains-any',
    );
    return plan => checkPurchasePlan(plan, getOrders(plan));
  },
});
