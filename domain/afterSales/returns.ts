import {sumBy} from 'es-toolkit';
import {sumCosts} from '../core/costArithmetic';
import {prorateAmount, sumAmounts, type Decimal} from '../core/decimal';
import {AppError} from '../core/errors';
import {
  createQuantityLookup,
  mergeProductLines,
  type ProductLine,
  type ProductQuantity,
} from '../core/productLines';
import type {Order} from '../orders/records';
import type {ReceiptLine} from '../stock/postings';
import {getProductLine} from '../stockDocs/rules';
import {isWithdrawn} from './cases';
import type {AfterSale} from './records';

type ShippedOrder = Pick<Order, 'number' | 'lines'>;
type ReturnCase = Pick<AfterSale, 'lines' | 'documents'>;

/** `quantity` is what can still be returned. */
export interface ReturnableLine extends ProductLine {
  shippedQuantity: number;
}

/** Returns, per product, what shipped less the earlier and pending returns of `cases`. */
export function getReturnableLines(
  order: ShippedOrder,
  cases: readonly ReturnCase[],
): ReturnableLine[] {
  const returnedLines = cases
    .filter(afterSale => !isWithdrawn(afterSale))
    .flatMap(afterSale => afterSale.lines);
  const getReturned = createQuantityLookup(returnedLines, line => line.quantity);
  return mergeProductLines(
    order.lines.map(line => ({...line, quantity: line.shippedQuantity})),
  ).map(line => ({
    ...line,
    shippedQuantity: line.quantity,
    quantity: line.quantity - getReturned(line.productId),
  }));
}

export function assertReturnable(
  order: ShippedOrder,
  otherCases: readonly ReturnCase[],
  lines: readonly ProductLine[],
): void {
  const getAllowed = createQuantityLookup(
    getReturnableLines(order, otherCases),
    line => line.quantity,
  );
  for (const {productId, sku, quantity} of lines) {
    if (quantity > getAllowed(productId)) {
      throw new AppError('afterSales.returnTooLarge', {sku, allowed: getAllowed(productId)});
    }
  }
}

/** Throws when `order` has shipped less of a product than `cases` return, as after reversing a shipment. */
export function assertReturnsCovered(order: ShippedOrder, cases: readonly ReturnCase[]): void {
  const line = getReturnableLines(order, cases).find(candidate => candidate.quantity < 0);
  if (line) {
    throw new AppError('afterSales.shipmentReturned', {
      sku: line.sku,
      returned: line.shippedQuantity - line.quantity,
    });
  }
}

export function assertExchangeable(
  afterSale: Pick<AfterSale, 'number' | 'lines'>,
  lines: readonly ProductLine[],
): void {
  for (const {productId, sku, quantity} of lines) {
    const allowed = getProductLine(afterSale, productId).quantity;
    if (quantity > allowed) {
      throw new AppError('afterSales.exchangeTooLarge', {sku, allowed});
    }
  }
}

/** Returns the value at which `quantity` units of the product left stock, or null when it is unknown. */
function getShippedCost(
  order: ShippedOrder,
  {productId, quantity}: ProductQuantity,
): Decimal | null {
  const lines = order.lines.filter(
    line => line.productId === productId && line.shippedQuantity > 0,
  );
  const shippedCost = sumCosts(lines.map(line => line.shippedCost));
  const shippedQuantity = sumBy(lines, line => line.shippedQuantity);
  return shippedCost === null ? null : prorateAmount(shippedCost, quantity, shippedQuantity);
}

/** Returns what enters stock of each line of the return `note`, at the value it shipped at. */
export function getRestockLines(
  order: ShippedOrder,
  note: {number: string; lines: readonly ProductLine[]},
  scrappedLines: readonly ProductQuantity[],
): ReceiptLine[] {
  for (const scrappedLine of scrappedLines) {
    const {sku, quantity: allowed} = getProductLine(note, scrappedLine.productId);
    if (scrappedLine.quantity > allowed) {
      throw new AppError('afterSales.scrapTooLarge', {sku, allowed});
    }
  }
  const getScrapped = createQuantityLookup(scrappedLines, line => line.quantity);
  return note.lines
    .map(({productId, quantity}) => ({productId, quantity: quantity - getScrapped(productId)}))
    .map(line => ({...line, totalCost: getShippedCost(order, line)}));
}

/** Returns what the customer was charged for `returnedLines`, after discounts. */
export function getSalesValue(
  order: ShippedOrder,
  returnedLines: readonly ProductQuantity[],
): Decimal {
  return sumAmounts(
    returnedLines.map(({productId, quantity}) => {
      const lines = order.lines.filter(line => line.productId === productId);
      return prorateAmount(
        sumAmounts(lines.map(line => line.total)),
        quantity,
        sumBy(lines, line => line.quantity),
      );
    }),
  );
}
