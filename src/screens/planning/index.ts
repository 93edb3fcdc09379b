import type {ScreenTable} from '../../navigation/screenTable';
import {OrderDemandScreen} from './OrderDemandScreen';
import {ProductionBoardScreen} from './ProductionBoardScreen';

export type PlanningScreenParams = {
  ProductionBoard: undefined;
  OrderDemand: undefined;
};

export const planningScreens: ScreenTable<PlanningScreenParams> = {
  ProductionBoard: ProductionBoardScreen,
  OrderDemand: OrderDemandScreen,
};
