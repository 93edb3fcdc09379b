import {compact} from 'es-toolkit';
import type {opportunitiesOperations} from '../../domain/opportunities/operations';
import type {ServerModule} from '../core/serverModule';
import {
  addOpportunityFollowUp,
  markOpportunityLost,
  markOpportunityWon,
  reopenOpportunity,
  saveOpportunity,
  setStage,
} from './commands';
import {getOpportunity, listOpportunities} from './queries';
import {advanceToQuotedStage, copyCustomerName, syncOpportunityWithOrder} from './triggers';

export const opportunitiesServer: ServerModule<typeof opportunitiesOperations> = {
  handlers: {
    'opportunities.save': saveOpportunity,
    'opportunities.setStage': setStage,
    'opportunities.addFollowUp': addOpportunityFollowUp,
    'opportunities.markLost': markOpportunityLost,
    'opportunities.markWon': markOpportunityWon,
    'opportunities.reopen': reopenOpportunity,
    'opportunities.get': getOpportunity,
    'opportunities.list': listOpportunities,
  },
  triggers: {
    orders: syncOpportunityWithOrder,
    quotes: advanceToQuotedStage,
    customers: copyCustomerName,
  },
  summarizers: {
    opportunities: ({company}, {customerName, expectedAmount, stage, title}) => ({
      title: customerName,
      amount: expectedAmount,
      currency: company.baseCurrency,
      facts: compact([
        title && {key: 'opportunities.titleFact', values: {title}},
        {key: `opportunities.stages.${stage}`},
      ]),
    }),
  },
};
