import {CUSTOMER_DEFAULTS} from '../../../domain/customers/customerFields';
import {LEAD_DEFAULTS} from '../../../domain/leads/leadFields';
import type {Fixture} from '../support/fixture';
import {PLANTED} from '../support/plantedValues';
import {
  defineExample,
  EVERYONE,
  MANAGERS,
  NEW_RECORD,
  ORDER_VIEWERS,
  SELLERS,
  WITH_REASON,
} from './example';

const ANALYSTS = [...MANAGERS, 'finance'] as const;

const CONTACT = {name: 'Ana Silva', email: 'ana@pecas.test', phone: '+55 11 5550 0100'};
const LEAD_FIELDS = {
  ...LEAD_DEFAULTS,
  name: 'Pecas do Sul',
  contact: CONTACT,
  acquisitionSpend: '100',
  isUnassigned: false,
};
const CUSTOMER_FIELDS = {
  ...CUSTOMER_DEFAULTS,
  name: 'Pecas do Sul',
  contacts: [CONTACT],
  addresses: [{label: 'Office', text: 'Santos'}],
};

function buildFollowUp(id: string, today: string) {
  return {id, date: today, method: 'call', note: 'Asked for samples', nextDate: today} as const;
}

function buildOpportunityFields({customer, today}: Fixture) {
  return {
    customerId: customer.id,
    title: 'Restock',
    expectedAmount: '9000',
    expectedDate: today,
    stage: 'sampling',
    note: '',
  } as const;
}

const LEAD_EXAMPLES = [
  defineExample('leads.save', SELLERS, () => ({...NEW_RECORD, ...LEAD_FIELDS}), 'new'),
  defineExample('leads.save', ['salesperson'], ({lead}) => ({...lead, ...LEAD_FIELDS})),
  defineExample(
    'leads.save',
    MANAGERS,
    ({unassignedLead}) => ({...unassignedLead, ...LEAD_FIELDS}),
    'unassigned',
  ),
  defineExample('leads.assign', MANAGERS, ({lead, unassignedLead, members}) => ({
    leads: [unassignedLead, lead],
    ownerId: members.newcomer.userId,
  })),
  defineExample('leads.addFollowUp', SELLERS, ({lead, today}) => buildFollowUp(lead.id, today)),
  defineExample('leads.convert', SELLERS, ({lead}) => lead),
  defineExample(
    'leads.convert',
    SELLERS,
    ({lead, customer}) => ({...lead, customerId: customer.id}),
    'existing customer',
  ),
  defineExample('leads.markLost', SELLERS, ({lead}) => ({...lead, ...WITH_REASON})),
  defineExample('leads.reopen', SELLERS, ({lostLead}) => lostLead),
  defineExample('leads.get', SELLERS, ({lead}) => ({id: lead.id})),
  defineExample('leads.list', SELLERS, () => ({})),
  defineExample('leads.list', SELLERS, () => ({searchText: 'Nordteile'}), 'search'),
  defineExample('leads.listCounted', SELLERS, ({period, activeUser}) => ({
    period,
    dateField: 'createdDate',
    ownerId: activeUser.id,
  })),
  defineExample('leads.listFollowUps', SELLERS, ({lead}) => ({collection: 'leads', id: lead.id})),
  defineExample('leads.findDuplicates', SELLERS, () => ({
    name: 'Gulf Line Spares',
    email: PLANTED.contact.email,
  })),
];

const CUSTOMER_EXAMPLES = [
  defineExample('customers.save', SELLERS, () => ({...NEW_RECORD, ...CUSTOMER_FIELDS}), 'new'),
  defineExample('customers.save', ['salesperson'], ({customer}) => ({
    ...customer,
    ...CUSTOMER_FIELDS,
  })),
  defineExample('customers.get', ORDER_VIEWERS, ({customer}) => ({id: customer.id})),
  defineExample('customers.list', ORDER_VIEWERS, () => ({})),
  defineExample('customers.list', ORDER_VIEWERS, () => ({searchText: 'Gulf'}), 'search'),
  defineExample('customers.listRecent', ORDER_VIEWERS, () => ({})),
];

const OPPORTUNITY_EXAMPLES = [
  defineExample(
    'opportunities.save',
    SELLERS,
    fixture => ({...NEW_RECORD, ...buildOpportunityFields(fixture)}),
    'new',
  ),
  defineExample('opportunities.save', ['salesperson'], fixture => ({
    ...fixture.opportunity,
    ...buildOpportunityFields(fixture),
  })),
  defineExample('opportunities.setStage', ['salesperson'], ({opportunity}) => ({
    ...opportunity,
    stage: 'quoted',
  })),
  defineExample('opportunities.addFollowUp', SELLERS, ({opportunity, today}) =>
    buildFollowUp(opportunity.id, today),
  ),
  defineExample('opportunities.markLost', SELLERS, ({opportunity}) => ({
    ...opportunity,
    ...WITH_REASON,
  })),
  defineExample('opportunities.markWon', SELLERS, ({opportunity}) => opportunity),
  defineExample('opportunities.reopen', SELLERS, ({lostOpportunity}) => lostOpportunity),
  defineExample('opportunities.get', SELLERS, ({opportunity}) => ({id: opportunity.id})),
  defineExample('opportunities.list', SELLERS, () => ({status: 'open'})),
];

const REPORT_EXAMPLES = [
  defineExample('analysis.getFunnel', ANALYSTS, ({period}) => ({period})),
  ...(['month', 'channel', 'customer', 'product'] as const).map(dimension =>
    defineExample('analysis.getSales', ANALYSTS, ({period}) => ({period, dimension}), dimension),
  ),
  defineExample('analysis.listOrderCosts', ANALYSTS, ({period}) => ({period})),
  defineExample('analysis.getPerformance', SELLERS, ({period}) => ({period})),
  defineExample('home.getSummary', EVERYONE, ({period}) => ({period})),
  defineExample('home.search', EVERYONE, () => ({searchText: 'Gulf'}), 'name'),
  defineExample('home.search', EVERYONE, () => ({searchText: 'SO-0001'}), 'number'),
];

export const CRM_EXAMPLES = [
  ...LEAD_EXAMPLES,
  ...CUSTOMER_EXAMPLES,
  ...OPPORTUNITY_EXAMPLES,
  ...REPORT_EXAMPLES,
];
