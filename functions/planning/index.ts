import type {planningOperations} from '../../domain/planning/operations';
import type {ServerModule} from '../core/serverModule';
import {getBoard, listPlans} from './board';
import {listDemand, planDemand} from './demand';
import {coverShortages, getRequirements} from './requirements';

export const planningServer: ServerModule<typeof planningOperations> = {
  handlers: {
    'planning.getBoard': getBoard,
    'planning.listPlans': listPlans,
    'planning.listDemand': listDemand,
    'planning.planDemand': planDemand,
    'planning.getRequirements': getRequirements,
    'planning.coverShortages': coverShortages,
  },
};
