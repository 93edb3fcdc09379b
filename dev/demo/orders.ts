import assert from 'node:assert';
import {readFileSync} from 'node:fs';
import {addDays} from '../../domain/core/dates';
import {prorateAmount} from '../../domain/core/decimal';
import {openAfterSale} from '../scenarios/afterSales';
import {collectItem, submitPayment} from '../scenarios/collections';
import {closeDeal, type SalesOptions} from '../scenarios/orders';
import {convertQuote, createQuote, sendQuote} from '../scenarios/quotes';
import {purchaseShortfall, raiseOutbound, shipPlan, stockPlan} from '../scenarios/shipping';
import {approveNote} from '../scenarios/stockDocs';
import {getListPrice, type PartSku} from './catalog';
import {CUSTOMERS, EXCHANGE_RATES, type CustomerKey} from './customers';
import type {Demo, Scenario} from './timeline';

const LEAD_TIME_DAYS = 18;
const PROOF_PHOTO_PATH = 'dev/demo/remittance.png';

type Quantities = Partial<Record<PartSku, number>>;

/** Where an order stands today. */
type Outcome =
  | 'draftQuote'
  | 'sentQuote'
  | 'draft'
  | 'cancelled'
  | 'depositSubmitted'
  | 'awaitingStocking'
  | 'short'
  | 'awaitingPurchase'
  | 'awaitingProduction'
  | 'outboundPending'
  | 'balanceOverdue'
  | 'balanceSubmitted'
  | 'completed'
  | 'returned'
  | 'exchangePending'
  | 'refundPending';

type OrderRow = [
  quotedDaysAgo: number,
  customer: CustomerKey,
  outcome: Outcome,
  quantities: Quantities,
];

// prettier-ignore
const ORDERS: OrderRow[] = [
  [116, 'gulfline', 'completed', {'BP-1210': 1200, 'OF-0915': 6000, 'FF-2339': 1500}],
  [104, 'nordteile', 'returned', {'BD-3120': 400, 'BP-1502': 800}],
  [91, 'cape', 'completed', {'BS-2305': 600, 'BD-3260': 240, 'BJ-4333': 750, 'TR-4504': 750}],
  [82, 'mekong', 'completed', {'OF-2630': 5000, 'AF-1722': 2000, 'CF-8713': 2500}],
  [68, 'sahel', 'exchangePending', {'BP-1210': 900, 'SL-4820': 1500, 'OF-0915': 4000}],
  [57, 'gulfline', 'refundPending', {'BP-1344': 1600, 'OF-2630': 4000, 'SL-4820': 1000}],
  [47, 'baltic', 'balanceOverdue', {'BD-3120': 200, 'BP-1502': 600}],
  [39, 'mekong', 'cancelled', {'BP-1344': 700}],
  [33, 'cape', 'completed', {'BP-1210': 1000, 'FF-2339': 2000, 'BD-3260': 200}],
  [24, 'andes', 'balanceOverdue', {'BP-1344': 1200, 'OF-2630': 3000, 'AF-1722': 1500}],
  [22, 'gulfline', 'balanceSubmitted', {'BP-1210': 1500, 'CF-8713': 2000, 'TR-4504': 500}],
  [17, 'baltic', 'outboundPending', {'BD-3120': 200, 'BP-1502': 500, 'OF-2630': 2000}],
  [12, 'sahel', 'awaitingProduction', {'BS-2305': 3000, 'OF-0915': 4000, 'SL-4820': 1500}],
  [9, 'mekong', 'awaitingPurchase', {'CB-5458': 1000, 'BP-1344': 600}],
  [7, 'andes', 'short', {'CF-8713': 4000, 'BJ-4333': 500}],
  [6, 'cape', 'awaitingStocking', {'BJ-4333': 600, 'TR-4504': 600, 'OF-0915': 5000}],
  [2, 'nordteile', 'depositSubmitted', {'BD-3121': 600, 'BP-1502': 400}],
  [2, 'gulfline', 'draft', {'BP-1210': 800, 'OF-0915': 5000, 'AF-1722': 1000}],
  [3, 'andes', 'sentQuote', {'BP-1210': 500, 'SL-4820': 750, 'FF-2339': 1000}],
  [1, 'sahel', 'draftQuote', {'BD-3260': 120, 'BJ-4333': 300}],
];

function buildSalesOptions(
  {productIds, customerIds}: Demo,
  customer: CustomerKey,
  quantities: Quantities,
): SalesOptions {
  const {owner, currency, paymentTerms, port, name} = CUSTOMERS[customer];
  const exchangeRate = EXCHANGE_RATES[currency];
  const lines = (Object.entries(quantities) as [PartSku, number][]).map(([sku, quantity]) => ({
    productId: productIds[sku],
    quantity,
    unitPrice: prorateAmount(getListPrice(sku), 1, exchangeRate),
  }));
  const shippingMarks = `${name}\n${port}\nMade in China`.toUpperCase();
  return {
    owner,
    customerId: customerIds[customer],
    currency,
    exchangeRate,
    paymentTerms,
    dischargePort: port,
    shippingMarks,
    lines,
  };
}

async function submitPaymentWithProof(
  {company}: Demo,
  customer: CustomerKey,
  itemId: string,
): Promise<void> {
  const {owner} = CUSTOMERS[customer];
  await submitPayment(company, itemId, {bankFee: '35.00'});
  const {key} = await company.call(owner, 'media.put', {
    contentType: 'image/png',
    base64: readFileSync(PROOF_PHOTO_PATH, 'base64'),
  });
  await company.call(owner, 'media.attach', {
    collection: 'collectionItems',
    id: itemId,
    key,
    tag: '',
  });
}

async function openCase(
  {company}: Demo,
  orderId: string,
  [, customer, outcome]: OrderRow,
): Promise<void> {
  const {owner} = CUSTOMERS[customer];
  const order = await company.readRecord('orders', orderId);
  const lines = order.lines.slice(0, 1).map(({productId}) => ({productId, quantity: 20}));
  if (outcome === 'returned') {
    const {documentId} = await openAfterSale(company, orderId, {
      owner,
      type: 'return',
      lines,
      reason: 'Ordered for the wrong model year',
    });
    await approveNote(company, documentId);
  } else if (outcome === 'exchangePending') {
    await openAfterSale(company, orderId, {owner, type: 'exchange', lines});
  } else if (outcome === 'refundPending') {
    await openAfterSale(company, orderId, {
      owner,
      type: 'refund',
      amount: '180.00',
      reason: 'Two cartons arrived wet',
    });
  }
}

async function* runOrder(demo: Demo, row: OrderRow): Scenario {
  const {company} = demo;
  const [quotedDaysAgo, customer, outcome, quantities] = row;
  const {owner} = CUSTOMERS[customer];

  yield quotedDaysAgo;
  const quoteId = await createQuote(company, buildSalesOptions(demo, customer, quantities));
  if (outcome === 'draftQuote') {
    return;
  }
  await sendQuote(company, quoteId, owner);
  if (outcome === 'sentQuote') {
    return;
  }

  const closedDaysAgo = quotedDaysAgo - 2;
  yield closedDaysAgo;
  const orderId = await convertQuote(company, quoteId, owner);
  if (outcome === 'draft') {
    return;
  }
  const {
    shippingPlanId,
    collectionItemIds: [depositId, balanceId],
  } = await closeDeal(company, orderId, {
    owner,
    shipDate: addDays(company.getToday(), LEAD_TIME_DAYS),
  });
  assert(
    shippingPlanId && depositId && balanceId,
    `Order ${orderId} needs a shipping plan, a deposit and a balance`,
  );
  if (outcome === 'cancelled') {
    await company.call(owner, 'orders.cancel', {
      ...(await company.readVersion('orders', orderId)),
      reason: 'The import licence was not granted',
    });
    return;
  }
  if (outcome === 'depositSubmitted') {
    return submitPaymentWithProof(demo, customer, depositId);
  }

  yield closedDaysAgo - 3;
  await collectItem(company, depositId);
  switch (outcome) {
    case 'awaitingStocking':
      return;
    case 'short':
      return stockPlan(company, shippingPlanId);
    case 'awaitingPurchase':
      await purchaseShortfall(company, shippingPlanId);
      return;
    case 'awaitingProduction':
      await stockPlan(company, shippingPlanId);
      await company.call('warehouseClerk', 'shipping.generateProductionPlans', {
        id: shippingPlanId,
      });
      return;
    case 'outboundPending':
      yield 1;
      await raiseOutbound(company, shippingPlanId);
      return;
  }

  const shippedDaysAgo = closedDaysAgo - LEAD_TIME_DAYS;
  yield shippedDaysAgo;
  await shipPlan(company, shippingPlanId);
  if (outcome === 'balanceOverdue') {
    return;
  }

  yield shippedDaysAgo - 1;
  if (outcome === 'balanceSubmitted') {
    return submitPaymentWithProof(demo, customer, balanceId);
  }
  await collectItem(company, balanceId, {bankFee: '25.00'});

  yield outcome === 'returned' ? 40 : 2;
  await openCase(demo, orderId, row);
}

export function createOrderScenarios(demo: Demo): Scenario[] {
  return ORDERS.map(row => runOrder(demo, row));
}
