import type {Contact} from '../../customers/records';
import {defineList, defineUnpagedList} from './defineList';

const CONTACT_FIELDS = ['contactName', 'contactEmail', 'contactPhone'] as const;

function getContactValues(
  contact: Contact | undefined,
): Record<(typeof CONTACT_FIELDS)[number], string | undefined> {
  return {contactName: contact?.name, contactEmail: contact?.email, contactPhone: contact?.phone};
}

export const SELLING_LISTS = {
  customers: defineList(
    ['customers.list'],
    [
      'companyName',
      'country',
      ...CONTACT_FIELDS,
      'address',
      'channel',
      'currency',
      'paymentTerms',
      'incoterm',
      'incotermPlace',
      'ownerId',
      'note',
    ],
    row => ({
      companyName: row.name,
      address: row.addresses[0]?.text,
      ...getContactValues(row.contacts?.[0]),
    }),
  ),
  leads: defineList(
    ['leads.list', 'leads.listCounted'],
    [
      'companyName',
      'country',
      ...CONTACT_FIELDS,
      'channel',
      'acquisitionSpend',
      'status',
      'ownerId',
      'createdDate',
      'nextFollowUpDate',
      'convertedDate',
      'lostReason',
      'note',
    ],
    row => ({companyName: row.name, ...getContactValues(row.contact)}),
  ),
  opportunities: defineList(
    ['opportunities.list'],
    ['title', 'customerName', 'stage', 'status', 'expectedAmount', 'expectedDate', 'ownerId'],
  ),
  quotes: defineList(
    ['quotes.list'],
    ['number', 'date', 'customerName', 'status', 'currency', 'total', 'validUntil', 'ownerId'],
  ),
  orders: defineList(
    ['orders.list'],
    [
      'number',
      'date',
      'customerName',
      'buyerReference',
      'status',
      'closedDate',
      'currency',
      'exchangeRate',
      'total',
      'collected',
      'outstanding',
      'totalCost',
      'margin',
      'marginPercent',
      'channel',
      'ownerId',
    ],
  ),
  orderCosts: defineList(
    ['analysis.listOrderCosts'],
    [
      'number',
      'date',
      'customerName',
      'salesAmount',
      'quotedCost',
      'shippedPercent',
      'shippedCost',
      'margin',
      'marginPercent',
    ],
    row => ({shippedCost: row.shipment?.shippedCost}),
  ),
  afterSales: defineList(
    ['afterSales.list'],
    ['number', 'date', 'type', 'orderNumber', 'customerName', 'status', 'currency', 'amount'],
  ),
  performance: defineUnpagedList(
    'analysis.getPerformance',
    [
      'userName',
      'teamId',
      'convertedCount',
      'orderCount',
      'orderAmount',
      'collectedAmount',
      'refundedAmount',
      'overdueTaskCount',
    ],
    ({users}) => users.map(user => ({...user, userName: user.name})),
  ),
};
