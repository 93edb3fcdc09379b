import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import type {CollectionName} from '../../domain/registry/records';

/** Closes an order for 10 of a new product that has `onHand` in stock at a unit cost of 3.00. */
export async function createOrderOfTen(company: SimulatedCompany, onHand: number) {
  const productId = await createProduct(company, {onHand});
  const {orderId, shippingPlanId} = await createClosedOrder(company, {
    lines: [{productId, quantity: 10}],
  });
  return {productId, orderId, planId: shippingPlanId};
}

export async function readStepTypes(
  company: SimulatedCompany,
  collection: CollectionName,
  id: string,
) {
  const {pendingSteps = []} = await company.readRecord(collection, id);
  return pendingSteps.map(step => step.type);
}

export async function readReasonInput(
  company: SimulatedCompany,
  collection: CollectionName,
  id: string,
) {
  return {...(await company.readVersion(collection, id)), reason: 'No longer needed'};
}
