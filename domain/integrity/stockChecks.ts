import Big from 'big.js';
import {sumBy, uniq} from 'es-toolkit';
import {sumAmounts, ZERO_AMOUNT, type Decimal} from '../core/decimal';
import type {ProductQuantity} from '../core/productLines';
import type {ProductionPlan} from '../production/records';
import {getUnorderedLines} from '../purchasing/plans';
import type {PurchaseOrder, PurchasePlan} from '../purchasing/records';
import type {ShippingPlan} from '../shipping/records';
import {getLevel} from '../stock/levels';
import type {Movement, Stock} from '../stock/records';
import type {StockDoc} from '../stockDocs/records';
import {
  checkRule,
  compareFigures,
  compareQuantities,
  toQuantities,
  type Mismatch,
  type Subject,
} from './findings';

interface WarehouseQuantity {
  warehouseId: string;
  quantity: number;
}

function compareLevels(
  subject: Subject,
  stock: Stock,
  field: 'onHand' | 'locked',
  entries: readonly WarehouseQuantity[],
): Mismatch[] {
  return uniq([...stock.levels, ...entries].map(entry => entry.warehouseId)).flatMap(warehouseId =>
    compareFigures(
      subject,
      getLevel(stock, warehouseId)[field],
      sumBy(entries, entry => (entry.warehouseId === warehouseId ? entry.quantity : 0)),
    ),
  );
}

/** `stock` must carry all of its lots. */
export function checkLedger(stock: Stock, movements: readonly Movement[]): Mismatch[] {
  const stockCost = stock.stockCost ?? ZERO_AMOUNT;
  return [
    ...compareFigures('movementCount', stock.movementCount, movements.length),
    ...compareFigures('onHand', stock.onHand, getLevel(stock).onHand),
    ...compareLevels('onHand', stock, 'onHand', movements),
    ...compareLevels('lotQuantity', stock, 'onHand', stock.lots),
    ...compareFigures(
      'stockCost',
      stockCost,
      sumAmounts(movements.map(({totalCost}) => totalCost ?? 0)),
    ),
    ...checkRule(
      'negativeStock',
      Big(stockCost).gte(0) &&
        stock.lots.every(lot => lot.quantity > 0) &&
        stock.levels.every(({onHand, locked}) => locked >= 0 && locked <= onHand),
    ),
  ];
}

/** Returns the sign with which the note's line quantities change the stock in its `warehouseId`. */
function getPostingSign({status, kind, toWarehouseId}: StockDoc): number {
  if (status !== 'approved' || kind === 'revaluation') {
    return 0;
  }
  return kind === 'outbound' || kind === 'exchangeOut' || toWarehouseId !== null ? -1 : 1;
}

function sumAbsoluteCosts(lines: readonly {totalCost: Decimal | null}[]): Decimal {
  return sumAmounts(lines.map(line => Big(line.totalCost ?? 0).abs()));
}

export function checkNotePosting(note: StockDoc, movements: readonly Movement[]): Mismatch[] {
  const sign = getPostingSign(note);
  const postings = movements.filter(
    ({warehouseId, quantity}) => warehouseId === note.warehouseId && quantity !== 0,
  );
  const movesValue = sign !== 0 && note.toWarehouseId === null;
  return [
    ...compareQuantities(
      'movedQuantity',
      toQuantities(note.lines, line => sign * (line.quantity - (line.scrappedQuantity ?? 0))),
      postings,
    ),
    ...(movesValue
      ? compareFigures('movedCost', sumAbsoluteCosts(note.lines), sumAbsoluteCosts(postings))
      : []),
  ];
}

export function getPlanLocks({
  warehouseId,
  lines,
}: ShippingPlan): (ProductQuantity & WarehouseQuantity)[] {
  return lines.map(({productId, lockedQuantity}) => ({
    productId,
    warehouseId,
    quantity: lockedQuantity,
  }));
}

export interface OpenSupplies {
  purchasePlans: readonly PurchasePlan[];
  purchaseOrders: readonly PurchaseOrder[];
  productionPlans: readonly ProductionPlan[];
}

export function getIncomingLines({
  purchasePlans,
  purchaseOrders,
  productionPlans,
}: OpenSupplies): ProductQuantity[] {
  return [
    ...purchasePlans.flatMap(getUnorderedLines),
    ...toQuantities(
      purchaseOrders.flatMap(order => order.lines),
      line => line.quantity - line.receivedQuantity,
    ),
    ...toQuantities(productionPlans, plan => plan.incomingQuantity),
  ];
}

export function checkLocksAndIncoming(
  stock: Stock,
  planLocks: readonly WarehouseQuantity[],
  incomingQuantity: number,
): Mismatch[] {
  return [
    ...compareFigures('locked', stock.locked, getLevel(stock).locked),
    ...compareLevels('locked', stock, 'locked', planLocks),
    ...compareFigures('incoming', stock.incoming, incomingQuantity),
  ];
}
