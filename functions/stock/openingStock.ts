import {chunk, zipWith} from 'es-toolkit';
import {omitHiddenFields} from '../../domain/access/hiddenFields';
import {multiplyAmount} from '../../domain/core/decimal';
import {LIMITS} from '../../domain/core/limits';
import {toSavedRecord} from '../../domain/core/records';
import type {OpeningLine, StockDocInput} from '../../domain/stock/operations';
import type {ReceiptLine} from '../../domain/stock/postings';
import type {Stock} from '../../domain/stock/records';
import type {StockDoc} from '../../domain/stockDocs/records';
import type {CompanyContext} from '../core/context';
import type {Handler} from '../core/serverModule';
import {receiveStock} from './ledger';
import {postStockDoc} from './postStockDoc';

function toReceiptLine(
  {productId, quantity, unitCost = null}: OpeningLine,
  stock: Stock,
): ReceiptLine {
  // Entering at the current unit cost keeps it exact, where a rounded total would shift it.
  const hasOwnCost = unitCost !== null && unitCost !== stock.unitCost;
  return {productId, quantity, totalCost: hasOwnCost ? multiplyAmount(unitCost, quantity) : null};
}

function postOpeningDoc(
  context: CompanyContext,
  input: StockDocInput<OpeningLine>,
): Promise<StockDoc> {
  return postStockDoc(context, {...input, kind: 'opening'}, (source, stocks) =>
    receiveStock(context, {
      source,
      warehouseId: input.warehouseId,
      lines: zipWith(input.lines, stocks, toReceiptLine),
    }),
  );
}

/** Adds `lines` to stock, with one approved opening note for every LIMITS.documentLines of them. */
export function postOpeningStock(
  context: CompanyContext,
  {warehouseId, lines}: {warehouseId: string; lines: readonly OpeningLine[]},
): Promise<StockDoc[]> {
  return Promise.all(
    chunk(lines, LIMITS.documentLines).map(docLines =>
      postOpeningDoc(context, {warehouseId, reason: '', lines: docLines}),
    ),
  );
}

export const addOpening: Handler<'stock.addOpening'> = async (context, input) =>
  toSavedRecord(await postOpeningDoc(context, omitHiddenFields(context.role, input)));
