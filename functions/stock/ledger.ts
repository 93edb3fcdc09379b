import {orderBy} from 'es-toolkit';
import {getWarehouse} from '../../domain/company/directory';
import type {Decimal} from '../../domain/core/decimal';
import type {ProductQuantity} from '../../domain/core/productLines';
import type {RecordLink} from '../../domain/registry/records';
import type {IssueLine, LedgerEntry, PostedLine, ReceiptLine} from '../../domain/stock/postings';
import type {MovementSource} from '../../domain/stock/records';
import type {CompanyContext} from '../core/context';
import {getLinkFilters} from '../core/linkFilters';
import {updateLedger} from './ledgerStorage';

export type {PostedLine};

interface WarehouseLines<Line = ProductQuantity> {
  warehouseId: string;
  lines: readonly Line[];
}

interface Posting<Line = ProductQuantity> extends WarehouseLines<Line> {
  source: MovementSource;
}

/** Receives each line as a new lot named after `source`, or back into its `lots`. */
export function receiveStock(
  context: CompanyContext,
  {source, warehouseId, lines}: Posting<ReceiptLine>,
): Promise<PostedLine[]> {
  return updateLedger(context, lines, ledger =>
    ledger.receiveLines(source, getWarehouse(context.company, warehouseId), lines),
  );
}

/** Issues every line or none, oldest lots first. The returned quantities and costs are positive. */
export function issueStock(
  context: CompanyContext,
  {source, warehouseId, from, lines}: Posting<IssueLine> & {from: 'available' | 'locked'},
): Promise<PostedLine[]> {
  return updateLedger(context, lines, ledger => {
    const warehouse = getWarehouse(context.company, warehouseId);
    if (from === 'locked') {
      ledger.releaseLines(warehouse, lines);
    }
    return ledger.issueLines(source, warehouse, lines);
  });
}

/** Posts signed quantities, one line per product, at the current unit cost. The returned quantities and costs are signed. */
export function adjustStock(
  context: CompanyContext,
  {source, warehouseId, lines}: Posting,
): Promise<PostedLine[]> {
  return updateLedger(context, lines, ledger =>
    ledger.adjustLines(source, getWarehouse(context.company, warehouseId), lines),
  );
}

export function transferStock(
  context: CompanyContext,
  {source, warehouseId, toWarehouseId, lines}: Posting & {toWarehouseId: string},
): Promise<PostedLine[]> {
  const {company} = context;
  return updateLedger(context, lines, ledger =>
    ledger.transferLines(
      source,
      getWarehouse(company, warehouseId),
      getWarehouse(company, toWarehouseId),
      lines,
    ),
  );
}

/** Values a product's stock on hand at `unitCost`. Returns the signed change in value. */
export function revalueStock(
  context: CompanyContext,
  {
    source,
    productId,
    unitCost,
  }: {source: MovementSource; productId: string; unitCost: Decimal | null},
): Promise<Decimal> {
  return updateLedger(context, [{productId}], ledger =>
    ledger.revalueProduct(source, productId, unitCost),
  );
}

/** Undoes the movements of `original` at their own values and lots. Returns the new entries, which are signed. */
export async function reverseMovements(
  context: CompanyContext,
  {source, original}: {source: MovementSource; original: RecordLink},
): Promise<LedgerEntry[]> {
  const movements = await context.store.query('movements', {
    filters: getLinkFilters('source', original),
  });
  const quantityMovements = movements.filter(movement => movement.quantity !== 0);
  return updateLedger(context, quantityMovements, ledger => {
    for (const movement of orderBy(quantityMovements, ['sequence'], ['desc'])) {
      ledger.reverseEntry(source, getWarehouse(context.company, movement.warehouseId), movement);
    }
    return ledger.entries;
  });
}

/** Locks min(quantity, available) for each line in turn. Returns the quantities locked. */
export function lockStock(
  context: CompanyContext,
  {warehouseId, lines}: WarehouseLines,
): Promise<number[]> {
  return updateLedger(context, lines, ledger =>
    ledger.lockLines(getWarehouse(context.company, warehouseId), lines),
  );
}

export function releaseLocks(
  context: CompanyContext,
  {warehouseId, lines}: WarehouseLines,
): Promise<void> {
  return updateLedger(context, lines, ledger =>
    ledger.releaseLines(getWarehouse(context.company, warehouseId), lines),
  );
}

/** Adds the signed quantities of `lines` to each product's `incoming`. */
export function changeIncoming(
  context: CompanyContext,
  lines: readonly ProductQuantity[],
): Promise<void> {
  return updateLedger(context, lines, ledger => ledger.changeIncoming(lines));
}
