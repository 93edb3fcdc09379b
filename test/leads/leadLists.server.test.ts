import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {addFollowUp, convertLead, createLead} from '../../dev/scenarios/leads';
import {EMPTY_CONTACT} from '../../domain/customers/customerFields';
import type {CountedLeadFilters, ListLeadsInput} from '../../domain/leads/operations';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  await createLead(company, {name: 'Andes', owner: null, channel: 'referral'});
  await addFollowUp(
    company,
    'leads',
    await createLead(company, {
      name: 'Baltic',
      contact: {...EMPTY_CONTACT, email: 'ana@baltic.test'},
    }),
  );
  await convertLead(company, await createLead(company, {name: 'Cape', channel: 'referral'}));
  await createLead(company, {name: 'Delta', owner: 'soloSalesperson', channel: 'referral'});
});

function getNames({rows}: {rows: {name: string}[]}) {
  return rows
    .map(row => row.name)
    .sort()
    .join();
}

test.each<[StaffKey, ListLeadsInput, string]>([
  ['salesperson', {}, 'Baltic,Cape'],
  ['salesManager', {}, 'Andes,Baltic,Cape'],
  ['salesManager', {status: 'new'}, 'Andes'],
  ['salesManager', {channel: 'referral'}, 'Andes,Cape'],
  ['salesManager', {status: 'converted', channel: 'referral'}, 'Cape'],
  ['salesManager', {searchText: 'and'}, 'Andes'],
  ['salesManager', {searchText: 'and', status: 'lost'}, ''],
  ['admin', {}, 'Andes,Baltic,Cape,Delta'],
  ['admin', {status: 'assigned'}, 'Delta'],
  ['admin', {channel: 'tradeFair'}, 'Baltic'],
  ['admin', {status: 'new', channel: 'referral'}, 'Andes'],
])('%s lists %j', async (caller, input, expected) => {
  expect(getNames(await company.call(caller, 'leads.list', input))).toBe(expected);
});

test.each<[StaffKey, string]>([
  ['admin', 'Delta'],
  ['salesManager', ''],
])('the owner filter stays within the scope of %s', async (caller, expected) => {
  const ownerId = await company.getUserId('soloSalesperson');
  expect(getNames(await company.call(caller, 'leads.list', {ownerId}))).toBe(expected);
});

test.each<[StaffKey, Partial<CountedLeadFilters>, string]>([
  ['salesManager', {stage: 'created'}, 'Andes,Baltic,Cape'],
  ['salesManager', {stage: 'assigned'}, 'Baltic,Cape'],
  ['salesManager', {stage: 'followedUp'}, 'Baltic,Cape'],
  ['salesManager', {stage: 'converted'}, 'Cape'],
  ['salesManager', {channel: 'referral'}, 'Andes,Cape'],
  ['salesManager', {dateField: 'convertedDate'}, 'Cape'],
  ['admin', {stage: 'assigned'}, 'Baltic,Cape,Delta'],
  ['admin', {stage: 'followedUp'}, 'Baltic,Cape'],
  ['admin', {stage: 'converted'}, 'Cape'],
  ['admin', {channel: 'referral'}, 'Andes,Cape,Delta'],
])('%s opens the leads behind %j', async (caller, filters, expected) => {
  const period = {from: '2000-01-01', to: company.getToday()};
  expect(
    getNames(
      await company.call(caller, 'leads.listCounted', {
        period,
        dateField: 'createdDate',
        ...filters,
      }),
    ),
  ).toBe(expected);
});

test('a duplicate is found by name, whatever its legal form', async () => {
  expect(
    await company.call('salesperson', 'leads.findDuplicates', {name: 'CAPE Ltd', email: ''}),
  ).toMatchObject([
    {collection: 'customers', name: 'Cape'},
    {collection: 'leads', name: 'Cape'},
  ]);
});

test('a duplicate is found by email', async () => {
  expect(
    await company.call('salesperson', 'leads.findDuplicates', {
      name: 'BFS',
      email: 'Ana@baltic.test',
    }),
  ).toMatchObject([{name: 'Baltic'}]);
});

test('a duplicate outside the scope is not revealed', async () => {
  expect(
    await company.call('soloSalesperson', 'leads.findDuplicates', {
      name: 'Cape',
      email: 'ana@baltic.test',
    }),
  ).toEqual([]);
});
