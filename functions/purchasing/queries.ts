import {compact, sortBy} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import {mergeProductLines} from '../../domain/core/productLines';
import {getPaidAmount} from '../../domain/purchasing/payments';
import {getUnorderedLines} from '../../domain/purchasing/plans';
import {getReceivableLines} from '../../domain/purchasing/progress';
import {UNDELIVERED_STATUSES} from '../../domain/purchasing/records';
import {toPurchaseOrderRow, toPurchasePlanRow} from '../../domain/purchasing/rows';
import {toStockDocRow} from '../../domain/stockDocs/rows';
import {mapPage} from '../core/pages';
import {getPeriodFilters} from '../core/periodFilters';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler, Summarizer} from '../core/serverModule';
import {loadMoneyDocRows} from '../finance/queries';
import {loadSourceNotes} from '../stockDocs/queries';
import {summarizeGoods} from '../stockDocs/summarizeGoods';
import {assertSameWarehouse, loadVisiblePlans, toPlanLink} from './orderPlans';

export const listPurchasePlans: Handler<'purchasing.listPlans'> = async (
  context,
  {status, cursor},
) =>
  mapPage(
    await listVisibleRecords(context, 'purchasePlans', {
      filters: [['status', '==', status]],
      cursor,
    }),
    toPurchasePlanRow,
  );

export const getPurchasePlan: Handler<'purchasing.getPlan'> = async (context, {id}) => {
  const {store} = context;
  const orders = await store.query('purchaseOrders', {
    filters: [['planIds', 'array-contains', id]],
  });
  return {
    plan: await store.get('purchasePlans', id),
    orders: sortBy(orders, ['createdAt'])
      .filter(order => canViewRecord(context, 'purchaseOrders', order))
      .map(toPurchaseOrderRow),
  };
};

export const mergePurchasePlans: Handler<'purchasing.mergePlans'> = async (context, {planIds}) => {
  const plans = (await loadVisiblePlans(context, planIds)).filter(plan => plan.status === 'open');
  const warehouseId = plans[0]?.warehouseId ?? null;
  if (warehouseId) {
    assertSameWarehouse(context, plans, warehouseId);
  }
  return {
    plans: plans.map(toPlanLink),
    lines: mergeProductLines(plans.flatMap(getUnorderedLines)),
    warehouseId,
    dueDate: compact(plans.map(plan => plan.dueDate)).sort()[0] ?? null,
  };
};

export const listPurchaseOrders: Handler<'purchasing.listOrders'> = async (
  context,
  {status, period, supplierId, cursor},
) =>
  mapPage(
    await listVisibleRecords(context, 'purchaseOrders', {
      filters: [
        status === 'undelivered'
          ? ['status', 'in', UNDELIVERED_STATUSES]
          : ['status', '==', status],
        ['supplierId', '==', supplierId],
        ...(period ? getPeriodFilters('date', period) : []),
      ],
      orderBy: period && ['date', 'desc'],
      cursor,
    }),
    toPurchaseOrderRow,
  );

export const getPurchaseOrder: Handler<'purchasing.getOrder'> = async ({store}, {id}) => {
  const [order, moneyDocs, notes] = await Promise.all([
    store.get('purchaseOrders', id),
    loadMoneyDocRows(store, {collection: 'purchaseOrders', id}),
    loadSourceNotes(store, {collection: 'purchaseOrders', id}),
  ]);
  return {
    order,
    paidPurchaseAmount: getPaidAmount(order),
    moneyDocs,
    deliveries: notes.map(toStockDocRow),
  };
};

export const summarizePurchasePlan: Summarizer<'purchasePlans'> = ({company}, plan) => {
  const {warehouseId, status} = plan;
  return summarizeGoods(company, '', {
    warehouseId,
    lines: status === 'open' ? getUnorderedLines(plan) : plan.lines,
  });
};

/** Counts what is still to be delivered, for as long as anything is. */
export const summarizePurchaseOrder: Summarizer<'purchaseOrders'> = ({company}, order) => {
  const {supplierName, warehouseId, purchaseAmount, currency} = order;
  const receivableLines = getReceivableLines(order.lines);
  const lines = receivableLines.length > 0 ? receivableLines : order.lines;
  return {...summarizeGoods(company, supplierName, {warehouseId, lines}), purchaseAmount, currency};
};
