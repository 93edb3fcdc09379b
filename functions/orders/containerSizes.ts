import {DEFAULT_CONTAINER_SIZES, type ContainerSize} from '../../domain/orders/containers';
import {CONTAINER_SETTINGS_ID} from '../../domain/orders/records';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

export async function loadContainerSizes(store: UnitOfWork): Promise<ContainerSize[]> {
  const settings = await store.find('containerSettings', CONTAINER_SETTINGS_ID);
  return settings?.sizes ?? DEFAULT_CONTAINER_SIZES;
}

export const saveContainerSize: Handler<'orders.saveContainerSize'> = async ({store}, input) => {
  const sizes = await loadContainerSizes(store);
  store.create('containerSettings', {
    id: CONTAINER_SETTINGS_ID,
    sizes: sizes.map(size => (size.type === input.type ? input : size)),
  });
  return null;
};
