import type {OpenAfterSaleInput} from '../../domain/afterSales/operations';
import type {CaseDocument} from '../../domain/afterSales/records';
import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';
import {collectOrder} from './collections';
import {createClosedOrder} from './orders';
import {shipPlan} from './shipping';

/** Closes, ships and collects an order, whose products must be in stock. */
export async function createCompletedOrder(
  company: SimulatedCompany,
  options: Parameters<typeof createClosedOrder>[1],
): Promise<{orderId: string; outboundId: string}> {
  const {orderId, shippingPlanId} = await createClosedOrder(company, options);
  const outboundId = await shipPlan(company, shippingPlanId);
  await collectOrder(company, orderId);
  return {orderId, outboundId};
}

export async function getPendingDocument(
  company: SimulatedCompany,
  caseId: string,
): Promise<CaseDocument> {
  const {documents} = await company.readRecord('afterSales', caseId);
  const pendingDocument = documents.find(({status}) => status === 'pending');
  if (!pendingDocument) {
    throw new Error(`After-sales case ${caseId} has no pending document`);
  }
  return pendingDocument;
}

export interface AfterSaleOptions extends Partial<Omit<OpenAfterSaleInput, 'id'>> {
  type: OpenAfterSaleInput['type'];
  owner?: StaffKey;
}

/** Returns the ids of the case and of its first note or money document. */
export async function openAfterSale(
  company: SimulatedCompany,
  orderId: string,
  {owner = 'salesperson', ...overrides}: AfterSaleOptions,
): Promise<{caseId: string; documentId: string}> {
  const {id: caseId} = await company.call(owner, 'afterSales.open', {
    id: orderId,
    reason: 'Cartons were crushed in transit',
    warehouseId: DEFAULT_WAREHOUSE_ID,
    ...overrides,
  });
  return {caseId, documentId: (await getPendingDocument(company, caseId)).id};
}
