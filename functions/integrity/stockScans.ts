import {createQuantityLookup} from '../../domain/core/productLines';
import type {Finding} from '../../domain/integrity/findings';
import {
  checkLedger,
  checkLocksAndIncoming,
  checkNotePosting,
  getIncomingLines,
  getPlanLocks,
} from '../../domain/integrity/stockChecks';
import {isOrderOpen} from '../../domain/purchasing/progress';
import {PURCHASE_ORDER_STATUSES} from '../../domain/purchasing/records';
import {SHIPPING_STATUSES, type ShippingPlan} from '../../domain/shipping/records';
import {isPlanOpen} from '../../domain/shipping/shortfalls';
import {checkSupplies} from '../../domain/integrity/orderChecks';
import type {Stock} from '../../domain/stock/records';
import type {Filter} from '../core/querySpec';
import {loadStocksWithAllLots} from '../stock/ledgerStorage';
import {createRecordScan, loadChildren, loadLinkedChildren} from './scan';

const OPEN_SHIPPING_PLANS: Filter<ShippingPlan>[] = [
  ['status', 'in', SHIPPING_STATUSES.filter(status => isPlanOpen({status}))],
];

function locateProduct({id, sku}: Stock): Pick<Finding, 'record' | 'reference'> {
  return {record: {collection: 'products', id}, reference: sku};
}

export const ledgerScan = createRecordScan('stock', {
  pageSize: 300,
  countRelated: stock => stock.movementCount,
  locateFinding: locateProduct,
  async loadChecker(store, stocks) {
    const [getMovements, completeStocks] = await Promise.all([
      loadChildren(store, stocks, 'movements', 'productId'),
      loadStocksWithAllLots(
        store,
        stocks.map(stock => stock.id),
      ),
    ]);
    const lotsByProductId = new Map(completeStocks.map(({id, lots}) => [id, lots]));
    return stock =>
      checkLedger({...stock, lots: lotsByProductId.get(stock.id) ?? []}, getMovements(stock));
  },
});

export const stockDocScan = createRecordScan('stockDocs', {
  countRelated: note => note.lines.length,
  async loadChecker(store, notes) {
    const getMovements = await loadLinkedChildren(store, 'stockDocs', notes, 'movements', 'source');
    return note => checkNotePosting(note, getMovements(note));
  },
});

// Documents are not indexed by product, so each page reads all the open ones. Large pages keep that rare.
export const lockScan = createRecordScan('stock', {
  pageSize: 2000,
  locateFinding: locateProduct,
  async loadChecker(store) {
    const [shippingPlans, purchasePlans, purchaseOrders, productionPlans] = await Promise.all([
      store.query('shippingPlans', {filters: OPEN_SHIPPING_PLANS}),
      store.query('purchasePlans', {filters: [['status', '==', 'open']]}),
      store.query('purchaseOrders', {
        filters: [
          ['status', 'in', PURCHASE_ORDER_STATUSES.filter(status => isOrderOpen({status}))],
        ],
      }),
      store.query('productionPlans', {filters: [['status', 'in', ['draft', 'released']]]}),
    ]);
    const locks = shippingPlans.flatMap(getPlanLocks).filter(lock => lock.quantity !== 0);
    const getIncoming = createQuantityLookup(
      getIncomingLines({purchasePlans, purchaseOrders, productionPlans}),
      line => line.quantity,
    );
    return stock =>
      checkLocksAndIncoming(
        stock,
        locks.filter(lock => lock.productId === stock.id),
        getIncoming(stock.id),
      );
  },
});

export const supplyScan = createRecordScan('shippingPlans', {
  filters: OPEN_SHIPPING_PLANS,
  async loadChecker(store, plans) {
    const [getPurchasePlans, getProductionPlans] = await Promise.all([
      loadLinkedChildren(store, 'shippingPlans', plans, 'purchasePlans', 'demand'),
      loadLinkedChildren(store, 'shippingPlans', plans, 'productionPlans', 'demand'),
    ]);
    return plan =>
      checkSupplies(plan, [
        ...getPurchasePlans(plan).flatMap(({lines}) => lines),
        ...getProductionPlans(plan),
      ]);
  },
});
