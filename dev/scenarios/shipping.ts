import type {SimulatedCompany} from '../company/SimulatedCompany';
import {approveNote} from './stockDocs';

/** Locks what is available for the plan. */
export async function stockPlan(company: SimulatedCompany, shippingPlanId: string): Promise<void> {
  await company.call('warehouseClerk', 'shipping.stock', {id: shippingPlanId});
}

/** Stocks the plan and requests the purchase of its shortfall. Returns the purchase plan's id. */
export async function purchaseShortfall(
  company: SimulatedCompany,
  shippingPlanId: string,
): Promise<string> {
  await stockPlan(company, shippingPlanId);
  const {plans} = await company.call('warehouseClerk', 'shipping.generatePurchasePlan', {
    id: shippingPlanId,
  });
  if (!plans[0]) {
    throw new Error(`Shipping plan ${shippingPlanId} has no shortfall`);
  }
  return plans[0].id;
}

/** Stocks the plan and raises its outbound note. Returns the pending note's id. */
export async function raiseOutbound(
  company: SimulatedCompany,
  shippingPlanId: string,
): Promise<string> {
  const {id, version} = await company.call('warehouseClerk', 'shipping.stock', {
    id: shippingPlanId,
  });
  return (await company.call('warehouseClerk', 'shipping.raiseOutbound', {id, version})).id;
}

/** Ships the whole plan. Returns the approved note's id. */
export async function shipPlan(company: SimulatedCompany, shippingPlanId: string): Promise<string> {
  const noteId = await raiseOutbound(company, shippingPlanId);
  await approveNote(company, noteId);
  return noteId;
}

/** Ships what is available of a short plan. Returns the backorder plan's id. */
export async function shipReadyPart(
  company: SimulatedCompany,
  shippingPlanId: string,
): Promise<string> {
  const {id, version} = await company.call('warehouseClerk', 'shipping.stock', {
    id: shippingPlanId,
  });
  const {note, backorder} = await company.call('warehouseClerk', 'shipping.shipReady', {
    id,
    version,
  });
  if (!backorder) {
    throw new Error(`Shipping plan ${shippingPlanId} is fully locked and leaves no backorder`);
  }
  await approveNote(company, note.id);
  return backorder.id;
}
