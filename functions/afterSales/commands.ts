import {assertReturnRefundable} from '../../domain/afterSales/cases';
import type {OpenAfterSaleInput} from '../../domain/afterSales/operations';
import type {AfterSale} from '../../domain/afterSales/records';
import {getWarehouse} from '../../domain/company/directory';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {getOrderChildFields} from '../../domain/orders/orderChild';
import type {Order} from '../../domain/orders/records';
import {isUndecided, selectProductLines} from '../../domain/stockDocs/rules';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';
import type {Handler} from '../core/serverModule';
import {createMoneyDoc, reviseMoneyDoc, withdrawMoneyDoc} from '../finance/moneyDocs';
import {withdrawNote} from '../stockDocs/corrections';
import {createCaseNote, toCaseLink} from './caseNotes';
import {getCompletedOrder, loadOrderCases} from './limits';

// The functions in triggers.ts check each document against the order's caps and copy it to the case.

async function createFirstDocument(
  context: Context,
  order: Order,
  afterSale: AfterSale,
  {type, warehouseId, lines, amount, payer}: OpenAfterSaleInput,
): Promise<void> {
  if (warehouseId && lines) {
    await createCaseNote(context, afterSale, {
      kind: 'returnIn',
      warehouseId: getWarehouse(context.company, warehouseId).id,
      lines: selectProductLines(order, lines),
    });
  } else if (amount) {
    await createMoneyDoc(context, order, {
      kind: payer === 'customer' ? 'receivable' : 'payable',
      purpose: type === 'refund' ? 'refund' : 'priceDifference',
      source: toCaseLink(afterSale),
      amount,
    });
  }
}

export const openAfterSale: Handler<'afterSales.open'> = async (context, input) => {
  const order = await getCompletedOrder(context.store, input.id);
  const {returnId = null} = input;
  if (returnId) {
    assertReturnRefundable(await loadOrderCases(context.store, order.id), returnId);
  }
  const afterSale = context.store.create('afterSales', {
    ...getOrderChildFields(order),
    number: await allocateNumber(context, 'AS'),
    type: input.type,
    status: 'open',
    date: context.today,
    reason: input.reason,
    currency: order.currency,
    lines: [],
    amount: null,
    returnId,
    documents: [],
  });
  addHistory(context, 'afterSales', afterSale.id, 'core.created');
  addHistory(context, 'orders', order.id, 'afterSales.opened', {number: afterSale.number});
  await createFirstDocument(context, order, afterSale, input);
  return toSavedRecord(afterSale);
};

export const resendCasePayment: Handler<'afterSales.resendPayment'> = async (
  context,
  {id, amount},
) => {
  const {documents} = await context.store.get('afterSales', id);
  const payment = documents.find(
    ({collection, status}) => collection === 'moneyDocs' && status === 'rejected',
  );
  if (!payment) {
    throw new AppError('afterSales.noRejectedPayment');
  }
  await reviseMoneyDoc(context, payment.id, amount);
  return null;
};

export const withdrawAfterSale: Handler<'afterSales.withdraw'> = async (context, {id, reason}) => {
  const {status, number, documents} = await context.store.get('afterSales', id);
  if (status === 'closed') {
    throw new AppError('afterSales.alreadyClosed', {number});
  }
  await Promise.all(
    documents
      .filter(isUndecided)
      .map(({collection, id: documentId}) =>
        collection === 'moneyDocs'
          ? withdrawMoneyDoc(context, documentId)
          : withdrawNote(context, documentId, reason),
      ),
  );
  addHistory(context, 'afterSales', id, 'stockDocs.withdrawn', {reason});
  return null;
};
