import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {addMemberWithRole, changeMember} from '../../dev/scenarios/company';
import {createCustomer} from '../../dev/scenarios/customers';
import {createLead} from '../../dev/scenarios/leads';
import {ROLE_PRESETS} from '../../domain/access/presets';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

async function setActive(userId: string, isActive: boolean) {
  return company.call(
    'admin',
    isActive ? 'company.reactivateMember' : 'company.deactivateMember',
    await company.readVersion('users', userId),
  );
}

test('a change of role holds from the next call, whatever the token says', async () => {
  const member = await addMemberWithRole(company, 'salesperson');
  await changeMember(company, member.userId, {roleId: 'worker'});
  await expectRefusal(company.call(member, 'customers.list', {}), 'core.forbidden');
});

test('an edited role holds from the next call', async () => {
  const member = await addMemberWithRole(company, 'salesperson');
  await company.call('admin', 'company.saveRole', {
    id: member.roleId,
    version: 1,
    name: 'Narrowed',
    ...ROLE_PRESETS.worker,
  });
  await expectRefusal(company.call(member, 'customers.list', {}), 'core.forbidden');
});

test('an open step reaches whoever is given its action later', async () => {
  const leadId = await createLead(company, {owner: null});
  const member = await addMemberWithRole(company, 'worker');
  await changeMember(company, member.userId, {roleId: 'salesManager'});
  const {rows} = await company.call(member, 'tasks.list', {view: 'todo', order: 'oldestFirst'});
  expect(rows.map(task => task.source?.id)).toContain(leadId);
});

test('a member who leaves a team takes their records out of its scope', async () => {
  const id = await createCustomer(company, {owner: 'secondSalesperson'});
  await company.call('salesManager', 'customers.get', {id});
  await changeMember(company, await company.getUserId('secondSalesperson'), {teamId: null});
  await expectRefusal(company.call('salesManager', 'customers.get', {id}), 'core.notFound');
});

test('deleting a team leaves its members without one', async () => {
  await company.call('admin', 'company.saveTeam', {id: 'north', name: 'North'});
  const {userId} = await company.addMember('north', {
    name: 'Kim Park',
    roleId: 'salesperson',
    teamId: 'north',
  });
  await company.call('admin', 'company.deleteTeam', {id: 'north'});
  expect((await company.readRecord('company', company.id)).members).toContainEqual(
    expect.objectContaining({id: userId, teamId: null}),
  );
});

test('saving a team replaces its members', async () => {
  const team = {id: 'east', name: 'East'};
  const [buyerId, plannerId] = [
    await company.getUserId('buyer'),
    await company.getUserId('planner'),
  ];
  await company.call('admin', 'company.saveTeam', {...team, memberIds: [buyerId]});
  await company.call('admin', 'company.saveTeam', {...team, memberIds: [plannerId]});
  const {members} = await company.readRecord('company', company.id);
  expect(members.filter(({teamId}) => teamId === team.id)).toMatchObject([{id: plannerId}]);
});

test('two teams cannot share a name', async () => {
  await company.call('admin', 'company.saveTeam', {id: 'south', name: 'South'});
  await expectRefusal(
    company.call('admin', 'company.saveTeam', {id: 'other', name: 'SOUTH'}),
    'company.nameTaken',
  );
});

test('the next call of a deactivated member is refused', async () => {
  const member = await addMemberWithRole(company, 'salesperson');
  await setActive(member.userId, false);
  await expectRefusal(company.call(member, 'customers.list', {}), 'core.deactivated');
});

test('a reactivated member can work again', async () => {
  const member = await addMemberWithRole(company, 'salesperson');
  await setActive(member.userId, false);
  await setActive(member.userId, true);
  expect((await company.call(member, 'customers.list', {})).rows).toEqual([]);
});

test('a role that someone holds cannot be deleted', async () => {
  const {roleId} = await addMemberWithRole(company, 'buyer');
  await expectRefusal(
    company.call('admin', 'company.deleteRole', {id: roleId, version: 1}),
    'company.roleInUse',
  );
});

test('a role that nobody holds can be deleted', async () => {
  await company.call('admin', 'company.saveRole', {
    id: 'spare',
    version: 0,
    name: 'Spare',
    ...ROLE_PRESETS.buyer,
  });
  await company.call('admin', 'company.deleteRole', {id: 'spare', version: 1});
  expect(await company.readRecords('roles', {name: 'Spare'})).toEqual([]);
});

describe('the last Admin', () => {
  test('cannot take another role', async () => {
    await expectRefusal(
      changeMember(company, await company.getUserId('admin'), {roleId: 'finance'}),
      'company.lastAdmin',
    );
  });

  test('cannot edit the right away', () =>
    expectRefusal(
      company.call('admin', 'company.saveRole', {
        id: 'admin',
        version: 1,
        name: '',
        ...ROLE_PRESETS.finance,
      }),
      'company.lastAdmin',
    ));

  test('cannot deactivate themselves', async () => {
    await expectRefusal(
      setActive(await company.getUserId('admin'), false),
      'company.ownDeactivation',
    );
  });

  test('remains when two Admins deactivate each other at once', async () => {
    const pair = await SimulatedCompany.create();
    const first = await pair.getIdentity('admin');
    const second = await pair.addMember('second', {name: 'Second Admin', roleId: 'admin'});
    await Promise.allSettled([
      pair.call(first, 'company.deactivateMember', {id: second.userId, version: 1}),
      pair.call(second, 'company.deactivateMember', {id: first.userId, version: 1}),
    ]);
    expect(await pair.readRecords('users', {isActive: true})).toHaveLength(1);
  });
});
