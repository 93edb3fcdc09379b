import type {routesOperations} from '../../domain/routes/operations';
import type {ServerModule} from '../core/serverModule';
import {getRoute, listRoutes} from './readRoutes';
import {removeRoute, saveRoute} from './saveRoute';
import {syncRoutesWithProduct} from './syncRoutesWithProduct';
import {loadWorkshop, saveWorkshop} from './workshop';

export const routesServer: ServerModule<typeof routesOperations> = {
  handlers: {
    'routes.list': listRoutes,
    'routes.get': getRoute,
    'routes.save': saveRoute,
    'routes.remove': removeRoute,
    'routes.getWorkshop': loadWorkshop,
    'routes.saveWorkshop': saveWorkshop,
  },
  triggers: {products: syncRoutesWithProduct},
};
