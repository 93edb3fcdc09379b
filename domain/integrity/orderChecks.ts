import Big from 'big.js';
import {sumBy, xor} from 'es-toolkit';
import {isMatch} from 'es-toolkit/compat';
import {getCaseStatus} from '../afterSales/cases';
import type {AfterSale, CaseDocument} from '../afterSales/records';
import {getReturnableLines} from '../afterSales/returns';
import {isUnpaid, type CollectionItem} from '../collections/records';
import {sumAmounts, type Decimal} from '../core/decimal';
import type {OwnedRecord} from '../core/records';
import {isActivePayable, type MoneyDoc} from '../finance/records';
import {deriveOrderFields, getOutstanding} from '../orders/progress';
import type {Order} from '../orders/records';
import type {ShippingPlan} from '../shipping/records';
import type {Supply} from '../stock/supplies';
import type {StockDoc} from '../stockDocs/records';
import {isPosted} from '../stockDocs/rules';
import {
  checkRule,
  compareFigures,
  compareQuantities,
  toQuantities,
  type Mismatch,
} from './findings';

function sumPlannedAmounts(items: readonly CollectionItem[]): Decimal {
  return sumAmounts(items.map(item => item.plannedAmount));
}

export function checkCollected(order: Order, items: readonly CollectionItem[]): Mismatch[] {
  const payments = items.filter(item => item.status === 'confirmed');
  const writeOffs = items.filter(item => item.status === 'writtenOff');
  const openItems = items.filter(item => isUnpaid(item) || item.status === 'submitted');
  return [
    ...compareFigures(
      'collected',
      order.collected,
      sumAmounts(payments.map(item => item.paidAmount ?? 0)),
    ),
    ...compareFigures('bankFees', order.bankFees, sumAmounts(payments.map(item => item.bankFee))),
    ...compareFigures('writtenOff', order.writtenOff, sumPlannedAmounts(writeOffs)),
    ...compareFigures('openItemCount', order.openCollectionItemCount, openItems.length),
    ...checkRule(
      'planTooLarge',
      Big(sumPlannedAmounts(items.filter(isUnpaid))).lte(getOutstanding(order)),
    ),
    ...checkRule('status', isMatch(order, deriveOrderFields(order))),
  ];
}

export function checkRefunds(order: Order, moneyDocs: readonly MoneyDoc[]): Mismatch[] {
  const refunds = moneyDocs.filter(isActivePayable);
  return checkRule(
    'refundTooLarge',
    Big(sumAmounts(refunds.map(refund => refund.amount))).lte(order.collected),
  );
}

export interface OrderDocuments {
  plans: readonly ShippingPlan[];
  notes: readonly StockDoc[];
  cases: readonly AfterSale[];
}

function hasSameAudience(first: OwnedRecord, second: OwnedRecord): boolean {
  return (
    first.ownerId === second.ownerId &&
    xor(first.sharedWith, second.sharedWith).every(userId => userId === first.ownerId)
  );
}

export function checkShipments(order: Order, {plans, notes, cases}: OrderDocuments): Mismatch[] {
  const shipments = notes.filter(note => note.kind === 'outbound' && isPosted(note));
  const plannedLines = plans
    .filter(plan => plan.status !== 'cancelled')
    .flatMap(plan => plan.lines);
  return [
    ...compareQuantities(
      'shippedQuantity',
      toQuantities(order.lines, line => line.shippedQuantity),
      shipments.flatMap(note => note.lines),
    ),
    ...compareFigures(
      'plannedQuantity',
      order.plannedQuantity,
      sumBy(plannedLines, line => line.quantity),
    ),
    ...checkRule(
      'returnTooLarge',
      getReturnableLines(order, cases).every(line => line.quantity >= 0),
    ),
    ...checkRule(
      'audience',
      [...plans, ...notes, ...cases].every(child => hasSameAudience(order, child)),
    ),
  ];
}

export function checkSupplies(
  plan: ShippingPlan,
  supplies: readonly Pick<Supply, 'productId' | 'incomingQuantity'>[],
): Mismatch[] {
  return compareQuantities(
    'incoming',
    toQuantities(plan.supplies, supply => supply.incomingQuantity),
    toQuantities(supplies, supply => supply.incomingQuantity),
  );
}

function getStatusKey({id, status}: Pick<CaseDocument, 'id' | 'status'>): string {
  return `${id}/${status}`;
}

export function checkCase(
  afterSale: AfterSale,
  notes: readonly StockDoc[],
  moneyDocs: readonly MoneyDoc[],
): Mismatch[] {
  const documents = [
    ...notes.filter(note => note.reversal === null),
    ...moneyDocs.flatMap(({id, status}) => (status === 'reversed' ? [] : [{id, status}])),
  ];
  return [
    ...checkRule(
      'documents',
      xor(afterSale.documents.map(getStatusKey), documents.map(getStatusKey)).length === 0,
    ),
    ...checkRule('status', afterSale.status === getCaseStatus(documents)),
  ];
}
