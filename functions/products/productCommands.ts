import {omitHiddenFields} from '../../domain/access/hiddenFields';
import {toSavedRecord} from '../../domain/core/records';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import {createProduct, updateProduct} from './productWrites';

export const saveProduct: Handler<'products.save'> = async (context, {id, version, ...input}) => {
  const fields = omitHiddenFields(context.role, input);
  const isNew = version === 0;
  const product = await (isNew
    ? createProduct(context, {id, ...fields})
    : updateProduct(context, id, fields));
  addHistory(context, 'products', id, isNew ? 'core.created' : 'core.edited');
  return toSavedRecord(product);
};

export const setArchived: Handler<'products.setArchived'> = (context, {id, isArchived}) => {
  addHistory(context, 'products', id, isArchived ? 'products.archived' : 'products.restored');
  return toSavedRecord(context.store.update('products', id, {isArchived}));
};
