import {buildInstallments} from '../../domain/collections/installments';
import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {addDays} from '../../domain/core/dates';
import {createId} from '../../domain/core/ids';
import {DEFAULT_LEAD_TIME_DAYS} from '../../domain/orders/lifecycle';
import type {CloseDealInput, ClosedDeal} from '../../domain/orders/operations';
import type {SalesDocumentInput, SalesLineInput} from '../../domain/orders/salesInput';
import type {ShippingSchedule} from '../../domain/shipping/operations';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';
import {createCustomer} from './customers';

export type SalesLineOptions = Pick<SalesLineInput, 'productId' | 'quantity'> &
  Partial<SalesLineInput>;

export interface SalesOptions extends Partial<Omit<SalesDocumentInput, 'lines'>> {
  lines: SalesLineOptions[];
  owner?: StaffKey;
}

/** Defaults to a new customer, CNY at rate 1, 30/70 terms and a unit price of 5.00. */
export async function buildSalesInput(
  company: SimulatedCompany,
  {lines, owner, customerId, ...fields}: SalesOptions,
): Promise<SalesDocumentInput> {
  return {
    id: createId(),
    version: 0,
    customerId: customerId ?? (await createCustomer(company, {owner})),
    opportunityId: null,
    currency: 'CNY',
    exchangeRate: '1',
    paymentTerms: 'deposit30',
    incoterm: 'FOB',
    incotermPlace: 'Ningbo',
    loadingPort: 'Ningbo',
    dischargePort: '',
    buyerReference: '',
    shippingMarks: '',
    note: '',
    ...fields,
    lines: lines.map(line => ({
      id: createId(),
      unitPrice: '5.00',
      discountPercent: '0',
      buyerPartNumber: '',
      ...line,
    })),
  };
}

/** Returns the id of the new draft order. */
export async function createDraftOrder(
  company: SimulatedCompany,
  options: SalesOptions,
): Promise<string> {
  const input = await buildSalesInput(company, options);
  return (await company.call(options.owner ?? 'salesperson', 'orders.save', input)).id;
}

export interface CloseDealOptions extends Partial<CloseDealInput>, Partial<ShippingSchedule> {
  owner?: StaffKey;
}

/** Closes the deal with both plans as the app prefills them. */
export async function closeDeal(
  company: SimulatedCompany,
  orderId: string,
  {
    owner = 'salesperson',
    warehouseId = DEFAULT_WAREHOUSE_ID,
    shipDate = addDays(company.getToday(), DEFAULT_LEAD_TIME_DAYS),
    ...overrides
  }: CloseDealOptions = {},
): Promise<ClosedDeal> {
  const {version, total, exchangeRate, paymentTerms} = await company.readRecord('orders', orderId);
  const installments = buildInstallments(total, paymentTerms, company.getToday(), shipDate);
  return company.call(owner, 'orders.closeDeal', {
    id: orderId,
    version,
    exchangeRate,
    paymentTerms,
    installments: installments.length > 0 ? installments : null,
    shipment: {warehouseId, shipDate},
    ...overrides,
  });
}

export interface ClosedOrder {
  orderId: string;
  shippingPlanId: string;
  collectionItemIds: string[];
}

export async function createClosedOrder(
  company: SimulatedCompany,
  {warehouseId, shipDate, ...options}: SalesOptions & Partial<ShippingSchedule>,
): Promise<ClosedOrder> {
  const orderId = await createDraftOrder(company, options);
  const {shippingPlanId, collectionItemIds} = await closeDeal(company, orderId, {
    owner: options.owner,
    warehouseId,
    shipDate,
  });
  if (shippingPlanId === null) {
    throw new Error(`Closing order ${orderId} created no shipping plan`);
  }
  return {orderId, shippingPlanId, collectionItemIds};
}
