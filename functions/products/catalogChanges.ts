import dayjs from 'dayjs';
import {CHANGE_RETENTION_DAYS} from '../../domain/products/changeCursor';
import type {CatalogChange} from '../../domain/products/records';
import type {RecordLink} from '../../domain/registry/records';
import type {CompanyContext} from '../core/context';
import type {UnitOfWork} from '../core/UnitOfWork';

const MAX_PRODUCTS_PER_CHANGE = 500;

interface TransactionLog {
  productIds: Set<string>;
  openChange?: CatalogChange;
}

const logsByTransaction = new WeakMap<UnitOfWork, TransactionLog>();

/** A trigger on products and stock. Collects a transaction's products in one record, with no read. */
export function logCatalogChange({store, now}: CompanyContext, {id: productId}: RecordLink): void {
  const log = logsByTransaction.get(store) ?? {productIds: new Set()};
  logsByTransaction.set(store, log);
  if (log.productIds.has(productId)) {
    return;
  }
  log.productIds.add(productId);
  const {openChange} = log;
  log.openChange =
    openChange && openChange.productIds.length < MAX_PRODUCTS_PER_CHANGE
      ? store.update('catalogChanges', openChange.id, {
          productIds: [...openChange.productIds, productId],
        })
      : store.create('catalogChanges', {
          productIds: [productId],
          expiresAt: dayjs(now).add(CHANGE_RETENTION_DAYS, 'day').toDate(),
        });
}
