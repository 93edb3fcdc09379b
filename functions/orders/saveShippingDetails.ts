import {pick} from 'es-toolkit';
import {toSavedRecord} from '../../domain/core/records';
import {assertNotCancelled} from '../../domain/orders/lifecycle';
import {SHIPPING_DETAIL_FIELDS} from '../../domain/orders/salesInput';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';

export const saveShippingDetails: Handler<'orders.saveShippingDetails'> = async (
  context,
  input,
) => {
  assertNotCancelled(await context.store.get('orders', input.id));
  addHistory(context, 'orders', input.id, 'orders.shippingDetailsEdited');
  return toSavedRecord(
    context.store.update('orders', input.id, pick(input, SHIPPING_DETAIL_FIELDS)),
  );
};
