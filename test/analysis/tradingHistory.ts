import dayjs from 'dayjs';
import {SimulatedCompany, type CompanyOptions} from '../../dev/company/SimulatedCompany';
import {createCompletedOrder, openAfterSale} from '../../dev/scenarios/afterSales';
import {collectItem, reversePayment, submitPayment} from '../../dev/scenarios/collections';
import {createCustomer} from '../../dev/scenarios/customers';
import {approveMoneyDoc} from '../../dev/scenarios/finance';
import {
  addFollowUp,
  assignLead,
  convertLead,
  createLead,
  markLost,
} from '../../dev/scenarios/leads';
import {createOpportunity} from '../../dev/scenarios/opportunities';
import {createClosedOrder, createDraftOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {shipPlan, shipReadyPart} from '../../dev/scenarios/shipping';
import {addOpeningStock} from '../../dev/scenarios/stock';
import {addDays} from '../../domain/core/dates';
import {LEAD_DEFAULTS} from '../../domain/leads/leadFields';
import {reassignRecord} from '../support/reassignRecord';

async function workLeads(company: SimulatedCompany) {
  await createLead(company, {
    name: 'Andes Repuestos',
    country: 'PE',
    owner: null,
    channel: 'storefront',
    acquisitionSpend: null,
  });
  const lostId = await createLead(company, {
    name: 'Cape Motor Factors',
    country: 'ZA',
    channel: 'searchAds',
    acquisitionSpend: '310.55',
  });
  await addFollowUp(company, 'leads', lostId);
  await markLost(company, 'leads', lostId);
  const reassignedId = await createLead(company, {name: 'Baltic Fleet Service', country: 'LT'});
  await addFollowUp(company, 'leads', reassignedId, {nextDate: addDays(company.getToday(), 2)});
  await assignLead(company, reassignedId, 'soloSalesperson', 'admin');
  const editedId = await createLead(company);
  await company.call('salesperson', 'leads.save', {
    ...LEAD_DEFAULTS,
    id: editedId,
    version: 1,
    name: 'Mekong Parts Supply',
    country: 'VN',
    channel: 'marketplace',
    acquisitionSpend: '95.00',
    isUnassigned: false,
  });
  await addFollowUp(company, 'leads', editedId, {nextDate: addDays(company.getToday(), 45)});
}

async function endOrder(
  company: SimulatedCompany,
  name: 'orders.cancel' | 'orders.closeShort',
  orderId: string,
) {
  await company.call('salesperson', name, {
    ...(await company.readVersion('orders', orderId)),
    reason: 'The buyer withdrew',
  });
}

/** Seventy days of trade by three salespeople, with every kind of correction that moves a total. */
export async function createTradingHistory(options?: CompanyOptions) {
  const company = await SimulatedCompany.create({
    ...options,
    startTime: dayjs().subtract(70, 'day').valueOf(),
  });
  const padId = await createProduct(company, {sku: 'BP-1210', unitCost: '21.3333', onHand: 9000});
  const filterId = await createProduct(company, {
    sku: 'OF-0915',
    name: 'Oil filter, spin-on',
    unitCost: '3.10',
    onHand: 400,
  });
  const linkId = await createProduct(company, {
    sku: 'SL-4820',
    name: 'Front stabiliser link',
    unitCost: null,
  });
  const discId = await createProduct(company, {
    sku: 'BD-3120',
    name: 'Brake disc, coated',
    unitCost: null,
  });
  const pads = {productId: padId, quantity: 1203, unitPrice: '5.35', discountPercent: '3.3'};
  const dollars = {currency: 'USD' as const, exchangeRate: '7.123456'};
  await workLeads(company);
  const lateLeadId = await createLead(company, {
    name: 'Sahel Auto Pièces',
    country: 'SN',
    owner: 'secondSalesperson',
    channel: 'referral',
    acquisitionSpend: '200.00',
  });
  const customerId = await convertLead(company, await createLead(company));
  const completed = await createCompletedOrder(company, {
    customerId,
    ...dollars,
    lines: [pads, {...pads, quantity: 7}],
  });

  company.setDaysAgo(35);
  const teamOrder = await createClosedOrder(company, {
    owner: 'secondSalesperson',
    customerId: await convertLead(company, lateLeadId, 'secondSalesperson'),
    ...dollars,
    lines: [{...pads, quantity: 2500}],
  });
  await addOpeningStock(company, {productId: padId, quantity: 4000, unitCost: '24.00'});
  await shipPlan(company, teamOrder.shippingPlanId);
  await collectItem(company, teamOrder.collectionItemIds[0]!, {
    paidAmount: '1000.01',
    bankFee: '15.00',
  });
  for (const afterSale of [
    {type: 'refund', amount: '120.00'},
    {type: 'difference', amount: '33.33', payer: 'customer'},
  ] as const) {
    await approveMoneyDoc(
      company,
      (await openAfterSale(company, completed.orderId, afterSale)).documentId,
    );
  }
  const cancelled = await createClosedOrder(company, {customerId, lines: [pads]});
  await collectItem(company, cancelled.collectionItemIds[0]!);
  const shortened = await createClosedOrder(company, {
    lines: [{productId: filterId, quantity: 1000}],
  });
  await shipReadyPart(company, shortened.shippingPlanId);
  const lateCosted = await createClosedOrder(company, {
    customerId,
    lines: [{productId: linkId, quantity: 1500, unitPrice: '17.00'}],
  });
  await collectItem(company, lateCosted.collectionItemIds[0]!);

  company.setDaysAgo(0);
  await endOrder(company, 'orders.cancel', cancelled.orderId);
  await endOrder(company, 'orders.closeShort', shortened.orderId);
  for (const {id} of await company.readRecords('moneyDocs', {status: 'pending'})) {
    await approveMoneyDoc(company, id);
  }
  await reversePayment(company, lateCosted.collectionItemIds[0]!);
  await submitPayment(company, lateCosted.collectionItemIds[1]!);
  await addOpeningStock(company, {productId: linkId, quantity: 10, unitCost: '11.25'});
  await reassignRecord(company, 'orders', completed.orderId, 'soloSalesperson');
  await createClosedOrder(company, {
    owner: 'soloSalesperson',
    customerId: await createCustomer(company, {
      owner: 'soloSalesperson',
      name: 'Anatolia Yedek Parça',
      country: 'TR',
      channel: 'outreach',
    }),
    lines: [{productId: discId, quantity: 340, unitPrice: '101.00'}],
  });
  await createDraftOrder(company, {customerId, lines: [pads]});
  await createOpportunity(company, {customerId});
  await createLead(company, {
    name: 'Lagos Truck Spares',
    country: 'NG',
    channel: 'socialMedia',
    acquisitionSpend: '45.00',
  });
  return company;
}
