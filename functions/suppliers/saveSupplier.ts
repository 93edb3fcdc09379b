import {AppError} from '../../domain/core/errors';
import {buildNameIndex} from '../../domain/core/nameSearch';
import {toSavedRecord} from '../../domain/core/records';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import {createSupplier} from './createSupplier';

export const saveSupplier: Handler<'suppliers.save'> = async (
  context,
  {id, version, ...fields},
) => {
  const {store} = context;
  const nameIndex = buildNameIndex(fields.name);
  if (store.peek('suppliers', id)?.nameKey !== nameIndex.nameKey) {
    const [duplicate] = await store.query('suppliers', {
      filters: [['nameKey', '==', nameIndex.nameKey]],
      limit: 1,
    });
    if (duplicate) {
      throw new AppError('suppliers.duplicateName', {name: duplicate.name});
    }
  }
  if (version === 0) {
    return toSavedRecord(createSupplier(context, {...fields, id}));
  }
  const isAccountChanged = store.peek('suppliers', id)?.bankDetails !== fields.bankDetails;
  addHistory(
    context,
    'suppliers',
    id,
    isAccountChanged ? 'suppliers.bankDetailsChanged' : 'core.edited',
  );
  return toSavedRecord(store.update('suppliers', id, {...fields, ...nameIndex}));
};
