import type {ScreenTable} from '../../navigation/screenTable';
import {OrderDemandScreen} from './OrderDemandScreen';

export type PlanningScreenParams = {
  ProductionBoard: undefined;
  OrderDemand: undefined;
};

export const planningScreens: ScreenTable<PlanningScreenParams> = {
  OrderDemand: OrderDemandScreen,
};
