import {compact} from 'es-toolkit';
import type {leadsOperations} from '../../domain/leads/operations';
import type {ServerModule} from '../core/serverModule';
import {
  addLeadFollowUp,
  assignLeads,
  convertLead,
  markLeadLost,
  reopenLead,
  saveLead,
} from './commands';
import {listFollowUps} from './followUps';
import {findDuplicates, getLead, listCountedLeads, listLeads} from './queries';

export const leadsServer: ServerModule<typeof leadsOperations> = {
  handlers: {
    'leads.save': saveLead,
    'leads.assign': assignLeads,
    'leads.addFollowUp': addLeadFollowUp,
    'leads.convert': convertLead,
    'leads.markLost': markLeadLost,
    'leads.reopen': reopenLead,
    'leads.get': getLead,
    'leads.list': listLeads,
    'leads.listCounted': listCountedLeads,
    'leads.listFollowUps': listFollowUps,
    'leads.findDuplicates': findDuplicates,
  },
  summarizers: {
    leads: (_context, {name, channel, inquiryLines}) => ({
      title: name,
      facts: compact([
        {key: `customers.channels.${channel}`},
        inquiryLines.length > 0 && {key: 'leads.partsAsked', values: {count: inquiryLines.length}},
      ]),
    }),
  },
};
