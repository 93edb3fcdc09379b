import type {SimulatedCompany} from '../company/SimulatedCompany';
import {createLead} from './leads';
import {createOpportunity} from './opportunities';
import {closeDeal, type SalesOptions} from './orders';
import {createPlan, releasePlan} from './production';
import {createPurchasePlan, savePurchaseOrder} from './purchasing';
import {convertQuote, createQuote} from './quotes';

/** Adds an unfinished record to each sales, supply and production list. `assemblyId` needs a route. */
export async function createOpenWork(
  company: SimulatedCompany,
  sale: SalesOptions,
  assemblyId: string,
): Promise<void> {
  const lines = sale.lines.map(({productId, quantity}) => ({productId, quantity}));
  await createLead(company);
  await createOpportunity(company);
  await closeDeal(company, await convertQuote(company, await createQuote(company, sale)));
  await createPurchasePlan(company, {lines});
  await savePurchaseOrder(company, {lines});
  await releasePlan(company, await createPlan(company, {productId: assemblyId}));
}
