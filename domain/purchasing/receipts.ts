import Big from 'big.js';
import {prorateAmount, subtractAmounts} from '../core/decimal';
import {AppError} from '../core/errors';
import {
  createQuantityLookup,
  diffQuantities,
  type ProductQuantity,
  type QuantityLookup,
} from '../core/productLines';
import type {ReceiptLine} from '../stock/postings';
import type {StockDoc} from '../stockDocs/records';
import {getProductLine, isPosted} from '../stockDocs/rules';
import {getReceivableQuantity} from './progress';
import type {PurchaseOrder, PurchaseOrderLine} from './records';

type InboundNote = Pick<StockDoc, 'status' | 'reversal'> & {lines: readonly ProductQuantity[]};

/** Values a delivery in the base currency. Rounding is cumulative, so a line's deliveries add up to its amount. */
export function valueReceiptLines(
  order: Pick<PurchaseOrder, 'number' | 'exchangeRate' | 'lines'>,
  deliveredLines: readonly ProductQuantity[],
): ReceiptLine[] {
  return deliveredLines.map(({productId, quantity}) => {
    const line = getProductLine(order, productId);
    const baseAmount = Big(line.purchaseAmount).times(order.exchangeRate);
    const totalCost = subtractAmounts(
      prorateAmount(baseAmount, line.receivedQuantity + quantity, line.quantity),
      prorateAmount(baseAmount, line.receivedQuantity, line.quantity),
    );
    return {productId, quantity, totalCost};
  });
}

/** Applies an inbound note's change to the order's `lines`. Throws when receipts would exceed a line. */
export function applyInboundChange(
  lines: readonly PurchaseOrderLine[],
  previous: InboundNote | undefined,
  current: InboundNote,
): PurchaseOrderLine[] {
  function getChange(isCounted: (note: InboundNote) => boolean): QuantityLookup {
    const changes = diffQuantities(
      previous && isCounted(previous) ? previous.lines : [],
      isCounted(current) ? current.lines : [],
    );
    return createQuantityLookup(changes, change => change.quantity);
  }
  const getPendingChange = getChange(note => note.status === 'pending');
  const getReceivedChange = getChange(isPosted);
  return lines.map(line => {
    const changedLine = {
      ...line,
      pendingQuantity: line.pendingQuantity + getPendingChange(line.productId),
      receivedQuantity: line.receivedQuantity + getReceivedChange(line.productId),
    };
    if (getReceivableQuantity(changedLine) < 0) {
      throw new AppError('purchasing.overReceipt', {
        sku: line.sku,
        allowed: getReceivableQuantity(line),
      });
    }
    return changedLine;
  });
}
