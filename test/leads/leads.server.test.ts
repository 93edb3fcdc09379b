import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {
  addFollowUp,
  assignLead,
  convertLead,
  createLead,
  markLost,
} from '../../dev/scenarios/leads';
import {addDays} from '../../domain/core/dates';
import {createId} from '../../domain/core/ids';
import {LEAD_DEFAULTS} from '../../domain/leads/leadFields';
import {expectRefusal} from '../support/expectRefusal';
import {overrideRole} from '../support/overrideRole';

const EDIT = {...LEAD_DEFAULTS, version: 1, name: 'Renamed', isUnassigned: false};

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

function readOpenTasks(id: string) {
  return company.readRecords('tasks', {status: 'open', source: {collection: 'leads', id}});
}

describe('saving', () => {
  test('a salesperson owns the lead they create, whatever the input asks', async () => {
    const {id} = await company.call('salesperson', 'leads.save', {
      ...EDIT,
      id: createId(),
      version: 0,
      isUnassigned: true,
    });
    expect((await company.readRecord('leads', id)).ownerId).toBe(
      await company.getUserId('salesperson'),
    );
  });

  test('a manager edits an unassigned lead', async () => {
    const id = await createLead(company, {owner: null});
    expect(await company.call('salesManager', 'leads.save', {...EDIT, id})).toMatchObject({
      version: 2,
    });
  });

  test('a manager cannot edit an assigned lead', async () => {
    const id = await createLead(company);
    await expectRefusal(company.call('salesManager', 'leads.save', {...EDIT, id}), 'core.teamOnly');
  });
});

describe('assigning', () => {
  test('an unassigned lead is a task for those who assign leads', async () => {
    expect(await readOpenTasks(await createLead(company, {owner: null}))).toMatchObject([
      {type: 'leads.assign', assignee: 'assignLeads'},
    ]);
  });

  test('the task passes to the new owner', async () => {
    const id = await createLead(company, {owner: null});
    await assignLead(company, id, 'salesperson');
    expect(await readOpenTasks(id)).toMatchObject([
      {type: 'leads.makeContact', assignee: await company.getUserId('salesperson')},
    ]);
  });

  test('one stale lead stops the whole assignment', async () => {
    const ids = [
      await createLead(company, {owner: null}),
      await createLead(company, {owner: null}),
    ];
    await assignLead(company, ids[1]!, 'secondSalesperson');
    const input = {
      leads: ids.map(id => ({id, version: 1})),
      ownerId: await company.getUserId('salesperson'),
    };
    await expectRefusal(company.call('salesManager', 'leads.assign', input), 'core.conflict');
    expect((await company.readRecord('leads', ids[0]!)).status).toBe('new');
  });

  test('a member who does not sell is refused', async () => {
    await expectRefusal(
      assignLead(company, await createLead(company), 'finance'),
      'core.memberLacksAction',
    );
  });

  test('a lead outside the scope is refused', async () => {
    await expectRefusal(
      assignLead(company, await createLead(company, {owner: 'soloSalesperson'}), 'salesperson'),
      'core.notFound',
    );
  });
});

describe('following up', () => {
  test('the next date becomes a task', async () => {
    const id = await createLead(company);
    const nextDate = addDays(company.getToday(), 3);
    await addFollowUp(company, 'leads', id, {nextDate});
    expect(await readOpenTasks(id)).toMatchObject([{type: 'leads.followUp', dueDate: nextDate}]);
  });

  test('the timeline is sorted by date, not by time of entry', async () => {
    const id = await createLead(company);
    await addFollowUp(company, 'leads', id, {note: 'Later'});
    await addFollowUp(company, 'leads', id, {
      note: 'Earlier',
      date: addDays(company.getToday(), -2),
    });
    const {followUps} = await company.call('salesperson', 'leads.get', {id});
    expect(followUps.rows.map(row => row.note)).toEqual(['Later', 'Earlier']);
  });

  test('the timeline of a lead outside the scope is refused', async () => {
    const id = await createLead(company);
    await expectRefusal(
      company.call('soloSalesperson', 'leads.listFollowUps', {collection: 'leads', id}),
      'core.notFound',
    );
  });

  test('a follow-up does not conflict with a queued edit', async () => {
    const id = await createLead(company);
    await addFollowUp(company, 'leads', id);
    expect(await company.call('salesperson', 'leads.save', {...EDIT, id})).toMatchObject({
      version: 2,
    });
  });

  test('whoever follows up an unassigned lead owns it', async () => {
    const id = await createLead(company, {owner: null});
    await addFollowUp(company, 'leads', id, {caller: 'salesManager'});
    expect(await company.readRecord('leads', id)).toMatchObject({
      status: 'following',
      ownerId: await company.getUserId('salesManager'),
    });
  });

  test('a late follow-up does not reopen a converted lead', async () => {
    const id = await createLead(company);
    await convertLead(company, id);
    await addFollowUp(company, 'leads', id);
    expect((await company.readRecord('leads', id)).status).toBe('converted');
  });
});

describe('ending', () => {
  test('the customer takes the contact, channel and owner of the lead', async () => {
    const id = await createLead(company, {channel: 'referral'});
    const {contact, ownerId} = await company.readRecord('leads', id);
    const customer = await company.readRecord(
      'customers',
      await convertLead(company, id, 'salesManager'),
    );
    expect(customer).toMatchObject({
      contacts: [contact],
      channel: 'referral',
      ownerId,
      fromLeadId: id,
    });
  });

  test('a lead linked to an existing customer creates no other', async () => {
    const customerId = await convertLead(company, await createLead(company));
    const id = await createLead(company);
    await company.call('salesperson', 'leads.convert', {id, version: 1, customerId});
    expect(await company.readRecord('leads', id)).toMatchObject({status: 'converted', customerId});
    expect(await company.readRecords('customers', {fromLeadId: id})).toEqual([]);
  });

  test('two conversions at the same moment create one customer', async () => {
    const id = await createLead(company);
    await Promise.allSettled([convertLead(company, id), convertLead(company, id, 'salesManager')]);
    expect(await company.readRecords('customers', {fromLeadId: id})).toHaveLength(1);
  });

  test('a lost lead cannot be converted', async () => {
    const id = await createLead(company);
    await markLost(company, 'leads', id);
    await expectRefusal(convertLead(company, id), 'leads.notOpen');
  });

  test('losing a lead closes its task', async () => {
    const id = await createLead(company);
    await markLost(company, 'leads', id);
    expect(await readOpenTasks(id)).toEqual([]);
  });

  test('a reopened lead resumes at its earlier status', async () => {
    const id = await createLead(company);
    await addFollowUp(company, 'leads', id);
    await markLost(company, 'leads', id);
    await company.call('salesperson', 'leads.reopen', await company.readVersion('leads', id));
    expect(await company.readRecord('leads', id)).toMatchObject({
      status: 'following',
      lostReason: '',
    });
  });
});

test('a save by a role that cannot see the acquisition cost leaves it unchanged', async () => {
  const id = await createLead(company, {owner: 'salesManager'});
  await overrideRole(company, 'salesManager', {hiddenFields: ['acquisitionSpend']});
  await company.call('salesManager', 'leads.save', {...EDIT, id});
  expect((await company.readRecord('leads', id)).acquisitionSpend).toBe('800.00');
});
