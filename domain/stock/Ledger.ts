import type {NamedEntry} from '../company/records';
import type {Timestamp} from '../core/dates';
import {subtractAmounts, ZERO_AMOUNT, type Decimal} from '../core/decimal';
import {sumByProduct, type ProductQuantity} from '../core/productLines';
import {
  assertAvailable,
  assertLocked,
  assertReceiptUnlocked,
  changeLevel,
  getAvailable,
  type StockRequest,
} from './levels';
import {assertLotsOnHand, changeLots, getReceiptLots, proposeLots} from './lots';
import {
  negatePostedLine,
  negateQuantity,
  toPostedLine,
  type IssueLine,
  type LedgerEntry,
  type PostedLine,
  type ReceiptLine,
} from './postings';
import type {MovementSource, Stock} from './records';
import {
  getCostShare,
  valueAfterIssue,
  valueAfterReceipt,
  valueAtFirstReceipt,
  valueAtUnitCost,
  type Valuation,
} from './valuation';

type QuantityChange = Pick<
  LedgerEntry,
  'source' | 'productId' | 'warehouseId' | 'quantity' | 'lots'
>;

/**
 * Applies the stock rules to a set of products in memory and collects the resulting entries.
 * Each Stock must carry all of its lots. Discard the instance when a method throws.
 */
export class Ledger {
  readonly entries: LedgerEntry[] = [];
  private readonly stocks: Map<string, Stock>;

  constructor(
    stocks: readonly Stock[],
    private readonly now: Timestamp,
  ) {
    this.stocks = new Map(stocks.map(stock => [stock.id, stock]));
  }

  getStock(productId: string): Stock {
    const stock = this.stocks.get(productId);
    if (!stock) {
      throw new Error(`Stock ${productId} was not passed to the Ledger constructor`);
    }
    return stock;
  }

  receiveLines(
    source: MovementSource,
    warehouse: NamedEntry,
    lines: readonly ReceiptLine[],
  ): PostedLine[] {
    return lines.map(line => {
      const {productId, quantity, totalCost} = line;
      if (quantity === 0) {
        return {productId, quantity, totalCost: ZERO_AMOUNT, lots: []};
      }
      const {onHand, unitCost} = this.getStock(productId);
      if (unitCost === null && totalCost !== null) {
        this.setValuation(
          {...source, kind: 'revaluation'},
          productId,
          valueAtFirstReceipt(onHand, quantity, totalCost),
        );
      }
      return this.addEntry(
        {
          source,
          productId,
          warehouseId: warehouse.id,
          quantity,
          lots: getReceiptLots(source, line, this.now),
        },
        valueAfterReceipt(this.getStock(productId), quantity, totalCost),
      );
    });
  }

  /** Issues from available stock. To issue locked stock, release it first. */
  issueLines(
    source: MovementSource,
    warehouse: NamedEntry,
    lines: readonly IssueLine[],
  ): PostedLine[] {
    assertAvailable(warehouse, this.getRequests(lines));
    return lines.map(({productId, quantity, preferredLotIds}) => {
      if (quantity === 0) {
        return {productId, quantity, totalCost: ZERO_AMOUNT, lots: []};
      }
      const stock = this.getStock(productId);
      const lots = proposeLots(stock, warehouse.id, quantity, preferredLotIds);
      return this.addEntry(
        {source, productId, warehouseId: warehouse.id, quantity: -quantity, lots},
        valueAfterIssue(stock, quantity, null),
      );
    });
  }

  /** Receives the positive lines and issues the negative ones. The results keep their signs. */
  adjustLines(
    source: MovementSource,
    warehouse: NamedEntry,
    lines: readonly ProductQuantity[],
  ): PostedLine[] {
    assertAvailable(warehouse, this.getRequests(lines.map(negateQuantity)));
    return lines.flatMap(line =>
      line.quantity < 0
        ? this.issueLines(source, warehouse, [negateQuantity(line)]).map(negatePostedLine)
        : this.receiveLines(source, warehouse, [{...line, totalCost: null}]),
    );
  }

  /** Moves available stock with its lots. The value is company-wide, so the entries change none of it. */
  transferLines(
    source: MovementSource,
    from: NamedEntry,
    to: NamedEntry,
    lines: readonly ProductQuantity[],
  ): PostedLine[] {
    assertAvailable(from, this.getRequests(lines));
    return lines.map(({productId, quantity}) => {
      const stock = this.getStock(productId);
      const lots = proposeLots(stock, from.id, quantity);
      this.addEntry({source, productId, warehouseId: from.id, quantity: -quantity, lots});
      this.addEntry({source, productId, warehouseId: to.id, quantity, lots});
      return {productId, quantity, totalCost: getCostShare(stock, quantity), lots};
    });
  }

  /** Posts the opposite of `original`, which moved a quantity in `warehouse`, at its own value and lots. */
  reverseEntry(source: MovementSource, warehouse: NamedEntry, original: LedgerEntry): void {
    const {productId, quantity, totalCost, lots} = toPostedLine(original);
    const stock = this.getStock(productId);
    const wasReceipt = original.quantity > 0;
    if (wasReceipt) {
      assertLotsOnHand(stock, warehouse, lots);
      assertReceiptUnlocked(warehouse, {stock, quantity});
    }
    const calculateValuation = wasReceipt ? valueAfterIssue : valueAfterReceipt;
    this.addEntry(
      {source, productId, warehouseId: warehouse.id, quantity: -original.quantity, lots},
      original.source.kind === 'transfer'
        ? undefined
        : calculateValuation(stock, quantity, totalCost),
    );
  }

  /** Values the stock on hand at `unitCost`. Returns the signed change in value. */
  revalueProduct(source: MovementSource, productId: string, unitCost: Decimal | null): Decimal {
    const {onHand, stockCost} = this.getStock(productId);
    const valuation = valueAtUnitCost(onHand, unitCost);
    this.setValuation(source, productId, valuation);
    return subtractAmounts(valuation.stockCost ?? 0, stockCost ?? 0);
  }

  /** Locks as much of each line as is available. Returns the quantities locked. */
  lockLines(warehouse: NamedEntry, lines: readonly ProductQuantity[]): number[] {
    return lines.map(({productId, quantity}) => {
      const locked = Math.min(quantity, getAvailable(this.getStock(productId), warehouse.id));
      this.changeLocked(productId, warehouse.id, locked);
      return locked;
    });
  }

  releaseLines(warehouse: NamedEntry, lines: readonly ProductQuantity[]): void {
    assertLocked(warehouse, this.getRequests(lines));
    for (const {productId, quantity} of lines) {
      this.changeLocked(productId, warehouse.id, -quantity);
    }
  }

  changeIncoming(lines: readonly ProductQuantity[]): void {
    for (const {stock, quantity} of this.getRequests(lines)) {
      if (quantity !== 0) {
        this.stocks.set(stock.id, {...stock, incoming: stock.incoming + quantity});
      }
    }
  }

  private getRequests(lines: readonly ProductQuantity[]): StockRequest[] {
    return sumByProduct(lines).map(({productId, quantity}) => ({
      stock: this.getStock(productId),
      quantity,
    }));
  }

  private changeLocked(productId: string, warehouseId: string, locked: number): void {
    if (locked !== 0) {
      this.stocks.set(productId, changeLevel(this.getStock(productId), warehouseId, {locked}));
    }
  }

  private setValuation(source: MovementSource, productId: string, valuation: Valuation): void {
    const stock = this.getStock(productId);
    const stockedLevel = stock.levels.find(level => level.onHand > 0);
    if (stockedLevel) {
      this.addEntry(
        {source, productId, warehouseId: stockedLevel.warehouseId, quantity: 0, lots: []},
        valuation,
      );
    } else {
      this.stocks.set(productId, {...stock, ...valuation});
    }
  }

  private addEntry(change: QuantityChange, valuation?: Valuation): PostedLine {
    const {productId, warehouseId, quantity, lots} = change;
    const before = this.getStock(productId);
    const after: Stock = {
      ...changeLevel(before, warehouseId, {onHand: quantity}),
      ...valuation,
      lots: changeLots(before.lots, warehouseId, lots, Math.sign(quantity)),
      movementCount: before.movementCount + 1,
    };
    const entry: LedgerEntry = {
      ...change,
      sequence: after.movementCount,
      totalCost:
        after.stockCost === null ? null : subtractAmounts(after.stockCost, before.stockCost ?? 0),
      onHandAfter: after.onHand,
      lotIds: lots.map(lot => lot.lotId),
    };
    this.stocks.set(productId, after);
    this.entries.push(entry);
    return toPostedLine(entry);
  }
}
