import type {qualityOperations} from '../../domain/quality/operations';
import type {ServerModule} from '../core/serverModule';
import {listInspections} from './listInspections';
import {getQualityReport, getShopFloorReport} from './periodReports';
import {listFinishedPlans} from './planCosts';
import {getPlanLots} from './planLots';
import {traceLot} from './traceLot';
import {updateDayTotals} from './updateDayTotals';

export const qualityServer: ServerModule<typeof qualityOperations> = {
  handlers: {
    'quality.getReport': getQualityReport,
    'quality.listInspections': listInspections,
    'quality.getShopFloorReport': getShopFloorReport,
    'quality.listFinishedPlans': listFinishedPlans,
    'quality.getPlanLots': getPlanLots,
    'quality.traceLot': traceLot,
  },
  triggers: {batches: updateDayTotals},
};
