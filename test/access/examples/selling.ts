import type {Fixture} from '../support/fixture';
import {SALE_PRICE} from '../support/plantedValues';
import {
  defineExample,
  FINANCE,
  IN_MAIN_WAREHOUSE,
  MANAGERS,
  NEW_RECORD,
  ORDER_VIEWERS,
  PURCHASE_VIEWERS,
  SELLERS,
  SHIPMENT_VIEWERS,
  WITH_REASON,
} from './example';

function buildOrderFields({customer, opportunity, part}: Fixture) {
  return {
    customerId: customer.id,
    opportunityId: opportunity.id,
    currency: 'USD' as const,
    exchangeRate: '7',
    paymentTerms: 'prepaid' as const,
    incoterm: 'FOB' as const,
    incotermPlace: 'Ningbo',
    loadingPort: '',
    dischargePort: '',
    buyerReference: '',
    shippingMarks: '',
    note: '',
    lines: [
      {
        id: 'line',
        productId: part.id,
        quantity: 10,
        unitPrice: SALE_PRICE,
        discountPercent: '0',
        buyerPartNumber: '',
      },
    ],
  };
}

function buildQuoteFields(fixture: Fixture) {
  return {...buildOrderFields(fixture), isFast: false, validUntil: fixture.period.to};
}

function buildPayment(paidDate: string) {
  return {paidAmount: '90', bankFee: '10', paidDate, note: ''};
}

function buildPlanInput({order, submittedItem, pendingItem}: Fixture) {
  return {id: order.id, planVersion: submittedItem.version + pendingItem.version};
}

const QUOTE_EXAMPLES = [
  defineExample('quotes.list', SELLERS, () => ({})),
  defineExample('quotes.get', SELLERS, ({revisedQuote}) => ({id: revisedQuote.id})),
  defineExample('quotes.getRevision', SELLERS, ({revisedQuote}) => ({
    id: revisedQuote.id,
    revision: 1,
  })),
  defineExample(
    'quotes.save',
    SELLERS,
    fixture => ({...NEW_RECORD, ...buildQuoteFields(fixture)}),
    'new',
  ),
  defineExample('quotes.save', ['salesperson'], fixture => ({
    ...fixture.revisedQuote,
    ...buildQuoteFields(fixture),
  })),
  defineExample('quotes.markSent', ['salesperson'], ({revisedQuote}) => revisedQuote),
  defineExample('quotes.markAccepted', ['salesperson'], ({revisedQuote}) => revisedQuote),
  defineExample('quotes.markRejected', ['salesperson'], ({revisedQuote}) => ({
    ...revisedQuote,
    ...WITH_REASON,
  })),
  defineExample('quotes.convertToOrder', ['salesperson'], ({revisedQuote}) => revisedQuote),
];

const ORDER_EXAMPLES = [
  defineExample('orders.list', ORDER_VIEWERS, () => ({})),
  defineExample(
    'orders.list',
    ORDER_VIEWERS,
    ({part, activeUser}) => ({productId: part.id, ownerId: activeUser.id}),
    'of a product and an owner',
  ),
  defineExample('orders.get', ORDER_VIEWERS, ({completedOrder}) => ({id: completedOrder.id})),
  defineExample('orders.getCustomerInsight', ORDER_VIEWERS, ({customer}) => ({id: customer.id})),
  defineExample(
    'orders.save',
    SELLERS,
    fixture => ({...NEW_RECORD, ...buildOrderFields(fixture)}),
    'new',
  ),
  defineExample('orders.save', ['salesperson'], fixture => ({
    ...fixture.draftOrder,
    ...buildOrderFields(fixture),
  })),
  defineExample('orders.closeDeal', SELLERS, ({draftOrder, today}) => ({
    ...draftOrder,
    exchangeRate: '1',
    paymentTerms: 'prepaid',
    installments: [{dueDate: today, amount: '5000'}],
    shipment: {...IN_MAIN_WAREHOUSE, shipDate: today},
  })),
  defineExample('orders.setTeam', MANAGERS, ({order, members}) => ({
    ...order,
    memberIds: [members.newcomer.userId],
  })),
  defineExample('orders.cancel', ['salesperson'], ({unplannedOrder}) => ({
    ...unplannedOrder,
    ...WITH_REASON,
  })),
  defineExample('orders.closeShort', ['salesperson'], ({partShippedOrder}) => ({
    ...partShippedOrder,
    ...WITH_REASON,
  })),
  defineExample('orders.saveShippingDetails', ['salesperson'], ({partShippedOrder}) => ({
    ...partShippedOrder,
    incotermPlace: 'Ningbo',
    loadingPort: 'Ningbo',
    dischargePort: 'Jebel Ali',
    buyerReference: 'GL-4471',
    shippingMarks: 'GULF LINE',
    note: '',
  })),
  defineExample('orders.saveContainerSize', SELLERS, () => ({
    type: '20GP',
    volumeM3: '28',
    payloadKg: '21000',
  })),
];

const COLLECTION_EXAMPLES = [
  defineExample('collections.list', ORDER_VIEWERS, () => ({status: 'unpaid'})),
  defineExample('collections.get', ORDER_VIEWERS, ({pendingItem}) => ({id: pendingItem.id})),
  defineExample('collections.getPlan', ORDER_VIEWERS, ({order}) => ({id: order.id})),
  defineExample('collections.savePlan', ['salesperson'], fixture => ({
    ...buildPlanInput(fixture),
    installments: [{dueDate: fixture.today, amount: '1000'}],
  })),
  defineExample('collections.submitPayment', SELLERS, ({pendingItem, today}) => ({
    ...pendingItem,
    ...buildPayment(today),
  })),
  defineExample('collections.submitUnplannedPayment', SELLERS, ({order, today}) => ({
    ...order,
    ...buildPayment(today),
  })),
  defineExample('collections.withdrawPayment', SELLERS, ({submittedItem}) => submittedItem),
  defineExample('collections.confirmPayment', FINANCE, ({submittedItem}) => submittedItem),
  defineExample('collections.rejectPayment', FINANCE, ({submittedItem}) => ({
    ...submittedItem,
    ...WITH_REASON,
  })),
  defineExample('collections.reversePayment', FINANCE, ({confirmedItem}) => ({
    ...confirmedItem,
    ...WITH_REASON,
  })),
  defineExample('collections.writeOff', FINANCE, fixture => ({
    ...buildPlanInput(fixture),
    ...WITH_REASON,
    itemId: fixture.pendingItem.id,
    amount: '100',
  })),
  defineExample('collections.reverseWriteOff', FINANCE, ({writeOff}) => ({
    ...writeOff,
    ...WITH_REASON,
  })),
  defineExample('collections.getCustomerBalance', ORDER_VIEWERS, ({customer}) => ({
    id: customer.id,
  })),
  defineExample('collections.getAgedReceivables', ORDER_VIEWERS, () => ({})),
  defineExample('collections.getStatement', ORDER_VIEWERS, ({customer, period}) => ({
    id: customer.id,
    period,
  })),
];

const FINANCE_EXAMPLES = [
  defineExample('finance.list', FINANCE, () => ({})),
  defineExample(
    'finance.get',
    PURCHASE_VIEWERS,
    ({supplierPayment}) => ({id: supplierPayment.id}),
    'supplier payment',
  ),
  defineExample(
    'finance.get',
    SHIPMENT_VIEWERS,
    ({caseRefund}) => ({id: caseRefund.id}),
    'after-sales refund',
  ),
  defineExample(
    'finance.get',
    ORDER_VIEWERS,
    ({rejectedOrderRefund}) => ({id: rejectedOrderRefund.id}),
    'refund of a cancelled order',
  ),
  defineExample('finance.approve', FINANCE, ({supplierPayment}) => supplierPayment),
  defineExample('finance.reverse', FINANCE, ({paidPayable}) => ({...paidPayable, ...WITH_REASON})),
  defineExample('finance.reject', FINANCE, ({supplierPayment}) => ({
    ...supplierPayment,
    ...WITH_REASON,
  })),
  defineExample(
    'finance.resubmitRefund',
    ['salesperson'],
    ({rejectedOrderRefund}) => rejectedOrderRefund,
  ),
  defineExample(
    'finance.withdrawRefund',
    ['salesperson'],
    ({rejectedOrderRefund}) => rejectedOrderRefund,
  ),
];

const AFTER_SALES_EXAMPLES = [
  defineExample('afterSales.list', SHIPMENT_VIEWERS, () => ({})),
  defineExample('afterSales.listOrders', SELLERS, () => ({})),
  defineExample('afterSales.listOrders', SELLERS, () => ({searchText: 'Gulf'}), 'by customer'),
  defineExample('afterSales.listOrders', SELLERS, () => ({searchText: 'SO-0006'}), 'by number'),
  defineExample('afterSales.get', SHIPMENT_VIEWERS, ({refundCase}) => ({id: refundCase.id})),
  defineExample('afterSales.getLimits', SELLERS, ({completedOrder}) => ({id: completedOrder.id})),
  defineExample(
    'afterSales.open',
    SELLERS,
    ({completedOrder, part}) => ({
      ...WITH_REASON,
      ...IN_MAIN_WAREHOUSE,
      id: completedOrder.id,
      type: 'exchange',
      lines: [{productId: part.id, quantity: 1}],
    }),
    'goods',
  ),
  defineExample(
    'afterSales.open',
    SELLERS,
    ({completedOrder}) => ({
      ...WITH_REASON,
      id: completedOrder.id,
      type: 'difference',
      amount: '100',
      payer: 'company',
    }),
    'money',
  ),
  defineExample('afterSales.resendPayment', SELLERS, ({refundCase}) => ({
    ...refundCase,
    amount: '50',
  })),
  defineExample('afterSales.withdraw', SELLERS, ({refundCase}) => ({
    ...refundCase,
    ...WITH_REASON,
  })),
];

export const SELLING_EXAMPLES = [
  ...QUOTE_EXAMPLES,
  ...ORDER_EXAMPLES,
  ...COLLECTION_EXAMPLES,
  ...FINANCE_EXAMPLES,
  ...AFTER_SALES_EXAMPLES,
];
