import type {CountryCode} from '../../domain/core/countries';
import {addDays} from '../../domain/core/dates';
import type {Channel} from '../../domain/leads/channels';
import type {StaffKey} from '../company/staff';
import {addFollowUp, assignLead, convertLead, createLead, markLost} from '../scenarios/leads';
import {createOpportunity} from '../scenarios/opportunities';
import type {Demo, Scenario} from './timeline';

type LeadRow = [
  daysAgo: number,
  name: string,
  contactName: string,
  country: CountryCode,
  channel: Channel,
  spend: string,
  owner: StaffKey | null,
  outcome: 'untouched' | 'following' | 'lost' | 'converted',
];

// prettier-ignore
const LEADS: LeadRow[] = [
  [70, 'Anatolia Yedek Parça', 'Emre Yıldız', 'TR', 'tradeFair', '1800.00', 'salesperson', 'converted'],
  [66, 'Lagos Motor Mart', 'Chidi Okafor', 'NG', 'marketplace', '420.00', 'secondSalesperson', 'lost'],
  [41, 'Pampa Frenos', 'Martín Sosa', 'AR', 'searchAds', '650.00', 'soloSalesperson', 'converted'],
  [26, 'Vistula Auto Części', 'Agnieszka Nowak', 'PL', 'tradeFair', '1800.00', 'secondSalesperson', 'following'],
  [19, 'Nile Delta Spares', 'Karim Mansour', 'EG', 'marketplace', '420.00', 'salesperson', 'lost'],
  [7, 'Luzon Parts Depot', 'Maria Santos', 'PH', 'marketplace', '420.00', 'secondSalesperson', 'converted'],
  [6, 'Atlas Pièces Auto', 'Youssef Benali', 'MA', 'referral', '0.00', 'salesperson', 'following'],
  [4, 'Rift Valley Motors', 'Grace Wanjiru', 'KE', 'socialMedia', '260.00', 'soloSalesperson', 'following'],
  [2, 'Refacciones del Norte', 'Diego Garza', 'MX', 'searchAds', '650.00', 'salesperson', 'untouched'],
  [1, 'Almaty Avto Detal', 'Aigerim Sadykova', 'KZ', 'tradeFair', '1800.00', null, 'untouched'],
];

async function* runLead(
  {company}: Demo,
  [daysAgo, name, contactName, country, channel, acquisitionSpend, owner, outcome]: LeadRow,
): Scenario {
  yield daysAgo;
  const contact = {
    name: contactName,
    email: `purchasing@buyer-${country.toLowerCase()}.test`,
    phone: '',
  };
  const leadId = await createLead(company, {
    owner: null,
    name,
    contact,
    country,
    channel,
    acquisitionSpend,
  });
  if (!owner) {
    return;
  }
  await assignLead(company, leadId, owner, 'admin');
  if (outcome === 'untouched') {
    return;
  }

  yield daysAgo - 1;
  await addFollowUp(company, 'leads', leadId, {
    caller: owner,
    nextDate: addDays(company.getToday(), 5),
  });
  if (outcome === 'following') {
    return;
  }

  yield daysAgo - 5;
  if (outcome === 'lost') {
    return markLost(company, 'leads', leadId, {caller: owner});
  }
  await createOpportunity(company, {
    owner,
    customerId: await convertLead(company, leadId, owner),
    title: 'Trial order of brake pads',
    expectedAmount: '68000.00',
  });
}

async function* runOpportunities({company, customerIds}: Demo): Scenario {
  yield 10;
  const expectedDate = addDays(company.getToday(), 35);
  const opportunityId = await createOpportunity(company, {
    customerId: customerIds.gulfline,
    title: 'Private-label filter range',
    expectedAmount: '420000.00',
    stage: 'negotiating',
    expectedDate,
  });
  await createOpportunity(company, {
    owner: 'secondSalesperson',
    customerId: customerIds.nordteile,
    title: 'Coated discs for vans',
    expectedAmount: '255000.00',
    stage: 'sampling',
    expectedDate: addDays(expectedDate, 30),
  });
  await createOpportunity(company, {
    customerId: customerIds.andes,
    title: 'Suspension parts for a taxi fleet',
    expectedAmount: '94000.00',
    stage: 'quoted',
    expectedDate: addDays(expectedDate, -10),
  });
  yield 3;
  await addFollowUp(company, 'opportunities', opportunityId, {
    note: 'Box artwork approved. Wants 3% off above two containers.',
  });
  await company.call('salesManager', 'tasks.create', {
    title: 'Send the spring fair invitations',
    assigneeId: await company.getUserId('salesperson'),
    dueDate: addDays(company.getToday(), 7),
  });
}

export function createPipelineScenarios(demo: Demo): Scenario[] {
  return [...LEADS.map(row => runLead(demo, row)), runOpportunities(demo)];
}
