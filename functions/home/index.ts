import {getFigureNames} from '../../domain/home/figures';
import type {homeOperations} from '../../domain/home/operations';
import type {Handler, ServerModule} from '../core/serverModule';
import {FIGURE_LOADERS} from './figures';
import {searchRecords} from './search';
import {loadSetupSteps} from './setupSteps';

const getSummary: Handler<'home.getSummary'> = async (context, {period}) => {
  const [setupSteps, ...figures] = await Promise.all([
    loadSetupSteps(context),
    ...getFigureNames(context.role).map(async name => ({
      name,
      ...(await FIGURE_LOADERS[name](context, period)),
    })),
  ]);
  return {figures, setupSteps};
};

export const homeServer: ServerModule<typeof homeOperations> = {
  handlers: {'home.getSummary': getSummary, 'home.search': searchRecords},
};
