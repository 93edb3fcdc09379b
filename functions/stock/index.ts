import type {stockOperations} from '../../domain/stock/operations';
import type {ServerModule} from '../core/serverModule';
import {applyFirstCost} from './applyFirstCost';
import {postAdjustment, postCount, postRevaluation, postTransfer} from './corrections';
import {addOpening} from './openingStock';
import {listMovements, listStock} from './stockQueries';
import {saveWarehouse} from './warehouses';

export const stockServer: ServerModule<typeof stockOperations> = {
  handlers: {
    'stock.list': listStock,
    'stock.listMovements': listMovements,
    'stock.addOpening': addOpening,
    'stock.postCount': postCount,
    'stock.postAdjustment': postAdjustment,
    'stock.postTransfer': postTransfer,
    'stock.postRevaluation': postRevaluation,
    'stock.saveWarehouse': saveWarehouse,
  },
  triggers: {stock: applyFirstCost},
};
