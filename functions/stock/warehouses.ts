import {AppError} from '../../domain/core/errors';
import {upsertById} from '../../domain/core/upsertById';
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
  store.update('company', company.id, {warehouses: upsertById(company.warehouses, warehouse)});
  return {id};
};
