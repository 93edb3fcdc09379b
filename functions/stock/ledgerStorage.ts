import {chunk, isEqual, range, uniq} from 'es-toolkit';
import {Ledger} from '../../domain/stock/Ledger';
import {LOTS_PER_PAGE, type Stock} from '../../domain/stock/records';
import type {CompanyContext} from '../core/context';
import type {UnitOfWork} from '../core/UnitOfWork';

function getLotPageId(productId: string, pageIndex: number): string {
  return `${productId}_${pageIndex}`;
}

function getLotPageIds({id, lotPageCount}: Stock): string[] {
  return range(lotPageCount).map(pageIndex => getLotPageId(id, pageIndex));
}

async function loadStocks(store: UnitOfWork, productIds: readonly string[]): Promise<Stock[]> {
  const stocks = await store.getMany('stock', productIds);
  await store.getMany('lotPages', stocks.flatMap(getLotPageIds));
  return stocks;
}

/** Returns the current state of a stock that `loadStocks` returned, with the lots of its overflow pages. */
function peekWithAllLots(store: UnitOfWork, loadedStock: Stock): Stock {
  const stock = store.peek('stock', loadedStock.id) ?? loadedStock;
  const overflowLots = getLotPageIds(stock).flatMap(id => store.peek('lotPages', id)?.lots ?? []);
  return {...stock, lots: [...stock.lots, ...overflowLots]};
}

export async function loadStocksWithAllLots(
  store: UnitOfWork,
  productIds: readonly string[],
): Promise<Stock[]> {
  return (await loadStocks(store, productIds)).map(stock => peekWithAllLots(store, stock));
}

function saveStock(store: UnitOfWork, stock: Stock): void {
  const [lots = [], ...overflowPages] = chunk(stock.lots, LOTS_PER_PAGE);
  store.update('stock', stock.id, {...stock, lots, lotPageCount: overflowPages.length});
  // A page that is no longer needed is emptied, so that a later posting in the transaction can refill it.
  for (const pageIndex of range(Math.max(stock.lotPageCount, overflowPages.length))) {
    const page = {id: getLotPageId(stock.id, pageIndex), lots: overflowPages[pageIndex] ?? []};
    if (!isEqual(store.peek('lotPages', page.id)?.lots, page.lots)) {
      store.create('lotPages', page);
    }
  }
}

/** Runs `post` on a Ledger of the products in `lines`, then stores the changed stock and the new movements. */
export async function updateLedger<Result>(
  {store, now, today}: CompanyContext,
  lines: readonly {productId: string}[],
  post: (ledger: Ledger) => Result,
): Promise<Result> {
  const loadedStocks = await loadStocks(store, uniq(lines.map(line => line.productId)));
  // Nothing below awaits, so concurrent postings in one transaction cannot overwrite each other.
  const stocks = loadedStocks.map(stock => peekWithAllLots(store, stock));
  const ledger = new Ledger(stocks, now);
  const result = post(ledger);
  for (const before of stocks) {
    const after = ledger.getStock(before.id);
    if (after !== before) {
      saveStock(store, after);
    }
  }
  for (const entry of ledger.entries) {
    store.create('movements', {...entry, date: today});
  }
  return result;
}
