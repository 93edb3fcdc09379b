import {isEqual} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {toProductSnapshot, type Product} from '../../domain/products/records';
import type {Trigger} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

async function assertNotComponent(store: UnitOfWork, {id, sku}: Product): Promise<void> {
  const [parent] = await store.query('routes', {
    filters: [['componentIds', 'array-contains', id]],
    limit: 1,
  });
  if (parent) {
    throw new AppError('routes.unitInBom', {sku, parentSku: parent.sku});
  }
}

export const syncRoutesWithProduct: Trigger<'products'> = async ({store}, {before, after}) => {
  if (!before || !after || isEqual(toProductSnapshot(before), toProductSnapshot(after))) {
    return;
  }
  // A new unit would change the meaning of every quantityPerUnit that refers to the product.
  if (before.unit !== after.unit) {
    await assertNotComponent(store, before);
  }
  if (after.hasRoute) {
    await store.get('routes', after.id);
    store.updateKeepingVersion('routes', after.id, toProductSnapshot(after));
  }
};
