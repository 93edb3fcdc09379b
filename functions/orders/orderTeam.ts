import {difference, isEqual, without} from 'es-toolkit';
import {getActiveMember, getEntryName} from '../../domain/company/directory';
import {toSavedRecord} from '../../domain/core/records';
import type {OrderChildFields} from '../../domain/orders/orderChild';
import {
  COLLECTION_NAMES,
  getRecordDefinition,
  type CollectionName,
  type RecordOf,
} from '../../domain/registry/records';
import {addHistory} from '../activity/history';
import type {Handler, Trigger} from '../core/serverModule';

type Audience = Pick<OrderChildFields, 'ownerId' | 'sharedWith'>;

type OrderChildCollection = {
  [Name in CollectionName]: RecordOf<Name> extends Audience & {orderId: string | null}
    ? Name
    : never;
}[CollectionName];

function inheritsOrderAudience(collection: CollectionName): collection is OrderChildCollection {
  return getRecordDefinition(collection).inheritsOrderAudience === true;
}

export const setOrderTeam: Handler<'orders.setTeam'> = async (context, {id, memberIds}) => {
  const {store, company} = context;
  const order = await store.get('orders', id);
  const sharedWith = without(memberIds, order.ownerId ?? '');
  for (const addedId of difference(sharedWith, order.sharedWith)) {
    getActiveMember(company, addedId);
  }
  if (sharedWith.length === 0) {
    addHistory(context, 'orders', id, 'orders.teamCleared');
  } else {
    const names = sharedWith.map(memberId => getEntryName(company.members, memberId)).join(', ');
    addHistory(context, 'orders', id, 'orders.teamSet', {names});
  }
  return toSavedRecord(store.update('orders', id, {sharedWith}));
};

/** Copies a changed owner or team to the order's plans, payments, notes and cases. */
export const propagateAudience: Trigger<'orders'> = async ({store}, {id, before, after}) => {
  if (!before || !after || after.status === 'draft') {
    return;
  }
  const {ownerId, sharedWith} = after;
  if (before.ownerId === ownerId && isEqual(before.sharedWith, sharedWith)) {
    return;
  }
  await Promise.all(
    COLLECTION_NAMES.filter(inheritsOrderAudience).map(async collection => {
      for (const child of await store.query(collection, {filters: [['orderId', '==', id]]})) {
        store.updateKeepingVersion(collection, child.id, {ownerId, sharedWith});
      }
    }),
  );
};
