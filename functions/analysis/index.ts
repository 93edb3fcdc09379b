import {buildFunnel} from '../../domain/analysis/funnel';
import type {analysisOperations} from '../../domain/analysis/operations';
import type {ServerModule} from '../core/serverModule';
import {getPerformance} from './performance';
import {getSales, listOrderCosts} from './sales';
import {loadDailyTotals} from './totalsQueries';
import {totalsTriggers} from './triggers';

export const analysisServer: ServerModule<typeof analysisOperations> = {
  handlers: {
    'analysis.getFunnel': async (context, {period}) =>
      buildFunnel(await loadDailyTotals(context, 'analysis', period)),
    'analysis.getSales': getSales,
    'analysis.listOrderCosts': listOrderCosts,
    'analysis.getPerformance': getPerformance,
  },
  triggers: totalsTriggers,
};
