import {pick} from 'es-toolkit';
import {canSeeField} from '../../domain/access/hiddenFields';
import {canViewRecord} from '../../domain/access/scope';
import {sumAmounts} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import type {DocumentKind, DocumentSource} from '../../domain/documents/kinds';
import {
  PRINTED_TERMS_FIELDS,
  type PricedLine,
  type SourceContent,
} from '../../domain/documents/records';
import {calculateLineTotal} from '../../domain/orders/pricing';
import type {SalesDocument} from '../../domain/orders/records';
import {toProductSnapshot} from '../../domain/products/records';
import {mergeQuoteLines} from '../../domain/quotes/quoteLines';
import type {Context} from '../core/context';

export interface LoadedSource {
  content: SourceContent;
  /** The documents that reveal nothing hidden from the caller. */
  allowedKinds: DocumentKind[];
}

type SourceLoader = (context: Context, id: string) => Promise<LoadedSource>;

function assertNotCancelled({status, number}: {status: string; number: string}): void {
  if (status === 'cancelled') {
    throw new AppError('documents.sourceCancelled', {number});
  }
}

function toPricedLine(line: PricedLine): PricedLine {
  return {
    ...toProductSnapshot(line),
    ...pick(line, ['quantity', 'unitPrice', 'discountPercent', 'buyerPartNumber']),
    total: calculateLineTotal(line),
  };
}

function getSalesContent(source: SalesDocument): Omit<SourceContent, 'lines'> {
  return {
    ...pick(source, ['number', 'date', 'currency', 'total', 'note']),
    party: {collection: 'customers', id: source.customerId},
    salesTerms: pick(source, PRINTED_TERMS_FIELDS),
  };
}

const loadQuote: SourceLoader = async ({store}, id) => {
  const quote = await store.get('quotes', id);
  const lines = mergeQuoteLines(quote).map(line =>
    'productId' in line ? toPricedLine(line) : pick(line, ['buyerPartNumber', 'quantity']),
  );
  return {
    content: {...getSalesContent(quote), lines, quote: pick(quote, ['revision', 'validUntil'])},
    allowedKinds: ['quotation'],
  };
};

const loadOrder: SourceLoader = async ({store}, id) => {
  const order = await store.get('orders', id);
  assertNotCancelled(order);
  return {
    // Closing the deal moves the order's date, which must not replace a proforma that the buyer holds.
    content: {...getSalesContent(order), date: null, lines: order.lines.map(toPricedLine)},
    allowedKinds: ['proformaInvoice', 'packingList'],
  };
};

const loadShipment: SourceLoader = async (context, id) => {
  const plan = await context.store.get('shippingPlans', id);
  assertNotCancelled(plan);
  const order = await context.store.get('orders', plan.orderId);
  const quantities = new Map(plan.lines.map(line => [line.orderLineId, line.quantity]));
  const lines = order.lines.flatMap(line => {
    const quantity = quantities.get(line.id);
    return quantity ? toPricedLine({...line, quantity}) : [];
  });
  return {
    content: {
      ...getSalesContent(order),
      number: plan.number,
      date: null,
      lines,
      total: sumAmounts(lines.map(line => line.total)),
      shipment: {orderNumber: order.number, shipDate: plan.shippedDate ?? plan.shipDate},
    },
    allowedKinds: canViewRecord(context, 'orders', order)
      ? ['commercialInvoice', 'packingList']
      : ['packingList'],
  };
};

const loadPurchaseOrder: SourceLoader = async ({store, role}, id) => {
  if (!canSeeField(role, 'purchasePrice')) {
    throw new AppError('core.forbidden');
  }
  const order = await store.get('purchaseOrders', id);
  assertNotCancelled(order);
  const lines = order.lines
    .filter(line => line.quantity > 0)
    .map(line => ({
      ...toProductSnapshot(line),
      quantity: line.quantity,
      unitPrice: line.purchasePrice,
      discountPercent: '0',
      buyerPartNumber: '',
      total: line.purchaseAmount,
    }));
  return {
    content: {
      ...pick(order, ['number', 'date', 'currency', 'note']),
      party: {collection: 'suppliers', id: order.supplierId},
      lines,
      total: order.purchaseAmount,
      purchase: pick(order, ['expectedDate', 'depositPercent', 'warehouseId']),
    },
    allowedKinds: ['purchaseOrder'],
  };
};

const SOURCE_LOADERS: Record<DocumentSource['collection'], SourceLoader> = {
  quotes: loadQuote,
  orders: loadOrder,
  shippingPlans: loadShipment,
  purchaseOrders: loadPurchaseOrder,
};

export function loadSource(
  context: Context,
  {collection, id}: DocumentSource,
): Promise<LoadedSource> {
  return SOURCE_LOADERS[collection](context, id);
}
