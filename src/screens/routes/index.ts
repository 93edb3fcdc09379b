import type {ProductSnapshot} from '../../../domain/products/records';
import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {RouteDetailScreen} from './RouteDetailScreen';
import {RouteEditorScreen} from './RouteEditorScreen';
import {RouteListScreen} from './RouteListScreen';
import {WorkshopSettingsScreen} from './WorkshopSettingsScreen';

/** A route shares its product's id. */
export type RoutesScreenParams = {
  RouteList: {component: ProductSnapshot} | undefined;
  RouteDetail: RecordParams;
  RouteEditor: RecordParams;
  WorkshopSettings: undefined;
};

export const routesScreens: ScreenTable<RoutesScreenParams> = {
  RouteList: RouteListScreen,
  RouteDetail: RouteDetailScreen,
  RouteEditor: RouteEditorScreen,
  WorkshopSettings: WorkshopSettingsScreen,
};
