import {AppError} from '../../domain/core/errors';
import {MAX_WAREHOUSES} from '../../domain/stock/operations';
import type {Handler} from '../core/serverModule';

export const saveWarehouse: Handler<'stock.saveWarehouse'> = ({store, company}, warehouse) => {
  const {id, name} = warehouse;
  const others = company.warehouses.filter(other => other.id !== id);
  if (others.some(other => other.name.toLowerCase() === name.toLowerCase())) {
    throw new AppError('stock.duplicateWarehouse', {name});
  }
  if (others.length >= MAX_WAREHOUSES) {
    throw new AppError('stock.tooManyWarehouses', {limit: MAX_WAREHOUSES});
  }
  const isNew = others.length === company.warehouses.length;
  store.update('company', company.id, {
    warehouses: isNew
      ? [...others, warehouse]
      : company.warehouses.map(other => (other.id === id ? warehouse : other)),
  });
  return {id};
};
