import type {RecordParams, ScreenTable} from '../../navigation/screenTable';

export type RoutesScreenParams = {
  RouteDetail: RecordParams;
};

export const routesScreens: ScreenTable<RoutesScreenParams> = {};
