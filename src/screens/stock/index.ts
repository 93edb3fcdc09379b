import type {ScreenTable} from '../../navigation/screenTable';
import {AdjustmentScreen} from './AdjustmentScreen';
import {CountScreen} from './CountScreen';
import {OpeningStockScreen} from './OpeningStockScreen';
import {StockListScreen} from './StockListScreen';
import {TransferScreen} from './TransferScreen';
import type {StockDocParams} from './useStockDocActions';
import {WarehouseListScreen} from './WarehouseListScreen';

export type StockScreenParams = {
  StockList: undefined;
  WarehouseList: undefined;
  OpeningStock: StockDocParams;
  StockCount: StockDocParams;
  StockAdjustment: StockDocParams;
  StockTransfer: StockDocParams;
};

export const stockScreens: ScreenTable<StockScreenParams> = {
  StockList: StockListScreen,
  WarehouseList: WarehouseListScreen,
  OpeningStock: OpeningStockScreen,
  StockCount: CountScreen,
  StockAdjustment: AdjustmentScreen,
  StockTransfer: TransferScreen,
};
