import type {ScreenTable} from '../../navigation/screenTable';

export type PlanningScreenParams = {
  ProductionBoard: undefined;
};

export const planningScreens: ScreenTable<PlanningScreenParams> = {};
