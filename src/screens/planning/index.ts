import type {Period} from '../../../domain/core/dates';
import type {ProductionPlan} from '../../../domain/production/records';
import type {ScreenTable} from '../../navigation/screenTable';
import {OrderDemandScreen} from './OrderDemandScreen';
import {ProductionBoardScreen, type BoardSegment} from './ProductionBoardScreen';

export type PlanningScreenParams = {
  ProductionBoard:
    {segment?: BoardSegment; status?: ProductionPlan['status']; period?: Period} | undefined;
  OrderDemand: undefined;
};

export const planningScreens: ScreenTable<PlanningScreenParams> = {
  ProductionBoard: ProductionBoardScreen,
  OrderDemand: OrderDemandScreen,
};
