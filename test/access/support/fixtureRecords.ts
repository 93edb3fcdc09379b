import type {SimulatedCompany} from '../../../dev/company/SimulatedCompany';
import {createCompletedOrder, openAfterSale} from '../../../dev/scenarios/afterSales';
import {collectItem, submitPayment, writeOffBalance} from '../../../dev/scenarios/collections';
import {createCustomer} from '../../../dev/scenarios/customers';
import {approveMoneyDoc, rejectMoneyDoc} from '../../../dev/scenarios/finance';
import {addFollowUp, createLead, markLost} from '../../../dev/scenarios/leads';
import {createOpportunity} from '../../../dev/scenarios/opportunities';
import {closeDeal, createClosedOrder, createDraftOrder} from '../../../dev/scenarios/orders';
import {
  createPlan,
  drawMaterials,
  producePlan,
  releasePlan,
  reportOutput,
} from '../../../dev/scenarios/production';
import {createProduct} from '../../../dev/scenarios/products';
import {
  cancelPaidPurchaseOrder,
  createPurchasePlan,
  receiveDelivery,
  savePurchaseOrder,
} from '../../../dev/scenarios/purchasing';
import {createQuote, sendQuote} from '../../../dev/scenarios/quotes';
import {createAssembly, saveWorkshop} from '../../../dev/scenarios/routes';
import {raiseOutbound, shipReadyPart, stockPlan} from '../../../dev/scenarios/shipping';
import {rejectNote} from '../../../dev/scenarios/stockDocs';
import {createSupplier} from '../../../dev/scenarios/suppliers';
import {PLANTED, SALE_PRICE} from './plantedValues';

export const DEFECT_REASON = 'Cracked';
export const WORK_CENTER = {id: 'press', name: 'Press', minutesPerDay: 480};

type MasterData = Awaited<ReturnType<typeof createMasterData>>;

function buildSale(customerId: string, productIds: string[], quantity = 10) {
  return {
    customerId,
    lines: productIds.map(productId => ({productId, quantity, unitPrice: SALE_PRICE})),
  };
}

export async function createMasterData(company: SimulatedCompany) {
  await saveWorkshop(company, {workCenters: [WORK_CENTER], defectReasons: [DEFECT_REASON]});
  const component = await createProduct(company, {
    sku: 'COMPONENT',
    unitCost: PLANTED.componentCost,
    onHand: 100,
  });
  const route = {
    steps: [{laborRate: PLANTED.laborRate}],
    bom: [{productId: component, quantityPerUnit: 1}],
  };
  return {
    component,
    part: await createProduct(company, {
      sku: 'PART',
      unitCost: PLANTED.partCost,
      listPrice: PLANTED.listPrice,
      listPriceBreaks: [{currency: 'USD', minQuantity: 100, unitPrice: PLANTED.breakPrice}],
      onHand: 100,
    }),
    boughtPart: await createProduct(company, {sku: 'BOUGHT', unitCost: null}),
    assembly: await createAssembly(company, {sku: 'ASSEMBLY', ...route}),
    unplannedAssembly: await createAssembly(company, {sku: 'UNPLANNED', ...route}),
    customer: await createCustomer(company, {contacts: [PLANTED.contact]}),
    supplier: await createSupplier(company, {name: 'Jinhai Castings'}),
  };
}

export async function createPipelineRecords(
  company: SimulatedCompany,
  {customer, part}: MasterData,
) {
  const leadFields = {contact: PLANTED.contact, acquisitionSpend: PLANTED.acquisitionSpend};
  const sale = buildSale(customer, [part]);
  const ids = {
    lead: await createLead(company, leadFields),
    lostLead: await createLead(company, leadFields),
    unassignedLead: await createLead(company, {...leadFields, owner: null}),
    opportunity: await createOpportunity(company, {customerId: customer}),
    lostOpportunity: await createOpportunity(company, {customerId: customer}),
    revisedQuote: await createQuote(company, sale),
    draftOrder: await createDraftOrder(company, sale),
  };
  await addFollowUp(company, 'leads', ids.lead, {nextDate: company.getToday()});
  await markLost(company, 'leads', ids.lostLead);
  await markLost(company, 'opportunities', ids.lostOpportunity);
  await sendQuote(company, ids.revisedQuote);
  await createQuote(company, {...sale, ...(await company.readVersion('quotes', ids.revisedQuote))});
  return ids;
}

export async function createOrderRecords(
  company: SimulatedCompany,
  {customer, part, unplannedAssembly}: MasterData,
) {
  const sale = buildSale(customer, [part]);
  const ready = await createClosedOrder(company, sale);
  await stockPlan(company, ready.shippingPlanId);
  await submitPayment(company, ready.collectionItemIds[0]!);

  const partShipped = await createClosedOrder(
    company,
    buildSale(customer, [part, unplannedAssembly]),
  );
  await collectItem(company, partShipped.collectionItemIds[0]!);

  const unplannedOrder = await createDraftOrder(company, sale);
  await closeDeal(company, unplannedOrder, {shipment: null});

  const leaving = await createClosedOrder(company, sale);
  return {
    order: ready.orderId,
    readyShipment: ready.shippingPlanId,
    submittedItem: ready.collectionItemIds[0]!,
    pendingItem: ready.collectionItemIds[1]!,
    partShippedOrder: partShipped.orderId,
    confirmedItem: partShipped.collectionItemIds[0]!,
    shortShipment: await shipReadyPart(company, partShipped.shippingPlanId),
    unplannedOrder,
    writeOff: (await writeOffBalance(company, unplannedOrder, {amount: '500.00'})).id,
    pendingOutbound: await raiseOutbound(company, leaving.shippingPlanId),
  };
}

export async function createAfterSalesRecords(
  company: SimulatedCompany,
  {customer, part}: MasterData,
) {
  const {orderId} = await createCompletedOrder(company, buildSale(customer, [part]));
  const refund = await openAfterSale(company, orderId, {type: 'refund', amount: '100.00'});
  await rejectMoneyDoc(company, refund.documentId);
  const goodsReturn = await openAfterSale(company, orderId, {
    type: 'return',
    lines: [{productId: part, quantity: 2}],
  });
  await rejectNote(company, goodsReturn.documentId);
  return {
    completedOrder: orderId,
    refundCase: refund.caseId,
    caseRefund: refund.documentId,
    rejectedReturn: goodsReturn.documentId,
  };
}

export async function createPurchasingRecords(
  company: SimulatedCompany,
  {supplier, boughtPart}: MasterData,
) {
  const line = {productId: boughtPart, quantity: 10};
  const terms = {supplierId: supplier, lines: [{...line, purchasePrice: PLANTED.purchasePrice}]};
  const readPaymentId = async (orderId: string) =>
    (await company.readRecord('purchaseOrders', orderId)).payments[0]!.id;

  const purchaseOrder = await savePurchaseOrder(company, terms);
  const receivedPurchase = await savePurchaseOrder(company, terms);
  const partReceivedPurchase = await savePurchaseOrder(company, terms);
  await receiveDelivery(company, partReceivedPurchase, [{...line, quantity: 5}]);
  await rejectMoneyDoc(company, await readPaymentId(partReceivedPurchase));
  const paidPayable = await approveMoneyDoc(company, await readPaymentId(receivedPurchase));
  const unrefundedPurchase = await savePurchaseOrder(company, terms);
  await rejectMoneyDoc(company, await cancelPaidPurchaseOrder(company, unrefundedPurchase));
  return {
    purchaseOrder,
    receivedPurchase,
    partReceivedPurchase,
    supplierPayment: await readPaymentId(purchaseOrder),
    unrefundedPurchase,
    paidPayable: paidPayable.id,
    approvedInbound: await receiveDelivery(company, receivedPurchase),
    purchasePlan: await createPurchasePlan(company, {lines: [line]}),
  };
}

/** Returns the id of the plan's only work order. */
async function releaseToWorker(company: SimulatedCompany, planId: string) {
  const [workOrderId] = await releasePlan(company, planId);
  const assigneeId = await company.getUserId('worker');
  await company.call('planner', 'production.assign', {id: planId, stepIndex: null, assigneeId});
  return workOrderId!;
}

/** Cancels an order whose deposit is paid and whose production has started. */
export async function createCancelledOrderRecords(
  company: SimulatedCompany,
  {customer, assembly}: MasterData,
) {
  const {orderId, shippingPlanId, collectionItemIds} = await createClosedOrder(
    company,
    buildSale(customer, [assembly]),
  );
  await collectItem(company, collectionItemIds[0]!);
  await stockPlan(company, shippingPlanId);
  const {plans} = await company.call('warehouseClerk', 'shipping.generateProductionPlans', {
    id: shippingPlanId,
  });
  await drawMaterials(company, await releaseToWorker(company, plans[0]!.id));
  await company.call('salesperson', 'orders.cancel', {
    ...(await company.readVersion('orders', orderId)),
    reason: 'The buyer withdrew',
  });
  const [refund] = await company.readRecords('moneyDocs', {orderId});
  await rejectMoneyDoc(company, refund!.id);
  return {unneededPlan: plans[0]!.id, rejectedOrderRefund: refund!.id};
}

export async function createProductionRecords(company: SimulatedCompany, {assembly}: MasterData) {
  const runningPlan = await createPlan(company, {productId: assembly});
  const workOrder = await releaseToWorker(company, runningPlan);
  await drawMaterials(company, workOrder, {quantity: 6});

  const planWithScrap = await createPlan(company, {productId: assembly});
  await releaseToWorker(company, planWithScrap);
  await producePlan(company, planWithScrap, [
    {defects: [{reason: DEFECT_REASON, quantity: 2, disposition: 'scrap'}]},
  ]);
  const [producedLot] = await company.readRecords('stockDocs', {kind: 'productionIn'});
  const batches = await company.readRecords('batches', {planId: planWithScrap});
  return {
    runningPlan,
    workOrder,
    planWithScrap,
    producedLot: producedLot!.id,
    receivedBatch: batches.find(batch => batch.receipt)!.id,
    pendingBatch: await reportOutput(company, workOrder, {quantity: 2}),
    draftPlan: await createPlan(company, {productId: assembly}),
  };
}
